import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createRepository } from '@/storage/repository';
import { createWriteQueue } from '@/storage/writeQueue';

import { createAnalysisStore } from './analysisStore';
import type { ContentStores } from './contentStores';
import { createDatasetStore, type DatasetState } from './datasetStore';
import { createProductStore } from './productStore';
import type { RecordStoreContext } from './recordStoreContext';
import { createRuleStore } from './ruleStore';
import { createSettingsStore } from './settingsStore';

export interface RecordServices extends Pick<
  RecordStoreContext,
  'clock' | 'photos' | 'backupFiles'
> {
  storage: KeyValueStorage;
}

export interface RecordStores extends ContentStores {
  dataset: StoreApi<DatasetState>;
}

/** The stores are empty, and reject edits, until `dataset.loadData` succeeds. */
export function createRecordStores(
  { storage, clock, photos, backupFiles }: RecordServices,
  isPremium: () => boolean,
): RecordStores {
  const context: RecordStoreContext = {
    repository: createRepository(storage),
    enqueueTask: createWriteQueue(),
    clock,
    photos,
    backupFiles,
    isPremium,
  };
  const contentStores: ContentStores = {
    products: createProductStore(context),
    rules: createRuleStore(context),
    settings: createSettingsStore(context),
    analysis: createAnalysisStore(context),
  };
  return { ...contentStores, dataset: createDatasetStore(context, contentStores) };
}
