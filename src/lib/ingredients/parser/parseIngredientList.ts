import { resolveKey } from '../catalogIndex';
import { normaliseLabelText } from '../text/normaliseLabelText';
import type { IngredientEntry, ParsedName } from '../types';
import { splitUndelimitedText } from './ambiguousDelimiters';
import { joinWrappedName } from './joinWrappedName';
import { addLiteralKeys } from './literalKeys';
import { parseSegment } from './parseSegment';
import { splitAtCommas } from './splitAtCommas';

/** `Methylisothia-⏎zolinone`: the hyphen belongs to the line break. */
const HYPHENATED_WORD = /[-\u00ad\u2010\u2011](?<=[a-z].)[ \r]{0,3}\n {0,8}(?=[a-z])/g;
/** `PEG-⏎100`: the hyphen belongs to the name. */
const LINE_BREAK_AFTER_HYPHEN = /[-\u00ad\u2010\u2011](?<=[^\s/+-].)[ \r]{0,3}\n {0,8}/g;
/** `1,⏎2-Hexanediol` */
const LINE_BREAK_IN_LOCANTS = /,(?<=\b\d,)[ \r]{0,3}\n(?=\d-)/g;
/** `Linalool*. *From essential oils`: a mark that starts a phrase and follows no comma. */
const FOOTNOTE = /[*†‡※](?<=(?:[^,\s]\s{1,4}|[.。]).)[*†‡※]{0,3}[^,.:\n*†‡※]{2,120}(?![^.\n*†‡※])/g;
const FOOTNOTE_MARKS = ['*', '†', '‡', '※'];

interface EntryList {
  entries: IngredientEntry[];
  /** The display names of the two parts of each name that was joined across a line break. */
  wrappedParts: Set<string>;
}

function joinBrokenWords(text: string): string {
  if (!text.includes('\n')) return text;
  return text
    .replace(HYPHENATED_WORD, '')
    .replace(LINE_BREAK_AFTER_HYPHEN, '-')
    .replace(LINE_BREAK_IN_LOCANTS, ',');
}

/** Rewrites each footnote as a title. In a text without commas a leading mark is a bullet. */
function markFootnotes(text: string): string {
  const canHaveFootnote = text.includes(',') && FOOTNOTE_MARKS.some((mark) => text.includes(mark));
  return canHaveFootnote ? text.replace(FOOTNOTE, ';$&:') : text;
}

function createEntry(name: ParsedName, literalKeys: string[] = []): IngredientEntry {
  const { displayName, catalogId } = name;
  return { index: 0, displayName, catalogId, name, literalKeys, wrappedKeys: [] };
}

/** Appends the first name of a line whose previous line ended without a delimiter. */
function appendAfterLineBreak({ entries, wrappedParts }: EntryList, name: ParsedName): void {
  const previous = entries[entries.length - 1];
  const joinedName = joinWrappedName(previous.name, name);
  if (joinedName) {
    wrappedParts.add(previous.displayName).add(name.displayName);
    entries[entries.length - 1] = createEntry(joinedName, previous.literalKeys);
  } else {
    previous.wrappedKeys.push(resolveKey(previous.name.printedKey + name.printedKey));
    entries.push(createEntry(name));
  }
}

function readLines(text: string): EntryList {
  const entries: IngredientEntry[] = [];
  const entryList = { entries, wrappedParts: new Set<string>() };
  const leadingNoteKeys: string[] = [];
  let isAfterName = false;
  for (const line of text.split('\n')) {
    splitAtCommas(line).forEach((segment, segmentIndex) => {
      const { names, noteKeys } = parseSegment(segment.trim());
      for (let nameIndex = 0; nameIndex < names.length; nameIndex += 1) {
        const startsLine = segmentIndex === 0 && nameIndex === 0;
        if (startsLine && isAfterName) appendAfterLineBreak(entryList, names[nameIndex]);
        else entries.push(createEntry(names[nameIndex]));
      }
      if (noteKeys.length > 0) (entries.at(-1)?.literalKeys ?? leadingNoteKeys).push(...noteKeys);
      isAfterName = names.length > 0;
    });
  }
  entries[0]?.literalKeys.push(...leadingNoteKeys);
  return entryList;
}

function splitSoleEntry(entries: IngredientEntry[]): IngredientEntry[] {
  if (entries.length !== 1) return entries;
  const [{ name, literalKeys }] = entries;
  return splitUndelimitedText(name).map((part, index) =>
    createEntry(part, index === 0 ? [name.printedKey, ...literalKeys] : []),
  );
}

/** Keeps the first of each name and assigns `index`. */
function mergeDuplicates(entries: IngredientEntry[]): IngredientEntry[] {
  const firstByKey = new Map<string, IngredientEntry>();
  return entries.filter((entry) => {
    const first = firstByKey.get(entry.name.printedKey);
    if (first) {
      first.literalKeys.push(...entry.literalKeys);
      first.wrappedKeys.push(...entry.wrappedKeys);
      return false;
    }
    entry.index = firstByKey.size;
    firstByKey.set(entry.name.printedKey, entry);
    return true;
  });
}

/** Reads an ingredient list as labels print it, in time linear in the length of `text`. */
export function parseIngredientList(text: string): IngredientEntry[] {
  const { entries, wrappedParts } = readLines(
    markFootnotes(joinBrokenWords(normaliseLabelText(text))),
  );
  const distinctEntries = mergeDuplicates(splitSoleEntry(entries));
  addLiteralKeys(joinBrokenWords(text), distinctEntries, wrappedParts);
  return distinctEntries;
}
