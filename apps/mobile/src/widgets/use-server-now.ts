import { useAccount } from "@watch/client-core/platform/session/hooks";
import { useEffect, useReducer } from "react";

/** The server's time. The caller re-renders as it advances. */
export function useServerNow(everyMs: number = 15_000): Date {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return useAccount().serverNow();
}
