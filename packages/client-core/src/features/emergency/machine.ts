// The sender's state machine. docs/sending-an-alert.md has its diagram, and sender.ts carries out its effects.
import type { Alert } from "@watch/shared/contracts/alerts";
import type { AlertId, GroupId } from "@watch/shared/contracts/ids";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import type { Effect, TimedEvent } from "./events";
import { isCurrent, isWorthSending } from "./position";
import {
  type Attempt,
  type Details,
  isRecent,
  type LastingState,
  type Progress,
  type SenderState,
  type TimedFix,
  unconfirmedEntries,
} from "./state";
import { addDetails, confirmDetails, dropDetails, secondsBetween, toAlertChange } from "./unconfirmed";

/** With a tick every second, the person learns of a silent network within 5 s. */
const WARN_AFTER_MS = 3000;
const AFTER_FAILURE_MS = 2000;
const AFTER_SOCKET_EVENT_MS = 1000;
/** A slow request may yet get through, so the next one starts beside it and does not end it. */
const BETWEEN_REQUESTS_MS = 5000;

export interface Transition {
  state: SenderState;
  effects: Effect[];
}

/** Pure: it reads no clock, and makes no id or request. */
export function transition(before: SenderState, event: TimedEvent): Transition {
  const { state, effects } = postIfDue(apply(before, event), event.now);
  if (isSending(before) && !isSending(state)) effects.push({ type: "abortRequests" });
  if (["wake", "update", "cancel", "seenOnSocket"].includes(event.type) && state !== before)
    effects.push({ type: "retryFollowUps" });
  return { state, effects };
}

export function isSending({ attempt }: SenderState): boolean {
  return attempt?.progress.phase === "sending";
}

function apply(state: SenderState, event: TimedEvent): SenderState {
  const { attempt } = state;
  const { now } = event;
  const isIn = (...phases: Progress["phase"][]): boolean =>
    phases.some((phase) => phase === attempt?.progress.phase);
  const isUnsent = attempt !== null && isIn("gave_up", "too_soon", "refused");
  // A response may come after its attempt was cancelled or replaced.
  const isAbout = (id: AlertId, ...phases: Progress["phase"][]): boolean =>
    attempt?.id === id && isIn(...phases);
  const firstAlertId = attempt?.progress.phase === "too_soon" ? attempt.progress.firstAlertId : null;

  switch (event.type) {
    case "send": {
      const { kind, groups, ...statements } = event.input;
      return isIn("sending") ? state : start(state, { id: event.id, kind, groups }, statements, now);
    }
    case "sendAgain":
      return isUnsent ? start(state, attempt, state.unconfirmed[attempt.id] ?? {}, now) : state;
    case "cancel":
      return attempt ? cancel(state, attempt.id) : state;
    case "dismiss":
      // They asked for help after those cancellations, so none of them is sent.
      return isUnsent ? { ...clearAttempt(undoCancel(state, firstAlertId, now)), toWithdraw: [] } : state;
    case "update":
      return addDetails(state, event.id, event.details);
    case "chooseFirstAlert":
      return undoCancel(state, firstAlertId, now);

    case "tick":
      return state;
    case "wake":
      return { ...state, nextRequestAt: now };
    case "located":
      return locate(state, event.fix, event.endedIds, now);
    case "restored":
      return restore(state, event.earlier, now);

    case "arrived":
      return attempt && isAbout(event.alert.id, "sending", "gave_up")
        ? arrive(state, attempt, event.alert)
        : state;
    case "requestFailed":
      if (!isAbout(event.id, "sending")) return state;
      return {
        ...withProgress(state, { phase: "sending", struggling: true }),
        nextRequestAt: Math.min(state.nextRequestAt, now + AFTER_FAILURE_MS),
      };
    case "tooSoon":
      if (!isAbout(event.id, "sending")) return state;
      return withProgress(state, {
        phase: "too_soon",
        firstAlertId: event.firstAlertId,
        waitUntil: now + event.waitMs,
      });
    case "refused":
      return isAbout(event.id, "sending")
        ? withProgress(state, { phase: "refused", reason: event.reason })
        : state;
    case "seenOnSocket":
      if (isAbout(event.id, "gave_up")) return withProgress(state, { phase: "gave_up", checked: false });
      // The response is usually just behind the socket's event, so it gets a moment before the next request.
      return isAbout(event.id, "sending")
        ? { ...state, nextRequestAt: Math.min(state.nextRequestAt, now + AFTER_SOCKET_EVENT_MS) }
        : state;
    case "firstAlertUpdated":
      if (!attempt || !firstAlertId || attempt.id !== event.id) return state;
      return markSent(
        { ...clearAttempt(state), sharedFix: null },
        { ...attempt, id: firstAlertId },
        event.skippedGroupIds,
      );

    case "notFound":
      return isAbout(event.id, "gave_up") ? withProgress(state, { phase: "gave_up", checked: true }) : state;
    case "withdrawn":
      return { ...state, toWithdraw: state.toWithdraw.filter((id) => id !== event.id) };
    case "updateSettled":
      return confirmDetails(state, event.id, event.details);
  }
}

/** The only place that posts an alert. It checks the deadline first, whatever the event. */
function postIfDue(state: SenderState, now: number): Transition {
  const { attempt } = state;
  if (attempt?.progress.phase !== "sending") return { state, effects: [] };
  const { id, kind, groups, raisedAt, progress } = attempt;
  if (now - raisedAt >= alertTiming.retryForMs)
    return { state: withProgress(state, { phase: "gave_up", checked: false }), effects: [] };

  // A new state is saved on every tick. From the time of that save, a restart can see that the clock was set back.
  const struggling = progress.struggling || now - raisedAt >= WARN_AFTER_MS;
  const waiting = withProgress(state, { phase: "sending", struggling });
  if (now < state.nextRequestAt) return { state: waiting, effects: [] };

  const body = {
    ...toAlertChange(state.unconfirmed[id] ?? {}, now),
    id,
    kind,
    groupIds: groups?.map((group) => group.id) ?? [],
    allGroups: groups === null,
    raisedSecondsAgo: secondsBetween(raisedAt, now),
  };
  return {
    state: { ...waiting, nextRequestAt: now + BETWEEN_REQUESTS_MS },
    effects: [{ type: "postAlert", body }],
  };
}

function withProgress(state: SenderState, progress: Progress): SenderState {
  return { ...state, attempt: state.attempt && { ...state.attempt, progress } };
}

/** An attempt that was not sent takes its details with it. */
function clearAttempt(state: SenderState): SenderState {
  const { attempt } = state;
  const isSent = !attempt || attempt.progress.phase === "sent";
  return { ...(isSent ? state : dropDetails(state, attempt.id)), attempt: null };
}

function start(
  state: SenderState,
  { id, kind, groups }: Pick<Attempt, "id" | "kind" | "groups">,
  { fix: earlierFix, ...details }: Details,
  now: number,
): SenderState {
  const fix = [state.bestFix, earlierFix].find((candidate) => candidate && isCurrent(candidate, now)) ?? null;
  return {
    ...addDetails(clearAttempt(state), id, fix ? { ...details, fix } : details),
    attempt: { id, kind, groups, raisedAt: now, progress: { phase: "sending", struggling: false } },
    nextRequestAt: now,
    sharedFix: fix,
  };
}

function cancel(state: SenderState, id: AlertId): SenderState {
  const sentAlerts = state.sentAlerts.filter((alert) => alert.id !== id);
  return { ...clearAttempt(state), sentAlerts, toWithdraw: [...state.toWithdraw, id] };
}

/** If this alert was cancelled but the server has it, it stays active and follows the phone's position again. */
function undoCancel(state: SenderState, id: AlertId | null, now: number): SenderState {
  if (!id || !state.toWithdraw.includes(id)) return state;
  return {
    ...state,
    sentAlerts: [...state.sentAlerts, { id, raisedAt: now }],
    toWithdraw: state.toWithdraw.filter((other) => other !== id),
    sharedFix: null,
  };
}

/** The server's alert may come from an earlier request. The details that it lacks stay unconfirmed. */
function arrive(state: SenderState, attempt: Attempt, alert: Alert): SenderState {
  const { fix } = state.unconfirmed[alert.id] ?? {};
  const hasFix = fix?.lat === alert.lat && fix.lng === alert.lng;
  const kind = alert.kind === "unknown" ? undefined : alert.kind;
  const awayFromHome = alert.awayStated ? alert.awayFromHome : undefined;
  const skippedGroupIds = (attempt.groups ?? [])
    .map(({ id }) => id)
    .filter((id) => !alert.groupIds.includes(id));
  return markSent(
    confirmDetails(state, alert.id, { ...alert, kind, awayFromHome, fix: hasFix ? fix : undefined }),
    attempt,
    skippedGroupIds,
  );
}

function markSent(state: SenderState, attempt: Attempt, skippedGroupIds: GroupId[]): SenderState {
  const { id, raisedAt } = attempt;
  return {
    ...state,
    attempt: { ...attempt, progress: { phase: "sent", skippedGroupIds } },
    sentAlerts: [...state.sentAlerts.filter((alert) => alert.id !== id), { id, raisedAt }],
  };
}

function locate(state: SenderState, fix: TimedFix, endedIds: AlertId[], now: number): SenderState {
  if (!isCurrent(fix, now)) return state;
  const { attempt, sentAlerts, bestFix, sharedFix } = state;
  const isBest = !bestFix || !isCurrent(bestFix, now) || isWorthSending(bestFix, fix);
  const located = isBest ? { ...state, bestFix: fix } : state;
  const alerts = [...sentAlerts, ...(attempt ? [attempt] : [])].filter(
    (alert) => isRecent(alert, now) && !endedIds.includes(alert.id),
  );
  if (alerts.length === 0 || !isWorthSending(sharedFix, fix)) return located;
  return alerts.reduce<SenderState>((next, { id }) => addDetails(next, id, { fix }), {
    ...located,
    sharedFix: fix,
  });
}

/** The person may have acted before the storage was read. What they did in this run wins. */
function restore(state: SenderState, earlier: LastingState, now: number): SenderState {
  const merged = {
    ...state,
    attempt: state.attempt ?? (earlier.attempt && isRecent(earlier.attempt, now) ? earlier.attempt : null),
    sentAlerts: [...earlier.sentAlerts.filter((alert) => isRecent(alert, now)), ...state.sentAlerts],
    unconfirmed: earlier.unconfirmed,
    toWithdraw: [...earlier.toWithdraw, ...state.toWithdraw],
  };
  return unconfirmedEntries(state).reduce((next, [id, details]) => addDetails(next, id, details), merged);
}
