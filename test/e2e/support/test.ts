import { test as baseTest, expect } from '@playwright/test';
import { Touchscreen } from './touch';

/** Playwright's `test`, with the app loaded, a `touch` fixture, and a failure on any console error. */
export const test = baseTest.extend<{ touch: Touchscreen }>({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    // The first listener turns interception on asynchronously, so a shortcut could open the chooser before that.
    page.on('filechooser', () => undefined);
    await page.goto('/');
    await runTest(page);
    expect(errors, 'console errors').toEqual([]);
  },
  touch: async ({ page, context }, runTest) => {
    await runTest(new Touchscreen(page, await context.newCDPSession(page)));
  },
});

export { expect };
