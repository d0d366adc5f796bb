/** Above the distinct entries of 2,000 real labels. It bounds what typing in a form leaves behind. */
const MAX_CACHE_SIZE = 30_000;

/** Caches `compute` by its string argument and starts again at `maxSize` results. */
export function memoiseByText<Result>(
  compute: (text: string) => Result,
  maxSize = MAX_CACHE_SIZE,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      result = compute(text);
      if (results.size >= maxSize) results.clear();
      results.set(text, result);
    }
    return result;
  };
}

/** Caches `compute` for the lifetime of its argument, which must be immutable. */
export function memoiseByObject<Input extends object, Result>(
  compute: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return (input) => {
    let result = results.get(input);
    if (result === undefined) {
      result = compute(input);
      results.set(input, result);
    }
    return result;
  };
}

/** Defers `compute` to the first call. */
export function createLazyValue<Result>(compute: () => Result): () => Result {
  let result: Result | undefined;
  return () => (result ??= compute());
}
