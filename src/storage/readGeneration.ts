import { compareDates } from '@/lib/dates';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { CATEGORIES, STATUSES, type ProductRecord } from '@/types/records';

import type { Dataset } from './dataset';
import { getProductPrefix } from './keys';
import type { SectionReader } from './readSection';
import { parseStoredValue } from './storedValue';

export interface LoadedDataset {
  dataset: Dataset;
  /** The number of stored products that could not be read. They are left in place. */
  unreadableCount: number;
}

function hasRecordShape({ product, periods, reviews }: ProductRecord): boolean {
  const { id, name, ingredientsRaw, createdAt, category } = product;
  return (
    [id, name, ingredientsRaw, createdAt].every((value) => typeof value === 'string') &&
    CATEGORIES.includes(category) &&
    periods.length > 0 &&
    periods.every((period) => STATUSES.includes(period.status)) &&
    reviews.every((review) => typeof review.date === 'string')
  );
}

/** One unreadable key fails the whole batch; it is then isolated and returned as empty text. */
async function readValues(storage: KeyValueStorage, keys: string[]): Promise<(string | null)[]> {
  try {
    return (await storage.multiGet(keys)).map(([, value]) => value);
  } catch {
    const values = await Promise.all(keys.map((key) => storage.getItem(key).catch(() => null)));
    // iOS reports a key as missing once a read of its file has failed.
    return values.map((value) => value ?? '');
  }
}

export async function readGeneration(
  storage: KeyValueStorage,
  generationId: string,
  readSection: SectionReader,
): Promise<LoadedDataset> {
  const keys = await storage.getAllKeys();
  const [rules, settings, analysis] = await Promise.all([
    readSection(generationId, 'rules', keys),
    readSection(generationId, 'settings', keys),
    readSection(generationId, 'analysis', keys),
  ]);
  const productPrefix = getProductPrefix(generationId);
  const productKeys = keys.filter((key) => key.startsWith(productPrefix));
  // After an interrupted removal, iOS lists a key that no longer has a value.
  const texts = (await readValues(storage, productKeys)).filter((text) => text !== null);
  const records = texts
    .map((text) => parseStoredValue(text, hasRecordShape))
    .filter((record) => record !== undefined)
    .sort((first, second) => compareDates(first.product.createdAt, second.product.createdAt));
  return {
    dataset: { records, rules, settings, analysis },
    unreadableCount: texts.length - records.length,
  };
}
