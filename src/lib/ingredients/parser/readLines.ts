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

/** What precedes a name. A `listLineBreak` is between two lines that hold one name each. */
type Delimiter = 'comma' | 'lineBreak' | 'listLineBreak' | 'other';

export function createEntry(name: ParsedName, literalKeys: string[] = []): IngredientEntry {
  const { displayName, catalogId } = name;
  return { index: 0, displayName, catalogId, name, literalKeys, wrappedKeys: [] };
}

/** Appends the first name of a line whose previous line ended without a delimiter. */
function appendAfterLineBreak(
  { entries, wrappedParts }: EntryList,
  name: ParsedName,
  delimiter: Delimiter,
): void {
  const previous = entries[entries.length - 1];
  const joinedName = joinWrappedName(previous.name, name.leadingName ?? name);
  if (joinedName) {
    // With one name per line, `Lavender⏎Water` is as likely to be two ingredients, so both match.
    if (delimiter === 'listLineBreak')
      previous.literalKeys.push(...previous.name.keys, ...name.keys);
    else wrappedParts.add(previous.displayName).add(name.displayName);
    entries[entries.length - 1] = createEntry(joinedName, previous.literalKeys);
  } else {
    previous.wrappedKeys.push(resolveKey(previous.name.printedKey + name.printedKey));
    entries.push(createEntry(name));
  }
}

function appendName(entryList: EntryList, name: ParsedName, delimiter: Delimiter): void {
  // An ingredient follows a comma, so the title in `Talc, Mica Shade 2:` starts after Mica.
  if (delimiter === 'comma') entryList.entries.push(createEntry(name.leadingName ?? name));
  else if (delimiter === 'other') entryList.entries.push(createEntry(name));
  else appendAfterLineBreak(entryList, name, delimiter);
}

/** In a list with commas, a title that opens a line holds no ingredient: `Gold Digger: Talc, Mica`. */
function isWholeTitle(
  { leadingName }: ParsedName,
  delimiter: Delimiter,
  entries: readonly IngredientEntry[],
): boolean {
  if (!leadingName || delimiter === 'comma') return false;
  return delimiter === 'other' || !joinWrappedName(entries[entries.length - 1].name, leadingName);
}

/** Reads the entries of normalised `text` in order, including duplicates. */
export function readLines(text: string): EntryList {
  const entries: IngredientEntry[] = [];
  const entryList = { entries, wrappedParts: new Set<string>() };
  const leadingNoteKeys: string[] = [];
  const hasComma = text.includes(',');
  let delimiter: Delimiter = 'other';
  let wasAloneOnLine = false;
  for (const line of text.split('\n')) {
    splitAtCommas(line).forEach((untrimmedSegment, segmentIndex, segments) => {
      const segment = untrimmedSegment.trim();
      const { names, noteKeys } = parseSegment(segment);
      if (segmentIndex > 0) delimiter = 'comma';
      const isAloneOnLine = segments.length === 1 && names.length === 1 && delimiter !== 'comma';
      if (isAloneOnLine && wasAloneOnLine && delimiter === 'lineBreak') delimiter = 'listLineBreak';
      for (let nameIndex = 0; nameIndex < names.length; nameIndex += 1) {
        const name = names[nameIndex];
        if (nameIndex > 0) appendName(entryList, name, 'other');
        else if (!hasComma || !isWholeTitle(name, delimiter, entries))
          appendName(entryList, name, delimiter);
      }
      if (noteKeys.length > 0) (entries.at(-1)?.literalKeys ?? leadingNoteKeys).push(...noteKeys);
      const isAfterFinalComma = segment === '' && segmentIndex > 0;
      if (!isAfterFinalComma)
        delimiter = names.length > 0 && entries.length > 0 ? 'lineBreak' : 'other';
      wasAloneOnLine = isAloneOnLine;
    });
  }
  entries[0]?.literalKeys.push(...leadingNoteKeys);
  return entryList;
}
