import { getDataset } from '@/store/contentStores';
import {
  createRecordStores,
  type RecordServices,
  type RecordStores,
} from '@/store/createRecordStores';
import type { ProductInput, ReviewInput } from '@/store/productStore';
import type { RuleInput } from '@/store/ruleStore';
import type { Period } from '@/types/records';

import { buildPeriod } from './builders';
import { createFakeClock } from '../../dev/standIns/fakeClock';
import { createMemoryBackupFiles } from '../../dev/standIns/memoryBackupFiles';
import { createMemoryPhotos } from '../../dev/standIns/memoryPhotos';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import type { StandInOptions } from '../../dev/standIns/operationHook';

/** Noon on 2027-01-20 in the local time zone. */
export const NOW = new Date(2027, 0, 20, 12);

export function createRecordServices(options: StandInOptions = {}) {
  return {
    storage: createMemoryStorage(options),
    photos: createMemoryPhotos(options),
    backupFiles: createMemoryBackupFiles(options),
    clock: createFakeClock(NOW),
  };
}

/** Starts the record stores as an app launch does. Call it again with `services` to relaunch. */
export async function launchStores(
  services: RecordServices = createRecordServices(),
  { isPremium = true } = {},
) {
  const stores = createRecordStores(services, () => isPremium);
  await stores.dataset.getState().loadData();
  return stores;
}

export function buildProductInput(overrides: Partial<ProductInput> = {}): ProductInput {
  return {
    name: 'Test Serum',
    brand: '',
    category: 'serum',
    ingredientsRaw: 'Water, Glycerin',
    reminderDate: null,
    aiFilled: false,
    photo: { kind: 'keep' },
    ...overrides,
  };
}

export function buildReviewInput(overrides: Partial<ReviewInput> = {}): ReviewInput {
  const levels = { redness: 1, tightness: 0, oiliness: 2, pores: 0, breakouts: 1, scent: 0 };
  return { date: '2027-01-10', ...levels, scentPreference: null, memo: '', ...overrides };
}

export function buildRuleInput(overrides: Partial<RuleInput> = {}): RuleInput {
  return { kind: 'watch', name: 'Ethanol', aliases: [], note: '', ...overrides };
}

export async function createPhotoChange({ photos }: RecordServices, sourceUri = 'file:///a.heic') {
  return { kind: 'replace', draftUri: await photos.createDraftPhoto(sourceUri) } as const;
}

/** Returns the id of the new product. */
export async function addProduct(
  stores: RecordStores,
  overrides: Partial<ProductInput> = {},
  periods: Period[] = [buildPeriod('in_use', '2027-01-01')],
) {
  const record = await stores.products
    .getState()
    .createProduct(buildProductInput(overrides), periods);
  return record.product.id;
}

/** Fills every store through its actions, and returns the id of a reviewed product with a photo. */
async function populateStores(stores: RecordStores, services: RecordServices) {
  const productId = await addProduct(stores, {
    name: 'Rice Toner',
    photo: await createPhotoChange(services),
  });
  await addProduct(stores, { name: 'Night Cream' });
  await stores.products.getState().saveReview(productId, buildReviewInput({ memo: 'しっとり 🌿' }));
  await stores.rules.getState().saveRule(buildRuleInput({ aliases: ['エタノール'] }));
  await stores.settings.getState().updateSettings({ reminderTime: '21:30', appearance: 'dark' });
  await stores.analysis.getState().saveAnalysis({ text: 'Tends to be dry.', reviewCount: 3 });
  return productId;
}

export async function launchPopulatedStores(options: StandInOptions = {}) {
  const services = createRecordServices(options);
  const stores = await launchStores(services);
  return { services, stores, productId: await populateStores(stores, services) };
}

export function ignoreProgress() {}

export async function exportContents(
  stores: RecordStores,
  { backupFiles }: ReturnType<typeof createRecordServices>,
) {
  await stores.dataset.getState().exportBackup(ignoreProgress);
  return backupFiles.sharedFiles.at(-1)!.contents;
}

export async function importPickedBackup(stores: RecordStores) {
  const { pickBackup, importBackup, discardBackup } = stores.dataset.getState();
  const staged = (await pickBackup(ignoreProgress))!;
  try {
    await importBackup(staged, ignoreProgress);
  } finally {
    await discardBackup(staged);
  }
}

/** Returns the dataset with each `photoUri`, which an import changes, replaced by its contents. */
export async function takeSnapshot(stores: RecordStores, { photos }: RecordServices) {
  const dataset = getDataset(stores);
  const records = await Promise.all(
    dataset.records.map(async ({ product: { photoUri, ...product }, periods, reviews }) => {
      const photo = photoUri && ((await photos.readPhotoBase64(photoUri)) ?? 'missing file');
      return { product, periods, reviews, photo };
    }),
  );
  records.sort((first, second) => first.product.id.localeCompare(second.product.id));
  const { status } = stores.dataset.getState();
  return {
    ...dataset,
    records,
    status,
    unreadableCount: stores.products.getState().unreadableCount,
  };
}

export async function findKey({ storage }: RecordServices, suffix: string) {
  return (await storage.getAllKeys()).find((key) => key.endsWith(suffix))!;
}
