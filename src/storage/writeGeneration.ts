import { attemptCleanup } from '@/lib/cleanup';
import { splitIntoBatches } from '@/lib/lists';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createId } from './createId';
import { type Dataset, EMPTY_DATASET, type SectionName } from './dataset';
import { getProductKey, getSectionKey } from './keys';
import type { ProgressListener } from './progress';
import { serialiseValue } from './storedValue';

const SECTION_NAMES: SectionName[] = ['rules', 'settings', 'analysis'];
const WRITE_BATCH_SIZE = 50;

/** Writes `dataset` under a new generation id, which nothing references yet, and returns that id. */
export async function writeGeneration(
  storage: KeyValueStorage,
  dataset: Dataset,
  onProgress?: ProgressListener,
): Promise<string> {
  const generationId = createId();
  // `EMPTY_DATASET` needs no key, so deleting all data also works when storage is full.
  const sectionNames = SECTION_NAMES.filter((name) => dataset[name] !== EMPTY_DATASET[name]);
  const entries = [
    ...sectionNames.map((name) => ({
      key: getSectionKey(generationId, name),
      value: dataset[name],
    })),
    ...dataset.records.map((value) => ({
      key: getProductKey(generationId, value.product.id),
      value,
    })),
  ];
  const batches = splitIntoBatches(entries, WRITE_BATCH_SIZE);
  try {
    for (const [index, batch] of batches.entries()) {
      await storage.multiSet(batch.map(({ key, value }) => [key, serialiseValue(value)]));
      onProgress?.((index + 1) / batches.length);
    }
  } catch (error) {
    await attemptCleanup(() => storage.multiRemove(entries.map(({ key }) => key)));
    throw error;
  }
  return generationId;
}
