import { EMPTY_LIST } from '@/lib/lists';
import { memoiseByObject } from '@/lib/memoise';

import {
  FRAGRANCE_CATALOG_ID,
  isCatalogKey,
  listCoveredRecords,
  resolveKey,
} from '../catalogIndex';
import { isCompoundName } from '../parser/synonyms';
import { foldText, toLookupKey } from '../text/lookupKey';
import { hasCjkCharacter } from '../text/normaliseLabelText';
import type { ParsedName } from '../types';

const MAX_CATALOG_KEY_LENGTH = 60;
/** A text with this many known names that fill half of it is a list whose commas were lost. */
const MIN_PARTIAL_LIST_LENGTH = 3;
const WORD_BOUNDARY = /[ ()[\]*]+/g;
const CJK_WORD_BOUNDARY = /[ ・]+/;
/** `Amber Musk Fragrance`, but not `No added fragrance`. */
const NAMED_FRAGRANCE =
  /^(?=(?:\S+ ){1,4}(?:fragrance|parfum)$)(?!.*\b(?:no|non|not|free|without|sans|zero)\b)/i;

/** Japanese and Korean have no spaces between words, so each character is a token. */
function listTokens(text: string): string[] {
  if (hasCjkCharacter(text)) return toLookupKey(text).split('');
  return foldText(text.replace(WORD_BOUNDARY, ',')).split(',').filter(Boolean);
}

/** The end index of the longest run of tokens from `start` that is a catalog name, or `start`. */
function findKnownRunEnd(tokens: readonly string[], start: number): number {
  let runEnd = start;
  let key = '';
  for (let end = start; end < tokens.length && key.length < MAX_CATALOG_KEY_LENGTH; end += 1) {
    key += tokens[end];
    if (key.length > 1 && isCatalogKey(key)) runEnd = end + 1;
  }
  return runEnd;
}

/** The names in `Limonene Geraniol`. The longest name wins, so `Lanolin Alcohol` stays one. */
function listUndelimitedKeys(text: string): string[] {
  const tokens = listTokens(text);
  const keys: string[] = [];
  let unknownTokenCount = 0;
  for (let start = 0; start < tokens.length;) {
    const end = findKnownRunEnd(tokens, start);
    if (end > start) keys.push(tokens.slice(start, end).join(''));
    else if (hasCjkCharacter(tokens[start]) || ++unknownTokenCount > tokens.length / 2) return [];
    start = Math.max(end, start + 1);
  }
  return unknownTokenCount === 0 || keys.length >= MIN_PARTIAL_LIST_LENGTH ? keys : [];
}

/** The words of `수분크림 정제수` and the parts of the mixture `グリセリン・エタノール`. */
function listCjkWordKeys(text: string): string[] {
  const words = hasCjkCharacter(text) ? text.split(CJK_WORD_BOUNDARY) : [];
  return words.length > 1 && !isCompoundName(words) ? words.map(toLookupKey) : [];
}

function listEmbeddedKeys(text: string): string[] {
  const fragranceKeys = NAMED_FRAGRANCE.test(text) ? [toLookupKey(FRAGRANCE_CATALOG_ID)] : [];
  return listUndelimitedKeys(text).concat(listCjkWordKeys(text), fragranceKeys);
}

const listUnknownNameKeys = memoiseByObject(
  ({ unknownNames, partialKeys, leadingName }: ParsedName) =>
    unknownNames
      .flatMap(listEmbeddedKeys)
      .concat(partialKeys, leadingName?.keys ?? EMPTY_LIST)
      .map(resolveKey),
);

/** A label that prints a group name, such as `パラベン`, may contain any member. */
function listMemberKeys(key: string): string[] {
  return listCoveredRecords(key).map(({ keys }) => keys[0]);
}

/** The canonical keys of the ingredients that `name` may stand for, spelling errors aside. */
export function listPossibleKeys(name: ParsedName): readonly string[] {
  if (name.unknownNames.length > 0) return listUnknownNameKeys(name);
  if (name.catalogId === undefined) return listMemberKeys(name.identityKeys[0]);
  // The catalog tells its own names apart: orange flower oil is not `Orange Oil`.
  return name.partialKeys.length === 0
    ? EMPTY_LIST
    : name.partialKeys.filter((key) => !isCatalogKey(key));
}
