import { memoiseByObject, memoiseByText } from '@/lib/memoise';

import { getCatalogId, listCoveredRecords } from './catalogIndex';
import { listPossibleKeys } from './matching/possibleKeys';
import { getProductEntries, type LabelledProduct } from './productLabels';
import { foldText, toLookupKey } from './text/lookupKey';
import { isAscii } from './text/normaliseName';

const COMMA = /[,、，]/;
const LINE_BREAKS = /\n/g;
/** `tea` and `水` are catalog names, but more often a word or the first letters of another name. */
const SHORT_KEY = /^(?:[a-z]{1,3}|.)$/;
const MAX_CACHED_QUERY_COUNT = 50;

/** The folded label between commas. In a list with commas a line break may divide a name. */
const getSearchText = memoiseByObject(({ ingredientsRaw }: LabelledProduct) => {
  const text = COMMA.test(ingredientsRaw)
    ? ingredientsRaw
    : ingredientsRaw.replace(LINE_BREAKS, ',');
  return `,${foldText(text)},`;
});

/** The exact and possible keys of every entry as `,key,key,`, so that one search tests them all. */
const getKeyText = memoiseByObject((product: LabelledProduct) => {
  const keys: string[] = [];
  getProductEntries(product).forEach(({ name, literalKeys, wrappedKeys }) => {
    keys.push(name.keys.join());
    if (literalKeys.length + wrappedKeys.length > 0)
      keys.push(literalKeys.join(), wrappedKeys.join());
    if (name.unknownNames.length > 0) keys.push(listPossibleKeys(name).join());
  });
  return `,${keys.join()},`;
});

const getProductFilter = memoiseByText((query): ((product: LabelledProduct) => boolean) => {
  const foldedQuery = foldText(query);
  if (foldedQuery === '' || foldedQuery === ',') return () => false;
  const queryKey = toLookupKey(query);
  const isIngredientName = getCatalogId(queryKey) !== undefined && !SHORT_KEY.test(queryKey);
  const records = listCoveredRecords(queryKey);
  const spellings = records.flatMap(({ keys }) => keys);
  const asciiSpellings = spellings.filter(isAscii);
  const keyPatterns = [`,${queryKey}`, ...records.map(({ keys }) => `,${keys[0]},`)];
  return (product) => {
    const searchText = getSearchText(product);
    const containsQuery = searchText.includes(foldedQuery);
    if (containsQuery && (!isIngredientName || searchText.includes(`,${foldedQuery}`))) return true;
    if (spellings.length === 0) return false;
    const candidates = isAscii(searchText) ? asciiSpellings : spellings;
    const printedSpellings = candidates.filter((candidate) => searchText.includes(candidate));
    if (printedSpellings.length === 0 && !containsQuery) return false;
    // Parsing is the slow step, so it only decides whether a spelling is part of a longer name.
    return (
      printedSpellings.some((spelling) => searchText.includes(`,${spelling},`)) ||
      keyPatterns.some((keyPattern) => getKeyText(product).includes(keyPattern))
    );
  };
}, MAX_CACHED_QUERY_COUNT);

/**
 * A `query` that names a catalog ingredient finds that ingredient and the names that start with
 * `query`. Any other finds its text anywhere in the label, and the members of the group that it
 * names. An empty query matches nothing.
 */
export function matchesIngredientQuery(product: LabelledProduct, query: string): boolean {
  return getProductFilter(query)(product);
}
