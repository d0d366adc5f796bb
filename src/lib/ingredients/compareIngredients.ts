import { isCatalogKey } from './catalogIndex';
import type { IngredientEntry } from './types';

export interface IngredientComparison {
  /** Entries of the first list, in its spelling and order. */
  shared: IngredientEntry[];
  onlyInFirst: IngredientEntry[];
  onlyInSecond: IngredientEntry[];
}

/** Returns a test for whether an entry is the same ingredient as any of `entries`. */
export function createEntryFilter(
  entries: readonly IngredientEntry[],
): (entry: IngredientEntry) => boolean {
  const identityKeys = new Set(entries.flatMap(({ name }) => name.identityKeys));
  // A catalog name counts only as an identity: `Retinyl Palmitate (Vitamin A)` is not Retinol.
  const unknownKeys = new Set(
    entries.flatMap(({ name }) => name.keys).filter((key) => !isCatalogKey(key)),
  );
  const isKey = (key: string): boolean => identityKeys.has(key) || unknownKeys.has(key);
  const isUnknownIdentityKey = (key: string): boolean =>
    identityKeys.has(key) && unknownKeys.has(key);
  // One side must be an identity, or two entries marked `(nano)` would be the same ingredient.
  return ({ name }) => name.identityKeys.some(isKey) || name.keys.some(isUnknownIdentityKey);
}

/** Drops an entry whose ingredients all occur earlier under other names: `Aqua, Water`. */
function removeSynonyms(entries: readonly IngredientEntry[]): IngredientEntry[] {
  const seenKeys = new Set<string>();
  return entries.filter(({ name }) => {
    const previousSize = seenKeys.size;
    name.identityKeys.forEach((key) => seenKeys.add(key));
    return seenKeys.size > previousSize;
  });
}

export function compareIngredients(
  firstEntries: readonly IngredientEntry[],
  secondEntries: readonly IngredientEntry[],
): IngredientComparison {
  const isInFirst = createEntryFilter(firstEntries);
  const isInSecond = createEntryFilter(secondEntries);
  const distinctFirstEntries = removeSynonyms(firstEntries);
  return {
    shared: distinctFirstEntries.filter(isInSecond),
    onlyInFirst: distinctFirstEntries.filter((entry) => !isInSecond(entry)),
    onlyInSecond: removeSynonyms(secondEntries).filter((entry) => !isInFirst(entry)),
  };
}
