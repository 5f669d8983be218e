import { defineConfig } from '@playwright/test';
import { PHONE } from './test/e2e/support/devices';
import { findChromium } from './test/e2e/support/findChromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const BASE_URL = `http://localhost:${PORT}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.test.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: BASE_URL,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `serve dev/dist --listen tcp://localhost:${PORT} --no-clipboard --no-request-logging --no-compression`,
    env: { NO_UPDATE_CHECK: '1' },
    url: BASE_URL,
    // With PREVIEW_PORT, the tests run against a preview that is already being served there.
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
  },
});
