import { QueryObserver } from "@tanstack/react-query";
import { type Alert, alertApi, alertView } from "@watch/shared/contracts/alerts";
import { tolerant } from "@watch/shared/contracts/tolerance";
import { groupApi } from "@watch/shared/contracts/groups";
import type { AlertId } from "@watch/shared/contracts/ids";
import { pathOf } from "@watch/shared/contracts/paths";
import { z } from "zod";
import { everyPage } from "#platform/http/every-page";
import { isFinalError } from "#platform/http/errors";
import { HELD_UP_MS, restOfBacklog } from "#platform/live/backlog";
import { invalidate } from "#platform/query/queries";
import { startEmpty } from "#platform/query/pages";
import type { Account } from "#platform/session/account";
import {
  activeAlerts,
  alertStore,
  storeAlert,
  storeFetchedAlert,
  storeAlertResponse,
  knownAlert,
  refreshAlert,
} from "./store";
import { hasUnseenNews, withEvent } from "./merge";
import { cacheReply } from "./replies";

const storageKey = "active-alerts";
/** An event older than this rings only once the server has been asked whether the alert has ended. */
const LATE_EVENT_MS = 60_000;
const RETRY_AFTER_MS = 3000;
const FIRST_REVISION = 1;

async function refreshActiveAlerts(account: Account): Promise<null> {
  const { known, nextSeq } = alertStore(account);
  const fetchedSeq = nextSeq();
  const unlisted = new Set(activeAlerts(known.getState()).map(({ id }) => id));
  const askedAt = performance.now();
  const active = await everyPage((page) =>
    account.api(alertApi.list, { query: { ...page, status: "active", unseenEndings: "true" } }),
  );
  if (active.length > 0 && performance.now() - askedAt > HELD_UP_MS) await restOfBacklog();
  for (const alert of active) {
    storeFetchedAlert(account, alert, fetchedSeq);
    unlisted.delete(alert.id);
  }

  // An alert that is missing from the list has either ended or become hidden from this person.
  for (const id of unlisted) {
    await refreshAlert(account, id).catch((error: unknown) => {
      if (!isFinalError(error)) throw error;
    });
  }
  return null;
}

/** The query always has an observer, so it is refetched after every reconnection, whichever screen is open. */
function watchActiveAlerts(account: Account): void {
  const observer = new QueryObserver(account.queryClient, {
    queryKey: [pathOf(alertApi.list), "active"],
    queryFn: () => refreshActiveAlerts(account),
    meta: { stored: false },
    retry: false,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;
  const stop = observer.subscribe(({ isError, isFetching }) => {
    clearTimeout(retry);
    if (isError && !isFetching) retry = setTimeout(() => void observer.refetch(), RETRY_AFTER_MS);
  });
  account.onClose(() => {
    stop();
    clearTimeout(retry);
  });
}

function letRing(account: Account, alertId: AlertId): void {
  const known = knownAlert(account, alertId);
  if (known) storeAlert(account, { ...known, current: true });
}

function answersOf({ reach, cannotHelpCount, helpers }: Alert): string {
  return `${reach.seen} ${cannotHelpCount} ${helpers.length}`;
}

/** Puts a socket event into the alert store. takeover.ts watches that store, and decides what shows and rings. */
function receiveAlert(account: Account, alert: Alert, isNew: boolean): void {
  const { id, lastChange } = alert;
  const before = knownAlert(account, id);
  const received = withEvent(before, alert, alertStore(account).nextSeq());
  const ageOf = (time: string): number => account.serverNow().getTime() - Date.parse(time);
  const isChange =
    lastChange && lastChange.at !== before?.view.lastChange?.at && hasUnseenNews(received.view);
  const ageMs = ageOf(isChange ? lastChange.at : (alert.reopenedAt ?? alert.createdAt));
  const isPrompt = ageMs < HELD_UP_MS;
  const current = isChange ? isPrompt : received.current || (isNew && isPrompt);
  // A new alert has no replies. Without this, every phone in the group would request the empty list at once.
  const isUntouched = current && isNew && received.view.revision === FIRST_REVISION;
  if (isUntouched) startEmpty(account, alertApi.replies, { params: { id } });
  storeAlert(account, { ...received, current });
  if (alert.senderId === account.userId && before && answersOf(before.view) !== answersOf(received.view))
    void invalidate(account, pathOf(alertApi.responders, { id }));

  if (received.view.status !== "active") return;
  const isRecent = (isNew || isChange) && ageMs < LATE_EVENT_MS;
  if (!current && isRecent) void restOfBacklog().then(() => letRing(account, id));
  // With no way to check, ringing is the safer mistake.
  if ((!current && !isRecent) || received.view.closures.length > 0)
    refreshAlert(account, id).catch(() => letRing(account, id));
}

/** Someone on their way may lose the signal, or have the app killed, and still needs the address. */
async function persistActiveAlerts(account: Account): Promise<void> {
  const { known } = alertStore(account);
  const stored = await account.storage
    .getItem(storageKey)
    .then((text) => z.array(tolerant(alertView)).parse(JSON.parse(text ?? "[]")))
    .catch(() => []);
  for (const alert of stored) storeFetchedAlert(account, alert, 0);
  const store = (): void =>
    void account.storage.setItem(storageKey, JSON.stringify(activeAlerts(known.getState()))).catch(() => {});
  account.onClose(known.subscribe(store));
  store();
  if (stored.length > 0) await invalidate(account, pathOf(alertApi.list));
}

export function followAlerts(account: Account): void {
  const { live } = account;
  live.on("alert:new", (alert) => receiveAlert(account, alert, true));
  live.on("alert:update", (alert) => receiveAlert(account, alert, false));
  live.on("alert:responded", ({ id, myResponse }) => {
    if (knownAlert(account, id)) storeAlertResponse(account, id, myResponse);
    else refreshAlert(account, id).catch(() => {});
  });
  live.on("alert:reply", (reply) => cacheReply(account, reply));
  live.on("stale", ({ paths }) => {
    // The change may be a removal from a group, which hides that group's alerts.
    const hasAlerts = activeAlerts(alertStore(account).known.getState()).length > 0;
    if (hasAlerts && paths.includes(pathOf(groupApi.list))) void invalidate(account, pathOf(alertApi.list));
  });
  watchActiveAlerts(account);
  void persistActiveAlerts(account);
}
