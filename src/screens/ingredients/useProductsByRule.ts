import { useMemo } from 'react';

import { useDeferredRecords } from '@/hooks/useRecords';
import { useRuleIndex } from '@/hooks/useRuleIndex';
import { groupProductsByRule, type RuleProducts } from '@/lib/ingredients';
import type { Product } from '@/types/records';

/** Null until the labels have been checked. */
export function useProductsByRule(): Map<string, RuleProducts<Product>> | null {
  const ruleIndex = useRuleIndex();
  const records = useDeferredRecords();
  return useMemo(
    () =>
      records &&
      groupProductsByRule(
        records.map(({ product }) => product),
        ruleIndex,
      ),
    [records, ruleIndex],
  );
}
