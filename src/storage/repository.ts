import { attemptCleanup } from '@/lib/cleanup';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { ProductRecord } from '@/types/records';

import { commitValue, IndeterminateWriteError, writeValue } from './commitValue';
import { createId } from './createId';
import type { Dataset, SectionName } from './dataset';
import { filterStaleKeys, getProductKey, getSectionKey, isDataKey, POINTER_KEY } from './keys';
import { parsePointer, serialisePointer } from './pointer';
import type { ProgressListener } from './progress';
import { type LoadedDataset, readGeneration } from './readGeneration';
import { createSectionReader } from './readSection';
import { serialiseValue } from './storedValue';
import { writeGeneration } from './writeGeneration';

/** Each write takes effect through a single key. Callers serialise calls with a write queue. */
export interface Repository {
  /** Rejects if storage is unreadable. Only `replaceDataset` can write after that. */
  loadDataset(): Promise<LoadedDataset>;
  saveRecord(record: ProductRecord): Promise<void>;
  deleteRecord(productId: string): Promise<void>;
  saveSection<Name extends SectionName>(sectionName: Name, value: Dataset[Name]): Promise<void>;
  replaceDataset(dataset: Dataset, onProgress?: ProgressListener): Promise<void>;
  removeStaleGenerations(): Promise<void>;
}

export function createRepository(storage: KeyValueStorage): Repository {
  const readSection = createSectionReader(storage);
  let loadedGenerationId: string | null = null;
  /** The last known value of the pointer key; undefined if it has never been read. */
  let pointerText: string | null | undefined;

  function getGenerationId(): string {
    if (loadedGenerationId === null) throw new Error('No generation is loaded');
    return loadedGenerationId;
  }

  async function switchPointer(generationId: string): Promise<void> {
    const previousText = pointerText;
    const nextText = serialisePointer(generationId);
    try {
      await storage.setItem(POINTER_KEY, nextText);
    } catch (error) {
      if (previousText !== undefined) {
        await attemptCleanup(() => writeValue(storage, POINTER_KEY, previousText));
      }
      throw new IndeterminateWriteError(POINTER_KEY, error);
    }
    pointerText = nextText;
  }

  async function createFirstGeneration(): Promise<string> {
    if ((await storage.getAllKeys()).some(isDataKey)) {
      throw new Error(`Data keys exist but key ${POINTER_KEY} does not`);
    }
    const generationId = createId();
    await switchPointer(generationId);
    return generationId;
  }

  return {
    async loadDataset() {
      loadedGenerationId = null;
      pointerText = await storage.getItem(POINTER_KEY);
      const generationId =
        pointerText === null ? await createFirstGeneration() : parsePointer(pointerText);
      const loadedDataset = await readGeneration(storage, generationId, readSection);
      loadedGenerationId = generationId;
      return loadedDataset;
    },

    async saveRecord(record) {
      const key = getProductKey(getGenerationId(), record.product.id);
      await commitValue(storage, key, serialiseValue(record));
    },

    async deleteRecord(productId) {
      await commitValue(storage, getProductKey(getGenerationId(), productId), null);
    },

    async saveSection(sectionName, value) {
      const key = getSectionKey(getGenerationId(), sectionName);
      await commitValue(storage, key, serialiseValue(value));
    },

    async replaceDataset(dataset, onProgress) {
      const generationId = await writeGeneration(storage, dataset, onProgress);
      await switchPointer(generationId);
      loadedGenerationId = generationId;
    },

    async removeStaleGenerations() {
      await storage.multiRemove(filterStaleKeys(await storage.getAllKeys(), getGenerationId()));
    },
  };
}
