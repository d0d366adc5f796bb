import type { Entitlement, Plan } from '@/types/premium';

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' };

/** Every method rejects when the app store cannot be reached. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  /** Also rejects when the app store refuses the payment. */
  purchase(planId: string): Promise<PurchaseResult>;
  /** Synchronises purchases with the app store, which may ask the user to sign in. */
  restore(): Promise<Entitlement>;
  /** Checks the subscription without user interaction. */
  getEntitlement(): Promise<Entitlement>;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('BillingService is not connected to an app store'));
}

/** The implementation for a build without store billing. It never grants premium. */
export function createUnavailableBilling(): BillingService {
  return {
    getPlans: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getEntitlement: rejectAsUnavailable,
  };
}
