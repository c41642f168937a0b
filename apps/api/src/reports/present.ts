import type { Report } from "@watch/shared/contracts/reports";
import { shownName } from "@watch/shared/rules/names";
import { eq } from "drizzle-orm";
import { amongIds } from "../db/columns";
import type { Db } from "../db/database";
import { groupIdsOfItem } from "../feed/entries";
import { users } from "../people/tables";
import { reports } from "./tables";

/** In no particular order. The caller has checked who may see them. */
export async function loadReports(db: Db, ids: string[]): Promise<Report[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .select({
      report: reports,
      name: users.displayName,
      authorPhotoUrl: users.photoUrl,
      groupIds: groupIdsOfItem("report", reports.id),
    })
    .from(reports)
    .leftJoin(users, eq(users.id, reports.authorId))
    .where(amongIds(reports.id, ids));
  return rows.map(({ report, name, ...rest }) => ({
    ...report,
    ...rest,
    authorName: shownName(name),
    occurredAt: report.occurredAt.toISOString(),
    createdAt: report.createdAt.toISOString(),
    updatedAt: report.updatedAt.toISOString(),
  }));
}
