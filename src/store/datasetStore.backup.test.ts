import { POINTER_KEY } from '@/storage/keys';

import {
  addProduct,
  createRecordServices,
  exportContents,
  ignoreProgress,
  importPickedBackup,
  launchPopulatedStores,
  launchStores,
  NOW,
  takeSnapshot,
} from '../../test/support/recordStores';

async function stageOwnBackup() {
  const { services, stores } = await launchPopulatedStores();
  await exportContents(stores, services);
  const actions = stores.dataset.getState();
  const photoUris = await services.photos.listPhotos();
  const snapshot = await takeSnapshot(stores, services);
  const staged = await actions.pickBackup(ignoreProgress);
  return { services, stores, actions, photoUris, snapshot, staged };
}

describe('exportBackup', () => {
  it('names the file after the local date', async () => {
    const { services, stores } = await launchPopulatedStores();
    await exportContents(stores, services);
    expect(services.backupFiles.sharedFiles[0].uri).toMatch(/najimi-backup-2027-01-20\.json$/);
  });

  it('embeds the stored records unchanged', async () => {
    const { services, stores } = await launchPopulatedStores();
    const { records } = JSON.parse(await exportContents(stores, services));
    expect(records).toEqual(stores.products.getState().records);
  });

  it('omits the settings that belong to the device', async () => {
    const { services, stores } = await launchPopulatedStores();
    const { settings } = JSON.parse(await exportContents(stores, services));
    expect(settings).toEqual({ reminderTime: '21:30', appearance: 'dark', language: 'system' });
  });

  it('sets lastExportAt', async () => {
    const { services, stores } = await launchPopulatedStores();
    await exportContents(stores, services);
    expect(stores.settings.getState().settings.lastExportAt).toBe(NOW.toISOString());
  });

  it('leaves no file and no lastExportAt when a photo cannot be read', async () => {
    const { services, stores } = await launchPopulatedStores();
    jest.spyOn(services.photos, 'readPhotoBase64').mockRejectedValue(new Error('I/O error'));
    await expect(exportContents(stores, services)).rejects.toThrow('I/O error');
    expect(services.backupFiles.cachedFiles.size).toBe(0);
    expect(stores.settings.getState().settings.lastExportAt).toBeNull();
  });

  it('includes the photo of a product that is deleted during the export', async () => {
    const { services, stores, productId } = await launchPopulatedStores();
    const [contents] = await Promise.all([
      exportContents(stores, services),
      stores.products.getState().deleteProduct(productId),
    ]);
    expect(JSON.parse(contents).photos).toMatchObject([{ productId }]);
  });

  it('writes an importable file when a photo file is missing', async () => {
    const { services, stores } = await launchPopulatedStores();
    services.photos.storedFiles.clear();
    await exportContents(stores, services);
    await importPickedBackup(stores);
    expect(stores.products.getState().records.map(({ product }) => product.photoUri)).toEqual([
      null,
      null,
    ]);
  });
});

describe('pickBackup', () => {
  it('returns null when the picker is cancelled', async () => {
    const { dataset } = await launchStores();
    expect(await dataset.getState().pickBackup(ignoreProgress)).toBeNull();
  });

  it('counts the contents of the file', async () => {
    const { staged } = await stageOwnBackup();
    expect(staged.counts).toEqual({ productCount: 2, reviewCount: 1, ruleCount: 1, photoCount: 1 });
  });
});

describe('importBackup', () => {
  it('keeps the consent and permission state of the device', async () => {
    const { stores, actions, staged } = await stageOwnBackup();
    const deviceSettings = { hasAiConsent: true, notificationsAsked: true };
    await stores.settings.getState().updateSettings(deviceSettings);
    await actions.importBackup(staged, ignoreProgress);
    expect(stores.settings.getState().settings).toMatchObject(deviceSettings);
  });

  it('removes the replaced keys and photos', async () => {
    const { services, stores, actions, staged } = await stageOwnBackup();
    const keys = await services.storage.getAllKeys();
    await actions.importBackup(staged, ignoreProgress);
    expect((await services.storage.getAllKeys()).filter((key) => keys.includes(key))).toEqual([
      POINTER_KEY,
    ]);
    expect(await services.photos.listPhotos()).toEqual([
      stores.products.getState().records[0].product.photoUri,
    ]);
  });

  it('lets a free user import more than the free limit', async () => {
    const services = createRecordServices();
    const premiumStores = await launchStores(services);
    await Promise.all(Array.from({ length: 12 }, () => addProduct(premiumStores)));
    await exportContents(premiumStores, services);
    const stores = await launchStores(services, { isPremium: false });
    await stores.dataset.getState().deleteAllData();
    await importPickedBackup(stores);
    expect(stores.products.getState().records).toHaveLength(12);
  });

  it('keeps staged photos through loadData', async () => {
    const { services, stores, actions, staged, snapshot } = await stageOwnBackup();
    await actions.loadData();
    await actions.importBackup(staged, ignoreProgress);
    expect(await takeSnapshot(stores, services)).toEqual(snapshot);
  });

  it('succeeds on retry after a failed pointer write', async () => {
    const { services, stores, actions, staged, snapshot } = await stageOwnBackup();
    await addProduct(stores);
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await expect(actions.importBackup(staged, ignoreProgress)).rejects.toThrow(POINTER_KEY);
    await actions.importBackup(staged, ignoreProgress);
    expect(await takeSnapshot(await launchStores(services), services)).toEqual(snapshot);
  });

  it('rejects a discarded backup', async () => {
    const { actions, staged } = await stageOwnBackup();
    await actions.discardBackup(staged);
    await expect(actions.importBackup(staged, ignoreProgress)).rejects.toThrow('discarded');
  });
});

describe('discardBackup', () => {
  it('deletes the staged photos', async () => {
    const { services, actions, staged, photoUris } = await stageOwnBackup();
    await actions.discardBackup(staged);
    expect(await services.photos.listPhotos()).toEqual(photoUris);
  });

  it('keeps the photos of an import in progress', async () => {
    const { services, stores, actions, staged, snapshot } = await stageOwnBackup();
    await Promise.all([
      actions.importBackup(staged, ignoreProgress),
      actions.discardBackup(staged),
    ]);
    expect(await takeSnapshot(stores, services)).toEqual(snapshot);
  });
});

it.each([
  ['exportBackup', (actions, _, onProgress) => actions.exportBackup(onProgress)],
  ['pickBackup', (actions, _, onProgress) => actions.pickBackup(onProgress)],
  ['importBackup', (actions, staged, onProgress) => actions.importBackup(staged, onProgress)],
])('%s reports progress that rises to 1', async (_, runAction) => {
  const { actions, staged } = await stageOwnBackup();
  const fractions = [];
  await runAction(actions, staged, (fraction) => fractions.push(fraction));
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});
