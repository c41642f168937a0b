import type { AlertId } from "@watch/shared/contracts/ids";
import { useStore } from "zustand";
import { cacheAlert, knownAlert } from "#features/alerts/store";
import { type Account, perAccount } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";
import { phoneClock } from "#platform/clock";
import { type Sender, startSender } from "./sender";
import type { Attempt, Details } from "./state";

export const senderOf: (account: Account) => Sender = perAccount((account) => {
  const sender = startSender({
    api: account.api,
    storage: account.storage,
    clock: phoneClock,
    newId: () => account.newId("alert"),
    cacheAlert: (alert) => cacheAlert(account, alert),
    hasEnded: (id) => knownAlert(account, id)?.view.status === "resolved",
  });
  account.onWake(sender.wake);
  account.live.on("alert:new", ({ id }) => sender.seenOnSocket(id));
  account.live.on("alert:update", ({ id }) => sender.seenOnSocket(id));
  account.onClose(sender.stop);
  return sender;
});

export function useSender(): Sender {
  return senderOf(useAccount());
}

export function useAttempt(): Attempt | null {
  return useStore(useSender().state, (state) => state.attempt);
}

const nothing: Details = {};

/** What the sender has added to an alert and the server has yet to confirm. */
export function useUnconfirmedDetails(alertId: AlertId): Details {
  return useStore(useSender().state, (state) => state.unconfirmed[alertId] ?? nothing);
}
