import { createLazyValue } from '@/lib/memoise';

import { type CatalogItem, getRecordsByKey, listCatalogRecords } from './catalogIndex';
import { foldText } from './text/lookupKey';

/** `name` is the spelling that matched the query, in the language that the user typed. */
type CatalogSuggestion = CatalogItem & { name: string };

const DEFAULT_SUGGESTION_COUNT = 8;
const MAX_QUERY_LENGTH = 100;
const HANGUL_AT_END = /[가-힣]$/;
const FIRST_HANGUL_CODE = 0xac00;
const HANGUL_FINAL_COUNT = 28;
/** The unfinished syllable that an input method shows while composing: `えたn`, `리ㄴ`. */
const COMPOSING_SUFFIX = /(?<=[\u3041-\u3096ー])[a-zａ-ｚ]{1,2}$|(?<=[가-힣])[ㄱ-ㅣ]$/;

/** Each record's keys as `,key,key,`, so that one search tests all of its names. */
const listSearchRecords = createLazyValue(() =>
  listCatalogRecords().map((record) => ({ record, keyText: `,${record.keys.join(',')},` })),
);

/** Builds the indexes that the first suggestion or match would otherwise wait for. */
export function preloadCatalog(): void {
  listSearchRecords();
  getRecordsByKey();
}

/** While `날` is being typed the field shows `나`, so an open syllable matches any final consonant. */
function buildQuerySource(queryKey: string): string {
  const lastCode = queryKey.charCodeAt(queryKey.length - 1);
  const isOpenSyllable =
    HANGUL_AT_END.test(queryKey) && (lastCode - FIRST_HANGUL_CODE) % HANGUL_FINAL_COUNT === 0;
  if (!isOpenSyllable) return queryKey;
  const lastClosedSyllable = String.fromCharCode(lastCode + HANGUL_FINAL_COUNT - 1);
  return `${queryKey.slice(0, -1)}[${queryKey.slice(-1)}-${lastClosedSyllable}]`;
}

/** Ingredients and groups for a partly typed name: equal names, then prefixes, then substrings. */
export function suggestCatalogNames(
  query: string,
  maxCount = DEFAULT_SUGGESTION_COUNT,
): CatalogSuggestion[] {
  // Folding removes every character that is special in a regular expression.
  const queryKey = foldText(query.replace(COMPOSING_SUFFIX, '')).replaceAll(',', '');
  if (queryKey === '' || queryKey.length > MAX_QUERY_LENGTH) return [];
  const source = buildQuerySource(queryKey);
  const substringPattern = new RegExp(source);
  const candidates = listSearchRecords().filter(({ keyText }) => substringPattern.test(keyText));
  const nameByItem = new Map<CatalogItem, string>();
  for (const pattern of [new RegExp(`,${source},`), new RegExp(`,${source}`), substringPattern]) {
    if (nameByItem.size >= maxCount) break;
    candidates
      .filter(({ record, keyText }) => pattern.test(keyText) && !nameByItem.has(record.item))
      .map(({ record: { item, names, keys } }) => ({
        item,
        name: names[keys.findIndex((key) => pattern.test(`,${key},`))],
      }))
      .sort((first, second) => first.name.length - second.name.length)
      .slice(0, maxCount - nameByItem.size)
      .forEach(({ item, name }) => nameByItem.set(item, name));
  }
  return Array.from(nameByItem, ([item, name]) => ({ ...item, name }));
}
