import { hasCjkCharacter } from '../text/normaliseLabelText';

/** A round or square bracket pair with at most one level of nesting. */
const BRACKET = /[([]((?:[^()[\]]|[([][^()[\]]*[)\]])*)[)\]]/g;
const BRACKET_CHARACTER = /[()[\]]/g;
/** In `トリ(カプリル酸/カプリン酸)グリセリル` or `POE(20)ソルビタン` the bracket is part of the name. */
const STRUCTURAL_CONTENT = /[/・]|^C?\d/;

interface Annotation {
  content: string;
  /** The rest of the name after the bracket: `Butter` in `Butyrospermum Parkii (Shea) Butter`. */
  suffix: string;
}

function hasOpeningBracket(text: string): boolean {
  return text.includes('(') || text.includes('[');
}

function isAnnotation(content: string, name: string): boolean {
  return !(STRUCTURAL_CONTENT.test(content) && hasCjkCharacter(name));
}

export function removeAnnotations(name: string): string {
  if (!hasOpeningBracket(name)) return name.trim();
  return name
    .replace(BRACKET, (bracket, content: string) => (isAnnotation(content, name) ? ' ' : bracket))
    .trim();
}

export function listAnnotations(name: string): Annotation[] {
  const annotations: Annotation[] = [];
  if (!hasOpeningBracket(name)) return annotations;
  // `replace` is used as an iterator because `matchAll` copies the expression on each call.
  name.replace(BRACKET, (bracket, content: string, offset: number) => {
    if (isAnnotation(content, name)) {
      annotations.push({ content, suffix: removeAnnotations(name.slice(offset + bracket.length)) });
    }
    return '';
  });
  return annotations;
}

/** Splits at each unpaired bracket, and removes a pair that encloses the whole text. */
export function splitAtUnpairedBrackets(text: string): string[] {
  if (text.search(BRACKET_CHARACTER) === -1) return [text];
  const openOffsets: number[] = [];
  const splitOffsets: number[] = [];
  for (const { 0: bracket, index: offset } of text.matchAll(BRACKET_CHARACTER)) {
    if (bracket === '(' || bracket === '[') {
      openOffsets.push(offset);
      continue;
    }
    const openOffset = openOffsets.pop();
    if (openOffset === undefined) splitOffsets.push(offset);
    else if (openOffset === 0 && offset === text.length - 1) splitOffsets.push(openOffset, offset);
  }
  const offsets = [-1, ...openOffsets, ...splitOffsets].sort((first, second) => first - second);
  return offsets.map((offset, index) => text.slice(offset + 1, offsets[index + 1]));
}
