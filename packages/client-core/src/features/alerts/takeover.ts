import type { AlertView } from "@watch/shared/contracts/alerts";
import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Account, perAccount } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";
import { activeAlerts, alertStore, type KnownAlerts } from "./store";
import { isOpen, roundOf } from "./copies";
import { alertResponses, markSeen } from "./responses";

export interface TakeoverState {
  /** The alerts that cover the app, the front one first. */
  stack: AlertView[];
  /** The alert that the phone should be ringing for. */
  ringing: AlertView | undefined;
}

export interface Takeover {
  state: StoreApi<TakeoverState>;
  /** A person touched this alert. That stops every ringing, but only this one counts as seen. */
  touch(id: string): void;
  bringToFront(id: string): void;
  close(id: string): void;
  /** The alert's own screen is in view, so there is no need to cover it with the same. The result undoes this. */
  showElsewhere(id: string): () => void;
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
  /** Seen or ended, but not yet closed on this phone. */
  const held = new Set<string>();
  const hushedRounds = new Set<string>();
  let unseenRounds: string[] = [];
  let latestFirst: string[] = [];
  let elsewhere: string | undefined;

  function moveToFront(id: string): void {
    latestFirst = [id, ...latestFirst.filter((other) => other !== id)];
  }

  function update(): void {
    const all = known.getState();
    const active = activeAlerts(all);
    const hasRealAlert = active.some(({ drill }) => !drill);
    const mayShow = ({ drill }: AlertView): boolean => !drill || !hasRealAlert;
    const unseen = active.filter(
      ({ id, senderId, myResponse }) =>
        all[id]?.current &&
        senderId !== account.userId &&
        !myResponse.seen &&
        !responses.tellingOf(id).touched,
    );
    for (const alert of [...unseen].reverse())
      if (!unseenRounds.includes(roundOf(alert))) moveToFront(alert.id);
    unseenRounds = unseen.map(roundOf);

    const stack = latestFirst
      .flatMap((id) => all[id]?.view ?? [])
      .filter(
        (alert) => (held.has(alert.id) || unseen.includes(alert)) && alert.id !== elsewhere && mayShow(alert),
      )
      .sort((a, b) => rank(a) - rank(b));
    const ringing = unseen.find((alert) => mayShow(alert) && !hushedRounds.has(roundOf(alert)));
    state.setState({ stack, ringing });
  }

  /** Whoever was woken, or is on their way, is shown how it ended. */
  function holdEndings(now: KnownAlerts, before: KnownAlerts): void {
    for (const { id, drill } of activeAlerts(before)) {
      const alert = now[id]?.view;
      if (!alert || isOpen(alert) || drill || id === elsewhere) continue;
      if (!isHelping(alert) && !state.getState().stack.some((shown) => shown.id === id)) continue;
      held.add(id);
      moveToFront(id);
    }
  }

  function touch(id: string): void {
    for (const round of unseenRounds) hushedRounds.add(round);
    if (id !== elsewhere) held.add(id);
    markSeen(account, id);
    update();
  }

  known.subscribe((now, before) => {
    holdEndings(now, before);
    update();
  });
  responses.tellings.subscribe(update);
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
      held.delete(id);
      update();
    },
    showElsewhere(id) {
      elsewhere = id;
      held.delete(id);
      update();
      return () => {
        if (elsewhere === id) elsewhere = undefined;
        update();
      };
    },
  };
});

export function useTakeover(): TakeoverState {
  return useStore(takeoverOf(useAccount()).state);
}
