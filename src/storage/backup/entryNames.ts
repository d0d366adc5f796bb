import { MAX_PRODUCT_NAME_LENGTH } from '@/lib/limits';
import { cleanText } from '@/lib/text';

function readProperty(value: unknown, key: string): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

/** Returns the `name` of an unvalidated entry, shortened for an error message, if it has one. */
export function readName(entry: unknown): string | undefined {
  const name = readProperty(entry, 'name');
  if (typeof name !== 'string') return undefined;
  // A code point takes at most two UTF-16 code units.
  const codePoints = Array.from(cleanText(name).slice(0, 2 * MAX_PRODUCT_NAME_LENGTH));
  return codePoints.slice(0, MAX_PRODUCT_NAME_LENGTH).join('') || undefined;
}

export function readProductName(record: unknown): string | undefined {
  return readName(readProperty(record, 'product'));
}
