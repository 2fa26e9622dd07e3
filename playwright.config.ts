import { defineConfig } from '@playwright/test';

import { chromiumOptions, PHONE } from './dev/testing/browser';

export default defineConfig({
  testDir: 'e2e',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'app', testIgnore: 'production.spec.ts' },
    { name: 'release', testMatch: 'production.spec.ts' },
  ],
  use: {
    viewport: PHONE,
    locale: 'en-GB',
    actionTimeout: 20_000,
    serviceWorkers: 'block',
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
});
