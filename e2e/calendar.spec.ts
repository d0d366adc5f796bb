import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.launch({ scenario: 'sample' });
  await app.openTab('Calendar');
});

test('shows the previous month after a swipe to the right', async ({ app }) => {
  await app.swipe(app.getControl(/^Ceramide Night Cream/), 120);
  await expect(app.getControl(/^Ceramide Night Cream, 28 days, In use 4 Dec 2026/)).toBeVisible();
});

test('shows the next month after a swipe to the left', async ({ app }) => {
  await app.swipe(app.getControl(/^Ceramide Night Cream/), -120);
  await expect(app.getText('No use is recorded for February 2027.')).toBeVisible();
});
