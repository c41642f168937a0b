import { useActiveAlerts } from "@watch/client-core/features/alerts/queries";
import { useAttempt } from "@watch/client-core/features/emergency/account-sender";

/** No alert is active, and none is being sent. */
export function useCalm(): boolean {
  const isSending = useAttempt()?.progress.phase === "sending";
  return useActiveAlerts().length === 0 && !isSending;
}
