import type { AlertOutcome, AlertView } from "@watch/shared/contracts/alerts";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { and, lte } from "drizzle-orm";
import { addTombstone } from "#platform/create-once";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { inTransaction, type Transaction } from "#platform/transaction";
import { markEnding } from "./helpers";
import { notifyNeighbours } from "./notify";
import { audienceOf, isActive, withSender } from "./audience";
import { lockAlert, lockOwnAlert, updateAlert } from "./update";
import { loadAlert } from "./present";
import { viewAlert } from "./views";
import { type AlertRow, alerts } from "./tables";
import { emitAlert } from "./hidden-responses";

/** Call with the alert locked. One that has ended already keeps its first ending. */
export async function endAlert(tx: Transaction, row: AlertRow, outcome: AlertOutcome): Promise<void> {
  if (row.outcome) return;
  const ended = await updateAlert(tx, row.id, {
    outcome,
    resolvedAt: row.expiresAt < tx.now ? row.expiresAt : tx.now,
  });
  const alert = await loadAlert(tx.db, row.id);
  await emitAlert(tx, withSender(row, await audienceOf(tx.db, row)), "alert:update", alert);
  await markEnding(tx, ended);
  await notifyNeighbours(tx, alert);
}

export function resolveAlert(
  runtime: Runtime,
  userId: UserId,
  alertId: AlertId,
  outcome: AlertOutcome,
): Promise<AlertView> {
  return inTransaction(
    runtime,
    async (tx) => {
      await endAlert(tx, await lockOwnAlert(tx, userId, alertId), outcome);
      return viewAlert(tx.db, userId, alertId);
    },
    { urgent: true },
  );
}

export function withdrawAlert(
  runtime: Runtime,
  userId: UserId,
  alertId: AlertId,
): Promise<{ hadArrived: boolean }> {
  return inTransaction(runtime, async (tx) => {
    // Sending takes the same lock, so the alert is either stored by now or will find the tombstone.
    await lockUser(tx, userId);
    const hadArrived = (await lockAlert(tx, alertId)) !== undefined;
    if (hadArrived) {
      const row = await lockOwnAlert(tx, userId, alertId);
      // A withdrawal may arrive hours late, so it does not end an alert that was reopened from another device.
      if (!row.reopenedAt) await endAlert(tx, row, "mistake");
    } else {
      await consumeRateLimit(tx, "alertWithdrawalsPerPerson", userId);
      await addTombstone(tx, alertId, userId);
    }
    return { hadArrived };
  });
}

export function endExpiredAlerts(runtime: Runtime): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const expired = await tx.db
      .select()
      .from(alerts)
      .where(and(isActive, lte(alerts.expiresAt, tx.now)))
      .for("no key update", { skipLocked: true });
    for (const row of expired) await endAlert(tx, row, "unconfirmed");
  });
}
