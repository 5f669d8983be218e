import { LENDING_MODEL_XML } from '../../fixtures/editorModels';
import { DESKTOP } from '../support/devices';
import {
  clickShape,
  dragWithMouse,
  enterName,
  getEdge,
  getRenameField,
  getSelectedShapes,
  getShape,
  getShapeCenter,
} from '../support/diagram';
import { createNewModel, openModel, saveModel } from '../support/files';
import { expect, test } from '../support/test';
import { getCenter } from '../support/touch';

test.use(DESKTOP);

test('drags one element out of the library to where it is dropped', async ({ page }) => {
  await createNewModel(page);
  const row = page.getByRole('region', { name: 'Library' }).getByRole('button', { name: 'Add input data' });
  await row.hover();

  await dragWithMouse(page, await getCenter(row), { x: 500, y: 200 });
  await enterName(page, 'Age');

  await expect(getShape(page)).toHaveCount(1);
  const { x, y } = await getShapeCenter(page, 'Age');
  expect(Math.hypot(x - 500, y - 200)).toBeLessThan(15);
});

test('adds nothing when a library drag ends outside the canvas', async ({ page }) => {
  await openModel(page, LENDING_MODEL_XML);
  const row = page.getByRole('button', { name: 'Add group' });
  await row.hover();

  await dragWithMouse(page, await getCenter(row), { x: 1300, y: 700 });

  await expect(getRenameField(page)).toBeHidden();
  expect(await saveModel(page)).toBe(LENDING_MODEL_XML);
});

test('adds and connects two elements by keyboard alone', async ({ page }) => {
  await createNewModel(page);
  await page.keyboard.press('d');
  await page.keyboard.press('Enter');
  await enterName(page, 'Risk');
  await page.keyboard.press('i');
  await page.keyboard.press('Enter');
  await enterName(page, 'Age');

  await page.keyboard.press('Shift+C');
  await page.getByRole('searchbox').pressSequentially('ris');
  await page.keyboard.press('Enter');

  await expect(getEdge(page, 'Age', 'Risk')).toHaveCount(1);
});

test('moves through the elements and connections with Tab, and then leaves the diagram', async ({ page }) => {
  await openModel(page, LENDING_MODEL_XML);
  await clickShape(page, 'Offer');

  await page.keyboard.press('Tab');
  await expect(getSelectedShapes(page)).toHaveAccessibleName(/^Fee, /);
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await expect(getEdge(page, 'Risk', 'Offer')).toHaveAttribute('aria-selected', 'true');
  await page.keyboard.press('Tab');

  await expect(page.getByRole('button', { name: 'Select', exact: true })).toBeFocused();
});

test('deletes from the context menu and undoes that from the snackbar', async ({ page }) => {
  await openModel(page, LENDING_MODEL_XML);
  await clickShape(page, 'Risk', { button: 'right' });

  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await expect(getShape(page)).toHaveCount(3);
  await page.getByRole('status').getByRole('button', { name: 'Undo' }).click();

  await expect(getSelectedShapes(page)).toHaveAccessibleName(/^Risk, /);
});
