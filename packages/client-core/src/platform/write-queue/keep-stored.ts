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
  /** Applies this tab's change to what is stored, which another tab of the browser may have added to. */
  merge?: (stored: Stored, before: Stored | undefined, after: Stored) => Stored;
}

/**
 * Saves a store after each change, for state that must work even when the storage is slow or broken.
 * Resolves once the state of an earlier run has been restored.
 */
export async function keepStored<State, Stored>(
  store: StoreApi<State>,
  { storage, clock, key, schema, toStored, restore, merge }: StorageOptions<State, Stored>,
): Promise<void> {
  async function read(): Promise<{ savedAt: number; state: Stored } | undefined> {
    try {
      const text = await storage.getItem(key).catch(() => storage.getItem(key));
      const { savedAt, state } = JSON.parse(text ?? "") as { savedAt: number; state: unknown };
      return { savedAt, state: schema.parse(state) };
    } catch {
      // Nothing usable is stored.
      return undefined;
    }
  }

  const earlier = await read();
  if (earlier) restore(earlier.state, clock.wallMs() - earlier.savedAt);

  let writes = Promise.resolve();
  let saved = earlier?.state;
  let saves = 0;
  function save(): void {
    const [turn, savedAt, own] = [++saves, clock.wallMs(), toStored(store.getState())];
    async function write(): Promise<void> {
      if (turn !== saves) return;
      const stored = merge && (await read());
      const state = stored ? merge(stored.state, saved, own) : own;
      await storage.setItem(key, JSON.stringify({ savedAt, state }));
      saved = own;
    }
    // A failed write is repeated once. After that, the next change saves everything again.
    writes = writes
      .then(write)
      .catch(write)
      .catch(() => {});
  }
  store.subscribe(save);
  save();
}
