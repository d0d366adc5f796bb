import { screen } from '@testing-library/react-native';

import {
  buildPeriod,
  expectAlert,
  expectHeading,
  expectLabel,
  expectNoText,
  expectSaveFailure,
  listTexts,
  openProduct,
  pickDate,
  pressButton,
  pressElement,
  readRecords,
  selectOption,
} from '../../../test/support/app';

describe('the history editor', () => {
  async function openHistory() {
    const periods = [
      buildPeriod('in_use', '2027-01-05', '2027-01-10'),
      buildPeriod('stopped', '2027-01-12'),
    ];
    const result = await openProduct({ periods });
    await pressButton('Edit history');
    return result;
  }

  it.each([
    ['From: 12 Jan 2027', '9 January 2027', 'This overlaps the period before.'],
    ['To: 10 Jan 2027', '4 January 2027', "The end can't be before the start."],
  ])('blocks saving when "%s" becomes %s', async (field, date, expectedError) => {
    const { services, record } = await openHistory();
    await pickDate(field, date);
    await pressButton('Save');

    expectAlert(expectedError);
    expect(await readRecords(services)).toEqual([record]);
  });

  it('reopens the earlier period when the current one is removed', async () => {
    await openHistory();
    await pressElement(screen.getAllByRole('button', { name: 'Remove' })[1]);
    await pressButton('Save');

    expect(listTexts(/ – /)).toEqual(['5 Jan – now']);
  });

  it('does not offer to remove the only period', async () => {
    await openProduct();
    await pressButton('Edit history');

    expectHeading('Current period');
    expectNoText('Remove');
  });

  it('keeps the draft and the stored history when the write fails', async () => {
    const { services, record } = await openHistory();
    services.failingOperations.add('setItem');
    await pressButton('Add an earlier period');
    await pressButton('Save');

    expectSaveFailure();
    expectLabel('From: 29 Dec 2026');
    expect(await readRecords(services)).toEqual([record]);
  });

  it('accepts an unchanged date that lies ahead after westward travel', async () => {
    await openProduct({ periods: [buildPeriod('in_use', '2027-01-21')] });
    await pressButton('Edit history');
    await selectOption('Wanted');
    await pressButton('Save');

    expectHeading('Rice Toner');
  });
});
