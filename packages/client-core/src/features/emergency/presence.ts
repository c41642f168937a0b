import { needsSilence } from "@watch/shared/rules/alert-words";
import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { activeAlerts, alertStore } from "#features/alerts/store";
import type { Account } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";
import { senderOf } from "./account-sender";
import { flowOf } from "./flow";
import { isRecent } from "./state";

/** Whether this person's own emergency is on screen, which nothing may cover. Practice does not count. */
export function useOwnFlowOpen(): boolean {
  return useStore(flowOf(useAccount()).inView) > 0;
}

/** Whether this person has chosen, is sending or has sent a crime or scared alert. The phone then stays silent. */
export function mayBeHiding(account: Account): boolean {
  const { state, now } = senderOf(account);
  const { attempt, unconfirmed } = state.getState();
  const isUnsent = attempt !== null && attempt.progress.phase !== "sent" && isRecent(attempt, now());
  const ownAlerts = activeAlerts(alertStore(account).known.getState()).filter(
    ({ senderId, drill }) => senderId === account.userId && !drill,
  );
  return [
    flowOf(account).store.getState().draft?.kind,
    isUnsent ? attempt.kind : undefined,
    ...ownAlerts.flatMap(({ id, kind }) => [kind, unconfirmed[id]?.kind]),
  ].some((kind) => kind !== undefined && needsSilence(kind));
}

export function useMayBeHiding(): boolean {
  const account = useAccount();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stores = [senderOf(account).state, flowOf(account).store, alertStore(account).known];
      const stops = stores.map((store) => store.subscribe(onChange));
      return () => stops.forEach((stop) => stop());
    },
    [account],
  );
  return useSyncExternalStore(subscribe, () => mayBeHiding(account));
}
