import { uploadApi } from "@watch/shared/contracts/uploads";
import type { UploadId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { millisecondsInMinute } from "date-fns/constants";
import { ApiError } from "#platform/http/errors";
import type { Account } from "#platform/session/account";
import { type LocalPhoto, photoName } from "#platform/session/photo-store";

/** Time for a few hundred kilobytes on one bar of signal. */
export const UPLOAD_TIMEOUT_MS = 2 * millisecondsInMinute;

/** Skips any that is kept already. */
export async function keepPhotos({ photos, userId }: Account, picked: LocalPhoto[]): Promise<void> {
  const kept = picked.length > 0 ? await photos.names() : [];
  for (const { id, uri } of picked) {
    const name = photoName(userId, id);
    if (!kept.includes(name)) await photos.keep(name, uri);
  }
}

/** Leaves out any that is gone. */
export async function openKeptPhotos({ photos, userId }: Account, ids: UploadId[]): Promise<LocalPhoto[]> {
  const uris = await Promise.all(ids.map((id) => photos.uriOf(photoName(userId, id))));
  return ids.flatMap((id, index) => (uris[index] ? { id, uri: uris[index] } : []));
}

export async function dropKeptPhotos({ photos, userId }: Account, ids: UploadId[]): Promise<void> {
  await Promise.all(ids.map((id) => photos.remove(photoName(userId, id))));
}

export async function uploadKeptPhoto({ api, photos, userId }: Account, id: UploadId): Promise<string> {
  const file = await photos.formPart(photoName(userId, id));
  if (!file) {
    const message = t("A photo is no longer on this device. Add it again, or send the report without it.");
    throw new ApiError(422, { code: "photo_gone", message });
  }
  const body = new FormData();
  body.append("file", file, "photo.jpg");
  return (await api(uploadApi.send, { body }, { timeoutMs: UPLOAD_TIMEOUT_MS })).url;
}

/** Uploads now or fails now, and gives the url to attach. */
export async function uploadPhoto(account: Account, photo: LocalPhoto): Promise<string> {
  await keepPhotos(account, [photo]);
  try {
    return await uploadKeptPhoto(account, photo.id);
  } finally {
    await dropKeptPhotos(account, [photo.id]);
  }
}
