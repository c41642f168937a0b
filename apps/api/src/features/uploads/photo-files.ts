import { mkdir, open, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Settings } from "#platform/settings";
import { PHOTOS } from "#platform/files/data-folder";
import { syncFolder } from "@watch/durable-files/sync-path";

/** By file extension. PDFs lie among the photos, so that whatever copies the one copies the other. */
export const mediaTypes = { jpg: "image/jpeg", pdf: "application/pdf" } as const;
export type FileFormat = keyof typeof mediaTypes;

function photoFolder({ dataDir }: Settings): string {
  return join(dataDir, PHOTOS);
}

export function photoPath(settings: Settings, id: string, format: FileFormat = "jpg"): string {
  return join(photoFolder(settings), `${id}.${format}`);
}

/** Resolves once the photo would survive a power cut. */
export async function writePhotoFile(
  settings: Settings,
  id: string,
  bytes: Uint8Array,
  format: FileFormat,
): Promise<void> {
  if (await mkdir(photoFolder(settings), { recursive: true, mode: 0o700 }))
    await syncFolder(settings.dataDir);
  await using file = await open(photoPath(settings, id, format), "wx", 0o600);
  await file.writeFile(bytes);
  await file.sync();
  await syncFolder(photoFolder(settings));
}

export async function removePhotoFiles(
  settings: Settings,
  photos: { id: string; format: FileFormat }[],
): Promise<void> {
  await Promise.all(photos.map(({ id, format }) => rm(photoPath(settings, id, format), { force: true })));
}
