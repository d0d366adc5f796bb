import { memoiseByText } from '../cache';
import { isCatalogKey } from '../catalogIndex';
import { CJK_RANGES } from '../text/cleanText';
import { foldText } from '../text/lookupKey';
import { normaliseName } from '../text/normaliseName';
import type { ParsedName } from '../types';
import { splitAtAmbiguousDelimiters } from './ambiguousDelimiters';
import { isKnownName, parseName } from './parseName';
import { splitSegment } from './splitSegment';

export interface ParsedSegment {
  names: readonly ParsedName[];
  /** Keys that a plain split at commas would produce and `names` do not, and the keys of notes. */
  literalKeys: readonly string[];
}

const WORD = `[A-Za-z\\d${CJK_RANGES}]+`;
/** Words joined by single spaces or hyphens. Most segments are, and need no splitting. */
const PLAIN_WORDS = new RegExp(`^${WORD}(?:[ -]${WORD})*$`);

/** Parses the clean text between two commas or line breaks. Segments repeat across labels. */
export const parseSegment = memoiseByText((segment): ParsedSegment => {
  if (PLAIN_WORDS.test(segment)) {
    const name = parseName(segment);
    if (isCatalogKey(name.printedKey)) return { names: [name], literalKeys: [] };
  }
  const names: ParsedName[] = [];
  const literalKeys = segment.split(',').map(normaliseName);
  for (const { text, isNote } of splitSegment(segment)) {
    for (const name of splitAtAmbiguousDelimiters(parseName(text))) {
      const isListed = isKnownName(name) || (!isNote && foldText(name.printedKey) !== '');
      if (isListed) names.push(name);
      else literalKeys.push(...name.keys);
    }
  }
  return { names, literalKeys: literalKeys.filter((key) => key && key !== names[0]?.printedKey) };
});
