import { compareIngredients, parseIngredientList } from '.';
import { listDisplayNames } from '../../../test/support/ingredientMatching';

const compareTexts = (firstText, secondText) =>
  compareIngredients(parseIngredientList(firstText), parseIngredientList(secondText));

describe('compareIngredients', () => {
  it('separates shared entries from those in one list', () => {
    expect(compareTexts('Aqua/Water, Urea', 'Mica, Water')).toMatchObject({
      shared: [{ displayName: 'Aqua/Water' }],
      onlyInFirst: [{ displayName: 'Urea' }],
      onlyInSecond: [{ displayName: 'Mica' }],
    });
  });

  it.each([
    ['香料', 'Parfum'],
    ['Testus Alba (Testnut) Oil', 'Testnut Oil'],
    ['Retinyl Palmitate (Vitamin A)', 'Retinyl Palmitate'],
    ['Vitamin E (Tocopheryl Acetate)', 'Tocopheryl Acetate'],
    ['Silicone (Dimethicone)', 'Dimethicone'],
    ['Testane (Glycerin)', 'Glycerin'],
    ['Testane 5%', 'TESTANE'],
  ])('shares %s with %s', (firstText, secondText) => {
    expect(compareTexts(firstText, secondText)).toMatchObject({
      onlyInFirst: [],
      onlyInSecond: [],
    });
  });

  it.each([
    ['Linalool', 'LinaIool'],
    ['Limonene Geraniol', 'Geraniol'],
    ['Ascorbyl Glucoside (Vitamin C)', 'Ascorbyl Palmitate (Vitamin C)'],
    ['Dimethicone (Silicone)', 'Cyclopentasiloxane (Silicone)'],
    ['Testicone (Silicone)', 'Probicone (Silicone)'],
    ['Retinyl Palmitate (Vitamin A)', 'Retinol'],
    ['Retinol', 'Retinyl Palmitate (Vitamin A)'],
    ['Testane (nano)', 'Probane (nano)'],
    ['テスト酸(Ca/Na)', 'テスト酸(Ca/Al)'],
    ['1,2-Testanediol', '1,3-Probanediol'],
  ])('does not share %s with %s', (firstText, secondText) => {
    expect(compareTexts(firstText, secondText).shared).toEqual([]);
  });

  it('lists an ingredient once when a label prints two of its names', () => {
    expect(listDisplayNames(compareTexts('Aqua, Water', 'Eau').shared)).toEqual(['Aqua']);
  });
});
