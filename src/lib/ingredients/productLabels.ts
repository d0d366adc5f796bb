import { memoiseByObject } from '@/lib/memoise';
import type { Product } from '@/types/records';

import { createEntryFilter } from './compareIngredients';
import { checkEntries, type LabelFindings, type LabelReport } from './matching/checkLabel';
import { findEntryMatches } from './matching/findRuleMatches';
import type { RuleIndex } from './matching/ruleIndex';
import { parseIngredientList } from './parser/parseIngredientList';
import type { IngredientEntry } from './types';

/** An immutable object: results are cached by its identity. */
export type LabelledProduct = Pick<Product, 'ingredientsRaw'>;

export interface RuleProducts<Item> {
  /** Products that contain the rule's ingredient. */
  exact: Item[];
  /** Other products with a possible match or a fragrance that is not itemised. */
  unclear: Item[];
}

export const getProductEntries = memoiseByObject(
  (product: LabelledProduct): readonly IngredientEntry[] =>
    parseIngredientList(product.ingredientsRaw),
);

const getLabelChecker = memoiseByObject((ruleIndex: RuleIndex) =>
  memoiseByObject((product: LabelledProduct) =>
    checkEntries(getProductEntries(product), ruleIndex),
  ),
);

export function checkProductLabel(product: LabelledProduct, ruleIndex: RuleIndex): LabelReport {
  return getLabelChecker(ruleIndex)(product);
}

/** The findings for a card's badges. With no rules it neither parses nor indexes the catalog. */
export function getProductFindings(product: LabelledProduct, ruleIndex: RuleIndex): LabelFindings {
  return ruleIndex.rules.length === 0
    ? checkEntries([], ruleIndex)
    : checkProductLabel(product, ruleIndex);
}

/** The products behind each rule, by rule id. Every rule of `ruleIndex` has an item. */
export function groupProductsByRule<Item extends LabelledProduct>(
  products: readonly Item[],
  ruleIndex: RuleIndex,
): Map<string, RuleProducts<Item>> {
  const productsByRuleId = new Map<string, RuleProducts<Item>>(
    ruleIndex.rules.map(({ id }) => [id, { exact: [], unclear: [] }]),
  );
  if (ruleIndex.rules.length === 0) return productsByRuleId;
  for (const product of products) {
    const { entryMatches, unitemisedFragrance } = checkProductLabel(product, ruleIndex);
    const listByRuleId = new Map<string, keyof RuleProducts<Item>>();
    unitemisedFragrance?.rules.forEach(({ id }) => listByRuleId.set(id, 'unclear'));
    entryMatches.forEach((entryMatch) => {
      if (!entryMatch) return;
      // A product contains a good ingredient even where a watch rule wins its highlight.
      for (const { rule, confidence } of findEntryMatches(entryMatch.entry, ruleIndex)) {
        if (confidence === 'exact') listByRuleId.set(rule.id, 'exact');
        else if (!listByRuleId.has(rule.id)) listByRuleId.set(rule.id, 'unclear');
      }
    });
    listByRuleId.forEach((list, ruleId) => productsByRuleId.get(ruleId)?.[list].push(product));
  }
  return productsByRuleId;
}

/** The products that contain the same ingredient as `entry`, by exact match. */
export function findProductsWithEntry<Item extends LabelledProduct>(
  products: readonly Item[],
  entry: IngredientEntry,
): Item[] {
  const isSameIngredient = createEntryFilter([entry]);
  return products.filter((product) => getProductEntries(product).some(isSameIngredient));
}
