import { AxeBuilder } from '@axe-core/playwright';

import { MAIN_SCREENS } from './support/mainScreens';
import { expect, test } from './support/test';

const TAB_PRESS_COUNT = 8;

for (const [name, { open, ...options }] of Object.entries(MAIN_SCREENS)) {
  test(`has no serious axe finding on ${name}`, async ({ app, page }) => {
    await app.launch({ scenario: 'sample', ...options });
    await open?.(app);

    const { violations } = await new AxeBuilder({ page }).analyze();

    const seriousFindings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect(seriousFindings).toEqual([]);
  });
}

test('keeps keyboard focus inside a dialog', async ({ app, page }) => {
  await app.launch({ scenario: 'sample' });
  await app.tapEach(/Vita C/, 'Delete product');
  await expect(page.getByRole('dialog')).toBeVisible();

  for (let pressIndex = 0; pressIndex < TAB_PRESS_COUNT; pressIndex += 1) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
});

test('opens and closes a sheet with reduced motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch({ scenario: 'sample' });
  await app.tapEach(/Vita C/, 'Change status', 'Stopped');
  await expect(app.getText('Stopped from today')).toBeVisible();
});
