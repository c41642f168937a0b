import AsyncStorage from "@react-native-async-storage/async-storage";

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/** For caches, queues and choices. Secrets go in `secure-storage`. */
export const storage = AsyncStorage;
