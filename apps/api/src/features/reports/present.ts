import type { ReportId, UserId } from "@watch/shared/contracts/ids";
import type { Report } from "@watch/shared/contracts/reports";
import { shownName } from "@watch/shared/rules/names";
import { getTableColumns, type SQL, sql } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import type { UserRow } from "#features/accounts/tables";
import { groupIdsOfItem } from "#features/feed/entries";
import { personBy } from "#features/accounts/person";
import { commentReaches } from "./comment-visibility";
import { reportComments, reports } from "./tables";

function commentCountFor(viewerId: UserId): SQL<number> {
  return sql`(select count(*) from ${reportComments}
    where ${reportComments.reportId} = ${reports.id} and ${commentReaches(viewerId)})`.mapWith(Number);
}

/** In no particular order. The caller has checked who may see them. With a viewer, their comments are counted. */
export async function loadReports(db: Db, ids: ReportId[], viewerId?: UserId): Promise<Report[]> {
  if (ids.length === 0) return [];
  const author = personBy(db, reports.authorId);
  const rows = await db
    .select({
      ...getTableColumns(reports),
      authorName: author.displayName,
      authorPhotoUrl: author.photoUrl,
      groupIds: groupIdsOfItem("report", reports.id),
      ...(viewerId && { commentCount: commentCountFor(viewerId) }),
    })
    .from(reports)
    .leftJoinLateral(author, sql`true`)
    .where(amongIds(reports.id, ids));
  return rows.map((report) => ({
    ...report,
    authorName: shownName(report.authorName),
    occurredAt: report.occurredAt.toISOString(),
    createdAt: report.createdAt.toISOString(),
    updatedAt: report.updatedAt.toISOString(),
    editedAt: report.editedAt?.toISOString() ?? null,
  }));
}

/** The response to a repeated post of a report that has been deleted: empty, and in no group. */
export function presentDeletedReport(id: ReportId, author: UserRow, now: Date): Report {
  const time = now.toISOString();
  return {
    id,
    authorId: author.id,
    authorName: shownName(author.displayName),
    authorPhotoUrl: author.photoUrl,
    groupIds: [],
    category: "other",
    description: "",
    lat: 0,
    lng: 0,
    place: null,
    photoUrls: [],
    status: "open",
    occurredAt: time,
    createdAt: time,
    updatedAt: time,
    editedAt: null,
  };
}
