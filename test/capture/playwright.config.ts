import { defineConfig } from '@playwright/test';
import path from 'node:path';
import baseConfig from '../../playwright.config';
import { DESKTOP, LANDSCAPE_PHONE, PHONE, SMALL_PHONE, TABLET } from '../e2e/support/devices';
import type { ThemeOption } from '../states/test';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Each theme and each language appears in a narrow and in a wide window. German, the longest, gets the narrowest. */
export default defineConfig<ThemeOption>({
  ...baseConfig,
  testDir: '.',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  webServer: [baseConfig.webServer ?? []].flat().map((server) => ({ ...server, cwd: ROOT_DIRECTORY })),
  projects: [
    { name: 'phone', use: { ...PHONE, deviceScaleFactor: 2 } },
    { name: 'phone-dark-ja', use: { ...PHONE, deviceScaleFactor: 2, theme: 'dark', locale: 'ja-JP' } },
    { name: 'small-light-de', use: { ...SMALL_PHONE, deviceScaleFactor: 2, theme: 'light', locale: 'de-DE' } },
    { name: 'landscape', use: LANDSCAPE_PHONE },
    { name: 'tablet-dark-de', use: { ...TABLET, theme: 'dark', locale: 'de-DE' } },
    { name: 'desktop', use: DESKTOP },
    { name: 'desktop-light-ja', use: { ...DESKTOP, theme: 'light', locale: 'ja-JP' } },
  ],
});
