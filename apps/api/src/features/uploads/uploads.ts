import { readFile } from "node:fs/promises";
import type { UploadId, UserId } from "@watch/shared/contracts/ids";
import { pathOf } from "@watch/shared/contracts/paths";
import { uploadApi } from "@watch/shared/contracts/uploads";
import { t } from "@watch/shared/i18n/translate";
import { addHours } from "date-fns";
import { and, eq, exists, gt, isNull, or, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Db } from "#platform/db/database";
import { forbidden, invalid, missing } from "#platform/errors";
import { newId } from "#platform/ids";
import { feedEntries } from "#features/feed/tables";
import { entryReachesMember } from "#features/feed/visibility";
import { memberships } from "#features/groups/tables";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { inTransaction } from "#platform/transaction";
import { type FileFormat, photoPath, writePhotoFile } from "./photo-files";
import { reEncode } from "./re-encode";
import { uploads } from "./tables";
import type { UploadHooks } from "./hooks";

const HOURS_TO_ATTACH = 24;

/** A PDF is kept as it came. The server never opens it, and serves it only as a download. */
function checkPdf(bytes: Uint8Array): Uint8Array {
  if (Buffer.from(bytes.subarray(0, 1024)).includes("%PDF-")) return bytes;
  throw invalid({ file: t("That file is not a PDF. Save it as a PDF and try again.") });
}

export async function storePhoto(
  runtime: Runtime,
  userId: UserId,
  file: Blob,
  format: FileFormat = "jpg",
): Promise<{ url: string }> {
  const id = newId("upload");
  // Counted before the costly part, whether or not the file turns out to be a photo.
  await inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    await consumeRateLimit(tx, "photosPerPerson", userId);
    await tx.db
      .insert(uploads)
      .values({ id, format, ownerId: userId, expiresAt: addHours(tx.now, HOURS_TO_ATTACH) });
  });
  const bytes = await (format === "pdf" ? checkPdf : reEncode)(await file.bytes());
  await inTransaction(runtime, (tx) => runtime.hooks.storage.charge(tx, userId, "file", bytes.length));
  await writePhotoFile(runtime.settings, id, bytes, format);
  return { url: pathOf(uploadApi.read, { id }) };
}

function isVisibleTo(db: Db, hooks: UploadHooks, userId: UserId): SQL<boolean | null> {
  const owners = alias(memberships, "owners");
  const seesReport = db
    .select({ groupId: feedEntries.groupId })
    .from(feedEntries)
    .innerJoin(memberships, entryReachesMember)
    .where(
      and(
        eq(feedEntries.itemId, uploads.reportId),
        eq(feedEntries.type, "report"),
        eq(memberships.userId, userId),
      ),
    );
  const sharesGroup = db
    .select({ groupId: owners.groupId })
    .from(owners)
    .innerJoin(memberships, eq(memberships.groupId, owners.groupId))
    .where(and(eq(owners.userId, uploads.ownerId), eq(memberships.userId, userId)));
  const isProfilePhoto = and(isNull(uploads.reportId), isNull(uploads.expiresAt));
  const seesAnnouncement = hooks.seesAnnouncement(userId, uploads.announcementId);
  return sql`${or(eq(uploads.ownerId, userId), exists(seesReport), seesAnnouncement, and(isProfilePhoto, exists(sharesGroup)))}`;
}

export async function readPhoto(
  { db, clock, settings, hooks }: Runtime,
  userId: UserId,
  id: UploadId,
): Promise<{ bytes: Buffer<ArrayBuffer>; format: FileFormat }> {
  const isAvailable = and(
    eq(uploads.id, id),
    or(isNull(uploads.expiresAt), gt(uploads.expiresAt, clock.now())),
  );
  const [upload] = await db
    .select()
    .from(uploads)
    .where(and(isAvailable, isVisibleTo(db, hooks.uploads, userId)));
  if (!upload) {
    if ((await db.$count(uploads, isAvailable)) === 0) throw missing();
    throw forbidden("not_member", t("This photo is in a group that you are not a member of."));
  }
  const bytes = await readFile(photoPath(settings, id, upload.format)).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === "ENOENT" ? missing() : error;
    },
  );
  return { bytes, format: upload.format };
}
