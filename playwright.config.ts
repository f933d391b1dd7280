import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getChromiumOptions(),
    actionTimeout: 10_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
  },
});
