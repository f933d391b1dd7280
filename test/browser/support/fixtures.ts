import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './app-driver';

export const TABLET_VIEWPORT = { width: 1180, height: 820 };

/** `app` is a fresh install on March 1, 2027 at noon. An uncaught page error fails the test. */
export const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.clock.install({ time: new Date('2027-03-01T12:00:00-05:00') });
    await page.goto('/');
    await runTest(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
