import { useAttempt, useSender } from "@watch/client-core/features/emergency/account-sender";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { t } from "@watch/shared/i18n/translate";
import { useEffect } from "react";
import { isInFront, watchAppState } from "@/device/lifecycle/app-state";
import { keepAwake } from "@/device/lifecycle/awake";
import { keepTimersRunning } from "@/device/lifecycle/background-timers";
import { dismissNotification, showNotification } from "@/device/notifications/notifications";

const REMINDER_KEY = "unsent-alert";

/** Keeps the phone awake: sending lasts up to 5 minutes. A phone that locks or opens the dialler may suspend the app. */
export function AwakeWhileSending(): null {
  const { userId } = useAccount();
  const sender = useSender();
  const phase = useAttempt()?.progress.phase;
  const isSending = phase === "sending";

  useEffect(() => (isSending ? keepAwake() : undefined), [isSending]);
  useEffect(() => (isSending ? keepTimersRunning() : undefined), [isSending]);

  useEffect(() => {
    function dropStaleReminder(): void {
      if (isInFront() || sender.state.getState().attempt?.progress.phase === "sent")
        dismissNotification(REMINDER_KEY);
    }
    dropStaleReminder();
    return watchAppState((inFront) => {
      if (inFront || phase !== "sending") return dropStaleReminder();
      // The system may suspend the app now, so send once more first.
      sender.wake();
      showNotification({
        key: REMINDER_KEY,
        title: t("Your alert may not have reached anyone"),
        body: t("Open the app to see, and to try again."),
        channel: "silent",
        target: { path: "/emergency", userId },
      }).then(dropStaleReminder, () => {});
    });
  }, [phase, sender, userId]);

  return null;
}
