import * as byline from '@/components/domain/ProductByline';

import {
  buildPeriod,
  buildRecord,
  buildRecords,
  buildRule,
  enterText,
  expectHeading,
  expectLabel,
  expectText,
  getButton,
  listTexts,
  openProduct,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/app';

const RECORDS = [
  buildRecord({
    name: 'Rice Toner',
    brand: 'Aoi Lab',
    category: 'toner',
    ingredientsRaw: 'Aqua, Parfum',
    createdAt: '2027-01-03T00:00:00.000Z',
    periods: [buildPeriod('in_use', '2027-01-18')],
  }),
  buildRecord({
    name: 'Sun Milk',
    reminderDate: '2027-06-01',
    createdAt: '2027-01-02T00:00:00.000Z',
    periods: [
      buildPeriod('in_use', '2027-01-01', '2027-01-10'),
      buildPeriod('stopped', '2027-01-10'),
    ],
  }),
  buildRecord({
    name: 'Night Cream',
    reminderDate: '2027-03-01',
    periods: [buildPeriod('wanted', '2027-01-01')],
  }),
];

function listProductNames() {
  return listTexts(/^(Rice Toner|Sun Milk|Night Cream)$/);
}

async function searchProducts(query: string) {
  await pressButton('Search');
  await enterText('Name, brand or ingredient', query);
}

describe('the list', () => {
  beforeEach(() => renderApp({ records: RECORDS }));

  it('shows the most recently added product first', () => {
    expect(listProductNames()).toEqual(['Rice Toner', 'Sun Milk', 'Night Cream']);
  });

  it('shows the brand, category, use days and status on a card', () => {
    expect(getButton('Rice Toner')).toHaveTextContent(/Aoi Lab · Toner.*3.*days.*In use/);
  });

  it.each([
    ['Name', ['Night Cream', 'Rice Toner', 'Sun Milk']],
    ['Days used', ['Sun Milk', 'Rice Toner', 'Night Cream']],
    ['Use-up date', ['Night Cream', 'Sun Milk', 'Rice Toner']],
  ])('sorts by %s', async (order, expectedNames) => {
    await pressButton('Sort by');
    await selectOption(order);

    expect(listProductNames()).toEqual(expectedNames);
  });

  it('filters by current status', async () => {
    await selectOption('Stopped');

    expect(listProductNames()).toEqual(['Sun Milk']);
  });

  it('offers all products when a filter has none', async () => {
    await selectOption('Used up');
    expectHeading('Nothing used up yet');

    await pressButton('Show all products');

    expect(listProductNames()).toHaveLength(3);
  });

  it('starts a new product with the filtered status', async () => {
    await selectOption('Wanted');
    await pressButton('Add product');

    expectLabel('Wanted since: 20 Jan 2027');
  });

  it('finds a product by another name of its ingredient', async () => {
    await searchProducts('香料');

    expect(listProductNames()).toEqual(['Rice Toner']);
  });

  it('shows every product again when a search without matches is closed', async () => {
    await searchProducts('lipstick');
    expectHeading('No matches');

    await pressButton('Close search');

    expect(listProductNames()).toHaveLength(3);
  });
});

describe('a card', () => {
  it.each([
    ['Water, Methylisothiazolinome', '1 possible match'],
    ['Water, Parfum', 'Fragrance not itemised'],
  ])('marks the uncertain label "%s"', async (ingredientsRaw, expectedTag) => {
    const rules = [buildRule({ name: 'Methylisothiazolinone' }), buildRule({ name: 'Linalool' })];
    await renderApp({ records: [buildRecord({ ingredientsRaw })], rules });

    expectText(expectedTag);
  });

  it('has no caution badge for a name that only contains a watch name', async () => {
    const record = buildRecord({ name: 'Rice Toner', ingredientsRaw: 'Water, Phenoxyethanol' });
    await renderApp({ records: [record], rules: [buildRule({ name: 'Ethanol' })] });

    expect(getButton('Rice Toner')).not.toHaveTextContent(/watch|match/);
  });
});

describe('rendering', () => {
  it('mounts only the first cards of 200 products', async () => {
    await renderApp({ records: buildRecords(200) });

    expectText('Product 1');
    expect(listTexts(/^Product \d+$/).length).toBeLessThanOrEqual(20);
  });

  it('renders one card again when one product is edited', async () => {
    // Every render of a card renders its byline.
    const bylineSpy = jest.spyOn(byline, 'ProductByline');
    await openProduct({}, { records: buildRecords(4) });
    await pressButton('Edit product');
    await enterText('Name', 'Rice Lotion');
    bylineSpy.mockClear();

    await pressButton('Save');
    await pressButton('Back');

    const renderedNames = bylineSpy.mock.calls.map(([{ product }]) => product.name);
    expect(new Set(renderedNames)).toEqual(new Set(['Rice Lotion']));
  });
});
