import { normaliseLabelText } from './normaliseLabelText';
import { isAscii, normaliseName } from './normaliseName';

/**
 * Spaces, punctuation and symbols except the comma. The long vowel mark is included because labels
 * confuse it with the hyphen in both directions: `PEGー9`, `エタノ-ル`.
 */
const PUNCTUATION_RANGES =
  '\\0-+\\--/:-@[-`{-\\u00bf\\u2000-\\u2bff\\u3000-\\u3004\\u3008-\\u303f・ー\\ufffd';
const PUNCTUATION = new RegExp(`[${PUNCTUATION_RANGES}]`, 'g');
const ASCII_PUNCTUATION = /[^a-z\d,]/g;
const NAME_CHARACTER = new RegExp(`[^,${PUNCTUATION_RANGES}]`);
const ACCENTED_LETTERS = /[\u00c0-\u024f\u0300-\u036f]+/g;
const COMBINING_ACCENT = /[\u0300-\u036f]/g;
const HIRAGANA = /[\u3041-\u3096]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;
/** `Cl 77891` and `C1 77891` from OCR, and the bare numbers of `CI 77491, 77492`. */
const COLOUR_INDEX_VARIANT = /^(?:c[l1])?(\d{5})$/;
/** Kanji that OCR returns for katakana, as in `工タノール`. Catalog names fold the same way. */
const KANJI_HOMOGLYPHS = '工夕卜力口二';
const KATAKANA_HOMOGLYPHS = 'エタトカロニ';
const KANJI_HOMOGLYPH = new RegExp(`[${KANJI_HOMOGLYPHS}]`, 'g');
/** The kanji for one in `エタノ一ル`, but not in `リン酸一水素ナトリウム`. */
const MISREAD_LONG_VOWEL_MARK = /一(?<=[\u30a1-\u30fa].)/g;
/** Most Japanese and Korean names are their own key. */
const NON_KEY_CHARACTER = new RegExp(
  `[^\\u30a1-\\u30fa\\u4e00-\\u9fff\\uac00-\\ud7a3]|[一${KANJI_HOMOGLYPHS}]`,
);
const FOLDABLE_LETTER = new RegExp(`[\\u00c0-\\u036f\\u3041-\\u3096一${KANJI_HOMOGLYPHS}]`);
const MAX_COLOUR_INDEX_LENGTH = 7;

function foldLetters(text: string): string {
  const lowerCaseText = normaliseLabelText(text).toLowerCase();
  if (!FOLDABLE_LETTER.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .replace(ACCENTED_LETTERS, (letters) => letters.normalize('NFD').replace(COMBINING_ACCENT, ''))
    .replace(HIRAGANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    )
    .replace(KANJI_HOMOGLYPH, (kanji) => KATAKANA_HOMOGLYPHS[KANJI_HOMOGLYPHS.indexOf(kanji)])
    .replace(MISREAD_LONG_VOWEL_MARK, 'ー');
}

function foldBritishSpelling(text: string): string {
  if (!text.includes('sulph') && !text.includes('aluminium')) return text;
  return text.replaceAll('sulph', 'sulf').replaceAll('aluminium', 'aluminum');
}

/** Reduces text to letters, digits and commas, ignoring case, width, accents and kana type. */
export function foldText(text: string): string {
  const foldedText = isAscii(text)
    ? text.toLowerCase().replace(ASCII_PUNCTUATION, '')
    : foldLetters(text).replace(PUNCTUATION, '');
  return foldBritishSpelling(foldedText);
}

/** False for text of only spaces, punctuation and symbols. */
export function hasNameCharacter(text: string): boolean {
  return NAME_CHARACTER.test(text);
}

/** The form in which names are compared: `Alcohol Denat.` and `ALCOHOL-DENAT` share one key. */
export function toLookupKey(name: string): string {
  if (!NON_KEY_CHARACTER.test(name)) return name;
  let key = foldText(name);
  if (key.includes(',')) key = key.replaceAll(',', '');
  if (key.length <= MAX_COLOUR_INDEX_LENGTH) key = key.replace(COLOUR_INDEX_VARIANT, 'ci$1');
  return key || normaliseName(name);
}
