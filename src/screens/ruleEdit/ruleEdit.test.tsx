import {
  buildRecord,
  buildRule,
  enterText,
  expectAlert,
  expectFieldValue,
  expectSaveFailure,
  expectText,
  openTab,
  pasteText,
  pressButton,
  selectOption,
} from '../../../test/support/app';
import { ETHANOL, openIngredients, readRules } from '../../../test/support/ruleFlows';

const NAME_FIELD = 'Ingredient or group';
const ALIAS_FIELD = 'Other spellings (optional)';

async function fillNewRule(name: string) {
  await pressButton('New ingredient');
  await enterText(NAME_FIELD, name);
}

function buildAliasText(aliasCount: number) {
  return Array.from({ length: aliasCount }, (_, index) => `Alias ${index}`).join('\n');
}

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
