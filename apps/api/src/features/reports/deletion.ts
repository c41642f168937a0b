import type { GroupId, ReportId } from "@watch/shared/contracts/ids";
import { and, eq, ne, notExists } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { addTombstone } from "#platform/create-once";
import { amongIds } from "#platform/db/columns";
import { feedEntries } from "#features/feed/tables";
import { deleteReportPhotos } from "#features/uploads/attachments";
import type { Transaction } from "#platform/transaction";
import { reports } from "./tables";

/** Deletes the reports with their comments, photos and feed entries. */
export async function deleteReports(tx: Transaction, ids: ReportId[]): Promise<void> {
  await deleteReportPhotos(tx, ids);
  const deleted = await tx.db
    .delete(reports)
    .where(amongIds(reports.id, ids))
    .returning({ id: reports.id, authorId: reports.authorId });
  for (const { id, authorId } of deleted) await addTombstone(tx, id, authorId);
}

const REPORTS_PER_STEP = 10;

/** For a deleted group, since nobody could see or delete a report that is in no other. Returns whether it found any. */
export async function deleteReportsOnlyIn(tx: Transaction, groupId: GroupId): Promise<boolean> {
  const others = alias(feedEntries, "others");
  const elsewhere = tx.db
    .select({ groupId: others.groupId })
    .from(others)
    .where(and(eq(others.itemId, reports.id), ne(others.groupId, groupId)));
  const onlyHere = await tx.db
    .select({ id: reports.id })
    .from(feedEntries)
    .innerJoin(reports, eq(reports.id, feedEntries.itemId))
    .where(and(eq(feedEntries.groupId, groupId), eq(feedEntries.type, "report"), notExists(elsewhere)))
    .limit(REPORTS_PER_STEP);
  await deleteReports(
    tx,
    onlyHere.map(({ id }) => id),
  );
  return onlyHere.length > 0;
}
