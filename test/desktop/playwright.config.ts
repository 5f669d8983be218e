import { defineConfig } from '@playwright/test';

// Playwright is only the test runner here: WebKitWebDriver drives the app.
export default defineConfig({
  testMatch: '*.test.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../../test-results/desktop',
  // The tests share one display, and the app allows one instance.
  workers: 1,
  forbidOnly: true,
  timeout: 240_000,
  expect: { timeout: 60_000 },
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
});
