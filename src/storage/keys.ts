import type { SectionName } from './dataset';

export const POINTER_KEY = 'najimi:pointer';

/** Keys outside this prefix, such as the entitlement's, belong to no generation. */
const DATA_PREFIX = 'najimi:data:';

function getGenerationPrefix(generationId: string): string {
  return `${DATA_PREFIX}${generationId}:`;
}

export function getSectionKey(generationId: string, sectionName: SectionName): string {
  return getGenerationPrefix(generationId) + sectionName;
}

export function getProductPrefix(generationId: string): string {
  return `${getGenerationPrefix(generationId)}product:`;
}

export function getProductKey(generationId: string, productId: string): string {
  return getProductPrefix(generationId) + productId;
}

export function isDataKey(key: string): boolean {
  return key.startsWith(DATA_PREFIX);
}

/** Returns the data keys of every generation other than `generationId`. */
export function filterStaleKeys(keys: readonly string[], generationId: string): string[] {
  const currentPrefix = getGenerationPrefix(generationId);
  return keys.filter((key) => !key.startsWith(currentPrefix) && isDataKey(key));
}
