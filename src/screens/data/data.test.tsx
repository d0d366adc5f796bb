import { screen } from '@testing-library/react-native';

import { EMPTY_DATASET } from '@/storage/dataset';
import { POINTER_KEY } from '@/storage/keys';

import {
  type AppOptions,
  buildRecord,
  buildRule,
  createTestServices,
  enterText,
  expectAlert,
  expectHeading,
  expectLabel,
  expectText,
  getButton,
  openTab,
  pressButton,
  readDataset,
  readRecords,
  relaunchApp,
  renderApp,
  type TestServices,
  waitForIdle,
} from '../../../test/support/app';
import {
  addProduct,
  createRecordServices,
  exportContents,
  findKey,
  launchStores,
} from '../../../test/support/recordStores';

const RECORD = buildRecord({ name: 'Rice Toner', reviews: [{}, {}] });

/** Returns a backup from another phone with products named "Imported 1", "Imported 2" and so on. */
async function createBackup(productCount = 1) {
  const services = createRecordServices();
  const stores = await launchStores(services);
  for (let index = 1; index <= productCount; index += 1) {
    await addProduct(stores, { name: `Imported ${index}` });
  }
  const contents = exportContents(stores, services);
  await waitForIdle();
  return contents;
}

async function openSettings(options?: AppOptions) {
  const services = await renderApp({ records: [RECORD], ...options });
  await openTab('Settings');
  return services;
}

async function pickBackup({ backupFiles }: TestServices, contents: string | null) {
  backupFiles.setPickedContents(contents);
  await pressButton('Import backup');
  await pressButton('Choose a file');
}

async function deleteAllData() {
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'delete ');
  await pressButton('Delete everything');
}

function readExportedRecords({ backupFiles }: TestServices) {
  return JSON.parse(backupFiles.sharedFiles[0].contents).records;
}

describe('export', () => {
  it('shares the records and shows the date', async () => {
    const services = await openSettings();
    await pressButton('Export backup');

    expect(readExportedRecords(services)).toEqual([RECORD]);
    expectText('Last export: 20 Jan 2027');
  });

  it('shows a failure and no date', async () => {
    const services = await openSettings();
    services.failingOperations.add('appendText');
    await pressButton('Export backup');

    expectAlert(/^Couldn't export/);
    expectText('Not exported yet');
  });
});

describe('import', () => {
  it('previews both sets of counts and changes nothing on Cancel', async () => {
    const services = await openSettings();
    await pickBackup(services, await createBackup(3));
    expectLabel('Products: 3');
    expectLabel('Products: 1');

    await pressButton('Cancel');

    expect(await readRecords(services)).toEqual([RECORD]);
  });

  it('replaces the data of a free user with more than 10 products', async () => {
    const services = await openSettings();
    await pickBackup(services, await createBackup(12));
    await pressButton('Replace with this backup');

    expectAlert('Backup imported');
    expectText('12 in use · 12 products');
    expect(await readRecords(services)).toHaveLength(12);
  });

  it.each<[string, (contents: string) => string]>([
    ["isn't a Najimi backup", () => '{"notes":[]}'],
    ['is cut short', (contents) => contents.slice(0, -40)],
    [
      'is from a newer Najimi',
      (contents) => contents.replace('"formatVersion":1', '"formatVersion":2'),
    ],
    ['Found in: Imported 1 · category', (contents) => contents.replace('"serum"', '"soup"')],
  ])('reports "%s" and changes nothing', async (expectedCause, corruptBackup) => {
    const services = await openSettings();
    await pickBackup(services, corruptBackup(await createBackup()));

    expectAlert(new RegExp(expectedCause));
    expect(await readRecords(services)).toEqual([RECORD]);
  });

  it('shows no error when the picker is cancelled', async () => {
    await pickBackup(await openSettings(), null);

    expect(getButton('Choose a file')).toBeEnabled();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('changes nothing when the write fails', async () => {
    const services = await openSettings();
    await pickBackup(services, await createBackup());
    services.failingOperations.add('multiSet');
    await pressButton('Replace with this backup');

    expectAlert(/^Couldn't import/);
    expect(await readRecords(services)).toEqual([RECORD]);
  });
});

describe('Delete all data', () => {
  it('needs the typed word', async () => {
    await openSettings();
    await pressButton('Delete all data');
    await enterText('Type DELETE to confirm', 'DELET');

    expect(getButton('Delete everything')).toBeDisabled();
    expectText(/does not cancel a subscription/);
  });

  it('removes records, lists and settings', async () => {
    const services = await openSettings({ rules: [buildRule()], settings: { hasAiConsent: true } });
    await deleteAllData();

    expectHeading('Start your shelf');
    expect(await readDataset(services)).toEqual(EMPTY_DATASET);
  });

  it('keeps the entitlement', async () => {
    const services = await openSettings({ isPremium: true });
    services.billing.outcome = 'unavailable';
    await deleteAllData();
    await relaunchApp(services);
    await openTab('Settings');

    expectText('Active');
  });

  it('changes nothing when the write fails', async () => {
    const services = await openSettings();
    services.failingOperations.add('setItem');
    await deleteAllData();

    expectAlert("Couldn't delete. Your data is unchanged.");
    expect(await readRecords(services)).toEqual([RECORD]);
  });
});

describe('a corrupt product', () => {
  async function launchWithCorruptProduct() {
    const corruptRecord = buildRecord();
    const services = await renderApp({ records: [RECORD, corruptRecord] });
    const key = await findKey(services, corruptRecord.product.id);
    await services.storage.setItem(key, '{"product":');
    await relaunchApp(services);
    return { services, key };
  }

  it('is reported and preserved while the others load', async () => {
    const { services, key } = await launchWithCorruptProduct();

    expectText(/^1 product couldn't be read/);
    expectText('Rice Toner');
    expect(await services.storage.getItem(key)).toBe('{"product":');
  });

  it('does not prevent an export of the others', async () => {
    const { services } = await launchWithCorruptProduct();
    await openTab('Settings');
    await pressButton('Export backup');

    expect(readExportedRecords(services)).toEqual([RECORD]);
  });
});

describe('unreadable storage', () => {
  async function launchWithPointer(pointerText: string) {
    const services = createTestServices();
    await services.storage.setItem(POINTER_KEY, pointerText);
    return renderApp({ services });
  }

  it('shows an error, and the records after Retry', async () => {
    const services = createTestServices();
    services.failingOperations.add('getAllKeys');
    await renderApp({ services, records: [RECORD] });
    expectHeading("Couldn't open your records");

    services.failingOperations.clear();
    await pressButton('Retry');

    expectText('Rice Toner');
  });

  it('is replaced by an import', async () => {
    const services = await launchWithPointer('corrupt');
    await pickBackup(services, await createBackup());
    await pressButton('Replace with this backup');

    expectText('Imported 1');
  });

  it('is replaced by Delete all data', async () => {
    await launchWithPointer('corrupt');
    await deleteAllData();

    expectHeading('Start your shelf');
  });

  it('asks for an update when a newer version wrote it', async () => {
    await launchWithPointer(JSON.stringify({ formatVersion: 2, generationId: 'next' }));

    expectHeading('Najimi needs an update');
  });
});
