import {
  expectHeading,
  expectText,
  fillNewProduct,
  getButton,
  pressButton,
  readRecords,
  renderApp,
  runEvent,
} from '../support/app';

async function fillFormOffline() {
  const services = await renderApp({ isPremium: true, settings: { hasAiConsent: true } });
  await runEvent(() => services.network.setOffline(true));
  await fillNewProduct('Rice Toner', 'Water, Glycerin');
  return services;
}

it('disables AI search with the hint "needs connection"', async () => {
  const { ai } = await fillFormOffline();

  await pressButton('AI search');

  expect(getButton('AI search')).toBeDisabled();
  expectText('needs connection');
  expect(ai.requestAutofill).not.toHaveBeenCalled();
});

it('still saves a manual entry', async () => {
  const services = await fillFormOffline();

  await pressButton('Save');

  expectHeading('Rice Toner');
  const [{ product }] = await readRecords(services);
  expect(product.ingredients).toEqual(['water', 'glycerin']);
});
