import { readdir, stat, statfs } from "node:fs/promises";
import { join } from "node:path";

export async function freeBytes(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

/** A file that is deleted while this counts, counts as empty. */
export async function usedBytes(folder: string): Promise<number> {
  const paths = await readdir(folder, { recursive: true });
  const files = await Promise.all(paths.map((path) => stat(join(folder, path)).catch(() => null)));
  return files.reduce((sum, file) => sum + (file?.size ?? 0), 0);
}
