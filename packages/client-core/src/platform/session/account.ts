import type { QueryClient } from "@tanstack/react-query";
import type { Id, IdKind, UserId } from "@watch/shared/contracts/ids";
import type { TokenPair } from "@watch/shared/contracts/sessions";
import { type Api, createTransport } from "#platform/http/api";
import { authorisedApi, keepTokens } from "#platform/http/authorised-api";
import type { Realtime } from "#platform/live/realtime";
import { openSocket } from "#platform/live/socket";
import type { PhotoStore } from "./photo-store";
import { createQueryClient } from "#platform/query/cache";
import type { Device, KeyValueStore } from "./device";
import type { Credentials } from "./vault";

export interface NewId {
  (): string;
  <Kind extends IdKind>(kind: Kind): Id<Kind>;
}

/** One person on one server. Tokens, cache, queues and socket all hang off it, and end with it. */
export interface Account {
  userId: UserId;
  serverUrl: string;
  api: Api;
  /** For requests that the app does not make itself, such as an image's. */
  accessToken(): string;
  serverNow(): Date;
  /** A random id, typed as the kind that is named. */
  newId: NewId;
  queryClient: QueryClient;
  /** This account's own keys. They are erased on signing out. */
  storage: KeyValueStore;
  photos: PhotoStore;
  live: Realtime;
  /** A hint that trying again may help: the socket connected, the network is back, or the app came to the front. */
  wake(): void;
  onWake(listener: () => void): void;
  close(): void;
  onClose(listener: () => void): void;
}

export const accountKeyPrefix = "account ";

export function storagePrefix({ serverUrl, userId }: Credentials): string {
  return `${accountKeyPrefix}${serverUrl} ${userId} `;
}

export function userIdInKey(key: string): string {
  return key.split(" ")[2] ?? "";
}

export function openAccount(
  device: Device,
  credentials: Credentials,
  on: { renewed(tokens: TokenPair): void; revoked(): void },
): Account {
  const { serverUrl, userId } = credentials;
  const transport = createTransport(serverUrl);
  const tokens = keepTokens(transport, credentials, on);
  const prefix = storagePrefix(credentials);
  const wakeListeners = new Set<() => void>();
  const closeListeners = new Set<() => void>();
  let closed = false;

  return {
    userId,
    serverUrl,
    api: authorisedApi(transport, tokens),
    accessToken: () => tokens.accessToken(),
    serverNow: () => transport.serverNow(),
    newId: (() => device.newId()) as NewId,
    queryClient: createQueryClient(),
    storage: {
      getItem: (key) => device.storage.getItem(prefix + key),
      // A write that was under way must not bring anything back after signing out.
      setItem: (key, value) => (closed ? Promise.resolve() : device.storage.setItem(prefix + key, value)),
      removeItem: (key) => (closed ? Promise.resolve() : device.storage.removeItem(prefix + key)),
    },
    photos: device.photos,
    live: (device.openRealtime ?? openSocket)(serverUrl, tokens),
    wake: () => wakeListeners.forEach((listener) => listener()),
    onWake: (listener) => void wakeListeners.add(listener),
    close: () => {
      closed = true;
      transport.close();
      wakeListeners.clear();
      closeListeners.forEach((listener) => listener());
    },
    onClose: (listener) => void closeListeners.add(listener),
  };
}

/** Makes one of something for each account, on first use: a store, a queue. */
export function perAccount<Part>(create: (account: Account) => Part): (account: Account) => Part {
  const parts = new WeakMap<Account, Part>();
  return (account) => {
    const part = parts.get(account) ?? create(account);
    parts.set(account, part);
    return part;
  };
}
