import { createLazyValue } from './cache';
import { type CatalogItem, listCatalogRecords } from './catalogIndex';
import { toLookupKey } from './text/lookupKey';

/** `name` is the spelling that matched the query, in the language that the user typed. */
export type CatalogSuggestion = CatalogItem & { name: string };

const DEFAULT_SUGGESTION_COUNT = 8;
/** The unfinished syllable that an input method shows while composing: `えたn`, `리ㄴ`. */
const COMPOSING_SUFFIX = /(?<=[\u3041-\u3096ー])[a-zａ-ｚ]{1,2}$|(?<=[가-힣])[ㄱ-ㅣ]$/;

/** Each record's keys as `,key,key,`, so that one native search tests all of its names. */
const listSearchRecords = createLazyValue(() =>
  listCatalogRecords().map((record) => ({ record, keyText: `,${record.keys.join(',')},` })),
);

/** Ingredients and groups for a partly typed name: equal names, then prefixes, then substrings. */
export function suggestCatalogNames(
  query: string,
  maxCount = DEFAULT_SUGGESTION_COUNT,
): CatalogSuggestion[] {
  const queryKey = toLookupKey(query.replace(COMPOSING_SUFFIX, ''));
  if (queryKey === '' || queryKey.includes(',')) return [];
  const candidates = listSearchRecords().filter(({ keyText }) => keyText.includes(queryKey));
  const nameByItem = new Map<CatalogItem, string>();
  for (const pattern of [`,${queryKey},`, `,${queryKey}`, queryKey]) {
    if (nameByItem.size >= maxCount) break;
    candidates
      .filter(({ record, keyText }) => keyText.includes(pattern) && !nameByItem.has(record.item))
      .map(({ record: { item, names, keys } }) => ({
        item,
        name: names[keys.findIndex((key) => `,${key},`.includes(pattern))],
      }))
      .sort((first, second) => first.name.length - second.name.length)
      .slice(0, maxCount - nameByItem.size)
      .forEach(({ item, name }) => nameByItem.set(item, name));
  }
  return Array.from(nameByItem, ([item, name]) => ({ ...item, name }));
}
