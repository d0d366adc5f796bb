import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';

/** Provides `app`, and fails a test whose page threw an uncaught error. */
export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(new AppPage(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
