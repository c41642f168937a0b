import { alertKind, senderCall } from "@watch/shared/contracts/alerts";
import { type AlertId, ids } from "@watch/shared/contracts/ids";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { z } from "zod";

// Every time in the sender's state is steady time (see `steadyTime`), never the phone's date.

const fix = z.object({
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number().nullable(),
  takenAt: z.number(),
});
export type TimedFix = z.output<typeof fix>;

/** What the sender can say in one tap, before or after sending. */
export const statements = z.object({
  /** Until the sender says either, the position decides. */
  awayFromHome: z.boolean().optional(),
  place: z.string().optional(),
  cannotTalk: z.boolean(),
  senderCall: senderCall.nullable(),
});
export type Statements = z.output<typeof statements>;

const details = statements.extend({ kind: alertKind, note: z.string(), fix }).partial();
export type Details = z.output<typeof details>;

/** The name is kept because a group that has removed the sender is gone from their list. */
const namedGroup = z.object({ id: ids.group, name: z.string() });
export type NamedGroup = z.output<typeof namedGroup>;

const progress = z.discriminatedUnion("phase", [
  /** `struggling`: a request has failed, or none has had a response for a few seconds. */
  z.object({ phase: z.literal("sending"), struggling: z.boolean() }),
  z.object({ phase: z.literal("sent"), skippedGroupIds: z.array(ids.group) }),
  /** `checked`: the server has since said that it does not have the alert. */
  z.object({ phase: z.literal("gave_up"), checked: z.boolean() }),
  z.object({ phase: z.literal("too_soon"), firstAlertId: ids.alert, waitUntil: z.number() }),
  // The reason is in the server's words. It is null when the sender had been signed out.
  z.object({ phase: z.literal("refused"), reason: z.string().nullable() }),
]);
export type Progress = z.output<typeof progress>;

const raisedAlert = z.object({ id: ids.alert, raisedAt: z.number() });

/** One press of Send. Every request for it carries the same alert id. */
const attempt = raisedAlert.extend({
  kind: alertKind,
  /** Null when the list could not be loaded: all of the sender's groups are then alerted. */
  groups: z.array(namedGroup).nullable(),
  progress,
});
export type Attempt = z.output<typeof attempt>;

/** The part of the state that outlasts a restart. */
export const lastingState = z.object({
  attempt: attempt.nullable(),
  /** The alerts from this phone that the server has. Each gets the new positions until it ends. */
  sentAlerts: z.array(raisedAlert),
  /** What the server has yet to confirm about each alert. */
  unconfirmed: z.record(ids.alert, details),
  /** Cancelled alerts that may have arrived all the same. */
  toWithdraw: z.array(ids.alert),
});
export type LastingState = z.output<typeof lastingState>;

export interface SenderState extends LastingState {
  nextRequestAt: number;
  /** The phone's best recent position, which is shown for reading out to 112. */
  bestFix: TimedFix | null;
  /** The position that was last added to an alert. */
  sharedFix: TimedFix | null;
}

export const initialState: SenderState = {
  attempt: null,
  sentAlerts: [],
  unconfirmed: {},
  toWithdraw: [],
  nextRequestAt: 0,
  bestFix: null,
  sharedFix: null,
};

export function unconfirmedEntries({ unconfirmed }: LastingState): [AlertId, Details][] {
  return Object.entries(unconfirmed) as [AlertId, Details][];
}

/** False once an alert raised at that time would have ended by itself. */
export function isRecent({ raisedAt }: { raisedAt: number }, now: number): boolean {
  return now - raisedAt < alertTiming.endsByItselfAfterMs;
}
