import type { OpenRealtime } from "#platform/live/realtime";
import type { PhotoStore } from "./photo-store";

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** What the client needs from the phone or the browser that it runs on. */
export interface Device {
  storage: KeyValueStore & { getAllKeys(): Promise<readonly string[]> };
  /** For tokens. It may throw for a while, as the keychain of a locked iPhone does. */
  secureStorage: KeyValueStore;
  /** In a browser, which may clear its storage, the server keeps the refresh token in a cookie. */
  sessionInCookie?: boolean;
  photos: PhotoStore;
  newId(): string;
  /** Socket.IO, unless a test brings the in-process emitter. */
  openRealtime?: OpenRealtime;
}
