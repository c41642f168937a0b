import type { UserId } from "@watch/shared/contracts/ids";
import type { AppNotification } from "@watch/shared/contracts/notifications";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { subDays } from "date-fns";
import { and, desc, eq, getTableColumns, lt, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { mapPage, seqBefore, toPage } from "#platform/db/paging";
import { nextSeq } from "#platform/db/sequence";
import { memberships } from "#features/groups/tables";
import type { Runtime } from "#platform/runtime";
import { invalidate, inTransaction } from "#platform/transaction";
import { noticeReaders, notices } from "./tables";

const KEPT_DAYS = 30;

const { recipientIds: _recipientIds, ...columnsWithoutRecipients } = getTableColumns(notices);
export const noticeColumns = columnsWithoutRecipients;

function wasDeliveredTo(userId: SQLWrapper): SQL {
  return sql`${notices.recipientIds} @> array[${userId}::uuid]`;
}

function isKeptBy(userId: SQLWrapper, notice: { groupIds: SQLWrapper; seq: SQLWrapper }): SQL {
  return sql`(cardinality(${notice.groupIds}) = 0 or exists (
    select from ${memberships} where ${memberships.userId} = ${userId}
      and ${memberships.groupId} = any(${notice.groupIds}) and ${memberships.joinedSeq} < ${notice.seq}))`;
}

/** It was delivered to them, and they have been in one of its groups ever since. */
export function isNoticeFor(userId: SQLWrapper): SQL {
  return sql`${wasDeliveredTo(userId)} and ${isKeptBy(userId, notices)}`;
}

function noticesBefore(db: Runtime["db"], id: UserId, before: number, rows: number) {
  // Hidden from the planner. For someone who gets most notices it would skip the index, and unpack every list of recipients.
  const userId = sql`(select ${id}::uuid)`;
  const delivered = db
    .select(noticeColumns)
    .from(notices)
    .where(and(wasDeliveredTo(userId), lt(notices.seq, before)))
    .orderBy(desc(notices.seq))
    .as("delivered");
  return db
    .select()
    .from(delivered)
    .leftJoin(noticeReaders, eq(noticeReaders.userId, userId))
    .where(isKeptBy(userId, delivered))
    .orderBy(desc(delivered.seq))
    .limit(rows);
}

export async function listNotifications(
  { db }: Runtime,
  userId: UserId,
  { cursor, limit }: PageQuery,
): Promise<Page<AppNotification & { read: boolean }>> {
  const rows = await noticesBefore(db, userId, seqBefore(cursor), limit + 1);
  return mapPage(
    toPage(rows, limit, ({ delivered }) => delivered.seq),
    ({ delivered, notice_readers: reader }) => ({
      ...delivered,
      read: delivered.seq < (reader?.readSeq ?? 0),
      createdAt: delivered.createdAt.toISOString(),
    }),
  );
}

export function markNotificationsRead(runtime: Runtime, userId: UserId): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    await tx.db
      .insert(noticeReaders)
      .values({ userId, readSeq: nextSeq })
      .onConflictDoUpdate({ target: noticeReaders.userId, set: { readSeq: sql`excluded.read_seq` } });
    invalidate(tx, [userId], "/notices");
  });
}

export async function deleteOldNotifications({ db, clock }: Runtime): Promise<void> {
  await db.delete(notices).where(lt(notices.createdAt, subDays(clock.now(), KEPT_DAYS)));
}
