import { test as baseTest, expect } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DesktopApp } from './DesktopApp';

/** Playwright's `test`, with an empty home directory outside the checkout and an `app` that the test launches. */
export const test = baseTest.extend<{ homeDirectory: string; app: DesktopApp }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  homeDirectory: async ({}, runTest) => {
    const homeDirectory = await mkdtemp(join(tmpdir(), 'terrace-'));
    await runTest(homeDirectory);
    await rm(homeDirectory, { recursive: true, force: true, maxRetries: 5 });
  },
  app: async ({ homeDirectory }, runTest) => {
    const app = new DesktopApp(homeDirectory);
    await runTest(app);
    await app.kill();
  },
});

export { expect };
