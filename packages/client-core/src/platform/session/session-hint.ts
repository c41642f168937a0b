import type { KeyValueStore } from "./device";

export const sessionKey = "session";

/** A quick guess for the first paint, which loads no schema. Only the credential store says who is signed in. */
export function expectsSignedInApp(store: KeyValueStore): Promise<boolean> {
  return store
    .getItem(sessionKey)
    .then((stored) => JSON.parse(stored ?? "").credentials?.hasProfile === true)
    .catch(() => false);
}
