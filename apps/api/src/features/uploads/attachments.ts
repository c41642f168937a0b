import { basename } from "node:path/posix";
import type { AnnouncementId, ReportId, UploadId, UserId } from "@watch/shared/contracts/ids";
import { ids } from "@watch/shared/contracts/ids";
import { and, eq, gt, isNull, lte, not, or, type SQL } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import { invalid } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { removePhotoFiles } from "./photo-files";
import { uploads } from "./tables";
import type { AttachedFile, NamedUpload } from "@watch/shared/contracts/announcements";
import { t } from "@watch/shared/i18n/translate";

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
    .where(
      and(
        amongIds(uploads.id, uploadIds),
        eq(uploads.ownerId, ownerId),
        gt(uploads.expiresAt, now),
        eq(uploads.format, "jpg"),
      ),
    )
    .returning({ id: uploads.id });
  if (attached.length < uploadIds.length) {
    throw invalid({ [reportId ? "photoUrls" : "photoUrl"]: t("That photo is not available. Add it again.") });
  }
}

async function deletePhotos(tx: Transaction, which: SQL | undefined): Promise<void> {
  const deleted = await tx.db
    .update(uploads)
    .set({ reportId: null, expiresAt: new Date(0) })
    .where(which)
    .returning();
  // The rows stay until `clearUnusedPhotos`, which deletes the files too if this fails.
  tx.afterCommit(() => removePhotoFiles(tx.runtime.settings, deleted));
}

export function deleteReportPhotos(tx: Transaction, reportIds: ReportId[]): Promise<void> {
  return deletePhotos(tx, amongIds(uploads.reportId, reportIds));
}

/** Makes these an announcement's only files. Each is one that it has already, or this person's own upload. */
export async function setAnnouncementFiles(
  tx: Transaction,
  userId: UserId,
  announcementId: AnnouncementId,
  files: NamedUpload[],
): Promise<AttachedFile[]> {
  const isWanted = amongIds(
    uploads.id,
    files.map(({ url }) => uploadIdOf(url)),
  );
  const isAttached = eq(uploads.announcementId, announcementId);
  await deletePhotos(tx, and(isAttached, not(isWanted)));
  const isKept = and(isAttached, isNull(uploads.expiresAt));
  const attached = await tx.db
    .update(uploads)
    .set({ announcementId, ownerId: null, expiresAt: null })
    .where(and(isWanted, or(isKept, and(eq(uploads.ownerId, userId), gt(uploads.expiresAt, tx.now)))))
    .returning();
  return files.map((file) => {
    const upload = attached.find(({ id }) => id === uploadIdOf(file.url));
    if (!upload) throw invalid({ files: t("That file is not available. Add it again.") });
    return { ...file, format: upload.format };
  });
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
      .where(
        or(
          lte(uploads.expiresAt, now),
          and(isNull(uploads.ownerId), isNull(uploads.reportId), isNull(uploads.announcementId)),
        ),
      )
      .returning();
    await removePhotoFiles(runtime.settings, unused);
  });
}
