import { existsSync } from "node:fs";
import { mkdir, readFile, rename } from "node:fs/promises";
import { join } from "node:path";
import type pg from "pg";
import { extract } from "tar";
import { OperatorError } from "../cli/operator-error";
import { databaseFolder, openEmbeddedPools } from "../db/embedded/embedded-pools";
import { lockDataFolder } from "../db/embedded/folder-lock";
import { refuseNewerFormat, withMigrationLock } from "../db/migrate";
import { APPLICATION_NAME, openPostgresPools, type Pools } from "../db/pools";
import { copyLiveFolder } from "../files/copy-live-folder";
import { publishDraft, syncContents } from "../files/sync-path";
import { type BackupJob, inWorkFolder } from "./create-backup";
import { backupsFolder } from "./daily-backups";
import { listTables } from "./dump-tables";
import { loadTables } from "./load-tables";
import { MANIFEST, type Manifest, manifestSchema, PHOTOS, SECRETS } from "./manifest";
import { silenceRestoredWork } from "./silence";

const HOLDS_DATA =
  "already holds data, and nothing has been changed. To replace it with the backup, add --replace.";

async function unpack(file: string, work: string): Promise<Manifest> {
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
  try {
    await extract({
      file,
      cwd: work,
      strict: true,
      preserveOwner: false,
      filter: (_path, entry) => "type" in entry && (entry.type === "File" || entry.type === "Directory"),
    });
    return manifestSchema.parse(JSON.parse(await readFile(join(work, MANIFEST), "utf8")));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "ENOSPC") throw error;
    throw new OperatorError(`${file} is not a whole Neighbourhood Watch backup. Nothing has been changed.`);
  }
}

async function refuseBusyPostgres(client: pg.ClientBase, replace: boolean): Promise<void> {
  const servers = await client.query(
    `select 1 from pg_stat_activity
     where datname = current_database() and application_name ^@ $1 and pid <> pg_backend_pid()`,
    [APPLICATION_NAME],
  );
  if (servers.rowCount) {
    throw new OperatorError("A server is using this database. Stop every server first, then restore.");
  }
  if (!replace && (await listTables(client)).length > 0)
    throw new OperatorError(`The database ${HOLDS_DATA}`);
}

/** Keeps what a restore replaces for a week, beside the daily backups. */
async function setAside(dataDir: string, names: string[]): Promise<void> {
  const folder = join(backupsFolder(dataDir), `replaced-${new Date().toISOString().replaceAll(":", "")}`);
  for (const name of names.filter((each) => existsSync(join(dataDir, each)))) {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await rename(join(dataDir, name), join(folder, name));
  }
}

/** The data in place is not touched until the whole backup has loaded. Returns when the backup was made. */
export async function restoreBackup(job: BackupJob, { replace }: { replace: boolean }): Promise<Date> {
  const { dataDir, databaseUrl, file, progress, log } = job;
  const unlock = await lockDataFolder(dataDir);
  return inWorkFolder(dataDir, async (work) => {
    if (!databaseUrl && !replace && existsSync(databaseFolder(dataDir))) {
      throw new OperatorError(`${dataDir} ${HOLDS_DATA}`);
    }
    progress("Reading the backup");
    const manifest = await unpack(file, work);
    refuseNewerFormat(manifest.format, "backup");

    // The embedded database is built afresh, since the one in place may be the reason for the restore.
    const target: Pools = databaseUrl
      ? openPostgresPools(databaseUrl, log)
      : await openEmbeddedPools(work, log);
    try {
      await withMigrationLock(target.pool, async (client) => {
        if (databaseUrl) await refuseBusyPostgres(client, replace);
        await client.query("begin");
        await loadTables(client, manifest, work, progress);
        await silenceRestoredWork(client);
        await client.query("commit");
      });
    } finally {
      await target.close();
    }

    if (existsSync(join(work, PHOTOS))) {
      progress("Restoring photos");
      // Copied, because the photo folder may be a mount that several servers share.
      await copyLiveFolder(join(work, PHOTOS), join(dataDir, PHOTOS));
      syncContents(join(dataDir, PHOTOS));
    }
    await setAside(dataDir, databaseUrl ? [SECRETS] : [SECRETS, "database"]);
    publishDraft(join(work, SECRETS), join(dataDir, SECRETS));
    if (!databaseUrl) publishDraft(databaseFolder(work), databaseFolder(dataDir));
    return new Date(manifest.madeAt);
  }).finally(unlock);
}
