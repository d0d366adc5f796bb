import AsyncStorage from '@react-native-async-storage/async-storage';

import { splitIntoBatches } from '@/lib/lists';

type StoredEntry = readonly [key: string, value: string | null];

/** The part of AsyncStorage that the app uses. Batches may be empty and are not atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<StoredEntry[]>;
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** `AsyncStorage.multiGet` takes time quadratic in the number of keys of one call. */
const READ_BATCH_SIZE = 250;

export function createDeviceStorage(): KeyValueStorage {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
    getAllKeys: () => AsyncStorage.getAllKeys(),

    async multiGet(keys) {
      const entries: StoredEntry[] = [];
      for (const batch of splitIntoBatches(keys, READ_BATCH_SIZE)) {
        entries.push(...(await AsyncStorage.multiGet(batch)));
      }
      return entries;
    },

    // AsyncStorage throws on an empty batch.
    async multiSet(entries) {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },

    async multiRemove(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
