import { type AlertId, ids } from "@watch/shared/contracts/ids";
import { z } from "zod";
import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";
import { phoneClock } from "#platform/clock";
import { type Account, perAccount } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";
import { keepStored } from "#platform/write-queue/keep-stored";
import { mergeEntries } from "#platform/write-queue/merge-entries";
import { type PendingWrite, sendUntilConfirmed } from "#platform/write-queue/send-until-confirmed";
import { hasUnseenNews, occurrenceOf } from "./merge";
import { type Field, responseChange, type ResponseChange, sendField } from "./response-requests";
import { activeAlerts, alertStore, knownAlert, refreshAlert, storeAlertResponse } from "./store";

const LONGEST_PAUSE_MS = 10_000;

const mostUrgentFirst = ["answer", "called112", "seen", "seenRevision", "delivered"] as const;

const storedResponse = z.object({
  alertId: ids.alert,
  /** The alert's `reopenedAt` at the time. Responses start afresh when an alert is reopened. */
  reopenedAt: z.string().nullable(),
  /** What the server has yet to confirm. */
  unconfirmed: responseChange,
  /** A person has touched the alert on this phone. */
  touched: z.boolean(),
});

/** This phone's side of a neighbour's response to one alert. */
export interface LocalResponse extends z.output<typeof storedResponse> {
  /** The last request failed. */
  struggling: boolean;
  /** Why the server rejected the last answer. */
  error: string | null;
}

export interface AlertResponses {
  store: StoreApi<Record<AlertId, LocalResponse>>;
  localResponse(alertId: AlertId): LocalResponse;
  /** The change is kept, across restarts, until the server has it or the alert ends. */
  respond(alertId: AlertId, change: ResponseChange): void;
}

function nextField({ unconfirmed }: LocalResponse): Field | undefined {
  return mostUrgentFirst.find((field) => field in unconfirmed);
}

/** One entry for each field, so that one tab's "seen" does not replace another's answer. */
function toStored({
  alertId,
  reopenedAt,
  touched,
  unconfirmed,
}: LocalResponse): z.output<typeof storedResponse>[] {
  return Object.entries(unconfirmed).map(([field, value]) => ({
    alertId,
    reopenedAt,
    touched,
    unconfirmed: { [field]: value },
  }));
}

/** A neighbour's responses to alerts. They have a lane of their own, so no photo upload holds them up. */
export const alertResponses: (account: Account) => AlertResponses = perAccount((account) => {
  const store = createStore<Record<AlertId, LocalResponse>>(() => ({}));

  function localResponse(alertId: AlertId): LocalResponse {
    const alert = knownAlert(account, alertId)?.view;
    const local = store.getState()[alertId];
    if (local && (!alert || local.reopenedAt === alert.reopenedAt)) return local;
    const reopenedAt = alert?.reopenedAt ?? null;
    return { alertId, reopenedAt, unconfirmed: {}, touched: false, struggling: false, error: null };
  }

  function amend(alertId: AlertId, change: Partial<LocalResponse>): void {
    store.setState({ [alertId]: { ...localResponse(alertId), ...change } });
  }

  function toPending({ alertId, reopenedAt, unconfirmed: sent }: LocalResponse, field: Field): PendingWrite {
    const wasReopened = (): boolean => localResponse(alertId).reopenedAt !== reopenedAt;

    function settle(error: string | null): void {
      const { [field]: latest, ...others } = localResponse(alertId).unconfirmed;
      amend(alertId, {
        struggling: false,
        // If the person has changed it again meanwhile, the new value is sent next.
        ...(latest === sent[field] && { unconfirmed: others }),
        ...((field === "answer" || field === "called112") && { error }),
      });
    }

    return {
      subject: alertId,
      async send() {
        // After a restart, the alert may have ended or been reopened since the answer was given.
        if (!knownAlert(account, alertId)?.current) return refreshAlert(account, alertId);
        if (wasReopened()) return amend(alertId, {});
        if (knownAlert(account, alertId)?.view.status !== "active" && field !== "seenRevision") {
          const { seenRevision } = localResponse(alertId).unconfirmed;
          return amend(alertId, { unconfirmed: seenRevision ? { seenRevision } : {}, struggling: false });
        }

        const response = await sendField(account, alertId, field, sent);
        if (wasReopened()) return;
        storeAlertResponse(account, alertId, response);
        settle(null);
      },
      async onRejected(error) {
        await refreshAlert(account, alertId).catch(() => {});
        settle(error.message);
      },
      onFailed: () => amend(alertId, { struggling: true }),
    };
  }

  const lane = sendUntilConfirmed({
    store,
    pending: (all) =>
      Object.values(all).flatMap((local) => {
        const field = nextField(local);
        return field ? [toPending(local, field)] : [];
      }),
    longestPauseMs: LONGEST_PAUSE_MS,
    clock: phoneClock,
  });
  account.onWake(lane.retryNow);
  account.onClose(lane.stop);

  void keepStored(store, {
    storage: account.storage,
    clock: phoneClock,
    key: "alert-responses",
    schema: z.array(storedResponse),
    toStored: (all) => Object.values(all).flatMap(toStored),
    merge: (stored, before = [], after) =>
      mergeEntries(stored, before, after, ({ alertId, unconfirmed }) => [alertId, Object.keys(unconfirmed)]),
    restore(stored) {
      for (const earlier of stored) {
        const present = store.getState()[earlier.alertId];
        if (present && present.reopenedAt !== earlier.reopenedAt) continue;
        const unconfirmed = { ...earlier.unconfirmed, ...present?.unconfirmed };
        const touched = earlier.touched || present?.touched === true;
        store.setState({
          [earlier.alertId]: { ...earlier, unconfirmed, touched, struggling: false, error: null },
        });
      }
    },
  });

  return {
    store,
    localResponse,
    respond(alertId, change) {
      const { unconfirmed, touched } = localResponse(alertId);
      amend(alertId, {
        unconfirmed: { ...unconfirmed, ...change },
        touched: touched || !change.delivered,
        error: null,
      });
      lane.retryNow();
    },
  };
});

/** Confirms by itself that each alert has reached this phone. Only a touch counts as seen. */
export function confirmDeliveries(account: Account): void {
  const responses = alertResponses(account);
  const confirmed = new Set<string>();
  alertStore(account).known.subscribe((known) => {
    for (const alert of activeAlerts(known)) {
      const { id, senderId, myResponse } = alert;
      const occurrence = occurrenceOf(alert);
      if (senderId === account.userId || myResponse.delivered || confirmed.has(occurrence)) continue;
      confirmed.add(occurrence);
      responses.respond(id, { delivered: true });
    }
  });
}

export function useLocalResponse(alertId: AlertId): LocalResponse {
  const responses = alertResponses(useAccount());
  useStore(responses.store, (all) => all[alertId]);
  return responses.localResponse(alertId);
}

/** Call it for a person's touch, and never because a screen is showing. */
export function markAlertSeen(account: Account, alertId: AlertId): void {
  const alert = knownAlert(account, alertId)?.view;
  if (!alert || alert.senderId === account.userId) return;
  const responses = alertResponses(account);
  const { touched, unconfirmed } = responses.localResponse(alertId);
  if (!touched && !alert.myResponse.seen) responses.respond(alertId, { seen: true });
  if (hasUnseenNews(alert, unconfirmed.seenRevision))
    responses.respond(alertId, { seenRevision: alert.revision });
}
