import { cleanText } from './cleanText';
import { isAscii, normaliseName } from './normaliseName';

/**
 * Spaces, punctuation and symbols except the comma. The long vowel mark is included because labels
 * confuse it with the hyphen in both directions: `PEGー9`, `エタノ-ル`.
 */
const PUNCTUATION = /[\0-+\--/:-@[-`{-\u00bf\u2000-\u2bff\u3000-\u3004\u3008-\u303f・ー\ufffd]+/g;
const COMMA = /,/g;
const ACCENTED_LETTERS = /[\u00c0-\u024f\u0300-\u036f]+/g;
const COMBINING_ACCENT = /[\u0300-\u036f]/g;
const HIRAGANA = /[\u3041-\u3096]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;
const SPELLING_VARIANTS: Record<string, string> = { sulph: 'sulf', aluminium: 'aluminum' };
const SPELLING_VARIANT = new RegExp(Object.keys(SPELLING_VARIANTS).join('|'), 'g');
/** `Cl 77891` and `C1 77891` from OCR, and the bare numbers of `CI 77491, 77492`. */
const COLOUR_INDEX_VARIANT = /^(?:c[l1])?(\d{5})$/;

function foldLetters(text: string): string {
  return cleanText(text)
    .toLowerCase()
    .replace(ACCENTED_LETTERS, (letters) => letters.normalize('NFD').replace(COMBINING_ACCENT, ''))
    .replace(HIRAGANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    );
}

/** Reduces text to letters, digits and commas, ignoring case, width, accents and kana type. */
export function foldText(text: string): string {
  return (isAscii(text) ? text.toLowerCase() : foldLetters(text))
    .replace(PUNCTUATION, '')
    .replace(SPELLING_VARIANT, (variant) => SPELLING_VARIANTS[variant]);
}

/** The form in which names are compared: `Alcohol Denat.` and `ALCOHOL-DENAT` share one key. */
export function toLookupKey(name: string): string {
  const key = foldText(name).replace(COMMA, '').replace(COLOUR_INDEX_VARIANT, 'ci$1');
  return key || normaliseName(name);
}
