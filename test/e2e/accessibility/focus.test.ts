import type { Locator, Page } from '@playwright/test';
import { createBkmModel } from '../../fixtures/tableModels';
import type { AppDriver } from '../../states/AppDriver';
import { test } from '../../states/test';
import { DESKTOP } from '../support/devices';
import { expect } from '../support/test';

/** More than the controls of any dialog below, so that the focus wraps around. */
const TAB_PRESS_COUNT = 16;

test.use(DESKTOP);

interface DialogCase {
  readonly name: string;
  readonly openerName: string;
  prepareScreen(app: AppDriver): Promise<void>;
}

const DIALOG_CASES: readonly DialogCase[] = [
  { name: 'a menu', openerName: 'More', prepareScreen: (app) => app.openExample() },
  {
    name: 'a sheet',
    openerName: 'Type: string',
    async prepareScreen(app) {
      await app.openExample();
      await app.selectShape('Risk category');
    },
  },
  {
    name: 'a question',
    openerName: 'Back',
    async prepareScreen(app) {
      await app.openExample();
      await app.selectShape('Risk category');
      await app.showScreen('ArrowDown', 'editor.header.edited');
    },
  },
];

async function openDialogByKeyboard(app: AppDriver, { openerName, prepareScreen }: DialogCase): Promise<Locator> {
  await prepareScreen(app);
  const opener = app.page.getByRole('button', { name: openerName, exact: true });
  await opener.press('Enter');
  await expect(getFocusInDialog(app.page)).toHaveCount(1);
  return opener;
}

function getFocusInDialog(page: Page): Locator {
  return page.getByRole('dialog').locator(':focus');
}

for (const dialogCase of DIALOG_CASES) {
  test(`${dialogCase.name} holds the focus`, async ({ app, page }) => {
    await openDialogByKeyboard(app, dialogCase);

    for (const key of ['Tab', 'Shift+Tab'].flatMap((name) => Array<string>(TAB_PRESS_COUNT).fill(name))) {
      await page.keyboard.press(key);
      await expect(getFocusInDialog(page)).toHaveCount(1);
    }
  });

  test(`${dialogCase.name} returns the focus to the button that opened it`, async ({ app, page }) => {
    const opener = await openDialogByKeyboard(app, dialogCase);

    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(opener).toBeFocused();
  });
}

test('a picker opens with the focus in its search field', async ({ app, page }) => {
  await app.openExample();
  await app.selectShape('Risk category');

  await page.getByRole('button', { name: 'Type: string' }).click();

  await expect(page.getByLabel('Search types')).toBeFocused();
});

test('the command palette returns the focus to the control that had it', async ({ app, page }) => {
  const button = app.getButton('files.open');
  await button.focus();
  await app.showDialog('Control+k');

  await page.keyboard.press('Escape');

  await expect(button).toBeFocused();
});

test('a sheet over a table returns the focus to the active cell', async ({ app, page }) => {
  await app.openExample();
  await app.openLogic('Risk category');
  await app.showDialog('Control+Shift+H');

  await page.keyboard.press('Escape');

  await expect(page.getByRole('textbox', { name: /^Rule 1,/ })).toBeFocused();
});

test('the column editor returns the focus to the table', async ({ app, page }) => {
  await app.openExample();
  await app.openLogic('Risk category');
  await app.getButton('logic.toolbar.addInput').press('Enter');
  await expect(page.getByRole('textbox', { name: 'Input expression' })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('textbox', { name: /^Rule 1, Input/ })).toBeFocused();
});

test('the parameter editor returns the focus to the button that opened it', async ({ app, page }) => {
  await app.openModel(createBkmModel());
  await app.openLogic('Risk level');
  await app.getButton('logic.parameters.add').press('Enter');
  await expect(page.getByRole('textbox', { name: 'Parameter 1' })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(app.getButton('logic.parameters.editShort')).toBeFocused();
});

test('each button of the Start screen looks different with the keyboard focus', async ({ app, page }) => {
  await page.keyboard.press('Tab');

  for (const labelKey of ['settings.title', 'files.open', 'files.newModel', 'files.tryExample'] as const) {
    const button = app.getButton(labelKey);
    await button.focus();
    const focusedImage = await button.screenshot();
    await button.blur();
    expect(focusedImage.equals(await button.screenshot()), labelKey).toBe(false);
  }
});

test('the arrow keys move the focus through a menu', async ({ app, page }) => {
  await app.openExample();
  await app.getButton('common.more').press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Model properties' })).toBeFocused();

  await page.keyboard.press('ArrowDown');

  await expect(page.getByRole('menuitem', { name: 'Save as' })).toBeFocused();
});

test('a menu in a dialog opens with the focus on its first item', async ({ app, page }) => {
  await app.openExample();
  await app.selectShape('Risk category');

  await app.showDialog('q');

  await expect(page.getByRole('menuitem', { name: 'Input data' })).toBeFocused();
});
