import { buildLevels } from '@/lib/reviews';
import { cleanText } from '@/lib/text';
import { createId } from '@/storage/createId';
import { deriveIngredients } from '@/storage/derivedFields';
import { historySchema, productSchema, reviewSchema, validateValue } from '@/storage/schemas';
import type {
  CalendarDate,
  Category,
  Levels,
  Period,
  Product,
  ProductRecord,
  Review,
  ScentPreference,
  StatusPeriod,
  Timestamp,
} from '@/types/records';

import type { PhotoChange } from './photoChange';

export interface ProductInput {
  name: string;
  brand: string;
  category: Category;
  ingredientsRaw: string;
  reminderDate: CalendarDate | null;
  aiFilled: boolean;
  photo: PhotoChange;
}

export interface ReviewInput extends Levels {
  date: CalendarDate;
  scentPreference: ScentPreference | null;
  memo: string;
}

export function buildProduct(
  input: ProductInput,
  metadata: Pick<Product, 'id' | 'photoUri' | 'createdAt' | 'updatedAt'>,
): Product {
  const product = {
    id: metadata.id,
    name: cleanText(input.name),
    brand: cleanText(input.brand) || null,
    category: input.category,
    ingredientsRaw: cleanText(input.ingredientsRaw),
    photoUri: metadata.photoUri,
    reminderDate: input.reminderDate,
    aiFilled: input.aiFilled,
    createdAt: metadata.createdAt,
    updatedAt: metadata.updatedAt,
  };
  return deriveIngredients(validateValue(productSchema, product));
}

/** A period that carries the id of one of `savedPeriods` keeps it; every other gets a new id. */
export function buildHistory(
  productId: string,
  periods: (Period & { id?: string })[],
  savedPeriods: StatusPeriod[],
): StatusPeriod[] {
  const availableIds = new Set(savedPeriods.map(({ id }) => id));
  const history = periods.map(({ id, status, startDate, endDate }) => ({
    id: id !== undefined && availableIds.delete(id) ? id : createId(),
    productId,
    status,
    startDate,
    endDate,
  }));
  return validateValue(historySchema, history);
}

export function replaceHistory(record: ProductRecord, periods: Period[]): ProductRecord {
  if (periods === record.periods) return record;
  return { ...record, periods: buildHistory(record.product.id, periods, record.periods) };
}

function buildReview(
  input: ReviewInput,
  { id, productId, createdAt }: Pick<Review, 'id' | 'productId' | 'createdAt'>,
): Review {
  const review = {
    id,
    productId,
    date: input.date,
    ...buildLevels((aspect) => input[aspect]),
    scentPreference: input.scentPreference,
    memo: cleanText(input.memo),
    createdAt,
  };
  return validateValue(reviewSchema, review);
}

export function addReview(
  record: ProductRecord,
  input: ReviewInput,
  createdAt: Timestamp,
): ProductRecord {
  const review = buildReview(input, { id: createId(), productId: record.product.id, createdAt });
  return { ...record, reviews: [...record.reviews, review] };
}

export function updateReview(
  record: ProductRecord,
  input: ReviewInput,
  reviewId: string,
): ProductRecord {
  if (!record.reviews.some(({ id }) => id === reviewId)) {
    throw new Error(`reviewId ${reviewId} does not exist in productId ${record.product.id}`);
  }
  const reviews = record.reviews.map((review) =>
    review.id === reviewId ? buildReview(input, review) : review,
  );
  return { ...record, reviews };
}

export function removeReview(record: ProductRecord, reviewId: string): ProductRecord {
  const reviews = record.reviews.filter(({ id }) => id !== reviewId);
  return reviews.length === record.reviews.length ? record : { ...record, reviews };
}
