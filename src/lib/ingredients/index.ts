export type { CatalogGroup, CatalogIngredient, GroupId } from './catalog/types';
export { getCatalogGroup, getCatalogIngredient } from './catalogIndex';
export { compareIngredients, type IngredientComparison } from './compareIngredients';
export { checkLabel, type LabelFindings, type LabelReport } from './matching/checkLabel';
export { findRuleMatches } from './matching/findRuleMatches';
export { buildRuleIndex, type RuleIndex } from './matching/ruleIndex';
export type { UnitemisedFragrance } from './matching/unitemisedFragrance';
export { listNormalisedIngredients, listNormalisedKeys } from './normalisedFields';
export { parseIngredientList } from './parser/parseIngredientList';
export {
  findPatterns,
  type IngredientPattern,
  type PatternReport,
  type ProductOutcome,
} from './patterns/findPatterns';
export {
  checkProductLabel,
  findProductsWithEntry,
  getProductEntries,
  getProductFindings,
  groupProductsByRule,
  type RuleProducts,
} from './productLabels';
export { describeName, findDuplicateRule } from './ruleNames';
export { matchesIngredientQuery } from './searchIngredients';
export { preloadCatalog, suggestCatalogNames } from './suggestCatalogNames';
export { normaliseName } from './text/normaliseName';
export type { IngredientEntry, MatchableRule, RuleMatch } from './types';
export { splitAliases } from './splitAliases';
export { foldText } from './text/lookupKey';
