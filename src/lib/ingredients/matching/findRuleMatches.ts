import { concatLists, EMPTY_LIST, removeDuplicates } from '@/lib/lists';

import type { IngredientEntry, RuleMatch } from '../types';
import { isWatchTarget, type RuleIndex } from './ruleIndex';

/** One match for each rule that `entry` matches, exact matches first. */
export function findEntryMatches(
  entry: IngredientEntry,
  ruleIndex: RuleIndex,
): readonly RuleMatch[] {
  let { exact, possible } = ruleIndex.findNameTargets(entry.name);
  if (entry.literalKeys.length > 0) {
    exact = concatLists(exact, ruleIndex.findKeyTargets(removeDuplicates(entry.literalKeys)));
  }
  if (entry.wrappedKeys.length > 0) {
    const wrappedTargets = ruleIndex.findKeyTargets(removeDuplicates(entry.wrappedKeys));
    possible = concatLists(possible, wrappedTargets.filter(isWatchTarget));
  }
  if (exact.length === 0 && possible.length === 0) return EMPTY_LIST;

  const matches: RuleMatch[] = [];
  concatLists(exact, possible).forEach(({ rule, group, member }, index) => {
    if (matches.some((match) => match.rule === rule)) return;
    matches.push({
      rule,
      group,
      member,
      entry,
      confidence: index < exact.length ? 'exact' : 'possible',
    });
  });
  return matches;
}

/** The matches in label order. An entry that matches a watch rule has no good match. */
export function findRuleMatches(
  entries: readonly IngredientEntry[],
  ruleIndex: RuleIndex,
): RuleMatch[] {
  const matches: RuleMatch[] = [];
  if (ruleIndex.rules.length === 0) return matches;
  entries.forEach((entry) => {
    const entryMatches = findEntryMatches(entry, ruleIndex);
    if (entryMatches.length === 0) return;
    const watchMatches = entryMatches.filter(isWatchTarget);
    matches.push(...(watchMatches.length > 0 ? watchMatches : entryMatches));
  });
  return matches;
}
