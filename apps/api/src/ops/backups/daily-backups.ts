import { existsSync } from "node:fs";
import { mkdir, readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { addDays, addHours } from "date-fns";
import { random, range } from "es-toolkit";
import type { Logger } from "pino";
import type { Settings } from "#platform/settings";
import { type BackupJob, createBackup, WORK_FOLDER_PREFIX } from "./create-backup";

type Source = Pick<BackupJob, "dataDir" | "databaseUrl">;

const DAYS_KEPT = 7;
const CHECK_EVERY_MS = 3_600_000;
/** Soon enough for a server that is only ever on briefly, without slowing its start. */
const FIRST_CHECK_MS = 300_000;
/** Matches the server's own backups. Other files in the folder are the operator's, and are never deleted. */
const DATED_NAME = /^(?:daily|replaced)-(\d{4}-\d{2}-\d{2})/;

export function backupsFolder(dataDir: string): string {
  return join(dataDir, "backups");
}

export function backupSource({ dataDir, database }: Settings): Source {
  return { dataDir, databaseUrl: database.kind === "postgres" ? database.url : undefined };
}

export async function lastDailyBackupAt(dataDir: string): Promise<Date | undefined> {
  const folder = backupsFolder(dataDir);
  const names = existsSync(folder) ? await readdir(folder) : [];
  const last = names
    .filter((name) => /^daily-.*\.tar$/.test(name))
    .toSorted()
    .at(-1);
  return last === undefined ? undefined : (await stat(join(folder, last))).mtime;
}

async function hasExpired(folder: string, name: string, now: Date): Promise<boolean> {
  if (name.startsWith(WORK_FOLDER_PREFIX)) return addHours((await stat(join(folder, name))).mtime, 12) < now;
  const day = DATED_NAME.exec(name)?.[1];
  return day !== undefined && addDays(new Date(day), DAYS_KEPT) <= now;
}

function dailyName(day: Date): string {
  return `daily-${day.toISOString().slice(0, 10)}.tar`;
}

/** Makes today's backup unless it exists, and only then deletes those that are a week old. */
export async function keepDailyBackups(source: Source, now: Date, log: Logger): Promise<void> {
  const folder = backupsFolder(source.dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const file = join(folder, dailyName(now));
  if (!existsSync(file)) {
    await createBackup({ ...source, file, progress: () => {}, log }, "beside");
    log.info({ file }, "daily backup made");
  }
  const names = await readdir(folder);
  // With no other from this week, the clock may have jumped ahead, and would find every backup old.
  if (!range(1, DAYS_KEPT + 1).some((days) => names.includes(dailyName(addDays(now, -days))))) return;
  for (const name of names) {
    if (await hasExpired(folder, name, now)) await rm(join(folder, name), { recursive: true });
  }
}

/** Returns the function that stops them. */
export function startDailyBackups(
  source: Source,
  log: Logger,
  onFailure: (error: unknown) => void,
): () => Promise<void> {
  let round = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;
  const checkIn = (ms: number): void => {
    // At random, so that servers that started together do not make the same backup at once.
    timer = setTimeout(check, ms + random(FIRST_CHECK_MS));
  };
  function check(): void {
    checkIn(CHECK_EVERY_MS);
    round = round
      .then(() => keepDailyBackups(source, new Date(), log))
      .catch((error: unknown) => {
        log.error({ err: error }, "daily backup failed; trying again in an hour");
        onFailure(error);
      });
  }
  checkIn(FIRST_CHECK_MS);
  return () => {
    clearTimeout(timer);
    return round;
  };
}
