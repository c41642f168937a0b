import { alertTiming } from "@watch/shared/rules/alert-timing";
import { z } from "zod";
import { type LastingState, lastingState, unconfirmedEntries } from "./state";

/** Stored times count on the phone's uptime, which no change to the date affects. `now` is the uptime of the save. */
const current = lastingState.extend({ now: z.number() });
export type StoredState = z.output<typeof current>;

/** Format 1 has `untold` for `unconfirmed`, and knows of no sent alert but the attempt. */
const format1 = current
  .omit({ unconfirmed: true, sentAlerts: true })
  .extend({ untold: current.shape.unconfirmed })
  .transform(({ untold, ...rest }): StoredState => {
    const { attempt } = rest;
    const sentAlerts =
      attempt?.progress.phase === "sent" ? [{ id: attempt.id, raisedAt: attempt.raisedAt }] : [];
    return { ...rest, unconfirmed: untold, sentAlerts };
  });

export const storedState = z.union([current, format1]);

/** The present moment, on each of the two clocks. */
interface Moment {
  now: number;
  uptimeMs: number;
}

export function toStored(state: LastingState, { now, uptimeMs }: Moment): StoredState {
  return { ...shiftTimes(state, uptimeMs - now), now: uptimeMs };
}

/** The time away is the longer of what the date (`awayMs`) and the uptime say. */
export function fromStored(stored: StoredState, awayMs: number, { now, uptimeMs }: Moment): LastingState {
  // If the clock was set back, the time away is unknown, so the deadline counts as passed.
  const byDateMs = awayMs < 0 ? alertTiming.retryForMs : awayMs;
  return shiftTimes(stored, now - Math.max(byDateMs, uptimeMs - stored.now) - stored.now);
}

function shiftTimes(state: LastingState, byMs: number): LastingState {
  const { attempt, sentAlerts, toWithdraw } = state;
  return {
    toWithdraw,
    attempt: attempt && {
      ...attempt,
      raisedAt: attempt.raisedAt + byMs,
      progress:
        attempt.progress.phase === "too_soon"
          ? { ...attempt.progress, waitUntil: attempt.progress.waitUntil + byMs }
          : attempt.progress,
    },
    sentAlerts: sentAlerts.map(({ id, raisedAt }) => ({ id, raisedAt: raisedAt + byMs })),
    unconfirmed: Object.fromEntries(
      unconfirmedEntries(state).map(([id, { fix, ...rest }]) => [
        id,
        fix ? { ...rest, fix: { ...fix, takenAt: fix.takenAt + byMs } } : rest,
      ]),
    ),
  };
}
