import {
  buildRecord,
  openTab,
  pressButton,
  renderApp,
  setLevel,
  withinButton,
} from '../support/app';

it('shows a score of 78 for the levels 1, 0, 2, 0, 1, 0', async () => {
  await renderApp({ records: [buildRecord({ name: 'Rice Toner' })] });
  await pressButton('Rice Toner');
  await pressButton('Add review');
  await setLevel('Redness', 1);
  await setLevel('Oiliness / stickiness', 2);
  await setLevel('Breakouts', 1);
  await pressButton('Save');
  await pressButton('Back');

  await openTab('Compatibility');

  expect(withinButton('Rice Toner').getByLabelText('Score 78')).toHaveTextContent('78');
});
