import { removeDuplicates } from '@/lib/lists';

import { splitAtCommas } from './parser/splitAtCommas';
import { normaliseLabelText } from './text/normaliseLabelText';

const ALIAS_DELIMITER = /[\n;、]/;

/** Splits typed aliases at line breaks and at the commas that are not part of a name. */
export function splitAliases(text: string): string[] {
  const aliases = normaliseLabelText(text).split(ALIAS_DELIMITER).flatMap(splitAtCommas);
  return removeDuplicates(aliases.map((alias) => alias.trim()).filter(Boolean));
}
