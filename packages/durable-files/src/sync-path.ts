import { closeSync, fsyncSync, openSync, readdirSync, renameSync, statSync } from "node:fs";
import { open } from "node:fs/promises";
import { dirname, join } from "node:path";

/** Makes a file, or a folder's list of names, survive a power cut. */
export function syncPath(path: string): void {
  const isFolder = statSync(path).isDirectory();
  // Windows cannot sync a folder.
  if (isFolder && process.platform === "win32") return;
  const descriptor = openSync(path, isFolder ? "r" : "r+");
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** The same for a folder, without holding up a running server. */
export async function syncFolder(path: string): Promise<void> {
  if (process.platform === "win32") return;
  await using folder = await open(path);
  await folder.sync();
}

/** Gives a finished draft its real name, so that the name never stands for half a file. */
export function publishDraft(draft: string, path: string): void {
  syncPath(draft);
  renameSync(draft, path);
  syncPath(dirname(path));
}

export function syncContents(folder: string): void {
  for (const entry of readdirSync(folder, { recursive: true, encoding: "utf8" }))
    syncPath(join(folder, entry));
}
