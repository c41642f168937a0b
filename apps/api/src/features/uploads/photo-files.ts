import { mkdir, open, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Settings } from "#platform/settings";
import { PHOTOS } from "#platform/files/data-folder";
import { syncFolder } from "@watch/durable-files/sync-path";

function photoFolder({ dataDir }: Settings): string {
  return join(dataDir, PHOTOS);
}

export function photoPath(settings: Settings, id: string): string {
  return join(photoFolder(settings), `${id}.jpg`);
}

/** Resolves once the photo would survive a power cut. */
export async function writePhotoFile(settings: Settings, id: string, jpeg: Uint8Array): Promise<void> {
  if (await mkdir(photoFolder(settings), { recursive: true, mode: 0o700 }))
    await syncFolder(settings.dataDir);
  await using file = await open(photoPath(settings, id), "wx", 0o600);
  await file.writeFile(jpeg);
  await file.sync();
  await syncFolder(photoFolder(settings));
}

export async function removePhotoFiles(settings: Settings, photos: { id: string }[]): Promise<void> {
  await Promise.all(photos.map(({ id }) => rm(photoPath(settings, id), { force: true })));
}
