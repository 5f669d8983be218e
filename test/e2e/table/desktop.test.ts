import type { Locator, Page } from '@playwright/test';
import { createLargeTableModel, createTableModel } from '../../fixtures/tableModels';
import { DESKTOP } from '../support/devices';
import { dragWithMouse } from '../support/diagram';
import { expectCells, getButton, getCell, getHeader, getRuleNumber, openLogic } from '../support/table';
import { expect, test } from '../support/test';
import { getCenter } from '../support/touch';

test.use({ ...DESKTOP, permissions: ['clipboard-read', 'clipboard-write'] });

const ORIGINAL_ROWS = [
  ['18', '"A"', '"Low"'],
  ['65', '"B"', '"High"'],
];

async function openTable(page: Page, modelText: string): Promise<void> {
  await openLogic(page, modelText);
  await expect(page.getByRole('textbox', { name: /^Rule 1,/ })).toBeFocused();
}

async function pressKeys(page: Page, ...keys: string[]): Promise<void> {
  for (const key of keys) {
    await page.keyboard.press(key);
  }
}

async function dragBetween(page: Page, origin: Locator, target: Locator): Promise<void> {
  await dragWithMouse(page, await getCenter(origin), await getCenter(target));
}

test('typing replaces a cell, Tab moves right, and Enter returns below the first cell', async ({ page }) => {
  await openTable(page, createTableModel());

  await page.keyboard.type('< 21');
  await pressKeys(page, 'Tab', 'Tab');
  await page.keyboard.type('"None"\n> 70\n');

  await expectCells(page, [
    ['< 21', '"A"', '"None"'],
    ['> 70', '"B"', '"High"'],
  ]);
});

test('the right arrow leaves a cell that was typed over, but not one that F2 opened', async ({ page }) => {
  await openTable(page, createTableModel());

  await pressKeys(page, '7', 'ArrowRight', 'F2', 'ArrowRight', '8', 'Enter');

  await expectCells(page, [['7', '"A"8', '"Low"'], ORIGINAL_ROWS[1]]);
});

test('a range that is pasted over the selected text of an open cell fills the cells', async ({ page }) => {
  await openTable(page, createTableModel());
  await page.evaluate(() => navigator.clipboard.writeText('18\t"C"\r\n19\t"D"\r\n'));

  await pressKeys(page, 'F2', 'Control+a', 'Control+v');

  await expectCells(page, [
    ['18', '"C"', '"Low"'],
    ['19', '"D"', '"High"'],
  ]);
});

test('F2 edits at the end of the text, Escape cancels, Delete clears, and Control+Z undoes', async ({ page }) => {
  await openTable(page, createTableModel());

  await pressKeys(page, 'F2', '0', 'Enter', '9', 'Escape', 'ArrowRight', 'Delete', 'ArrowRight', 'Delete', 'Control+z');

  await expectCells(page, [
    ['180', '"A"', '"Low"'],
    ['65', '-', '"High"'],
  ]);
});

test('Control+Z with nothing to undo does not bring back canceled text', async ({ page }) => {
  await openTable(page, createTableModel());

  await pressKeys(page, '9', 'Backspace', 'Escape', 'Control+z', 'ArrowDown', '7', 'Enter');

  await expectCells(page, [
    ['18', '"A"', '"Low"'],
    ['7', '"B"', '"High"'],
  ]);
});

test('a double click edits a cell, and the arrow keys choose a suggestion', async ({ page }) => {
  await openTable(page, createTableModel());

  await getCell(page, 1, 'Plan').dblclick();
  await pressKeys(page, 'ArrowDown', 'Enter');

  await expect(getCell(page, 1, 'Plan')).toHaveText('"B"');
});

test('Enter that confirms a Japanese conversion leaves the cell in edit mode', async ({ page, context }) => {
  await openTable(page, createTableModel());
  const session = await context.newCDPSession(page);

  await session.send('Input.imeSetComposition', { text: 'ひ', selectionStart: 1, selectionEnd: 1 });
  await session.send('Input.imeSetComposition', { text: 'ひくい', selectionStart: 3, selectionEnd: 3 });
  await session.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 });
  await session.send('Input.insertText', { text: '低い' });

  await expect(page.getByRole('textbox', { name: 'Rule 1 · Age' })).toHaveValue('低い');
  await page.keyboard.press('Enter');
  await expect(getCell(page, 1, 'Age')).toHaveText('低い');
});

test('copies a dragged range as tab-separated text that keeps its quotes', async ({ page }) => {
  await openTable(page, createTableModel());

  await dragBetween(page, getCell(page, 1, 'Plan'), getCell(page, 2, 'Risk'));
  await page.keyboard.press('Control+c');

  await expect(page.getByText('4 cells copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^"A"\t"Low"\r?\n"B"\t"High"\s*$/);
});

test('pasting more rows than the table has adds rules, as one undo step', async ({ page }) => {
  await openTable(page, createTableModel());
  await page.evaluate(() => navigator.clipboard.writeText('"a","b"\t"One"\r\n"c"\t"Two"\r\n'));

  await getCell(page, 2, 'Plan').click();
  await page.keyboard.press('Control+v');
  await expectCells(page, [
    ['18', '"A"', '"Low"'],
    ['65', '"a","b"', '"One"'],
    ['-', '"c"', '"Two"'],
  ]);

  await page.keyboard.press('Control+z');
  await expectCells(page, ORIGINAL_ROWS);
});

test('duplicates a rule from its context menu, and typing then goes to the copy', async ({ page }) => {
  await openTable(page, createTableModel());

  await getRuleNumber(page, 2).click({ button: 'right' });
  await page.getByRole('menuitem', { name: 'Duplicate rule' }).click();
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('70\n');

  await expectCells(page, [...ORIGINAL_ROWS, ['70', '"B"', '"High"']]);
});

test('reorders columns by dragging a header, without opening the column editor', async ({ page }) => {
  await openTable(page, createTableModel());

  await dragBetween(page, getHeader(page, 'Age'), getHeader(page, 'Risk'));

  await expectCells(page, [
    ['"A"', '18', '"Low"'],
    ['"B"', '65', '"High"'],
  ]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('resizes a column by dragging its border, which is no edit', async ({ page }) => {
  await openTable(page, createTableModel());
  const { x = 0, y = 0, width = 0 } = (await getHeader(page, 'Age').boundingBox()) ?? {};

  await dragWithMouse(page, { x: x + width, y: y + 50 }, { x: x + width - 120, y: y + 50 });

  await expect(getCell(page, 1, 'Age')).toHaveCSS('width', `${width - 120}px`);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('shows the resize cursor at the border of a column', async ({ page }) => {
  await openTable(page, createTableModel());
  const { x = 0, y = 0, width = 0 } = (await getHeader(page, 'Age').boundingBox()) ?? {};

  await page.mouse.move(x + width, y + 50, { steps: 4 });

  await expect(page.locator(':hover').last()).toHaveCSS('cursor', 'col-resize');
});

test('scrolls while a rule is dragged at the edge of the table', async ({ page }) => {
  await openTable(page, createLargeTableModel(40));
  const origin = await getCenter(getRuleNumber(page, 1));

  await page.mouse.move(origin.x, origin.y);
  await page.mouse.down();
  await page.mouse.move(origin.x, 880, { steps: 6 });
  await expect(getRuleNumber(page, 40)).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect(getCell(page, 40, 'In 1')).toHaveText('10');
});

test('edits a header by keyboard, and returns to the diagram with Escape', async ({ page }) => {
  await openTable(page, createTableModel());

  await pressKeys(page, 'ArrowUp', 'End', 'Enter');
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toBeFocused();
  await pressKeys(page, 'Control+a', 'X', 'Enter');
  await expect(getHeader(page, 'X')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.keyboard.press('Escape');

  await expect(page.getByRole('table')).toHaveCount(0);
});
