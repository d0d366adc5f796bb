import type { KeyValueStorage } from '@/services/keyValueStorage';
import { countUtf8Bytes } from '@/storage/storedValue';

import type { StandInOptions } from './operationHook';

/** The database size that plugins/withAsyncStorageSize.ts sets. */
const ANDROID_TOTAL_BYTES = 256 * 1024 * 1024;
const ANDROID_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

interface MemoryStorageOptions extends StandInOptions {
  maxTotalBytes?: number;
}

export interface MemoryStorage extends KeyValueStorage {
  /** Simulates the end of the process: failed writes that were not persisted since are lost. */
  restartProcess(): void;
}

/**
 * AsyncStorage with the faults of both platforms. Android: the total size is limited, and an
 * oversized value is written but cannot be read. iOS: batches are not atomic, and a write that
 * `onOperation` fails stays readable and is persisted by the next write that succeeds.
 */
export function createMemoryStorage({
  maxTotalBytes = ANDROID_TOTAL_BYTES,
  onOperation,
}: MemoryStorageOptions = {}): MemoryStorage {
  const entries = new Map<string, { value: string; byteCount: number }>();
  /** The persisted value of each key whose latest write failed. */
  const persistedValues = new Map<string, string | null>();
  let totalBytes = 0;

  function readValue(key: string): string | null {
    const entry = entries.get(key);
    if (entry && entry.byteCount > ANDROID_READABLE_VALUE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key ${key}`);
    }
    return entry?.value ?? null;
  }

  function applyValue(key: string, value: string | null): void {
    const byteCount = countUtf8Bytes(value ?? '');
    const nextTotalBytes = totalBytes - (entries.get(key)?.byteCount ?? 0) + byteCount;
    if (nextTotalBytes > maxTotalBytes) {
      throw new Error(`database or disk is full: maxTotalBytes ${maxTotalBytes}`);
    }
    totalBytes = nextTotalBytes;
    if (value === null) entries.delete(key);
    else entries.set(key, { value, byteCount });
  }

  function writeValue(operationName: string, key: string, value: string | null): void {
    const previousValue = entries.get(key)?.value ?? null;
    applyValue(key, value);
    if (!persistedValues.has(key)) persistedValues.set(key, previousValue);
    onOperation?.(operationName);
    persistedValues.clear();
  }

  return {
    async getItem(key) {
      onOperation?.('getItem');
      return readValue(key);
    },
    async getAllKeys() {
      onOperation?.('getAllKeys');
      return [...entries.keys()];
    },
    async multiGet(keys) {
      onOperation?.('multiGet');
      return keys.map((key) => [key, readValue(key)]);
    },
    setItem: async (key, value) => writeValue('setItem', key, value),
    removeItem: async (key) => writeValue('removeItem', key, null),
    multiSet: async (batch) => batch.forEach(([key, value]) => writeValue('multiSet', key, value)),
    multiRemove: async (keys) => keys.forEach((key) => writeValue('multiRemove', key, null)),
    restartProcess() {
      persistedValues.forEach((value, key) => applyValue(key, value));
      persistedValues.clear();
    },
  };
}
