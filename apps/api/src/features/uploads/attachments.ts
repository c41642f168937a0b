import { basename } from "node:path/posix";
import type { ReportId, UploadId, UserId } from "@watch/shared/contracts/ids";
import { ids } from "@watch/shared/contracts/ids";
import { and, eq, gt, isNull, lte, or, type SQL } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import { invalid } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { removePhotoFiles } from "./photo-files";
import { uploads } from "./tables";

function uploadIdOf(url: string): UploadId {
  return ids.upload.parse(basename(url));
}

/** Stops a person's own uploads from expiring. They belong to the report or, without one, to the profile. */
export async function attachPhotos(
  { db, now }: Transaction,
  ownerId: UserId,
  urls: string[],
  reportId: ReportId | null,
): Promise<void> {
  if (urls.length === 0) return;
  const uploadIds = urls.map(uploadIdOf);
  const attached = await db
    .update(uploads)
    .set({ reportId, expiresAt: null })
    .where(and(amongIds(uploads.id, uploadIds), eq(uploads.ownerId, ownerId), gt(uploads.expiresAt, now)))
    .returning({ id: uploads.id });
  if (attached.length < uploadIds.length) {
    throw invalid({ [reportId ? "photoUrls" : "photoUrl"]: "That photo is not available. Add it again." });
  }
}

async function deletePhotos(tx: Transaction, which: SQL | undefined): Promise<void> {
  const deleted = await tx.db
    .update(uploads)
    .set({ reportId: null, expiresAt: new Date(0) })
    .where(which)
    .returning({ id: uploads.id });
  // The rows stay until `clearUnusedPhotos`, which deletes the files too if this fails.
  tx.afterCommit(() => removePhotoFiles(tx.runtime.settings, deleted));
}

export function deleteReportPhotos(tx: Transaction, reportIds: ReportId[]): Promise<void> {
  return deletePhotos(tx, amongIds(uploads.reportId, reportIds));
}

/** Deletes a person's profile photo and whatever they never attached. Call it before deleting their row. */
export function erasePersonalPhotos(tx: Transaction, userId: UserId): Promise<void> {
  return deletePhotos(tx, and(eq(uploads.ownerId, userId), isNull(uploads.reportId)));
}

/** Deletes the old photo and keeps the new one. Call with the user locked. */
export async function swapProfilePhoto(
  tx: Transaction,
  user: { id: UserId; photoUrl: string | null },
  url: string | null,
): Promise<void> {
  if (url === user.photoUrl) return;
  if (user.photoUrl) await deletePhotos(tx, eq(uploads.id, uploadIdOf(user.photoUrl)));
  if (url) await attachPhotos(tx, user.id, [url], null);
}

export function clearUnusedPhotos(runtime: Runtime): Promise<void> {
  return inTransaction(runtime, async ({ db, now }) => {
    const unused = await db
      .delete(uploads)
      .where(or(lte(uploads.expiresAt, now), and(isNull(uploads.ownerId), isNull(uploads.reportId))))
      .returning({ id: uploads.id });
    await removePhotoFiles(runtime.settings, unused);
  });
}
