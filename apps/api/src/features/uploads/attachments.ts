import { basename } from "node:path/posix";
import type { ReportId, UserId } from "@watch/shared/contracts/ids";
import { and, eq, gt, isNull, lte, or, type SQL } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import { invalid } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { removePhotoFiles } from "./photo-files";
import { uploads } from "./tables";

/** Keeps a person's own fresh uploads for good: on a report, or with no report, on their profile. */
export async function attachPhotos(
  { db, now }: Transaction,
  ownerId: UserId,
  urls: string[],
  reportId: ReportId | null,
): Promise<void> {
  if (urls.length === 0) return;
  const ids = urls.map((url) => basename(url));
  const attached = await db
    .update(uploads)
    .set({ reportId, expiresAt: null })
    .where(and(amongIds(uploads.id, ids), eq(uploads.ownerId, ownerId), gt(uploads.expiresAt, now)))
    .returning({ id: uploads.id });
  if (attached.length < ids.length) {
    throw invalid({ [reportId ? "photoUrls" : "photoUrl"]: "That photo is not available. Add it again." });
  }
}

async function deletePhotos(tx: Transaction, which: SQL | undefined): Promise<void> {
  const deleted = await tx.db
    .update(uploads)
    .set({ reportId: null, expiresAt: new Date(0) })
    .where(which)
    .returning({ id: uploads.id });
  // The rows stay for the chore, which finishes the job if the server stops just here.
  tx.afterCommit(() => removePhotoFiles(tx.runtime.settings, deleted));
}

export function deleteReportPhotos(tx: Transaction, reportIds: ReportId[]): Promise<void> {
  return deletePhotos(tx, amongIds(uploads.reportId, reportIds));
}

/** Erases a person's profile photo and whatever they never attached. Call it before deleting their row. */
export function erasePersonalPhotos(tx: Transaction, userId: UserId): Promise<void> {
  return deletePhotos(tx, and(eq(uploads.ownerId, userId), isNull(uploads.reportId)));
}

/** Erases the old photo and keeps the new one. Call with the user locked. */
export async function swapProfilePhoto(
  tx: Transaction,
  user: { id: string; photoUrl: string | null },
  url: string | null,
): Promise<void> {
  if (url === user.photoUrl) return;
  if (user.photoUrl) await deletePhotos(tx, eq(uploads.id, basename(user.photoUrl)));
  if (url) await attachPhotos(tx, user.id, [url], null);
}

export function clearUnusedPhotos(runtime: Runtime): Promise<void> {
  return inTransaction(runtime, async ({ db, now }) => {
    const unused = await db
      .delete(uploads)
      .where(or(lte(uploads.expiresAt, now), and(isNull(uploads.ownerId), isNull(uploads.reportId))))
      .returning({ id: uploads.id });
    removePhotoFiles(runtime.settings, unused);
  });
}
