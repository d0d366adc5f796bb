import { classifyOutcome, findWorstReaction, isReaction, listReactionAspects } from './reactions';
import { buildRecord, buildReview } from '../../../test/support/builders';

describe('isReaction', () => {
  it.each(['redness', 'tightness', 'breakouts'])('returns true for %s at level 2', (aspect) => {
    expect(isReaction(buildReview({ [aspect]: 2 }))).toBe(true);
  });

  it.each(['oiliness', 'pores', 'scent'])('returns false for %s at level 3', (aspect) => {
    expect(isReaction(buildReview({ [aspect]: 3 }))).toBe(false);
  });

  it('returns false when every reaction aspect is at level 1', () => {
    expect(isReaction(buildReview({ redness: 1, tightness: 1, breakouts: 1 }))).toBe(false);
  });
});

describe('listReactionAspects', () => {
  it('lists the aspects at level 2 or 3, strongest first', () => {
    const review = buildReview({ redness: 2, tightness: 1, breakouts: 3 });
    expect(listReactionAspects(review)).toEqual(['breakouts', 'redness']);
  });
});

describe('findWorstReaction', () => {
  const strongReaction = buildReview({ redness: 3, date: '2027-01-05' });

  it('prefers a higher level to a later date', () => {
    const laterReaction = buildReview({ redness: 2, breakouts: 2, date: '2027-01-09' });
    expect(findWorstReaction([strongReaction, laterReaction])).toBe(strongReaction);
  });

  it('returns the latest of equal levels', () => {
    const earlierReaction = buildReview({ breakouts: 3, date: '2027-01-01' });
    expect(findWorstReaction([earlierReaction, strongReaction])).toBe(strongReaction);
  });

  it('returns null without a reaction', () => {
    expect(findWorstReaction([buildReview({ redness: 1 })])).toBeNull();
  });
});

describe('classifyOutcome', () => {
  it('returns reacted even when a later review has no reaction', () => {
    const record = buildRecord({ reviews: [{ redness: 2, date: '2027-01-02' }, {}] });
    expect(classifyOutcome(record, '2027-01-20')).toBe('reacted');
  });

  it('returns tolerated after 7 use days with a review', () => {
    expect(classifyOutcome(buildRecord({ reviews: [{}] }), '2027-01-07')).toBe('tolerated');
  });

  it('returns null after 6 use days', () => {
    expect(classifyOutcome(buildRecord({ reviews: [{}] }), '2027-01-06')).toBeNull();
  });

  it('returns null without a review', () => {
    expect(classifyOutcome(buildRecord(), '2027-06-01')).toBeNull();
  });
});
