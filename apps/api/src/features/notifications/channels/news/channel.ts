import type { UserId } from "@watch/shared/contracts/ids";
import { type NewsFrequency, notificationApi } from "@watch/shared/contracts/notifications";
import { pathOf } from "@watch/shared/contracts/paths";
import { alwaysMailedKinds, inboxOnlyKinds } from "@watch/shared/rules/news";
import { notificationFacts } from "@watch/shared/rules/notification-kinds";
import { addMinutes } from "date-fns";
import { millisecondsInDay } from "date-fns/constants";
import { and, eq, sql } from "drizzle-orm";
import { enqueue, enqueueEach, type Job } from "#platform/outbox/jobs";
import type { Runtime } from "#platform/runtime";
import { inTransaction, invalidate } from "#platform/transaction";
import { newsMailings, notifications } from "#features/notifications/tables";
import { isUnread } from "#features/notifications/unread";
import type { Channel } from "../channel";
import { mailAtOnce, mailUnreadNews } from "./mails";
import { saveMailing } from "./subscription";
import { isUnmailedNews, mailDueAt, UNREAD_MINUTES } from "./timing";

/** Queues a mail for each who has not read a subject's news. A busy chat costs one of these in five minutes. */
const findNonReaders: Job<{ subjectId: string }> = {
  name: "unread news",
  lane: "news",
  priority: "ordinary",
  giveUpAfterMs: millisecondsInDay,
  run: (runtime, { subjectId }) =>
    inTransaction(runtime, async (tx) => {
      const recipient = sql<UserId>`recipient.id`;
      const { frequency, mailedAt } = newsMailings;
      const postedAt = sql`min(${notifications.createdAt})`.mapWith(notifications.createdAt);
      const people = await tx.db
        .select({ userId: recipient, frequency, mailedAt, postedAt })
        .from(notifications)
        .crossJoin(sql`unnest(${notifications.recipientIds}) recipient(id)`)
        .leftJoin(newsMailings, eq(newsMailings.userId, recipient))
        .where(
          and(
            eq(notifications.subjectId, subjectId),
            sql`${frequency} is distinct from 'never'`,
            isUnmailedNews(notifications, mailedAt, tx.now),
            isUnread({ db: tx.db, hooks: runtime.hooks }, recipient),
          ),
        )
        .groupBy(recipient, frequency, mailedAt);
      const entries = people.map((person) => ({
        key: person.userId,
        payload: { userId: person.userId },
        dueAt: mailDueAt(person.postedAt, person.frequency, person.mailedAt),
      }));
      await enqueueEach(tx, mailUnreadNews, entries);
    }),
};

/** Mails whatever is not about an alert. */
export const newsChannel: Channel = {
  name: "news",
  jobs: [findNonReaders, mailUnreadNews, mailAtOnce],
  async queue(tx, notification, recipientIds) {
    const { id: notificationId, kind } = notification;
    const { topic, subjectId } = notificationFacts(notification);
    if (topic === "alert" || inboxOnlyKinds.includes(kind) || !tx.runtime.settings.smtp) return;
    if (alwaysMailedKinds.includes(kind)) {
      const payloads = recipientIds.map((userId) => ({ userId, notificationId }));
      await enqueue(tx, mailAtOnce, payloads);
    } else {
      const dueAt = addMinutes(tx.now, UNREAD_MINUTES);
      await enqueueEach(tx, findNonReaders, [{ key: subjectId, payload: { subjectId }, dueAt }]);
    }
  },
};

export function chooseFrequency(
  runtime: Runtime,
  userId: UserId,
  frequency: NewsFrequency,
): Promise<{ frequency: NewsFrequency }> {
  return inTransaction(runtime, async (tx) => {
    await saveMailing(tx.db, userId, { frequency });
    // News that was waiting for the daily mail may be due now.
    await enqueueEach(tx, mailUnreadNews, [{ key: userId, payload: { userId } }]);
    invalidate(tx, [userId], pathOf(notificationApi.newsMail));
    return { frequency };
  });
}
