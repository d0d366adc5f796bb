import {
  type AppOptions,
  buildRecords,
  buildRule,
  doublePressButton,
  enterText,
  expectHeading,
  expectNoText,
  expectText,
  getButton,
  listTexts,
  pasteText,
  pressButton,
  readRecords,
} from '../../../test/support/app';
import { ETHANOL, openIngredients, readRules } from '../../../test/support/ruleFlows';

describe('the lists', () => {
  it('explains the empty Watch list', async () => {
    await openIngredients({});

    expectText(/Matches are flagged when you save a product/);
  });

  it('adds a common group with one tap', async () => {
    const services = await openIngredients({});
    await doublePressButton('Parabens');

    expect(await readRules(services)).toMatchObject([{ kind: 'watch', name: 'Parabens' }]);
  });

  it('counts and lists the products that contain an entry', async () => {
    const labels = ['水、エタノール', 'Aqua, Alcohol Denat.', 'Water, Cetearyl Alcohol'];
    const records = buildRecords(3, (index) => ({ ingredientsRaw: labels[index] }));
    await openIngredients({ records, rules: [ETHANOL] });
    expect(getButton('Ethanol')).toHaveTextContent(/2 products/);

    await pressButton('Ethanol');

    expect(listTexts(/^Product \d/)).toEqual(['Product 1', 'Product 2']);
  });

  it('deletes an entry with its swipe action', async () => {
    const services = await openIngredients();
    await pressButton('Delete Ethanol');

    expectNoText('Ethanol');
    expect(await readRules(services)).toEqual([]);
  });

  it('restores an entry deleted from its own screen with Undo', async () => {
    const services = await openIngredients();
    await pressButton('Ethanol');
    await pressButton('Delete ingredient');
    await pressButton('Undo');

    expectText('Watch · 1');
    expect(await readRules(services)).toEqual([ETHANOL]);
  });
});

describe('Check a label', () => {
  async function checkLabel(text: string, options?: AppOptions) {
    const services = await openIngredients(options);
    await pressButton('Check a label');
    await pasteText(text);
    return services;
  }

  it('shows the result at the free limit without saving', async () => {
    const services = await checkLabel('水、エタノール', {
      records: buildRecords(10),
      rules: [ETHANOL],
    });

    expectHeading('1 ingredient to watch');
    expect(await readRecords(services)).toHaveLength(10);
  });

  it('shows a possible match apart from exact ones', async () => {
    await checkLabel('Water, Methylisothiazolinome', {
      rules: [buildRule({ name: 'Methylisothiazolinone' })],
    });

    expectHeading('Worth a closer look');
    expectHeading('Possible matches');
  });

  it('does not report a clear label while the Watch list is empty', async () => {
    await checkLabel('Water, Ethanol', {});

    expectText(/^Your watch list is empty/);
    expectNoText(/^None of your watch ingredients/);
  });

  it('saves the label as a Wanted product', async () => {
    const services = await checkLabel('Water, Urea');
    await pressButton('Save as Wanted');
    await enterText('Name', 'Night Cream');
    await pressButton('Save');

    expect(await readRecords(services)).toMatchObject([
      { product: { ingredientsRaw: 'Water, Urea' }, periods: [{ status: 'wanted' }] },
    ]);
  });
});
