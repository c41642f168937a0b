import { alertApi, type AlertResponse, type AlertView } from "@watch/shared/contracts/alerts";
import { createStore, type StoreApi } from "zustand/vanilla";
import { isFinalError } from "#platform/http/errors";
import { type Account, perAccount } from "#platform/session/account";
import { isOpen, type KnownAlert, withAnswer, withResponse } from "./copies";

export type KnownAlerts = Record<string, KnownAlert>;

export interface AlertStore {
  known: StoreApi<KnownAlerts>;
  /** A number higher than any that it gave before. */
  tick(): number;
}

/** Every alert that this phone knows of, by id. Events and answers from the server all end up here. */
export const alertStore: (account: Account) => AlertStore = perAccount(() => {
  let ticks = 0;
  return { known: createStore<KnownAlerts>(() => ({})), tick: () => ++ticks };
});

export function knownAlert(account: Account, id: string): KnownAlert | undefined {
  return alertStore(account).known.getState()[id];
}

export function keepAlert(account: Account, alert: KnownAlert): void {
  alertStore(account).known.setState({ [alert.view.id]: alert });
}

export function keepAnswer(account: Account, answer: AlertView, askedAt: number): void {
  keepAlert(account, withAnswer(knownAlert(account, answer.id), answer, askedAt));
}

export function keepResponse(account: Account, id: string, response: AlertResponse): void {
  const known = knownAlert(account, id);
  if (known) keepAlert(account, withResponse(known, response, alertStore(account).tick()));
}

/** Asks the server for an alert. One that it refuses, as it does after a removal, is forgotten. */
export async function refreshAlert(account: Account, id: string): Promise<void> {
  const { known, tick } = alertStore(account);
  const askedAt = tick();
  try {
    keepAnswer(account, await account.api(alertApi.read, { params: { id } }), askedAt);
  } catch (error) {
    if (isFinalError(error)) known.setState(({ [id]: _lost, ...others }) => others, true);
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
