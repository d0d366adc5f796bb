import type { KeyValueStorage } from '@/services/keyValueStorage';

/** A write failed but may still be persisted, so nothing that it references may be deleted. */
export class IndeterminateWriteError extends Error {
  override readonly name = 'IndeterminateWriteError';

  constructor(key: string, cause: unknown) {
    super(`The write to key ${key} failed and may be persisted later`, { cause });
  }
}

/** A `value` of null removes `key`. */
export function writeValue(
  storage: KeyValueStorage,
  key: string,
  value: string | null,
): Promise<void> {
  return value === null ? storage.removeItem(key) : storage.setItem(key, value);
}

/** Rolls a failed write back, because iOS keeps it in memory and may persist it later. */
export async function commitValue(
  storage: KeyValueStorage,
  key: string,
  value: string | null,
): Promise<void> {
  const previousValue = await storage.getItem(key);
  try {
    await writeValue(storage, key, value);
  } catch (error) {
    await writeValue(storage, key, previousValue).catch(() => {
      throw new IndeterminateWriteError(key, error);
    });
    throw error;
  }
}
