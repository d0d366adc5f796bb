import { EMPTY_DATASET } from '@/storage/dataset';
import { POINTER_KEY } from '@/storage/keys';

import { getDataset } from './contentStores';
import {
  addProduct,
  createPhotoChange,
  createRecordServices,
  exportContents,
  findKey,
  importPickedBackup,
  launchPopulatedStores,
  launchStores,
  takeSnapshot,
} from '../../test/support/recordStores';

function listProductNames(stores) {
  return stores.products.getState().records.map(({ product }) => product.name);
}

describe('loadData', () => {
  it('is ready and empty on a fresh install', async () => {
    const services = createRecordServices();
    const snapshot = await takeSnapshot(await launchStores(services), services);
    expect(snapshot).toEqual({ ...EMPTY_DATASET, status: 'ready', unreadableCount: 0 });
  });

  it('recovers on retry after a failed read', async () => {
    const { services } = await launchPopulatedStores();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('locked'));
    const stores = await launchStores(services);
    expect(stores.dataset.getState().status).toBe('unreadable');
    await stores.dataset.getState().loadData();
    expect(listProductNames(stores)).toEqual(['Rice Toner', 'Night Cream']);
  });

  it.each(['settings', 'analysis'])(
    'loads the products when %s is corrupt',
    async (sectionName) => {
      const { services } = await launchPopulatedStores();
      await services.storage.setItem(await findKey(services, sectionName), '{');
      expect(listProductNames(await launchStores(services))).toEqual(['Rice Toner', 'Night Cream']);
    },
  );

  it('stays unreadable on retry when a failed read dropped the rules key', async () => {
    const { services } = await launchPopulatedStores();
    const rulesKey = await findKey(services, 'rules');
    await services.storage.setItem(rulesKey, '{');
    const stores = await launchStores(services);
    await services.storage.removeItem(rulesKey);
    await stores.dataset.getState().loadData();
    expect(stores.dataset.getState().status).toBe('unreadable');
  });

  it('deletes a photo that no record references', async () => {
    const { services } = await launchPopulatedStores();
    const photoUris = await services.photos.listPhotos();
    await services.photos.writePhotoBase64('AQ==');
    await launchStores(services);
    expect(await services.photos.listPhotos()).toEqual(photoUris);
  });
});

describe.each([
  ['a corrupt pointer', 'unreadable', ({ storage }) => storage.setItem(POINTER_KEY, '{')],
  ['a missing pointer', 'unreadable', ({ storage }) => storage.removeItem(POINTER_KEY)],
  [
    'corrupt rules',
    'unreadable',
    async (services) => services.storage.setItem(await findKey(services, 'rules'), '{}'),
  ],
  [
    'a newer format',
    'newerVersion',
    ({ storage }) => storage.setItem(POINTER_KEY, '{"formatVersion":2}'),
  ],
])('with %s', (_, expectedStatus, damageStorage) => {
  async function launchDamagedStores() {
    const { services, stores } = await launchPopulatedStores();
    await exportContents(stores, services);
    const snapshot = await takeSnapshot(stores, services);
    await damageStorage(services);
    const keys = await services.storage.getAllKeys();
    return { services, snapshot, keys, stores: await launchStores(services) };
  }

  it(`reports ${expectedStatus}`, async () => {
    const { stores } = await launchDamagedStores();
    expect(stores.dataset.getState().status).toBe(expectedStatus);
  });

  it('preserves every key and photo', async () => {
    const { services, keys } = await launchDamagedStores();
    expect(await services.storage.getAllKeys()).toEqual(keys);
    expect(await services.photos.listPhotos()).toHaveLength(1);
  });

  it('rejects an edit', async () => {
    const { stores } = await launchDamagedStores();
    await expect(addProduct(stores)).rejects.toThrow('No generation is loaded');
  });

  it('rejects an export', async () => {
    const { stores, services } = await launchDamagedStores();
    await expect(exportContents(stores, services)).rejects.toThrow(expectedStatus);
  });

  it('recovers through an import', async () => {
    const { stores, services, snapshot } = await launchDamagedStores();
    await importPickedBackup(stores);
    expect(await takeSnapshot(stores, services)).toEqual(snapshot);
  });

  it('recovers through deleteAllData', async () => {
    const { stores, services } = await launchDamagedStores();
    await stores.dataset.getState().deleteAllData();
    await addProduct(stores, { name: 'New' });
    expect(listProductNames(await launchStores(services))).toEqual(['New']);
  });
});

describe.each(['{"product":{"na', 'null', '{"product":{}}'])(
  'with a product stored as %s',
  (text) => {
    async function launchWithCorruptProduct() {
      const { services, productId } = await launchPopulatedStores();
      const key = await findKey(services, productId);
      await services.storage.setItem(key, text);
      return { services, key, stores: await launchStores(services) };
    }

    it('reports it and loads the other product', async () => {
      const { stores } = await launchWithCorruptProduct();
      expect(stores.products.getState().unreadableCount).toBe(1);
      expect(listProductNames(stores)).toEqual(['Night Cream']);
    });

    it('preserves its value and photo', async () => {
      const { services, key } = await launchWithCorruptProduct();
      expect(await services.storage.getItem(key)).toBe(text);
      expect(await services.photos.listPhotos()).toHaveLength(1);
    });

    it('exports the other product', async () => {
      const { services, stores } = await launchWithCorruptProduct();
      const { records } = JSON.parse(await exportContents(stores, services));
      expect(records).toMatchObject([{ product: { name: 'Night Cream' } }]);
    });
  },
);

describe('deleteAllData', () => {
  it('resets every store, including AI consent', async () => {
    const { stores } = await launchPopulatedStores();
    await stores.settings.getState().updateSettings({ hasAiConsent: true });
    await stores.dataset.getState().deleteAllData();
    expect(getDataset(stores)).toEqual(EMPTY_DATASET);
  });

  it('leaves only the pointer and the entitlement in storage', async () => {
    const { services, stores } = await launchPopulatedStores();
    await services.storage.setItem('najimi:entitlement', '{}');
    await stores.dataset.getState().deleteAllData();
    expect(await services.storage.getAllKeys()).toEqual([POINTER_KEY, 'najimi:entitlement']);
  });

  it('deletes photos, drafts and cached exports', async () => {
    const { services, stores } = await launchPopulatedStores();
    const { photos, backupFiles } = services;
    await exportContents(stores, services);
    await createPhotoChange(services);
    await stores.dataset.getState().deleteAllData();
    expect([...photos.storedFiles, ...photos.draftFiles, ...backupFiles.cachedFiles]).toEqual([]);
  });
});
