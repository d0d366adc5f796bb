import { isCatalogKey } from '../catalogIndex';
import { hasCjkCharacter } from '../text/normaliseLabelText';
import type { ParsedName } from '../types';
import { joinWrappedName } from './joinWrappedName';
import { isKnownName, parseName } from './parseName';
import { isCompoundName, SLASH } from './synonyms';

/** `Glycerin and Parfum` */
const CONJUNCTION = / (?:and|&|et|und) (?![^()]{0,80}\))/i;
/** `정제수 글리세린 향료`, but not the spaces of `병풀추출물 (51 ppm)`. */
const SPACE = / (?![^()]{0,80}\)|\(?[\d.,]{1,12} ?(?:%|pp[mb])|%|pp[mb])/;
const MIDDLE_DOT = /・(?![^()]{0,80}\))/;
/** Two known names around a slash or space can still be one entry; three are a list. */
const MIN_LIST_LENGTH = 3;

function splitText(name: ParsedName, delimiter: RegExp): string[] {
  return name.displayName
    .split(delimiter)
    .map((part) => part.trim())
    .filter(Boolean);
}

function parseParts(parts: readonly string[]): ParsedName[] {
  const names: ParsedName[] = [];
  for (const part of parts) {
    const name = parseName(part);
    const joinedName = names.length > 0 && joinWrappedName(names[names.length - 1], name);
    if (joinedName) names[names.length - 1] = joinedName;
    else names.push(name);
  }
  return names;
}

function splitIfKnown(
  name: ParsedName,
  delimiter: RegExp,
  minKnownCount: number,
): ParsedName[] | undefined {
  if (!delimiter.test(name.displayName)) return undefined;
  const parts = splitText(name, delimiter);
  if (parts.length < minKnownCount) return undefined;
  if (delimiter === SLASH && isCompoundName(parts)) return undefined;
  const names = parseParts(parts);
  const knownKeys = new Set(names.filter(isKnownName).map(({ identityKeys }) => identityKeys[0]));
  return knownKeys.size >= minKnownCount ? names : undefined;
}

function splitAtCjkSpaces(name: ParsedName, minKnownCount: number): ParsedName[] | undefined {
  return hasCjkCharacter(name.displayName) ? splitIfKnown(name, SPACE, minKnownCount) : undefined;
}

/** Splits at characters that also occur inside names, where the catalog shows a list. */
export function splitAtAmbiguousDelimiters(name: ParsedName): ParsedName[] {
  if (isCatalogKey(name.printedKey)) return [name];
  return (
    splitIfKnown(name, CONJUNCTION, 1) ??
    splitAtCjkSpaces(name, MIN_LIST_LENGTH) ??
    splitIfKnown(name, SLASH, MIN_LIST_LENGTH) ?? [name]
  );
}

/** Splits a text that has no other delimiter: `水・グリセリン・香料`, `정제수 향료`. */
export function splitUndelimitedText(name: ParsedName): ParsedName[] {
  if (isCatalogKey(name.printedKey)) return [name];
  if (MIDDLE_DOT.test(name.displayName)) return parseParts(splitText(name, MIDDLE_DOT));
  return splitAtCjkSpaces(name, 2) ?? [name];
}
