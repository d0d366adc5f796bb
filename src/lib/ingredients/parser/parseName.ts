import { memoiseByText } from '../cache';
import { getCatalogId, isCatalogKey, resolveKey } from '../catalogIndex';
import { removeDuplicates } from '../collections';
import { foldText, toLookupKey } from '../text/lookupKey';
import type { ParsedName } from '../types';
import { listAnnotations, removeAnnotations } from './brackets';
import { splitAtCommas } from './splitAtCommas';
import { splitSynonyms } from './synonyms';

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
const COMPOSITE_NAME_SIGN = /[([\\/]|\d{5}/;

/** `Parfum (Fragrance)` gives Fragrance; `Butyrospermum Parkii (Shea) Butter` gives Shea Butter. */
function listBracketNames(name: string): string[] {
  return listAnnotations(name).flatMap(({ content, suffix }) =>
    splitAtCommas(content)
      .flatMap(splitSynonyms)
      .map((synonym) => `${synonym} ${suffix}`),
  );
}

function listKeys(names: readonly string[]): string[] {
  return removeDuplicates(names).filter(foldText).map(toLookupKey);
}

function parseSimpleName(displayName: string, printedKey: string): ParsedName {
  const resolvedKey = resolveKey(printedKey);
  return {
    displayName,
    catalogId: getCatalogId(printedKey),
    printedKey,
    keys: resolvedKey === printedKey ? [printedKey] : [resolvedKey, printedKey],
    identityKeys: [resolvedKey],
    unknownNames: isCatalogKey(printedKey) ? [] : [displayName.replace(CONCENTRATION, '')],
  };
}

function parseCompositeName(displayName: string, text: string, printedKey: string): ParsedName {
  const colourNumbers = Array.from(text.matchAll(COLOUR_INDEX), ([, number]) => number);
  const synonyms = splitSynonyms(text).map((synonym) => synonym.replace(COLOUR_INDEX, '').trim());
  const plainNames = synonyms.map(removeAnnotations);
  const mainNames = plainNames.map((name) => name.replace(QUALIFIER, '')).filter(foldText);
  const mainKeys = mainNames.map(toLookupKey);
  const bracketNames = synonyms.flatMap(listBracketNames);
  const otherNames = plainNames.concat(
    synonyms,
    bracketNames.map(removeAnnotations),
    bracketNames.flatMap(listBracketNames),
    colourNumbers,
  );
  const printedKeys = [printedKey, ...mainKeys, ...listKeys(otherNames)];
  const catalogKeys = removeDuplicates(printedKeys.filter(isCatalogKey).map(resolveKey));
  return {
    displayName,
    catalogId: catalogKeys.map(getCatalogId).find(Boolean),
    printedKey,
    keys: removeDuplicates(catalogKeys.concat(printedKeys)),
    identityKeys: [catalogKeys, mainKeys].find((keys) => keys.length > 0) ?? [printedKey],
    unknownNames: isCatalogKey(printedKey)
      ? []
      : mainNames.filter((_, index) => !isCatalogKey(mainKeys[index])),
  };
}

/** Reads every name that one entry of clean text carries, and resolves them through the catalog. */
export const parseName = memoiseByText((displayName): ParsedName => {
  const text = displayName.replace(CONCENTRATION, '').trim() || displayName;
  const printedKey = toLookupKey(text);
  const isComposite = COMPOSITE_NAME_SIGN.test(text) || text.search(QUALIFIER) !== -1;
  return isComposite && text.length <= MAX_NAME_LENGTH
    ? parseCompositeName(displayName, text, printedKey)
    : parseSimpleName(displayName, printedKey);
});

/** True when any of the names is a catalog ingredient or group. */
export function isKnownName(name: ParsedName): boolean {
  return isCatalogKey(name.identityKeys[0]);
}
