import type { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "#platform/session/device";
import type { Clock } from "./clock";

interface Keeping<State> {
  storage: KeyValueStore;
  clock: Clock;
  key: string;
  schema: z.ZodType<State>;
  /**
   * Merges what an earlier run stored with what has happened while it was being read.
   * `awayMs` is negative if the clock has been set back, and then the real time away is unknown.
   */
  restore: (stored: State, awayMs: number) => Partial<State>;
  toStored?: (state: State) => State;
}

/** Keeps a store on the phone without ever making it wait. Resolves once the stored copy has been read. */
export async function keepStored<State extends object>(
  store: StoreApi<State>,
  { storage, clock, key, schema, restore, toStored = (state) => state }: Keeping<State>,
): Promise<void> {
  try {
    const text = await storage.getItem(key).catch(() => storage.getItem(key));
    const { savedAt, state } = JSON.parse(text ?? "") as { savedAt: number; state: unknown };
    store.setState(restore(schema.parse(state), clock.wallMs() - savedAt));
  } catch {
    // Nothing usable is stored, and an alert must still be able to leave.
  }

  let writes = Promise.resolve();
  let latest = "";
  function save(state: State): void {
    const text = JSON.stringify({ savedAt: clock.wallMs(), state: toStored(state) });
    const write = (): Promise<void> | undefined => (text === latest ? storage.setItem(key, text) : undefined);
    latest = text;
    writes = writes
      .then(write)
      .catch(write)
      .catch(() => {});
  }
  store.subscribe(save);
  save(store.getState());
}
