import { tokenPair } from "@watch/shared/contracts/auth";
import { z } from "zod";
import type { KeyValueStore } from "./device";

const credentials = tokenPair.extend({ serverUrl: z.string(), userId: z.string(), hasProfile: z.boolean() });
export type Credentials = z.output<typeof credentials>;

const vaultContents = z.object({
  credentials: credentials.nullable(),
  /** Sessions that were signed out of with no connection, and that their server has yet to hear of. */
  toRevoke: z.array(credentials.pick({ serverUrl: true, refreshToken: true })),
});
export type VaultContents = z.output<typeof vaultContents>;

export interface Vault {
  read(): Promise<VaultContents>;
  write(contents: VaultContents): Promise<void>;
}

const key = "session";
const empty: VaultContents = { credentials: null, toRevoke: [] };

/** A storage error says nothing about who is signed in, so the only safe answer to one is to try again. */
async function untilItWorks<Result>(attempt: () => Promise<Result>, delayMs: number = 50): Promise<Result> {
  try {
    return await attempt();
  } catch {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return untilItWorks(attempt, Math.min(delayMs * 2, 2000));
  }
}

export function openVault(store: KeyValueStore): Vault {
  let writes = Promise.resolve();
  return {
    async read() {
      const stored = await untilItWorks(() => store.getItem(key));
      try {
        return vaultContents.parse(JSON.parse(stored ?? ""));
      } catch {
        return empty;
      }
    },
    write(contents) {
      writes = writes.then(() => untilItWorks(() => store.setItem(key, JSON.stringify(contents))));
      return writes;
    },
  };
}
