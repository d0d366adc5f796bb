import { CJK_RANGES } from '../text/normaliseLabelText';
import { splitAtUnpairedBrackets } from './brackets';
import { CONCENTRATION_SOURCE } from './parseName';
import { splitAtCommas } from './splitAtCommas';

export interface Fragment {
  text: string;
  /** True for a title, footnote or code, which is listed only if it is a catalog name. */
  isNote: boolean;
}

/** `[+/- May contain: Mica]` */
const MAY_CONTAIN =
  /\+ ?\/ ?-|±|may (?:also )?contains?|peut contenir|puede contener|può contenere|kann enthalten/gi;
/** `(F.I.L. B160376/1)`, `Formula #302-1` */
const FORMULA_CODE =
  /\b(?:(?:code )?f\.?i\.?l\b[.: ]{0,3}|formula ?# ?)[a-z]{0,2} ?\d[\w/-]{0,20}/gi;
/** `【シャンプー】`, `<ILN41968>`, `[수분 크림]` */
const BRACKETED_TITLE = new RegExp(
  `[【〈《<](?![ \\d])([^【〈《<】〉》>]{1,80})[】〉》>]|\\[(?<!-\\[)(?=[^\\]]{0,80}[${CJK_RANGES}])([^[\\]]{1,80})\\]`,
  'g',
);
/** `Aqua; Urea`, `Aqua • Urea`, `Aqua - Urea`, and `(and)` between the parts of a blend. */
const DELIMITER = /[;|@\t•·∙⋅●○■□▪◆◇★。]| - |\(and\)|^and /gi;
/** `Aqua. Urea` and `Aqua.Urea`, but not `Red No. 7`, `C.I. 77891` or `Denat. (SD Alcohol 40)`. */
const FULL_STOP =
  /\.(?<!\b(?:no|nr|ext|st|var|sp|spp|ssp|vit|alc|ci|[il])\.)(?= (?![(/]|I\.|[\d.]{1,6} ?%)|(?<=[a-z]{3}\.)[a-z]{3})/gi;
/** `Zinc Oxide 3.0%Water` */
const CONCENTRATION_BEFORE_NAME = new RegExp(
  `[a-z)\\]] ${CONCENTRATION_SOURCE}(?= ?[a-z]{4})`,
  'gi',
);
const HEADING_WORDS =
  '(?:(?:(?:in)?active|other|full|key) )?(?:ingr[eé]dient(?:s|es|i|en)?|inci|inhaltsstoffe|composition)(?: list)?';
/** `Inactive Ingredients:` anywhere, and `Ingredients` without a colon before the first name. */
const LATIN_HEADING = new RegExp(`\\b${HEADING_WORDS} ?:|^ ?${HEADING_WORDS}\\b(?<!dient)`, 'gim');
/** `全成分`, `その他の成分`, `전성분`. Labels often omit the colon. */
const CJK_HEADING =
  /(?:全|有効|その他の?|配合|表示)?成 ?分(?:表示|一覧|名)?|(?:전|유효|기타|주요) ?성분/g;
/** `Free from parfum.` */
const ABSENCE_CLAIM =
  /^[ (*]{0,3}(?:free (?:from|of)|(?:formulated |made )?without|contains no|does not contain|sans|ohne)\b.*/gim;
/** `Shade 01: Talc`, but not `CI 15850:1` or `Urea: 5%`. */
const TITLE_COLON = new RegExp(`:(?!(?<=\\d:)\\d| ?${CONCENTRATION_SOURCE})`, 'gi');

/** Applied in order. Afterwards each line is one fragment, and a note ends with a colon. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  [MAY_CONTAIN, '\n'],
  [FORMULA_CODE, '\n'],
  [BRACKETED_TITLE, '\n$1$2:\n'],
  [DELIMITER, '\n'],
  [FULL_STOP, '.\n'],
  [CONCENTRATION_BEFORE_NAME, '$&\n'],
  [LATIN_HEADING, ':\n'],
  [CJK_HEADING, '\n'],
  [ABSENCE_CLAIM, ''],
  [TITLE_COLON, ':\n'],
];

export const WORD = `[A-Za-z\\d${CJK_RANGES}]+`;
const WORDS = `${WORD}(?:(?:[ /-]| / )${WORD})*`;
/** Words with at most one inner bracket. Only a keyword can divide such a segment. */
const UNPUNCTUATED_NAME = new RegExp(`^${WORDS}(?: ?\\(${WORDS}\\)(?: ?${WORDS})?)?$`);
/** A part of every word that `REWRITES` acts on. */
const KEYWORD =
  /\b(?:cont|enth|f(?:il|ree|ormula)|in(?:gr|ci|ha)|compos|without|sans|ohne|and)|\d ?(?:pp|mg|iu)|分|성분/i;

const EDGE_CHARACTERS = new Set(' .:!?*†‡※°^_"“”「」【】<>/\\-・');
const ABBREVIATION_AT_END = /denat$/i;
/** A list number or batch code: `12`, `G2047396`. Five digits are a colour index number. */
const CODE = /^(?!(?:c[il1])?\d{5}$)(?:[\d .,%/+-]+|[a-z]{1,3}\d{5}[\w /-]{0,8})$/i;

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

/** Splits the text between two commas at every other delimiter, and removes headings and claims. */
export function splitSegment(segment: string): Fragment[] {
  if (UNPUNCTUATED_NAME.test(segment) && !KEYWORD.test(segment))
    return [{ text: segment, isNote: false }];
  return REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    segment,
  )
    .split('\n')
    .flatMap((line) =>
      splitAtUnpairedBrackets(trimPunctuation(line))
        .flatMap(splitAtCommas)
        .map(trimPunctuation)
        .filter(Boolean)
        .map((text) => ({
          text,
          isNote: line.endsWith(':') || (text !== segment && CODE.test(text)),
        })),
    );
}
