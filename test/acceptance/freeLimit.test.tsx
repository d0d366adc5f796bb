import { STATUSES } from '@/types/records';

import {
  buildPeriod,
  buildRecords,
  expectHeading,
  expectText,
  pressButton,
  readRecords,
  renderApp,
  saveNewProduct,
} from '../support/app';

it('opens the Paywall and creates nothing at 10 products of any status', async () => {
  const records = buildRecords(10, (index) => ({
    periods: [buildPeriod(STATUSES[index % STATUSES.length], '2027-01-01')],
  }));
  const services = await renderApp({ records });

  await pressButton('Add product');

  expectHeading('Najimi Premium');
  expectText('You have used all 10 free spots.');

  await pressButton('Close');

  expectHeading('Collection');
  expect(await readRecords(services)).toHaveLength(10);
});

it('lets a free user add the tenth product', async () => {
  const services = await renderApp({ records: buildRecords(9) });

  await saveNewProduct('Rice Toner');

  expect(await readRecords(services)).toHaveLength(10);
});
