import { canAddProduct, isPremiumActive } from '.';

const CHECKED_AT = '2027-01-10T12:00:00.000Z';
const ENTITLEMENT = { isPremium: true, expiresAt: null, checkedAt: CHECKED_AT };

describe('isPremiumActive', () => {
  it.each([
    [true, 'exactly 7 days old', '2027-01-17T12:00:00.000Z'],
    [false, 'over 7 days old', '2027-01-17T12:00:00.001Z'],
    [true, 'exactly 1 day in the future', '2027-01-09T12:00:00.000Z'],
    [false, 'over 1 day in the future', '2027-01-09T11:59:59.999Z'],
  ])('returns %s when checkedAt is %s', (expectedResult, _, now) => {
    expect(isPremiumActive(ENTITLEMENT, new Date(now))).toBe(expectedResult);
  });

  it('trusts a recent check past the renewal date', () => {
    const entitlement = { ...ENTITLEMENT, expiresAt: '2027-01-11T00:00:00.000Z' };
    expect(isPremiumActive(entitlement, new Date('2027-01-12T00:00:00Z'))).toBe(true);
  });

  it.each([
    ['no entitlement', null],
    ['a free entitlement', { ...ENTITLEMENT, isPremium: false }],
    ['an unparsable checkedAt', { ...ENTITLEMENT, checkedAt: 'invalid' }],
  ])('returns false for %s', (_, entitlement) => {
    expect(isPremiumActive(entitlement, new Date(CHECKED_AT))).toBe(false);
  });
});

describe('canAddProduct', () => {
  it.each([
    [true, 9, false],
    [false, 10, false],
    [false, 12, false],
    [true, 2000, true],
  ])(
    'returns %s for productCount %i and isPremium %s',
    (expectedResult, productCount, isPremium) => {
      expect(canAddProduct(productCount, isPremium)).toBe(expectedResult);
    },
  );
});
