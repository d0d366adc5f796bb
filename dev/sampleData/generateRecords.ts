import { addDaysToDate } from '@/lib/dates';
import { CATALOG_INGREDIENTS } from '@/lib/ingredients/catalog';
import { clearReminderIfUsedUp, deriveIngredients } from '@/storage/derivedFields';
import { CATEGORIES, SCENT_PREFERENCES } from '@/types/records';
import type { CalendarDate, ProductRecord, Status } from '@/types/records';
import * as fc from 'fast-check';

/** By default, no generated period or review is dated after this day. */
export const GENERATED_TODAY: CalendarDate = '2027-01-20';

const REVIEW_COUNT = 10;
const MAX_PERIOD_DAYS = 60;
const MAX_AGE_DAYS = 1_800;

const HISTORIES: Status[][] = [
  ['wanted', 'in_use', 'used_up'],
  ['wanted', 'in_use', 'stopped'],
  ['in_use', 'stopped', 'in_use'],
  ['in_use', 'stopped', 'in_use', 'used_up'],
];

const CATALOG_NAMES = CATALOG_INGREDIENTS.map(({ inci }) => inci);
const UNKNOWN_NAMES = Array.from(
  { length: 2_000 },
  (_, index) => `Planta ${index.toString(36)} Leaf Extract`,
);

const idArbitrary = fc.uuid({ version: 4 });
const levelArbitrary = fc.constantFrom(0, 0, 0, 0, 0, 0, 1, 1, 2, 3);

const reviewArbitrary = fc.record(
  {
    id: idArbitrary,
    redness: levelArbitrary,
    tightness: levelArbitrary,
    oiliness: levelArbitrary,
    pores: levelArbitrary,
    breakouts: levelArbitrary,
    scent: levelArbitrary,
    scentPreference: fc.constantFrom(null, ...SCENT_PREFERENCES),
    memo: fc.oneof(
      fc.lorem({ maxCount: 30 }),
      fc.constantFrom('', '朝は少しつっぱる。夜はしっとり 🌿'),
    ),
  },
  { noNullPrototype: true },
);

const sampleArbitrary = fc.record({
  productId: idArbitrary,
  name: fc.lorem({ maxCount: 4 }),
  brand: fc.lorem({ maxCount: 1 }),
  category: fc.constantFrom(...CATEGORIES),
  catalogNames: fc.shuffledSubarray(CATALOG_NAMES, { minLength: 18, maxLength: 28 }),
  unknownNames: fc.shuffledSubarray(UNKNOWN_NAMES, { minLength: 3, maxLength: 7 }),
  statuses: fc.constantFrom(...HISTORIES),
  periodIds: fc.tuple(idArbitrary, idArbitrary, idArbitrary, idArbitrary),
  periodDays: fc.integer({ min: REVIEW_COUNT, max: MAX_PERIOD_DAYS }),
  ageDays: fc.nat(MAX_AGE_DAYS),
  reviews: fc.array(reviewArbitrary, { minLength: REVIEW_COUNT, maxLength: REVIEW_COUNT }),
});

function createRecordArbitrary(today: CalendarDate): fc.Arbitrary<ProductRecord> {
  return sampleArbitrary.map(
    ({ productId, name, brand, category, statuses, periodDays, ...sample }) => {
      const firstDate = addDaysToDate(today, -sample.ageDays - statuses.length * periodDays);
      const getDate = (periodIndex: number): CalendarDate =>
        addDaysToDate(firstDate, Math.floor(periodIndex * periodDays));
      const createdAt = new Date(firstDate).toISOString();
      return clearReminderIfUsedUp({
        product: deriveIngredients({
          id: productId,
          name,
          brand,
          category,
          ingredientsRaw: ['Aqua', 'Glycerin', ...sample.catalogNames, ...sample.unknownNames].join(
            ', ',
          ),
          photoUri: null,
          reminderDate: addDaysToDate(firstDate, 365),
          aiFilled: false,
          createdAt,
          updatedAt: createdAt,
        }),
        periods: statuses.map((status, index) => ({
          id: sample.periodIds[index],
          productId,
          status,
          startDate: getDate(index),
          endDate: index === statuses.length - 1 ? null : getDate(index + 1),
        })),
        reviews: sample.reviews.map((review, index) => {
          const date = getDate((index / REVIEW_COUNT) * statuses.length);
          return { ...review, productId, date, createdAt: new Date(date).toISOString() };
        }),
      });
    },
  );
}

/**
 * Each record has 3 or 4 periods, 10 reviews and a label of about 30 ingredients, of which about
 * 5 are not in the catalog. Generating parses the labels, which fills the parser's caches.
 */
export function generateRecords(
  productCount: number,
  seed: number = 1,
  today: CalendarDate = GENERATED_TODAY,
): ProductRecord[] {
  return fc.sample(createRecordArbitrary(today), { numRuns: productCount, seed, unbiased: true });
}
