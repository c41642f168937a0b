import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { ListCorrections } from "@watch/shared/contracts/resident-lists";
import { sizes } from "@watch/shared/limits";
import type { ReadList } from "./read-list";
import { tooLarge, ListError } from "./errors";
import type { ReadingOutcome, ReadingTask } from "./worker";

export type ListReader = (bytes: Uint8Array, corrections: ListCorrections) => Promise<ReadList>;

/** Starting the thread takes longer than reading a list, and each correction of the preview reads it again. */
const IDLE_THREAD_MS = 60_000;

/**
 * The spreadsheet and encoding libraries can block for a second, which an alert must not wait for.
 * Lists are read on a thread of their own, and one at a time, which bounds the memory that they take.
 * A bundled program passes the path of its own build of `worker.ts`.
 */
export function createListReader(
  workerFile: string | URL = new URL("worker.ts", import.meta.url),
): ListReader {
  let previous: Promise<unknown> = Promise.resolve();
  let thread: Worker | undefined;
  let idle: NodeJS.Timeout | undefined;

  function endThread(): void {
    void thread?.terminate();
    thread = undefined;
  }

  async function read(task: ReadingTask): Promise<ReadList> {
    clearTimeout(idle);
    thread ??= new Worker(workerFile);
    thread.ref();
    const outcome = await ask(thread, task).catch((error: unknown) => {
      endThread();
      throw error;
    });
    thread.unref();
    idle = setTimeout(endThread, IDLE_THREAD_MS).unref();
    if ("list" in outcome) return outcome.list;
    throw new ListError(outcome.code, outcome.message);
  }

  return (bytes, corrections) => {
    const reading = previous.then(() => read({ bytes, corrections }));
    previous = reading.catch(() => undefined);
    return reading;
  };
}

async function ask(thread: Worker, task: ReadingTask): Promise<ReadingOutcome> {
  const signal = AbortSignal.timeout(sizes.residentListSeconds * 1000);
  // oxlint-disable-next-line unicorn/require-post-message-target-origin
  thread.postMessage(task);
  try {
    return (await once(thread, "message", { signal }))[0];
  } catch (error) {
    throw signal.aborted ? tooLarge() : error;
  }
}
