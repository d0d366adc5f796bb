/** Kana, the long vowel mark, kanji and Hangul syllables, as the body of a character class. */
export const CJK_RANGES = '\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc\\u4e00-\\u9fff\\uac00-\\ud7a3';

const CJK_CHARACTER = new RegExp(`[${CJK_RANGES}]`);
/** Text without these characters is already normalised, which saves the slow `normalize` call. */
const UNNORMALISED_CHARACTER = new RegExp(`[^\\n -~・${CJK_RANGES}]`);

/** Soft hyphens, zero-width and direction characters from web pages, and trademark signs. */
const IGNORED_CHARACTER = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff®™]/g;
/** A soft hyphen is a real one where the line breaks. */
const SOFT_HYPHEN_AT_LINE_END = /\u00ad(?=[\r\n])/g;
/** `Linalool¹`. NFKC would turn the mark into a digit of the name. */
const SUPERSCRIPT_MARK = /[¹²³º\u2070\u2074-\u2079]/g;
/** `①水②香料`. NFKC would turn these list marks into digits too. */
const CIRCLED_NUMBER = /[①-⑳]/g;
/** `🌿 Niacinamide`, as surrogate pairs. */
const EMOJI = /[\ud83c-\ud83e][\udc00-\udfff]/g;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const DASH = /[\u2010-\u2015\u2212]/g;
const IDEOGRAPHIC_COMMA = /、/g;

export function hasCjkCharacter(text: string): boolean {
  return CJK_CHARACTER.test(text);
}

/** Folds character widths, dashes, commas and line breaks to one form each. Keeps letter case. */
export function normaliseLabelText(text: string): string {
  if (!UNNORMALISED_CHARACTER.test(text)) return text;
  return text
    .replace(SOFT_HYPHEN_AT_LINE_END, '-')
    .replace(IGNORED_CHARACTER, '')
    .replace(SUPERSCRIPT_MARK, '*')
    .replace(CIRCLED_NUMBER, '•')
    .replace(EMOJI, ' ')
    .normalize('NFKC')
    .replace(LINE_BREAK, '\n')
    .replace(DASH, '-')
    .replace(IDEOGRAPHIC_COMMA, ',');
}
