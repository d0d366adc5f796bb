import {
  buildPeriod,
  expectLabel,
  fillNewProduct,
  pickDate,
  pressButton,
  readRecords,
  renderApp,
} from '../support/app';

it('counts 15 use days in a 20-day span with a stop from the 11th to the 15th', async () => {
  const services = await renderApp();
  await fillNewProduct('Rice Toner');
  await pickDate(/^Started:/, '1 January 2027');
  await pressButton('Save');

  await pressButton('Edit history');
  for (const startDate of ['11 January 2027', '16 January 2027']) {
    await pressButton('Add a later period');
    await pickDate('From: 20 Jan 2027', startDate);
    await pressButton('Separate');
  }
  await pressButton('Save');

  expectLabel('Days used: 15');
  expectLabel('Total span: 20');
  const [{ periods }] = await readRecords(services);
  expect(periods).toMatchObject([
    buildPeriod('in_use', '2027-01-01', '2027-01-10'),
    buildPeriod('stopped', '2027-01-11', '2027-01-15'),
    buildPeriod('in_use', '2027-01-16'),
  ]);
});
