import { findPatterns, parseIngredientList } from '..';
import { listDisplayNames } from '../../../../test/support/ingredientMatching';

function findTextPatterns(reactedTexts, toleratedTexts) {
  const buildProducts = (texts, outcome) =>
    texts.map((text, index) => ({
      id: `${outcome}${index}`,
      entries: parseIngredientList(text),
      outcome,
    }));
  return findPatterns([
    ...buildProducts(reactedTexts, 'reacted'),
    ...buildProducts(toleratedTexts, 'tolerated'),
  ]);
}

const repeatText = (text, count) => Array(count).fill(text);
const listPatternNames = ({ patterns }) =>
  patterns.map(({ ingredients }) => listDisplayNames(ingredients));

describe('findPatterns', () => {
  it('counts an ingredient once per product under any of its names', () => {
    const report = findTextPatterns(
      ['Parfum, Fragrance', '香料', '향료', 'Fragrance'],
      ['Parfum', ...repeatText('Urea', 7)],
    );
    expect(report.patterns).toMatchObject([
      {
        ingredients: [{ catalogId: 'Fragrance' }],
        reactedProductIds: ['reacted0', 'reacted1', 'reacted2', 'reacted3'],
        toleratedProductIds: ['tolerated0'],
      },
    ]);
  });

  it('does not count different ingredients as the name in their brackets', () => {
    const report = findTextPatterns(
      [
        ...repeatText('Ascorbyl Glucoside (Vitamin C)', 2),
        ...repeatText('Ascorbyl Palmitate (Vitamin C)', 2),
      ],
      repeatText('Urea', 8),
    );
    expect(report.patterns).toEqual([]);
  });

  it('calculates the one-sided Fisher exact p-value', () => {
    const report = findTextPatterns(
      [...repeatText('Mica', 4), 'Urea'],
      ['Mica', ...repeatText('Urea', 9)],
    );
    // (C(5,4) * C(10,1) + C(5,5)) / C(15,5)
    expect(report.patterns[0].pValue).toBeCloseTo(51 / 3003, 10);
  });

  it('omits an ingredient with a p-value of 1/35', () => {
    expect(findTextPatterns(repeatText('Mica', 3), repeatText('Urea', 4)).patterns).toEqual([]);
  });

  it('keeps an ingredient with a p-value of exactly 0.02', () => {
    expect(findTextPatterns(['Mica'], repeatText('Urea', 49)).patterns).toHaveLength(1);
  });

  it('never reports water', () => {
    expect(findTextPatterns(repeatText('Aqua/Eau', 5), repeatText('Urea', 5)).patterns).toEqual([]);
  });

  it('merges ingredients that occur in the same products', () => {
    const report = findTextPatterns(repeatText('Mica, Testane', 5), repeatText('Urea', 5));
    expect(listPatternNames(report)).toEqual([['Mica', 'Testane']]);
  });

  it('returns the five lowest p-values in ascending order', () => {
    const names = ['Aa', 'Bb', 'Cc', 'Dd', 'Ee', 'Ff'];
    const reactedTexts = [
      ...repeatText(names.join(), 5),
      ...names.map((_, index) => names.slice(index).join()),
    ];
    const report = findTextPatterns(reactedTexts, repeatText('Urea', 20));
    expect(listPatternNames(report)).toEqual([['Ff'], ['Ee'], ['Dd'], ['Cc'], ['Bb']]);
  });

  it('does not count a misspelled name', () => {
    const report = findTextPatterns(
      [...repeatText('Linalool', 4), 'LinaIool'],
      repeatText('Urea', 9),
    );
    expect(report.patterns[0].reactedProductIds).toHaveLength(4);
  });

  it('leaves products without ingredients out of both counts', () => {
    expect(findTextPatterns(['Mica', ''], [''])).toEqual({
      patterns: [],
      reactedCount: 1,
      toleratedCount: 0,
    });
  });
});
