import { on } from "node:events";
import { type MessagePort, parentPort } from "node:worker_threads";
import type { ListCorrections } from "@watch/shared/contracts/resident-lists";
import { readResidentList, type ReadList } from "./read-list";
import { ListError } from "./errors";

export type ReadingTask = { bytes: Uint8Array; corrections: ListCorrections };
export type ReadingOutcome = { list: ReadList } | Pick<ListError, "code" | "message">;

async function read({ bytes, corrections }: ReadingTask): Promise<ReadingOutcome> {
  try {
    return { list: await readResidentList(bytes, corrections) };
  } catch (error) {
    if (error instanceof ListError) return { code: error.code, message: error.message };
    throw error;
  }
}

// A reading that throws ends the thread, and the request hears of that.
for await (const [task] of on(parentPort as MessagePort, "message")) {
  // oxlint-disable-next-line unicorn/require-post-message-target-origin
  parentPort?.postMessage(await read(task));
}
