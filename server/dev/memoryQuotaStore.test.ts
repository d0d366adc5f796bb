import { afterEach, expect, it, vi } from 'vitest';

import { createMemoryQuotaStore } from './memoryQuotaStore.js';

afterEach(() => vi.useRealTimers());

it.each([
  ['2026-03-01T23:59:59Z', false],
  ['2026-03-02T00:00:00Z', true],
])('at %s returns %s for a quota exhausted on 1 March', async (time, expectedResult) => {
  const quotaStore = createMemoryQuotaStore();
  vi.setSystemTime('2026-03-01T00:00:00Z');
  await quotaStore.incrementCount('autofill', 1);
  vi.setSystemTime(time);
  expect(await quotaStore.incrementCount('autofill', 1)).toBe(expectedResult);
});
