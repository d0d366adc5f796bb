import { compareDates } from '@/lib/dates';
import { ASPECTS, MAX_LEVEL, type Aspect, type Levels, type Review } from '@/types/records';

export const MAX_SCORE = 100;

const MAX_LEVEL_SUM = ASPECTS.length * MAX_LEVEL;

/** Averages such as 17/12 are inexact, and their sum must not turn 62.5 into 62.4999. */
const ROUNDING_TOLERANCE = 1e-9;

export function buildLevels(getLevel: (aspect: Aspect) => number): Levels {
  return Object.fromEntries(ASPECTS.map((aspect) => [aspect, getLevel(aspect)])) as Levels;
}

export function calculateScore(levels: Levels): number {
  const levelSum = ASPECTS.reduce((sum, aspect) => sum + levels[aspect], 0);
  return Math.round(MAX_SCORE - (levelSum / MAX_LEVEL_SUM) * MAX_SCORE + ROUNDING_TOLERANCE);
}

/** `levelSets` must not be empty. */
export function calculateAverageLevels(levelSets: Levels[]): Levels {
  return buildLevels(
    (aspect) => levelSets.reduce((sum, levels) => sum + levels[aspect], 0) / levelSets.length,
  );
}

/** Ascending comparator: by date, then creation time, then id. */
export function compareReviews(first: Review, second: Review): number {
  return (
    compareDates(first.date, second.date) ||
    compareDates(first.createdAt, second.createdAt) ||
    (first.id < second.id ? -1 : 1)
  );
}

export function sortReviewsNewestFirst(reviews: Review[]): Review[] {
  return [...reviews].sort((first, second) => compareReviews(second, first));
}

export function findLatestReview(reviews: Review[]): Review | null {
  if (reviews.length === 0) return null;
  return reviews.reduce((latest, review) => (compareReviews(review, latest) > 0 ? review : latest));
}

export function formatAverageLevel(level: number): string {
  return (Math.round(level * 10) / 10).toFixed(1);
}
