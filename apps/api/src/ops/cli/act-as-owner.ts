// The server could not read files that root had written.
import { spawnSync } from "node:child_process";
import { type Stats, statSync } from "node:fs";

function ownerUnderSudo(dataDir: string): Stats | undefined {
  const owner = statSync(dataDir, { throwIfNoEntry: false });
  return owner?.uid && process.getuid?.() === 0 ? owner : undefined;
}

/** Under sudo, goes on as the data folder's owner. */
export function actAsOwnerOf(dataDir: string): void {
  const owner = ownerUnderSudo(dataDir);
  if (!owner) return;
  // The current folder is often root's own.
  process.chdir(dataDir);
  process.setgroups?.([]);
  process.setgid?.(owner.gid);
  process.setuid?.(owner.uid);
}

/** For work that has to stay root, because only root can read what it was given. */
export function returnToOwner(dataDir: string): void {
  const owner = ownerUnderSudo(dataDir);
  if (owner) spawnSync("chown", ["-hR", `${owner.uid}:${owner.gid}`, `${dataDir}/`], { stdio: "inherit" });
}
