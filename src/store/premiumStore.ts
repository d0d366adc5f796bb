import { boolean, object, string, type ObjectSchema } from 'yup';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isPremiumActive } from '@/lib/premium';
import type { BillingService } from '@/services/billing';
import type { Clock } from '@/services/clock';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { Entitlement } from '@/types/premium';

const ENTITLEMENT_KEY = 'najimi:entitlement';

const entitlementSchema: ObjectSchema<Entitlement> = object({
  isPremium: boolean().required(),
  expiresAt: string().nullable().defined(),
  checkedAt: string().required(),
});

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'failed';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'failed';

/** No action rejects. */
export interface PremiumState {
  entitlement: Entitlement | null;
  isPremium: boolean;
  /** Reads the cache without contacting the billing service. */
  loadEntitlement(): Promise<void>;
  /** Asks the billing service. Without an answer, the cache's age decides. */
  refreshEntitlement(): Promise<void>;
  purchasePlan(planId: string): Promise<PurchaseOutcome>;
  restorePurchase(): Promise<RestoreOutcome>;
}

interface PremiumServices {
  storage: KeyValueStorage;
  clock: Clock;
  billing: BillingService;
}

/** An unreadable cache counts as absent: the next successful check rewrites it. */
async function readCachedEntitlement(storage: KeyValueStorage): Promise<Entitlement | null> {
  try {
    const json = await storage.getItem(ENTITLEMENT_KEY);
    return json === null
      ? null
      : entitlementSchema.validateSync(JSON.parse(json), { strict: true });
  } catch {
    return null;
  }
}

export function createPremiumStore({
  storage,
  clock,
  billing,
}: PremiumServices): StoreApi<PremiumState> {
  // A check takes its revision when it starts, and a purchase or restore when it ends, so the
  // answer of a slow check cannot replace a newer one.
  let lastRevision = 0;
  let savedRevision = 0;

  return createStore<PremiumState>()((set, get) => {
    function setEntitlement(entitlement: Entitlement | null): void {
      set({ entitlement, isPremium: isPremiumActive(entitlement, clock.now()) });
    }

    async function saveEntitlement(entitlement: Entitlement, revision: number): Promise<void> {
      if (revision < savedRevision) return;
      savedRevision = revision;
      setEntitlement(entitlement);
      // The app store holds the subscription, so a failed cache write must not fail a purchase.
      await storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement)).catch(() => undefined);
    }

    return {
      entitlement: null,
      isPremium: false,

      async loadEntitlement() {
        const cachedEntitlement = await readCachedEntitlement(storage);
        setEntitlement(get().entitlement ?? cachedEntitlement);
      },

      async refreshEntitlement() {
        // Expires an old cache first, because the check may never answer.
        setEntitlement(get().entitlement);
        const revision = ++lastRevision;
        const entitlement = await billing.getEntitlement().catch(() => null);
        if (entitlement) await saveEntitlement(entitlement, revision);
      },

      async purchasePlan(planId) {
        const result = await billing.purchase(planId).catch(() => null);
        if (result?.status === 'cancelled') return 'cancelled';
        if (!result?.entitlement.isPremium) return 'failed';
        await saveEntitlement(result.entitlement, ++lastRevision);
        return 'purchased';
      },

      async restorePurchase() {
        const entitlement = await billing.restore().catch(() => null);
        if (!entitlement) return 'failed';
        await saveEntitlement(entitlement, ++lastRevision);
        return entitlement.isPremium ? 'restored' : 'nothingToRestore';
      },
    };
  });
}
