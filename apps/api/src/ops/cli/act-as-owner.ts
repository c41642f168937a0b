import { statSync } from "node:fs";

/** Under sudo, goes on as the data folder's owner. The server could not read files that root had written. */
export function actAsOwnerOf(dataDir: string): void {
  const owner = statSync(dataDir, { throwIfNoEntry: false });
  if (!owner?.uid || process.getuid?.() !== 0) return;
  process.setgroups?.([]);
  process.setgid?.(owner.gid);
  process.setuid?.(owner.uid);
}
