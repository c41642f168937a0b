import { useSender } from "@watch/client-core/features/emergency/account-sender";
import { useEffect, useState } from "react";

/** The sender's own time, which no change to the phone's clock can turn back. It renders its caller each second. */
export function useSteadyNow(): number {
  const { now } = useSender();
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), 1000);
    return () => clearInterval(timer);
  }, []);
  return now();
}
