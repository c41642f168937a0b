import { metresBetween } from "@watch/shared/rules/alert-position";
import { millisecondsInMinute } from "date-fns/constants";
import type { TimedFix } from "./state";

const CURRENT_FOR_MS = 2 * millisecondsInMinute;
const REFRESH_AFTER_MS = millisecondsInMinute;
/** Every update goes to every neighbour, so the jitter of a phone lying still is not passed on. */
const NOTICEABLE_M = 20;
const UNKNOWN_ACCURACY_M = 5000;

/** An older fix says where the phone was, which may be another part of town. */
export function isCurrent(fix: TimedFix, now: number): boolean {
  return now - fix.takenAt <= CURRENT_FOR_MS;
}

export function isWorthSending(confirmed: TimedFix | null, next: TimedFix): boolean {
  if (!confirmed) return true;
  if (next.takenAt < confirmed.takenAt) return false;
  const sentAccuracyM = confirmed.accuracyM ?? UNKNOWN_ACCURACY_M;
  const nextAccuracyM = next.accuracyM ?? UNKNOWN_ACCURACY_M;
  const isSharper = nextAccuracyM < sentAccuracyM * 0.7;
  const hasMoved = metresBetween(confirmed, next) > Math.max(NOTICEABLE_M, nextAccuracyM);
  const isRefresh =
    next.takenAt - confirmed.takenAt >= REFRESH_AFTER_MS && nextAccuracyM <= sentAccuracyM + NOTICEABLE_M;
  return isSharper || hasMoved || isRefresh;
}
