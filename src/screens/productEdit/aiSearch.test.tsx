import { screen } from '@testing-library/react-native';

import type { AiResult, AutofillResponse } from '@/api/aiClient';

import {
  type AppOptions,
  doublePressButton,
  enterText,
  expectAlert,
  expectFieldValue,
  expectHeading,
  expectNoText,
  expectText,
  fillNewProduct,
  getButton,
  pressButton,
  purchasePremium,
  readRecords,
  renderApp,
  runEvent,
  selectOption,
  type TestServices,
} from '../../../test/support/app';

const FAILURE_MESSAGE = "Couldn't fill automatically; enter manually.";
const AI_ACCESS = { isPremium: true, settings: { hasAiConsent: true } };

async function openForm(options: AppOptions = AI_ACCESS) {
  const services = await renderApp(options);
  await fillNewProduct('Rice Toner');
  return services;
}

/** Starts a search and returns a function that delivers its response. */
async function startPendingSearch({ ai }: TestServices) {
  let resolveRequest: (result: AiResult<AutofillResponse>) => void;
  ai.requestAutofill.mockReturnValue(new Promise((resolve) => (resolveRequest = resolve)));
  await pressButton('AI search');
  return () =>
    runEvent(() =>
      resolveRequest({ kind: 'ok', data: { category: 'lip', ingredients: ['Lanolin'] } }),
    );
}

describe('the order of checks', () => {
  it('disables the button offline before it offers the Paywall', async () => {
    const { network } = await openForm({});
    await runEvent(() => network.setOffline(true));

    expect(getButton('AI search')).toBeDisabled();
  });

  it('goes from the Paywall to the name and then to consent', async () => {
    const { ai } = await renderApp();
    await pressButton('Add product');
    await pressButton('AI search');
    expectText('AI search is part of Premium.');

    await purchasePremium();
    expectAlert('Enter a name.');

    await enterText('Name', 'Rice Toner');
    await pressButton('AI search');
    expectHeading('Before you use AI');
    expect(ai.requestAutofill).not.toHaveBeenCalled();
  });

  it('clears the name error once a name is typed', async () => {
    await renderApp(AI_ACCESS);
    await pressButton('Add product');
    await pressButton('AI search');
    await enterText('Name', 'Rice Toner');

    expectNoText('Enter a name.');
  });

  it('says that AI is unavailable without a server address', async () => {
    await openForm({ ...AI_ACCESS, ai: null });

    expect(getButton('AI search')).toBeDisabled();
    expectText('AI is unavailable in this version');
  });
});

describe('consent', () => {
  it('sends nothing when it is declined', async () => {
    const { ai } = await openForm({ isPremium: true });
    await pressButton('AI search');
    await pressButton('Not now');

    expect(ai.requestAutofill).not.toHaveBeenCalled();
  });

  it('is requested only once', async () => {
    const { ai } = await openForm({ isPremium: true });
    await pressButton('AI search');
    await pressButton('Agree and continue');
    await enterText('Ingredients', '');
    await pressButton('AI search');

    expect(ai.requestAutofill).toHaveBeenCalledTimes(2);
  });
});

describe('a search', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await openForm();
  });

  it('sends only the name and brand, once on a double tap', async () => {
    await enterText('Brand', 'Aoi Lab');
    await doublePressButton('AI search');

    const requests = services.ai.requestAutofill.mock.calls.map(([request]) => request);
    expect(requests).toEqual([{ name: 'Rice Toner', brand: 'Aoi Lab' }]);
  });

  it('fills the category and ingredients as a draft with the disclaimer', async () => {
    await pressButton('AI search');

    expect(screen.getByRole('radio', { name: 'Toner' })).toBeChecked();
    expectFieldValue('Ingredients', 'Water, Niacinamide');
    expectText(/^AI draft, not checked against the pack.*not medical advice/);
  });

  it('stores the list as unchecked', async () => {
    await pressButton('AI search');
    await pressButton('Save');

    expect(await readRecords(services)).toMatchObject([{ product: { aiFilled: true } }]);
  });

  it.each([
    ['Keep mine', 'Urea'],
    ['Use the draft', 'Water, Niacinamide'],
  ])('offers "%s" when ingredients were typed', async (choice, expectedText) => {
    await enterText('Ingredients', 'Urea');
    await pressButton('AI search');
    await pressButton(choice);

    expectFieldValue('Ingredients', expectedText);
  });

  it.each(['timeout', 'http_error', 'invalid_response'] as const)(
    'asks for manual entry and keeps the draft on %s',
    async (kind) => {
      services.ai.requestAutofill.mockResolvedValue({ kind });
      await enterText('Ingredients', 'Urea');
      await pressButton('AI search');
      await pressButton('Use the draft');

      expectAlert(FAILURE_MESSAGE);
      expectFieldValue('Ingredients', 'Urea');
    },
  );

  it('discards a response that arrives after the name changed', async () => {
    const deliverResponse = await startPendingSearch(services);
    expect(getButton('Searching…')).toBeDisabled();
    await enterText('Name', 'Night Cream');

    await deliverResponse();

    expectFieldValue('Ingredients', '');
    expectNoText(FAILURE_MESSAGE);
  });

  it('keeps ingredients that were typed while it was pending', async () => {
    const deliverResponse = await startPendingSearch(services);
    await enterText('Ingredients', 'Urea');

    await deliverResponse();

    expectFieldValue('Ingredients', 'Urea');
  });

  it('applies a response that arrives while a sheet is open', async () => {
    await enterText('Ingredients', 'Urea');
    const deliverResponse = await startPendingSearch(services);
    await pressButton('Use the draft');
    await pressButton(/^Started:/);

    await deliverResponse();
    await selectOption('5 January 2027');

    expectFieldValue('Ingredients', 'Lanolin');
  });

  it('is aborted when the screen closes', async () => {
    await startPendingSearch(services);
    await pressButton('Back');
    await pressButton('Discard');

    const [, signal] = services.ai.requestAutofill.mock.calls[0];
    expect(signal?.aborted).toBe(true);
  });
});
