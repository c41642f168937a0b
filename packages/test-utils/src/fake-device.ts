import { randomUUID } from "node:crypto";
import type { PhotoStore } from "@watch/client-core/platform/session/photo-store";
import type { Device } from "@watch/client-core/platform/session/device";
import type { Person } from "./people";

export type MemoryStore = Device["storage"] & { entries: Map<string, string> };

export function memoryStore(): MemoryStore {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
  };
}

/** Takes a picked photo by its `data:` or `blob:` address. */
function memoryPhotos(): PhotoStore {
  const kept = new Map<string, Blob>();
  return {
    keep: async (name, uri) => void kept.set(name, await (await fetch(uri)).blob()),
    uriOf: async (name) => (kept.has(name) ? name : null),
    formPart: async (name) => kept.get(name) ?? null,
    remove: async (name) => void kept.delete(name),
    names: async () => [...kept.keys()],
  };
}

/** What the app keeps in secure storage, under the key `session`, for someone who is signed in. */
export function storedSession({ id, serverUrl, accessToken, refreshToken }: Person): string {
  return JSON.stringify({
    credentials: { serverUrl, userId: id, accessToken, refreshToken, hasProfile: true },
    toRevoke: [],
  });
}

/** A phone's storage, in memory. Start a second session on the same one to restart the app. */
export function fakeDevice(
  signedInAs?: Person,
): Device & { storage: MemoryStore; secureStorage: MemoryStore } {
  const secureStorage = memoryStore();
  if (signedInAs) secureStorage.entries.set("session", storedSession(signedInAs));
  return { storage: memoryStore(), secureStorage, photos: memoryPhotos(), newId: randomUUID };
}
