import { randomUUID } from "node:crypto";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { publishDraft } from "@watch/durable-files/sync-path";

export function streetFilePath(dataDir: string): string {
  return join(dataDir, "map", "streets.pmtiles");
}

/** A running server sees the old map or the new one, never a part of either. */
export async function replaceStreetFile(dataDir: string, archive: Buffer): Promise<void> {
  const path = streetFilePath(dataDir);
  const draft = `${path}.${randomUUID()}.part`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(draft, archive);
    publishDraft(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}
