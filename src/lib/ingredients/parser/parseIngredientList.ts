import { resolveKey } from '../catalogIndex';
import { cleanText } from '../text/cleanText';
import type { IngredientEntry, ParsedName } from '../types';
import { splitUndelimitedText } from './ambiguousDelimiters';
import { joinWrappedName } from './joinWrappedName';
import { parseSegment } from './parseSegment';
import { splitAtCommas } from './splitAtCommas';

/** `Methylisothia-⏎zolinone`: the hyphen belongs to the line break. */
const HYPHENATED_WORD = /-(?<=[a-z]-) {0,3}\n {0,8}(?=[a-z])/g;
/** `PEG-⏎100`: the hyphen belongs to the name. */
const LINE_BREAK_AFTER_HYPHEN = /-(?<=[^\s/+-]-) {0,3}\n {0,8}/g;
/** `Linalool*. *From essential oils`: a mark that starts a phrase and follows no comma. */
const FOOTNOTE = /[*†‡※](?<=(?:[^,\s]\s{1,4}|[.。]).)[*†‡※]{0,3}[^,.:\n*†‡※]{2,120}(?![^.\n*†‡※])/g;

interface Occurrence {
  name: ParsedName;
  literalKeys: string[];
  wrappedKeys: string[];
}

function joinHyphenatedLines(text: string): string {
  if (!text.includes('\n')) return text;
  return text.replace(HYPHENATED_WORD, '').replace(LINE_BREAK_AFTER_HYPHEN, '-');
}

/** Rewrites each footnote as a title. In a text without commas a leading mark is a bullet. */
function markFootnotes(text: string): string {
  return text.includes(',') ? text.replace(FOOTNOTE, ';$&:') : text;
}

function createOccurrence(name: ParsedName): Occurrence {
  return { name, literalKeys: [], wrappedKeys: [] };
}

function listOccurrences(text: string): Occurrence[] {
  const occurrences: Occurrence[] = [];
  const leadingKeys: string[] = [];
  let previous: Occurrence | undefined;
  let isPreviousAdjacent = false;
  for (const line of text.split('\n')) {
    splitAtCommas(line).forEach((segment, segmentIndex) => {
      const { names, literalKeys } = parseSegment(segment.trim());
      let joinedName: ParsedName | undefined;
      if (segmentIndex === 0 && previous && isPreviousAdjacent && names.length > 0) {
        joinedName = joinWrappedName(previous.name, names[0]);
        if (joinedName) previous.name = joinedName;
        else previous.wrappedKeys.push(resolveKey(previous.name.printedKey + names[0].printedKey));
      }
      for (let index = joinedName ? 1 : 0; index < names.length; index += 1) {
        previous = createOccurrence(names[index]);
        occurrences.push(previous);
      }
      if (literalKeys.length > 0) (previous?.literalKeys ?? leadingKeys).push(...literalKeys);
      isPreviousAdjacent = names.length > 0;
    });
  }
  occurrences[0]?.literalKeys.push(...leadingKeys);
  return occurrences;
}

function splitSoleOccurrence(occurrences: Occurrence[]): Occurrence[] {
  if (occurrences.length !== 1) return occurrences;
  const [{ name, literalKeys }] = occurrences;
  const parts = splitUndelimitedText(name).map(createOccurrence);
  parts[0]?.literalKeys.push(name.printedKey, ...literalKeys);
  return parts;
}

function mergeDuplicates(occurrences: Occurrence[]): Occurrence[] {
  const firstByKey = new Map<string, Occurrence>();
  return occurrences.filter((occurrence) => {
    const first = firstByKey.get(occurrence.name.printedKey);
    if (!first) firstByKey.set(occurrence.name.printedKey, occurrence);
    first?.literalKeys.push(...occurrence.literalKeys);
    first?.wrappedKeys.push(...occurrence.wrappedKeys);
    return !first;
  });
}

/** Reads an ingredient list as labels print it, in time linear in the length of `text`. */
export function parseIngredientList(text: string): IngredientEntry[] {
  const preparedText = markFootnotes(joinHyphenatedLines(cleanText(text)));
  const occurrences = mergeDuplicates(splitSoleOccurrence(listOccurrences(preparedText)));
  return occurrences.map(({ name, literalKeys, wrappedKeys }, index) => ({
    index,
    displayName: name.displayName,
    catalogId: name.catalogId,
    name,
    literalKeys,
    wrappedKeys,
  }));
}
