import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 393, height: 852 },
    locale: 'en-GB',
    timezoneId: 'Europe/Zurich',
  },
  projects: [
    { name: 'map-page', testMatch: 'map*.spec.ts' },
    { name: 'preview', testMatch: 'preview*.spec.ts' },
  ],
});
