import { createTableModel } from '../../fixtures/tableModels';
import { TABLET } from '../support/devices';
import { getCell, openLogic } from '../support/table';
import { expect, test } from '../support/test';

test.use(TABLET);

test('a tap edits a cell in a wide window that also has a keyboard', async ({ page }) => {
  await openLogic(page, createTableModel());

  await getCell(page, 2, 'Plan').tap();

  await expect(page.getByRole('textbox', { name: 'Rule 2 · Plan' })).toBeFocused();
});

test('the first mouse click after a touch selects the clicked cell', async ({ page }) => {
  await openLogic(page, createTableModel());
  await getCell(page, 1, 'Age').tap();

  await getCell(page, 2, 'Plan').click();

  await expect(page.getByRole('textbox', { name: 'Rule 2, Plan: "B"' })).toBeFocused();
});
