import { tokenPair } from "@watch/shared/contracts/sessions";
import { z } from "zod";
import type { KeyValueStore } from "./device";
import { vaultKey } from "./vault-glance";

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
  /** Starts from what is stored, which another tab of the browser may have changed. */
  change(edit: (stored: VaultContents) => Partial<VaultContents>): Promise<VaultContents>;
}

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

function parse(stored: string | null): VaultContents {
  try {
    return vaultContents.parse(JSON.parse(stored ?? ""));
  } catch {
    return empty;
  }
}

export function openVault(store: KeyValueStore): Vault {
  let lastChange = Promise.resolve(empty);

  function change(edit: (stored: VaultContents) => Partial<VaultContents>): Promise<VaultContents> {
    async function apply(): Promise<VaultContents> {
      const before = parse(await store.getItem(vaultKey));
      const after = { ...before, ...edit(before) };
      if (JSON.stringify(after) !== JSON.stringify(before))
        await store.setItem(vaultKey, JSON.stringify(after));
      return after;
    }
    lastChange = lastChange.then(() => untilItWorks(apply));
    return lastChange;
  }

  return { change, read: () => change(() => ({})) };
}

/** Takes the session out of the vault, unless another has replaced it, and notes that its server must be told. */
export function withSessionEnded(
  stored: VaultContents,
  { serverUrl, refreshToken }: Credentials,
): VaultContents {
  return {
    credentials: stored.credentials?.refreshToken === refreshToken ? null : stored.credentials,
    toRevoke: [
      ...stored.toRevoke.filter((other) => other.refreshToken !== refreshToken),
      { serverUrl, refreshToken },
    ],
  };
}
