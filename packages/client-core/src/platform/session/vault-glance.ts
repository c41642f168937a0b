import type { KeyValueStore } from "./device";
import type { VaultContents } from "./vault";

export const vaultKey = "session";

/** A guess for the first thing on screen, which loads no schema. Only `openVault` says who is signed in. */
export function expectsSignedInApp(store: KeyValueStore): Promise<boolean> {
  return store
    .getItem(vaultKey)
    .then((stored) => (JSON.parse(stored ?? "") as VaultContents).credentials?.hasProfile === true)
    .catch(() => false);
}
