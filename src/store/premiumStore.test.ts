import { createUnavailableBilling } from '@/services/billing';

import { createPremiumStore } from './premiumStore';
import { FakeBilling } from '../../dev/standIns/fakeBilling';
import { createFakeClock } from '../../dev/standIns/fakeClock';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';

const ENTITLEMENT_KEY = 'najimi:entitlement';
const PLAN_ID = 'premium_monthly';

function createFixture() {
  const clock = createFakeClock(new Date('2027-01-10T12:00:00Z'));
  const services = { clock, storage: createMemoryStorage(), billing: new FakeBilling(clock) };
  return { ...services, getState: createPremiumStore(services).getState };
}

/** Returns the fixture of a launch that follows a purchase. */
async function createRelaunchedFixture() {
  const fixture = createFixture();
  await fixture.getState().purchasePlan(PLAN_ID);
  const { getState } = createPremiumStore(fixture);
  await getState().loadEntitlement();
  return { ...fixture, getState };
}

/** Makes the next check answer with the current entitlement once the returned function is called. */
async function deferNextCheck(billing: FakeBilling) {
  const entitlement = await billing.getEntitlement();
  let resolveCheck = () => {};
  jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(
    new Promise((resolve) => {
      resolveCheck = () => resolve(entitlement);
    }),
  );
  return resolveCheck;
}

describe('loadEntitlement', () => {
  it('reads the cache while billing is unavailable', async () => {
    const { storage, billing, getState } = createFixture();
    const entitlement = { isPremium: true, expiresAt: null, checkedAt: '2027-01-09T00:00:00.000Z' };
    await storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
    billing.outcome = 'unavailable';
    await getState().loadEntitlement();
    expect(getState()).toMatchObject({ isPremium: true, entitlement });
  });

  it.each(['{', 'null', '{"isPremium":"true"}'])('treats the cache %s as absent', async (json) => {
    const { storage, getState } = createFixture();
    await storage.setItem(ENTITLEMENT_KEY, json);
    await getState().loadEntitlement();
    expect(getState()).toMatchObject({ isPremium: false, entitlement: null });
  });

  it('keeps a purchase when the cache cannot be read', async () => {
    const { storage, getState } = createFixture();
    await getState().purchasePlan(PLAN_ID);
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Read failed'));
    await getState().loadEntitlement();
    expect(getState().isPremium).toBe(true);
  });
});

describe('refreshEntitlement', () => {
  it('replaces the cache when the subscription has lapsed', async () => {
    const { storage, billing, getState } = await createRelaunchedFixture();
    billing.isSubscribed = false;
    await getState().refreshEntitlement();
    expect(getState().isPremium).toBe(false);
    expect(await storage.getItem(ENTITLEMENT_KEY)).toContain('"isPremium":false');
  });

  it.each([
    [true, '2027-01-17T12:00:00Z'],
    [false, '2027-01-17T12:00:01Z'],
  ])('sets isPremium to %s when the check fails at %s', async (expectedIsPremium, now) => {
    const { clock, billing, getState } = await createRelaunchedFixture();
    const { entitlement } = getState();
    billing.outcome = 'unavailable';
    clock.setNow(new Date(now));
    await getState().refreshEntitlement();
    expect(getState()).toMatchObject({ isPremium: expectedIsPremium, entitlement });
  });

  it('renews an expired cache', async () => {
    const { clock, getState } = await createRelaunchedFixture();
    clock.setNow(new Date('2027-01-30T12:00:00Z'));
    await getState().refreshEntitlement();
    expect(getState().isPremium).toBe(true);
  });

  it.each(['purchasePlan', 'restorePurchase', 'refreshEntitlement'] as const)(
    'discards an answer that arrives after a later %s',
    async (actionName) => {
      const { storage, billing, getState } = createFixture();
      const resolveCheck = await deferNextCheck(billing);
      const slowRefresh = getState().refreshEntitlement();
      billing.isSubscribed = true;
      await getState()[actionName](PLAN_ID);
      resolveCheck();
      await slowRefresh;
      expect(getState().isPremium).toBe(true);
      expect(await storage.getItem(ENTITLEMENT_KEY)).toContain('"isPremium":true');
    },
  );

  it('discards the answer to a check that started during a purchase', async () => {
    const { billing, getState } = createFixture();
    const freeEntitlement = await billing.getEntitlement();
    const purchase = getState().purchasePlan(PLAN_ID);
    jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(purchase.then(() => freeEntitlement));
    await getState().refreshEntitlement();
    expect(getState().isPremium).toBe(true);
  });
});

describe('purchasePlan', () => {
  it.each([
    ['purchased', 'success', true],
    ['cancelled', 'cancel', false],
    ['failed', 'failure', false],
    ['failed', 'unavailable', false],
  ] as const)(
    'returns %s for the outcome %s',
    async (expectedResult, outcome, expectedIsPremium) => {
      const { billing, getState } = createFixture();
      billing.outcome = outcome;
      expect(await getState().purchasePlan(PLAN_ID)).toBe(expectedResult);
      expect(getState().isPremium).toBe(expectedIsPremium);
    },
  );

  it('unlocks premium when the cache write fails', async () => {
    const { storage, getState } = createFixture();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Write failed'));
    expect(await getState().purchasePlan(PLAN_ID)).toBe('purchased');
    expect(getState().isPremium).toBe(true);
  });
});

describe('restorePurchase', () => {
  it('unlocks premium on a reinstalled device', async () => {
    const { billing, getState } = createFixture();
    billing.isSubscribed = true;
    billing.requiresRestore = true;
    await getState().refreshEntitlement();
    expect(getState().isPremium).toBe(false);

    expect(await getState().restorePurchase()).toBe('restored');
    expect(getState().isPremium).toBe(true);
  });

  it('returns nothingToRestore without a subscription', async () => {
    expect(await createFixture().getState().restorePurchase()).toBe('nothingToRestore');
  });

  it('keeps the cached entitlement when it fails', async () => {
    const { billing, getState } = await createRelaunchedFixture();
    billing.outcome = 'failure';
    expect(await getState().restorePurchase()).toBe('failed');
    expect(getState().isPremium).toBe(true);
  });
});

describe('with createUnavailableBilling', () => {
  it('loads no plans', async () => {
    await expect(createUnavailableBilling().getPlans()).rejects.toThrow('not connected');
  });

  it('never grants premium', async () => {
    const { getState } = createPremiumStore({
      ...createFixture(),
      billing: createUnavailableBilling(),
    });
    await getState().refreshEntitlement();
    expect(await getState().purchasePlan(PLAN_ID)).toBe('failed');
    expect(await getState().restorePurchase()).toBe('failed');
    expect(getState().isPremium).toBe(false);
  });
});
