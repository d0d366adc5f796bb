import { screen } from '@testing-library/react-native';

import type { BillingOutcome } from '../../../dev/standIns/fakeBilling';
import {
  buildRecords,
  createTestServices,
  doublePressButton,
  enterText,
  expectAlert,
  expectFieldValue,
  expectHeading,
  expectLabel,
  expectText,
  fillNewProduct,
  getButton,
  openProduct,
  pressButton,
  purchasePremium,
  readRecords,
  relaunchApp,
  renderApp,
  returnToForeground,
  selectOption,
} from '../../../test/support/app';

const DAY_MS = 24 * 60 * 60 * 1000;

async function openPaywall(outcome: BillingOutcome = 'success', services = createTestServices()) {
  services.billing.outcome = outcome;
  await renderApp({ services });
  await fillNewProduct('Rice Toner');
  await pressButton('Add photo');
  return services;
}

describe('plans', () => {
  it('shows the price and period of the selected plan, and purchases it', async () => {
    const { billing } = await openPaywall();
    const purchaseSpy = jest.spyOn(billing, 'purchase');
    await selectOption('Monthly');
    expectText('$2.99 a month, renewing until you cancel');

    await doublePressButton('Purchase');

    expect(purchaseSpy.mock.calls).toEqual([['premium_monthly']]);
  });

  it('disables Purchase while they load', async () => {
    const services = createTestServices();
    services.billing.plansPending = true;
    await openPaywall('success', services);

    expectLabel('Loading plans…');
    expect(getButton('Purchase')).toBeDisabled();
  });

  it('offers Retry and Restore when they fail to load', async () => {
    const { billing } = await openPaywall('unavailable');
    expectText(/^Couldn't load the plans/);
    expect(getButton('Restore')).toBeEnabled();

    billing.outcome = 'success';
    await pressButton('Retry');

    expect(getButton('Purchase')).toBeEnabled();
  });
});

describe('a purchase', () => {
  it('continues the action that opened the Paywall, also after reading the Terms', async () => {
    await openPaywall();
    await pressButton('Terms');
    expectHeading('Subscription');
    await pressButton('Back');

    await purchasePremium();

    expectHeading('Product photo');
  });

  it('shows progress while it is pending', async () => {
    await openPaywall('pending');
    await pressButton('Purchase');

    expect(getButton('Purchase')).toBeBusy();
  });

  it('leaves the user on the free plan when it is refused', async () => {
    await openPaywall('failure');
    await pressButton('Purchase');

    expectAlert(/You are still on the free plan/);
  });

  it('shows no error when it is cancelled', async () => {
    await openPaywall('cancel');
    await pressButton('Purchase');

    expect(getButton('Purchase')).not.toBeBusy();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

it.each([
  ['success', /^No active subscription was found/],
  ['failure', /^Couldn't reach the store to restore/],
] as const)(
  'explains a restore without a subscription on billing %s',
  async (outcome, expectedMessage) => {
    await openPaywall(outcome);
    await pressButton('Restore');

    expectAlert(expectedMessage);
  },
);

it('returns to the draft when it is closed', async () => {
  await openPaywall();
  await pressButton('Close');

  expectFieldValue('Name', 'Rice Toner');
});

it.each(['Add photo', 'AI search'])(
  'marks "%s" with a lock until premium is active',
  async (name) => {
    const listLockIcons = () => getButton(name).findAllByProps({ name: 'lock-closed' });
    const { billing } = await renderApp();
    await pressButton('Add product');
    expect(listLockIcons()).not.toHaveLength(0);

    billing.isSubscribed = true;
    await returnToForeground();

    expect(listLockIcons()).toHaveLength(0);
  },
);

describe('the cached entitlement', () => {
  it.each([
    [6, 'New product'],
    [8, 'Najimi Premium'],
  ])(
    'after %i days without the store, leads from "+" to "%s"',
    async (dayCount, expectedHeading) => {
      const services = await renderApp({ isPremium: true, records: buildRecords(10) });
      services.billing.outcome = 'unavailable';
      jest.setSystemTime(Date.now() + dayCount * DAY_MS);
      await relaunchApp(services);

      await pressButton('Add product');

      expectHeading(expectedHeading);
    },
  );
});

describe('after premium has lapsed', () => {
  it('keeps products beyond the limit editable', async () => {
    await openProduct({}, { records: buildRecords(11) });
    await pressButton('Edit product');
    await enterText('Name', 'Rice Lotion');
    await pressButton('Save');

    expectHeading('Rice Lotion');
  });

  it('applies the limit to an open form, and saves its draft after a purchase', async () => {
    const services = await renderApp({ isPremium: true, records: buildRecords(10) });
    await fillNewProduct('Rice Toner');
    services.billing.isSubscribed = false;
    await returnToForeground();

    await pressButton('Save');
    expect(await readRecords(services)).toHaveLength(10);

    await purchasePremium();
    expectHeading('Rice Toner');
  });
});
