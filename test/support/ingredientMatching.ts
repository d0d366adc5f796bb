import { buildRuleIndex, findRuleMatches, parseIngredientList } from '@/lib/ingredients';
import type { RuleKind } from '@/types/records';

/** A rule whose id is its name. */
export function buildNamedRule(name: string, kind: RuleKind = 'watch', aliases: string[] = []) {
  return { id: name, kind, name, aliases };
}

export function buildWatchIndex(...names: string[]) {
  return buildRuleIndex(names.map((name) => buildNamedRule(name)));
}

/** The best confidence with which a watch rule named `term` matches `text`. */
export function getMatchConfidence(text: string, term: string) {
  const matches = findRuleMatches(parseIngredientList(text), buildWatchIndex(term));
  if (matches.length === 0) return 'none';
  return matches.some(({ confidence }) => confidence === 'exact') ? 'exact' : 'possible';
}

export function listDisplayNames(entries: readonly { displayName: string }[]) {
  return entries.map(({ displayName }) => displayName);
}
