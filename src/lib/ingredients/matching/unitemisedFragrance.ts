import { createLazyValue, memoiseByObject } from '@/lib/memoise';

import { FRAGRANCE_ALLERGENS } from '../catalog/data/fragranceAllergens';
import type { CatalogIngredient, GroupId } from '../catalog/types';
import { findCatalogRecord, FRAGRANCE_CATALOG_ID, listCoveredRecords } from '../catalogIndex';
import { listRuleKeys } from '../ruleNames';
import { toLookupKey } from '../text/lookupKey';
import type { IngredientEntry, MatchableRule, ParsedName, RuleMatch } from '../types';
import { buildFuzzyIndex, findSimilarKeys } from './fuzzyIndex';
import { listPossibleKeys } from './possibleKeys';
import type { RuleIndex } from './ruleIndex';

export interface UnitemisedFragrance {
  /** The entry that stands for the whole fragrance, such as `Parfum`, `Aroma` or `香料`. */
  entry: IngredientEntry;
  /** The watch rules for fragrance allergens that the label neither confirms nor excludes. */
  rules: MatchableRule[];
}

const ALLERGEN_GROUP_IDS: GroupId[] = ['fragranceMix1', 'fragranceMix2', 'euFragranceAllergens'];
/** Japanese labels need not name allergens, so naming one says nothing about the others. */
const JAPANESE_FRAGRANCE = /香[料味]/;
const FLAVOR_KEY = toLookupKey('Flavor');
const FRAGRANCE_KEY = toLookupKey(FRAGRANCE_CATALOG_ID);
const getFragranceSpellings = createLazyValue(() =>
  buildFuzzyIndex(findCatalogRecord(FRAGRANCE_KEY)?.keys ?? []),
);

function isAllergen({ groups }: CatalogIngredient): boolean {
  return groups?.some((groupId) => ALLERGEN_GROUP_IDS.includes(groupId)) ?? false;
}

function isAllergenKey(key: string): boolean {
  const item = findCatalogRecord(key)?.item;
  if (item?.type === 'group') return ALLERGEN_GROUP_IDS.includes(item.group.id);
  return item !== undefined && isAllergen(item.ingredient);
}

/** The original 26 EU allergens, which every label that itemises its fragrance has to name. */
const getOriginalAllergensByKey = createLazyValue(
  () => new Map(FRAGRANCE_ALLERGENS.map((allergen) => [toLookupKey(allergen.inci), allergen])),
);

/** Menthol, an essential oil or a preservative is listed in its own right and itemises nothing. */
function isItemisedAllergen({ name }: IngredientEntry): boolean {
  return name.keys.some((key) => getOriginalAllergensByKey().get(key)?.role === 'fragrance');
}

/** True when `rule` covers an allergen outside the original 26, such as Linalyl Acetate. */
const coversAddedAllergen = memoiseByObject((rule: MatchableRule) =>
  listRuleKeys(rule)
    .flatMap(listCoveredRecords)
    .some(
      ({ item, keys }) =>
        item.type === 'ingredient' &&
        isAllergen(item.ingredient) &&
        !getOriginalAllergensByKey().has(keys[0]),
    ),
);

const mayBeFragrance = memoiseByObject(
  (name: ParsedName) =>
    listPossibleKeys(name).includes(FRAGRANCE_KEY) ||
    findSimilarKeys(name.printedKey, getFragranceSpellings()).length > 0,
);

function isFragranceEntry({ name }: IngredientEntry): boolean {
  return (
    name.keys.includes(FRAGRANCE_KEY) ||
    name.keys.includes(FLAVOR_KEY) ||
    (name.unknownNames.length > 0 && mayBeFragrance(name))
  );
}

const listAllergenRules = memoiseByObject(({ rules }: RuleIndex) =>
  rules.filter((rule) => rule.kind === 'watch' && listRuleKeys(rule).some(isAllergenKey)),
);

export function findUnitemisedFragrance(
  entries: readonly IngredientEntry[],
  ruleIndex: RuleIndex,
  exactMatches: readonly RuleMatch[],
): UnitemisedFragrance | null {
  if (entries.length === 0) return null;
  const rules = listAllergenRules(ruleIndex).filter(
    (rule) => !exactMatches.some((match) => match.rule === rule),
  );
  const entry = rules.length > 0 && entries.find(isFragranceEntry);
  if (!entry) return null;
  const isItemised =
    !JAPANESE_FRAGRANCE.test(entry.displayName) && entries.some(isItemisedAllergen);
  const unclearRules = isItemised ? rules.filter(coversAddedAllergen) : rules;
  return unclearRules.length > 0 ? { entry, rules: unclearRules } : null;
}
