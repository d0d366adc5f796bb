import { getProductEntries } from '@/lib/ingredients';
import { removeDuplicates } from '@/lib/lists';
import { countUseDays } from '@/lib/periods';
import {
  buildLevels,
  calculateAverageLevels,
  compareReviews,
  listReviewedProducts,
} from '@/lib/reviews';
import type { CalendarDate, ProductRecord } from '@/types/records';

import type { AnalysisRequest } from './aiClient';

export const MIN_ANALYSIS_REVIEW_COUNT = 3;

const MAX_ANALYSIS_PRODUCT_COUNT = 100;

/** The allowlist of what leaves the phone. */
function summariseProduct(
  { product, periods, reviews }: ProductRecord,
  today: CalendarDate,
): AnalysisRequest['products'][number] {
  const averageLevels = calculateAverageLevels(reviews);
  // Catalog names only, because pasted text can hold the product's name.
  const catalogIds = getProductEntries(product).flatMap((entry) => entry.catalogId ?? []);
  return {
    category: product.category,
    levels: buildLevels((aspect) => Number(averageLevels[aspect].toFixed(2))),
    useDays: countUseDays(periods, today),
    ingredients: removeDuplicates(catalogIds),
  };
}

/** Returns the most recently reviewed records that fit in one request. */
export function selectAnalysisRecords(records: ProductRecord[]): ProductRecord[] {
  return listReviewedProducts(records)
    .sort((first, second) => compareReviews(second.latestReview, first.latestReview))
    .slice(0, MAX_ANALYSIS_PRODUCT_COUNT)
    .map(({ record }) => record);
}

export function buildAnalysisRequest(
  records: ProductRecord[],
  today: CalendarDate,
): AnalysisRequest {
  return {
    products: selectAnalysisRecords(records).map((record) => summariseProduct(record, today)),
  };
}
