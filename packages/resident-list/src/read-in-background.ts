import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { ReadingOptions } from "./choices";
import { sizes } from "@watch/shared/limits";
import type { ReadList } from "./read-list";
import { ListError } from "./errors";
import type { ReadingOutcome, ReadingTask } from "./resident-list.worker";

export type ListReader = (bytes: Uint8Array, options: ReadingOptions) => Promise<ReadList>;

/** Starting the thread takes longer than reading a list, and each correction of the preview reads it again. */
const IDLE_THREAD_MS = 60_000;
const MEMORY_CHECK_MS = 10;

/**
 * The spreadsheet and encoding libraries can block for a second, which an alert must not wait for.
 * Lists are read on a thread of their own, and one at a time, which bounds the memory that they take.
 */
export function createListReader(): ListReader {
  let previous: Promise<unknown> = Promise.resolve();
  let thread: Worker | undefined;
  let idle: NodeJS.Timeout | undefined;

  function endThread(): void {
    void thread?.terminate();
    thread = undefined;
  }

  async function read(task: ReadingTask): Promise<ReadList> {
    clearTimeout(idle);
    thread ??= new Worker(new URL("./resident-list.worker.js", import.meta.url));
    thread.ref();
    const outcome = await ask(thread, task).catch((error: unknown) => {
      endThread();
      throw error;
    });
    thread.unref();
    idle = setTimeout(endThread, IDLE_THREAD_MS).unref();
    if ("list" in outcome) return outcome.list;
    throw new ListError(outcome.reason, outcome.row);
  }

  return (bytes, options) => {
    const reading = previous.then(() => read({ bytes, options }));
    previous = reading.catch(() => undefined);
    return reading;
  };
}

/** The spreadsheet library has no limits of its own, so the thread is given up when it takes too much. */
async function ask(thread: Worker, task: ReadingTask): Promise<ReadingOutcome> {
  const overuse = new AbortController();
  const mostBytes = process.memoryUsage.rss() + sizes.residentListMemoryBytes;
  const memoryCheck = setInterval(() => {
    if (process.memoryUsage.rss() > mostBytes) overuse.abort();
  }, MEMORY_CHECK_MS);
  const deadline = setTimeout(() => overuse.abort(), sizes.residentListSeconds * 1000);
  // oxlint-disable-next-line unicorn/require-post-message-target-origin
  thread.postMessage(task);
  try {
    return (await once(thread, "message", { signal: overuse.signal }))[0];
  } catch (error) {
    throw overuse.signal.aborted ? new ListError("tooLarge") : error;
  } finally {
    clearInterval(memoryCheck);
    clearTimeout(deadline);
  }
}
