import { findCollectionPatterns } from '.';
import { buildPeriod, buildRecord } from '../../../test/support/builders';

const REACTION = { redness: 2 };

it.each([
  ['two reactions', { reviews: [REACTION, REACTION, {}] }, 1, 0],
  [
    '7 use days and no reaction',
    { reviews: [{}], periods: [buildPeriod('in_use', '2027-01-14')] },
    0,
    1,
  ],
  [
    '6 use days and no reaction',
    { reviews: [{}], periods: [buildPeriod('in_use', '2027-01-15')] },
    0,
    0,
  ],
  ['no review', {}, 0, 0],
  ['no ingredients', { reviews: [REACTION], ingredientsRaw: '' }, 0, 0],
  ['an unchecked AI list', { reviews: [REACTION], aiFilled: true }, 0, 0],
])('classifies a product with %s', (_, overrides, reactedCount, toleratedCount) => {
  const record = buildRecord({ ingredientsRaw: 'Water, Urea', ...overrides });
  expect(findCollectionPatterns([record], '2027-01-20')).toMatchObject({
    reactedCount,
    toleratedCount,
  });
});
