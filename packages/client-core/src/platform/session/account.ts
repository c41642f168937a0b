import type { QueryClient } from "@tanstack/react-query";
import type { Id, IdKind, UserId } from "@watch/shared/contracts/ids";
import type { Api } from "#platform/http/api";
import type { Realtime } from "#platform/live/realtime";
import type { PhotoStore } from "./photo-store";
import type { KeyValueStore } from "./device";
import type { Credentials } from "./credentials";

interface NewId {
  (): string;
  <Kind extends IdKind>(kind: Kind): Id<Kind>;
}

/** One person on one server. It owns their tokens, cache, queues and socket, which end when it closes. */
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
  /** The server has ended the session. The account closes next, so this is the last chance to store something. */
  onRevoked(listener: () => void): void;
  close(): void;
  onClose(listener: () => void): void;
}

/** Something that runs for as long as the account is open, such as a listener for live events. */
export type AccountPart = (account: Account) => unknown;

export const accountKeyPrefix = "account ";

export function storagePrefix({ serverUrl, userId }: Credentials): string {
  return `${accountKeyPrefix}${serverUrl} ${userId} `;
}

export function userIdInKey(key: string): UserId {
  return key.split(" ")[2] as UserId;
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
