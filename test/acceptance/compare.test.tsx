import { buildRecord, compareProducts, expectLabel, listTexts, renderApp } from '../support/app';

describe('comparing two reviewed products', () => {
  beforeEach(async () => {
    const toner = buildRecord({
      name: 'Rice Toner',
      ingredientsRaw: 'Water, Glycerin, Niacinamide',
      reviews: [
        { redness: 1, pores: 3 },
        { redness: 2, scent: 1 },
      ],
    });
    const cream = buildRecord({
      name: 'Night Cream',
      ingredientsRaw: 'Water, Squalane, Glycerin',
      reviews: [{ tightness: 1, oiliness: 2 }],
    });
    await renderApp({ records: [toner, cream] });
    await compareProducts('Rice Toner', 'Night Cream');
  });

  it('shows both averages of each aspect', () => {
    expectLabel('Redness: 1.5 and 0.0');
    expectLabel('Tightness: 0.0 and 1.0');
    expectLabel('Oiliness: 0.0 and 2.0');
    expectLabel('Pores: 1.5 and 0.0');
    expectLabel('Breakouts: 0.0 and 0.0');
    expectLabel('Scent: 0.5 and 0.0');
  });

  it('lists the shared ingredients apart from those in only one', () => {
    expect(listTexts(/In both|Only in|Water|Glycerin|Niacinamide|Squalane/)).toEqual([
      'In both · 2',
      'Water',
      'Glycerin',
      'Only in this one · 1',
      'Niacinamide',
      'Only in this one · 1',
      'Squalane',
    ]);
  });
});
