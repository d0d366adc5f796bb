import * as fc from 'fast-check';

import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  isCalendarDate,
  toCalendarDate,
  toLocalInstant,
} from './calendarDate';
import { setTimeZone, TIME_ZONES } from '../../../test/support/timeZone';

describe('toCalendarDate', () => {
  it.each([
    ['Pacific/Pago_Pago', '2026-12-31'],
    ['Asia/Tokyo', '2027-01-01'],
    ['Pacific/Kiritimati', '2027-01-02'],
  ])('reads one instant in %s as %s', (timeZone, expectedDate) => {
    setTimeZone(timeZone);
    expect(toCalendarDate(new Date('2027-01-01T10:30:00Z'))).toBe(expectedDate);
  });
});

describe('toLocalInstant', () => {
  it.each([
    ['2027-03-13', '2027-03-13T17:00:00.000Z'],
    ['2027-03-14', '2027-03-14T16:00:00.000Z'],
  ])('applies the UTC offset in force at 09:00 on %s', (date, expectedInstant) => {
    setTimeZone('America/Los_Angeles');
    expect(toLocalInstant(date, '09:00').toISOString()).toBe(expectedInstant);
  });

  it('moves a time that daylight saving skips one hour forward', () => {
    setTimeZone('America/Los_Angeles');
    expect(toLocalInstant('2027-03-14', '02:30').getHours()).toBe(3);
  });

  it.each(TIME_ZONES)('round-trips every date of a leap year in %s', (timeZone) => {
    setTimeZone(timeZone);
    const dates = Array.from({ length: 366 }, (_, index) => addDaysToDate('2028-01-01', index));
    expect(dates.map((date) => toCalendarDate(toLocalInstant(date)))).toEqual(dates);
  });
});

describe('countDaysBetween', () => {
  it.each([
    ['2027-02-28', '2027-03-01', 1],
    ['2028-02-28', '2028-03-01', 2],
    ['2026-12-31', '2027-01-01', 1],
    ['2027-03-13', '2027-03-15', 2],
    ['2027-01-10', '2027-01-07', -3],
  ])('counts %s to %s as %i', (startDate, endDate, expectedCount) => {
    setTimeZone('America/Los_Angeles');
    expect(countDaysBetween(startDate, endDate)).toBe(expectedCount);
  });

  it('inverts addDaysToDate in any time zone', () => {
    const property = fc.property(
      fc.constantFrom(...TIME_ZONES),
      fc.integer({ min: -4000, max: 4000 }),
      (timeZone, dayCount) => {
        setTimeZone(timeZone);
        expect(countDaysBetween('2027-01-01', addDaysToDate('2027-01-01', dayCount))).toBe(
          dayCount,
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('addMonthsToDate', () => {
  it.each([
    ['2027-10-15', 3, '2028-01-15'],
    ['2026-08-31', 6, '2027-02-28'],
    ['2027-08-31', 6, '2028-02-29'],
    ['2028-02-29', 12, '2029-02-28'],
    ['2027-09-05', 24, '2029-09-05'],
  ])('moves %s by %i months to %s', (date, monthCount, expectedDate) => {
    setTimeZone('America/Santiago');
    expect(addMonthsToDate(date, monthCount)).toBe(expectedDate);
  });
});

describe('isCalendarDate', () => {
  it('accepts a leap day', () => {
    expect(isCalendarDate('2028-02-29')).toBe(true);
  });

  it.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-1-1', '2027-01-01T00:00', ''])(
    'rejects "%s"',
    (text) => {
      expect(isCalendarDate(text)).toBe(false);
    },
  );
});
