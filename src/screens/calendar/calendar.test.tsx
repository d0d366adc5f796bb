import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  advanceTime,
  buildPeriod,
  buildRecord,
  changeStatus,
  expectHeading,
  expectLabel,
  expectText,
  listTexts,
  openCalendar,
  pressButton,
  renderApp,
  runEvent,
  selectOption,
} from '../../../test/support/app';

const TONER = buildRecord({
  name: 'Rice Toner',
  periods: [
    buildPeriod('in_use', '2026-12-28', '2027-01-03'),
    buildPeriod('used_up', '2027-01-03'),
  ],
  reviews: [{ date: '2027-01-02' }, { date: '2027-01-12', redness: 3, memo: 'Still red' }],
});
const CREAM = buildRecord({ name: 'Night Cream', periods: [buildPeriod('in_use', '2027-01-10')] });

async function swipeTimeline(translationX: number, endState: State = State.END) {
  await runEvent(() =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [
      { state: State.ACTIVE, translationX },
      { state: endState, translationX },
    ]),
  );
}

describe('with use across New Year', () => {
  beforeEach(async () => {
    await renderApp({ records: [TONER, CREAM] });
    await openCalendar();
  });

  it('clips the period to each month', async () => {
    expectLabel(/^Rice Toner, 3 days, In use 1 Jan – 3 Jan/);

    await pressButton('Previous month');

    expectLabel('Rice Toner, 4 days, In use 28 Dec 2026 – 31 Dec 2026');
  });

  it('marks reviews and reactions, also outside the bar', () => {
    expectLabel(/review on day 2, reaction on day 12$/);
  });

  it.each([
    [120, 'December 2026'],
    [-120, 'February 2027'],
    [20, 'January 2027'],
  ])('answers a swipe of %i points with %s', async (translationX, expectedMonth) => {
    await swipeTimeline(translationX);

    expectLabel(expectedMonth);
  });

  it('stays in the month when the system cancels a swipe', async () => {
    await swipeTimeline(120, State.CANCELLED);

    expectLabel('January 2027');
  });

  it('jumps to any month and explains one without use', async () => {
    await pressButton('January 2027');
    await pressButton('Previous year');
    await selectOption('March 2026');

    expectText('No use is recorded for March 2026.');
  });

  it('goes back to today and its line', async () => {
    await pressButton('Previous month');
    expect(screen.queryAllByTestId('today-line')).toHaveLength(0);

    await pressButton('Back to today');

    expect(screen.getAllByTestId('today-line')).toHaveLength(2);
  });

  it('shows the reviews, recent changes and products in use on a selected day', async () => {
    await selectOption('Day 12');
    await pressButton(/View day/);

    expectHeading('12 January 2027');
    expectText('Still red');
    expect(listTexts(/earlier$/)).toEqual(['Started 2 days earlier', 'Used up 9 days earlier']);
    expectLabel('In use: 1');
  });

  it('steps from the first day into the month before', async () => {
    await selectOption('Day 1');
    await pressButton('Previous day');

    expectLabel('December 2026');
  });

  it('shows a change made in Product Detail on return', async () => {
    await pressButton(/^Night Cream, 11 days/);
    await changeStatus('Stopped');
    await pressButton('Back');

    expect(screen.getByTestId('stop-hatch')).toBeOnTheScreen();
  });
});

it('shows 29 days in a leap February', async () => {
  jest.setSystemTime(new Date(2028, 2, 5));
  await renderApp({ records: [CREAM] });
  await openCalendar();
  await pressButton('Previous month');

  expectLabel('Night Cream, 29 days, In use 1 Feb – 29 Feb');
  expect(screen.getAllByLabelText(/^Day \d+$/)).toHaveLength(29);
});

it('follows today into the next month when midnight passes', async () => {
  jest.setSystemTime(new Date(2027, 0, 31, 23, 59));
  await renderApp({ records: [CREAM] });
  await openCalendar();
  expectLabel('January 2027');

  await advanceTime(60_000);

  expectLabel('Night Cream, 1 day, In use 1 Feb – 1 Feb');
});
