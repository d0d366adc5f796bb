import { ApiError } from '../http/apiError.js';
import type { AiProvider } from '../provider/aiProvider.js';

export type QuotaEndpoint = 'autofill' | 'analysis';

export interface QuotaStore {
  /** Atomically adds 1 to the current UTC day's count. Resolves to false at `dailyLimit`. */
  incrementCount(endpoint: QuotaEndpoint, dailyLimit: number): Promise<boolean>;
  close(): Promise<void>;
}

/**
 * Wraps `provider` so that each call first takes one unit of the endpoint's daily quota. A failed
 * call is not refunded, because the provider may have charged for it.
 */
export function applyDailyQuota(
  provider: AiProvider,
  quotaStore: QuotaStore,
  endpoint: QuotaEndpoint,
  dailyLimit: number,
): AiProvider {
  return {
    async generateText(prompt, signal) {
      const isAllowed = await quotaStore.incrementCount(endpoint, dailyLimit).catch(() => {
        throw new ApiError('quota_unavailable', 'Quota database is unreachable or not migrated');
      });
      if (!isAllowed) {
        throw new ApiError(
          'quota_exceeded',
          `Daily ${endpoint} quota of ${dailyLimit} requests is exhausted until 00:00 UTC`,
        );
      }
      return provider.generateText(prompt, signal);
    },
  };
}
