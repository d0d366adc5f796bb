import { memoiseByText } from '@/lib/memoise';

import { normaliseLabelText } from '../text/normaliseLabelText';
import { normaliseName } from '../text/normaliseName';
import type { IngredientEntry } from '../types';

const PLAIN_DELIMITER = /[,\n]/;
/** How many entries ahead to look for the one that a piece of text became. */
const MAX_LOOKAHEAD = 3;

const getLiteralKey = memoiseByText(normaliseName);

/**
 * Guarantees that a rule equal to any text between commas or line breaks matches, however the
 * parser read that text, by adding its normalised form to the nearest entry. `wrappedParts` are the
 * exception, so that `Alcohol` does not match `Cetearyl⏎Alcohol`.
 */
export function addLiteralKeys(
  text: string,
  entries: readonly IngredientEntry[],
  wrappedParts: ReadonlySet<string>,
): void {
  if (entries.length === 0) return;
  const entryByName = new Map<string, IngredientEntry>();
  entries.forEach((entry) => entryByName.set(entry.displayName, entry));
  let nearestEntry = entries[0];
  text.split(PLAIN_DELIMITER).forEach((untrimmedPiece, pieceIndex) => {
    const piece = untrimmedPiece.trim();
    // In a plain list each piece is the entry at the same index, which saves hashing the piece.
    const isSameIndex = piece === entries[pieceIndex]?.displayName;
    nearestEntry = isSameIndex ? entries[pieceIndex] : (entryByName.get(piece) ?? nearestEntry);
    if (piece === nearestEntry.displayName || piece === '' || wrappedParts.has(piece)) return;
    const normalisedPiece = normaliseLabelText(piece);
    nearestEntry =
      entries
        .slice(nearestEntry.index + 1, nearestEntry.index + 1 + MAX_LOOKAHEAD)
        .find(
          ({ displayName }) =>
            normalisedPiece.includes(displayName) || displayName.includes(normalisedPiece),
        ) ?? nearestEntry;
    nearestEntry.literalKeys.push(getLiteralKey(piece));
  });
}
