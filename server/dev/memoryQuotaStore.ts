import type { QuotaEndpoint, QuotaStore } from '../src/quota/quota.js';

export function createMemoryQuotaStore(): QuotaStore {
  const usageByEndpoint = new Map<QuotaEndpoint, { utcDate: string; requestCount: number }>();
  return {
    async incrementCount(endpoint, dailyLimit) {
      const utcDate = new Date().toISOString().slice(0, 10);
      const usage = usageByEndpoint.get(endpoint);
      const requestCount = usage?.utcDate === utcDate ? usage.requestCount : 0;
      if (requestCount >= dailyLimit) return false;
      usageByEndpoint.set(endpoint, { utcDate, requestCount: requestCount + 1 });
      return true;
    },
    close: async () => usageByEndpoint.clear(),
  };
}
