import type { GroupId } from "@watch/shared/contracts/ids";
import { and, eq, inArray, ne, notExists } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { amongIds } from "#platform/db/columns";
import { feedEntries } from "#features/feed/tables";
import { reviseReportEntries } from "#features/feed/versions";
import { eraseReportPhotos } from "#features/uploads/attachments";
import type { Transaction } from "#platform/transaction";
import { reportComments, reports } from "./tables";

/** For reports that are in no group any more. Only their ids are kept. */
export async function eraseReports(tx: Transaction, ids: string[]): Promise<void> {
  const { db, now } = tx;
  await db.delete(reportComments).where(amongIds(reportComments.reportId, ids));
  await eraseReportPhotos(tx, ids);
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
export async function takeReportsOutOf(tx: Transaction, groupId: GroupId): Promise<void> {
  const here = tx.db
    .select({ id: feedEntries.itemId })
    .from(feedEntries)
    .where(eq(feedEntries.groupId, groupId));
  await reviseReportEntries(tx, and(inArray(feedEntries.itemId, here), ne(feedEntries.groupId, groupId)));

  const others = alias(feedEntries, "others");
  const elsewhere = tx.db
    .select({ groupId: others.groupId })
    .from(others)
    .where(and(eq(others.itemId, feedEntries.itemId), ne(others.groupId, groupId)));
  const stranded = await tx.db
    .select({ id: feedEntries.itemId })
    .from(feedEntries)
    .where(and(eq(feedEntries.groupId, groupId), eq(feedEntries.type, "report"), notExists(elsewhere)));
  await eraseReports(
    tx,
    stranded.map(({ id }) => id),
  );
}
