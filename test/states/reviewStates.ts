import { expect } from '@playwright/test';
import type { AppDriver, AppState } from './AppDriver';
import { FAULTY_EXAMPLE_XML, LONG_FILE_NAME, LONG_TEXT_MODEL_XML } from './stateModels';

async function findInExample(app: AppDriver, query: string): Promise<void> {
  await app.openExample();
  await app.showScreen('Control+f', 'review.find.empty');
  await app.page.getByLabel(app.t('review.find.field')).fill(query);
}

async function openExport(app: AppDriver): Promise<void> {
  await app.showScreen('Control+e', 'export.formats.png.name');
  await expect(app.page.getByText(app.t('export.loadingPreview'))).toBeHidden();
}

export const REVIEW_STATES: readonly AppState[] = [
  {
    name: 'problems',
    async reachState(app) {
      await app.openModel(FAULTY_EXAMPLE_XML);
      await app.showScreen('Control+Shift+M', 'review.problems.unusedInput.message');
    },
  },
  {
    name: 'problems-empty',
    async reachState(app) {
      await app.openExample();
      await app.showScreen('Control+Shift+M', 'review.problems.noneDetail');
    },
  },
  {
    name: 'problems-long-text',
    async reachState(app) {
      await app.openModel(LONG_TEXT_MODEL_XML);
      await app.showScreen('Control+Shift+M', 'review.problems.cycle.advice');
    },
  },
  { name: 'find-empty', reachState: (app) => findInExample(app, '') },
  {
    name: 'find-matches',
    async reachState(app) {
      await findInExample(app, app.t('example.applicant'));
      await app.waitForText('review.find.fields.question');
    },
  },
  {
    name: 'find-no-matches',
    async reachState(app) {
      await findInExample(app, 'mortgage');
      await app.waitForText('review.find.noMatchesDetail');
    },
  },
  {
    name: 'xml',
    async reachState(app) {
      await app.openExample();
      await app.pressShortcut('Control+u');
      await expect(app.page.getByText('loanApprovalModel')).toBeVisible();
    },
  },
  {
    name: 'export-pdf',
    async reachState(app) {
      await app.openExample();
      await openExport(app);
    },
  },
  {
    name: 'export-png',
    async reachState(app) {
      await app.openModel(LONG_TEXT_MODEL_XML, LONG_FILE_NAME);
      await openExport(app);
      await app.pressControl(app.page.getByRole('radio', { name: app.t('export.formats.png.name') }));
      await app.waitForText('export.formats.png.action');
    },
  },
  {
    name: 'export-error',
    async reachState(app) {
      await app.openExample();
      await openExport(app);
      await app.page.evaluate(() => {
        OffscreenCanvas.prototype.getContext = () => null;
      });
      await app.pressControl(app.page.getByRole('radio', { name: app.t('export.formats.png.name') }));
      await app.pressButton('export.formats.png.action');
      await app.waitForText('export.formats.png.failed');
    },
  },
];
