import { useMe } from "@watch/client-core/features/accounts/queries";
import { useActiveAlerts } from "@watch/client-core/features/alerts/queries";
import { useAttempt } from "@watch/client-core/features/emergency/account-sender";
import { useAccount, useSession } from "@watch/client-core/platform/session/hooks";
import { t } from "@watch/shared/i18n/translate";
import { useConfirm } from "@/ui/confirm";

const wordQuestions = () => ({
  active: {
    title: t("Your alert is still active"),
    message: t(
      "Signing out does not end it. Your neighbours will still think that you need help, but you will not see their answers, and they will not get your new location.",
    ),
    confirmLabel: t("Sign out anyway"),
    cancelLabel: t("Stay signed in"),
  },
  unsent: {
    title: t("Your alert may not have been sent"),
    message: t("If you sign out, the app stops trying. Call 112 if you need help."),
    confirmLabel: t("Sign out anyway"),
    cancelLabel: t("Stay signed in"),
  },
  noEmail: {
    title: t("You may not get back in"),
    message: t(
      "Your account has no e-mail address. Unless you are signed in on another device, signing out loses it for good, and alerts stop. You would need a new sheet from your coordinator.",
    ),
    confirmLabel: t("Sign out anyway"),
    cancelLabel: t("Stay signed in"),
  },
  calm: {
    title: t("Sign out?"),
    message: t(
      "Alerts from your neighbours will stop on this device, and you cannot send one until you sign in again. Anything still pending will not be sent.",
    ),
    confirmLabel: t("Sign out"),
  },
});

export function useAskToSignOut(): () => Promise<void> {
  const { userId } = useAccount();
  const confirm = useConfirm();
  const session = useSession();
  const isActive = useActiveAlerts().some(({ senderId, drill }) => senderId === userId && !drill);
  const phase = useAttempt()?.progress.phase;
  const isUnsent = phase === "sending" || phase === "gave_up";
  const hasNoEmail = useMe().data?.email === null;
  const questions = wordQuestions();
  const warnings = [
    isActive ? questions.active : isUnsent && questions.unsent,
    hasNoEmail && questions.noEmail,
  ].filter((warning) => warning !== false);
  return async () => {
    for (const question of warnings.length > 0 ? warnings : [questions.calm]) {
      if (!(await confirm({ ...question, destructive: true }))) return;
    }
    await session.signOut();
  };
}
