import type { AppPage } from './support/AppPage';
import { expect, test } from './support/test';
import { SAMPLE_PRODUCTS } from '../dev/sampleData/products';

const PRODUCT_COUNT = 12;
const FREE_PRODUCT_COUNT = 10;
const LABELS_WITH_ETHANOL = [1, 3, 7].map((index) => SAMPLE_PRODUCTS[index].ingredientsRaw);

async function saveProduct(app: AppPage, index: number) {
  await app.fillField('Name', `Product ${index + 1}`);
  await app.fillField('Ingredients', LABELS_WITH_ETHANOL[index % LABELS_WITH_ETHANOL.length]);
  await app.tapEach('Save', 'View product');
  await expect(app.getControl('Add review')).toBeVisible();
  await app.tap('Back');
}

test('restores 12 products and a reaction from a backup after Delete all', async ({ app }) => {
  await app.launch();
  await app.tapEach('Set up your watch list', 'Drying alcohols', 'Collection');
  for (let index = 0; index < PRODUCT_COUNT; index += 1) {
    await app.tap('Add product');
    if (index === FREE_PRODUCT_COUNT) await app.tapEach('Purchase', 'Continue');
    await saveProduct(app, index);
  }
  await app.tapEach(/Product 2/, 'Add review');
  await app.setLevel('Redness', 3);
  await app.tap('Save');
  await expect(app.getControl('Add review')).toBeVisible();
  await app.tapEach('Back', 'Settings');
  const backupPath = await app.exportBackup();

  await app.tap(/Delete all data/);
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.tap('Delete everything');
  await expect(app.getControl('Add your first product')).toBeVisible();
  await app.tapEach('Settings', /Import backup/);
  await app.chooseFile(() => app.tap('Choose a file'), backupPath);
  await app.tap('Replace with this backup');

  await expect(app.getText('12 in use · 12 products')).toBeVisible();
  await app.tap(/Product 2.*1 to watch/);
  await expect(app.getText('Strong redness on 20 Jan')).toBeVisible();
});
