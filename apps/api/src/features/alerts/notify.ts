import type { Alert } from "@watch/shared/contracts/alerts";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { isWithinInterval } from "date-fns";
import { difference } from "es-toolkit";
import { and, eq, ne, sql } from "drizzle-orm";
import type { AuthoredData } from "#features/notifications/notification";
import { queueNotification } from "#features/notifications/queue";
import { enqueue, type Job } from "#platform/outbox/jobs";
import { inTransaction, type Transaction } from "#platform/transaction";
import { audienceOf, withSender } from "./audience";
import { endedCloseTo, loadAlert } from "./present";
import { nextRevision } from "./update";
import { alerts } from "./tables";
import { emitAlert } from "./hidden-responses";

export function notificationAbout(alert: Alert): AuthoredData {
  const { id: alertId, senderId: authorId, kind, drill, senderName, outcome, anotherIsActive } = alert;
  return outcome
    ? { kind: "alert_ended", params: { alertId, drill, senderName, outcome, anotherIsActive }, authorId }
    : { kind: "alert_active", params: { alertId, drill, senderName, kind }, authorId };
}

/**
 * An ended alert is no all-clear while its sender has another that is active. So when one starts or ends,
 * the sender's recently ended alerts are emitted again.
 */
export const refreshEndedAlerts: Job<{ alertId: AlertId }> = {
  name: "ended alerts refresh",
  lane: "local",
  priority: "alert",
  giveUpAfterMs: alertTiming.endsByItselfAfterMs,
  run: (runtime, { alertId }) =>
    inTransaction(runtime, async (tx) => {
      const [alert] = await tx.db.select().from(alerts).where(eq(alerts.id, alertId));
      if (!alert?.senderId || alert.drill) return;
      const endedRecently = endedCloseTo(sql`${alert.createdAt}::timestamptz`);
      const others = await tx.db
        .update(alerts)
        .set({ revision: nextRevision })
        .where(and(eq(alerts.senderId, alert.senderId), ne(alerts.id, alertId), endedRecently))
        .returning();
      for (const row of others) {
        const ended = await loadAlert(tx.db, row.id);
        const audience = await audienceOf(tx.db, row);
        await emitAlert(tx, withSender(row, audience), "alert:update", ended);
        const endedDuringIt =
          alert.resolvedAt &&
          row.resolvedAt &&
          isWithinInterval(row.resolvedAt, { start: alert.createdAt, end: alert.resolvedAt });
        if (!endedDuringIt || ended.anotherIsActive) continue;
        // These were last told that another alert was active, and do not get that one's ending.
        const userIds = difference(audience, await audienceOf(tx.db, alert));
        await queueNotification(tx, { ...notificationAbout(ended), audience: { userIds } });
      }
    }),
};

/**
 * Notifies neighbours that the alert is active, or how it ended. With `firstReachedAt`, only those whom
 * the groups added at that sequence number reach for the first time.
 */
export async function notifyNeighbours(
  tx: Transaction,
  alert: Alert,
  firstReachedAt?: number,
  announceTo?: UserId[],
): Promise<void> {
  await queueNotification(
    tx,
    {
      ...notificationAbout(alert),
      audience: { alertId: alert.id, firstReachedAt },
    },
    { announceTo },
  );
  await enqueue(tx, refreshEndedAlerts, [{ alertId: alert.id }]);
}
