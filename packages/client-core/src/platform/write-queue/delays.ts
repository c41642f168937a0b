import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import { perAccount } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";

/** By subject: why the server has turned a write down for now. */
export const delayReasons = perAccount(() => createStore<Record<string, string | undefined>>(() => ({})));

/** Undefined while the write only waits for its turn or for a connection. */
export function useDelayReason(subject: string): string | undefined {
  return useStore(delayReasons(useAccount()), (reasons) => reasons[subject]);
}
