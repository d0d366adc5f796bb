import type { Timestamp } from './records';

export interface Entitlement {
  isPremium: boolean;
  expiresAt: Timestamp | null;
  checkedAt: Timestamp;
}

export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store in the user's currency. */
  displayPrice: string;
}

export const PREMIUM_FEATURES = ['products', 'photos', 'aiSearch', 'skinTendency'] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];
