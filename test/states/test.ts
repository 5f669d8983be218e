import { findSystemLanguage } from '../../src/i18n/languages';
import type { ThemeName } from '../../src/theme/colors';
import { test as baseTest } from '../e2e/support/test';
import { AppDriver } from './AppDriver';

export interface ThemeOption {
  readonly theme: ThemeName;
}

/** The end-to-end `test`, with a `theme` option and an `app` fixture in the language of `locale`. */
export const test = baseTest.extend<ThemeOption & { app: AppDriver }>({
  theme: ['terracotta', { option: true }],
  // Without animations, a state is at rest as soon as it is shown.
  contextOptions: { reducedMotion: 'reduce' },
  storageState: async ({ baseURL, theme }, runTest) => {
    const settings = { name: 'settings', value: JSON.stringify({ version: 1, theme }) };
    await runTest({ cookies: [], origins: [{ origin: String(baseURL), localStorage: [settings] }] });
  },
  app: async ({ page, touch, hasTouch, locale }, runTest) => {
    const app = new AppDriver({
      page,
      language: findSystemLanguage([String(locale)]),
      touch: hasTouch ? touch : undefined,
    });
    await app.waitForStartScreen();
    await runTest(app);
  },
});
