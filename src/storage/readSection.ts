import type { KeyValueStorage } from '@/services/keyValueStorage';

import { type Dataset, EMPTY_DATASET, type SectionName } from './dataset';
import { getSectionKey } from './keys';
import { parseStoredValue } from './storedValue';

export type SectionReader = <Name extends SectionName>(
  generationId: string,
  sectionName: Name,
  storedKeys: readonly string[],
) => Promise<Dataset[Name]>;

// Values were validated when written, and the schemas are too slow for launch. These checks
// only catch a value that is JSON of another shape, by returning false or throwing.
const SECTION_SHAPE_CHECKS: { [Name in SectionName]: (value: Dataset[Name]) => boolean } = {
  rules: (rules) =>
    rules.every((rule) => typeof rule.name === 'string' && Array.isArray(rule.aliases)),
  settings: (settings) => typeof settings.reminderTime === 'string',
  analysis: (analysis) => analysis === null || typeof analysis.text === 'string',
};

export function createSectionReader(storage: KeyValueStorage): SectionReader {
  // iOS drops a key once a read of its file has failed, so a retry must remember that it existed.
  const listedKeys = new Set<string>();

  return async (generationId, sectionName, storedKeys) => {
    const key = getSectionKey(generationId, sectionName);
    if (storedKeys.includes(key)) listedKeys.add(key);
    if (!listedKeys.has(key)) return EMPTY_DATASET[sectionName];

    const text = (await storage.getItem(key)) ?? '';
    const value = parseStoredValue(text, SECTION_SHAPE_CHECKS[sectionName]);
    // Settings and the analysis can be recreated, so they do not lock the user out of the records.
    if (value === undefined && sectionName === 'rules')
      throw new Error('The value of section rules is invalid');
    return value ?? EMPTY_DATASET[sectionName];
  };
}
