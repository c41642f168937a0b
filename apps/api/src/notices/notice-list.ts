import type { Notice } from "@watch/shared/contracts/notices";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { subDays } from "date-fns";
import { and, desc, eq, getTableColumns, lt, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { mapPage, markCursor, readCursor, toPage } from "../db/paging";
import { nextMark } from "../db/timeline";
import { memberships } from "../groups/tables";
import type { Runtime } from "../runtime";
import { tellStale, transact } from "../work";
import { noticeReaders, notices } from "./tables";

const keptDays = 30;

const { recipientIds: _recipientIds, ...columnsWithoutRecipients } = getTableColumns(notices);
export const noticeColumns = columnsWithoutRecipients;

/** It was delivered to them, and they have been in one of its groups ever since. */
export function isNoticeFor(userId: string | SQLWrapper): SQL {
  return sql`${notices.recipientIds} @> array[${userId}::uuid] and (cardinality(${notices.groupIds}) = 0 or exists (
    select from ${memberships} where ${memberships.userId} = ${userId}
      and ${memberships.groupId} = any(${notices.groupIds}) and ${memberships.joinedMark} < ${notices.mark}))`;
}

export async function listNotices(
  { db }: Runtime,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notice & { read: boolean }>> {
  const before = readCursor(markCursor, cursor);
  const rows = await db
    .select({ ...noticeColumns, readMark: noticeReaders.readMark })
    .from(notices)
    .leftJoin(noticeReaders, eq(noticeReaders.userId, userId))
    .where(and(isNoticeFor(userId), before === undefined ? undefined : lt(notices.mark, before)))
    .orderBy(desc(notices.mark))
    .limit(limit + 1);
  return mapPage(
    toPage(rows, limit, ({ mark }) => mark),
    (row) => ({ ...row, read: row.mark < (row.readMark ?? 0), createdAt: row.createdAt.toISOString() }),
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
  await db.delete(notices).where(lt(notices.createdAt, subDays(clock.now(), keptDays)));
}
