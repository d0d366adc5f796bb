import { resolveKey } from '../catalogIndex';
import type { IngredientEntry, ParsedName } from '../types';
import { joinWrappedName } from './joinWrappedName';
import { parseSegment } from './parseSegment';
import { splitAtCommas } from './splitAtCommas';

interface EntryList {
  entries: IngredientEntry[];
  /** The display names of the two parts of each name that was joined across a line break. */
  wrappedParts: Set<string>;
}

/** How a line ends. A `soleName` has its line to itself and follows no comma. */
type LineEnd = 'comma' | 'name' | 'soleName' | 'other';

export function createEntry(name: ParsedName, literalKeys: string[] = []): IngredientEntry {
  const { displayName, catalogId } = name;
  return { index: 0, displayName, catalogId, name, literalKeys, wrappedKeys: [] };
}

/** Joins `name` to the last entry if together they are a catalog name, and returns whether it did. */
function joinToLastEntry(
  { entries, wrappedParts }: EntryList,
  name: ParsedName,
  isOnePerLine: boolean,
): boolean {
  const previous = entries[entries.length - 1];
  const joinedName = joinWrappedName(previous.name, name.leadingName ?? name);
  if (!joinedName) {
    previous.wrappedKeys.push(resolveKey(previous.name.printedKey + name.printedKey));
    return false;
  }
  // With one name per line, `Lavender⏎Water` is as likely to be two ingredients, so both match.
  if (isOnePerLine) previous.literalKeys.push(...previous.name.keys, ...name.keys);
  else wrappedParts.add(previous.displayName).add(name.displayName);
  entries[entries.length - 1] = createEntry(joinedName, previous.literalKeys);
  return true;
}

function getLineEnd(segments: readonly string[], previousLineEnd: LineEnd): LineEnd {
  const lastSegment = segments[segments.length - 1].trim();
  if (lastSegment === '' && segments.length > 1) return 'comma';
  const nameCount = parseSegment(lastSegment).names.length;
  if (nameCount === 0) return 'other';
  return nameCount === 1 && segments.length === 1 && previousLineEnd !== 'comma'
    ? 'soleName'
    : 'name';
}

/** Reads the entries of normalised `text` in order, including duplicates. */
export function readLines(text: string): EntryList {
  const entries: IngredientEntry[] = [];
  const entryList = { entries, wrappedParts: new Set<string>() };
  const leadingNoteKeys: string[] = [];
  const hasComma = text.includes(',');
  let previousLineEnd: LineEnd = 'other';

  function appendAtLineStart(name: ParsedName, lineEnd: LineEnd): void {
    const isAfterName = previousLineEnd !== 'other' && entries.length > 0;
    const isOnePerLine = previousLineEnd === 'soleName' && lineEnd === 'soleName';
    if (isAfterName && joinToLastEntry(entryList, name, isOnePerLine)) return;
    // In a list with commas, a title that opens a line holds no ingredient: `Gold Digger: Talc, Mica`.
    if (!hasComma || !name.leadingName) entries.push(createEntry(name));
  }

  for (const line of text.split('\n')) {
    const segments = splitAtCommas(line);
    const lineEnd = getLineEnd(segments, previousLineEnd);
    for (let segmentIndex = 0; segmentIndex < segments.length; segmentIndex += 1) {
      const { names, noteKeys } = parseSegment(segments[segmentIndex].trim());
      const isAfterComma = segmentIndex > 0 || previousLineEnd === 'comma';
      for (let nameIndex = 0; nameIndex < names.length; nameIndex += 1) {
        const name = names[nameIndex];
        if (nameIndex > 0) entries.push(createEntry(name));
        // An ingredient follows a comma, so the title in `Talc, Mica Shade 2:` starts after Mica.
        else if (isAfterComma) entries.push(createEntry(name.leadingName ?? name));
        else appendAtLineStart(name, lineEnd);
      }
      if (noteKeys.length > 0) (entries.at(-1)?.literalKeys ?? leadingNoteKeys).push(...noteKeys);
    }
    previousLineEnd = lineEnd;
  }
  entries[0]?.literalKeys.push(...leadingNoteKeys);
  return entryList;
}
