import { existsSync } from "node:fs";
import { readFile, stat } from "node:fs/promises";
import { join } from "node:path";
import { health } from "@watch/shared/contracts/server";
import { differenceInHours, formatDistanceToNow } from "date-fns";
import { streetFilePath } from "#features/map/street-file";
import { lastDailyBackupAt } from "#ops/backups/daily-backups";
import { LOW_DISK_BYTES } from "#ops/monitor/monitor";
import { SECRETS } from "#platform/files/data-folder";
import { freeBytes } from "#platform/files/disk-space";
import { listeningUrl, type Settings } from "#platform/settings";
import { fault, type Finding, note, ok, READ_LOG, tryFetch } from "./finding";

/** A day, and the hour between tries, with some to spare. */
const BACKUP_OVERDUE_HOURS = 26;
const IMPORT_MAP = "Run: sudo neighbourhood-watch import-map REGION.osm.pbf --centre LAT,LNG";

export async function checkServer(settings: Settings): Promise<Finding> {
  const url = listeningUrl(settings);
  const response = await tryFetch(`${url}/health`);
  if (!response)
    return fault(`Nothing answers at ${url}.`, "Start it: sudo systemctl restart neighbourhood-watch");
  if (response.status === 503)
    return fault("It cannot store alerts: its database is down, or its disk is full.", READ_LOG);
  const { data } = health.safeParse(await response.json().catch(() => undefined));
  if (!data)
    return fault(
      `Another program answers at ${url}.`,
      "Stop it, or run setup again with --port and another number.",
    );
  if (data.status === "degraded")
    return fault("It runs, but some notifications are not going out.", READ_LOG);
  return ok("It runs, and can store an alert.");
}

export async function checkMap({ dataDir }: Settings): Promise<Finding> {
  const path = streetFilePath(dataDir);
  if (!existsSync(path)) return note("There is none, so maps show no streets.", IMPORT_MAP);
  const bytes = await readFile(path);
  if (bytes.toString("latin1", 0, 7) !== "PMTiles") return fault(`${path} is damaged.`, IMPORT_MAP);
  return ok(`The street map takes ${(bytes.length / 1e6).toFixed(1)} MB.`);
}

export async function checkDisk({ dataDir }: Settings): Promise<Finding> {
  if (!existsSync(dataDir))
    return fault(`There is no folder ${dataDir}.`, "Start the server, or check DATA_DIR.");
  const free = await freeBytes(dataDir);
  if (free >= LOW_DISK_BYTES) return ok(`${(free / 1e9).toFixed(1)} GB is free.`);
  return fault(
    `Only ${Math.floor(free / 1e6)} MB is free.`,
    "Delete downloads and old copies of backups, or get a larger disk.",
  );
}

export async function checkBackup({ dataDir }: Settings): Promise<Finding> {
  const madeAt = await lastDailyBackupAt(dataDir);
  if (madeAt) {
    const text = `The last one was made ${formatDistanceToNow(madeAt)} ago.`;
    return differenceInHours(new Date(), madeAt) < BACKUP_OVERDUE_HOURS ? ok(text) : fault(text, READ_LOG);
  }
  const secrets = await stat(join(dataDir, SECRETS)).catch(() => undefined);
  if (secrets && differenceInHours(new Date(), secrets.mtime) >= 1)
    return fault("No daily backup has been made.", READ_LOG);
  return note("There is none yet. The first is made some minutes after the server starts.");
}
