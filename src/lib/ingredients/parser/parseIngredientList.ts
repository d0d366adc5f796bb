import { normaliseLabelText } from '../text/normaliseLabelText';
import type { IngredientEntry } from '../types';
import { splitUndelimitedText } from './ambiguousDelimiters';
import { readTrailingName } from './leadingName';
import { addLiteralKeys } from './literalKeys';
import { isKnownName } from './parseName';
import { createEntry, readLines } from './readLines';

/** `Methylisothia-⏎zolinone`: the hyphen belongs to the line break. */
const HYPHENATED_WORD = /[-\u00ad\u2010\u2011](?<=[a-z].)[ \r]{0,3}\n {0,8}(?=[a-z])/g;
/** `PEG-⏎100`: the hyphen belongs to the name. */
const LINE_BREAK_AFTER_HYPHEN = /[-\u00ad\u2010\u2011](?<=[^\s/+-].)[ \r]{0,3}\n {0,8}/g;
/** `1,⏎2-Hexanediol` */
const LINE_BREAK_IN_LOCANTS = /,(?<=\b\d,)[ \r]{0,3}\n(?=\d-)/g;
/** `Linalool*. *From essential oils`: a mark that starts a phrase and follows no comma. */
const FOOTNOTE = /[*†‡※](?<=(?:[^,\s]\s{1,4}|[.。]).)[*†‡※]{0,3}[^,.:\n*†‡※]{2,120}(?![^.\n*†‡※])/g;
/** `エタノール※1`, but not the digits of `, *1,2-Hexanediol`, `*4-Terpineol` or `Retinol*0.3%`. */
const NUMBERED_MARK =
  /([*†‡※])\d{1,2}(?![\d-]|(?:[.,]\d{1,4})? ?(?:%|pp[mb])|(?<=(?:^|[\s,]).\d),\d-)/g;
const FOOTNOTE_MARKS = ['*', '†', '‡', '※'];

function joinBrokenWords(text: string): string {
  if (!text.includes('\n')) return text;
  return text
    .replace(HYPHENATED_WORD, '')
    .replace(LINE_BREAK_AFTER_HYPHEN, '-')
    .replace(LINE_BREAK_IN_LOCANTS, ',');
}

/** Rewrites each footnote as a title. In a text without commas a leading mark is a bullet. */
function markFootnotes(text: string): string {
  if (!FOOTNOTE_MARKS.some((mark) => text.includes(mark))) return text;
  const unnumberedText = text.replace(NUMBERED_MARK, '$1');
  return text.includes(',') ? unnumberedText.replace(FOOTNOTE, ';$&:') : unnumberedText;
}

function splitSoleEntry(entries: IngredientEntry[]): IngredientEntry[] {
  if (entries.length !== 1) return entries;
  const [{ name, literalKeys }] = entries;
  return splitUndelimitedText(name).map((part, index) =>
    createEntry(part, index === 0 ? [name.printedKey, ...literalKeys] : []),
  );
}

/** The list ends somewhere after its last catalog name, where a caption may follow an ingredient. */
function readTrailingEntries(entries: readonly IngredientEntry[]): void {
  for (
    let index = entries.length - 1;
    index >= 0 && !isKnownName(entries[index].name);
    index -= 1
  ) {
    entries[index].name = readTrailingName(entries[index].name);
  }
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
  readTrailingEntries(distinctEntries);
  addLiteralKeys(joinBrokenWords(text), distinctEntries, wrappedParts);
  return distinctEntries;
}
