import { memoiseByText } from '@/lib/memoise';
import { findCatalogRecord, getCatalogId, isCatalogKey, resolveKey } from '../catalogIndex';
import { EMPTY_LIST, removeDuplicates } from '../collections';
import { hasNameCharacter, toLookupKey } from '../text/lookupKey';
import type { ParsedName } from '../types';
import { listAnnotations, removeAnnotations } from './brackets';
import { splitAtCommas } from './splitAtCommas';
import { getLastWord, splitSynonyms } from './synonyms';

/** Longer text is prose or a list without delimiters. The limit keeps parsing linear. */
export const MAX_NAME_LENGTH = 250;

/** `5%`, `2,5 % w/w`, `10,000ppm` */
export const CONCENTRATION_SOURCE =
  '\\d[\\d.,]{0,12} ?(?:%|(?:pp[mb]|mg|iu)(?:/\\w{1,4})?\\b)(?: ?(?:[wv]/[wv]|vol)\\b)?';
const CONCENTRATION = new RegExp(CONCENTRATION_SOURCE, 'gi');
/** `Titanium Dioxide CI 77891`, `C.I. 15850:1` */
const COLOUR_INDEX = /\bc\.? ?[il1]\.? ?(\d{5})(?::\d)?(?!\d)/gi;
/** `Organic Shea Butter`, `Petrolatum USP` */
const QUALIFIER = /^(?:(?:certified|organic|natural|pure|purified|contains) )+| (?:usp|nf|bio)$/gi;
/**
 * Catalog abbreviations that have another meaning alone in a bracket: `Camellia Oleifera (Tea)`,
 * and beta hydroxy acid in `Willow Bark Extract (BHA)`.
 */
const AMBIGUOUS_ABBREVIATION = /^ ?(?:tea|bha) ?$/i;
const COMPOSITE_NAME_SIGN = /[([\\/]|\d{5}/;

function parseSimpleName(displayName: string, text: string, printedKey: string): ParsedName {
  const record = findCatalogRecord(printedKey);
  const identityKeys = [record?.keys[0] ?? printedKey];
  return {
    displayName,
    catalogId: record?.catalogId,
    printedKey,
    keys: identityKeys[0] === printedKey ? identityKeys : [identityKeys[0], printedKey],
    identityKeys,
    unknownNames: record ? EMPTY_LIST : [text],
    partialKeys: EMPTY_LIST,
  };
}

/** `Parfum (Fragrance)` gives Fragrance; `Butyrospermum Parkii (Shea) Butter` gives Shea Butter. */
function collectBracketKeys(name: string, keys: string[], partialKeys: string[]): void {
  listAnnotations(name).forEach(({ content, suffix }) => {
    if (AMBIGUOUS_ABBREVIATION.test(content)) {
      (suffix ? keys : partialKeys).push(toLookupKey(content + suffix));
      return;
    }
    for (const synonym of splitAtCommas(content).flatMap(splitSynonyms)) {
      const plainSynonym = removeAnnotations(synonym);
      if (!hasNameCharacter(plainSynonym)) continue;
      keys.push(toLookupKey(plainSynonym + suffix));
      if (suffix) partialKeys.push(toLookupKey(plainSynonym));
      if (suffix.includes(' ')) partialKeys.push(toLookupKey(plainSynonym + getLastWord(suffix)));
      collectBracketKeys(synonym, keys, partialKeys);
    }
  });
}

function parseCompositeName(displayName: string, text: string, printedKey: string): ParsedName {
  const printedKeys = [printedKey];
  const mainKeys: string[] = [];
  const partialKeys: string[] = [];
  const unknownNames: string[] = [];
  splitSynonyms(text).forEach((synonym) => {
    const name = synonym.replace(COLOUR_INDEX, '');
    const plainName = removeAnnotations(name);
    const mainName = plainName.replace(QUALIFIER, '');
    if (hasNameCharacter(mainName)) {
      const mainKey = toLookupKey(mainName);
      mainKeys.push(mainKey);
      printedKeys.push(mainKey);
      if (plainName !== mainName) printedKeys.push(toLookupKey(plainName));
      if (!isCatalogKey(mainKey) && !isCatalogKey(printedKey)) unknownNames.push(mainName);
    }
    if (name !== synonym) {
      for (const [, number] of synonym.matchAll(COLOUR_INDEX))
        printedKeys.push(toLookupKey(number));
    }
    collectBracketKeys(name, printedKeys, partialKeys);
  });
  const catalogKeys = removeDuplicates(printedKeys.filter(isCatalogKey).map(resolveKey));
  return {
    displayName,
    catalogId: catalogKeys.map(getCatalogId).find(Boolean),
    printedKey,
    keys: removeDuplicates(catalogKeys.concat(printedKeys)),
    identityKeys: [catalogKeys, mainKeys].find((keys) => keys.length > 0) ?? [printedKey],
    unknownNames,
    partialKeys,
  };
}

/** Reads every name that one entry of normalised text carries, and resolves them through the catalog. */
export const parseName = memoiseByText((displayName): ParsedName => {
  const text = displayName.replace(CONCENTRATION, '').trim() || displayName;
  const printedKey = toLookupKey(text);
  const isComposite = COMPOSITE_NAME_SIGN.test(text) || text.search(QUALIFIER) !== -1;
  return isComposite && text.length <= MAX_NAME_LENGTH
    ? parseCompositeName(displayName, text, printedKey)
    : parseSimpleName(displayName, text, printedKey);
});

/** Reads text without brackets, slashes and concentrations, if it is a catalog ingredient. */
export function parseCatalogName(displayName: string): ParsedName | undefined {
  const name = parseSimpleName(displayName, displayName, toLookupKey(displayName));
  return name.catalogId ? name : undefined;
}

/** True when any of the names is a catalog ingredient or group. */
export function isKnownName(name: ParsedName): boolean {
  return isCatalogKey(name.identityKeys[0]);
}
