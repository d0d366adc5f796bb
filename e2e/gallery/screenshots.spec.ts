import { test } from '@playwright/test';

import type { Language } from '@/types/settings';

import type { DevOptions } from '../../dev/devOptions';
import { AppPage } from '../support/AppPage';
import { MAIN_SCREENS, type ScreenState } from '../support/mainScreens';
import { INGREDIENT_STATES } from './states/ingredients';
import { INSIGHT_STATES } from './states/insights';
import { PRODUCT_STATES } from './states/products';
import { SETTINGS_STATES } from './states/settings';

const TRANSITION_TIMEOUT_MS = 700;

function captureStates(
  directory: string,
  states: Record<string, ScreenState>,
  {
    language = 'en',
    scenario = 'sample',
  }: { language?: Language; scenario?: DevOptions['scenario'] } = {},
) {
  for (const [name, { open, ...options }] of Object.entries(states)) {
    test(`${directory}/${name}`, async ({ page }) => {
      const app = new AppPage(page, language);
      await app.launch({ scenario, ...options });
      await page.addStyleTag({ content: '[aria-label="Open dev panel"] { display: none }' });
      await open?.(app);
      await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
      await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
    });
  }
}

captureStates('light', MAIN_SCREENS);
captureStates('states', {
  ...PRODUCT_STATES,
  ...INSIGHT_STATES,
  ...INGREDIENT_STATES,
  ...SETTINGS_STATES,
});

test.describe(() => {
  test.use({ colorScheme: 'dark' });
  captureStates('dark', MAIN_SCREENS);
});

test.describe(() => {
  test.use({ locale: 'ja-JP' });
  captureStates('japanese', MAIN_SCREENS, { language: 'ja' });
});

test.describe(() => {
  test.use({ viewport: { width: 320, height: 640 } });
  captureStates('narrow', MAIN_SCREENS, { scenario: 'longNames' });
});
