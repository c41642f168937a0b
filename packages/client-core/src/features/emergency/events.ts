import type { Alert, AlertKind, NewAlert } from "@watch/shared/contracts/alerts";
import type { AlertId, GroupId } from "@watch/shared/contracts/ids";
import type { Details, LastingState, NamedGroup, Statements, TimedFix } from "./state";

export type AlertInput = Partial<Statements> & { kind: AlertKind; groups: NamedGroup[] | null };

export type SenderEvent =
  // From the person.
  | { type: "send"; id: AlertId; input: AlertInput }
  | { type: "sendAgain" }
  | { type: "cancel" }
  | { type: "dismiss" }
  | { type: "update"; id: AlertId; details: Omit<Details, "fix"> }
  | { type: "chooseFirstAlert" }
  // From the phone.
  | { type: "tick" }
  | { type: "wake" }
  | { type: "located"; fix: TimedFix; endedIds: AlertId[] }
  | { type: "restored"; earlier: LastingState }
  // From the server, about the attempt.
  | { type: "arrived"; alert: Alert }
  | { type: "requestFailed"; id: AlertId }
  | { type: "tooSoon"; id: AlertId; firstAlertId: AlertId; waitMs: number }
  | { type: "refused"; id: AlertId; reason: string }
  | { type: "seenOnSocket"; id: AlertId }
  | { type: "firstAlertUpdated"; id: AlertId; skippedGroupIds: GroupId[] }
  // From the server, about a follow-up.
  | { type: "notFound"; id: AlertId }
  | { type: "withdrawn"; id: AlertId }
  | { type: "updateSettled"; id: AlertId; details: Details };

export type TimedEvent = SenderEvent & { now: number };

export type Effect =
  | { type: "postAlert"; body: NewAlert & { id: AlertId } }
  /** Breaks off the requests under way, so that no token renewal repeats one later. */
  | { type: "abortRequests" }
  | { type: "retryFollowUps" };
