import { readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { copyLiveFolder } from "@watch/durable-files/copy-live-folder";
import { EmbeddedPostgresError } from "./errors";

const ATTEMPTS = 10;
const WRITE_AHEAD_LOG = "pg_wal";

/**
 * Copies the database's folder without pausing the process that is using it.
 * With the write-ahead log copied last, the copy recovers as if from a power cut. That holds
 * unless a checkpoint, which rewrites the control file, trimmed the log meanwhile.
 */
export async function snapshotFolder(folder: string, copy: string): Promise<void> {
  const readControlFile = (): Promise<Buffer> => readFile(join(folder, "global", "pg_control"));
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const before = await readControlFile();
    await copyLiveFolder(folder, copy, [WRITE_AHEAD_LOG]);
    await copyLiveFolder(join(folder, WRITE_AHEAD_LOG), join(copy, WRITE_AHEAD_LOG));
    if (before.equals(await readControlFile())) return;
    await rm(copy, { recursive: true });
  }
  throw new EmbeddedPostgresError(
    "The database is changing too fast to copy. Try again at a quieter moment.",
  );
}
