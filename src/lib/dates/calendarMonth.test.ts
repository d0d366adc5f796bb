import * as fc from 'fast-check';

import { buildMonthGrid, countMonthDays, shiftMonth } from './calendarMonth';
import { setTimeZone, TIME_ZONES } from '../../../test/support/timeZone';

describe('shiftMonth', () => {
  it.each([
    ['2026-12', 1, '2027-01'],
    ['2027-01', -1, '2026-12'],
    ['2027-03', 23, '2029-02'],
  ])('moves %s by %i to %s', (month, monthCount, expectedMonth) => {
    expect(shiftMonth(month, monthCount)).toBe(expectedMonth);
  });
});

describe('countMonthDays', () => {
  it.each([
    ['2027-02', 28],
    ['2028-02', 29],
    ['2100-02', 28],
    ['2027-04', 30],
    ['2027-12', 31],
  ])('counts %s as %i days', (month, expectedCount) => {
    expect(countMonthDays(month)).toBe(expectedCount);
  });
});

describe('buildMonthGrid', () => {
  it('pads the last week of a leap February', () => {
    expect(buildMonthGrid('2028-02').at(-1)).toEqual([
      '2028-02-27',
      '2028-02-28',
      '2028-02-29',
      ...Array(4).fill(null),
    ]);
  });

  it('returns 4 weeks for a 28-day month that starts on Sunday', () => {
    expect(buildMonthGrid('2026-02')).toHaveLength(4);
  });

  it('lists every date once, under its weekday, in any time zone', () => {
    const property = fc.property(
      fc.constantFrom(...TIME_ZONES),
      fc.nat(240),
      (timeZone, monthOffset) => {
        setTimeZone(timeZone);
        const month = shiftMonth('2020-01', monthOffset);
        const cells = buildMonthGrid(month).flat();

        expect(new Set(cells.filter(Boolean)).size).toBe(countMonthDays(month));
        expect(
          cells.filter((date, index) => date && new Date(date).getUTCDay() !== index % 7),
        ).toEqual([]);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
