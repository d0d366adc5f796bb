/** Shared by the many results that are empty, to save allocations. */
export const EMPTY_LIST: readonly never[] = [];

export function appendToKey<Key, Value>(map: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

/** Like `concat`, but without a copy when either list is empty. */
export function concatLists<Value>(
  first: readonly Value[],
  second: readonly Value[],
): readonly Value[] {
  if (second.length === 0) return first;
  return first.length === 0 ? second : first.concat(second);
}

export function removeDuplicates<Value>(values: readonly Value[]): Value[] {
  return values.length < 2 ? values.slice() : [...new Set(values)];
}

/** Returns consecutive slices of at most `batchSize` items, and none for an empty `items`. */
export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
