import type { UserId } from "@watch/shared/contracts/ids";
import { notificationFacts } from "@watch/shared/rules/notification-kinds";
import { subDays } from "date-fns";
import { millisecondsInDay } from "date-fns/constants";
import { and, eq, gt, lt } from "drizzle-orm";
import { uuidArray } from "#platform/db/columns";
import { refersToDeletedRow } from "#platform/db/conflicts";
import { nextSeq } from "#platform/db/sequence";
import type { Job } from "#platform/outbox/jobs";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { channels } from "./channels/channels";
import { groupIdsOf, type Notification } from "./notification";
import { listRecipients, upToDate } from "./recipients";
import { notifications } from "./tables";

const KEPT_DAYS = 30;

/** Returns false if it, or a later one that replaces it, is stored already. */
async function store(
  { db, now }: Transaction,
  notification: Notification,
  userIds: UserId[],
): Promise<boolean> {
  const { id, kind, params, authorId, audience, audienceSeq } = notification;
  const { topic, subjectId } = notificationFacts(notification);
  // A chat keeps only its latest notification, however much is said.
  if (topic === "chat") {
    const ofThisChat = and(eq(notifications.subjectId, subjectId), eq(notifications.topic, "chat"));
    if (await db.$count(notifications, and(ofThisChat, gt(notifications.audienceSeq, audienceSeq))))
      return false;
    await db.delete(notifications).where(and(ofThisChat, lt(notifications.audienceSeq, audienceSeq)));
  }
  const inserted = await db
    .insert(notifications)
    .values({
      id,
      kind,
      params,
      authorId,
      topic,
      subjectId,
      audienceSeq,
      groupIds: groupIdsOf(audience),
      recipientIds: uuidArray(userIds),
      seq: nextSeq,
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning({ id: notifications.id });
  return inserted.length > 0;
}

/** Stores a notification and hands it to every channel in one transaction, so a second run has no effect. */
export const dispatchNotification: Job<Notification> = {
  name: "notification",
  lane: "local",
  priority: "ordinary",
  giveUpAfterMs: millisecondsInDay,
  async run(runtime, queued) {
    const notification = await upToDate(runtime, queued);
    if (!notification) return;
    const userIds = await listRecipients(runtime, notification);
    if (userIds.length === 0) return;
    try {
      await inTransaction(runtime, async (tx) => {
        if (!(await store(tx, notification, userIds))) return;
        for (const channel of channels) await channel.queue(tx, notification, userIds);
      });
    } catch (error) {
      // Its author has deleted their account since it was queued, and their name goes with it.
      if (!refersToDeletedRow(error)) throw error;
    }
  },
};

export const notificationJobs: Job[] = [dispatchNotification, ...channels.flatMap(({ jobs }) => jobs)];

export async function deleteOldNotifications({ db, clock }: Runtime): Promise<void> {
  await db.delete(notifications).where(lt(notifications.createdAt, subDays(clock.now(), KEPT_DAYS)));
}
