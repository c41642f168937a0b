import { alertApi, type AlertResponse, type AlertView } from "@watch/shared/contracts/alerts";
import type { AlertId } from "@watch/shared/contracts/ids";
import { pathOf } from "@watch/shared/contracts/paths";
import { createStore, type StoreApi } from "zustand/vanilla";
import { isFinalError } from "#platform/http/errors";
import { type Account, perAccount } from "#platform/session/account";
import { isOpen, type KnownAlert, withFetched, withResponse } from "./merge";

export type KnownAlerts = Record<AlertId, KnownAlert>;

export interface AlertStore {
  known: StoreApi<KnownAlerts>;
  /** The next sequence number, which orders this phone's requests and events. */
  nextSeq(): number;
}

/** Every alert that this phone knows of, by id. Socket events and HTTP responses are merged here. */
export const alertStore: (account: Account) => AlertStore = perAccount(() => {
  let seq = 0;
  return { known: createStore<KnownAlerts>(() => ({})), nextSeq: () => ++seq };
});

export function knownAlert(account: Account, id: AlertId): KnownAlert | undefined {
  return alertStore(account).known.getState()[id];
}

export function storeAlert(account: Account, alert: KnownAlert): void {
  alertStore(account).known.setState({ [alert.view.id]: alert });
}

export function storeFetchedAlert(account: Account, fetched: AlertView, fetchedSeq: number): void {
  storeAlert(account, withFetched(knownAlert(account, fetched.id), fetched, fetchedSeq));
}

/** For an alert that the server has just responded with. A newer version that is already stored stays. */
export function cacheAlert(account: Account, alert: AlertView): void {
  storeFetchedAlert(account, alert, alertStore(account).nextSeq());
}

export function storeAlertResponse(account: Account, id: AlertId, response: AlertResponse): void {
  const known = knownAlert(account, id);
  if (known) storeAlert(account, withResponse(known, response, alertStore(account).nextSeq()));
}

/** Asks the server for an alert. If the server denies it, as after a removal from the group, it is forgotten. */
export async function refreshAlert(account: Account, id: AlertId): Promise<void> {
  const { known, nextSeq } = alertStore(account);
  const fetchedSeq = nextSeq();
  try {
    storeFetchedAlert(account, await account.api(alertApi.read, { params: { id } }), fetchedSeq);
  } catch (error) {
    if (isFinalError(error)) {
      known.setState(({ [id]: _lost, ...others }) => others, true);
      for (const list of [alertApi.replies, alertApi.responders])
        account.queryClient.removeQueries({ queryKey: [pathOf(list, { id })] });
    }
    throw error;
  }
}

/** Newest first, without those that a coordinator has closed. */
export function activeAlerts(known: KnownAlerts): AlertView[] {
  return Object.values(known)
    .map(({ view }) => view)
    .filter(isOpen)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}
