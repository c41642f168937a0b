import { parentPort } from "node:worker_threads";
import type { ReadingOptions } from "./choices";
import { readResidentList, type ReadList } from "./read-list";
import { ListError } from "./errors";

export type ReadingTask = { bytes: Uint8Array; options: ReadingOptions };
export type ReadingOutcome = { list: ReadList } | Pick<ListError, "reason" | "row">;

function read({ bytes, options }: ReadingTask): ReadingOutcome {
  try {
    return { list: readResidentList(bytes, options) };
  } catch (error) {
    if (error instanceof ListError) return { reason: error.reason, row: error.row };
    throw error;
  }
}

// A reading that throws ends the thread, and the request hears of that.
parentPort?.on("message", (task: ReadingTask) => {
  // oxlint-disable-next-line unicorn/require-post-message-target-origin
  parentPort?.postMessage(read(task));
});
