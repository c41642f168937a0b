import { rmSync } from "node:fs";
import { mkdir, open } from "node:fs/promises";
import { join } from "node:path";
import type { Settings } from "#platform/settings";
import { PHOTOS } from "#platform/files/data-folder";
import { syncPath } from "@watch/durable-files/sync-path";

function photoFolder({ dataDir }: Settings): string {
  return join(dataDir, PHOTOS);
}

export function photoPath(settings: Settings, id: string): string {
  return join(photoFolder(settings), `${id}.jpg`);
}

/** Resolves once the photo would survive a power cut. */
export async function writePhotoFile(settings: Settings, id: string, jpeg: Uint8Array): Promise<void> {
  if (await mkdir(photoFolder(settings), { recursive: true, mode: 0o700 })) syncPath(settings.dataDir);
  const file = await open(photoPath(settings, id), "wx", 0o600);
  try {
    await file.writeFile(jpeg);
    await file.sync();
  } finally {
    await file.close();
  }
  syncPath(photoFolder(settings));
}

export function removePhotoFiles(settings: Settings, photos: { id: string }[]): void {
  for (const { id } of photos) rmSync(photoPath(settings, id), { force: true });
}
