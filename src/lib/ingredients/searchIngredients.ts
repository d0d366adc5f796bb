import { memoiseByObject, memoiseByText } from './cache';
import { type CatalogRecord, findCatalogRecord } from './catalogIndex';
import { getProductEntries, type LabelledProduct } from './productLabels';
import { foldText, toLookupKey } from './text/lookupKey';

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

function listQueryRecords(query: string): CatalogRecord[] {
  const record = findCatalogRecord(toLookupKey(query));
  if (!record) return [];
  const members = record.item.type === 'group' ? record.item.members : [];
  return [record, ...members.flatMap(({ inci }) => listQueryRecords(inci))];
}

const getProductFilter = memoiseByText((query): ((product: LabelledProduct) => boolean) => {
  const foldedQuery = foldText(query);
  if (foldedQuery === '' || foldedQuery === ',') return () => false;
  const records = listQueryRecords(query);
  const spellings = records.flatMap(({ keys }) => keys);
  const canonicalKeys = new Set(records.map(({ keys }) => keys[0]));
  const isCanonicalKey = (key: string): boolean => canonicalKeys.has(key);
  return (product) => {
    const searchText = getSearchText(product);
    if (searchText.includes(foldedQuery)) return true;
    const foundSpellings = spellings.filter((spelling) => searchText.includes(spelling));
    if (foundSpellings.length === 0) return false;
    // Parsing is the slow step, so it only decides whether a spelling is part of a longer name.
    return (
      foundSpellings.some((spelling) => searchText.includes(`,${spelling},`)) ||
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
