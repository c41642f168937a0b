import { nightWatchEvent } from "@watch/shared/contracts/live-events";
import { useEffect } from "react";
import { useAccount } from "#platform/session/hooks";

/** The server forgets Night watch with the socket, so it is told again on each connection. */
export function useReportNightWatch(armed: boolean): void {
  const { live } = useAccount();
  useEffect(() => {
    if (!armed) return undefined;
    const report = (): void => live.signal(nightWatchEvent, true);
    report();
    const unsubscribe = live.status.subscribe(report);
    return () => {
      unsubscribe();
      live.signal(nightWatchEvent, false);
    };
  }, [armed, live]);
}
