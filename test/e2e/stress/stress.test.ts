// `STRESS_SEED=7 STRESS_STEP_COUNT=1000 npx playwright test stress` runs another sequence.
import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { EXAMPLE_MODEL_XML } from '../../fixtures/exampleModel';
import { createRandom } from '../../edits/random';
import type { AppDriver } from '../../states/AppDriver';
import { test } from '../../states/test';
import { DESKTOP, PHONE } from '../support/devices';
import { waitForCanvas } from '../support/diagram';
import { pickFile, readDownload } from '../support/files';
import { expect } from '../support/test';
import { performRandomStep } from './randomSteps';
import { trackActivity, waitUntilIdle } from './waitUntilIdle';

const SEED = Number(process.env.STRESS_SEED ?? 1);
const STEP_COUNT = Number(process.env.STRESS_STEP_COUNT ?? 150);
const STEP_TIMEOUT_MS = 4000;
const STEP_INTERVAL_MS = 400;
const FAILURE_PATTERN = /did not work|could not be shown/;

/** With the clock paused, timers fire after the same step on every run, however busy the machine is. */
async function restartWithPausedClock(app: AppDriver): Promise<void> {
  const { page } = app;
  await page.clock.install({ time: '2025-01-01T09:00:00Z' });
  await page.addInitScript(() => {
    window.print = () => window.dispatchEvent(new Event('afterprint'));
  });
  await trackActivity(page);
  await page.reload();
  await app.openModel(EXAMPLE_MODEL_XML);
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await page.clock.pauseAt('2025-01-01T10:00:00Z');
}

/** Outside the canvas, a pinch would zoom the whole page by a timing-dependent amount. A phone app has no such zoom. */
function disablePageZoom(page: Page): Promise<void> {
  return page
    .locator('meta[name="viewport"]')
    .evaluate((meta) => meta.setAttribute('content', 'width=device-width, initial-scale=1, user-scalable=no'));
}

/** Lets the app finish reacting to a step, and returns the visible text. */
async function advanceClock(page: Page): Promise<string> {
  await waitUntilIdle(page);
  await page.clock.runFor(STEP_INTERVAL_MS);
  await waitUntilIdle(page);
  return page.locator('body').innerText();
}

/** Keeps the run in a model and in English: leaves Settings, and opens the example from the Start screen. */
async function returnToModel(app: AppDriver, visibleText: string): Promise<void> {
  if (visibleText.includes(app.t('settings.themes.system'))) {
    await app.pressShortcut('Escape');
    await advanceClock(app.page);
  } else if (visibleText.startsWith(app.t('files.start.title'))) {
    await app.pressShortcut('Control+Alt+n');
    await advanceClock(app.page);
  }
}

/** Closes whatever dialog the last step left, and saves the model as a new file. */
async function saveFinalModel(app: AppDriver): Promise<string> {
  const { page } = app;
  await page.clock.resume();
  await expect(async () => {
    await app.pressShortcut('Escape');
    expect(await page.getByRole('dialog').count()).toBe(0);
  }).toPass();
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressShortcut('Control+Shift+S')]);
  return (await readDownload(download)).toString();
}

for (const [deviceName, device] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test.describe(`on a ${deviceName}`, () => {
    test.use({ ...device, permissions: ['clipboard-read', 'clipboard-write'] });

    test('random input causes no failure, and leaves a file that reopens', async ({ app, page, touch }, testInfo) => {
      test.setTimeout(testInfo.timeout + STEP_COUNT * STEP_TIMEOUT_MS);
      const context = { page, random: createRandom(SEED), touch: device.hasTouch ? touch : undefined };
      const steps: string[] = [];
      await restartWithPausedClock(app);
      await disablePageZoom(page);

      while (steps.length < STEP_COUNT) {
        steps.push(await performRandomStep(context));
        await writeFile(testInfo.outputPath('steps.txt'), steps.join('\n'));
        const visibleText = await advanceClock(page);
        expect(visibleText, `seed ${SEED}, step ${steps.length}: ${steps.at(-1)}`).not.toMatch(FAILURE_PATTERN);
        await returnToModel(app, visibleText);
      }

      const modelText = await saveFinalModel(app);
      await app.resetApp();
      await pickFile(page, () => app.getButton('files.open').press('Enter'), 'Stress.dmn', modelText);
      await waitForCanvas(page);
    });
  });
}
