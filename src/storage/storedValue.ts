import { DataError } from './dataError';

/** Android writes a value above about 2 MB but cannot read it back. */
const MAX_VALUE_BYTES = 1_800_000;

/**
 * iOS keeps a value of this length in a file of its own. If the value then shrinks, iOS deletes
 * that file before saving the shorter value, and an interruption between the two loses both.
 */
const MIN_VALUE_LENGTH = 1_025;

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function assertValueSize(byteCount: number, subject?: string): void {
  if (byteCount <= MAX_VALUE_BYTES) return;
  const message = `byteCount ${byteCount} exceeds MAX_VALUE_BYTES ${MAX_VALUE_BYTES}`;
  throw new DataError('valueTooLarge', message, { subject });
}

export function serialiseValue(value: unknown): string {
  const json = JSON.stringify(value);
  assertValueSize(countUtf8Bytes(json));
  return json.padEnd(MIN_VALUE_LENGTH);
}

/** Returns undefined when `text` is not JSON of the expected shape. */
export function parseStoredValue<Value>(
  text: string,
  hasShape: (value: Value) => boolean,
): Value | undefined {
  try {
    const value: Value = JSON.parse(text);
    return hasShape(value) ? value : undefined;
  } catch {
    return undefined;
  }
}
