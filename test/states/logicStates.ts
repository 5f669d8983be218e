import { expect } from '@playwright/test';
import type { TranslationKey } from '../../src/i18n';
import { THREE_TABLES_MODEL_XML } from '../fixtures/reviewModels';
import { createDecisionModel, createLargeTableModel, createTableModel } from '../fixtures/tableModels';
import type { AppDriver, AppState } from './AppDriver';
import { LONG_TEXT_MODEL_XML, MISMATCHED_TABLE_MODEL_XML, READ_ONLY_EXAMPLE_XML } from './stateModels';

async function openExampleLogic(app: AppDriver, nameKey: TranslationKey): Promise<void> {
  await app.openExample();
  await app.openLogic(app.t(nameKey));
}

async function openModelLogic(app: AppDriver, modelXml: string, shapeName = 'Risk level'): Promise<void> {
  await app.openModel(modelXml);
  await app.openLogic(shapeName);
}

export const LOGIC_STATES: readonly AppState[] = [
  { name: 'table', reachState: (app) => openExampleLogic(app, 'example.risk') },
  {
    name: 'table-editing',
    async reachState(app) {
      await openExampleLogic(app, 'example.risk');
      await app.pressControl(app.page.getByRole('cell', { name: '[620..720)' }).first());
      await expect(
        app.page.getByRole('textbox', { name: new RegExp(`3.*${app.t('example.creditScore')}`) }),
      ).toBeFocused();
    },
  },
  { name: 'table-empty', reachState: (app) => openModelLogic(app, createTableModel({ rules: [] })) },
  { name: 'table-mismatch', reachState: (app) => openModelLogic(app, MISMATCHED_TABLE_MODEL_XML) },
  { name: 'table-read-only', reachState: (app) => openModelLogic(app, READ_ONLY_EXAMPLE_XML, 'Risk category') },
  { name: 'table-large', reachState: (app) => openModelLogic(app, createLargeTableModel(1200)) },
  { name: 'table-long-text', reachState: (app) => openModelLogic(app, LONG_TEXT_MODEL_XML, 'Eligibility') },
  {
    name: 'table-menu',
    async reachState(app) {
      await openExampleLogic(app, 'example.risk');
      await app.pressButton('common.more');
      await app.waitForDialog();
    },
  },
  {
    name: 'hit-policy',
    async reachState(app) {
      await openModelLogic(app, createTableModel({ attributes: 'hitPolicy="COLLECT" aggregation="SUM"' }));
      await app.showDialog('Control+Shift+H');
    },
  },
  {
    name: 'column',
    async reachState(app) {
      await openExampleLogic(app, 'example.risk');
      await app.pressControl(app.page.getByRole('columnheader', { name: app.t('example.creditScore') }));
      await app.waitForText('logic.column.expression');
    },
  },
  { name: 'logic-choice', reachState: (app) => openModelLogic(app, createDecisionModel()) },
  { name: 'literal', reachState: (app) => openExampleLogic(app, 'example.affordability') },
  { name: 'knowledge-model', reachState: (app) => openExampleLogic(app, 'example.payment') },
  {
    name: 'parameters',
    async reachState(app) {
      await openExampleLogic(app, 'example.payment');
      await app.pressButton('logic.parameters.editShort');
      await app.waitForDialog();
    },
  },
  { name: 'boxed', reachState: (app) => openModelLogic(app, THREE_TABLES_MODEL_XML, 'Offer') },
];
