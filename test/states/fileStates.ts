import { expect } from '@playwright/test';
import { EXAMPLE_MODEL_XML } from '../fixtures/exampleModel';
import type { AppDriver, AppState } from './AppDriver';
import { LONG_FILE_NAME, LONG_TEXT_MODEL_XML } from './stateModels';

async function addRecentFiles(app: AppDriver): Promise<void> {
  await app.openModel(LONG_TEXT_MODEL_XML, LONG_FILE_NAME);
  await app.closeModel();
  await app.openModel(EXAMPLE_MODEL_XML);
  await app.closeModel();
}

async function editExample(app: AppDriver): Promise<void> {
  await app.openModel(EXAMPLE_MODEL_XML);
  await app.selectShape('Risk category');
  await app.showScreen('ArrowDown', 'editor.header.edited');
}

/** The preview reads files from IndexedDB, where a request that was never sent never completes. */
async function stallFileReads({ page }: AppDriver): Promise<void> {
  await page.evaluate(() => Object.assign(IDBObjectStore.prototype, { get: () => new EventTarget() }));
}

async function hideStoredFiles({ page }: AppDriver): Promise<void> {
  await page.evaluate(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function getMissingEntry() {
      return get.call(this, 'missing');
    };
  });
}

/** Truncates every file in the preview's IndexedDB store, as another program might. */
async function changeStoredFiles({ page }: AppDriver): Promise<void> {
  const truncateFiles = () =>
    new Promise((resolve) => {
      const opening = indexedDB.open('terrace-files');
      opening.onsuccess = () => {
        const transaction = opening.result.transaction('files', 'readwrite');
        const request = transaction.objectStore('files').openCursor();
        request.onsuccess = () => {
          request.result?.update({ ...request.result.value, bytes: request.result.value.bytes.slice(0, -1) });
          request.result?.continue();
        };
        transaction.oncomplete = () => resolve(undefined);
      };
    });
  await page.evaluate(truncateFiles);
}

async function waitForRecoveryCopy({ page }: AppDriver): Promise<void> {
  const countCopies = () =>
    new Promise<number>((resolve) => {
      const opening = indexedDB.open('terrace-private-files');
      opening.onsuccess = () => {
        const counting = opening.result.transaction('files').objectStore('files').count();
        counting.onsuccess = () => resolve(counting.result);
      };
    });
  await expect.poll(() => page.evaluate(countCopies)).toBeGreaterThan(0);
}

async function openSettings(app: AppDriver): Promise<void> {
  await app.pressButton('settings.title');
  await app.waitForText('settings.theme');
}

export const FILE_STATES: readonly AppState[] = [
  { name: 'start-empty', reachState: (app) => app.waitForText('files.start.emptyTitle') },
  { name: 'start-recents', reachState: (app) => addRecentFiles(app) },
  {
    name: 'start-recent-menu',
    async reachState(app) {
      await addRecentFiles(app);
      await app.pressControl(app.page.getByLabel(app.t('files.start.actionsFor', { name: 'Loan approval' })));
      await app.waitForDialog();
    },
  },
  {
    name: 'start-missing-file',
    async reachState(app) {
      await addRecentFiles(app);
      await hideStoredFiles(app);
      await app.pressControl(app.page.getByRole('button', { name: 'Loan approval', exact: true }));
      await app.waitForText('files.openError.locate');
    },
  },
  {
    name: 'start-recovery',
    async reachState(app) {
      await editExample(app);
      await waitForRecoveryCopy(app);
      await app.page.reload();
      await app.waitForText('files.recovery.restore');
    },
  },
  {
    name: 'start-loading',
    async reachState(app) {
      await stallFileReads(app);
      await app.pickFile(EXAMPLE_MODEL_XML);
      await app.waitForText('files.opening');
    },
  },
  {
    name: 'read-error',
    async reachState(app) {
      await app.pickFile('<definitions><decision></definitions>');
      await app.waitForText('files.readError.title');
    },
  },
  {
    name: 'save-error',
    async reachState(app) {
      await editExample(app);
      await hideStoredFiles(app);
      await app.showScreen('Control+s', 'files.saveError.title');
    },
  },
  {
    name: 'save-changed-elsewhere',
    async reachState(app) {
      await editExample(app);
      await changeStoredFiles(app);
      await app.showScreen('Control+s', 'files.changedElsewhere.title');
    },
  },
  {
    name: 'unsaved-changes',
    async reachState(app) {
      await editExample(app);
      await app.pressButton('common.back');
      await app.waitForText('files.unsaved.discard');
    },
  },
  { name: 'settings', reachState: (app) => openSettings(app) },
  {
    name: 'licenses',
    async reachState(app) {
      await openSettings(app);
      await app.pressControl(app.page.getByText(app.t('settings.licenses')));
      await expect(app.page.getByRole('heading', { name: app.t('settings.licenses') })).toBeVisible();
    },
  },
];
