import type { BillingService, PurchaseResult } from '@/services/billing';
import type { Clock } from '@/services/clock';
import type { Entitlement, Plan } from '@/types/premium';
import { addMonths } from 'date-fns/addMonths';

/**
 * - `success`: every call succeeds.
 * - `failure`: a purchase or restore rejects.
 * - `cancel`: the user cancels a purchase.
 * - `unavailable`: every call rejects.
 * - `pending`: a purchase never settles.
 */
export type BillingOutcome = 'success' | 'failure' | 'cancel' | 'unavailable' | 'pending';

const PLANS: Plan[] = [
  { id: 'premium_yearly', period: 'year', displayPrice: '$19.99' },
  { id: 'premium_monthly', period: 'month', displayPrice: '$2.99' },
];

const PERIOD_MONTH_COUNTS: Record<Plan['period'], number> = { month: 1, year: 12 };

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

export class FakeBilling implements BillingService {
  outcome: BillingOutcome = 'success';
  /** True when the store account has an active subscription. */
  isSubscribed = false;
  /** True on a reinstalled device: `getEntitlement` finds no subscription until a restore. */
  requiresRestore = false;
  /** When true, `getPlans` never settles. */
  plansPending = false;

  private period: Plan['period'] = 'year';

  constructor(private readonly clock: Clock) {}

  async getPlans(): Promise<Plan[]> {
    this.throwOnOutcome('unavailable');
    return this.plansPending ? createPendingPromise() : PLANS;
  }

  async purchase(planId: string): Promise<PurchaseResult> {
    this.throwOnOutcome('unavailable', 'failure');
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) throw new Error(`planId ${planId} is not in PLANS`);
    if (this.outcome === 'pending') return createPendingPromise();
    if (this.outcome === 'cancel') return { status: 'cancelled' };
    this.isSubscribed = true;
    this.period = plan.period;
    return { status: 'purchased', entitlement: await this.restore() };
  }

  async restore(): Promise<Entitlement> {
    this.throwOnOutcome('unavailable', 'failure');
    this.requiresRestore = false;
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    this.throwOnOutcome('unavailable');
    const now = this.clock.now();
    const isPremium = this.isSubscribed && !this.requiresRestore;
    const expiresAt = addMonths(now, PERIOD_MONTH_COUNTS[this.period]).toISOString();
    return { isPremium, expiresAt: isPremium ? expiresAt : null, checkedAt: now.toISOString() };
  }

  private throwOnOutcome(...outcomes: BillingOutcome[]): void {
    if (outcomes.includes(this.outcome)) throw new Error(`FakeBilling outcome is ${this.outcome}`);
  }
}
