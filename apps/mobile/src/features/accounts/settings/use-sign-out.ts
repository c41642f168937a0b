import { useActiveAlerts } from "@watch/client-core/features/alerts/queries";
import { useAttempt } from "@watch/client-core/features/emergency/account-sender";
import { useAccount, useSession } from "@watch/client-core/platform/session/hooks";
import { useConfirm } from "@/ui/confirm";

const questions = {
  active: {
    title: "Your alert is still active",
    message:
      "Signing out does not end it. Your neighbours will still think that you need help, but you will not see their answers, and they will not get your new position.",
    confirmLabel: "Sign out anyway",
    cancelLabel: "Stay signed in",
  },
  unsent: {
    title: "Your alert may not have been sent",
    message: "If you sign out, the app stops trying. Call 112 if you need help.",
    confirmLabel: "Sign out anyway",
    cancelLabel: "Stay signed in",
  },
  calm: {
    title: "Sign out?",
    message:
      "Alerts from your neighbours will stop on this device, and you cannot send one until you sign in again. Anything still pending will not be sent.",
    confirmLabel: "Sign out",
  },
};

export function useAskToSignOut(): () => Promise<void> {
  const { userId } = useAccount();
  const confirm = useConfirm();
  const session = useSession();
  const isActive = useActiveAlerts().some(({ senderId, drill }) => senderId === userId && !drill);
  const phase = useAttempt()?.progress.phase;
  const isUnsent = phase === "sending" || phase === "gave_up";
  const question = questions[isActive ? "active" : isUnsent ? "unsent" : "calm"];
  return async () => {
    if (await confirm({ ...question, destructive: true })) await session.signOut();
  };
}
