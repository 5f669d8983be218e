import { expect } from '@playwright/test';
import { SERVICE_MODEL_XML } from '../fixtures/editorModels';
import type { AppDriver, AppState } from './AppDriver';
import { LARGE_MODEL_XML, LONG_FILE_NAME, LONG_TEXT_MODEL_XML, READ_ONLY_EXAMPLE_XML } from './stateModels';

async function selectDecision(app: AppDriver): Promise<void> {
  await app.openExample();
  await app.selectShape(app.t('example.risk'));
}

export const EDITOR_STATES: readonly AppState[] = [
  { name: 'editor', reachState: (app) => app.openExample() },
  { name: 'editor-empty', reachState: (app) => app.createModel() },
  { name: 'editor-selection', reachState: (app) => selectDecision(app) },
  {
    name: 'editor-rename',
    async reachState(app) {
      await selectDecision(app);
      await app.pressShortcut('F2');
      await expect(app.page.getByLabel(app.t('canvas.rename.name'))).toBeFocused();
    },
  },
  {
    name: 'editor-select-several',
    async reachState(app) {
      await selectDecision(app);
      await app.showScreen('m', 'editor.toolbar.selectSeveralHint');
    },
  },
  {
    name: 'editor-refusal',
    async reachState(app) {
      await app.openExample();
      await app.showScreen('c', 'canvas.instructions.chooseSource');
      await app.pressShape(app.t('example.creditScore'));
      await app.pressShape(app.t('example.requestedLoan'));
      await app.waitForText('canvas.refusal.title');
    },
  },
  {
    name: 'editor-snackbar',
    async reachState(app) {
      await selectDecision(app);
      await app.showScreen('Delete', 'common.undo');
    },
  },
  { name: 'editor-read-only', reachState: (app) => app.openModel(READ_ONLY_EXAMPLE_XML) },
  { name: 'editor-large', reachState: (app) => app.openModel(LARGE_MODEL_XML) },
  { name: 'editor-long-text', reachState: (app) => app.openModel(LONG_TEXT_MODEL_XML, LONG_FILE_NAME) },
  {
    name: 'library',
    async reachState(app) {
      await app.openExample();
      await app.showPanel('library');
    },
  },
  {
    name: 'properties',
    async reachState(app) {
      await selectDecision(app);
      await app.showPanel('properties');
    },
  },
  {
    name: 'properties-model',
    async reachState(app) {
      await app.openExample();
      await app.showScreen('Shift+M', 'editor.properties.namespace');
    },
  },
  {
    name: 'properties-service',
    async reachState(app) {
      await app.openModel(SERVICE_MODEL_XML);
      await app.pressShortcut('Control+f');
      await app.page.getByLabel(app.t('review.find.field')).fill('Pricing');
      await app.pressControl(app.page.getByRole('button', { name: /Pricing/ }).first());
      await expect(app.page.getByTestId('canvas')).toBeVisible();
      await app.showPanel('properties');
    },
  },
  {
    name: 'properties-several',
    async reachState(app) {
      await app.openExample();
      await app.pressShortcut('Control+a');
      await app.showPanel('properties');
    },
  },
  {
    name: 'properties-connection',
    async reachState(app) {
      await app.openExample();
      await app.pressCanvasItem(app.page.getByTestId('diagram-edge').first());
      await app.showPanel('properties');
      await app.waitForText('editor.properties.source');
    },
  },
  {
    name: 'properties-long-text',
    async reachState(app) {
      await app.openModel(LONG_TEXT_MODEL_XML);
      await app.selectShape('Eligibility');
      await app.showPanel('properties');
    },
  },
  {
    name: 'type-picker',
    async reachState(app) {
      await selectDecision(app);
      await app.showPanel('properties');
      await app.pressControl(
        app.page.getByLabel(app.t('editor.type.fieldLabel', { label: app.t('editor.type.label'), type: 'string' })),
      );
      await app.waitForText('editor.type.builtIn');
    },
  },
  {
    name: 'more-menu',
    async reachState(app) {
      await app.openExample();
      await app.pressButton('common.more');
      await app.waitForDialog();
    },
  },
  {
    name: 'actions-menu',
    async reachState(app) {
      await selectDecision(app);
      await app.pressButton('editor.toolbar.actions');
      await app.waitForDialog();
    },
  },
  {
    name: 'connect-menu',
    async reachState(app) {
      await app.openExample();
      await app.pressButton('editor.toolbar.connect');
      await app.waitForDialog();
    },
  },
  {
    name: 'connect-to',
    async reachState(app) {
      await selectDecision(app);
      await app.showDialog('Shift+C');
    },
  },
  {
    name: 'quick-create-menu',
    async reachState(app) {
      await selectDecision(app);
      await app.showDialog('q');
    },
  },
  {
    name: 'arrange',
    async reachState(app) {
      await app.openExample();
      await app.pressShortcut('Control+a');
      await app.showDialog('a');
    },
  },
  {
    name: 'command-palette',
    async reachState(app) {
      await selectDecision(app);
      await app.showDialog('Control+k');
    },
  },
  {
    name: 'shortcut-reference',
    async reachState(app) {
      await app.openExample();
      await app.showDialog('Control+/');
    },
  },
];
