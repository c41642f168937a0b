import type { AlertOutcome, AlertView } from "@watch/shared/contracts/alerts";
import { and, lte } from "drizzle-orm";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { spend } from "#platform/rate-limit/rate-limit";
import { tell, transact, type Work } from "#platform/transaction";
import { queueEnding } from "./announce";
import { audienceOf, isActive, withSender } from "./audience";
import { lockAlert, lockOwnAlert, revise } from "./revising";
import { loadAlert, viewAlert } from "./present";
import { type AlertRow, alerts, withdrawnAlerts } from "./tables";

/** Call with the alert locked. One that has ended already keeps its first ending. */
export async function endAlert(work: Work, row: AlertRow, outcome: AlertOutcome): Promise<void> {
  if (row.outcome) return;
  await revise(work, row.id, { outcome, resolvedAt: row.expiresAt < work.now ? row.expiresAt : work.now });
  tell(
    work,
    withSender(row, await audienceOf(work.db, row)),
    "alert:update",
    await loadAlert(work.db, row.id),
  );
  await queueEnding(work, row);
}

export function resolveAlert(
  runtime: Runtime,
  userId: string,
  alertId: string,
  outcome: AlertOutcome,
): Promise<AlertView> {
  return transact(
    runtime,
    async (work) => {
      await endAlert(work, await lockOwnAlert(work, userId, alertId), outcome);
      return viewAlert(work.db, userId, alertId);
    },
    { urgent: true },
  );
}

export function withdrawAlert(
  runtime: Runtime,
  userId: string,
  alertId: string,
): Promise<{ hadArrived: boolean }> {
  return transact(runtime, async (work) => {
    // Sending takes the same lock, so the alert is either stored by now or will find the note below.
    await lockUser(work, userId);
    const hadArrived = (await lockAlert(work, alertId)) !== undefined;
    if (hadArrived) {
      const row = await lockOwnAlert(work, userId, alertId);
      // The cancelling may be hours old. If they have told everyone again from another device, they mean it.
      if (!row.reopenedAt) await endAlert(work, row, "mistake");
    } else {
      await spend(work, "alertWithdrawalsPerPerson", userId);
      await work.db.insert(withdrawnAlerts).values({ senderId: userId, alertId }).onConflictDoNothing();
    }
    return { hadArrived };
  });
}

export function endExpiredAlerts(runtime: Runtime): Promise<void> {
  return transact(runtime, async (work) => {
    const expired = await work.db
      .select()
      .from(alerts)
      .where(and(isActive, lte(alerts.expiresAt, work.now)))
      .for("no key update", { skipLocked: true });
    for (const row of expired) await endAlert(work, row, "unconfirmed");
  });
}
