import { EMPTY_LIST, removeDuplicates } from '@/lib/lists';
import { memoiseByText } from '@/lib/memoise';

import { findCatalogRecord, getCatalogId, isCatalogKey, resolveKey } from '../catalogIndex';
import { hasNameCharacter, toLookupKey } from '../text/lookupKey';
import type { ParsedName } from '../types';
import { listAnnotations, removeAnnotations } from './brackets';
import { selectIdentityKeys } from './identityKeys';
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
/** `Organic Shea Butter`, `Also contains Lanolin`, `2 Urea`, `Petrolatum USP`, `香料など` */
const QUALIFIER =
  /^(?:(?:certified|organic|natural|pure|purified|(?:extra )?virgin|(?:un)?refined|(?:also )?contains|[1-9]\d?) )+|(?: (?:usp|nf|bio|anhydrous)|など|ほか|[等他등])$/gi;
/** The word that `Tea Tree Essential Oil` and `ラベンダー精油` add to the name of the oil. */
const ESSENTIAL = / essential(?= oil$)|精(?<=..)(?=油$)|에센셜(?<=.{4})(?= ?오일$)/i;
const ESSENTIAL_OILS_KEY = toLookupKey('Essential oils');
/**
 * Catalog abbreviations that have another meaning alone in a bracket: `Camellia Oleifera (Tea)`,
 * and beta hydroxy acid in `Willow Bark Extract (BHA)`.
 */
export const AMBIGUOUS_ABBREVIATION = /^ ?(?:tea|bha) ?$/i;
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
      if (suffix.includes(' ') && ESSENTIAL.test(` ${suffix}`))
        keys.push(toLookupKey(`${plainSynonym} ${suffix}`.replace(ESSENTIAL, '')));
      if (suffix) partialKeys.push(toLookupKey(plainSynonym));
      if (suffix.includes(' ')) partialKeys.push(toLookupKey(plainSynonym + getLastWord(suffix)));
      collectBracketKeys(synonym, keys, partialKeys);
    }
  });
}

function listColourIndexKeys(text: string): string[] {
  return Array.from(text.matchAll(COLOUR_INDEX), ([, number]) => toLookupKey(number));
}

function parseCompositeName(displayName: string, text: string, printedKey: string): ParsedName {
  const isCatalogName = isCatalogKey(printedKey);
  const printedKeys = [printedKey];
  const outerKeys: string[] = [];
  const partialKeys: string[] = [];
  const unknownNames: string[] = [];
  splitSynonyms(text).forEach((synonym) => {
    const name = synonym.replace(COLOUR_INDEX, '');
    const plainName = removeAnnotations(name);
    const unqualifiedName = plainName.replace(QUALIFIER, '');
    const mainName = unqualifiedName.replace(ESSENTIAL, '');
    if (hasNameCharacter(mainName)) {
      const mainKey = mainName === text ? printedKey : toLookupKey(mainName);
      outerKeys.push(mainKey);
      printedKeys.push(mainKey);
      if (plainName !== mainName) printedKeys.push(toLookupKey(plainName));
      if (unqualifiedName !== mainName) partialKeys.push(ESSENTIAL_OILS_KEY);
      if (!isCatalogKey(mainKey) && !isCatalogName) unknownNames.push(mainName);
    }
    if (name !== synonym) {
      printedKeys.push(...listColourIndexKeys(synonym));
      outerKeys.push(...listColourIndexKeys(removeAnnotations(synonym)));
    }
    collectBracketKeys(name, printedKeys, partialKeys);
  });
  const catalogKeys = removeDuplicates(printedKeys.filter(isCatalogKey).map(resolveKey));
  const identityKeys = removeDuplicates(
    selectIdentityKeys(
      isCatalogName || outerKeys.length === 0 ? [printedKey] : outerKeys,
      catalogKeys,
    ),
  );
  return {
    displayName,
    catalogId: getCatalogId(identityKeys[0]),
    printedKey,
    keys: removeDuplicates(catalogKeys.concat(printedKeys)),
    identityKeys,
    unknownNames,
    partialKeys,
  };
}

/** Reads every name that one entry of normalised text carries, and resolves them through the catalog. */
export const parseName = memoiseByText((displayName): ParsedName => {
  const text = displayName.replace(CONCENTRATION, '').trim() || displayName;
  const printedKey = toLookupKey(text);
  const isComposite =
    COMPOSITE_NAME_SIGN.test(text) || text.search(QUALIFIER) !== -1 || ESSENTIAL.test(text);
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

/** True when the catalog knows every name outside the brackets. */
export function isCompleteName(name: ParsedName): boolean {
  return name.unknownNames.length === 0 && isKnownName(name);
}
