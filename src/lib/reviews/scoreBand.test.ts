import { getScoreBand } from './scoreBand';
import { buildReview } from '../../../test/support/builders';

it.each([
  [83, 'high', { oiliness: 3 }],
  [78, 'medium', { oiliness: 3, pores: 1 }],
  [61, 'medium', { oiliness: 3, pores: 3, scent: 1 }],
  [56, 'low', { oiliness: 3, pores: 3, scent: 2 }],
])('puts a score of %i in the %s band', (_, expectedBand, levels) => {
  expect(getScoreBand(buildReview(levels))).toBe(expectedBand);
});

it('keeps a reaction that scores 89 out of the high band', () => {
  expect(getScoreBand(buildReview({ redness: 2 }))).toBe('medium');
});
