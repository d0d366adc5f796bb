import { appendToKey } from '../collections';
import { hasCjkCharacter } from '../text/cleanText';
import { isWithinEditDistance } from './editDistance';

/** The shortest keys that tolerate one and two edits. A kana or Hangul syllable carries more. */
const MIN_LATIN_LENGTH_FOR_ONE_EDIT = 6;
const MIN_CJK_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 16;
const MAX_EDIT_COUNT = 2;
const NON_DIGITS = /\D+/g;

export type FuzzyIndex = ReadonlyMap<number, Map<string, string[]>>;

function getMaxEditCount(key: string): number {
  if (key.length >= MIN_LENGTH_FOR_TWO_EDITS) return MAX_EDIT_COUNT;
  if (key.length >= MIN_LATIN_LENGTH_FOR_ONE_EDIT) return 1;
  return key.length >= MIN_CJK_LENGTH_FOR_ONE_EDIT && hasCjkCharacter(key) ? 1 : 0;
}

/** Just under half of a key, so that one edit or swap leaves its prefix or its suffix intact. */
function getAffixLength(keyLength: number): number {
  return Math.floor((keyLength - 1) / (keyLength >= MIN_LENGTH_FOR_TWO_EDITS ? 3 : 2));
}

/** Groups keys by length, then by prefix and suffix, so that a search compares only a few. */
export function buildFuzzyIndex(keys: Iterable<string>): FuzzyIndex {
  const index = new Map<number, Map<string, string[]>>();
  for (const key of keys) {
    if (getMaxEditCount(key) === 0) continue;
    const keysByAffix = index.get(key.length) ?? new Map<string, string[]>();
    const affixLength = getAffixLength(key.length);
    appendToKey(keysByAffix, key.slice(0, affixLength), key);
    appendToKey(keysByAffix, key.slice(-affixLength), key);
    index.set(key.length, keysByAffix);
  }
  return index;
}

function isSimilarKey(key: string, candidate: string): boolean {
  return (
    isWithinEditDistance(key, candidate, getMaxEditCount(candidate)) &&
    key.replace(NON_DIGITS, '') === candidate.replace(NON_DIGITS, '')
  );
}

/** The indexed keys within a small edit distance of `key` that have the same digits. */
export function findSimilarKeys(key: string, index: FuzzyIndex): string[] {
  const similarKeys: string[] = [];
  for (let length = key.length - MAX_EDIT_COUNT; length <= key.length + MAX_EDIT_COUNT; length++) {
    const keysByAffix = index.get(length);
    if (!keysByAffix) continue;
    const affixLength = getAffixLength(length);
    for (const affix of [key.slice(0, affixLength), key.slice(-affixLength)]) {
      keysByAffix.get(affix)?.forEach((candidate) => {
        if (isSimilarKey(key, candidate)) similarKeys.push(candidate);
      });
    }
  }
  return similarKeys;
}
