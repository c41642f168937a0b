import { type KeyValueStorage, storage } from "./storage";

/** A browser has no keychain. Its storage is private to our origin. */
export const secureStorage: KeyValueStorage = {
  getItem: (key) => storage.getItem(`secure/${key}`),
  setItem: (key, value) => storage.setItem(`secure/${key}`, value),
  removeItem: (key) => storage.removeItem(`secure/${key}`),
};
