import type { GroupId, ReportId, UserId } from "@watch/shared/contracts/ids";
import type { Page } from "@watch/shared/contracts/page";
import { pathOf } from "@watch/shared/contracts/paths";
import type { NewReport, Report, ReportChange, ReportListQuery } from "@watch/shared/contracts/reports";
import { reportApi } from "@watch/shared/contracts/reports";
import { actionToManage, occurredAtFault } from "@watch/shared/rules/reports";
import { and, eq } from "drizzle-orm";
import { createOnce } from "#platform/create-once";
import type { Db } from "#platform/db/database";
import { forbidden, invalid, missing } from "#platform/errors";
import { newId } from "#platform/ids";
import { groupsAllowing, refuseIfBlocked } from "#features/feed/access";
import {
  addToFeeds,
  fillPage,
  idsOfType,
  invalidateFeeds,
  pageOfEntries,
  removeFromFeeds,
} from "#features/feed/entries";
import { feedEntries } from "#features/feed/tables";
import { readerIdsOf } from "#features/groups/audience";
import { enterGroups, lockGroups } from "#features/groups/gate";
import { queueNotification } from "#features/notifications/queue";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { attachPhotos } from "#features/uploads/attachments";
import { emit, inTransaction, type Transaction } from "#platform/transaction";
import { logTakeDown } from "#features/groups/moderation";
import { deleteReports } from "./deletion";
import { loadReports, presentDeletedReport } from "./present";
import { reports } from "./tables";
import { t } from "@watch/shared/i18n/translate";
import { actionToDelete } from "@watch/shared/rules/group-access";

async function findReport(db: Db, id: ReportId, viewerId?: UserId): Promise<Report> {
  const [report] = await loadReports(db, [id], viewerId);
  if (!report) throw missing();
  return report;
}

/** Locks the groups, then the report. A report never gains a group, so they can be read before the lock. */
export async function lockReport(tx: Transaction, id: ReportId): Promise<Report> {
  await lockGroups(tx, (await findReport(tx.db, id)).groupIds, "post");
  await tx.db.select({ id: reports.id }).from(reports).where(eq(reports.id, id)).for("no key update");
  return findReport(tx.db, id);
}

export async function lockVisibleReport(tx: Transaction, userId: UserId, id: ReportId): Promise<Report> {
  const report = await lockReport(tx, id);
  await refuseIfBlocked(tx.db, report.authorId, userId);
  return report;
}

export async function readReport({ db, clock }: Runtime, userId: UserId, id: ReportId): Promise<Report> {
  const report = await findReport(db, id, userId);
  await refuseIfBlocked(db, report.authorId, userId);
  await groupsAllowing({ db, now: clock.now() }, userId, report.groupIds, "read");
  return report;
}

export async function listReports(
  { db }: Runtime,
  userId: UserId,
  { status, category, ...query }: ReportListQuery,
): Promise<Page<Report>> {
  const filter = and(
    status && eq(feedEntries.reportStatus, status),
    category && eq(feedEntries.reportCategory, category),
  );
  const page = await pageOfEntries(db, userId, query, filter ?? eq(feedEntries.type, "report"));
  return fillPage(page, await loadReports(db, idsOfType(page, "report"), userId));
}

export function postReport(runtime: Runtime, userId: UserId, input: NewReport): Promise<Report> {
  const { id = newId("report"), groupIds, ...fields } = input;
  const occurredAt = new Date(fields.occurredAt);
  return inTransaction(runtime, async (tx) => {
    const { db, now } = tx;
    const fault = occurredAtFault(occurredAt, now);
    if (fault) throw invalid({ occurredAt: fault });
    const author = await lockUser(tx, userId);
    return createOnce(tx, {
      id,
      userId,
      idColumn: reports.id,
      isRepeat: eq(reports.authorId, userId),
      read: () => findReport(db, id),
      whenDeleted: () => presentDeletedReport(id, author, now),
      async create() {
        await enterGroups(tx, userId, groupIds, "publish");
        await consumeRateLimit(tx, "reportsPerPerson", userId);
        await db.insert(reports).values({
          ...fields,
          id,
          authorId: userId,
          place: fields.place || null,
          occurredAt,
          status: "open",
          createdAt: now,
          updatedAt: now,
        });
        await attachPhotos(tx, userId, fields.photoUrls, id);
        await addToFeeds(
          tx,
          {
            itemId: id,
            type: "report",
            authorId: userId,
            reportCategory: fields.category,
            reportStatus: "open",
          },
          groupIds,
        );
        const report = await findReport(db, id);
        await announce(tx, report);
        return report;
      },
    });
  });
}

async function announce(tx: Transaction, report: Report): Promise<void> {
  const { id, groupIds, category, authorId, authorName } = report;
  emit(tx, await readerIdsOf(tx.db, groupIds, authorId), "report:new", report);
  await queueNotification(tx, {
    kind: "report_posted",
    params: { reportId: id, category, authorName },
    authorId,
    position: 0,
    audience: { groupIds },
  });
}

async function invalidateReport(tx: Transaction, report: Report): Promise<void> {
  await invalidateFeeds(tx, report, pathOf(reportApi.list), pathOf(reportApi.read, { id: report.id }));
}

export function changeReport(
  runtime: Runtime,
  userId: UserId,
  id: ReportId,
  change: ReportChange,
): Promise<Report> {
  return inTransaction(runtime, async (tx) => {
    const report = await lockVisibleReport(tx, userId, id);
    await groupsAllowing(tx, userId, report.groupIds, actionToManage(report, userId));
    const { status = report.status, description = report.description } = change;
    const place = change.place === undefined ? report.place : change.place || null;
    const isEdited = description !== report.description || place !== report.place;
    if (!isEdited && status === report.status) return report;
    if (isEdited) {
      if (report.authorId !== userId)
        throw forbidden("not_author", t("Only its author can correct a report."));
      await groupsAllowing(tx, userId, report.groupIds, "publish");
      await consumeRateLimit(tx, "reportsPerPerson", userId);
    }
    await tx.db
      .update(reports)
      .set({ status, description, place, updatedAt: tx.now, ...(isEdited && { editedAt: tx.now }) })
      .where(eq(reports.id, id));
    await invalidateReport(tx, report);
    return findReport(tx.db, id);
  });
}

/** The author deletes it everywhere. A coordinator takes it out of their own groups only. */
export function deleteReport(runtime: Runtime, userId: UserId, id: ReportId): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const report = await lockVisibleReport(tx, userId, id);
    const allowed = await groupsAllowing(
      tx,
      userId,
      report.groupIds,
      actionToDelete(report.authorId, userId),
    );
    const groupIds = report.authorId === userId ? report.groupIds : allowed;
    await takeReportOut(tx, report, groupIds);
    if (report.authorId !== userId) await logTakeDown(tx, groupIds, userId, "report", report.authorId);
  });
}

/** A report that is left in no group is deleted. */
export async function takeReportOut(tx: Transaction, report: Report, groupIds: GroupId[]): Promise<void> {
  const { id } = report;
  await removeFromFeeds(tx, id, groupIds);
  await invalidateReport(tx, report);
  if (groupIds.length === report.groupIds.length) await deleteReports(tx, [id]);
}
