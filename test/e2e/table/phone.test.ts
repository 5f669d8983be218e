import type { Page } from '@playwright/test';
import { createDecisionModel, createLargeTableModel, createTableModel } from '../../fixtures/tableModels';
import { readSavedBytes } from '../support/files';
import { expectCells, getButton, getCell, getHeader, getRuleNumber, openLogic, scrollRules } from '../support/table';
import { expect, test } from '../support/test';
import { getCenter } from '../support/touch';

async function saveFromMenu(page: Page): Promise<string> {
  await getButton(page, 'More').tap();
  await page.getByRole('menuitem', { name: 'Save', exact: true }).tap();
  await expect(page.getByText(/^Saved “/)).toBeVisible();
  return (await readSavedBytes(page)).toString();
}

test('acceptance check 6: a new input column gives each rule "-", undo removes it, and redo restores it', async ({
  page,
}) => {
  const extendedRows = [
    ['18', '"A"', '-', '"Low"'],
    ['65', '"B"', '-', '"High"'],
  ];
  await openLogic(page, createTableModel());

  await getButton(page, 'Add input').tap();
  await getButton(page, 'Done').tap();
  await expectCells(page, extendedRows);

  await getButton(page, 'Undo').tap();
  await expectCells(page, [
    ['18', '"A"', '"Low"'],
    ['65', '"B"', '"High"'],
  ]);

  await getButton(page, 'Redo').tap();
  await expectCells(page, extendedRows);
});

test('acceptance check 7: Collect with Sum shows the badge C+ and is saved as COLLECT with SUM', async ({ page }) => {
  await openLogic(page, createTableModel());

  await getButton(page, 'Hit policy: Unique').tap();
  await page.getByRole('radio', { name: 'Collect' }).tap();
  await page.getByRole('radio', { name: 'Sum' }).tap();
  await getButton(page, 'Close').tap();

  await expect(getButton(page, 'Hit policy: Collect (Sum)')).toHaveText('C+');
  expect(await saveFromMenu(page)).toMatch(/<decisionTable\s+hitPolicy="COLLECT" aggregation="SUM"/);
});

test('builds a table of 3 inputs and 8 rules by touch, in one input that keeps the focus', async ({ page }) => {
  await openLogic(page, createDecisionModel());
  await getButton(page, 'Decision table').tap();
  await getCell(page, 1, 'Age').tap();
  const input = await page.getByRole('textbox').elementHandle();
  const expectedRows = [];

  for (let ruleNumber = 1; ruleNumber <= 8; ruleNumber++) {
    await getButton(page, 'Insert <').tap();
    await page.keyboard.insertText(`${ruleNumber}0`);
    await getButton(page, 'Next cell').tap();
    await getButton(page, 'Next cell').tap();
    await getButton(page, 'Use true').tap();
    await getButton(page, 'Next cell').tap();
    await getButton(page, 'Insert ""').tap();
    await page.keyboard.insertText(`R${ruleNumber}`);
    await expect(getCell(page, ruleNumber, 'Risk level')).toBeInViewport({ ratio: 0.9 });
    expect(await input?.evaluate((element) => element === document.activeElement)).toBe(true);
    await getButton(page, ruleNumber < 8 ? 'Next cell' : 'Done').tap();
    expectedRows.push([`<${ruleNumber}0`, '-', 'true', `"R${ruleNumber}"`]);
  }

  await expectCells(page, expectedRows);
});

test('saves the text of the cell that has the focus', async ({ page }) => {
  await openLogic(page, createTableModel());
  await getCell(page, 1, 'Age').tap();

  await page.keyboard.insertText(', 19');

  await expect(page.getByTestId('selection-frame')).toHaveText('18, 19');
  expect(await saveFromMenu(page)).toContain('<text>18, 19</text>');
});

test('keeps the text of an edited cell that is scrolled out of view, in a table of 10,000 rules', async ({ page }) => {
  await openLogic(page, createLargeTableModel(10_000));
  await getCell(page, 1, 'In 1').tap();
  await page.keyboard.insertText('7');

  await scrollRules(page, 500_000);
  await getCell(page, 10_000, 'In 2').tap();
  await expect(getHeader(page, 'In 1')).toBeInViewport();
  await expect(getCell(page, 1, 'In 1')).toHaveCount(0);
  expect(await page.getByTestId('rule-row').count()).toBeLessThan(45);
  await scrollRules(page, 0);

  await expect(getCell(page, 1, 'In 1')).toHaveText('107');
});

test('stays where it was scrolled to when the viewport shrinks while a cell is edited', async ({ page }) => {
  await openLogic(page, createLargeTableModel(100));
  await getCell(page, 1, 'In 1').tap();
  await expect(page.getByRole('textbox')).toBeFocused();
  await scrollRules(page, 49 * 44);
  await expect(getCell(page, 50, 'In 1')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 500 });

  // The smaller window mounts fewer rules, which shows that the grid has taken the new size.
  await expect(getCell(page, 78, 'In 1')).toHaveCount(0);
  await getCell(page, 50, 'In 2').tap();
  await expect(page.getByRole('textbox')).toHaveValue('501');
});

test('keeps the rule numbers in view and the headers over their cells after a sideways swipe', async ({
  page,
  touch,
}) => {
  await openLogic(page, createLargeTableModel(30));

  await touch.drag({ x: 360, y: 400 }, { x: 70, y: 400 });

  await expect(getCell(page, 1, 'In 1')).not.toBeInViewport();
  await expect(getRuleNumber(page, 1)).toBeInViewport();
  await expect
    .poll(async () => (await getCenter(getHeader(page, 'In 7'))).x - (await getCenter(getCell(page, 1, 'In 7'))).x)
    .toBe(0);
});

test('reorders rules with the drag handle', async ({ page, touch }) => {
  await openLogic(page, createTableModel());

  await touch.drag(await getCenter(getRuleNumber(page, 1)), await getCenter(getRuleNumber(page, 2)));

  await expectCells(page, [
    ['65', '"B"', '"High"'],
    ['18', '"A"', '"Low"'],
  ]);
});

test('selects a range with a long press and the corner handle, and clears it', async ({ page, touch }) => {
  await openLogic(page, createTableModel());
  await touch.press(await getCenter(getCell(page, 1, 'Age')));
  await expect(page.getByTestId('selection-handle')).toBeVisible();
  await touch.release();

  const handle = await getCenter(page.getByTestId('selection-handle'));
  await touch.press(handle);
  await touch.moveTo({ x: handle.x + 70, y: handle.y + 40 });
  // Chromium ignores the tap that follows a release at speed.
  await touch.hold();
  await touch.release();
  await getButton(page, 'Cells').tap();
  await page.getByRole('menuitem', { name: 'Clear cells' }).tap();

  await expectCells(page, [
    ['-', '-', '"Low"'],
    ['-', '-', '"High"'],
  ]);
});

test('writes a literal expression with the name and symbol keys', async ({ page }) => {
  await openLogic(page, createDecisionModel());
  await getButton(page, 'Literal expression').tap();

  await getButton(page, 'Insert ()').tap();
  await getButton(page, 'Insert Age').tap();
  await getButton(page, 'Insert *').tap();
  await page.keyboard.insertText('2');

  expect(await saveFromMenu(page)).toContain('<text>(Age*2)</text>');
});

test('the literal that replaces a table takes the focus from the menu', async ({ page }) => {
  await openLogic(page, createTableModel());
  await getButton(page, 'More').tap();

  await page.getByRole('menuitem', { name: 'Replace with a literal expression' }).tap();

  await expect(page.getByRole('textbox', { name: 'Expression' })).toBeFocused();
});

test('typing goes on in the cell after Undo has removed the typed text', async ({ page }) => {
  await openLogic(page, createTableModel({ rules: [[['18', '"A"'], ['"Low"']]] }));
  await getCell(page, 1, 'Age').tap();
  await page.keyboard.type('0');

  await getButton(page, 'Undo').tap();
  await page.keyboard.type('5');
  await getButton(page, 'Done').tap();

  await expectCells(page, [['185', '"A"', '"Low"']]);
});

test('the button of the ranking notice moves below a message that it would squeeze', async ({ page }) => {
  await openLogic(page, createTableModel({ attributes: 'hitPolicy="PRIORITY"' }));
  await getButton(page, 'Hit policy: Priority').tap();

  await page.setViewportSize({ width: 280, height: 844 });

  await expect(page.getByText(/^Results are ranked/)).toHaveCSS('width', '196px');
});
