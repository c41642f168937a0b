import type { UserId } from "@watch/shared/contracts/ids";
import type { AppNotification } from "@watch/shared/contracts/notifications";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { notificationFacts } from "@watch/shared/rules/notification-kinds";
import { inboxWords } from "@watch/shared/rules/notification-words";
import { and, countDistinct, inArray, sql } from "drizzle-orm";
import { mapPage, seqBefore, toPage } from "#platform/db/paging";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { dataOf, isRecipient } from "#features/notifications/stored";
import { notifications } from "#features/notifications/tables";
import { listReceived, markNotificationsSeen, type StoredRow } from "#features/notifications/unread";

/** `people` is how many its line is about. */
export function presentNotification(row: StoredRow, people: number = 1): AppNotification {
  const { id, authorId, position, line, createdAt } = row;
  return {
    ...notificationFacts(dataOf(row)),
    ...inboxWords(dataOf(row), people),
    id,
    authorId,
    position,
    line,
    createdAt: createdAt.toISOString(),
  };
}

async function countPeople(
  { db }: Runtime,
  userId: UserId,
  rows: StoredRow[],
): Promise<Map<string | null, number>> {
  const lines = rows.flatMap(({ topic, line }) => (topic === "group" && line ? [line] : []));
  if (lines.length === 0) return new Map();
  const counts = await db
    .select({ line: notifications.line, people: countDistinct(notifications.authorId) })
    .from(notifications)
    .where(and(inArray(notifications.line, lines), isRecipient(sql`${userId}`)))
    .groupBy(notifications.line);
  return new Map(counts.map(({ line, people }) => [line, people]));
}

/** Each line once. An alert or an alarm also keeps its earlier steps, read, in the words that were true then. */
export async function listNotifications(
  runtime: Runtime,
  userId: UserId,
  { cursor, limit }: PageQuery,
): Promise<Page<AppNotification & { read: boolean }>> {
  const rows = await listReceived(
    runtime,
    userId,
    limit + 1,
    (stored, { replaced }) => sql`${stored.seq} < ${seqBefore(cursor)}
      and (${stored.topic} in ('alert', 'alarm') or not ${replaced})`,
  );
  const people = await countPeople(runtime, userId, rows);
  return mapPage(
    toPage(rows, limit, ({ seq }) => seq),
    (row) => ({ ...presentNotification(row, people.get(row.line)), read: row.read }),
  );
}

export function markNotificationsRead(runtime: Runtime, userId: UserId): Promise<void> {
  return inTransaction(runtime, (tx) => markNotificationsSeen(tx, userId));
}
