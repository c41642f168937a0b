// An alert that could not be sent because the server had ended the session. It waits for its sender to sign in again.
import { z } from "zod";
import { type Account, perAccount } from "#platform/session/account";
import type { Device, KeyValueStore } from "#platform/session/device";
import { interruptedAlertKey } from "#platform/sign-in/erasure";
import { senderOf } from "./account-sender";
import { flowOf, newDraft } from "./flow";
import { isRecent, lastingState } from "./state";

/** It keeps no position, since trying again takes a new one. Here `raisedAt` is by the phone's date. */
const interruptedAlert = z.object({
  attempt: lastingState.shape.attempt.unwrap().omit({ progress: true }),
  details: lastingState.shape.unconfirmed.valueType,
});
type InterruptedAlert = z.output<typeof interruptedAlert>;

async function read(storage: KeyValueStore, key: string): Promise<InterruptedAlert | null> {
  try {
    const alert = interruptedAlert.parse(JSON.parse((await storage.getItem(key)) ?? ""));
    if (isRecent(alert.attempt, Date.now())) return alert;
    await storage.removeItem(key);
  } catch {
    // Nothing usable is stored.
  }
  return null;
}

/** For the sign-in screen, where nobody is known yet. */
export async function hasInterruptedAlert(storage: Device["storage"]): Promise<boolean> {
  const keys = (await storage.getAllKeys()).filter((key) => key.endsWith(interruptedAlertKey));
  return (await Promise.all(keys.map((key) => read(storage, key)))).some(Boolean);
}

/** Resolves once such an alert is back on offer. It is never sent by itself: by now, help may have come. */
export const recoverInterruptedAlert: (account: Account) => Promise<void> = perAccount(async (account) => {
  const { storage } = account;
  const [sender, flow] = [senderOf(account), flowOf(account)];

  account.onRevoked(() => {
    const { attempt, unconfirmed } = sender.state.getState();
    if (attempt?.progress.phase !== "sending" && attempt?.progress.phase !== "gave_up") return;
    const alert: InterruptedAlert = {
      attempt: { ...attempt, raisedAt: Date.now() - (sender.now() - attempt.raisedAt) },
      details: { ...unconfirmed[attempt.id], fix: undefined },
    };
    storage.setItem(interruptedAlertKey, JSON.stringify(alert)).catch(() => {});
  });

  const [alert] = await Promise.all([read(storage, interruptedAlertKey), sender.restored, flow.restored]);
  if (!alert) return;
  const progress = { phase: "refused", reason: null } as const;
  sender.restoreAttempt({ ...alert.attempt, raisedAt: sender.now(), progress }, alert.details);
  flow.store.setState(({ draft }) => ({
    draft: draft ?? { ...newDraft(alert.attempt.kind), step: "result" },
  }));
  await storage.removeItem(interruptedAlertKey).catch(() => {});
});
