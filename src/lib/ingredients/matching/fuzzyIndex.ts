import { appendToKey, EMPTY_LIST } from '@/lib/lists';

import { isWithinEditDistance } from './editDistance';
import { hasCjkCharacter } from '../text/normaliseLabelText';

/** The shortest keys that tolerate one and two edits. A kana or Hangul syllable carries more. */
const MIN_LATIN_LENGTH_FOR_ONE_EDIT = 6;
const MIN_CJK_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 16;
const MAX_EDIT_COUNT = 2;
/** Numbers and vitamin letters tell ingredients apart, so a difference in them is no misspelling. */
const DESIGNATOR = /\d|(?:vitamin|ビタミン|비타민)[a-z]/g;

interface Candidate {
  key: string;
  maxEditCount: number;
  characterMask: number;
}

/** Candidates by key length, then by prefix and by suffix. */
type FuzzyIndex = (Map<string, Candidate[]> | undefined)[];

function getMaxEditCount(key: string): number {
  if (key.length >= MIN_LENGTH_FOR_TWO_EDITS) return MAX_EDIT_COUNT;
  if (key.length >= MIN_LATIN_LENGTH_FOR_ONE_EDIT) return 1;
  return key.length >= MIN_CJK_LENGTH_FOR_ONE_EDIT && hasCjkCharacter(key) ? 1 : 0;
}

/** Just under half of a key, so that one edit or swap leaves its prefix or its suffix intact. */
function getAffixLength(keyLength: number): number {
  return Math.floor((keyLength - 1) / (keyLength >= MIN_LENGTH_FOR_TWO_EDITS ? 3 : 2));
}

/** One bit per character, set when it occurs an odd number of times. An edit flips at most two. */
function calculateCharacterMask(key: string): number {
  let mask = 0;
  for (let offset = 0; offset < key.length; offset += 1) mask ^= 1 << (key.charCodeAt(offset) % 32);
  return mask;
}

function hasAtMostBits(mask: number, maxBitCount: number): boolean {
  let remainingBits = mask;
  for (let count = 0; count < maxBitCount; count += 1) remainingBits &= remainingBits - 1;
  return remainingBits === 0;
}

export function buildFuzzyIndex(keys: Iterable<string>): FuzzyIndex {
  const index: FuzzyIndex = [];
  for (const key of keys) {
    const maxEditCount = getMaxEditCount(key);
    if (maxEditCount === 0) continue;
    const candidate = { key, maxEditCount, characterMask: calculateCharacterMask(key) };
    const candidatesByAffix = (index[key.length] ??= new Map<string, Candidate[]>());
    const affixLength = getAffixLength(key.length);
    appendToKey(candidatesByAffix, key.slice(0, affixLength), candidate);
    appendToKey(candidatesByAffix, key.slice(-affixLength), candidate);
  }
  return index;
}

function listCandidates(key: string, index: FuzzyIndex): readonly Candidate[] {
  let candidates: readonly Candidate[] = EMPTY_LIST;
  const maxLength = Math.min(key.length + MAX_EDIT_COUNT, index.length - 1);
  for (let length = Math.max(key.length - MAX_EDIT_COUNT, 0); length <= maxLength; length += 1) {
    const candidatesByAffix = index[length];
    if (!candidatesByAffix) continue;
    const affixLength = getAffixLength(length);
    const byPrefix = candidatesByAffix.get(key.slice(0, affixLength));
    const bySuffix = candidatesByAffix.get(key.slice(-affixLength));
    if (byPrefix || bySuffix)
      candidates = candidates.concat(byPrefix ?? EMPTY_LIST, bySuffix ?? EMPTY_LIST);
  }
  return candidates;
}

/** The indexed keys within a small edit distance of `key` that have the same designators. */
export function findSimilarKeys(key: string, index: FuzzyIndex): readonly string[] {
  const candidates = listCandidates(key, index);
  if (candidates.length === 0) return EMPTY_LIST;
  const characterMask = calculateCharacterMask(key);
  return candidates
    .filter(
      (candidate) =>
        hasAtMostBits(characterMask ^ candidate.characterMask, candidate.maxEditCount * 2) &&
        isWithinEditDistance(key, candidate.key, candidate.maxEditCount) &&
        key.match(DESIGNATOR)?.join() === candidate.key.match(DESIGNATOR)?.join(),
    )
    .map((candidate) => candidate.key);
}
