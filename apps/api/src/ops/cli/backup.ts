import { statSync } from "node:fs";
import { type BackupJob, createBackup } from "#ops/backups/create-backup";
import { backupSource } from "#ops/backups/daily-backups";
import { restoreBackup } from "#ops/backups/restore-backup";
import type { Settings } from "#platform/settings";
import { createLog } from "#platform/log";
import { returnToOwner } from "./act-as-owner";

function jobFor(settings: Settings, file: string): BackupJob {
  return { ...backupSource(settings), file, progress: (step) => console.log(`${step}…`), log: createLog() };
}

export async function backup(settings: Settings, file: string): Promise<void> {
  await createBackup(jobFor(settings, file), "inside");
  console.log(`Saved ${file} (${Math.ceil(statSync(file).size / 1e5) / 10} MB).`);
  console.log(
    "It holds residents' personal data and the server's secrets. Keep it safe, on another machine.",
  );
}

export async function restore(
  settings: Settings,
  file: string,
  options: { replace: boolean },
): Promise<void> {
  const { madeAt, missingPhotos } = await restoreBackup(jobFor(settings, file), options).finally(() =>
    returnToOwner(settings.dataDir),
  );
  console.log(`Restored the backup of ${madeAt.toUTCString()}. No mail or alert will be sent again.
Everything done since then is undone. Removals of members, deletions of accounts and sign-outs
from after that time must be done again: please tell the coordinators.`);
  if (missingPhotos > 0)
    console.log(`Photos that are neither in this backup nor in DATA_DIR: ${missingPhotos}.`);
}
