import { useDeferredValue, useMemo } from 'react';

import { useRecordsWhileFocused } from '@/hooks/useRecords';
import { useRuleIndex } from '@/hooks/useRuleIndex';
import { groupProductsByRule, type RuleProducts } from '@/lib/ingredients';
import type { Product, ProductRecord } from '@/types/records';

/** Null in the first render, so that the screen appears before every label has been parsed. */
export function useProductsByRule(): Map<string, RuleProducts<Product>> | null {
  const ruleIndex = useRuleIndex();
  const records = useDeferredValue<ProductRecord[] | null>(useRecordsWhileFocused(), null);
  return useMemo(
    () => records && groupProductsByRule(records.map(({ product }) => product), ruleIndex),
    [records, ruleIndex],
  );
}
