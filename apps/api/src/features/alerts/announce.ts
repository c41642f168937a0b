import { randomUUID } from "node:crypto";
import type { Alert } from "@watch/shared/contracts/alerts";
import type { AlertId } from "@watch/shared/contracts/ids";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { addMilliseconds } from "date-fns";
import { and, eq, ne, sql } from "drizzle-orm";
import { enqueue, type Job, type Priority } from "#platform/outbox/jobs";
import type { Runtime } from "#platform/runtime";
import { emit, inTransaction, type Transaction } from "#platform/transaction";
import { audienceOf, stillOpen, withSender } from "./audience";
import { mailTheUnreached, queueEndingMails } from "./mails";
import { endedCloseTo, loadAlert } from "./present";
import { nextRevision } from "./revising";
import { type AlertRow, alerts } from "./tables";
import { noticeAbout } from "./words";

const delivery = {
  lane: "local",
  priority: "alert",
  giveUpAfterMs: alertTiming.endsByItselfAfterMs,
} as const;

/** When an alert starts or ends, its sender's recent endings stop being good news, or become so again. */
async function retellOtherEndings(
  runtime: Runtime,
  { id, senderId, drill, createdAt }: Alert,
): Promise<void> {
  if (drill || !senderId) return;
  await inTransaction(runtime, async (tx) => {
    const others = await tx.db
      .update(alerts)
      .set({ revision: nextRevision })
      .where(
        and(eq(alerts.senderId, senderId), ne(alerts.id, id), endedCloseTo(sql`${createdAt}::timestamptz`)),
      )
      .returning();
    for (const row of others)
      emit(tx, withSender(row, await audienceOf(tx.db, row)), "alert:update", await loadAlert(tx.db, row.id));
  });
}

/** The part of sending that must outlive a crash: the push, and the e-mail to whoever does not confirm. */
export const announceAlert: Job<{ alertId: AlertId; noticeId: string; wave?: number; toldAt: string }> = {
  ...delivery,
  name: "alert announcement",
  async run(runtime, { alertId, noticeId, wave, toldAt }) {
    const { db, push } = runtime;
    const alert = await loadAlert(db, alertId);
    if (alert.outcome) return;
    const audience = await audienceOf(db, alert, { wave, through: stillOpen(db) });
    await push.deliver(audience, { ...noticeAbout(alert), id: noticeId, groupIds: alert.groupIds });
    await retellOtherEndings(runtime, alert);

    const after = (delayMs: number): { dueAt: Date; priority: Priority } => ({
      dueAt: addMilliseconds(toldAt, delayMs),
      priority: alert.drill ? "ordinary" : "alert",
    });
    await inTransaction(runtime, async (tx) => {
      await enqueue(
        tx,
        mailTheUnreached,
        [{ alertId, wave, unless: "delivered" }],
        after(alertTiming.mailUndeliveredAfterMs),
      );
      await enqueue(
        tx,
        mailTheUnreached,
        [{ alertId, wave, unless: "seen" }],
        after(alertTiming.mailUnseenAfterMs),
      );
    });
  },
};

export const announceEnding: Job<{ alertId: AlertId; noticeId: string }> = {
  ...delivery,
  name: "alert ending",
  async run(runtime, { alertId, noticeId }) {
    const { db, push } = runtime;
    const alert = await loadAlert(db, alertId);
    // Reopened meanwhile: an all-clear would now be false.
    if (!alert.outcome) return;
    await push.deliver(await audienceOf(db, alert), {
      ...noticeAbout(alert),
      id: noticeId,
      groupIds: alert.groupIds,
    });
    await retellOtherEndings(runtime, alert);
  },
};

/** With a `wave`, to those whom that sending or widening reached first. Without one, to everybody. */
export function queueAnnouncement(tx: Transaction, { id, drill }: AlertRow, wave?: number): Promise<void> {
  const payload = { alertId: id, noticeId: randomUUID(), wave, toldAt: tx.now.toISOString() };
  return enqueue(tx, announceAlert, [payload], { priority: drill ? "ordinary" : "alert" });
}

export async function queueEnding(tx: Transaction, row: AlertRow): Promise<void> {
  await enqueue(tx, announceEnding, [{ alertId: row.id, noticeId: randomUUID() }]);
  await queueEndingMails(tx, row.id);
}
