import { screen } from '@testing-library/react-native';

import {
  buildPeriod,
  buildRecord,
  buildRecords,
  buildRule,
  compareProducts,
  expectHeading,
  expectLabel,
  expectText,
  getButton,
  listTexts,
  openTab,
  pressButton,
  renderApp,
  selectProducts,
} from '../../../test/support/app';

const STRONG_LEVELS = { redness: 3, tightness: 3, oiliness: 3, pores: 3, breakouts: 3, scent: 3 };
const RECORDS = [
  buildRecord({ name: 'Sun Milk', reviews: [STRONG_LEVELS] }),
  buildRecord({
    name: 'Rice Toner',
    ingredientsRaw: 'Aqua/Water, Alcohol',
    reviews: [
      { date: '2027-01-05', redness: 3 },
      { date: '2027-01-08', pores: 1 },
      { date: '2027-01-15', scentPreference: 'disliked' },
    ],
  }),
  buildRecord({
    name: 'Night Cream',
    ingredientsRaw: 'Water, Urea',
    periods: [buildPeriod('in_use', '2027-01-09')],
    reviews: [{ oiliness: 2 }],
  }),
  buildRecord({ name: 'Lip Balm' }),
];

describe('the list', () => {
  beforeEach(async () => {
    await renderApp({ records: RECORDS });
    await openTab('Compatibility');
  });

  function listSelectedLabels() {
    return screen
      .getAllByRole('checkbox', { checked: true })
      .map(({ props }) => props.accessibilityLabel);
  }

  it('sorts reviewed products by their latest score', () => {
    expect(listTexts(/Toner|Cream|Milk|Balm/)).toEqual(['Rice Toner', 'Night Cream', 'Sun Milk']);
  });

  it('shows the review count, scent preference and worst reaction beside the score', () => {
    expect(getButton('Rice Toner')).toHaveTextContent(
      /3 reviews.*Scent disliked.*Strong redness on 5 Jan.*100/,
    );
  });

  it('shows the six latest levels', () => {
    expectLabel(
      'Redness: None, Tightness: None, Oiliness: Noticeable, Pores: None, Breakouts: None, Scent: None',
    );
  });

  it('shows a score of 0 as "0"', () => {
    expect(screen.getByLabelText('Score 0')).toHaveTextContent('0');
  });

  it('needs two selected products to compare', async () => {
    await selectProducts('Rice Toner');

    expect(getButton('Select 1 more to compare')).toBeDisabled();
  });

  it('replaces the oldest selection with a third', async () => {
    await selectProducts('Night Cream', 'Rice Toner', 'Sun Milk');

    expect(listSelectedLabels()).toEqual(['Select Rice Toner', 'Select Sun Milk']);
  });

  it('does not count a deleted product as selected', async () => {
    await selectProducts('Night Cream', 'Rice Toner');
    await pressButton('Rice Toner');
    await pressButton('Delete product');
    await pressButton('Delete');
    await selectProducts('Sun Milk');

    expect(listSelectedLabels()).toEqual(['Select Night Cream', 'Select Sun Milk']);
  });
});

describe('Compare', () => {
  beforeEach(() =>
    renderApp({
      records: RECORDS,
      rules: [buildRule({ name: 'Ethanol' }), buildRule({ kind: 'good', name: 'Urea' })],
    }),
  );

  it('shows the average score, use days and worst reaction of each product', async () => {
    await compareProducts('Rice Toner', 'Night Cream');

    expect(getButton('Rice Toner')).toHaveTextContent(
      /93.*Average score.*20 days used.*Strong redness on 5 Jan/,
    );
    expect(getButton('Night Cream')).toHaveTextContent(/89.*Average score.*12 days used/);
  });

  it('treats Aqua/Water and Water as one shared ingredient', async () => {
    await compareProducts('Rice Toner', 'Night Cream');

    expectHeading('In both · 1');
  });

  it('highlights watch and good ingredients', async () => {
    await compareProducts('Rice Toner', 'Night Cream');

    expectLabel('Alcohol: to watch');
    expectLabel('Urea: suits you');
  });

  it('says which product has no ingredients', async () => {
    await compareProducts('Rice Toner', 'Sun Milk');

    expectText(/^No ingredients entered for Sun Milk/);
  });
});

describe('Patterns', () => {
  async function openPatterns({ aiFilled } = { aiFilled: false }) {
    const records = buildRecords(8, (index) =>
      index < 4
        ? { ingredientsRaw: 'Water, Linalool', reviews: [{ redness: 2 }], aiFilled }
        : { ingredientsRaw: 'Water, Urea', reviews: [{}] },
    );
    await renderApp({ records });
    await openTab('Compatibility');
    await pressButton('Patterns');
  }

  it('shows an ingredient with its counts, its products and the note on chance', async () => {
    await openPatterns();

    expectHeading('Linalool');
    expect(listTexts(/^(In \d|Product \d)/)).toEqual([
      'In 4 of 4 you reacted to',
      'Product 1',
      'Product 2',
      'Product 3',
      'Product 4',
      'In 0 of 4 that suited you',
    ]);
    expectText(/^Chance can explain a pattern/);
  });

  it('adds the ingredient to Watch', async () => {
    await openPatterns();
    await pressButton('Add to Watch');

    expectText('Watching');
  });

  it('leaves out unchecked AI lists and says what to record next', async () => {
    await openPatterns({ aiFilled: true });

    expectHeading('Nothing stands out yet');
    expectLabel('You reacted to: 0');
    expectLabel('Suited you: 4');
    expectText(/^If a product has bothered your skin/);
  });
});
