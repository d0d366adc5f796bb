import { parseIngredientList } from '../parser/parseIngredientList';
import type { IngredientEntry, RuleMatch } from '../types';
import { findRuleMatches } from './findRuleMatches';
import { isWatchTarget, type RuleIndex } from './ruleIndex';
import { findUnitemisedFragrance, type UnitemisedFragrance } from './unitemisedFragrance';

/** Each list has one match per rule and entry, in label order. */
export interface LabelFindings {
  /** Exact matches of watch rules. */
  watchMatches: readonly RuleMatch[];
  /** Possible matches of watch rules. */
  possibleMatches: readonly RuleMatch[];
  /** Exact matches of good rules, on entries that match no watch rule. */
  goodMatches: readonly RuleMatch[];
  /** The number of entries of each kind. An entry that matches several rules counts once. */
  watchEntryCount: number;
  possibleEntryCount: number;
  goodEntryCount: number;
  /** Set when a fragrance allergen is watched and the label does not itemise its fragrance. */
  unitemisedFragrance: UnitemisedFragrance | null;
}

export interface LabelReport extends LabelFindings {
  entries: readonly IngredientEntry[];
  /** The match to highlight at each `entry.index`: exact watch, then possible watch, then good. */
  entryMatches: readonly (RuleMatch | null)[];
}

export function checkEntries(
  entries: readonly IngredientEntry[],
  ruleIndex: RuleIndex,
): LabelReport {
  const matches = findRuleMatches(entries, ruleIndex);
  const entryMatches = new Array<RuleMatch | null>(entries.length).fill(null);
  for (const match of matches) entryMatches[match.entry.index] ??= match;
  const countEntries = (kindMatches: RuleMatch[]): number =>
    kindMatches.filter((match) => entryMatches[match.entry.index] === match).length;

  const watchMatches = matches.filter(
    (match) => isWatchTarget(match) && match.confidence === 'exact',
  );
  const possibleMatches = matches.filter((match) => match.confidence === 'possible');
  const goodMatches = matches.filter((match) => !isWatchTarget(match));
  return {
    entries,
    entryMatches,
    watchMatches,
    possibleMatches,
    goodMatches,
    watchEntryCount: countEntries(watchMatches),
    possibleEntryCount: countEntries(possibleMatches),
    goodEntryCount: countEntries(goodMatches),
    unitemisedFragrance: findUnitemisedFragrance(entries, ruleIndex, watchMatches),
  };
}

export function checkLabel(text: string, ruleIndex: RuleIndex): LabelReport {
  return checkEntries(parseIngredientList(text), ruleIndex);
}
