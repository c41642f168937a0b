import { alertApi, type AlertResponse, type HelpAnswer } from "@watch/shared/contracts/alerts";
import type { AlertId } from "@watch/shared/contracts/ids";
import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";
import { isFinalError } from "#platform/http/errors";
import { type Account, perAccount } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";
import { activeAlerts, alertStore, keepResponse, knownAlert, refreshAlert } from "./store";
import { roundOf } from "./copies";

/** What a neighbour has said that the server has not yet confirmed. Null and false take an answer back. */
export interface Untold {
  answer?: HelpAnswer | null;
  called112?: boolean;
  seen?: true;
  delivered?: true;
}

export interface Telling {
  untold: Untold;
  /** The `reopenedAt` that this was said about. Responses start afresh when an alert is reopened. */
  round: string | null;
  /** Someone has touched the alert on this phone. */
  touched: boolean;
  /** The last try got no answer. */
  struggling: boolean;
  /** Why the server turned the last answer down. */
  refusal: string | null;
}

export interface Responses {
  tellings: StoreApi<Record<string, Telling>>;
  tellingOf(alertId: AlertId): Telling;
  tell(alertId: AlertId, said: Untold): void;
}

const mostUrgentFirst = ["answer", "called112", "seen", "delivered"] as const;
type Subject = (typeof mostUrgentFirst)[number];

const TIMEOUT_MS = 5000;
const LONGEST_PAUSE_MS = 10_000;

async function send({ api }: Account, id: string, subject: Subject, untold: Untold): Promise<AlertResponse> {
  const params = { id };
  const options = { timeoutMs: TIMEOUT_MS };
  if (subject === "answer" && !untold.answer) {
    // The server may hold an answer whose confirmation was lost, so ask it which one there is to take back.
    const held = await api(alertApi.respond, { params, body: { status: "seen" } }, options);
    return held.answer ? api(alertApi.takeBack, { params, query: { status: held.answer } }, options) : held;
  }
  if (subject === "called112" && !untold.called112) {
    return api(alertApi.takeBack, { params, query: { status: "called_112" } }, options);
  }
  const status = {
    answer: untold.answer ?? "seen",
    called112: "called_112",
    seen: "seen",
    delivered: "delivered",
  } as const;
  return api(alertApi.respond, { params, body: { status: status[subject] } }, options);
}

/** Sends each alert's responses one at a time, and keeps trying for as long as the alert is active. */
export const alertResponses: (account: Account) => Responses = perAccount((account) => {
  const tellings = createStore<Record<string, Telling>>(() => ({}));
  const sending = new Set<string>();
  const pauses = new Map<string, () => void>();
  let closed = false;

  function tellingOf(id: string): Telling {
    const round = knownAlert(account, id)?.view.reopenedAt ?? null;
    const telling = tellings.getState()[id];
    return telling?.round === round
      ? telling
      : { untold: {}, round, touched: false, struggling: false, refusal: null };
  }

  function amend(id: string, change: Partial<Telling>): void {
    tellings.setState({ [id]: { ...tellingOf(id), ...change } });
  }

  function pause(id: string, ms: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, closed ? 0 : ms);
      pauses.set(id, () => resolve(clearTimeout(timer)));
    });
  }

  function settle(id: string, subject: Subject, sent: Untold, refusal: string | null): void {
    const { [subject]: saidSince, ...rest } = tellingOf(id).untold;
    const change = { struggling: false, ...(saidSince === sent[subject] && { untold: rest }) };
    amend(id, subject === "answer" || subject === "called112" ? { ...change, refusal } : change);
  }

  /** Says whether the server answered. */
  async function sendOne(id: string, subject: Subject, { untold, round }: Telling): Promise<boolean> {
    try {
      const response = await send(account, id, subject, untold);
      if (tellingOf(id).round !== round) return true;
      keepResponse(account, id, response);
      settle(id, subject, untold, null);
    } catch (error) {
      if (!isFinalError(error)) return false;
      await refreshAlert(account, id).catch(() => {});
      settle(id, subject, untold, error.message);
    }
    return true;
  }

  async function sendAll(id: string): Promise<void> {
    sending.add(id);
    for (let failures = 0; ;) {
      const telling = tellingOf(id);
      const subject = mostUrgentFirst.find((name) => name in telling.untold);
      if (closed || !subject || knownAlert(account, id)?.view.status !== "active") break;
      if (await sendOne(id, subject, telling)) continue;
      amend(id, { struggling: true });
      await pause(id, Math.min(500 * 2 ** failures++, LONGEST_PAUSE_MS));
    }
    amend(id, { untold: {}, struggling: false });
    sending.delete(id);
  }

  const endPauses = (): void => pauses.forEach((end) => end());
  account.onWake(endPauses);
  account.onClose(() => {
    closed = true;
    endPauses();
  });

  return {
    tellings,
    tellingOf,
    tell(id, said) {
      const { untold, touched } = tellingOf(id);
      amend(id, { untold: { ...untold, ...said }, touched: touched || !said.delivered, refusal: null });
      if (sending.has(id)) pauses.get(id)?.();
      else void sendAll(id);
    },
  };
});

/** The app says by itself that an alert has reached this phone. That a person has seen it takes a touch. */
export function confirmDeliveries(account: Account): void {
  const responses = alertResponses(account);
  const confirmed = new Set<string>();
  alertStore(account).known.subscribe((known) => {
    for (const alert of activeAlerts(known)) {
      const { id, senderId, myResponse } = alert;
      const round = roundOf(alert);
      if (senderId === account.userId || myResponse.delivered || confirmed.has(round)) continue;
      confirmed.add(round);
      responses.tell(id, { delivered: true });
    }
  });
}

/** What they have said about an alert that the server has yet to confirm. */
export function useTelling(alertId: AlertId): Telling {
  const responses = alertResponses(useAccount());
  useStore(responses.tellings, (all) => all[alertId]);
  return responses.tellingOf(alertId);
}

/** Call it for a person's touch, and never because a screen is showing. */
export function markSeen(account: Account, alertId: AlertId): void {
  const alert = knownAlert(account, alertId)?.view;
  if (!alert || alert.senderId === account.userId || alert.myResponse.seen) return;
  const responses = alertResponses(account);
  if (!responses.tellingOf(alertId).touched) responses.tell(alertId, { seen: true });
}
