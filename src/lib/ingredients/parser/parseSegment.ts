import { memoiseByText } from '../cache';
import { isCatalogKey } from '../catalogIndex';
import { CJK_RANGES } from '../text/cleanText';
import { foldText } from '../text/lookupKey';
import type { ParsedName } from '../types';
import { splitAtAmbiguousDelimiters } from './ambiguousDelimiters';
import { isKnownName, parseName } from './parseName';
import { splitSegment } from './splitSegment';

export interface ParsedSegment {
  names: readonly ParsedName[];
  /** The keys of titles, footnotes and codes, which are not listed but can still match. */
  noteKeys: readonly string[];
}

const WORD = `[A-Za-z\\d${CJK_RANGES}]+`;
/** Words joined by single spaces or hyphens. Most segments are, and need no splitting. */
const PLAIN_WORDS = new RegExp(`^${WORD}(?:[ -]${WORD})*$`);

/** Parses the clean text between two commas or line breaks. Segments repeat across labels. */
export const parseSegment = memoiseByText((segment): ParsedSegment => {
  if (PLAIN_WORDS.test(segment)) {
    const name = parseName(segment);
    if (isCatalogKey(name.printedKey)) return { names: [name], noteKeys: [] };
  }
  const names: ParsedName[] = [];
  const noteKeys: string[] = [];
  for (const { text, isNote } of splitSegment(segment)) {
    for (const name of splitAtAmbiguousDelimiters(parseName(text))) {
      const isListed = isKnownName(name) || (!isNote && foldText(name.printedKey) !== '');
      if (isListed) names.push(name);
      else noteKeys.push(...name.keys);
    }
  }
  return { names, noteKeys };
});
