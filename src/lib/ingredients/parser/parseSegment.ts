import { memoiseByText } from '@/lib/memoise';
import { EMPTY_LIST } from '../collections';
import { hasNameCharacter } from '../text/lookupKey';
import type { ParsedName } from '../types';
import { splitAtAmbiguousDelimiters } from './ambiguousDelimiters';
import { isKnownName, parseCatalogName, parseName } from './parseName';
import { splitSegment, WORD } from './splitSegment';

interface ParsedSegment {
  names: readonly ParsedName[];
  /** The keys of titles, footnotes and codes, which are not listed but can still match. */
  noteKeys: readonly string[];
}

/** Words joined by single spaces or hyphens. Most segments are, and need no splitting. */
const PLAIN_WORDS = new RegExp(`^${WORD}(?:[ -]${WORD})*$`);

/** Parses the normalised text between two commas or line breaks. Segments repeat across labels. */
export const parseSegment = memoiseByText((segment): ParsedSegment => {
  const catalogName = PLAIN_WORDS.test(segment) && parseCatalogName(segment);
  if (catalogName) return { names: [catalogName], noteKeys: EMPTY_LIST };
  const names: ParsedName[] = [];
  const noteKeys: string[] = [];
  for (const { text, isNote } of splitSegment(segment)) {
    for (const name of splitAtAmbiguousDelimiters(parseName(text))) {
      const isListed = isKnownName(name) || (!isNote && hasNameCharacter(name.printedKey));
      if (isListed) names.push(name);
      else noteKeys.push(...name.keys);
    }
  }
  return { names, noteKeys };
});
