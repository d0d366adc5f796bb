import {
  countSpanDays,
  countUseDays,
  countUseDaysInRange,
  findLastUseDate,
  findOpeningDate,
} from './usage';
import { buildPeriod } from '../../../test/support/builders';

const TODAY = '2027-01-20';
const FIRST_USE = buildPeriod('in_use', '2027-01-01', '2027-01-10');
const RESUMED_PERIODS = [
  FIRST_USE,
  buildPeriod('stopped', '2027-01-11', '2027-01-15'),
  buildPeriod('in_use', '2027-01-16'),
];
const USED_UP_PERIODS = [FIRST_USE, buildPeriod('used_up', '2027-01-10')];
const NEVER_USED_PERIODS = [buildPeriod('wanted', '2027-01-01')];

describe('countUseDays', () => {
  it('returns 15 when a 5-day stopped period splits 20 days', () => {
    expect(countUseDays(RESUMED_PERIODS, TODAY)).toBe(15);
  });

  it('counts a boundary day of two in_use periods once', () => {
    expect(countUseDays([FIRST_USE, buildPeriod('in_use', '2027-01-10')], TODAY)).toBe(20);
  });

  it('returns 0 for a product that was never in use', () => {
    expect(countUseDays(NEVER_USED_PERIODS, TODAY)).toBe(0);
  });

  it('includes the leap day', () => {
    expect(countUseDays([buildPeriod('in_use', '2028-02-01')], '2028-03-01')).toBe(30);
  });

  it('counts a period across New Year', () => {
    expect(countUseDays([buildPeriod('in_use', '2026-12-30')], '2027-01-02')).toBe(4);
  });

  it('clamps an end date after today', () => {
    expect(countUseDays(USED_UP_PERIODS, '2027-01-09')).toBe(9);
  });
});

describe('countUseDaysInRange', () => {
  it('clips periods to both ends of the range', () => {
    expect(countUseDaysInRange(RESUMED_PERIODS, '2027-01-09', '2027-01-17')).toBe(4);
  });
});

describe('countSpanDays', () => {
  it('includes stopped days', () => {
    expect(countSpanDays(RESUMED_PERIODS, TODAY)).toBe(20);
  });

  it('ends at the start of a current used_up period', () => {
    expect(countSpanDays(USED_UP_PERIODS, TODAY)).toBe(10);
  });

  it('ends today when a used-up product is in use again', () => {
    const periods = [
      FIRST_USE,
      buildPeriod('used_up', '2027-01-10', '2027-01-18'),
      buildPeriod('in_use', '2027-01-18'),
    ];
    expect(countSpanDays(periods, TODAY)).toBe(20);
  });

  it('returns null for a product that was never in use', () => {
    expect(countSpanDays(NEVER_USED_PERIODS, TODAY)).toBeNull();
  });
});

describe('findLastUseDate', () => {
  it('returns the end of the last in_use period', () => {
    expect(findLastUseDate(USED_UP_PERIODS)).toBe('2027-01-10');
  });

  it('returns null while the product is in use', () => {
    expect(findLastUseDate(RESUMED_PERIODS)).toBeNull();
  });
});

describe('findOpeningDate', () => {
  it('returns the first day of use across a stop', () => {
    expect(findOpeningDate(RESUMED_PERIODS)).toBe('2027-01-01');
  });

  it('starts again after the product was used up', () => {
    const periods = [
      FIRST_USE,
      buildPeriod('used_up', '2027-01-10', '2027-01-16'),
      buildPeriod('in_use', '2027-01-16'),
    ];
    expect(findOpeningDate(periods)).toBe('2027-01-16');
  });

  it('returns null for a product that was never used', () => {
    expect(findOpeningDate(NEVER_USED_PERIODS)).toBeNull();
  });
});
