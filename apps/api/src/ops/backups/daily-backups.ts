import { existsSync } from "node:fs";
import { mkdir, readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { addDays, addHours } from "date-fns";
import type { Logger } from "pino";
import { createBackup, WORK_FOLDER_PREFIX } from "./create-backup";

const DAYS_KEPT = 7;
const CHECK_EVERY_MS = 3_600_000;
/** Soon enough for a server that is only ever on briefly, without slowing its start. */
const FIRST_CHECK_MS = 300_000;
/** Matches the server's own backups. Other files in the folder are the operator's, and are never deleted. */
const DATED_NAME = /^(?:daily|replaced)-(\d{4}-\d{2}-\d{2})/;

export function backupsFolder(dataDir: string): string {
  return join(dataDir, "backups");
}

async function hasExpired(folder: string, name: string, now: Date): Promise<boolean> {
  if (name.startsWith(WORK_FOLDER_PREFIX)) return addHours((await stat(join(folder, name))).mtime, 12) < now;
  const day = DATED_NAME.exec(name)?.[1];
  return day !== undefined && addDays(new Date(day), DAYS_KEPT) <= now;
}

/** Makes today's backup unless it exists, and only then deletes those that are a week old. */
export async function keepDailyBackups(dataDir: string, now: Date, log: Logger): Promise<void> {
  const folder = backupsFolder(dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const file = join(folder, `daily-${now.toISOString().slice(0, 10)}.tar`);
  if (!existsSync(file)) {
    await createBackup({ dataDir, databaseUrl: undefined, file, progress: () => {}, log }, "beside");
    log.info({ file }, "daily backup made");
  }
  for (const name of await readdir(folder)) {
    if (await hasExpired(folder, name, now)) await rm(join(folder, name), { recursive: true });
  }
}

/** Returns the function that stops them. */
export function startDailyBackups(dataDir: string, log: Logger): () => Promise<void> {
  let round = Promise.resolve();
  const check = (): void => {
    round = round
      .then(() => keepDailyBackups(dataDir, new Date(), log))
      .catch((error: unknown) => log.error({ err: error }, "daily backup failed; trying again in an hour"));
  };
  const timers = [setTimeout(check, FIRST_CHECK_MS), setInterval(check, CHECK_EVERY_MS)];
  return () => {
    timers.forEach((timer) => clearTimeout(timer));
    return round;
  };
}
