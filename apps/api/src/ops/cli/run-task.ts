import { existsSync } from "node:fs";
import { join } from "node:path";
import { sendTask } from "#ops/tasks/task-socket";
import { type TaskName, tasks } from "#ops/tasks/tasks";
import { DataFolderInUse } from "#platform/db/embedded";
import { SECRETS } from "#platform/files/data-folder";
import { OperatorError } from "#platform/operator-error";
import type { Settings } from "#platform/settings";
import { startServer } from "../../server";
import { actAsOwnerOf } from "./act-as-owner";

/** Starts a server on a spare loopback port, with no jobs, so that the change follows the usual rules. */
async function runHere(settings: Settings, name: TaskName, words: string[]): Promise<string> {
  const server = await startServer({ ...settings, host: "127.0.0.1", port: 0 }, { doesJobs: false });
  try {
    return await tasks[name](server.runtime, words);
  } finally {
    await server.stop();
  }
}

/** The embedded database takes one program at a time, so a server that has it open is asked to do the task. */
export async function runTask(settings: Settings, name: TaskName, words: string[]): Promise<void> {
  const { dataDir } = settings;
  if (!existsSync(join(dataDir, SECRETS))) {
    throw new OperatorError(`There is no data in ${dataDir}. Run this with the server's own settings.`);
  }
  actAsOwnerOf(dataDir);
  const result = await runHere(settings, name, words).catch((error: unknown) => {
    if (error instanceof DataFolderInUse) return sendTask(dataDir, name, words);
    throw error;
  });
  console.log(result);
}
