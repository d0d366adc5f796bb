import type { IngredientRule, Period, Product, ProductRecord, Review } from '@/types/records';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

let idCount = 0;

function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildPeriod(
  status: Period['status'],
  startDate: string,
  endDate: string | null = null,
): Period {
  return { status, startDate, endDate };
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    id: createTestId(),
    productId: createTestId(),
    date: '2027-01-10',
    redness: 0,
    tightness: 0,
    oiliness: 0,
    pores: 0,
    breakouts: 0,
    scent: 0,
    scentPreference: null,
    memo: '',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildRecord({
  periods = [buildPeriod('in_use', '2027-01-01')],
  reviews = [],
  ...overrides
}: Partial<Product> & { periods?: Period[]; reviews?: Partial<Review>[] } = {}): ProductRecord {
  const product: Product = {
    id: createTestId(),
    name: 'Test Serum',
    brand: null,
    category: 'serum',
    ingredientsRaw: '',
    ingredients: [],
    photoUri: null,
    reminderDate: null,
    aiFilled: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
  const productId = product.id;
  return {
    product,
    periods: periods.map((period) => ({ id: createTestId(), productId, ...period })),
    reviews: reviews.map((review) => buildReview({ productId, ...review })),
  };
}

export function buildRule(overrides: Partial<IngredientRule> = {}): IngredientRule {
  return {
    id: createTestId(),
    kind: 'watch',
    name: 'Ethanol',
    aliases: [],
    note: '',
    normalisedKeys: [],
    ...overrides,
  };
}

/** Returns records named "Product 1", "Product 2" and so on. */
export function buildRecords(
  recordCount: number,
  getOverrides: (index: number) => Parameters<typeof buildRecord>[0] = () => ({}),
): ProductRecord[] {
  return Array.from({ length: recordCount }, (_, index) =>
    buildRecord({ name: `Product ${index + 1}`, ...getOverrides(index) }),
  );
}
