import {
  buildRecords,
  createTestServices,
  enterText,
  expectHeading,
  pressButton,
  readRecords,
  renderApp,
} from '../support/app';

it('unlocks premium and lifts the product limit on a reinstalled device', async () => {
  const services = createTestServices();
  services.billing.isSubscribed = true;
  services.billing.requiresRestore = true;
  await renderApp({ services, records: buildRecords(10) });
  await pressButton('Add product');

  await pressButton('Restore');

  expectHeading('Premium is yours');

  await pressButton('Continue');
  await enterText('Name', 'Rice Toner');
  await pressButton('Save');

  expect(await readRecords(services)).toHaveLength(11);
});
