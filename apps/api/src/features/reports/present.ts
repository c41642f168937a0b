import type { Report } from "@watch/shared/contracts/reports";
import { shownName } from "@watch/shared/rules/names";
import { getTableColumns, sql } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { prepared, param } from "#platform/db/prepared";
import { groupIdsOfItem } from "#features/feed/entries";
import { personBy } from "#features/accounts/person";
import { reports } from "./tables";

/** Whatever changes one of these values must `reviseReportEntries`, or lists will go on showing the old one. */
const reportsById = prepared("reports by id", (db) => {
  const author = personBy(db, reports.authorId);
  return db
    .select({
      ...getTableColumns(reports),
      // The driver reads JSON several times faster than an array.
      photoUrls: sql<string[]>`to_json(${reports.photoUrls})`,
      authorName: author.displayName,
      authorPhotoUrl: author.photoUrl,
      groupIds: groupIdsOfItem("report", reports.id),
    })
    .from(reports)
    .leftJoinLateral(author, sql`true`)
    .where(amongIds(reports.id, param("ids")));
});

/** In no particular order. The caller has checked who may see them. */
export async function loadReports(db: Db, ids: string[]): Promise<Report[]> {
  if (ids.length === 0) return [];
  const rows = await reportsById(db).execute({ ids });
  return rows.map((report) => ({
    ...report,
    authorName: shownName(report.authorName),
    occurredAt: report.occurredAt.toISOString(),
    createdAt: report.createdAt.toISOString(),
    updatedAt: report.updatedAt.toISOString(),
  }));
}
