import * as fc from 'fast-check';

import { addDaysToDate } from '@/lib/dates';
import { ASPECTS, CATEGORIES, RULE_KINDS, SCENT_PREFERENCES, STATUSES } from '@/types/records';
import { APPEARANCES, LANGUAGE_SETTINGS } from '@/types/settings';

import {
  addProduct,
  createRecordServices,
  exportContents,
  importPickedBackup,
  launchPopulatedStores,
  launchStores,
  takeSnapshot,
} from '../support/recordStores';

const TEXT_UNITS = [
  '化粧水',
  'ｴﾀﾉｰﾙ',
  '・',
  '수분 크림',
  '👩🏽‍🔬',
  '🌿',
  '"',
  '\\',
  '/',
  ',',
  '\n',
  '\r\n',
  '\0',
  '\u2028',
  '\uFEFF',
  '\uD83C',
];

const textUnit = fc.oneof(
  fc.constantFrom(...TEXT_UNITS),
  fc.string({ unit: 'binary', maxLength: 4 }),
);
const text = fc.array(textUnit, { maxLength: 10 }).map((units) => units.join(''));
const name = fc.tuple(fc.constantFrom('A', '水', '물', '🧴'), text).map((parts) => parts.join(''));
const date = fc.nat(2000).map((dayCount) => addDaysToDate('2023-01-01', dayCount));

const periods = fc
  .array(fc.record({ status: fc.constantFrom(...STATUSES), date }), { minLength: 1, maxLength: 4 })
  .map((changes) => {
    const dates = changes.map((change) => change.date).sort();
    return changes.map(({ status }, index) => ({
      status,
      startDate: dates[index],
      endDate: dates[index + 1] ?? null,
    }));
  });

const review = fc.record({
  date,
  ...Object.fromEntries(ASPECTS.map((aspect) => [aspect, fc.nat(3)])),
  scentPreference: fc.constantFrom(null, ...SCENT_PREFERENCES),
  memo: text,
});

const product = fc.record({
  input: fc.record({
    name,
    brand: text,
    category: fc.constantFrom(...CATEGORIES),
    ingredientsRaw: text,
    reminderDate: fc.option(date),
    aiFilled: fc.boolean(),
  }),
  photoBytes: fc.option(fc.uint8Array({ minLength: 1, maxLength: 200, size: 'max' })),
  periods,
  reviews: fc.array(review, { maxLength: 3 }),
});

const rule = fc.record({
  kind: fc.constantFrom(...RULE_KINDS),
  name,
  aliases: fc.array(text, { maxLength: 3 }),
  note: text,
});

const userData = fc.record({
  products: fc.array(product, { maxLength: 5 }),
  rules: fc.array(rule, { maxLength: 3 }),
  settings: fc.record({
    reminderTime: fc.constantFrom('00:00', '09:00', '23:59'),
    appearance: fc.constantFrom(...APPEARANCES),
    language: fc.constantFrom(...LANGUAGE_SETTINGS),
  }),
  analysis: fc.option(fc.record({ text, reviewCount: fc.nat(500) })),
});

async function enterUserData(
  stores,
  services,
  { products, rules = [], settings = {}, analysis = null },
) {
  for (const { input, photoBytes, periods, reviews = [] } of products) {
    services.photos.draftFiles.set('draft', photoBytes);
    const photo = photoBytes ? { kind: 'replace', draftUri: 'draft' } : { kind: 'keep' };
    const productId = await addProduct(stores, { ...input, photo }, periods);
    for (const review of reviews) await stores.products.getState().saveReview(productId, review);
  }
  for (const rule of rules) await stores.rules.getState().saveRule(rule);
  await stores.settings.getState().updateSettings(settings);
  if (analysis) await stores.analysis.getState().saveAnalysis(analysis);
}

/** Moves `data` to a second phone, which already holds other records, and relaunches there. */
async function expectEqualAfterRoundTrip(data) {
  const services = createRecordServices();
  const stores = await launchStores(services);
  await enterUserData(stores, services, data);
  const target = await launchPopulatedStores();
  target.services.backupFiles.setPickedContents(await exportContents(stores, services));

  await importPickedBackup(target.stores);

  const expectedSnapshot = await takeSnapshot(stores, services);
  expect(await takeSnapshot(target.stores, target.services)).toEqual(expectedSnapshot);
  expect(await takeSnapshot(await launchStores(target.services), target.services)).toEqual(
    expectedSnapshot,
  );
}

it('returns equal data, text and photos after export and import', async () => {
  await fc.assert(fc.asyncProperty(userData, expectEqualAfterRoundTrip), { seed: 1, numRuns: 100 });
});

it('returns an empty dataset', async () => {
  await expectEqualAfterRoundTrip({ products: [] });
});

it('returns records that span several batches', async () => {
  await expectEqualAfterRoundTrip({ products: Array(120).fill({}) });
});

it('returns photos that span several chunks', async () => {
  const photoBytes = Uint8Array.from({ length: 400_000 }, (_, index) => index % 251);
  await expectEqualAfterRoundTrip({
    products: [{ photoBytes }, { photoBytes: photoBytes.slice(1) }],
  });
});
