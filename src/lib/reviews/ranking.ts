import type { ProductRecord, Review } from '@/types/records';

import { calculateScore, compareReviews, findLatestReview } from './score';

export interface ReviewedProduct {
  record: ProductRecord;
  latestReview: Review;
  score: number;
}

export function listReviewedProducts(records: ProductRecord[]): ReviewedProduct[] {
  return records.flatMap((record) => {
    const latestReview = findLatestReview(record.reviews);
    return latestReview ? [{ record, latestReview, score: calculateScore(latestReview) }] : [];
  });
}

/** Returns the reviewed products by descending score; among equals, the latest review first. */
export function rankProducts(records: ProductRecord[]): ReviewedProduct[] {
  return listReviewedProducts(records).sort(
    (first, second) =>
      second.score - first.score || compareReviews(second.latestReview, first.latestReview),
  );
}

export function countReviews(records: ProductRecord[]): number {
  return records.reduce((reviewCount, record) => reviewCount + record.reviews.length, 0);
}
