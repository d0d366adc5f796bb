const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Returns `text` as it is stored. U+FEFF is removed because the backup parser drops it. */
export function cleanText(text: string): string {
  return text.replaceAll('\uFEFF', '').trim();
}

/** Returns the number of code points in `text` as it is stored. */
export function countCharacters(text: string): number {
  return cleanText(text).replace(SURROGATE_PAIR, '_').length;
}
