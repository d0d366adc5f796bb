import * as fc from 'fast-check';

import { ASPECTS, MAX_LEVEL } from '@/types/records';

import {
  buildLevels,
  calculateAverageLevels,
  calculateScore,
  findLatestReview,
  sortReviewsNewestFirst,
} from './score';
import { buildReview } from '../../../test/support/builders';

describe('calculateScore', () => {
  it('returns 78 for levels 1, 0, 2, 0, 1, 0', () => {
    expect(calculateScore(buildReview({ redness: 1, oiliness: 2, breakouts: 1 }))).toBe(78);
  });

  it.each([
    [100, 0],
    [0, MAX_LEVEL],
  ])('returns %i when every level is %i', (expectedScore, level) => {
    expect(calculateScore(buildLevels(() => level))).toBe(expectedScore);
  });

  it('ignores the scent preference', () => {
    expect(calculateScore(buildReview({ scent: 3, scentPreference: 'liked' }))).toBe(83);
  });

  it('equals the score from integer totals for any average of 12 reviews', () => {
    const levelsArbitrary = fc
      .tuple(...ASPECTS.map(() => fc.nat(MAX_LEVEL)))
      .map((levels) => buildLevels((aspect) => levels[ASPECTS.indexOf(aspect)]));
    const maxLevelTotal = 12 * ASPECTS.length * MAX_LEVEL;

    const property = fc.property(
      fc.array(levelsArbitrary, { minLength: 12, maxLength: 12 }),
      (levelSets) => {
        const levelTotal = levelSets.flatMap(Object.values).reduce((sum, level) => sum + level);
        const expectedScore = Math.round((100 * (maxLevelTotal - levelTotal)) / maxLevelTotal);
        expect(calculateScore(calculateAverageLevels(levelSets))).toBe(expectedScore);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('calculateAverageLevels', () => {
  it('averages each aspect without rounding', () => {
    const reviews = [buildReview({ redness: 1, scent: 3 }), buildReview(), buildReview()];
    expect(calculateAverageLevels(reviews)).toEqual({
      ...buildLevels(() => 0),
      redness: 1 / 3,
      scent: 1,
    });
  });
});

describe('review order', () => {
  const newestFirst = [
    buildReview({ id: 'a', date: '2027-01-11', createdAt: '2027-01-11T00:00:00.000Z' }),
    buildReview({ id: 'b', date: '2027-01-10', createdAt: '2027-01-13T00:00:00.000Z' }),
    buildReview({ id: 'd', date: '2027-01-10', createdAt: '2027-01-12T00:00:00.000Z' }),
    buildReview({ id: 'c', date: '2027-01-10', createdAt: '2027-01-12T00:00:00.000Z' }),
  ];
  const permutationArbitrary = fc.shuffledSubarray(newestFirst, { minLength: newestFirst.length });

  it('sorts by date, then creation time, then id', () => {
    const property = fc.property(permutationArbitrary, (reviews) => {
      expect(sortReviewsNewestFirst(reviews)).toEqual(newestFirst);
    });
    fc.assert(property, { seed: 1 });
  });

  it('finds the latest review in any stored order', () => {
    const property = fc.property(permutationArbitrary, (reviews) => {
      expect(findLatestReview(reviews)).toBe(newestFirst[0]);
    });
    fc.assert(property, { seed: 1 });
  });

  it('finds no latest review in an empty list', () => {
    expect(findLatestReview([])).toBeNull();
  });
});
