import { buildRuleIndex, type RuleIndex } from '@/lib/ingredients';
import { memoiseByObject } from '@/lib/memoise';

import { useRuleStore } from './useStores';

// Match results are cached per index, so every screen shares one.
const getRuleIndex = memoiseByObject(buildRuleIndex);

export function useRuleIndex(): RuleIndex {
  return getRuleIndex(useRuleStore((state) => state.rules));
}

export function useHasWatchRules(): boolean {
  return useRuleStore((state) => state.rules.some((rule) => rule.kind === 'watch'));
}
