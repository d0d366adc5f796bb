import { expectHeading, expectText, openTab, pressButton, renderApp } from '../support/app';

describe('a fresh install', () => {
  beforeEach(() => renderApp());

  it('offers to add the first product', async () => {
    await pressButton('Add your first product');

    expectHeading('New product');
  });

  it('says how to fill the Calendar', async () => {
    await openTab('Calendar');

    expectText('Set a product to In use to see it here.');
  });

  it('says how to fill Compatibility', async () => {
    await openTab('Compatibility');

    expectText('Write a review to see compatibility.');
  });
});
