import { needsSilence } from "@watch/shared/rules/alert-words";
import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { activeAlerts, alertStore } from "#features/alerts/store";
import type { Account } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";
import { senderOf } from "./account-sender";
import { flowOf } from "./flow";
import { recentAttempt } from "./state";

/** Their own real emergency is on screen, and nothing may cover it. Practice does not count. */
export function useOwnFlowOpen(): boolean {
  return useStore(flowOf(useAccount()).inView) > 0;
}

/** They have chosen, are sending or have sent a crime or scared alert, so this phone must make no sound. */
export function mayBeHiding(account: Account): boolean {
  const { state, now } = senderOf(account);
  const { untold } = state.getState();
  const attempt = recentAttempt(state.getState(), now());
  const ownAlerts = activeAlerts(alertStore(account).known.getState()).filter(
    ({ senderId, drill }) => senderId === account.userId && !drill,
  );
  return [
    flowOf(account).place.getState().draft?.kind,
    attempt?.progress.phase === "sent" ? undefined : attempt?.kind,
    ...ownAlerts.flatMap(({ id, kind }) => [kind, untold[id]?.kind]),
  ].some((kind) => kind !== undefined && needsSilence(kind));
}

export function useMayBeHiding(): boolean {
  const account = useAccount();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stores = [senderOf(account).state, flowOf(account).place, alertStore(account).known];
      const stops = stores.map((store) => store.subscribe(onChange));
      return () => stops.forEach((stop) => stop());
    },
    [account],
  );
  return useSyncExternalStore(subscribe, () => mayBeHiding(account));
}
