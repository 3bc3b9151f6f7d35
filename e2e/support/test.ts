import { test as baseTest, expect } from '@playwright/test';
import { AppPage } from '../pages/AppPage';

/** Provides `app`, and fails the test on any console error. */
export const test = baseTest.extend<{ app: AppPage }>({
  app: [
    async ({ page }, runTest) => {
      const errorMessages = [];
      page.on('pageerror', error => errorMessages.push(error.stack));
      page.on('console', message => {
        if (message.type() === 'error') {
          errorMessages.push(message.text());
        }
      });
      await runTest(new AppPage(page));
      expect(errorMessages).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
