// Runs the state machine in machine.ts: turns taps, ticks and responses into events, and effects into requests.
import { alertApi, type AlertView, type NewAlert } from "@watch/shared/contracts/alerts";
import type { AlertId } from "@watch/shared/contracts/ids";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Clock, steadyTime, ticker } from "#platform/clock";
import type { Api } from "#platform/http/api";
import { isApiError, isFinalError } from "#platform/http/errors";
import type { KeyValueStore } from "#platform/session/device";
import { keepStored } from "#platform/write-queue/keep-stored";
import { type PendingWrite, sendUntilConfirmed } from "#platform/write-queue/send-until-confirmed";
import type { AlertInput, SenderEvent } from "./events";
import { type FollowUp, pendingFollowUps } from "./follow-ups";
import { isSending, transition } from "./machine";
import { type Attempt, type Details, initialState, type SenderState, type TimedFix } from "./state";
import { fromStored, storedState, toStored } from "./stored-state";
import { toAlertChange } from "./unconfirmed";

const LONGEST_PAUSE_MS = 10_000;
const followUpOptions = { timeoutMs: 8000 };

export interface SenderDependencies {
  api: Api;
  storage: KeyValueStore;
  clock: Clock;
  newId: () => AlertId;
  /** Gets each alert that the server responds with. */
  cacheAlert: (alert: AlertView) => void;
  hasEnded: (alertId: AlertId) => boolean;
}

export interface Sender {
  state: StoreApi<SenderState>;
  /** Resolves when an earlier run's state is back. Sending does not wait for it. */
  restored: Promise<void>;
  /** The steady time in which the state's times are given. */
  now(): number;
  /** Does nothing while an alert is still being sent. */
  send(input: AlertInput): void;
  /** For an alert that was not sent: the same alert, with a new deadline. */
  sendAgain(): void;
  /** Brings back an unsent alert from an earlier session, unless there is a newer one. */
  restoreAttempt(attempt: Attempt, details: Details): void;
  /** Stops sending. If a request arrived after all, the alert is ended as a mistake. */
  cancel(): void;
  /** Forgets an alert that was not sent. Neither it nor one cancelled before it is ended as a mistake. */
  dismiss(): void;
  /** After "too soon": gives the first alert what the second would have said. Throws if that fails. */
  updateFirstAlert(options: { reopen: boolean }): Promise<void>;
  /** The details are kept, across restarts, until the server has them. */
  update(alertId: AlertId, details: Omit<Details, "fix">): void;
  locate(fix: Omit<TimedFix, "takenAt"> & { ageMs: number }): void;
  /** Retries at once, for when the connection may be back. */
  wake(): void;
  /** A socket event has named this alert, so the server has it. */
  seenOnSocket(alertId: AlertId): void;
  stop(): void;
}

function failureEvent(id: AlertId, error: unknown): SenderEvent {
  if (isApiError(error, 429) && error.problem.alertId) {
    const { alertId, retryAfter = 0 } = error.problem;
    return { type: "tooSoon", id, firstAlertId: alertId, waitMs: retryAfter * 1000 };
  }
  return isFinalError(error) ? { type: "refused", id, reason: error.message } : { type: "requestFailed", id };
}

export function startSender({
  api,
  storage,
  clock,
  newId,
  cacheAlert,
  hasEnded,
}: SenderDependencies): Sender {
  const state = createStore<SenderState>(() => initialState);
  const now = steadyTime(clock);
  const setTicking = ticker(clock, () => dispatch({ type: "tick" }));
  let requests = new AbortController();
  let stopped = false;

  function dispatch(event: SenderEvent): void {
    if (stopped) return;
    const next = transition(state.getState(), { ...event, now: now() });
    setTicking(isSending(next.state));
    state.setState(next.state, true);
    for (const effect of next.effects) {
      if (effect.type === "postAlert") void postAlert(effect.body);
      else if (effect.type === "abortRequests") abortRequests();
      else followUps.retryNow();
    }
  }

  async function postAlert(body: NewAlert & { id: AlertId }): Promise<void> {
    const { signal } = requests;
    try {
      const alert = await api(alertApi.send, { body }, { signal });
      if (!signal.aborted) arrived(alert);
    } catch (error) {
      if (!signal.aborted) dispatch(failureEvent(body.id, error));
    }
  }

  function arrived(alert: AlertView): void {
    cacheAlert(alert);
    dispatch({ type: "arrived", alert });
  }

  function abortRequests(): void {
    requests.abort();
    requests = new AbortController();
  }

  function toPending(followUp: FollowUp): PendingWrite {
    const { id } = followUp;
    const params = { id };
    const write = (request: () => Promise<unknown>, settled: SenderEvent): PendingWrite => ({
      subject: `${followUp.type} ${id}`,
      send: () => request().then(() => dispatch(settled)),
      onRejected: () => dispatch(settled),
    });
    switch (followUp.type) {
      case "withdraw":
        return write(() => api(alertApi.withdraw, { params }, followUpOptions), { type: "withdrawn", id });
      case "check":
        return {
          // A key, not translated.
          subject: `check ${id}`,
          send: () => api(alertApi.read, { params }, followUpOptions).then(arrived),
          onRejected: () => dispatch({ type: "notFound", id }),
        };
      case "update": {
        const { details } = followUp;
        const body = toAlertChange(details, now());
        const change = (): Promise<void> =>
          api(alertApi.change, { params, body }, followUpOptions).then(cacheAlert);
        return write(change, { type: "updateSettled", id, details });
      }
    }
  }

  const followUps = sendUntilConfirmed({
    store: state,
    pending: (current) => pendingFollowUps(current).map(toPending),
    longestPauseMs: LONGEST_PAUSE_MS,
    clock,
  });

  const moment = (): { now: number; uptimeMs: number } => ({
    now: now(),
    uptimeMs: Math.floor(clock.uptimeMs()),
  });
  const restored = keepStored(state, {
    storage,
    clock,
    key: "emergency",
    schema: storedState,
    toStored: (current) => toStored(current, moment()),
    restore: (stored, awayMs) =>
      dispatch({ type: "restored", earlier: fromStored(stored, awayMs, moment()) }),
  });

  /** It may alert everyone again, so it goes now or fails now, and is never retried by itself. */
  async function updateFirstAlert({ reopen }: { reopen: boolean }): Promise<void> {
    const { attempt, unconfirmed } = state.getState();
    if (attempt?.progress.phase !== "too_soon") return;
    const params = { id: attempt.progress.firstAlertId };
    dispatch({ type: "chooseFirstAlert" });
    if (reopen) cacheAlert(await api(alertApi.reopen, { params }));
    // A statement that was left unticked the second time does not take back what the first alert says.
    const ticked = Object.entries(unconfirmed[attempt.id] ?? {}).filter(
      ([name, value]) => value || name === "awayFromHome",
    );
    const groupIds = attempt.groups?.map((group) => group.id);
    const body = { ...toAlertChange(Object.fromEntries(ticked), now()), kind: attempt.kind, groupIds };
    const { skippedGroupIds, ...alert } = await api(alertApi.change, { params, body });
    cacheAlert(alert);
    dispatch({ type: "firstAlertUpdated", id: attempt.id, skippedGroupIds });
  }

  return {
    state,
    restored,
    now,
    updateFirstAlert,
    send: (input) => dispatch({ type: "send", id: newId(), input }),
    sendAgain: () => dispatch({ type: "sendAgain" }),
    restoreAttempt: (attempt, details) =>
      dispatch({
        type: "restored",
        earlier: { ...initialState, attempt, unconfirmed: { [attempt.id]: details } },
      }),
    cancel: () => dispatch({ type: "cancel" }),
    dismiss: () => dispatch({ type: "dismiss" }),
    update: (id, details) => dispatch({ type: "update", id, details }),
    wake: () => dispatch({ type: "wake" }),
    seenOnSocket: (id) => dispatch({ type: "seenOnSocket", id }),
    locate({ ageMs, ...point }) {
      const endedIds = state
        .getState()
        .sentAlerts.map(({ id }) => id)
        .filter(hasEnded);
      dispatch({ type: "located", fix: { ...point, takenAt: now() - ageMs }, endedIds });
    },
    stop() {
      stopped = true;
      setTicking(false);
      abortRequests();
      followUps.stop();
    },
  };
}
