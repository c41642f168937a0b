import { randomUUID } from "node:crypto";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { addMilliseconds } from "date-fns";
import { enqueue, type Job, type Priority } from "../outbox/jobs";
import { transact, type Work } from "../work";
import { audienceOf, stillOpen } from "./audience";
import { mailTheUnreached, queueEndingMails } from "./mails";
import { loadAlert } from "./present";
import type { AlertRow } from "./tables";
import { noticeAbout } from "./words";

const delivery = {
  lane: "local",
  priority: "alert",
  giveUpAfterMs: alertTiming.endsByItselfAfterMs,
} as const;

/** The part of sending that must outlive a crash: the push, and the e-mail to whoever does not confirm. */
export const announceAlert: Job<{ alertId: string; noticeId: string; wave?: number; toldAt: string }> = {
  ...delivery,
  name: "alert announcement",
  async run(runtime, { alertId, noticeId, wave, toldAt }) {
    const { db, push } = runtime;
    const alert = await loadAlert(db, alertId);
    if (alert.outcome) return;
    const audience = await audienceOf(db, alert, { wave, through: stillOpen(db) });
    await push.deliver(audience, { ...noticeAbout(alert), id: noticeId, groupIds: alert.groupIds });

    const after = (delayMs: number): { dueAt: Date; priority: Priority } => ({
      dueAt: addMilliseconds(toldAt, delayMs),
      priority: alert.drill ? "ordinary" : "alert",
    });
    await transact(runtime, async (work) => {
      await enqueue(
        work,
        mailTheUnreached,
        [{ alertId, wave, unless: "delivered" }],
        after(alertTiming.mailUndeliveredAfterMs),
      );
      await enqueue(
        work,
        mailTheUnreached,
        [{ alertId, wave, unless: "seen" }],
        after(alertTiming.mailUnseenAfterMs),
      );
    });
  },
};

export const announceEnding: Job<{ alertId: string; noticeId: string }> = {
  ...delivery,
  name: "alert ending",
  async run({ db, push }, { alertId, noticeId }) {
    const alert = await loadAlert(db, alertId);
    // Reopened meanwhile: an all-clear would now be false.
    if (!alert.outcome) return;
    await push.deliver(await audienceOf(db, alert), {
      ...noticeAbout(alert),
      id: noticeId,
      groupIds: alert.groupIds,
    });
  },
};

/** With a `wave`, to those whom that sending or widening reached first. Without one, to everybody. */
export function queueAnnouncement(work: Work, { id, drill }: AlertRow, wave?: number): Promise<void> {
  const payload = { alertId: id, noticeId: randomUUID(), wave, toldAt: work.now.toISOString() };
  return enqueue(work, announceAlert, [payload], { priority: drill ? "ordinary" : "alert" });
}

export async function queueEnding(work: Work, row: AlertRow): Promise<void> {
  await enqueue(work, announceEnding, [{ alertId: row.id, noticeId: randomUUID() }]);
  await queueEndingMails(work, row.id);
}
