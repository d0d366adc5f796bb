import { memoiseByObject, memoiseByText } from '@/lib/memoise';
import { listCoveredRecords } from './catalogIndex';
import { getProductEntries, type LabelledProduct } from './productLabels';
import { foldText, toLookupKey } from './text/lookupKey';
import { isAscii } from './text/normaliseName';

const COMMA = /[,、，]/;
const LINE_BREAKS = /\n/g;
const MAX_CACHED_QUERY_COUNT = 50;

/** The folded label between commas. In a list with commas a line break may divide a name. */
const getSearchText = memoiseByObject(({ ingredientsRaw }: LabelledProduct) => {
  const text = COMMA.test(ingredientsRaw)
    ? ingredientsRaw
    : ingredientsRaw.replace(LINE_BREAKS, ',');
  return `,${foldText(text)},`;
});

const getProductFilter = memoiseByText((query): ((product: LabelledProduct) => boolean) => {
  const foldedQuery = foldText(query);
  if (foldedQuery === '' || foldedQuery === ',') return () => false;
  const records = listCoveredRecords(toLookupKey(query));
  const spellings = records.flatMap(({ keys }) => keys);
  const asciiSpellings = spellings.filter(isAscii);
  const canonicalKeys = new Set(records.map(({ keys }) => keys[0]));
  const isCanonicalKey = (key: string): boolean => canonicalKeys.has(key);
  return (product) => {
    const searchText = getSearchText(product);
    if (searchText.includes(foldedQuery)) return true;
    if (spellings.length === 0) return false;
    const candidates = isAscii(searchText) ? asciiSpellings : spellings;
    const spelling = candidates.find((candidate) => searchText.includes(candidate));
    if (spelling === undefined) return false;
    // Parsing is the slow step, so it only decides whether a spelling is part of a longer name.
    return (
      searchText.includes(`,${spelling},`) ||
      getProductEntries(product).some(({ name }) => name.keys.some(isCanonicalKey))
    );
  };
}, MAX_CACHED_QUERY_COUNT);

/**
 * True when the label contains `query` as text, or contains the catalog ingredient or a member of
 * the group that `query` names. An empty query matches nothing.
 */
export function matchesIngredientQuery(product: LabelledProduct, query: string): boolean {
  return getProductFilter(query)(product);
}
