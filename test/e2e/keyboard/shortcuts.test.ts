import { DESKTOP } from '../support/devices';
import { getRenameField, getSelectedShapes, getShape, waitForCanvas } from '../support/diagram';
import { openExampleModel } from '../support/files';
import { expect, test } from '../support/test';

test.use(DESKTOP);

test.beforeEach(async ({ page }) => {
  await openExampleModel(page);
  await waitForCanvas(page);
});

test('runs a command from the palette and lists it first the next time', async ({ page }) => {
  await page.keyboard.press('ControlOrMeta+k');
  await expect(page.getByRole('combobox')).toBeFocused();
  await page.keyboard.type('selall');
  await page.keyboard.press('Enter');
  await expect(getSelectedShapes(page)).toHaveCount(9);

  await page.keyboard.press('ControlOrMeta+k');

  await expect(page.getByRole('dialog').getByRole('option').first()).toHaveAccessibleName('Select all');
});

test("keeps the palette's active row in view", async ({ page }) => {
  await page.keyboard.press('ControlOrMeta+k');
  await expect(page.getByRole('combobox')).toBeFocused();

  await page.keyboard.press('ArrowUp');

  await expect(page.getByRole('dialog').getByRole('option').first()).not.toBeInViewport();
  await expect(page.getByRole('dialog').getByRole('option', { selected: true })).toBeInViewport({ ratio: 1 });
});

test('lists the shortcuts and closes on Escape', async ({ page }) => {
  await page.keyboard.press('F1');
  const reference = page.getByRole('dialog', { name: 'Keyboard shortcuts' });
  await expect(reference.getByRole('listitem').filter({ hasText: 'Save as' })).toContainText('ShiftS');

  await page.keyboard.press('Escape');

  await expect(reference).toBeHidden();
});

test('leaves tool keys, Delete and Select all to a text field', async ({ page }) => {
  await page.keyboard.press('Tab');
  await page.keyboard.press('F2');
  await expect(getRenameField(page)).toBeFocused();

  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('Delete');
  await page.keyboard.type('dibs 1');

  await expect(getRenameField(page)).toHaveValue('dibs 1');
  await expect(getShape(page)).toHaveCount(9);
});

test('moves through a popover menu with the arrow keys', async ({ page }) => {
  await page.getByRole('button', { name: 'More', exact: true }).press('Enter');
  const items = page.getByRole('menuitem', { disabled: false });
  await expect(items.first()).toBeFocused();

  await page.keyboard.press('ArrowUp');

  await expect(items.last()).toBeFocused();
});

test("shows an icon button's shortcut in its tooltip", async ({ page }) => {
  await page.getByRole('button', { name: 'Find', exact: true }).hover();

  await expect(page.getByRole('tooltip')).toHaveText(/^Find(Ctrl|⌘)F$/);
});
