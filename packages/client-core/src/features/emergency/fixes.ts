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

export function isWorthTelling(told: TimedFix | null, next: TimedFix): boolean {
  if (!told) return true;
  if (next.takenAt < told.takenAt) return false;
  const toldAccuracyM = told.accuracyM ?? UNKNOWN_ACCURACY_M;
  const nextAccuracyM = next.accuracyM ?? UNKNOWN_ACCURACY_M;
  const isSharper = nextAccuracyM < toldAccuracyM * 0.7;
  const hasMoved = metresBetween(told, next) > Math.max(NOTICEABLE_M, nextAccuracyM);
  const isRefresh =
    next.takenAt - told.takenAt >= REFRESH_AFTER_MS && nextAccuracyM <= toldAccuracyM + NOTICEABLE_M;
  return isSharper || hasMoved || isRefresh;
}
