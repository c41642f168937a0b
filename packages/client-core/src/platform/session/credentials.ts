import { ids } from "@watch/shared/contracts/ids";
import { tokenPair } from "@watch/shared/contracts/sessions";
import { z } from "zod";
import type { KeyValueStore } from "./device";

const sessionKey = "session";

const credentials = tokenPair.extend({ serverUrl: z.string(), userId: ids.user, hasProfile: z.boolean() });
export type Credentials = z.output<typeof credentials>;

const storedSessions = z.object({
  credentials: credentials.nullable(),
  /** Sessions that were signed out of with no connection, and that their server has not revoked yet. */
  toRevoke: z.array(credentials.pick({ serverUrl: true, refreshToken: true })),
});
export type StoredSessions = z.output<typeof storedSessions>;

export interface CredentialStore {
  read(): Promise<StoredSessions>;
  /** Starts from what is stored, which another tab of the browser may have changed. */
  change(edit: (stored: StoredSessions) => Partial<StoredSessions>): Promise<StoredSessions>;
}

const empty: StoredSessions = { credentials: null, toRevoke: [] };

/** A storage error says nothing about who is signed in, so it is tried again. */
async function untilItWorks<Result>(attempt: () => Promise<Result>, delayMs: number = 50): Promise<Result> {
  try {
    return await attempt();
  } catch {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return untilItWorks(attempt, Math.min(delayMs * 2, 2000));
  }
}

function parse(stored: string | null): StoredSessions {
  try {
    return storedSessions.parse(JSON.parse(stored ?? ""));
  } catch {
    return empty;
  }
}

export function openCredentialStore(store: KeyValueStore): CredentialStore {
  let lastChange = Promise.resolve(empty);

  function change(edit: (stored: StoredSessions) => Partial<StoredSessions>): Promise<StoredSessions> {
    async function apply(): Promise<StoredSessions> {
      const before = parse(await store.getItem(sessionKey));
      const after = { ...before, ...edit(before) };
      if (JSON.stringify(after) !== JSON.stringify(before))
        await store.setItem(sessionKey, JSON.stringify(after));
      return after;
    }
    lastChange = lastChange.then(() => untilItWorks(apply));
    return lastChange;
  }

  return { change, read: () => change(() => ({})) };
}

/** Removes the stored session, unless another has replaced it, and notes that its server must be told. */
export function withSessionEnded(
  stored: StoredSessions,
  { serverUrl, refreshToken }: Credentials,
): StoredSessions {
  return {
    credentials: stored.credentials?.refreshToken === refreshToken ? null : stored.credentials,
    toRevoke: [
      ...stored.toRevoke.filter((other) => other.refreshToken !== refreshToken),
      { serverUrl, refreshToken },
    ],
  };
}
