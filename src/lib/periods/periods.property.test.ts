import * as fc from 'fast-check';

import { toCalendarDate } from '@/lib/dates';
import { STATUSES, type Period, type Status } from '@/types/records';

import {
  applyStatusChange,
  countSpanDays,
  countUseDays,
  createInitialPeriods,
  getCurrentStatus,
  isValidHistory,
} from '.';
import { setTimeZone, TIME_ZONES } from '../../../test/support/timeZone';

const HOUR_MS = 3_600_000;

/** Days before New Year, a leap day and each daylight saving change of `TIME_ZONES`. */
const START_DATES = [
  '2026-12-29',
  '2027-03-12',
  '2027-03-26',
  '2027-04-02',
  '2027-09-03',
  '2027-10-01',
  '2027-10-29',
  '2027-11-05',
  '2028-02-26',
];

const changeArbitrary = fc.record({
  elapsedHours: fc.oneof(fc.nat(6), fc.nat(72), fc.nat(500)),
  timeZone: fc.constantFrom(...TIME_ZONES),
  status: fc.constantFrom(...STATUSES),
});

interface ChangeResult {
  previousPeriods: Period[];
  periods: Period[];
  status: Status;
  today: string;
}

/** Runs `assertResult` after each step of 300 random sequences of travel and status changes. */
function assertAfterEveryChange(assertResult: (result: ChangeResult) => void) {
  const property = fc.property(
    fc.constantFrom(...START_DATES),
    fc.constantFrom(...STATUSES),
    fc.array(changeArbitrary, { minLength: 1, maxLength: 20, size: 'max' }),
    (startDate, initialStatus, changes) => {
      let instantMs = Date.parse(startDate);
      let periods = createInitialPeriods(initialStatus, startDate, null);
      for (const { elapsedHours, timeZone, status } of changes) {
        instantMs += elapsedHours * HOUR_MS;
        setTimeZone(timeZone);
        const today = toCalendarDate(new Date(instantMs));
        const previousPeriods = periods;
        periods = applyStatusChange(periods, status, today);
        assertResult({ previousPeriods, periods, status, today });
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
}

function countUseDaysByIteration(periods: Period[], today: string) {
  let dayCount = 0;
  const cursor = new Date(periods[0].startDate);
  while (cursor <= new Date(today)) {
    const date = cursor.toISOString().slice(0, 10);
    const isUsed = periods.some(
      ({ status, startDate, endDate }) =>
        status === 'in_use' && startDate <= date && date <= (endDate ?? today),
    );
    if (isUsed) dayCount += 1;
    cursor.setUTCDate(cursor.getUTCDate() + 1);
  }
  return dayCount;
}

describe('any sequence of status changes across daylight saving and time zones', () => {
  it('keeps the history valid', () => {
    assertAfterEveryChange(({ periods }) => expect(isValidHistory(periods)).toBe(true));
  });

  it('makes the chosen status current', () => {
    assertAfterEveryChange(({ periods, status }) => expect(getCurrentStatus(periods)).toBe(status));
  });

  it('leaves no neighbours of equal status', () => {
    assertAfterEveryChange(({ periods }) => {
      expect(periods.filter(({ status }, index) => status === periods[index + 1]?.status)).toEqual(
        [],
      );
    });
  });

  it('gives use days equal to a day-by-day count', () => {
    assertAfterEveryChange(({ periods, today }) => {
      expect(countUseDays(periods, today)).toBe(countUseDaysByIteration(periods, today));
    });
  });

  it('never removes a use day', () => {
    assertAfterEveryChange(({ previousPeriods, periods, today }) => {
      expect(countUseDays(periods, today)).toBeGreaterThanOrEqual(
        countUseDays(previousPeriods, today),
      );
    });
  });

  it('keeps use days within the total span', () => {
    assertAfterEveryChange(({ periods, today }) => {
      expect(countUseDays(periods, today)).toBeLessThanOrEqual(countSpanDays(periods, today) ?? 0);
    });
  });
});
