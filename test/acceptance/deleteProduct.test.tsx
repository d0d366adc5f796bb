import { screen } from '@testing-library/react-native';

import {
  buildRecord,
  expectHeading,
  expectNoText,
  expectText,
  openCalendar,
  openTab,
  pressButton,
  pressElement,
  readRecords,
  renderApp,
} from '../support/app';

const record = buildRecord({ name: 'Rice Toner', reviews: [{ redness: 1 }, { pores: 1 }] });

async function openDeleteDialog() {
  const services = await renderApp({ records: [record] });
  await openCalendar();
  await pressElement(screen.getByTestId('use-bar'));
  await pressButton('Delete product');
  expectHeading('Delete Rice Toner?');
  return services;
}

it('changes nothing on Cancel', async () => {
  const services = await openDeleteDialog();

  await pressButton('Cancel');

  expectHeading('Rice Toner');
  expect(await readRecords(services)).toEqual([record]);
});

it('removes the product, its reviews and its calendar bar on Delete', async () => {
  const services = await openDeleteDialog();

  await pressButton('Delete');

  expectText('Set a product to In use to see it here.');
  expect(screen.queryByTestId('use-bar')).not.toBeOnTheScreen();
  await openTab('Compatibility');
  expectText('Write a review to see compatibility.');
  await openTab('Collection');
  expectNoText('Rice Toner');
  expect(await readRecords(services)).toEqual([]);
});
