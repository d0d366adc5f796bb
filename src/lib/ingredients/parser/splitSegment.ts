import { splitAtUnpairedBrackets } from './brackets';
import { KEYWORD, rewriteSegment } from './rewriteSegment';
import { splitAtCommas } from './splitAtCommas';
import { CJK_RANGES } from '../text/normaliseLabelText';

interface Fragment {
  text: string;
  /**
   * A `title` ends at a colon and may have an ingredient before it: `Mica Shade 2:`. A `note` is a
   * code, a footnote, or a title whose start is marked by a bracket or a full stop.
   */
  kind: 'name' | 'title' | 'note';
}

export const WORD = `[A-Za-z\\d${CJK_RANGES}]+`;
const WORDS = `${WORD}(?:(?:[ /-]| / )${WORD})*`;
/** Words with at most one inner bracket and final marks. Only a keyword can divide such a segment. */
const UNPUNCTUATED_NAME = new RegExp(`^${WORDS}(?: ?\\(${WORDS}\\)(?: ?${WORDS})?)?[.*]{0,3}$`);

const EDGE_CHARACTERS = new Set(' .:!?*†‡※°^_"“”「」【】<>/\\-・');
const ABBREVIATION_AT_END = /denat$/i;
/** A list number or batch code: `12`, `G2047396`. Five digits are a colour index number. */
const CODE = /^(?!(?:c[il1])?\d{5}$)(?:[\d .,%/+-]+|[a-z]{1,3}\d{5}[\w /-]{0,8})$/i;
const FOOTNOTE_MARK_AT_START = /^[*†‡※]/;

function trimPunctuation(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && EDGE_CHARACTERS.has(text[start])) start += 1;
  while (start < end && EDGE_CHARACTERS.has(text[end - 1])) end -= 1;
  const trimmedText = text.slice(start, end);
  return text[end] === '.' && ABBREVIATION_AT_END.test(trimmedText)
    ? `${trimmedText}.`
    : trimmedText;
}

function getLineKind(line: string, previousLine = ''): Fragment['kind'] {
  if (!line.endsWith(':')) return 'name';
  return FOOTNOTE_MARK_AT_START.test(line) || previousLine.endsWith('.') ? 'note' : 'title';
}

/** Splits the text between two commas at every other delimiter, and removes headings and claims. */
export function splitSegment(segment: string): Fragment[] {
  const createFragment = (text: string, kind: Fragment['kind']): Fragment => ({
    text,
    kind: text !== segment && CODE.test(text) ? 'note' : kind,
  });
  if (UNPUNCTUATED_NAME.test(segment) && !KEYWORD.test(segment))
    return [createFragment(trimPunctuation(segment), 'name')];
  return rewriteSegment(segment)
    .split('\n')
    .flatMap((line, index, lines) =>
      splitAtUnpairedBrackets(trimPunctuation(line))
        .flatMap(splitAtCommas)
        .map(trimPunctuation)
        .filter(Boolean)
        .map((text) => createFragment(text, getLineKind(line, lines[index - 1]))),
    );
}
