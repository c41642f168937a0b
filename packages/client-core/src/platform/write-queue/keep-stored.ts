import type { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import type { Clock } from "#platform/clock";
import type { KeyValueStore } from "#platform/session/device";

interface StorageOptions<State, Stored> {
  storage: KeyValueStore;
  clock: Clock;
  key: string;
  schema: z.ZodType<Stored>;
  toStored: (state: State) => Stored;
  /**
   * Merges what an earlier run stored into the store, which may have changed while it was being read.
   * `awayMs` is the time since it was stored, by the date. It is negative if the clock has been set back.
   */
  restore: (stored: Stored, awayMs: number) => void;
}

/**
 * Saves a store after each change, for state that must work even when the storage is slow or broken.
 * Resolves once the state of an earlier run has been restored.
 */
export async function keepStored<State, Stored>(
  store: StoreApi<State>,
  { storage, clock, key, schema, toStored, restore }: StorageOptions<State, Stored>,
): Promise<void> {
  try {
    const text = await storage.getItem(key).catch(() => storage.getItem(key));
    const { savedAt, state } = JSON.parse(text ?? "") as { savedAt: number; state: unknown };
    restore(schema.parse(state), clock.wallMs() - savedAt);
  } catch {
    // Nothing usable is stored, so the store starts empty.
  }

  let writes = Promise.resolve();
  let latest = "";
  function save(): void {
    const text = JSON.stringify({ savedAt: clock.wallMs(), state: toStored(store.getState()) });
    const write = (): Promise<void> | undefined => (text === latest ? storage.setItem(key, text) : undefined);
    latest = text;
    // A failed write is repeated once. After that, the next change saves everything again.
    writes = writes
      .then(write)
      .catch(write)
      .catch(() => {});
  }
  store.subscribe(save);
  save();
}
