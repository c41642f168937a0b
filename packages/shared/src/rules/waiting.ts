import { millisecondsInMinute } from "date-fns/constants";

/** Two requests, or two servers, can disagree about the time by this much. More means that a clock was set back. */
export const CLOCK_SLACK_MS = millisecondsInMinute;

/** What is left of a wait that began at `since`. One that began in the future is over, or it could last for hours. */
export function waitLeftMs(since: Date, waitMs: number, now: Date): number {
  const elapsedMs = now.getTime() - since.getTime();
  return elapsedMs < -CLOCK_SLACK_MS ? 0 : Math.max(0, waitMs - elapsedMs);
}
