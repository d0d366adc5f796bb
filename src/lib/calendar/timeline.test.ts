import type { Period } from '@/types/records';

import { buildTimeline, MIN_OPEN_STOP_DAYS } from './timeline';
import { buildPeriod, buildRecord } from '../../../test/support/builders';

const TODAY = '2027-01-20';

/** Returns each segment as its status and drawn edges. */
function listSegments(periods: Period[], month = '2027-01', today = TODAY) {
  return buildTimeline([buildRecord({ periods })], month, today)
    .flatMap(({ segments }) => segments)
    .map(({ status, startOffset, endOffset }) => [status, startOffset, endOffset]);
}

it('ends an open period today', () => {
  expect(listSegments([buildPeriod('in_use', '2027-01-05')])).toEqual([['in_use', 4, 20]]);
});

it.each([
  ['2026-12', 27, 31],
  ['2027-01', 0, 3],
])('clips a period across New Year to %s', (month, startOffset, endOffset) => {
  const periods = [
    buildPeriod('in_use', '2026-12-28', '2027-01-03'),
    buildPeriod('used_up', '2027-01-03'),
  ];
  expect(listSegments(periods, month)).toEqual([['in_use', startOffset, endOffset]]);
});

it.each([
  ['2024-02', 29],
  ['2025-02', 28],
])('counts every day of %s', (month, useDayCount) => {
  const record = buildRecord({ periods: [buildPeriod('in_use', '2024-01-01')] });
  expect(buildTimeline([record], month, TODAY)).toMatchObject([{ useDayCount }]);
});

it('draws the boundary days of a stop as used', () => {
  const periods = [
    buildPeriod('in_use', '2027-01-01', '2027-01-10'),
    buildPeriod('stopped', '2027-01-10', '2027-01-15'),
    buildPeriod('in_use', '2027-01-15'),
  ];
  expect(listSegments(periods)).toEqual([
    ['in_use', 0, 10],
    ['stopped', 10, 14],
    ['in_use', 14, 20],
  ]);
});

it.each([20, 31])('gives a stop made today, on day %i, a visible length', (day) => {
  const today = `2027-01-${day}`;
  const periods = [buildPeriod('in_use', '2027-01-01', today), buildPeriod('stopped', today)];
  expect(listSegments(periods, '2027-01', today)[1]).toEqual([
    'stopped',
    day,
    day + MIN_OPEN_STOP_DAYS,
  ]);
});

it('has no row for a wanted product', () => {
  expect(
    buildTimeline(
      [buildRecord({ periods: [buildPeriod('wanted', '2027-01-01')] })],
      '2027-01',
      TODAY,
    ),
  ).toEqual([]);
});

it('has no rows in a future month', () => {
  expect(buildTimeline([buildRecord()], '2027-02', TODAY)).toEqual([]);
});

it('has a row for a review in a month without use', () => {
  const record = buildRecord({ reviews: [{ date: '2026-11-04' }] });
  expect(buildTimeline([record], '2026-11', TODAY)).toMatchObject([
    { segments: [], markers: [{ day: 4, isReaction: false }] },
  ]);
});

it('marks a day as a reaction when any of its reviews is one', () => {
  const record = buildRecord({
    reviews: [0, 2, 0].map((redness) => ({ date: '2027-01-10', redness })),
  });
  expect(buildTimeline([record], '2027-01', TODAY)[0].markers).toEqual([
    { day: 10, isReaction: true },
  ]);
});

it('lists the most used product first', () => {
  const records = ['2027-01-15', '2027-01-02'].map((startDate) =>
    buildRecord({ periods: [buildPeriod('in_use', startDate)] }),
  );
  expect(buildTimeline(records, '2027-01', TODAY).map((row) => row.useDayCount)).toEqual([19, 6]);
});
