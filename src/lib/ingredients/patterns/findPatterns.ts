import { getCatalogId, WATER_CATALOG_ID } from '../catalogIndex';
import { toLookupKey } from '../text/lookupKey';
import type { IngredientEntry } from '../types';
import { calculateFisherPValue } from './fisherExactTest';

export type ProductOutcome = 'reacted' | 'tolerated';

interface PatternProduct {
  id: string;
  entries: readonly IngredientEntry[];
  outcome: ProductOutcome;
}

type PatternIngredient = Pick<IngredientEntry, 'displayName' | 'catalogId'>;

export interface IngredientPattern {
  /** Ingredients that occur in exactly the same products, which the records cannot tell apart. */
  ingredients: PatternIngredient[];
  /** The products that contain them, by outcome. The lengths are the counts to show. */
  reactedProductIds: string[];
  toleratedProductIds: string[];
  pValue: number;
}

export interface PatternReport {
  /** At most five, lowest `pValue` first. */
  patterns: IngredientPattern[];
  /** The number of products with ingredients on each side. */
  reactedCount: number;
  toleratedCount: number;
}

interface IngredientUse extends Record<ProductOutcome, string[]> {
  entry: IngredientEntry;
}

const MAX_P_VALUE = 0.02;
/** Keeps a p-value of exactly `MAX_P_VALUE` despite floating-point error. */
const P_VALUE_TOLERANCE = 1e-12;
const MAX_PATTERN_COUNT = 5;

function indexUses(products: readonly PatternProduct[]): Map<string, IngredientUse> {
  const useByKey = new Map<string, IngredientUse>();
  for (const { id, entries, outcome } of products) {
    entries.forEach((entry) => {
      const { identityKeys } = entry.name;
      for (let index = 0; index < identityKeys.length; index += 1) {
        let use = useByKey.get(identityKeys[index]);
        if (!use) useByKey.set(identityKeys[index], (use = { entry, reacted: [], tolerated: [] }));
        const productIds = use[outcome];
        if (productIds.at(-1) !== id) productIds.push(id);
      }
    });
  }
  useByKey.delete(toLookupKey(WATER_CATALOG_ID));
  return useByKey;
}

/** An entry such as `Parfum/Aroma` holds two ingredients, so each takes its catalog name. */
function describeIngredient(
  key: string,
  { displayName, name }: IngredientEntry,
): PatternIngredient {
  const catalogId = getCatalogId(key);
  const isSoleIngredient = name.identityKeys.length === 1;
  return { displayName: isSoleIngredient ? displayName : (catalogId ?? displayName), catalogId };
}

/** Finds the ingredients that are more frequent in reacted products than chance suggests. */
export function findPatterns(products: readonly PatternProduct[]): PatternReport {
  const labelledProducts = products.filter(({ entries }) => entries.length > 0);
  const reactedCount = labelledProducts.filter(({ outcome }) => outcome === 'reacted').length;
  const toleratedCount = labelledProducts.length - reactedCount;
  const patternByProducts = new Map<string, IngredientPattern>();

  indexUses(labelledProducts).forEach(({ entry, reacted, tolerated }, key) => {
    if (reacted.length === 0) return;
    const pValue = calculateFisherPValue({
      reactedWithCount: reacted.length,
      toleratedWithCount: tolerated.length,
      reactedCount,
      toleratedCount,
    });
    if (pValue > MAX_P_VALUE + P_VALUE_TOLERANCE) return;
    const productsKey = JSON.stringify([reacted, tolerated]);
    const pattern = patternByProducts.get(productsKey) ?? {
      ingredients: [],
      reactedProductIds: reacted,
      toleratedProductIds: tolerated,
      pValue,
    };
    const ingredient = describeIngredient(key, entry);
    if (!pattern.ingredients.some(({ displayName }) => displayName === ingredient.displayName)) {
      pattern.ingredients.push(ingredient);
    }
    patternByProducts.set(productsKey, pattern);
  });

  const patterns = Array.from(patternByProducts.values())
    .sort((first, second) => first.pValue - second.pValue)
    .slice(0, MAX_PATTERN_COUNT);
  return { patterns, reactedCount, toleratedCount };
}
