import { findFutureDateErrors, findOrderErrors, isValidHistory } from './historyValidation';
import { buildPeriod } from '../../../test/support/builders';

const FIRST_USE = buildPeriod('in_use', '2027-01-01', '2027-01-10');

describe('findOrderErrors', () => {
  it.each([
    ['a shared boundary day', '2027-01-10'],
    ['a gap', '2027-01-15'],
  ])('accepts %s', (_, startDate) => {
    expect(findOrderErrors([FIRST_USE, buildPeriod('stopped', startDate)])).toEqual([]);
  });

  it('reports an overlap on the later period', () => {
    expect(findOrderErrors([FIRST_USE, buildPeriod('stopped', '2027-01-09')])).toEqual([
      { index: 1, field: 'startDate', code: 'overlap' },
    ]);
  });

  it('reports an end date before its start date', () => {
    expect(findOrderErrors([buildPeriod('in_use', '2027-01-10', '2027-01-09')])).toEqual([
      { index: 0, field: 'endDate', code: 'endBeforeStart' },
    ]);
  });
});

describe('findFutureDateErrors', () => {
  const periods = [buildPeriod('in_use', '2027-01-21')];

  it('reports a changed date after today', () => {
    expect(findFutureDateErrors(periods, [], '2027-01-20')).toEqual([
      { index: 0, field: 'startDate', code: 'futureDate' },
    ]);
  });

  it('accepts today', () => {
    expect(findFutureDateErrors(periods, [], '2027-01-21')).toEqual([]);
  });

  it('accepts a saved date after today', () => {
    expect(findFutureDateErrors(periods, periods, '2027-01-20')).toEqual([]);
  });
});

describe('isValidHistory', () => {
  it.each([
    ['no period', []],
    ['no open period', [FIRST_USE]],
    [
      'two open periods',
      [buildPeriod('wanted', '2027-01-01'), buildPeriod('in_use', '2027-01-02')],
    ],
    ['an overlap', [FIRST_USE, buildPeriod('stopped', '2027-01-09')]],
  ])('rejects a history with %s', (_, periods) => {
    expect(isValidHistory(periods)).toBe(false);
  });
});
