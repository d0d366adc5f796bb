/** True when at most `maxDistance` insertions, deletions, substitutions or swaps equate the texts. */
export function isWithinEditDistance(first: string, second: string, maxDistance: number): boolean {
  if (first === second) return true;
  if (maxDistance === 0 || Math.abs(first.length - second.length) > maxDistance) return false;
  let offset = 0;
  while (first[offset] === second[offset]) offset += 1;
  const isRestWithin = (firstSkip: number, secondSkip: number): boolean =>
    isWithinEditDistance(
      first.slice(offset + firstSkip),
      second.slice(offset + secondSkip),
      maxDistance - 1,
    );
  const isSwap = first[offset] === second[offset + 1] && first[offset + 1] === second[offset];
  return (
    isRestWithin(1, 1) || isRestWithin(1, 0) || isRestWithin(0, 1) || (isSwap && isRestWithin(2, 2))
  );
}
