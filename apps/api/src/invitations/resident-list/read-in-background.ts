import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { ListCorrections } from "@watch/shared/contracts/resident-lists";
import { sizes } from "@watch/shared/rules/limits";
import { bundledFiles } from "../../bundled-files";
import type { ReadList } from "./read-list";
import { tooLarge, UnreadableList } from "./unreadable";
import type { ReadingOutcome, ReadingTask } from "./worker";

export type ListReader = (bytes: Uint8Array, corrections: ListCorrections) => Promise<ReadList>;

/**
 * The spreadsheet and encoding libraries can block for a second, which an alert must not wait for.
 * Lists are read on a thread of their own, and one at a time, which bounds the memory that they take.
 */
export function createListReader(): ListReader {
  let previous: Promise<unknown> = Promise.resolve();
  return (bytes, corrections) => {
    const reading = previous.then(() => readOnThread({ bytes, corrections }));
    previous = reading.catch(() => undefined);
    return reading;
  };
}

async function readOnThread(task: ReadingTask): Promise<ReadList> {
  const worker = new Worker(bundledFiles.residentListWorker, { workerData: task });
  const signal = AbortSignal.timeout(sizes.residentListSeconds * 1000);
  try {
    const outcome: ReadingOutcome = (await once(worker, "message", { signal }))[0];
    if ("list" in outcome) return outcome.list;
    throw new UnreadableList(outcome.code, outcome.message);
  } catch (error) {
    throw signal.aborted ? tooLarge() : error;
  } finally {
    await worker.terminate();
  }
}
