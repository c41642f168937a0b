import type { ReactNode } from "react";
import { Text } from "@/ui/Text";
import { useSteadyNow } from "../parts/use-steady-now";

/** `until` is in the sender's steady time. A screen reader reads it when asked, and is not told of each second. */
export function Countdown({
  label,
  until,
}: {
  label: (timeLeft: string) => string;
  until: number;
}): ReactNode {
  const seconds = Math.max(0, Math.ceil((until - useSteadyNow()) / 1000));
  return (
    <Text role="timer" style={{ fontVariant: ["tabular-nums"] }} variant="action">
      {label(`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`)}
    </Text>
  );
}
