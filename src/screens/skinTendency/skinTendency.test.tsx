import {
  type AppOptions,
  buildRecord,
  expectAlert,
  expectLabel,
  expectText,
  getButton,
  openSkinTendency,
  pressButton,
  purchasePremium,
  relaunchApp,
  renderApp,
  runEvent,
} from '../../../test/support/app';

const RECORD = buildRecord({
  name: 'Rice Toner',
  brand: 'Aoi Lab',
  category: 'toner',
  photoUri: 'photos/toner.jpg',
  ingredientsRaw: 'Aoi Lab Rice Toner, グリセリン, Niacinamide',
  reviews: [{ redness: 3, memo: 'Private memo' }, { pores: 1 }, { pores: 1 }],
});
const ANALYSIS = {
  id: RECORD.product.id,
  createdAt: new Date(2027, 0, 5, 12).toISOString(),
  reviewCount: 4,
  text: 'Earlier result',
};

async function openScreen(options: AppOptions = {}) {
  const services = await renderApp({
    isPremium: true,
    settings: { hasAiConsent: true },
    records: [RECORD, buildRecord()],
    ...options,
  });
  await openSkinTendency();
  return services;
}

it('shows the disclaimer and the average levels', async () => {
  await openScreen();

  expectText(/for reference, not medical advice/);
  expectLabel('Redness 1.0, Tightness 0.0, Oiliness 0.0, Pores 0.7, Breakouts 0.0, Scent 0.0');
});

it('sends only the category, levels, use days and catalog names of reviewed products', async () => {
  const { ai } = await openScreen();
  await pressButton('Analyse');

  const levels = { redness: 1, tightness: 0, oiliness: 0, pores: 0.67, breakouts: 0, scent: 0 };
  expect(ai.requestAnalysis.mock.calls[0][0]).toStrictEqual({
    products: [
      { category: 'toner', levels, useDays: 20, ingredients: ['Glycerin', 'Niacinamide'] },
    ],
  });
});

it('keeps the result with its date and review count after a restart', async () => {
  const services = await openScreen({ analysis: ANALYSIS });
  await pressButton('Analyse');
  await relaunchApp(services);
  await openSkinTendency();

  expectText('Tends to be dry.');
  expectText('20 Jan 2027 · 3 reviews');
});

it('shows progress while the request is pending', async () => {
  const { ai } = await openScreen();
  ai.requestAnalysis.mockReturnValue(new Promise(() => {}));
  await pressButton('Analyse');

  expect(getButton('Analyse')).toBeBusy();
  expectText(/^Reading your records/);
});

it.each([
  ['timeout', /^Couldn't finish the analysis/],
  ['rate_limited', /^The AI service is busy/],
] as const)('keeps the previous result on %s', async (kind, expectedMessage) => {
  const { ai } = await openScreen({ analysis: ANALYSIS });
  ai.requestAnalysis.mockResolvedValue({ kind });
  await pressButton('Analyse');

  expectAlert(expectedMessage);
  expectText('Earlier result');
});

it('sends nothing when consent is declined', async () => {
  const { ai } = await openScreen({ settings: {} });
  await pressButton('Analyse');
  await pressButton('Not now');

  expect(ai.requestAnalysis).not.toHaveBeenCalled();
});

it('disables Analyse until the connection returns', async () => {
  const { network } = await openScreen();
  await runEvent(() => network.setOffline(true));
  expect(getButton('Analyse')).toBeDisabled();
  expectText('needs connection');

  await runEvent(() => network.setOffline(false));

  expect(getButton('Analyse')).toBeEnabled();
});

it('keeps the last result readable after premium has lapsed', async () => {
  await openScreen({ isPremium: false, analysis: ANALYSIS });

  expectText('Earlier result');
});

it('shows a free user the Paywall before the review threshold', async () => {
  const { ai } = await openScreen({ isPremium: false, records: [] });
  await pressButton('Analyse');
  expectText('Skin Tendency is part of Premium.');

  await purchasePremium();

  expectText('needs 3 reviews');
  expect(ai.requestAnalysis).not.toHaveBeenCalled();
});
