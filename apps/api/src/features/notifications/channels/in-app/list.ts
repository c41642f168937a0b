import type { NotificationId, UserId } from "@watch/shared/contracts/ids";
import { type AppNotification, notificationApi } from "@watch/shared/contracts/notifications";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { pathOf } from "@watch/shared/contracts/paths";
import { notificationFacts } from "@watch/shared/rules/notification-kinds";
import { notificationWords } from "@watch/shared/rules/notification-words";
import { and, desc, eq, lt, sql } from "drizzle-orm";
import { mapPage, seqBefore, toPage } from "#platform/db/paging";
import { nextSeq } from "#platform/db/sequence";
import type { Runtime } from "#platform/runtime";
import { invalidate, inTransaction } from "#platform/transaction";
import type { AuthoredData } from "#features/notifications/notification";
import { shouldBeTold } from "#features/notifications/recipients";
import { dataOf, isRecipient, notificationColumns } from "#features/notifications/stored";
import { notificationReaders, notifications } from "#features/notifications/tables";

export function presentNotification(
  notification: AuthoredData & { id: NotificationId; createdAt: Date },
): AppNotification {
  const { id, authorId, createdAt } = notification;
  return {
    ...notificationFacts(notification),
    ...notificationWords(notification),
    id,
    authorId,
    createdAt: createdAt.toISOString(),
  };
}

/** The list is a history, so it keeps the words that were true at the time. */
export async function listNotifications(
  runtime: Runtime,
  userId: UserId,
  { cursor, limit }: PageQuery,
): Promise<Page<AppNotification & { read: boolean }>> {
  const { db } = runtime;
  // A subquery hides the id from the planner. For someone who gets most notifications, it would skip the
  // index and unpack every list of recipients.
  const reader = sql`(select ${userId}::uuid)`;
  // Sorted first, so that the rule is asked only until the page is full.
  const received = db
    .select(notificationColumns)
    .from(notifications)
    .where(and(isRecipient(reader), lt(notifications.seq, seqBefore(cursor))))
    .orderBy(desc(notifications.seq))
    .as("received");
  const rows = await db
    .select()
    .from(received)
    .leftJoin(notificationReaders, eq(notificationReaders.userId, userId))
    .where(shouldBeTold(runtime, reader, received))
    .orderBy(desc(received.seq))
    .limit(limit + 1);
  return mapPage(
    toPage(rows, limit, (row) => row.received.seq),
    (row) => ({
      ...presentNotification(dataOf(row.received)),
      read: row.received.seq < (row.notification_readers?.readSeq ?? 0),
    }),
  );
}

export function markNotificationsRead(runtime: Runtime, userId: UserId): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    await tx.db
      .insert(notificationReaders)
      .values({ userId, readSeq: nextSeq })
      .onConflictDoUpdate({ target: notificationReaders.userId, set: { readSeq: sql`excluded.read_seq` } });
    invalidate(tx, [userId], pathOf(notificationApi.list));
  });
}
