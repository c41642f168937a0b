import { useAttempt, useSender } from "@watch/client-core/features/emergency/account-sender";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { useEffect } from "react";
import { isInFront, watchAppState } from "@/device/lifecycle/app-state";
import { keepAwake } from "@/device/lifecycle/awake";
import { keepTimersRunning } from "@/device/lifecycle/background-timers";
import { dismissNotification, showNotification } from "@/device/notifications/notifications";

const reminder = {
  key: "unsent-alert",
  title: "Your alert may not have reached anyone",
  body: "Open the app to see, and to try again.",
  channel: "silent",
} as const;

/** The tries last 5 minutes. Most phones lock in less than one, and may halt an app that is behind the dialler. */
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
        dismissNotification(reminder.key);
    }
    dropStaleReminder();
    return watchAppState((inFront) => {
      if (inFront || phase !== "sending") return dropStaleReminder();
      // The last try that is sure to leave.
      sender.wake();
      showNotification({ ...reminder, target: { path: "/emergency", userId } }).then(
        dropStaleReminder,
        () => {},
      );
    });
  }, [phase, sender, userId]);

  return null;
}
