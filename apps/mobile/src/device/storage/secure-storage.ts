import * as SecureStore from "expo-secure-store";
import type { KeyValueStorage } from "./storage";

// The default cannot be read while an iPhone is locked, which is when alerts arrive.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The keychain refuses keys with anything but letters, digits, ".", "-" and "_". */
function keychainKey(key: string): string {
  return key.replaceAll(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(keychainKey(key), options),
  setItem: (key, value) => SecureStore.setItemAsync(keychainKey(key), value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(keychainKey(key), options),
};
