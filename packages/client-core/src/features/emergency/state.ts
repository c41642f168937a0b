import { alertKind, senderCall } from "@watch/shared/contracts/alerts";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { z } from "zod";

// Every time here is in the sender's steady time, never the phone's date.

const fix = z.object({
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number().nullable(),
  takenAt: z.number(),
});
export type TimedFix = z.output<typeof fix>;

/** What the sender can say in one tap, before or after sending. */
export const signals = z.object({
  awayFromHome: z.boolean(),
  cannotTalk: z.boolean(),
  senderCall: senderCall.nullable(),
});
export type Signals = z.output<typeof signals>;

const details = signals.extend({ kind: alertKind, note: z.string(), fix }).partial();
export type Details = z.output<typeof details>;

/** The name is kept, since a group that has removed them is gone from their list. */
const namedGroup = z.object({ id: z.string(), name: z.string() });
export type NamedGroup = z.output<typeof namedGroup>;

const progress = z.discriminatedUnion("phase", [
  /** `struggling`: a try has failed, or none has been answered in good time. */
  z.object({ phase: z.literal("sending"), struggling: z.boolean() }),
  z.object({ phase: z.literal("sent"), skippedGroupIds: z.array(z.string()) }),
  /** `checked`: the server has since said that it does not have the alert. */
  z.object({ phase: z.literal("gave_up"), checked: z.boolean() }),
  z.object({ phase: z.literal("too_soon"), firstAlertId: z.string(), waitUntil: z.number() }),
  z.object({ phase: z.literal("refused"), reason: z.string() }),
]);
export type Progress = z.output<typeof progress>;

const attempt = z.object({
  /** The alert's id, the same for every try. */
  id: z.string(),
  kind: alertKind,
  /** Null when the list could not be loaded: every group of theirs is then alerted. */
  groups: z.array(namedGroup).nullable(),
  raisedAt: z.number(),
  progress,
});
export type Attempt = z.output<typeof attempt>;

export const senderState = z.object({
  /** The steady time at the last change. */
  now: z.number(),
  /** The latest alert raised on this phone. */
  attempt: attempt.nullable(),
  /** What the server has yet to confirm, by alert id. */
  untold: z.record(z.string(), details),
  /** Cancelled alerts that may have arrived all the same. */
  toWithdraw: z.array(z.string()),
});
export type SenderState = z.output<typeof senderState>;

/** An attempt counts for as long as an alert would have. */
export function recentAttempt({ attempt }: SenderState, now: number): Attempt | null {
  return attempt && now - attempt.raisedAt < alertTiming.endsByItselfAfterMs ? attempt : null;
}

/** How long the app was closed, by the date or by the uptime, whichever says longer. */
export function timeAway(byDateMs: number, byUptimeMs: number): number {
  // With the clock set back, the deadline may have passed for all that we know.
  return Math.max(byDateMs < 0 ? alertTiming.retryForMs : byDateMs, byUptimeMs);
}

/** Moves a state onto another count of time, on which it is `now` once `awayMs` have passed. */
export function retimed(stored: SenderState, awayMs: number, now: number): SenderState {
  const shiftMs = now - stored.now - awayMs;
  const { attempt } = stored;
  return {
    ...stored,
    now,
    attempt: attempt && {
      ...attempt,
      raisedAt: attempt.raisedAt + shiftMs,
      progress:
        attempt.progress.phase === "too_soon"
          ? { ...attempt.progress, waitUntil: attempt.progress.waitUntil + shiftMs }
          : attempt.progress,
    },
    untold: Object.fromEntries(
      Object.entries(stored.untold).map(([id, { fix, ...rest }]) => [
        id,
        fix ? { ...rest, fix: { ...fix, takenAt: fix.takenAt + shiftMs } } : rest,
      ]),
    ),
  };
}
