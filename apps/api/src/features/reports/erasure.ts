import { and, eq, inArray, ne, notExists } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { amongIds } from "#platform/db/columns";
import { feedEntries } from "#features/feed/tables";
import { reviseReportEntries } from "#features/feed/versions";
import { eraseReportPhotos } from "#features/uploads/attachments";
import type { Work } from "#platform/transaction";
import { reportComments, reports } from "./tables";

/** For reports that are in no group any more. Only their ids are kept. */
export async function eraseReports(work: Work, ids: string[]): Promise<void> {
  const { db, now } = work;
  await db.delete(reportComments).where(amongIds(reportComments.reportId, ids));
  await eraseReportPhotos(work, ids);
  await db
    .update(reports)
    .set({
      category: "other",
      description: "",
      lat: 0,
      lng: 0,
      photoUrls: [],
      occurredAt: now,
      updatedAt: now,
    })
    .where(amongIds(reports.id, ids));
}

/** Call before deleting a group. Those that are in no other are erased, since nobody could see or delete them afterwards. */
export async function takeReportsOutOf(work: Work, groupId: string): Promise<void> {
  const here = work.db
    .select({ id: feedEntries.itemId })
    .from(feedEntries)
    .where(eq(feedEntries.groupId, groupId));
  await reviseReportEntries(work, and(inArray(feedEntries.itemId, here), ne(feedEntries.groupId, groupId)));

  const others = alias(feedEntries, "others");
  const elsewhere = work.db
    .select({ groupId: others.groupId })
    .from(others)
    .where(and(eq(others.itemId, feedEntries.itemId), ne(others.groupId, groupId)));
  const stranded = await work.db
    .select({ id: feedEntries.itemId })
    .from(feedEntries)
    .where(and(eq(feedEntries.groupId, groupId), eq(feedEntries.type, "report"), notExists(elsewhere)));
  await eraseReports(
    work,
    stranded.map(({ id }) => id),
  );
}
