import { metresBetween } from "@watch/shared/rules/alert-position";
import { millisecondsInMinute } from "date-fns/constants";
import type { TimedFix } from "./state";

const currentForMs = 2 * millisecondsInMinute;
const refreshAfterMs = millisecondsInMinute;
/** Every update goes to every neighbour, so the jitter of a phone lying still is not passed on. */
const noticeableM = 20;
const unknownAccuracyM = 5000;

/** An older fix says where the phone was, which may be another part of town. */
export function isCurrent(fix: TimedFix, now: number): boolean {
  return now - fix.takenAt <= currentForMs;
}

export function isWorthTelling(told: TimedFix | null, next: TimedFix): boolean {
  if (!told) return true;
  if (next.takenAt < told.takenAt) return false;
  const toldAccuracyM = told.accuracyM ?? unknownAccuracyM;
  const nextAccuracyM = next.accuracyM ?? unknownAccuracyM;
  const isSharper = nextAccuracyM < toldAccuracyM * 0.7;
  const hasMoved = metresBetween(told, next) > Math.max(noticeableM, nextAccuracyM);
  const isRefresh =
    next.takenAt - told.takenAt >= refreshAfterMs && nextAccuracyM <= toldAccuracyM + noticeableM;
  return isSharper || hasMoved || isRefresh;
}
