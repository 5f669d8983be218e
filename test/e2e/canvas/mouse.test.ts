import { CANVAS_MODEL_XML } from '../../fixtures/canvasModel';
import { DESKTOP } from '../support/devices';
import {
  clickShape,
  dragWithMouse,
  enterName,
  getEdge,
  getHandleCenter,
  getRenameField,
  getSelectedShapes,
  getShape,
  getShapeBox,
  getShapeCenter,
  offsetPoint,
  readShapeBounds,
} from '../support/diagram';
import { openModel, saveModel } from '../support/files';
import { expect, test } from '../support/test';

test.use(DESKTOP);
test.beforeEach(({ page }) => openModel(page, CANVAS_MODEL_XML));

test('the wheel pans', async ({ page }) => {
  const center = await getShapeCenter(page, 'Risk');
  await page.mouse.move(center.x, center.y);

  await page.mouse.wheel(40, 100);

  await expect.poll(() => getShapeCenter(page, 'Risk')).toEqual(offsetPoint(center, -40, -100));
});

test('Control and the wheel zoom around the pointer', async ({ page }) => {
  const center = await getShapeCenter(page, 'Risk');
  await page.mouse.move(center.x, center.y);

  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -100);

  await expect(page.getByText('122%')).toBeVisible();
  expect((await getShapeCenter(page, 'Risk')).x).toBeCloseTo(center.x, 0);
});

test('a shape moves and resizes', async ({ page }) => {
  const center = await getShapeCenter(page, 'Offer');

  await dragWithMouse(page, center, offsetPoint(center, 100, 50));
  const corner = await getHandleCenter(page, 'resize', 3);
  await dragWithMouse(page, corner, offsetPoint(corner, 40, 20));

  expect(readShapeBounds(await saveModel(page), 'offer')).toEqual({ x: 300, y: 350, width: 160, height: 100 });
});

test('Escape cancels a move', async ({ page }) => {
  const { x, y } = await getShapeCenter(page, 'Offer');
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y - 100, { steps: 4 });
  await expect(page.getByTestId('snap-guides')).toBeAttached();

  await page.keyboard.press('Escape');
  await page.mouse.up();

  await expect(page.getByTestId('snap-guides')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Undo', exact: true })).toBeDisabled();
});

test('the connect handle connects', async ({ page }) => {
  await clickShape(page, 'Income');

  await dragWithMouse(page, await getHandleCenter(page, 'connect'), await getShapeCenter(page, 'Offer'));

  await expect(getEdge(page, 'Income', 'Offer')).toBeAttached();
});

test('Shift extends the selection by a click and by a rectangle', async ({ page }) => {
  const offer = await getShapeCenter(page, 'Offer');
  await clickShape(page, 'Score');

  await page.keyboard.down('Shift');
  await clickShape(page, 'Income');
  await dragWithMouse(page, offsetPoint(offer, 150, 100), offer);

  await expect(getSelectedShapes(page)).toHaveCount(3);
});

test('Shift and a click draw no focus ring around the canvas', async ({ page }) => {
  await clickShape(page, 'Score');

  await page.keyboard.down('Shift');
  await clickShape(page, 'Income');

  await expect(page.getByRole('application')).toHaveCSS('outline-width', '0px');
});

test('the problem marker of a selected shape is painted after its outline', async ({ page }) => {
  const markerDisc = 'path[d*="a11 11"]';

  await clickShape(page, 'Offer');

  await expect(page.getByTestId('canvas').locator('svg').last().locator(`path ~ ${markerDisc}`)).toHaveCount(1);
});

test('a right click selects and opens the menu', async ({ page }) => {
  await clickShape(page, 'Income', { button: 'right' });

  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await enterName(page, 'Salary');

  await expect(getShape(page, 'Salary')).toBeAttached();
});

test('Escape discards a typed name', async ({ page }) => {
  await clickShape(page, 'Income', { clickCount: 2 });
  await getRenameField(page).fill('Salary');

  await page.keyboard.press('Escape');

  await expect(getRenameField(page)).toBeHidden();
  await expect(page.getByRole('button', { name: 'Undo', exact: true })).toBeDisabled();
});

test('the cursor tells a shape from its corner', async ({ page }) => {
  const canvas = page.getByTestId('canvas');
  await clickShape(page, 'Offer');
  await expect(canvas).toHaveCSS('cursor', 'move');

  const { x, y } = await getShapeBox(page, 'Offer');
  await page.mouse.move(x - 4, y - 4);

  await expect(canvas).toHaveCSS('cursor', 'nwse-resize');
});
