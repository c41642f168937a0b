import { type ApiPath, everyPath } from "@watch/shared/contracts/paths";
import { useStore } from "zustand";
import { invalidate } from "./queries";
import type { Account } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";
import type { LiveStatus } from "#platform/live/realtime";

/** The socket keeps nothing for an absent client, so everything is fetched again after each reconnection. */
export function followConnection(account: Account): void {
  const { live } = account;
  live.on("stale", ({ paths }) => void invalidate(account, ...(paths as ApiPath[])));
  live.status.subscribe((status) => {
    if (status === "connected") account.wake();
  });
  account.onWake(() => {
    live.connect();
    void invalidate(account, everyPath);
  });
  account.onClose(() => live.close());
  // After the other parts have started listening.
  queueMicrotask(() => live.connect());
}

export function useLiveStatus(): LiveStatus {
  return useStore(useAccount().live.status);
}
