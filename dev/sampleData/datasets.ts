import { addDaysToDate, toLocalInstant } from '@/lib/dates';
import { MAX_BRAND_LENGTH, MAX_PRODUCT_NAME_LENGTH } from '@/lib/limits';
import { buildLevels } from '@/lib/reviews';
import { createId } from '@/storage/createId';
import { EMPTY_DATASET, type Dataset } from '@/storage/dataset';
import { deriveIngredients, deriveRuleKeys } from '@/storage/derivedFields';
import type {
  CalendarDate,
  IngredientRule,
  ProductRecord,
  RuleKind,
  Timestamp,
} from '@/types/records';

import { generateRecords } from './generateRecords';
import { SAMPLE_PRODUCTS, type SampleProduct } from './products';

const SAMPLE_RULES: [kind: RuleKind, name: string, note?: string][] = [
  ['watch', 'Ethanol', 'Stings when it is near the top of the list.'],
  ['watch', 'Fragrance'],
  ['watch', 'Fragrance mix I', 'Positive on my patch test.'],
  ['watch', 'Methylisothiazolinone'],
  ['good', 'Niacinamide'],
  ['good', 'Ceramides'],
  ['good', 'Squalane'],
];

function buildRules(): IngredientRule[] {
  return SAMPLE_RULES.map(([kind, name, note = '']) =>
    deriveRuleKeys({ id: createId(), kind, name, aliases: [], note }),
  );
}

/** Products are created in reverse order, so that the Collection lists them as they are given. */
function buildRecord(sample: SampleProduct, index: number, today: CalendarDate): ProductRecord {
  const { statusChanges, reviews, reminderDayOffset, ...fields } = sample;
  const toDate = (dayOffset: number): CalendarDate => addDaysToDate(today, dayOffset);
  const toTimestamp = (dayOffset: number): Timestamp =>
    toLocalInstant(toDate(dayOffset)).toISOString();
  const productId = createId();
  return {
    product: deriveIngredients({
      ...fields,
      id: productId,
      photoUri: null,
      reminderDate: reminderDayOffset === undefined ? null : toDate(reminderDayOffset),
      aiFilled: false,
      createdAt: toTimestamp(-index),
      updatedAt: toTimestamp(-index),
    }),
    periods: statusChanges.map(([status, dayOffset], changeIndex) => {
      const nextChange = statusChanges.at(changeIndex + 1);
      const endDate = nextChange ? toDate(nextChange[1]) : null;
      return { id: createId(), productId, status, startDate: toDate(dayOffset), endDate };
    }),
    reviews: reviews.map(({ dayOffset, ...review }) => ({
      ...buildLevels(() => 0),
      id: createId(),
      productId,
      date: toDate(dayOffset),
      scentPreference: null,
      memo: '',
      createdAt: toTimestamp(dayOffset),
      ...review,
    })),
  };
}

function buildDataset(samples: SampleProduct[], today: CalendarDate): Dataset {
  const records = samples.map((sample, index) => buildRecord(sample, index, today));
  return { ...EMPTY_DATASET, records, rules: buildRules() };
}

export function buildSampleDataset(today: CalendarDate): Dataset {
  return buildDataset(SAMPLE_PRODUCTS, today);
}

/** Ten products: the sample, one with a misread label and one without ingredients. */
export function buildLimitDataset(today: CalendarDate): Dataset {
  const unreviewed = {
    brand: 'Aoba',
    reviews: [],
    statusChanges: [['wanted', -2]],
  } satisfies Partial<SampleProduct>;
  return buildDataset(
    [
      {
        ...unreviewed,
        name: 'Rice Milk Lotion',
        category: 'toner',
        ingredientsRaw: 'Aqua, Glycerin, Methylisothiazolinon, Citric Acid',
        reminderDayOffset: 0,
      },
      { ...unreviewed, name: 'Hand Balm', category: 'other', ingredientsRaw: '' },
      ...SAMPLE_PRODUCTS,
    ],
    today,
  );
}

export function buildLongNameDataset(today: CalendarDate): Dataset {
  const samples = SAMPLE_PRODUCTS.map((sample) => ({
    ...sample,
    name: sample.name.padEnd(MAX_PRODUCT_NAME_LENGTH, ' Intensive Barrier Recovery Edition'),
    brand: sample.brand.padEnd(MAX_BRAND_LENGTH, ' Dermatological Laboratories'),
  }));
  return buildDataset(samples, today);
}

export function buildGeneratedDataset(productCount: number, today: CalendarDate): Dataset {
  return {
    ...EMPTY_DATASET,
    records: generateRecords(productCount, 1, today),
    rules: buildRules(),
  };
}
