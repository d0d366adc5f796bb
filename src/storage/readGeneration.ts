import { compareDates } from '@/lib/dates';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { CATEGORIES, STATUSES, type ProductRecord } from '@/types/records';

import { type Dataset, EMPTY_DATASET, type SectionName } from './dataset';
import { getProductPrefix, getSectionKey } from './keys';

export interface LoadedDataset {
  dataset: Dataset;
  /** The number of stored products that could not be read. They are left in place. */
  unreadableCount: number;
}

// Values were validated when written, and the schemas are too slow for launch. These checks
// only catch a value that is JSON of another shape, by returning false or throwing.
const SECTION_SHAPE_CHECKS: { [Name in SectionName]: (value: Dataset[Name]) => boolean } = {
  rules: (rules) =>
    rules.every((rule) => typeof rule.name === 'string' && Array.isArray(rule.aliases)),
  settings: (settings) => typeof settings.reminderTime === 'string',
  analysis: (analysis) => analysis === null || typeof analysis.text === 'string',
};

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

function parseRecord(text: string): ProductRecord | null {
  try {
    const record: ProductRecord = JSON.parse(text);
    return hasRecordShape(record) ? record : null;
  } catch {
    return null;
  }
}

async function readSection<Name extends SectionName>(
  storage: KeyValueStorage,
  generationId: string,
  sectionName: Name,
): Promise<Dataset[Name]> {
  const text = await storage.getItem(getSectionKey(generationId, sectionName));
  if (text === null) return EMPTY_DATASET[sectionName];
  const value: Dataset[Name] = JSON.parse(text);
  if (!SECTION_SHAPE_CHECKS[sectionName](value)) {
    throw new Error(`The value of section ${sectionName} has an invalid shape`);
  }
  return value;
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
): Promise<LoadedDataset> {
  const [keys, rules, settings, analysis] = await Promise.all([
    storage.getAllKeys(),
    readSection(storage, generationId, 'rules'),
    readSection(storage, generationId, 'settings'),
    readSection(storage, generationId, 'analysis'),
  ]);
  const productPrefix = getProductPrefix(generationId);
  const productKeys = keys.filter((key) => key.startsWith(productPrefix));
  // After an interrupted removal, iOS lists a key that no longer has a value.
  const texts = (await readValues(storage, productKeys)).filter((text) => text !== null);
  const records = texts
    .map(parseRecord)
    .filter((record) => record !== null)
    .sort((first, second) => compareDates(first.product.createdAt, second.product.createdAt));
  return {
    dataset: { records, rules, settings, analysis },
    unreadableCount: texts.length - records.length,
  };
}
