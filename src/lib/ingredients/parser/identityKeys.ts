import { getCatalogId, isCatalogKey, resolveKey } from '../catalogIndex';

/** Catalog names that are less exact than their bracket: `Vitamin E (Tocopheryl Acetate)`. */
const GENERIC_KEY = /^(?:vitamin|ビタミン|비타민)/;

/**
 * `outerKeys` are an entry's names outside brackets; `catalogKeys` are all its canonical keys. A
 * bracket identifies the entry only when no outer name is a catalog ingredient, and a group name
 * in a bracket, such as `(Silicone)`, never does.
 */
export function selectIdentityKeys(
  outerKeys: readonly string[],
  catalogKeys: readonly string[],
): string[] {
  const outerIngredientKeys = outerKeys.filter(
    (key) => getCatalogId(key) && !GENERIC_KEY.test(key),
  );
  if (outerIngredientKeys.length > 0) return outerIngredientKeys.map(resolveKey);
  const resolvedOuterKeys = outerKeys.map(resolveKey);
  const bracketKeys = catalogKeys.filter(
    (key) => getCatalogId(key) && !resolvedOuterKeys.includes(key),
  );
  if (bracketKeys.length > 0) return bracketKeys;
  return resolvedOuterKeys.some(isCatalogKey)
    ? resolvedOuterKeys.filter(isCatalogKey)
    : resolvedOuterKeys;
}
