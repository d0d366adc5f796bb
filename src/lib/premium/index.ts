import { DAY_MS } from '@/lib/dates';
import type { Entitlement } from '@/types/premium';

export const FREE_PRODUCT_LIMIT = 10;

const CACHE_LIFETIME_MS = 7 * DAY_MS;
const MAX_CLOCK_SKEW_MS = DAY_MS;

/**
 * `expiresAt` is not consulted: a subscription usually renews on that date, and the cache is
 * trusted for its whole lifetime so that a renewal while offline does not lock the user out.
 */
export function isPremiumActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPremium) return false;
  const cacheAgeMs = now.getTime() - Date.parse(entitlement.checkedAt);
  return cacheAgeMs >= -MAX_CLOCK_SKEW_MS && cacheAgeMs <= CACHE_LIFETIME_MS;
}

export function canAddProduct(productCount: number, isPremium: boolean): boolean {
  return isPremium || productCount < FREE_PRODUCT_LIMIT;
}
