import type { Period } from '@/types/records';

import { buildDayReport } from './dayReport';
import { buildPeriod, buildRecord } from '../../../test/support/builders';

const TODAY = '2027-01-20';
const FIRST_USE = buildPeriod('in_use', '2026-11-01', '2027-01-10');

function buildReport(periods: Period[], date = TODAY) {
  return buildDayReport([buildRecord({ periods })], date, TODAY);
}

function listChanges(...periods: Period[]) {
  return buildReport(periods).changes.map(({ kind, elapsedDayCount }) => [kind, elapsedDayCount]);
}

it('holds only the reviews of the day', () => {
  const record = buildRecord({ reviews: [{ date: '2027-01-09' }, { date: '2027-01-10' }] });
  expect(buildDayReport([record], '2027-01-10', TODAY).reviews).toEqual([
    { product: record.product, review: record.reviews[1] },
  ]);
});

describe('productsInUse', () => {
  it.each([
    ['2027-01-10', 1],
    ['2027-01-11', 0],
  ])('on %s holds %i of the products stopped on 2027-01-10', (date, expectedCount) => {
    const periods = [FIRST_USE, buildPeriod('stopped', '2027-01-10')];
    expect(buildReport(periods, date).productsInUse).toHaveLength(expectedCount);
  });

  it('is empty on a future day', () => {
    expect(buildReport([buildPeriod('in_use', '2027-01-01')], '2027-01-21').productsInUse).toEqual(
      [],
    );
  });
});

describe('changes', () => {
  it('looks back 14 days and no further', () => {
    expect(listChanges(buildPeriod('in_use', '2027-01-06'))).toEqual([['started', 14]]);
    expect(listChanges(buildPeriod('in_use', '2027-01-05'))).toEqual([]);
  });

  it('lists the nearest change first', () => {
    const stop = buildPeriod('stopped', '2027-01-10', '2027-01-18');
    expect(listChanges(FIRST_USE, stop, buildPeriod('in_use', '2027-01-18'))).toEqual([
      ['started', 2],
      ['stopped', 10],
    ]);
  });

  it('distinguishes using up from stopping', () => {
    expect(listChanges(FIRST_USE, buildPeriod('used_up', '2027-01-10'))).toEqual([['usedUp', 10]]);
  });

  it('ignores the boundary between consecutive in-use periods', () => {
    expect(listChanges(FIRST_USE, buildPeriod('in_use', '2027-01-11'))).toEqual([]);
  });

  it('includes a product that was added as stopped', () => {
    expect(listChanges(buildPeriod('stopped', TODAY))).toEqual([['stopped', 0]]);
  });
});
