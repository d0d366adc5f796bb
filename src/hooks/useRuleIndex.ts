import { buildRuleIndex, type RuleIndex } from '@/lib/ingredients';

import { useRuleStore } from './useStores';

export function useRuleIndex(): RuleIndex {
  return buildRuleIndex(useRuleStore((state) => state.rules));
}

export function useHasWatchRules(): boolean {
  return useRuleStore((state) => state.rules.some((rule) => rule.kind === 'watch'));
}
