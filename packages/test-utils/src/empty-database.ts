import { existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { emptyDatabaseCache } from "@watch/api/platform/bundled-files";
import { databaseFolder, openEmbeddedPools } from "@watch/api/platform/db/embedded/embedded-pools";
import { createLog } from "@watch/api/platform/log";
import { extract } from "tar";

/** Saves a server's first start the seconds that it takes to make an embedded database. For tests under Bun. */
export async function placeEmptyDatabase(dataDir: string): Promise<void> {
  // The first database in memory leaves the empty one behind.
  if (!existsSync(emptyDatabaseCache)) await (await openEmbeddedPools(null, createLog())).close();
  const folder = databaseFolder(dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await extract({ file: emptyDatabaseCache, cwd: folder, preserveOwner: false });
}
