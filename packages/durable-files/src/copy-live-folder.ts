import { constants, copyFile, link, mkdir, readdir } from "node:fs/promises";
import { join } from "node:path";

function unlessGone(error: NodeJS.ErrnoException): never[] {
  if (error.code !== "ENOENT") throw error;
  return [];
}

/** Copies a folder that is in use, in name order. What is deleted meanwhile is left out. */
export async function copyLiveFolder(from: string, to: string, except: string[] = []): Promise<void> {
  await mkdir(to, { recursive: true, mode: 0o700 });
  const entries = await readdir(from, { withFileTypes: true }).catch(unlessGone);
  for (const entry of entries.toSorted((a, b) => (a.name < b.name ? -1 : 1))) {
    if (except.includes(entry.name)) continue;
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    if (entry.isDirectory()) await copyLiveFolder(source, target);
    else await copyFile(source, target, constants.COPYFILE_FICLONE).catch(unlessGone);
  }
}

/** For a folder of files that never change. On the same disk, the copy takes no space. */
export async function linkLiveFolder(from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true, mode: 0o700 });
  for (const name of await readdir(from).catch(unlessGone)) {
    const [source, target] = [join(from, name), join(to, name)];
    await link(source, target)
      .catch(() => copyFile(source, target))
      .catch(unlessGone);
  }
}
