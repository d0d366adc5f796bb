import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  createRecordServices,
  importPickedBackup,
  launchStores,
  takeSnapshot,
} from '../support/recordStores';

// Users hold data in this format. Never edit or regenerate these fixtures; add a migration.
function readFixture(fileName, encoding = 'utf8') {
  return readFileSync(join(__dirname, '../fixtures/formatVersion1', fileName), encoding);
}

const EXPECTED_SNAPSHOT = {
  status: 'ready',
  unreadableCount: 0,
  records: [
    {
      product: {
        name: '米ぬか化粧水',
        brand: 'Aoi Lab',
        category: 'toner',
        ingredientsRaw: '水、エタノール、グリセリン',
        ingredients: ['水', 'エタノール', 'グリセリン'],
        reminderDate: '2027-06-30',
        aiFilled: false,
      },
      periods: [
        { status: 'in_use', startDate: '2027-01-01', endDate: '2027-01-10' },
        { status: 'stopped', startDate: '2027-01-11', endDate: null },
      ],
      reviews: [
        {
          date: '2027-01-10',
          redness: 2,
          tightness: 1,
          oiliness: 0,
          pores: 0,
          breakouts: 1,
          scent: 3,
          scentPreference: 'liked',
          memo: '少し赤み。\n"촉촉해요" 🌿',
        },
      ],
      photo: readFixture('photo.jpg', 'base64'),
    },
    {
      product: { name: 'Night Cream', brand: null, reminderDate: null, aiFilled: true },
      periods: [{ status: 'wanted', startDate: '2027-01-15', endDate: null }],
      reviews: [],
      photo: null,
    },
  ],
  rules: [
    { kind: 'watch', name: 'Ethanol', aliases: ['エタノール', '에탄올'], note: 'Stings in winter' },
    { kind: 'good', name: 'Glycerin', aliases: [], note: '' },
  ],
  settings: {
    reminderTime: '21:30',
    appearance: 'dark',
    language: 'ja',
    lastExportAt: '2027-01-20T12:00:00.000Z',
  },
  analysis: { text: 'Redness tends to follow toners.', reviewCount: 3 },
};

it('loads storage written in format version 1', async () => {
  const services = createRecordServices();
  await services.storage.multiSet(Object.entries(JSON.parse(readFixture('storage.json'))));
  services.photos.storedFiles.set(
    'photos/d72ac479-548f-4f10-adbd-728f1aae4794.jpg',
    readFixture('photo.jpg', null),
  );

  const stores = await launchStores(services);

  expect(await takeSnapshot(stores, services)).toMatchObject(EXPECTED_SNAPSHOT);
});

it('imports a backup written in format version 1', async () => {
  const services = createRecordServices();
  services.backupFiles.setPickedContents(readFixture('backup.json'));
  const stores = await launchStores(services);

  await importPickedBackup(stores);

  expect(await takeSnapshot(stores, services)).toMatchObject(EXPECTED_SNAPSHOT);
});
