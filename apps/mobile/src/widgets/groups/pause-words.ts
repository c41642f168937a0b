import { isPaused } from "@watch/shared/rules/group-access";
import { format } from "date-fns/format";

/** When a pause ends, if there is one now. */
export function pauseEnd({ pausedUntil }: { pausedUntil: string | null }, now: Date): string | undefined {
  return pausedUntil && isPaused({ pausedUntil }, now) ? format(pausedUntil, "d MMM, HH:mm") : undefined;
}

/** For the person who is paused. */
export function pauseWords(group: { pausedUntil: string | null }, now: Date): string | undefined {
  const end = pauseEnd(group, now);
  return end && `A coordinator has paused your posting until ${end}. You can still send an emergency alert.`;
}
