import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildPeriod,
  doublePressButton,
  enterText,
  expectAlert,
  expectFieldValue,
  expectHeading,
  expectLabel,
  expectSaveFailure,
  expectText,
  openProduct,
  pressButton,
  readRecords,
  runEvent,
  selectOption,
  setLevel,
  type TestServices,
} from '../../../test/support/app';

describe('a new review', () => {
  let services: TestServices;

  beforeEach(async () => {
    const periods = [
      buildPeriod('in_use', '2027-01-01', '2027-01-10'),
      buildPeriod('stopped', '2027-01-10'),
    ];
    ({ services } = await openProduct({ periods }));
    await pressButton('Add review');
  });

  async function readReviews() {
    return (await readRecords(services))[0].reviews;
  }

  it('is stored for today with its levels, scent preference and memo', async () => {
    await setLevel('Scent', 3);
    await selectOption('Disliked');
    await enterText('Memo', 'Smells of roses');
    await pressButton('Save');

    expectText('Smells of roses');
    expect(await readReviews()).toMatchObject([
      { date: '2027-01-20', redness: 0, scent: 3, scentPreference: 'disliked' },
    ]);
  });

  it('updates the score as a level changes', async () => {
    await setLevel('Redness', 3);

    expectLabel('Score 83');
  });

  it('lets a screen reader step a level', async () => {
    const slider = screen.getByRole('adjustable', { name: 'Pores' });
    await runEvent(() =>
      fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
    );

    expect(slider).toHaveAccessibilityValue({ now: 1, text: 'Slight' });
  });

  it('clears the scent preference on a second tap', async () => {
    await selectOption('Liked');
    await selectOption('Liked');
    await pressButton('Save');

    expect(await readReviews()).toMatchObject([{ scentPreference: null }]);
  });

  it('offers the last day of use as its date', async () => {
    await pressButton('Last day of use: 10 Jan');
    await pressButton('Save');

    expect(await readReviews()).toMatchObject([{ date: '2027-01-10' }]);
  });

  it('accepts a memo of 1,000 emoji', async () => {
    await enterText('Memo', '🌿'.repeat(1000));
    expectText('1,000 / 1,000');
    await pressButton('Save');

    expect(await readReviews()).toHaveLength(1);
  });

  it('refuses a memo of 1,001 characters and keeps the text', async () => {
    await enterText('Memo', 'a'.repeat(1001));
    await pressButton('Save');

    expectAlert('Use at most 1,000 characters.');
    expectFieldValue('Memo', 'a'.repeat(1001));
    expect(await readReviews()).toEqual([]);
  });

  it('is stored once on a double tap', async () => {
    await doublePressButton('Save');

    expectHeading('Rice Toner');
    expect(await readReviews()).toHaveLength(1);
  });

  it('keeps the draft and stores nothing when the write fails', async () => {
    services.failingOperations.add('setItem');
    await enterText('Memo', 'Stings');
    await pressButton('Save');

    expectSaveFailure();
    expectFieldValue('Memo', 'Stings');
    expect(await readReviews()).toEqual([]);
  });

  it('asks before a changed level is discarded', async () => {
    await setLevel('Redness', 1);
    await pressButton('Back');

    expectHeading('Discard your changes?');
  });
});

describe('a saved review', () => {
  async function openReview() {
    const result = await openProduct({ reviews: [{ redness: 2, memo: 'Stings' }] });
    await pressButton('Stings');
    return result;
  }

  it('is updated in place', async () => {
    const { services, record } = await openReview();
    await setLevel('Redness', 1);
    await pressButton('Save');

    const [{ reviews }] = await readRecords(services);
    expect(reviews).toEqual([{ ...record.reviews[0], redness: 1 }]);
  });

  it('is deleted after confirmation, also with unsaved changes', async () => {
    await openReview();
    await setLevel('Redness', 1);
    await pressButton('Delete review');
    await pressButton('Delete');

    expectText(/^No reviews yet/);
  });
});
