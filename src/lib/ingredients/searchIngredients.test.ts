import { matchesIngredientQuery } from '.';

describe('matchesIngredientQuery', () => {
  it.each([
    ['part of a name', 'Aqua, Testus Alba Oil', 'tus al'],
    ['a name with a comma', '水、1，2−ヘキサンジオール', '1,2-へき'],
    ['a wrapped name', 'Aqua, Testus\nAlba Oil', 'testus alba'],
    ['another language', '水、香料', 'fragrance'],
    ['a synonym inside a longer entry', 'Ingredients: Parfum (natural)', '향료'],
    ['a member of a group', 'Aqua, Geraniol', 'fragrance mix 1'],
  ])('finds %s', (_, ingredientsRaw, query) => {
    expect(matchesIngredientQuery({ ingredientsRaw }, query)).toBe(true);
  });

  it.each([
    ['a synonym that is part of another name', 'Benzyl Alcohol', 'エタノール'],
    ['text across two entries', 'Aqua\nUrea', 'aur'],
    ['a query without letters or digits', 'Aqua, Urea.', ', .'],
  ])('does not find %s', (_, ingredientsRaw, query) => {
    expect(matchesIngredientQuery({ ingredientsRaw }, query)).toBe(false);
  });
});
