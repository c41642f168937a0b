import { randomUUID } from "node:crypto";
import type { Page } from "@watch/shared/contracts/page";
import type { NewReport, Report, ReportListQuery, ReportStatus } from "@watch/shared/contracts/reports";
import { actionToManage, categoryWords, occurredAtFault } from "@watch/shared/rules/reports";
import { and, eq, sql } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { slot } from "#platform/db/prepared";
import { theRow } from "#platform/db/rows";
import { idTaken, invalid, missing } from "#platform/errors";
import { groupsAllowing, viewItem } from "#features/feed/access";
import { addToFeeds, entryPager, fillPage, tellFeedsStale } from "#features/feed/entries";
import { feedEntries } from "#features/feed/tables";
import { reviseReportEntries } from "#features/feed/versions";
import { memberIdsOf } from "#features/groups/audience";
import { enterGroups, lockGroups } from "#features/groups/gate";
import { notifyGroups } from "#features/notifications/notify";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { spend } from "#platform/rate-limit/rate-limit";
import { attachPhotos } from "#features/uploads/attachments";
import { tell, transact, type Work } from "#platform/transaction";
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
export async function lockReport(work: Work, id: string): Promise<Report> {
  await lockGroups(work, (await findReport(work.db, id)).groupIds, "post");
  await work.db.select({ id: reports.id }).from(reports).where(eq(reports.id, id)).for("no key update");
  return findReport(work.db, id);
}

export async function readReport({ db }: Runtime, userId: string, id: string): Promise<Report> {
  return viewItem(db, userId, await findReport(db, id));
}

const pageReports = entryPager(
  "reports",
  sql`${feedEntries.type} = 'report' and (
    select status = coalesce(${slot("status")}, status) and category = coalesce(${slot("category")}, category)
    from ${reports} where id = ${feedEntries.itemId})`,
);

export async function listReports(
  runtime: Runtime,
  userId: string,
  { status, category, ...query }: ReportListQuery,
): Promise<Page<Report>> {
  const page = await pageReports(runtime.db, userId, query, { status, category });
  return fillPage(page, await listedReports(runtime, page.items));
}

export function postReport(runtime: Runtime, userId: string, input: NewReport): Promise<Report> {
  const { id = randomUUID(), groupIds, ...fields } = input;
  const occurredAt = new Date(fields.occurredAt);
  return transact(runtime, async (work) => {
    const { db, now } = work;
    const fault = occurredAtFault(occurredAt, now);
    if (fault) throw invalid({ occurredAt: fault });
    await lockUser(work, userId);
    const [created] = await db
      .insert(reports)
      .values({ ...fields, id, authorId: userId, occurredAt, status: "open", createdAt: now, updatedAt: now })
      .onConflictDoNothing()
      .returning({ id: reports.id });
    if (created) {
      await enterGroups(work, userId, groupIds, "post");
      await spend(work, "reportsPerPerson", userId);
      await attachPhotos(work, userId, fields.photoUrls, id);
      await addToFeeds(work, { itemId: id, type: "report", authorId: userId }, groupIds);
    }
    const report = await loadReports(db, [id]).then(theRow);
    if (report.authorId !== userId) throw idTaken();
    if (created) await announce(work, report);
    return report;
  });
}

async function announce(work: Work, report: Report): Promise<void> {
  const { id, groupIds, category, authorId, authorName } = report;
  tell(work, await memberIdsOf(work.db, groupIds), "report:new", report);
  await notifyGroups(work, groupIds, {
    topic: "report",
    title: `New report: ${categoryWords[category]}`,
    // Not the description, in which people write addresses.
    body: `${authorName} has posted a report. Open it to see what happened and where.`,
    path: `/reports/${id}`,
    subjectId: id,
    authorId,
  });
}

async function showChange(work: Work, { id, groupIds }: Report): Promise<void> {
  await reviseReportEntries(work, eq(feedEntries.itemId, id));
  await tellFeedsStale(work, groupIds, "/reports", `/reports/${id}`);
}

export function setReportStatus(
  runtime: Runtime,
  userId: string,
  id: string,
  status: ReportStatus,
): Promise<Report> {
  return transact(runtime, async (work) => {
    const report = await lockReport(work, id);
    await groupsAllowing(work.db, userId, report.groupIds, actionToManage(report, userId));
    if (report.status === status) return report;
    await work.db.update(reports).set({ status, updatedAt: work.now }).where(eq(reports.id, id));
    await showChange(work, report);
    return { ...report, status, updatedAt: work.now.toISOString() };
  });
}

/** The author deletes it everywhere. A coordinator takes it out of their own groups only. */
export function deleteReport(runtime: Runtime, userId: string, id: string): Promise<void> {
  return transact(runtime, async (work) => {
    const { db } = work;
    const report = await lockReport(work, id);
    const allowed = await groupsAllowing(db, userId, report.groupIds, actionToManage(report, userId));
    const groupIds = report.authorId === userId ? report.groupIds : allowed;
    await db
      .delete(feedEntries)
      .where(and(eq(feedEntries.itemId, id), amongIds(feedEntries.groupId, groupIds)));
    await showChange(work, report);
    if (groupIds.length === report.groupIds.length) await eraseReports(work, [id]);
  });
}
