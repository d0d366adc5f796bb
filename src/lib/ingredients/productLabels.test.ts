import {
  buildRuleIndex,
  checkProductLabel,
  findProductsWithEntry,
  getProductFindings,
  groupProductsByRule,
  parseIngredientList,
} from '.';
import { buildNamedRule, buildWatchIndex } from '../../../test/support/ingredientMatching';

const buildProducts = (...texts) => texts.map((ingredientsRaw) => ({ ingredientsRaw }));

describe('checkProductLabel', () => {
  const [product] = buildProducts('Aqua, Parfum');

  it('returns the same report for the same product and rules', () => {
    const ruleIndex = buildWatchIndex('Water');
    expect(checkProductLabel(product, ruleIndex)).toBe(checkProductLabel(product, ruleIndex));
  });

  it('matches again after the rules change', () => {
    checkProductLabel(product, buildWatchIndex('Water'));
    expect(checkProductLabel(product, buildWatchIndex('Water', 'Fragrance')).watchEntryCount).toBe(
      2,
    );
  });
});

describe('getProductFindings', () => {
  it('reports matches', () => {
    const findings = getProductFindings({ ingredientsRaw: '香料' }, buildWatchIndex('Parfum'));
    expect(findings.watchEntryCount).toBe(1);
  });

  it('does not read the label when there are no rules', () => {
    const readLabel = jest.fn();
    getProductFindings(
      Object.defineProperty({}, 'ingredientsRaw', { get: readLabel }),
      buildWatchIndex(),
    );
    expect(readLabel).not.toHaveBeenCalled();
  });

  it.each([
    ['there are no rules', 'Aqua', []],
    ['the product has no ingredients', '', [buildNamedRule('Water')]],
  ])('does not read the catalog when %s', (_, ingredientsRaw, rules) => {
    const readCatalog = jest.fn(() => []);
    jest.isolateModules(() => {
      jest.doMock('./catalog', () =>
        Object.defineProperty({ CATALOG_GROUPS: [] }, 'CATALOG_INGREDIENTS', { get: readCatalog }),
      );
      const ingredients = jest.requireActual('.');
      ingredients.getProductFindings({ ingredientsRaw }, ingredients.buildRuleIndex(rules));
    });
    expect(readCatalog).not.toHaveBeenCalled();
  });
});

describe('groupProductsByRule', () => {
  it('separates exact products from possible and unitemised ones', () => {
    const products = buildProducts('リナロール', 'LinaIool', 'Parfum', 'Aqua');
    expect(groupProductsByRule(products, buildWatchIndex('Linalool')).get('Linalool')).toEqual({
      exact: [products[0]],
      unclear: [products[1], products[2]],
    });
  });

  it('lists a product once when several entries match', () => {
    const products = buildProducts('Methylparaben, Ethylparaben, Propylparabem');
    expect(groupProductsByRule(products, buildWatchIndex('Parabens')).get('Parabens')).toEqual({
      exact: products,
      unclear: [],
    });
  });

  it('counts a good ingredient that a watch rule also matches', () => {
    const ruleIndex = buildRuleIndex([
      buildNamedRule('Geraniol', 'good'),
      buildNamedRule('Fragrance mix I'),
    ]);
    const products = buildProducts('Geraniol');
    expect(groupProductsByRule(products, ruleIndex).get('Geraniol').exact).toEqual(products);
  });
});

describe('findProductsWithEntry', () => {
  it('finds the ingredient under any name, by exact match only', () => {
    const products = buildProducts('향료', 'Parfun', 'Aqua');
    expect(findProductsWithEntry(products, parseIngredientList('Parfum')[0])).toEqual([
      products[0],
    ]);
  });
});
