import type { Page } from '@playwright/test';
import { CANVAS_MODEL_XML, CONTAINER_MODEL_XML } from '../../fixtures/canvasModel';
import {
  enterName,
  getEdge,
  getHandleCenter,
  getSelectedShapes,
  getShape,
  getShapeBox,
  getShapeCenter,
  offsetPoint,
  readShapeBounds,
  tapShape,
} from '../support/diagram';
import { openModel, saveModel } from '../support/files';
import { expect, test } from '../support/test';
import type { Point } from '../support/touch';

async function getEmptyPoint(page: Page): Promise<Point> {
  return offsetPoint(await getShapeCenter(page, 'Income'), 0, 130);
}

function getUndoButton(page: Page) {
  return page.getByRole('button', { name: 'Undo', exact: true });
}

test.describe('on a diagram', () => {
  test.beforeEach(({ page }) => openModel(page, CANVAS_MODEL_XML));

  test('dragging empty canvas pans', async ({ page, touch }) => {
    const origin = await getEmptyPoint(page);
    const center = await getShapeCenter(page, 'Risk');

    await touch.press(origin);
    await touch.moveTo(offsetPoint(origin, 30, 90));
    await touch.hold();
    await touch.release();

    expect(await getShapeCenter(page, 'Risk')).toEqual(offsetPoint(center, 30, 90));
  });

  test('two fingers zoom, even on shapes', async ({ page, touch }) => {
    const left = await getShapeCenter(page, 'Score');
    const right = await getShapeCenter(page, 'Income');

    await touch.press(left, right);
    await touch.moveTo(offsetPoint(left, 50, 0), offsetPoint(right, -50, 0));
    await touch.release();

    await expect(page.getByText('50%')).toBeVisible();
    await expect(getUndoButton(page)).toBeDisabled();
  });

  test('a shape moves, and snaps to its neighbor along a guide', async ({ page, touch }) => {
    const origin = await getShapeCenter(page, 'Offer');

    await touch.press(origin);
    await touch.moveTo(offsetPoint(origin, -31, -96));
    await expect(page.getByTestId('snap-guides')).toBeAttached();
    await touch.release();

    expect(readShapeBounds(await saveModel(page), 'offer')).toEqual({ x: 170, y: 200, width: 120, height: 80 });
  });

  test('a second finger cancels a move', async ({ page, touch }) => {
    const origin = await getShapeCenter(page, 'Offer');
    const target = offsetPoint(origin, 0, -100);
    await touch.press(origin);
    await touch.moveTo(target);
    await expect(page.getByTestId('snap-guides')).toBeAttached();

    await touch.press(target, offsetPoint(target, 0, -100));
    await touch.release();

    await expect(page.getByTestId('snap-guides')).toBeHidden();
    await expect(getUndoButton(page)).toBeDisabled();
  });

  test('the system cancels a move', async ({ page, touch }) => {
    const origin = await getShapeCenter(page, 'Offer');
    await touch.press(origin);
    await touch.moveTo(offsetPoint(origin, 0, -100));
    await expect(page.getByTestId('snap-guides')).toBeAttached();

    await touch.cancel();

    await expect(page.getByTestId('snap-guides')).toBeHidden();
    await expect(getUndoButton(page)).toBeDisabled();
  });

  test('the canvas scrolls under a drag at its border', async ({ page, touch }) => {
    const origin = await getShapeCenter(page, 'Offer');

    await touch.press(origin);
    await touch.moveTo({ x: 385, y: origin.y });
    // The scene stops painting what has left the view.
    await expect(page.getByTestId('canvas').getByText('Income')).toBeHidden();
    await touch.release();

    expect(readShapeBounds(await saveModel(page), 'offer').x).toBeGreaterThan(700);
  });

  test('a corner handle resizes', async ({ page, touch }) => {
    await tapShape(page, touch, 'Risk');
    const corner = await getHandleCenter(page, 'resize', 3);

    await touch.drag(corner, offsetPoint(corner, 30, -30));

    expect(readShapeBounds(await saveModel(page), 'risk')).toEqual({ x: 0, y: 200, width: 150, height: 50 });
  });

  test('an edge gains a bend, and loses it on a double tap', async ({ page, touch }) => {
    await touch.tap(offsetPoint(await getShapeCenter(page, 'Score'), 0, 100));
    const midpoint = await getHandleCenter(page, 'midpoint');

    await touch.drag(midpoint, offsetPoint(midpoint, 100, 0));
    expect(await saveModel(page)).toMatch(/waypoint x="160" y="130"/);
    await touch.doubleTap(await getHandleCenter(page, 'bend'));

    await expect(page.getByTestId('bend-handle')).toBeHidden();
  });

  test('the end of an edge reconnects, and the saved owner matches', async ({ page, touch }) => {
    await touch.tap(offsetPoint(await getShapeCenter(page, 'Score'), 0, 100));

    await touch.drag(await getHandleCenter(page, 'edgeEnd', 1), await getShapeCenter(page, 'Offer'));

    await expect(getEdge(page, 'Score', 'Offer')).toBeAttached();
    expect(await saveModel(page)).toMatch(
      /name="Offer">\s*<informationRequirement[^>]*>\s*<requiredInput href="#score"/,
    );
  });

  test('the connect handle draws the edge that fits', async ({ page, touch }) => {
    await tapShape(page, touch, 'Income');

    await touch.drag(await getHandleCenter(page, 'connect'), await getShapeCenter(page, 'Offer'));

    await expect(getEdge(page, 'Income', 'Offer')).toHaveAccessibleName('Information requirement from Income to Offer');
  });

  test('a tap on the connect handle and one on the target connect', async ({ page, touch }) => {
    await tapShape(page, touch, 'Income');

    await touch.tap(await getHandleCenter(page, 'connect'));
    await expect(page.getByText('Choose the element that “Income” leads to.')).toBeVisible();
    await tapShape(page, touch, 'Risk');

    await expect(getEdge(page, 'Income', 'Risk')).toBeAttached();
  });

  test('a long press starts a selection rectangle, whose shapes then move together', async ({ page, touch }) => {
    const score = await getShapeCenter(page, 'Score');
    await touch.press(await getEmptyPoint(page));
    await expect(page.getByTestId('highlight')).toBeAttached();
    await touch.moveTo(score);
    await touch.release();
    await expect(getSelectedShapes(page)).toHaveCount(2);

    await touch.drag(score, offsetPoint(score, 0, 50));

    expect(readShapeBounds(await saveModel(page), 'income').y).toBe(50);
  });

  test('a long press on a shape opens its menu', async ({ page, touch }) => {
    await touch.press(await getShapeCenter(page, 'Income'));
    await touch.hold();
    await touch.release();

    await expect(page.getByRole('menuitem', { name: 'Copy' })).toBeVisible();
  });

  test('a double tap renames input data in place', async ({ page, touch }) => {
    await touch.doubleTap(await getShapeCenter(page, 'Income'));

    await enterName(page, 'Salary');

    await expect(getShape(page, 'Salary')).toBeAttached();
  });

  test('the logic marker of the selected decision opens its logic', async ({ page, touch }) => {
    await tapShape(page, touch, 'Risk');

    await touch.tap(offsetPoint(await getShapeBox(page, 'Risk'), 20, 20));

    await expect(page.getByTestId('canvas')).toBeHidden();
  });
});

test.describe('with a service and a group', () => {
  test.beforeEach(({ page }) => openModel(page, CONTAINER_MODEL_XML));

  test('a decision dropped below the divider is encapsulated', async ({ page, touch }) => {
    await touch.press(await getShapeCenter(page, 'Fee'));
    await touch.moveTo(offsetPoint(await getShapeCenter(page, 'Pricing'), 0, 70));
    await expect(page.getByTestId('highlight')).toBeAttached();
    await touch.release();

    expect(await saveModel(page)).toContain('<encapsulatedDecision href="#fee"');
  });

  test('the divider drags', async ({ page, touch }) => {
    const divider = await getShapeCenter(page, 'Pricing');

    await touch.drag(divider, offsetPoint(divider, 0, 60));

    expect(await saveModel(page)).toMatch(/waypoint x="0" y="200"/);
  });

  test('a group is dragged by its label, with what it encloses', async ({ page, touch }) => {
    const label = offsetPoint(await getShapeBox(page, 'Inputs'), 60, 16);

    await touch.drag(label, offsetPoint(label, 60, 0));

    expect(readShapeBounds(await saveModel(page), 'age').x).toBe(80);
  });
});
