import type { Account } from "#platform/session/account";

/** One sort of write that can wait for a connection. Its payload is stored as JSON. */
export interface WriteKind<Payload = unknown> {
  /** Stored on the phone, so it must never change. A payload of another shape needs another name. */
  name: string;
  /** The id of what it creates or changes. Writes with the same subject never overtake each other. */
  subjectOf(payload: Payload): string;
  /** Sends it, and caches the response. It runs again if a response is lost, which must be harmless. */
  send(account: Account, payload: Payload): Promise<void>;
  /** Clears away what was kept for it, once it is sent or discarded. */
  release?(account: Account, payload: Payload): Promise<void>;
}

export interface QueuedWrite<Payload = unknown> {
  id: string;
  kind: string;
  payload: Payload;
  queuedAt: string;
  /** Why the server rejected it. Null while it is pending. */
  error: string | null;
}
