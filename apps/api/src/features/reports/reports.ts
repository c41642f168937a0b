import { randomUUID } from "node:crypto";
import type { UserId } from "@watch/shared/contracts/ids";
import type { Page } from "@watch/shared/contracts/page";
import type { NewReport, Report, ReportListQuery, ReportStatus } from "@watch/shared/contracts/reports";
import { actionToManage, categoryWords, occurredAtFault } from "@watch/shared/rules/reports";
import { and, eq, sql } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { param } from "#platform/db/prepared";
import { onlyRow } from "#platform/db/rows";
import { idTaken, invalid, missing } from "#platform/errors";
import { groupsAllowing, viewItem } from "#features/feed/access";
import { addToFeeds, entryPager, fillPage, invalidateFeeds } from "#features/feed/entries";
import { feedEntries } from "#features/feed/tables";
import { reviseReportEntries } from "#features/feed/versions";
import { memberIdsOf } from "#features/groups/audience";
import { enterGroups, lockGroups } from "#features/groups/gate";
import { notifyGroups } from "#features/notifications/notify";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { attachPhotos } from "#features/uploads/attachments";
import { emit, inTransaction, type Transaction } from "#platform/transaction";
import { eraseReports } from "./erasure";
import { listedReports } from "./listed";
import { loadReports } from "./present";
import { reports } from "./tables";

async function findReport(db: Db, id: string): Promise<Report> {
  const [report] = await loadReports(db, [id]);
  if (!report || report.groupIds.length === 0) throw missing("report");
  return report;
}

/** Makes the writes to one report take turns. Its groups, which can only become fewer, are locked first. */
export async function lockReport(tx: Transaction, id: string): Promise<Report> {
  await lockGroups(tx, (await findReport(tx.db, id)).groupIds, "post");
  await tx.db.select({ id: reports.id }).from(reports).where(eq(reports.id, id)).for("no key update");
  return findReport(tx.db, id);
}

export async function readReport({ db }: Runtime, userId: UserId, id: string): Promise<Report> {
  return viewItem(db, userId, await findReport(db, id));
}

const pageReports = entryPager(
  "reports",
  sql`${feedEntries.type} = 'report' and (
    select status = coalesce(${param("status")}, status) and category = coalesce(${param("category")}, category)
    from ${reports} where id = ${feedEntries.itemId})`,
);

export async function listReports(
  runtime: Runtime,
  userId: UserId,
  { status, category, ...query }: ReportListQuery,
): Promise<Page<Report>> {
  const page = await pageReports(runtime.db, userId, query, { status, category });
  return fillPage(page, await listedReports(runtime, page.items));
}

export function postReport(runtime: Runtime, userId: UserId, input: NewReport): Promise<Report> {
  const { id = randomUUID(), groupIds, ...fields } = input;
  const occurredAt = new Date(fields.occurredAt);
  return inTransaction(runtime, async (tx) => {
    const { db, now } = tx;
    const fault = occurredAtFault(occurredAt, now);
    if (fault) throw invalid({ occurredAt: fault });
    await lockUser(tx, userId);
    const [created] = await db
      .insert(reports)
      .values({ ...fields, id, authorId: userId, occurredAt, status: "open", createdAt: now, updatedAt: now })
      .onConflictDoNothing()
      .returning({ id: reports.id });
    if (created) {
      await enterGroups(tx, userId, groupIds, "post");
      await consumeRateLimit(tx, "reportsPerPerson", userId);
      await attachPhotos(tx, userId, fields.photoUrls, id);
      await addToFeeds(tx, { itemId: id, type: "report", authorId: userId }, groupIds);
    }
    const report = await loadReports(db, [id]).then(onlyRow);
    if (report.authorId !== userId) throw idTaken();
    if (created) await announce(tx, report);
    return report;
  });
}

async function announce(tx: Transaction, report: Report): Promise<void> {
  const { id, groupIds, category, authorId, authorName } = report;
  emit(tx, await memberIdsOf(tx.db, groupIds), "report:new", report);
  await notifyGroups(tx, groupIds, {
    topic: "report",
    title: `New report: ${categoryWords[category]}`,
    // Not the description, in which people write addresses.
    body: `${authorName} has posted a report. Open it to see what happened and where.`,
    path: `/reports/${id}`,
    subjectId: id,
    authorId,
  });
}

async function showChange(tx: Transaction, { id, groupIds }: Report): Promise<void> {
  await reviseReportEntries(tx, eq(feedEntries.itemId, id));
  await invalidateFeeds(tx, groupIds, "/reports", `/reports/${id}`);
}

export function setReportStatus(
  runtime: Runtime,
  userId: UserId,
  id: string,
  status: ReportStatus,
): Promise<Report> {
  return inTransaction(runtime, async (tx) => {
    const report = await lockReport(tx, id);
    await groupsAllowing(tx.db, userId, report.groupIds, actionToManage(report, userId));
    if (report.status === status) return report;
    await tx.db.update(reports).set({ status, updatedAt: tx.now }).where(eq(reports.id, id));
    await showChange(tx, report);
    return { ...report, status, updatedAt: tx.now.toISOString() };
  });
}

/** The author deletes it everywhere. A coordinator takes it out of their own groups only. */
export function deleteReport(runtime: Runtime, userId: UserId, id: string): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const { db } = tx;
    const report = await lockReport(tx, id);
    const allowed = await groupsAllowing(db, userId, report.groupIds, actionToManage(report, userId));
    const groupIds = report.authorId === userId ? report.groupIds : allowed;
    await db
      .delete(feedEntries)
      .where(and(eq(feedEntries.itemId, id), amongIds(feedEntries.groupId, groupIds)));
    await showChange(tx, report);
    if (groupIds.length === report.groupIds.length) await eraseReports(tx, [id]);
  });
}
