import { createLazyValue, memoiseByObject } from '@/lib/memoise';

import { CATALOG_INGREDIENTS } from '../catalog';
import { hasNameCharacter } from '../text/lookupKey';
import type { ParsedName } from '../types';
import { ABSENCE_SUFFIX } from './absenceClaims';
import { AMBIGUOUS_ABBREVIATION, isCompleteName, MAX_NAME_LENGTH, parseName } from './parseName';

/** Before a space or middle dot, or a caption that Japanese and Korean labels print without one. */
const WORD_START = /(?=[ ・]|内容量|使用[方上期]|原産国|製造|[販発]売|사용[기방시]|제조)/;
const MAX_NAME_WORD_COUNT = 8;
/** How many words after `Water` can show a longer name, as in `Water Lily Root Extract`. */
const ENTRY_LOOKAHEAD_WORD_COUNT = 3;
/** A title often ends like a name (`Linalool Cleansing Oil:`), so only its first word counts. */
const TITLE_LOOKAHEAD_WORD_COUNT = 1;
/** `Lanolin Linoleate`, `Urea Peroxide`, `Dimethicone Propyl …`, `Alcool Cétylique` */
const CHEMICAL_SUFFIX = /..(?:ate|ide|[io]ne|ol|yl|ic[oa]?|ique|polymer)(?:-\d+)?$/;
const LAST_WORD = / ([a-z]{3,})$/;

/** The words that end an INCI name of several words: `oil`, `extract`, `acid`. */
const getHeadWords = createLazyValue(
  () => new Set(CATALOG_INGREDIENTS.map(({ inci }) => LAST_WORD.exec(inci.toLowerCase())?.[1])),
);

function isNameWord(word: string): boolean {
  const lowerCaseWord = word.trim().toLowerCase();
  return CHEMICAL_SUFFIX.test(lowerCaseWord) || getHeadWords().has(lowerCaseWord);
}

function addLeadingName(name: ParsedName, lookaheadWordCount: number): ParsedName {
  const words = name.displayName.slice(0, MAX_NAME_LENGTH).split(WORD_START);
  for (
    let wordCount = Math.min(words.length - 1, MAX_NAME_WORD_COUNT);
    wordCount > 0;
    wordCount -= 1
  ) {
    if (!hasNameCharacter(words[wordCount - 1])) continue;
    const leadingName = parseName(words.slice(0, wordCount).join('').trim());
    if (!isCompleteName(leadingName) || AMBIGUOUS_ABBREVIATION.test(leadingName.displayName))
      continue;
    const nextWords = words.slice(wordCount);
    const isLongerName = nextWords.slice(0, lookaheadWordCount).some(isNameWord);
    return isLongerName || ABSENCE_SUFFIX.test(nextWords.join(''))
      ? name
      : { ...name, leadingName };
  }
  return name;
}

/** Sets `leadingName` to Mica for the title `Mica Shade 2`. */
export function readTitle(title: ParsedName): ParsedName {
  return addLeadingName(title, TITLE_LOOKAHEAD_WORD_COUNT);
}

/** Sets `leadingName` to Fragrance for `Fragrance Made in Korea`, an unknown name that ends a list. */
export const readTrailingName = memoiseByObject((name: ParsedName) =>
  addLeadingName(name, ENTRY_LOOKAHEAD_WORD_COUNT),
);
