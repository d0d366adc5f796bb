import type { ParsedName } from '../types';
import { isCompleteName, MAX_NAME_LENGTH, parseName } from './parseName';

/**
 * Returns the catalog name that a line break divided (`Citric` and `Acid`), if any. Two complete
 * names stay apart, although `Lanolin` and `Alcohol` could be `Lanolin Alcohol`.
 */
export function joinWrappedName(head: ParsedName, tail: ParsedName): ParsedName | undefined {
  if (isCompleteName(head) && isCompleteName(tail)) return undefined;
  if (head.displayName.length + tail.displayName.length > MAX_NAME_LENGTH) return undefined;
  const joinedName = parseName(`${head.displayName} ${tail.displayName}`);
  return isCompleteName(joinedName) ? joinedName : undefined;
}
