import { EMPTY_LIST } from '@/lib/lists';
import { memoiseByText } from '@/lib/memoise';

import { hasNameCharacter } from '../text/lookupKey';
import type { ParsedName } from '../types';
import { splitAtAmbiguousDelimiters } from './ambiguousDelimiters';
import { readTitle } from './leadingName';
import { isKnownName, parseCatalogName, parseName } from './parseName';
import { splitSegment, WORD } from './splitSegment';

interface ParsedSegment {
  /** The ingredients, and each title that has a `leadingName`. */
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
  for (const { text, kind } of splitSegment(segment)) {
    for (const name of splitAtAmbiguousDelimiters(parseName(text))) {
      if (isKnownName(name) || (kind === 'name' && hasNameCharacter(name.printedKey))) {
        names.push(name);
        continue;
      }
      noteKeys.push(...name.keys);
      const title = kind === 'title' ? readTitle(name) : undefined;
      if (title?.leadingName) names.push(title);
    }
  }
  return { names, noteKeys };
});
