import { createLazyValue, memoiseByObject } from '../cache';
import { findCatalogRecord, isCatalogKey, resolveKey } from '../catalogIndex';
import { appendToKey } from '../collections';
import { listNormalisedKeys } from '../normalisedFields';
import { listRuleKeys } from '../ruleNames';
import { toLookupKey } from '../text/lookupKey';
import type { MatchableRule, ParsedName, RuleTarget } from '../types';
import { buildFuzzyIndex, findSimilarKeys } from './fuzzyIndex';
import { listPossibleKeys } from './possibleKeys';

export interface NameTargets {
  exact: readonly RuleTarget[];
  /** Watch rules only: an uncertain good ingredient is not worth showing. */
  possible: readonly RuleTarget[];
}

/** Callers outside this directory read `rules` only. */
export interface RuleIndex {
  rules: readonly MatchableRule[];
  findKeyTargets: (keys: readonly string[]) => RuleTarget[];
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

/** Returns a search for the watch keys that a key may misspell. Two catalog names never do. */
function createSpellingSearch(targetsByKey: TargetsByKey): (key: string) => string[] {
  const catalogKeys: string[] = [];
  const customKeys: string[] = [];
  targetsByKey.forEach((targets, key) => {
    if (!targets.some(isWatchTarget)) return;
    const record = findCatalogRecord(key);
    if (record) catalogKeys.push(...record.keys);
    else customKeys.push(key);
  });
  const catalogIndex = buildFuzzyIndex(new Set(catalogKeys));
  const customIndex = buildFuzzyIndex(customKeys);
  return (key) => {
    const similarKeys = findSimilarKeys(key, customIndex);
    if (isCatalogKey(key)) return similarKeys;
    return similarKeys.concat(findSimilarKeys(key, catalogIndex).map(resolveKey));
  };
}

/** Indexes immutable rules. All work, including the catalog index, waits for the first match. */
export function buildRuleIndex(rules: readonly MatchableRule[]): RuleIndex {
  const getTargetsByKey = createLazyValue(() => indexTargets(rules));
  const getSpellingSearch = createLazyValue(() => createSpellingSearch(getTargetsByKey()));

  function findKeyTargets(keys: readonly string[]): RuleTarget[] {
    const targetsByKey = getTargetsByKey();
    const targets: RuleTarget[] = [];
    for (let index = 0; index < keys.length; index += 1) {
      const keyTargets = targetsByKey.get(keys[index]);
      if (keyTargets) targets.push(...keyTargets);
    }
    return targets;
  }

  const findNameTargets = memoiseByObject((name: ParsedName): NameTargets => {
    const possibleKeys = listPossibleKeys(name).concat(...name.keys.map(getSpellingSearch()));
    return {
      exact: findKeyTargets(name.keys),
      possible: findKeyTargets(possibleKeys).filter(isWatchTarget),
    };
  });

  return { rules, findKeyTargets, findNameTargets };
}
