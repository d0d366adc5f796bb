import type { ProductRecord } from '@/types/records';

export interface IndexedRecords {
  records: ProductRecord[];
  /** Indexes into `records`. Editing a record leaves this map unchanged. */
  indexByProductId: ReadonlyMap<string, number>;
}

export function indexRecords(records: ProductRecord[]): IndexedRecords {
  const indexByProductId = new Map<string, number>();
  records.forEach(({ product }, index) => indexByProductId.set(product.id, index));
  return { records, indexByProductId };
}

export function selectRecord(state: IndexedRecords, productId: string): ProductRecord | undefined {
  const index = state.indexByProductId.get(productId);
  return index === undefined ? undefined : state.records[index];
}

export function upsertRecord(state: IndexedRecords, record: ProductRecord): IndexedRecords {
  const { indexByProductId } = state;
  const index = indexByProductId.get(record.product.id);
  if (index === undefined) return indexRecords(state.records.concat(record));
  const records = state.records.slice();
  records[index] = record;
  return { records, indexByProductId };
}
