import { CJK_ABSENCE_CLAIM, PREFIXED_ABSENCE_CLAIM, SUFFIXED_ABSENCE_CLAIM } from './absenceClaims';
import { CONCENTRATION_SOURCE } from './parseName';
import { CJK_RANGES } from '../text/normaliseLabelText';

interface Rewrite {
  pattern: RegExp;
  replacement: string;
  /** Leaves `pattern` out of `KEYWORD`, for speed. Set it only if no plain words can match. */
  needsPunctuation?: true;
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
/** `, and Urea`, and `(and)` between the parts of a blend. */
const DELIMITING_AND = /\(and\)|^and /gi;
/** `Aqua; Urea`, `Aqua • Urea`, `Aqua - Urea`, `Urea 5%.....Purpose`, `2.Urea`; not `Urea - free`. */
const DELIMITER = /[;|@\t•·∙⋅●○■□▪◆◇★。]| - (?!free(?![ -]?\w))|\.{3,}|^\d{1,2}\.(?!\d)/gi;
/** `Aqua. Urea`, `Aqua.Urea`, `水.香料`; not `Red No. 7`, `C.I. 77891` or `Denat. (SD Alcohol 40)`. */
const FULL_STOP =
  /\.(?<!\b(?:no|nr|ext|st|var|sp|spp|ssp|vit|alc|ci|[il])\.)(?= (?![(/]|I\.|[\d.]{1,6} ?%)|(?<=[a-z]{3}\.)[a-z]{3}|(?<=[\u30a1-\ud7a3]\.)[\u30a1-\ud7a3])/gi;
/** `Zinc Oxide 3.0%Water` */
const CONCENTRATION_BEFORE_NAME = new RegExp(
  `[a-z)\\]] ${CONCENTRATION_SOURCE}(?= ?[a-z]{4})`,
  'gi',
);
/** A row of US Drug Facts, `Octocrylene (10%) Sunscreen`, but not `Honey (10%) Extract`. */
const CONCENTRATION_BEFORE_PURPOSE =
  /%\)(?= ?(?:purpose|sunscreen|skin|acne|anti|astringent|external|topical))/gi;
const HEADING_WORDS =
  '(?:(?:(?:in)?active|other|full|key) )?(?:ingr[eé]dient(?:s|es|i|en)?|inci|inhaltsstoffe|composition)(?: list)?';
/** `Inactive Ingredients:` anywhere, and `Ingredients` or `Active ingredient` before the first name. */
const LATIN_HEADING = new RegExp(
  `\\b${HEADING_WORDS} ?:|^ ?${HEADING_WORDS}\\b(?<!^ ?ingr[eé]dient)`,
  'gim',
);
/** `全成分`, `その他の成分`, `전성분`. Labels often omit the colon. */
const CJK_HEADING =
  /(?:全|有効|その他の?|配合|表示)?成 ?分(?:表示|一覧|名)?|(?:전|유효|기타|주요) ?성분/g;
/** `Shade 01: Talc`, but not `CI 15850:1` or `Urea: 5%`. */
const TITLE_COLON = new RegExp(`:(?!(?<=\\d:)\\d| ?${CONCENTRATION_SOURCE})`, 'gi');

const REWRITES: Rewrite[] = [
  { pattern: MAY_CONTAIN, replacement: '\n' },
  { pattern: FORMULA_CODE, replacement: '\n' },
  { pattern: BRACKETED_TITLE, replacement: '\n*$1$2:\n', needsPunctuation: true },
  { pattern: DELIMITING_AND, replacement: '\n' },
  { pattern: DELIMITER, replacement: '\n', needsPunctuation: true },
  { pattern: FULL_STOP, replacement: '.\n', needsPunctuation: true },
  { pattern: CONCENTRATION_BEFORE_NAME, replacement: '$&\n' },
  { pattern: CONCENTRATION_BEFORE_PURPOSE, replacement: '$&\n', needsPunctuation: true },
  { pattern: LATIN_HEADING, replacement: ':\n' },
  { pattern: CJK_HEADING, replacement: '\n' },
  { pattern: PREFIXED_ABSENCE_CLAIM, replacement: '' },
  { pattern: SUFFIXED_ABSENCE_CLAIM, replacement: '' },
  { pattern: CJK_ABSENCE_CLAIM, replacement: '\n' },
  { pattern: TITLE_COLON, replacement: ':\n', needsPunctuation: true },
];

/** Matches a single line without punctuation if `rewriteSegment` would change it. */
export const KEYWORD = new RegExp(
  REWRITES.filter(({ needsPunctuation }) => !needsPunctuation)
    .map(({ pattern }) => pattern.source)
    .join('|'),
  'i',
);

/**
 * Applies `REWRITES` in order. In the result each line is one fragment. A title ends with a colon,
 * and a footnote or bracketed title also starts with a footnote mark.
 */
export function rewriteSegment(segment: string): string {
  return REWRITES.reduce(
    (text, { pattern, replacement }) => text.replace(pattern, replacement),
    segment,
  );
}
