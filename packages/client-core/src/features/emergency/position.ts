import type { HomeAddress } from "@watch/shared/contracts/accounts";
import { metresBetween } from "@watch/shared/rules/alert-position";
import { seemsAway } from "@watch/shared/rules/home";
import { millisecondsInMinute } from "date-fns/constants";
import type { TimedFix } from "./state";

const CURRENT_FOR_MS = 2 * millisecondsInMinute;
const REFRESH_AFTER_MS = millisecondsInMinute;
/** Every update goes to every neighbour, so the jitter of a phone lying still is not passed on. */
const NOTICEABLE_M = 20;
const TRAVEL_M_PER_MINUTE = 1000;
const UNKNOWN_ACCURACY_M = 5000;

/** An older fix says where the phone was, which may be another part of town. */
export function isCurrent(fix: TimedFix, now: number): boolean {
  return now - fix.takenAt <= CURRENT_FOR_MS;
}

/** The fix is too old to send, as after a call to 112, but was so far from home that they cannot be back yet. */
export function isStillAway(
  home: HomeAddress | null | undefined,
  fix: TimedFix | null,
  now: number,
): boolean {
  if (!fix || isCurrent(fix, now)) return false;
  const travelledM = ((now - fix.takenAt) / millisecondsInMinute) * TRAVEL_M_PER_MINUTE;
  return seemsAway(home, { ...fix, accuracyM: (fix.accuracyM ?? UNKNOWN_ACCURACY_M) + travelledM });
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
