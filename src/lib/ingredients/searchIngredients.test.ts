import { matchesIngredientQuery } from '.';

describe('matchesIngredientQuery', () => {
  it.each([
    ['part of a name', 'Aqua, Testus Alba Oil', 'tus al'],
    ['a name with a comma', '水、1，2−ヘキサンジオール', '1,2-へき'],
    ['a wrapped name', 'Aqua, Testus\nAlba Oil', 'testus alba'],
    ['another language', '水、香料', 'fragrance'],
    ['a synonym inside a longer entry', 'Ingredients: Parfum (natural)', '향료'],
    ['a member of a group', 'Aqua, Geraniol', 'fragrance mix 1'],
    ['a catalog name after a heading', 'Ingredients: Ethanol (70%)', 'ethanol'],
    ['a name that starts with a catalog name', 'Ingredients: Ethanolamine', 'ethanol'],
    ['a catalog name beside a missing comma', 'Limonene Geraniol, Aqua', 'geraniol'],
    ['a partly typed catalog name', 'Aqua, Phenoxyethanol', 'ethan'],
    ['a short word that is also a catalog name', 'Aqua, Green Tea Extract', 'tea'],
  ])('finds %s', (_, ingredientsRaw, query) => {
    expect(matchesIngredientQuery({ ingredientsRaw }, query)).toBe(true);
  });

  it.each([
    ['a synonym that is part of another name', 'Benzyl Alcohol', 'エタノール'],
    ['a catalog name that is part of another name', 'Aqua, Phenoxyethanol', 'ethanol'],
    ['a Korean name that is part of another name', '정제수, 페녹시에탄올', '에탄올'],
    ['text across two entries', 'Aqua\nUrea', 'aur'],
    ['a query without letters or digits', 'Aqua, Urea.', ', .'],
  ])('does not find %s', (_, ingredientsRaw, query) => {
    expect(matchesIngredientQuery({ ingredientsRaw }, query)).toBe(false);
  });
});
