import { existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { openEmbeddedPostgres } from "@watch/embedded-postgres/open";
import { databaseFolder, emptyDatabaseCache } from "@watch/embedded-postgres/paths";
import { extract } from "tar";

/** Saves a server's first start the seconds that it takes to make an embedded database. For tests under Bun. */
export async function placeEmptyDatabase(dataDir: string): Promise<void> {
  // Opening a database in memory also writes the cached empty one.
  if (!existsSync(emptyDatabaseCache)) {
    await (await openEmbeddedPostgres({ dataDir: null, onBackgroundError: console.error })).close();
  }
  const folder = databaseFolder(dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await extract({ file: emptyDatabaseCache, cwd: folder, preserveOwner: false });
}
