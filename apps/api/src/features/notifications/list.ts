import type { Notice } from "@watch/shared/contracts/notifications";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { subDays } from "date-fns";
import { and, desc, eq, getTableColumns, lt, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { firstRows, mapPage, markBefore, toPage } from "#platform/db/paging";
import { prepared, slot } from "#platform/db/prepared";
import { nextMark } from "#platform/db/sequence";
import { memberships } from "#features/groups/tables";
import type { Runtime } from "#platform/runtime";
import { tellStale, transact } from "#platform/transaction";
import { noticeReaders, notices } from "./tables";

const KEPT_DAYS = 30;

const { recipientIds: _recipientIds, ...columnsWithoutRecipients } = getTableColumns(notices);
export const noticeColumns = columnsWithoutRecipients;

function wasDeliveredTo(userId: SQLWrapper): SQL {
  return sql`${notices.recipientIds} @> array[${userId}::uuid]`;
}

function isKeptBy(userId: SQLWrapper, notice: { groupIds: SQLWrapper; mark: SQLWrapper }): SQL {
  return sql`(cardinality(${notice.groupIds}) = 0 or exists (
    select from ${memberships} where ${memberships.userId} = ${userId}
      and ${memberships.groupId} = any(${notice.groupIds}) and ${memberships.joinedMark} < ${notice.mark}))`;
}

/** It was delivered to them, and they have been in one of its groups ever since. */
export function isNoticeFor(userId: SQLWrapper): SQL {
  return sql`${wasDeliveredTo(userId)} and ${isKeptBy(userId, notices)}`;
}

const noticesBefore = prepared("page of notices", (db) => {
  // Hidden from the planner. For someone who gets most notices it would skip the index, and unpack every list of recipients.
  const userId = sql`(select ${slot("userId")}::uuid)`;
  const delivered = db
    .select(noticeColumns)
    .from(notices)
    .where(and(wasDeliveredTo(userId), lt(notices.mark, slot("before"))))
    .orderBy(desc(notices.mark))
    .as("delivered");
  return db
    .select()
    .from(delivered)
    .leftJoin(noticeReaders, eq(noticeReaders.userId, userId))
    .where(isKeptBy(userId, delivered))
    .orderBy(desc(delivered.mark))
    .limit(firstRows(slot("rows")));
});

export async function listNotices(
  { db }: Runtime,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notice & { read: boolean }>> {
  const rows = await noticesBefore(db).execute({ userId, before: markBefore(cursor), rows: limit + 1 });
  return mapPage(
    toPage(rows, limit, ({ delivered }) => delivered.mark),
    ({ delivered, notice_readers: reader }) => ({
      ...delivered,
      read: delivered.mark < (reader?.readMark ?? 0),
      createdAt: delivered.createdAt.toISOString(),
    }),
  );
}

export function markNoticesRead(runtime: Runtime, userId: string): Promise<void> {
  return transact(runtime, async (work) => {
    await work.db
      .insert(noticeReaders)
      .values({ userId, readMark: nextMark })
      .onConflictDoUpdate({ target: noticeReaders.userId, set: { readMark: sql`excluded.read_mark` } });
    tellStale(work, [userId], "/notices");
  });
}

export async function forgetOldNotices({ db, clock }: Runtime): Promise<void> {
  await db.delete(notices).where(lt(notices.createdAt, subDays(clock.now(), KEPT_DAYS)));
}
