import { createStore, type StoreApi } from "zustand/vanilla";
import { perAccount } from "#platform/session/account";
import type { QueuedWrite } from "./write-kind";

/** The format is part of the key, so no version of the app overwrites a queue that it cannot read. */
export const writesKey = "writes, format 1";

/** In storage, a write's `error` is named `refusal`. */
type StoredWrite = Omit<QueuedWrite, "error"> & { refusal: QueuedWrite["error"] };

function parse(text: string): QueuedWrite[] {
  return (JSON.parse(text) as StoredWrite[]).map(({ refusal, ...write }) => ({ ...write, error: refusal }));
}

function serialise(writes: QueuedWrite[]): string {
  return JSON.stringify(writes.map(({ error, ...write }): StoredWrite => ({ ...write, refusal: error })));
}

export interface StoredWrites {
  /** Oldest first. It shows only what is safely stored. */
  state: StoreApi<QueuedWrite[]>;
  change(edit: (writes: QueuedWrite[]) => QueuedWrite[]): Promise<void>;
  read(): Promise<QueuedWrite[]>;
}

/** The everyday queue. A change counts only once it is stored, so a report is never shown as saved and then lost. */
export const storedWrites = perAccount(({ storage }): StoredWrites => {
  const state = createStore<QueuedWrite[]>(() => []);
  let lastChange: Promise<unknown> = Promise.resolve();

  // Each change starts from the storage, which another tab of the browser may have added to.
  async function apply(edit: (writes: QueuedWrite[]) => QueuedWrite[]): Promise<void> {
    const before = (await storage.getItem(writesKey)) ?? "[]";
    const after = serialise(edit(parse(before)));
    if (after !== before) await storage.setItem(writesKey, after);
    if (after !== serialise(state.getState())) state.setState(parse(after), true);
  }

  function change(edit: (writes: QueuedWrite[]) => QueuedWrite[]): Promise<void> {
    const done = lastChange.then(() => apply(edit));
    lastChange = done.catch(() => {});
    return done;
  }

  return { state, change, read: () => change((writes) => writes).then(() => state.getState()) };
});
