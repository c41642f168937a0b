import type { AlertView } from "@watch/shared/contracts/alerts";
import type { AlertId } from "@watch/shared/contracts/ids";
import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Account, perAccount } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";
import { activeAlerts, alertStore, type KnownAlerts } from "./store";
import { hasUnseenNews, isOpen, occurrenceOf } from "./merge";
import { alertResponses, markAlertSeen } from "./responses";

export interface TakeoverState {
  /** The alerts that cover the app, the front one first. */
  stack: AlertView[];
  /** The alert that the phone should be ringing for. */
  ringing: AlertView | undefined;
}

export interface Takeover {
  state: StoreApi<TakeoverState>;
  /** A person touched this alert. The siren stops for all alerts, but only this one counts as seen. */
  touch(id: AlertId): void;
  bringToFront(id: AlertId): void;
  close(id: AlertId): void;
  /** The alert's own screen is in view, so it needs no takeover. Returns the function that undoes this. */
  showOnOwnScreen(id: AlertId): () => void;
}

function rank(alert: AlertView): number {
  if (!isOpen(alert)) return 2;
  return alert.drill ? 1 : 0;
}

function isHelping({ myResponse: { answer, called112 } }: AlertView): boolean {
  return called112 || answer === "coming" || answer === "watching";
}

/** Decides which alerts cover the app, in what order, and whether the phone rings. */
export const takeoverOf: (account: Account) => Takeover = perAccount((account) => {
  const { known } = alertStore(account);
  const responses = alertResponses(account);
  const state = createStore<TakeoverState>(() => ({ stack: [], ringing: undefined }));
  /** Alerts that stay on screen, though seen or ended, until the person closes them. */
  const keptOnScreen = new Set<AlertId>();
  const silenced = new Set<string>();
  let unseenOccurrences: string[] = [];
  let latestFirst: AlertId[] = [];
  let onOwnScreen: AlertId | undefined;

  function moveToFront(id: AlertId): void {
    latestFirst = [id, ...latestFirst.filter((other) => other !== id)];
  }

  function hasNews(alert: AlertView): boolean {
    return hasUnseenNews(alert, responses.localResponse(alert.id).unconfirmed.seenRevision);
  }

  function isUnseen(alert: AlertView): boolean {
    return hasNews(alert) || (!alert.myResponse.seen && !responses.localResponse(alert.id).touched);
  }

  function update(): void {
    const all = known.getState();
    const active = activeAlerts(all);
    const hasRealAlert = active.some(({ drill }) => !drill);
    const mayShow = ({ drill }: AlertView): boolean => !drill || !hasRealAlert;
    const unseen = active.filter(
      (alert) => all[alert.id]?.current && alert.senderId !== account.userId && isUnseen(alert),
    );
    for (const alert of [...unseen].reverse())
      if (!unseenOccurrences.includes(occurrenceOf(alert))) moveToFront(alert.id);
    unseenOccurrences = unseen.map(occurrenceOf);

    const unseenEndings = Object.values(all)
      .map(({ view }) => view)
      .filter((alert) => !isOpen(alert) && hasNews(alert));
    for (const { id } of unseenEndings) if (!latestFirst.includes(id)) moveToFront(id);

    const stack = latestFirst
      .flatMap((id) => all[id]?.view ?? [])
      .filter(
        (alert) =>
          (keptOnScreen.has(alert.id) || unseen.includes(alert) || unseenEndings.includes(alert)) &&
          alert.id !== onOwnScreen &&
          mayShow(alert),
      )
      .sort((a, b) => rank(a) - rank(b));
    const ringing = unseen.find((alert) => mayShow(alert) && !silenced.has(occurrenceOf(alert)));
    state.setState({ stack, ringing });
  }

  /** Shows the ending to someone who has the alert on screen or is helping. */
  function showEndings(now: KnownAlerts, before: KnownAlerts): void {
    for (const { id, drill } of activeAlerts(before)) {
      const alert = now[id]?.view;
      if (!alert || isOpen(alert) || drill || id === onOwnScreen) continue;
      if (!isHelping(alert) && !state.getState().stack.some((shown) => shown.id === id)) continue;
      keptOnScreen.add(id);
      moveToFront(id);
    }
  }

  function touch(id: AlertId): void {
    for (const occurrence of unseenOccurrences) silenced.add(occurrence);
    if (id !== onOwnScreen) keptOnScreen.add(id);
    markAlertSeen(account, id);
    update();
  }

  known.subscribe((now, before) => {
    showEndings(now, before);
    update();
  });
  responses.store.subscribe(update);
  update();

  return {
    state,
    touch,
    bringToFront(id) {
      moveToFront(id);
      touch(id);
    },
    close(id) {
      touch(id);
      keptOnScreen.delete(id);
      update();
    },
    showOnOwnScreen(id) {
      onOwnScreen = id;
      keptOnScreen.delete(id);
      update();
      return () => {
        if (known.getState()[id]?.view.status === "resolved") markAlertSeen(account, id);
        if (onOwnScreen === id) onOwnScreen = undefined;
        update();
      };
    },
  };
});

export function useTakeover(): TakeoverState {
  return useStore(takeoverOf(useAccount()).state);
}
