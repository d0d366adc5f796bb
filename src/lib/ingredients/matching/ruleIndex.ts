import { appendToKey, concatLists, EMPTY_LIST, removeDuplicates } from '@/lib/lists';
import { createLazyValue, memoiseByObject } from '@/lib/memoise';

import { findCatalogRecord, isCatalogKey, listCoveredRecords, resolveKey } from '../catalogIndex';
import { listNormalisedKeys } from '../normalisedFields';
import { listRuleKeys } from '../ruleNames';
import { toLookupKey } from '../text/lookupKey';
import type { MatchableRule, ParsedName, RuleTarget } from '../types';
import { buildFuzzyIndex, findSimilarKeys } from './fuzzyIndex';
import { listPossibleKeys } from './possibleKeys';

interface NameTargets {
  exact: readonly RuleTarget[];
  /** Watch rules only: an uncertain good ingredient is not worth showing. */
  possible: readonly RuleTarget[];
}

/** Callers outside this directory read `rules` only. */
export interface RuleIndex {
  rules: readonly MatchableRule[];
  findKeyTargets: (keys: readonly string[]) => readonly RuleTarget[];
  findNameTargets: (name: ParsedName) => NameTargets;
}

type TargetsByKey = Map<string, RuleTarget[]>;

const listLiteralKeys = memoiseByObject(listNormalisedKeys);

export function isWatchTarget({ rule }: RuleTarget): boolean {
  return rule.kind === 'watch';
}

function indexTargets(rules: readonly MatchableRule[]): TargetsByKey {
  const targetsByKey: TargetsByKey = new Map();
  for (const rule of rules) {
    const target = { rule };
    const ruleKeys = listRuleKeys(rule);
    new Set(ruleKeys.concat(listLiteralKeys(rule))).forEach((key) =>
      appendToKey(targetsByKey, key, target),
    );
    for (const key of ruleKeys) {
      const item = findCatalogRecord(key)?.item;
      if (item?.type !== 'group') continue;
      for (const member of item.members) {
        appendToKey(targetsByKey, toLookupKey(member.inci), { rule, group: item.group, member });
      }
    }
  }
  return targetsByKey;
}

/** Returns a search for the watch keys that a name may misspell. Two catalog names never do. */
function createSpellingSearch(
  rules: readonly MatchableRule[],
): (name: ParsedName) => readonly string[] {
  const catalogKeys = new Set<string>();
  const customKeys = new Set<string>();
  for (const key of rules.filter(({ kind }) => kind === 'watch').flatMap(listRuleKeys)) {
    if (!isCatalogKey(key)) customKeys.add(key);
    else
      for (const { keys } of listCoveredRecords(key))
        keys.forEach((spelling) => catalogKeys.add(spelling));
  }
  const catalogIndex = buildFuzzyIndex(catalogKeys);
  const customIndex = buildFuzzyIndex(customKeys);
  return ({ keys, unknownNames }) => {
    if (unknownNames.length === 0 && customKeys.size === 0) return EMPTY_LIST;
    let similarKeys: readonly string[] = EMPTY_LIST;
    for (let index = 0; index < keys.length; index += 1) {
      const key = keys[index];
      similarKeys = concatLists(similarKeys, findSimilarKeys(key, customIndex));
      if (unknownNames.length === 0 || isCatalogKey(key)) continue;
      similarKeys = concatLists(similarKeys, findSimilarKeys(key, catalogIndex).map(resolveKey));
    }
    return similarKeys;
  };
}

/**
 * Returns one index per immutable `rules` array, so that all callers share its cached matches. All
 * work, including the catalog index, waits for the first match.
 */
export const buildRuleIndex = memoiseByObject((rules: readonly MatchableRule[]): RuleIndex => {
  const getTargetsByKey = createLazyValue(() => indexTargets(rules));
  const getSpellingSearch = createLazyValue(() => createSpellingSearch(rules));

  function findKeyTargets(keys: readonly string[]): readonly RuleTarget[] {
    let targets: readonly RuleTarget[] = EMPTY_LIST;
    for (let index = 0; index < keys.length; index += 1) {
      const keyTargets = getTargetsByKey().get(keys[index]);
      if (keyTargets) targets = concatLists(targets, keyTargets);
    }
    return targets;
  }

  const findNameTargets = memoiseByObject((name: ParsedName): NameTargets => {
    const possibleKeys = concatLists(listPossibleKeys(name), getSpellingSearch()(name));
    return {
      exact: findKeyTargets(name.keys),
      possible:
        possibleKeys.length === 0
          ? EMPTY_LIST
          : findKeyTargets(removeDuplicates(possibleKeys)).filter(isWatchTarget),
    };
  });

  return { rules, findKeyTargets, findNameTargets };
});
