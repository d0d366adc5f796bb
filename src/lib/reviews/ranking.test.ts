import { countReviews, rankProducts } from './ranking';
import { buildRecord } from '../../../test/support/builders';

describe('rankProducts', () => {
  it('omits products without a review', () => {
    expect(rankProducts([buildRecord()])).toEqual([]);
  });

  it('sorts by the score of the latest review, highest first', () => {
    const records = [
      buildRecord({ reviews: [{ date: '2027-01-09', redness: 3 }, { date: '2027-01-02' }] }),
      buildRecord({ reviews: [{ redness: 1 }] }),
    ];
    expect(rankProducts(records).map(({ score }) => score)).toEqual([94, 83]);
  });

  it('puts the more recently reviewed product first among equal scores', () => {
    const earlierRecord = buildRecord({ reviews: [{ date: '2027-01-02' }] });
    const laterRecord = buildRecord({ reviews: [{ date: '2027-01-09' }] });
    expect(rankProducts([earlierRecord, laterRecord])[0].record).toBe(laterRecord);
  });
});

describe('countReviews', () => {
  it('adds the reviews of all products', () => {
    expect(countReviews([buildRecord({ reviews: [{}, {}] }), buildRecord({ reviews: [{}] })])).toBe(
      3,
    );
  });
});
