import { screen } from '@testing-library/react-native';

import {
  buildPeriod,
  buildRule,
  doublePressButton,
  enterText,
  expectAlert,
  expectFieldValue,
  expectHeading,
  expectLabel,
  expectSaveFailure,
  expectText,
  fillNewProduct,
  getButton,
  openProduct,
  pasteText,
  pickDate,
  pressButton,
  readRecords,
  renderApp,
  runEvent,
  selectOption,
  type TestServices,
} from '../../../test/support/app';

describe('a new product', () => {
  let services: TestServices;

  beforeEach(async () => {
    const rules = [
      buildRule({ name: 'Parabens' }),
      buildRule({ name: 'Linalool' }),
      buildRule({ kind: 'good', name: 'Glycerin' }),
    ];
    services = await renderApp({ rules });
    await fillNewProduct('Rice Toner');
  });

  it('is stored with its fields and opens in Product Detail', async () => {
    await enterText('Brand', ' Aoi Lab ');
    await selectOption('Toner');
    await pressButton('Save');

    expectHeading('Rice Toner');
    expect(await readRecords(services)).toMatchObject([
      {
        product: { name: 'Rice Toner', brand: 'Aoi Lab', category: 'toner' },
        periods: [buildPeriod('in_use', '2027-01-20')],
      },
    ]);
  });

  it('needs a name', async () => {
    await enterText('Name', '  ');
    await pressButton('Save');

    expectAlert('Enter a name.');
    expect(await readRecords(services)).toEqual([]);
  });

  it.each([
    ['Name', 100],
    ['Brand', 60],
    ['Ingredients', 20_000],
  ])('refuses %s past %i characters and keeps the text', async (label, limit) => {
    const text = 'a'.repeat(limit + 1);
    await enterText(label, text);
    await pressButton('Save');

    expectAlert(`Use at most ${limit.toLocaleString('en')} characters.`);
    expectFieldValue(label, text);
    expect(await readRecords(services)).toEqual([]);
  });

  it('is stored once on a double tap', async () => {
    await doublePressButton('Save');

    expect(await readRecords(services)).toHaveLength(1);
  });

  it('keeps the draft and stores nothing when the write fails', async () => {
    services.failingOperations.add('setItem');
    await pressButton('Save');

    expectSaveFailure();
    expectFieldValue('Name', 'Rice Toner');
    expect(await readRecords(services)).toEqual([]);
  });

  it('keeps the draft when the user declines to discard it', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');

    expectFieldValue('Name', 'Rice Toner');
  });

  it('stores nothing when the draft is discarded', async () => {
    await pressButton('Back');
    await pressButton('Discard');

    expectHeading('Start your shelf');
  });

  describe('ingredients', () => {
    it('counts the pasted, watch and good ingredients', async () => {
      await pasteText('Ingredients: Aqua, Glycerin, Methylparaben.');

      expectText('3 ingredients');
      expectText('1 to watch');
      expectText('1 good');
    });

    it.each([
      ['Replace the list', 'Urea'],
      ['Add to the end', 'Water\nUrea'],
    ])('offers "%s" when pasting over typed text', async (choice, expectedText) => {
      await enterText('Ingredients', 'Water');
      await pasteText('Urea');
      await pressButton(choice);

      expectFieldValue('Ingredients', expectedText);
    });

    it('says when there is nothing to paste', async () => {
      await pasteText('');

      expectAlert(/^Nothing to paste/);
    });

    it('names the group member and the good ingredient on the save sheet', async () => {
      await enterText('Ingredients', '水、グリセリン、メチルパラベン');
      await pressButton('Save');

      expectText('Parabens');
      expectText('Methylparaben · Listed as “メチルパラベン” · 3rd of 3');
      expectText('Glycerin');
    });

    it('warns on the save sheet that a fragrance is not itemised', async () => {
      await enterText('Ingredients', 'Aqua, Parfum');
      await pressButton('Save');

      expectHeading('Worth a closer look');
      expectText(/not itemised in full, so “Parfum” could include Linalool/);
    });
  });

  describe('added as Used up', () => {
    beforeEach(async () => {
      await selectOption('Used up');
      await pickDate(/^Used up on:/, '10 January 2027');
    });

    it('stores the earlier use as a period', async () => {
      await pickDate(/^First used/, '3 January 2027');
      await pressButton('Save');

      const [{ periods }] = await readRecords(services);
      expect(periods).toMatchObject([
        buildPeriod('in_use', '2027-01-03', '2027-01-10'),
        buildPeriod('used_up', '2027-01-10'),
      ]);
    });

    it('refuses a first use after the end', async () => {
      await pickDate(/^First used/, '11 January 2027');
      await pressButton('Save');

      expectAlert("Use can't begin after it ended.");
      expect(await readRecords(services)).toEqual([]);
    });
  });

  it('cannot start in the future', async () => {
    await pressButton(/^Started:/);

    expect(screen.getByRole('radio', { name: '21 January 2027' })).toBeDisabled();
    expect(getButton('Next month')).toBeDisabled();
  });

  it('counts a reminder shortcut from the start date', async () => {
    await pickDate(/^Started:/, '5 January 2027');
    await selectOption('6 months after opening');

    expectLabel('Use up by: 5 Jul 2027');
  });
});

describe('an existing product', () => {
  it('keeps its history and reviews when it is edited', async () => {
    const { services, record } = await openProduct({ reviews: [{ redness: 1 }] });
    await pressButton('Edit product');
    await enterText('Name', 'Rice Lotion');
    await pressButton('Save');

    expectHeading('Rice Lotion');
    expect(await readRecords(services)).toMatchObject([
      { ...record, product: { name: 'Rice Lotion' } },
    ]);
  });

  it('closes without a question when nothing changed', async () => {
    await openProduct();
    await pressButton('Edit product');
    await pressButton('Back');

    expectHeading('Rice Toner');
  });

  it('keeps its draft while the history is edited', async () => {
    await openProduct();
    await pressButton('Edit product');
    await enterText('Brand', 'Aoi Lab');
    await pressButton('Edit history');
    await selectOption('Wanted');
    await pressButton('Save');

    expectText('Wanted');
    expectFieldValue('Brand', 'Aoi Lab');
  });

  it('has no form once it was deleted by way of a notification', async () => {
    const { services, record } = await openProduct();
    await pressButton('Edit product');
    await runEvent(() => services.notifications.tapNotification(record.product.id));
    await pressButton('Delete product');
    await pressButton('Delete');

    expectHeading('No longer here');
  });
});

it('does not claim a watch check on the save sheet when the Watch list is empty', async () => {
  await renderApp({ rules: [buildRule({ kind: 'good', name: 'Glycerin' })] });
  await fillNewProduct('Rice Toner');
  await enterText('Ingredients', 'Aqua, Glycerin');
  await pressButton('Save');

  expectHeading('1 from your Good list');
});
