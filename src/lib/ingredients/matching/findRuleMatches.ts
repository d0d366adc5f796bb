import type { IngredientEntry, MatchConfidence, RuleMatch, RuleTarget } from '../types';
import { isWatchTarget, type RuleIndex } from './ruleIndex';

/** One match for each rule that `entry` matches, exact matches first. */
export function findEntryMatches(entry: IngredientEntry, ruleIndex: RuleIndex): RuleMatch[] {
  const matches: RuleMatch[] = [];
  const { exact, possible } = ruleIndex.findNameTargets(entry.name);
  const { literalKeys, wrappedKeys } = entry;
  if (exact.length + possible.length + literalKeys.length + wrappedKeys.length === 0)
    return matches;

  function addMatches(targets: readonly RuleTarget[], confidence: MatchConfidence): void {
    targets.forEach(({ rule, group, member }) => {
      if (matches.some((match) => match.rule === rule)) return;
      matches.push({ rule, group, member, entry, confidence });
    });
  }

  addMatches(exact, 'exact');
  addMatches(ruleIndex.findKeyTargets(literalKeys), 'exact');
  addMatches(possible, 'possible');
  addMatches(ruleIndex.findKeyTargets(wrappedKeys).filter(isWatchTarget), 'possible');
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
