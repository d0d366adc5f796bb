import { SAMPLE_LABEL } from './support/mainScreens';
import { expect, test } from './support/test';

test('keeps a watch rule, a flagged product and its review across a reload', async ({ app }) => {
  await app.launch();
  await app.tapEach('Set up your watch list', 'Add an ingredient');
  await app.fillField('Ingredient or group', 'Ethanol');
  await app.tapEach('Save', 'Collection', 'Add your first product');
  await app.fillField('Name', 'Vita C Glow');
  await app.pasteLabel(SAMPLE_LABEL);
  await expect(app.getText('1 to watch')).toBeVisible();
  await app.tap('Save');
  await expect(app.getText('Listed as “Alcohol Denat.” · 3rd of 8')).toBeVisible();
  await app.tapEach('View product', 'Add review');
  await app.setLevel('Redness', 2);
  await app.fillField('Memo', 'Stung a little');
  await app.tap('Save');
  await expect(app.getText('Score 89')).toBeVisible();

  await app.page.reload();

  await expect(app.getControl(/Vita C Glow/)).toContainText('1 to watch');
  await app.tapEach('Ingredients', /^Ethanol.*1 product/, /Vita C Glow/);
  await expect(app.getControl(/Stung a little/)).toContainText('Score 89');
});

test('restores a rule deleted by a swipe', async ({ app }) => {
  await app.launch({ scenario: 'sample' });
  await app.openTab('Ingredients');
  await app.swipe(app.getControl(/^Ethanol.*3 products/), -120);
  await app.tap('Delete Ethanol');
  await expect(app.getControl(/^Ethanol/)).toBeHidden();

  await app.tap('Undo');

  await expect(app.getControl(/^Ethanol/)).toBeVisible();
});

test('loads the sample data from the dev panel', async ({ app }) => {
  await app.launch();
  await app.tapEach('Open dev panel', 'sample', 'Close dev panel');
  await expect(app.getText('8 of 10 products')).toBeVisible();
});
