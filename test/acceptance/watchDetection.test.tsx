import {
  enterText,
  expectHeading,
  expectText,
  getButton,
  openTab,
  pressButton,
  renderApp,
  saveNewProduct,
} from '../support/app';

it('lists a watch ingredient found by its alias on the save sheet and marks the card', async () => {
  await renderApp();
  await openTab('Ingredients');
  await pressButton('Add an ingredient');
  await enterText('Ingredient or group', 'Ethanol');
  await enterText('Other spellings (optional)', 'エタノール');
  await pressButton('Save');
  await openTab('Collection');

  await saveNewProduct('Rice Toner', 'エタノール');

  expectHeading('1 ingredient to watch');
  expectText('Ethanol');
  expectText(/Listed as “エタノール”/);

  await pressButton('View product');
  await pressButton('Back');

  expect(getButton('Rice Toner')).toHaveTextContent(/1 to watch/);
});
