import { removeDuplicates } from '@/lib/lists';
import { memoiseByObject } from '@/lib/memoise';

import { type CatalogItem, findCatalogRecord, isCatalogKey, resolveKey } from './catalogIndex';
import { removeAnnotations } from './parser/brackets';
import { isKnownName, parseName } from './parser/parseName';
import { normaliseLabelText } from './text/normaliseLabelText';
import type { RuleNames } from './types';

/** What a name matches besides its own spelling. */
type NameDescription = CatalogItem | { type: 'unknown' };

/** A rule name is read like one label entry, so the rule `Aqua/Water` matches the entry `Water`. */
function listNameKeys(name: string): string[] {
  const text = normaliseLabelText(name).trim();
  const wholeName = parseName(text);
  const { printedKey } = wholeName;
  if (printedKey === '') return [];
  if (isCatalogKey(printedKey)) return [resolveKey(printedKey)];
  // In `Salicylic Acid (BHA)` the bracket explains the name and is not a second ingredient.
  const mainName = parseName(removeAnnotations(text));
  const { keys, identityKeys } = isKnownName(mainName) ? mainName : wholeName;
  return [printedKey, ...identityKeys, ...keys.filter(isCatalogKey).map(resolveKey)];
}

/** The canonical keys of a rule's name and aliases, without the members of a group. */
export const listRuleKeys = memoiseByObject(({ name, aliases }: RuleNames) =>
  removeDuplicates([name, ...aliases].flatMap(listNameKeys)),
);

export function describeName(name: string): NameDescription {
  return listNameKeys(name).map(findCatalogRecord).find(Boolean)?.item ?? { type: 'unknown' };
}

/**
 * Finds a rule on either list that names the same ingredient or group as `draft`, ignoring the rule
 * with the draft's own `id`. Membership of a group is not a duplicate.
 */
export function findDuplicateRule<Rule extends RuleNames & { id: string }>(
  draft: RuleNames & { id?: string },
  rules: readonly Rule[],
): Rule | undefined {
  // A form may mutate its draft, so the cache is given a copy.
  const draftKeys = new Set(listRuleKeys({ ...draft }));
  return rules.find(
    (rule) => rule.id !== draft.id && listRuleKeys(rule).some((key) => draftKeys.has(key)),
  );
}
