import type { Acknowledgement, LiveEventName, LiveEvents } from "@watch/shared/contracts/live-events";
import type { StoreApi } from "zustand/vanilla";
import type { Tokens } from "#platform/http/authorised-api";

/** `connecting` is the first try; `reconnecting` follows a failure or a drop. */
export type LiveStatus = "connecting" | "connected" | "reconnecting";

export interface Realtime {
  status: StoreApi<LiveStatus>;
  /** Returns the function that stops listening. */
  on<Name extends LiveEventName>(name: Name, listener: (payload: LiveEvents[Name]) => void): () => void;
  /** Throws `NetworkError` when there is no acknowledgement. Nothing is kept to be sent later. */
  send<Result>(name: string, payload: object): Promise<Acknowledgement<Result>>;
  /** Tells the server something about this connection, and so does nothing without one. */
  signal(name: string, value: boolean): void;
  /** Connects now, without waiting out the backoff. */
  connect(): void;
  close(): void;
}

export type OpenRealtime = (serverUrl: string, tokens: Tokens) => Realtime;
