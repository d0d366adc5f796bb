import {
  appendPeriod,
  movePeriodDate,
  prependPeriod,
  removePeriod,
  separateBoundary,
} from './historyEditing';
import { buildPeriod } from '../../../test/support/builders';

const FIRST_USE = buildPeriod('in_use', '2027-01-01', '2027-01-10');
const PERIODS = [FIRST_USE, buildPeriod('stopped', '2027-01-10')];

describe('movePeriodDate', () => {
  it.each([
    ['endDate', 0],
    ['startDate', 1],
  ] as const)('moves both dates of a shared boundary through %s', (field, index) => {
    expect(movePeriodDate(PERIODS, index, field, '2027-01-07')).toEqual([
      buildPeriod('in_use', '2027-01-01', '2027-01-07'),
      buildPeriod('stopped', '2027-01-07'),
    ]);
  });

  it('moves one date when a gap separates the periods', () => {
    const periods = [FIRST_USE, buildPeriod('stopped', '2027-01-15')];
    expect(movePeriodDate(periods, 1, 'startDate', '2027-01-11')).toEqual([
      FIRST_USE,
      buildPeriod('stopped', '2027-01-11'),
    ]);
  });

  it('moves the first start date', () => {
    expect(movePeriodDate(PERIODS, 0, 'startDate', '2026-12-25')).toEqual([
      { ...FIRST_USE, startDate: '2026-12-25' },
      PERIODS[1],
    ]);
  });
});

describe('prependPeriod', () => {
  it('adds a period that ends where the history began', () => {
    expect(prependPeriod(PERIODS)).toEqual([
      buildPeriod('stopped', '2026-12-25', '2027-01-01'),
      ...PERIODS,
    ]);
  });
});

describe('appendPeriod', () => {
  it('closes the current period and opens another today', () => {
    expect(appendPeriod(PERIODS, '2027-01-20')).toEqual([
      FIRST_USE,
      buildPeriod('stopped', '2027-01-10', '2027-01-20'),
      buildPeriod('in_use', '2027-01-20'),
    ]);
  });
});

describe('removePeriod', () => {
  it('reopens the previous period when the current one is removed', () => {
    expect(removePeriod(PERIODS, 1)).toEqual([buildPeriod('in_use', '2027-01-01')]);
  });

  it('keeps later periods unchanged', () => {
    expect(removePeriod(PERIODS, 0)).toEqual([PERIODS[1]]);
  });
});

describe('separateBoundary', () => {
  it('ends the earlier period one day before the boundary', () => {
    expect(separateBoundary(PERIODS, 0)).toEqual([
      buildPeriod('in_use', '2027-01-01', '2027-01-09'),
      PERIODS[1],
    ]);
  });

  it('starts the later period one day after a one-day period', () => {
    const singleDay = buildPeriod('in_use', '2027-01-10', '2027-01-10');
    expect(separateBoundary([singleDay, PERIODS[1]], 0)).toEqual([
      singleDay,
      buildPeriod('stopped', '2027-01-11'),
    ]);
  });
});
