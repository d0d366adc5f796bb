import { suggestCatalogNames } from '.';

const suggestNames = (query) => suggestCatalogNames(query).map(({ name }) => name);

describe('suggestCatalogNames', () => {
  it.each([
    ['linal', 'Linalool'],
    ['えたの', 'エタノール'],
    ['ｴﾀﾉ', 'エタノール'],
    ['えたn', 'エタノール'],
    ['리날', '리날룰'],
    ['리나', '리날룰'],
    ['리모ㄴ', '리모넨'],
    ['BHA', 'BHA (Salicylic Acid)'],
    ['isothiazolinone', 'Methylisothiazolinone'],
  ])('completes %s to %s', (query, expectedName) => {
    expect(suggestNames(query)).toContain(expectedName);
  });

  it('puts an equal name before longer ones', () => {
    expect(suggestNames('ethanol')[0]).toBe('Ethanol');
  });

  it('suggests a group', () => {
    expect(suggestCatalogNames('parab')[0]).toMatchObject({ type: 'group', name: 'Parabens' });
  });

  it('suggests an ingredient once when several of its names match', () => {
    expect(suggestNames('sd alcohol')).toHaveLength(1);
  });

  it('returns at most maxCount suggestions', () => {
    expect(suggestCatalogNames('a', 3)).toHaveLength(3);
  });

  it.each(['', ' ', ','])('returns nothing for %j', (query) => {
    expect(suggestNames(query)).toEqual([]);
  });
});
