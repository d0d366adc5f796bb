import { screen } from '@testing-library/react-native';

import {
  buildPeriod,
  buildRecord,
  buildRule,
  changeStatus,
  expectHeading,
  expectLabel,
  expectNoText,
  expectSaveFailure,
  expectText,
  listTexts,
  openProduct,
  pickDate,
  pressButton,
  readRecords,
} from '../../../test/support/app';

describe('the summary', () => {
  it('shows no span and no score for a product that was never used', async () => {
    await openProduct({ periods: [buildPeriod('wanted', '2027-01-01')] });

    expectLabel('Days used: 0');
    expectLabel('Total span: —');
    expect(screen.getByLabelText('No score yet')).toHaveTextContent('—');
  });

  it('shows the worst reaction with its date beside the latest score', async () => {
    await openProduct({ reviews: [{ date: '2027-01-05', redness: 3 }, { date: '2027-01-15' }] });

    expectLabel('Score 100');
    expectText('Strong redness on 5 Jan');
  });
});

describe('reviews', () => {
  const reviews = [2, 4, 1, 3].map((day) => ({
    date: `2027-01-0${day}`,
    memo: `Memo ${day}`,
    pores: day - 1,
  }));

  it('are listed newest first', async () => {
    await openProduct({ reviews });
    await pressButton('Show all 4 reviews');

    expect(listTexts(/^Memo/)).toEqual(['Memo 4', 'Memo 3', 'Memo 2', 'Memo 1']);
  });

  it('have a trend line from two reviews up', async () => {
    await openProduct({ reviews: reviews.slice(0, 2) });

    expectLabel('Scores from oldest to newest: 94, 83');
  });
});

describe('ingredients', () => {
  const rules = [
    buildRule({ name: 'Drying alcohols' }),
    buildRule({ kind: 'good', name: 'Ethanol' }),
    buildRule({ kind: 'good', name: 'Glycerin' }),
  ];

  it.each([
    ['', 'No ingredients entered'],
    ['Water, Urea', 'None of your watch ingredients among 2'],
  ])(
    'describes the label "%s" as "%s" with the packaging disclaimer',
    async (ingredientsRaw, expectedText) => {
      await openProduct({ ingredientsRaw }, { rules });

      expectText(expectedText);
      expectText(/confirm the ingredients on the packaging/);
    },
  );

  it('marks matches in the spelling of the label, with Watch ahead of Good', async () => {
    await openProduct({ ingredientsRaw: 'AQUA, ALCOHOL DENAT, GLYCERIN' }, { rules });

    expectLabel('AQUA');
    expectLabel('ALCOHOL DENAT: to watch');
    expectLabel('GLYCERIN: suits you');
  });

  it('marks an AI list as checked against the pack', async () => {
    const { services } = await openProduct({ ingredientsRaw: 'Water', aiFilled: true });
    await pressButton('I checked it against the pack');

    expectNoText(/^AI draft/);
    expect(await readRecords(services)).toMatchObject([{ product: { aiFilled: false } }]);
  });
});

describe('the ingredient sheet', () => {
  beforeEach(async () => {
    const records = [buildRecord({ name: 'Night Cream', ingredientsRaw: '水、メチルパラベン' })];
    await openProduct({ ingredientsRaw: 'Water, Methylparaben' }, { records });
    await pressButton('Methylparaben');
  });

  it('shows the role, other names and groups', () => {
    expectText('Preservative');
    expectText(/メチルパラベン/);
    expectText('Parabens');
  });

  it('opens another product with the ingredient', async () => {
    await pressButton('Night Cream');

    expectHeading('Night Cream');
  });

  it('adds the ingredient to Watch and flags it at once', async () => {
    await pressButton('Add to Watch');

    expectLabel('Methylparaben: to watch');
  });

  it('moves a listed ingredient to the other list', async () => {
    await pressButton('Add to Watch');
    await pressButton('Methylparaben: to watch');
    await pressButton('Move to Good');

    expectLabel('Methylparaben: suits you');
  });
});

describe('a status change', () => {
  it('closes the current period today and opens the next', async () => {
    await openProduct();
    await changeStatus('Stopped');

    expect(listTexts(/ – /)).toEqual(['20 Jan – now', '1 Jan – 20 Jan']);
  });

  it('does nothing for the current status', async () => {
    const { services, record } = await openProduct();
    await changeStatus('In use');

    expect(await readRecords(services)).toEqual([record]);
    expectNoText('Change date');
  });

  it('offers to change the date, which moves both sides of the boundary', async () => {
    await openProduct();
    await changeStatus('Used up');
    await pressButton('Change date');
    await pickDate('From: 20 Jan 2027', '12 January 2027');
    await pressButton('Save');

    expect(listTexts(/ – /)).toEqual(['12 Jan – now', '1 Jan – 12 Jan']);
    expectLabel('Total span: 12');
  });

  it('changes nothing when the write fails', async () => {
    const { services, record } = await openProduct();
    services.failingOperations.add('setItem');
    await changeStatus('Stopped');

    expectSaveFailure();
    expectNoText('Stopped');
    expect(await readRecords(services)).toEqual([record]);
  });
});

describe('deletion', () => {
  it('shows a name with template syntax as typed', async () => {
    await openProduct({ name: '{{name}} $t(tab.Settings) $& <b>' });
    await pressButton('Delete product');

    expectHeading('Delete {{name}} $t(tab.Settings) $& <b>?');
  });

  it('keeps the product when the write fails', async () => {
    const { services, record } = await openProduct();
    services.failingOperations.add('removeItem');
    await pressButton('Delete product');
    await pressButton('Delete');

    expectSaveFailure();
    expectHeading('Rice Toner');
    expect(await readRecords(services)).toEqual([record]);
  });

  it('does not show the missing-record state while the photo is being deleted', async () => {
    const { services } = await openProduct({ photoUri: 'photos/toner.jpg' });
    jest.spyOn(services.photos, 'deletePhoto').mockReturnValue(new Promise(() => {}));
    await pressButton('Delete product');
    await pressButton('Delete');

    expect(await readRecords(services)).toEqual([]);
    expectNoText('No longer here');
  });
});
