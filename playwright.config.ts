import { join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.spec.ts',
  outputDir: join(__dirname, 'artifacts/journeys'),
  globalSetup: join(__dirname, 'test/support/globalSetup.ts'),
  workers: process.env.CI ? '50%' : 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    // Playwright cannot cut or reroute the requests of a page that a service worker controls.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
