import type { KeyValueStorage } from '@/services/keyValueStorage';
import { EMPTY_DATASET, type Dataset } from '@/storage/dataset';
import { FORMAT_VERSION } from '@/storage/formatVersion';
import { POINTER_KEY } from '@/storage/keys';
import { createRepository } from '@/storage/repository';
import type { CalendarDate } from '@/types/records';

import type { DevOptions } from './devOptions';
import {
  buildGeneratedDataset,
  buildLimitDataset,
  buildLongNameDataset,
  buildSampleDataset,
} from './sampleData/datasets';

type Scenario = NonNullable<DevOptions['scenario']>;

const DATASET_BUILDERS: Record<Scenario, (today: CalendarDate) => Dataset> = {
  empty: () => EMPTY_DATASET,
  sample: buildSampleDataset,
  limit: buildLimitDataset,
  longNames: buildLongNameDataset,
  generated20: (today) => buildGeneratedDataset(20, today),
  generated200: (today) => buildGeneratedDataset(200, today),
  generated2000: (today) => buildGeneratedDataset(2_000, today),
  corruptProduct: buildSampleDataset,
  unreadable: buildSampleDataset,
  newerVersion: buildSampleDataset,
};

export async function loadScenario(
  scenario: Scenario,
  storage: KeyValueStorage,
  today: CalendarDate,
): Promise<void> {
  const dataset = DATASET_BUILDERS[scenario](today);
  await createRepository(storage).replaceDataset(dataset);

  if (scenario === 'unreadable') await storage.setItem(POINTER_KEY, '{');
  if (scenario === 'newerVersion') {
    await storage.setItem(POINTER_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION + 1 }));
  }
  if (scenario === 'corruptProduct') {
    const productKey = (await storage.getAllKeys()).find((key) =>
      key.endsWith(dataset.records[0].product.id),
    );
    if (productKey) await storage.setItem(productKey, '{');
  }
}
