import { findPatterns, getProductEntries, type PatternReport } from '@/lib/ingredients';
import { classifyOutcome } from '@/lib/reviews';
import type { CalendarDate, ProductRecord } from '@/types/records';

/** Leaves out products without an outcome and those with an unchecked AI ingredient list. */
export function findCollectionPatterns(
  records: ProductRecord[],
  today: CalendarDate,
): PatternReport {
  return findPatterns(
    records.flatMap((record) => {
      const { product } = record;
      const outcome = product.aiFilled ? null : classifyOutcome(record, today);
      return outcome ? [{ id: product.id, entries: getProductEntries(product), outcome }] : [];
    }),
  );
}
