import { expect, test } from './support/test';

test('goes from purchase to AI search to analysis through the server', async ({ app }) => {
  await app.launch({ scenario: 'sample', plan: 'free', ai: 'server' });
  await app.tap('Add product');
  await app.fillField('Name', 'Rice Toner');
  await app.tapEach('AI search', 'Purchase', 'Continue', 'Agree and continue');
  await expect(app.getControl('Ingredients', 'textbox')).toHaveValue(/^Sample Output, Water/);

  await app.tapEach('Save', 'View product');
  await expect(app.getControl('Add review')).toBeVisible();
  await app.tapEach('Back', 'Compatibility', 'Skin Tendency', 'Analyse');

  await expect(app.getText(/sample output/)).toBeVisible();
  await expect(app.getText('20 Jan 2027 · 15 reviews')).toBeVisible();
});

test('keeps a camera photo across a reload', async ({ app, context }) => {
  await context.grantPermissions(['camera']);
  await app.launch({ scenario: 'sample', plan: 'premium' });
  await app.tapEach(/Cloud Foam/, 'Edit product', 'Add photo', 'Take a photo');
  // In a browser, expo-camera reports ready before the first frame has arrived.
  await expect(app.page.locator('video')).toHaveJSProperty('readyState', 4);
  await app.tap('Shutter');
  await expect(app.getControl('Change photo')).toBeVisible();
  await app.tap('Save');
  await expect(app.getControl('View full size')).toBeVisible();

  await app.page.reload();

  await app.tapEach(/Cloud Foam/, 'View full size');
  await expect(app.getControl('Product photo', 'img')).not.toHaveJSProperty('naturalWidth', 0);
});
