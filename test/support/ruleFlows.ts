import {
  type AppOptions,
  buildRule,
  openTab,
  readDataset,
  renderApp,
  type TestServices,
} from './app';

export const ETHANOL = buildRule({
  name: 'Ethanol',
  aliases: ['Spirit'],
  note: 'Stings',
  normalisedKeys: ['ethanol', 'spirit'],
});

export async function openIngredients(options: AppOptions = { rules: [ETHANOL] }) {
  const services = await renderApp(options);
  await openTab('Ingredients');
  return services;
}

export async function readRules(services: TestServices) {
  return (await readDataset(services)).rules;
}
