import {
  type AppOptions,
  buildRecord,
  buildRecords,
  buildRule,
  doublePressButton,
  enterText,
  expectAlert,
  expectFieldValue,
  expectHeading,
  expectNoText,
  expectSaveFailure,
  expectText,
  getButton,
  listTexts,
  openTab,
  pasteText,
  pressButton,
  readDataset,
  readRecords,
  renderApp,
  selectOption,
  type TestServices,
} from '../../../test/support/app';

const ETHANOL = buildRule({
  name: 'Ethanol',
  aliases: ['Spirit'],
  note: 'Stings',
  normalisedKeys: ['ethanol', 'spirit'],
});
const NAME_FIELD = 'Ingredient or group';
const ALIAS_FIELD = 'Other spellings (optional)';

async function openIngredients(options: AppOptions = { rules: [ETHANOL] }) {
  const services = await renderApp(options);
  await openTab('Ingredients');
  return services;
}

async function fillNewRule(name: string) {
  await pressButton('New ingredient');
  await enterText(NAME_FIELD, name);
}

function buildAliasText(aliasCount: number) {
  return Array.from({ length: aliasCount }, (_, index) => `Alias ${index}`).join('\n');
}

async function readRules(services: TestServices) {
  return (await readDataset(services)).rules;
}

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

describe('the form', () => {
  it('flags existing products by a new alias', async () => {
    await openIngredients({
      records: [buildRecord({ ingredientsRaw: 'Moon Dew' })],
      rules: [ETHANOL],
    });
    await pressButton('Ethanol');
    await pressButton('Edit ingredient');
    await enterText(ALIAS_FIELD, 'Spirit, ＭＯＯＮ・ＤＥＷ');
    await pressButton('Save');
    await pressButton('Back');
    await openTab('Collection');

    expectText('1 to watch');
  });

  it('suggests a catalog name and shows what it also finds', async () => {
    await openIngredients();
    await fillNewRule('ナイアシンア');
    await pressButton('ナイアシンアミド');

    expectFieldValue(NAME_FIELD, 'ナイアシンアミド');
    expectText(/^Also finds: Niacinamide/);
  });

  it.each([
    ['Parabens', /^Finds every member of this group: .*Methylparaben/],
    ['Moon Dew', /^Only this spelling will be found/],
  ])('says what "%s" will match', async (name, expectedText) => {
    await openIngredients();
    await fillNewRule(name);

    expectText(expectedText);
  });

  it('keeps a name with a comma whole', async () => {
    const services = await openIngredients({});
    await fillNewRule('Dew, Moon');
    await pressButton('Save');

    expect(await readRules(services)).toMatchObject([{ name: 'Dew, Moon', aliases: [] }]);
  });

  it('names the existing entry for a duplicate', async () => {
    const services = await openIngredients();
    await fillNewRule('エタノール');
    await pressButton('Save');

    expectAlert('This is already on your Watch list as “Ethanol”.');
    expect(await readRules(services)).toEqual([ETHANOL]);
  });

  it('moves an entry of the other list with its aliases and note', async () => {
    const services = await openIngredients();
    await selectOption('Good · 0');
    await fillNewRule('ethanol');
    await pressButton('Save');
    await pressButton('Move to Good');

    expect(await readRules(services)).toEqual([{ ...ETHANOL, kind: 'good' }]);
  });

  it('refuses an alias that is on the other list and keeps both lists', async () => {
    const services = await openIngredients();
    await selectOption('Good · 0');
    await fillNewRule('Squalane');
    await enterText(ALIAS_FIELD, 'Ethanol');
    await pressButton('Save');

    expectAlert('This is already on your Watch list as “Ethanol”.');
    expect(await readRules(services)).toEqual([ETHANOL]);
  });

  it('lists the members of a group that is given as an alias', async () => {
    await openIngredients();
    await fillNewRule('My preservatives');
    await enterText(ALIAS_FIELD, 'Parabens');

    expectText(/^Also finds: Methylparaben/);
  });

  it('asks before an ingredient moves a rule with aliases', async () => {
    await openIngredients();
    await pressButton(/Check a label/);
    await pasteText('Spirit');
    await pressButton('Spirit: to watch');
    await pressButton('Move to Good');

    expectText('You saved these as one entry, so they move together: Ethanol, Spirit');
  });

  it('names the alias limit when a move would merge past it', async () => {
    const services = await openIngredients();
    await selectOption('Good · 0');
    await fillNewRule('Ethanol');
    await enterText(ALIAS_FIELD, buildAliasText(30));
    await pressButton('Save');

    expectAlert('Add at most 29 other spellings.');
    expect(await readRules(services)).toEqual([ETHANOL]);
  });

  it('accepts a member of a listed group', async () => {
    const services = await openIngredients({ rules: [buildRule({ name: 'Parabens' })] });
    await fillNewRule('Methylparaben');
    await pressButton('Save');

    expect(await readRules(services)).toHaveLength(2);
  });

  it.each([
    ['Enter a name.', NAME_FIELD, ' '],
    ['Use at most 80 characters.', NAME_FIELD, 'a'.repeat(81)],
    ['Add at most 30 other spellings.', ALIAS_FIELD, buildAliasText(31)],
    ['Use at most 200 characters.', 'Note (optional)', 'a'.repeat(201)],
  ])('shows "%s" and keeps the text', async (expectedError, label, text) => {
    await openIngredients();
    await fillNewRule('Urea');
    await enterText(label, text);
    await pressButton('Save');

    expectAlert(expectedError);
    expectFieldValue(label, text);
  });

  it('names the limit of 500 entries', async () => {
    const rules = Array.from({ length: 500 }, (_, index) => buildRule({ name: `Rule ${index}` }));
    await openIngredients({ rules });
    await fillNewRule('Urea');
    await pressButton('Save');

    expectAlert(/^Your lists can hold 500 ingredients/);
  });

  it('keeps the draft and the stored lists when the write fails', async () => {
    const services = await openIngredients();
    services.failingOperations.add('setItem');
    await fillNewRule('Urea');
    await pressButton('Save');

    expectSaveFailure();
    expectFieldValue(NAME_FIELD, 'Urea');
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
