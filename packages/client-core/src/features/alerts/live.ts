import { QueryObserver } from "@tanstack/react-query";
import { type Alert, alertApi, alertView } from "@watch/shared/contracts/alerts";
import { tolerant } from "@watch/shared/contracts/tolerance";
import { z } from "zod";
import { everyPage } from "#platform/http/every-page";
import { isFinalError } from "#platform/http/errors";
import { invalidate } from "#platform/query/queries";
import { startEmpty } from "#platform/query/pages";
import type { Account } from "#platform/session/account";
import {
  activeAlerts,
  alertStore,
  keepAlert,
  keepAnswer,
  keepResponse,
  knownAlert,
  refreshAlert,
} from "./store";
import { withEvent } from "./copies";
import { keepReply } from "./replies";

const storageKey = "active-alerts";
/** An event older than this has waited somewhere, and the all-clear may be right behind it. */
const LATE_EVENT_MS = 60_000;
const RETRY_AFTER_MS = 3000;
const FIRST_REVISION = 1;

async function refreshActiveAlerts(account: Account): Promise<null> {
  const { known, tick } = alertStore(account);
  const askedAt = tick();
  const unlisted = new Set(activeAlerts(known.getState()).map(({ id }) => id));
  const active = await everyPage((page) =>
    account.api(alertApi.list, { query: { ...page, status: "active" } }),
  );
  for (const alert of active) {
    keepAnswer(account, alert, askedAt);
    unlisted.delete(alert.id);
  }

  // Each has ended or is no longer theirs to see, and only the server can say which.
  for (const id of unlisted) {
    await refreshAlert(account, id).catch((error: unknown) => {
      if (!isFinalError(error)) throw error;
    });
  }
  return null;
}

/** It is a query that is always watched, so it is asked again after every gap, whichever screen is open. */
function watchActiveAlerts(account: Account): void {
  const observer = new QueryObserver(account.queryClient, {
    queryKey: [alertApi.list.path, "active"],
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

function hear(account: Account, alert: Alert, isNew: boolean): void {
  const heard = withEvent(knownAlert(account, alert.id), alert, alertStore(account).tick());
  const ageMs = account.serverNow().getTime() - Date.parse(alert.reopenedAt ?? alert.createdAt);
  const current = heard.current || (isNew && ageMs < LATE_EVENT_MS);
  // Every phone in the group would otherwise ask for the same empty thread in the same second.
  const isUntouched = current && isNew && heard.view.revision === FIRST_REVISION;
  if (isUntouched) startEmpty(account, alertApi.replies, { params: { id: alert.id } });
  keepAlert(account, { ...heard, current });

  const mayBeIncomplete = !current || heard.view.closures.length > 0;
  if (heard.view.status !== "active" || !mayBeIncomplete) return;
  refreshAlert(account, alert.id).catch(() => {
    // With no way to check, ringing is the safer mistake.
    const unchecked = knownAlert(account, alert.id);
    if (unchecked) keepAlert(account, { ...unchecked, current: true });
  });
}

/** Someone on their way may lose the signal, or have the app killed, and still needs the address. */
async function storeActiveAlerts(account: Account): Promise<void> {
  const { known } = alertStore(account);
  const stored = await account.storage
    .getItem(storageKey)
    .then((text) => z.array(tolerant(alertView)).parse(JSON.parse(text ?? "[]")))
    .catch(() => []);
  for (const alert of stored) keepAnswer(account, alert, 0);
  const store = (): void =>
    void account.storage.setItem(storageKey, JSON.stringify(activeAlerts(known.getState()))).catch(() => {});
  account.onClose(known.subscribe(store));
  store();
  if (stored.length > 0) await invalidate(account, alertApi.list.path);
}

export function followAlerts(account: Account): void {
  const { live } = account;
  live.on("alert:new", (alert) => hear(account, alert, true));
  live.on("alert:update", (alert) => hear(account, alert, false));
  live.on("alert:responded", ({ id, myResponse }) => {
    if (knownAlert(account, id)) keepResponse(account, id, myResponse);
    else refreshAlert(account, id).catch(() => {});
  });
  live.on("alert:reply", (reply) => keepReply(account, reply));
  live.on("stale", ({ paths }) => {
    // A change in their groups may be a removal, which takes that group's alerts away.
    const hasAlerts = activeAlerts(alertStore(account).known.getState()).length > 0;
    if (hasAlerts && paths.includes("/groups")) void invalidate(account, alertApi.list.path);
  });
  watchActiveAlerts(account);
  void storeActiveAlerts(account);
}
