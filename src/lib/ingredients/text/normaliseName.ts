const NON_ASCII = /[^\0-\x7f]/;
const SPACES_AND_MIDDLE_DOTS = /[\s・]+/g;

export function isAscii(text: string): boolean {
  return !NON_ASCII.test(text);
}

/** The stored form of a name: NFKC, lower case, without spaces and middle dots. */
export function normaliseName(text: string): string {
  const composedText = isAscii(text) ? text : text.normalize('NFKC');
  return composedText.toLowerCase().replace(SPACES_AND_MIDDLE_DOTS, '');
}
