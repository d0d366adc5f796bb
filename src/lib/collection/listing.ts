import { compareDates } from '@/lib/dates';
import { foldText, matchesIngredientQuery } from '@/lib/ingredients';
import { memoiseByObject } from '@/lib/memoise';
import { countUseDays, getCurrentStatus } from '@/lib/periods';
import { STATUSES, type CalendarDate, type Product, type ProductRecord } from '@/types/records';

export const STATUS_FILTERS = ['all', ...STATUSES] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export const SORT_ORDERS = ['recent', 'name', 'useDays', 'reminderDate'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

type RecordComparator = (first: ProductRecord, second: ProductRecord) => number;

const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });
/** Sorts a product without a reminder last. */
const MAX_DATE = '9999-12-31';

const getSearchText = memoiseByObject(({ brand, name }: Product) =>
  foldText(`${brand ?? ''} ${name}`),
);

export function filterByStatus(records: ProductRecord[], filter: StatusFilter): ProductRecord[] {
  if (filter === 'all') return records;
  return records.filter((record) => getCurrentStatus(record.periods) === filter);
}

/** Keeps products whose brand and name hold every word of `query`, or that contain it as an ingredient. */
export function searchRecords(records: ProductRecord[], query: string): ProductRecord[] {
  const words = query.split(/\s+/).map(foldText).filter(Boolean);
  if (words.length === 0) return records;
  return records.filter(
    ({ product }) =>
      words.every((word) => getSearchText(product).includes(word)) ||
      matchesIngredientQuery(product, query),
  );
}

function createComparator(order: SortOrder, today: CalendarDate): RecordComparator {
  switch (order) {
    case 'recent':
      return (first, second) => compareDates(second.product.createdAt, first.product.createdAt);
    case 'name':
      return (first, second) => NAME_COLLATOR.compare(first.product.name, second.product.name);
    case 'useDays': {
      const getUseDays = memoiseByObject((record: ProductRecord) =>
        countUseDays(record.periods, today),
      );
      return (first, second) => getUseDays(second) - getUseDays(first);
    }
    case 'reminderDate':
      return (first, second) =>
        compareDates(
          first.product.reminderDate ?? MAX_DATE,
          second.product.reminderDate ?? MAX_DATE,
        );
  }
}

export function sortRecords(
  records: ProductRecord[],
  order: SortOrder,
  today: CalendarDate,
): ProductRecord[] {
  return [...records].sort(createComparator(order, today));
}
