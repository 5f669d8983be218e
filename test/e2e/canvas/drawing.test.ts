import type { Page } from '@playwright/test';
import { CANVAS_MODEL_XML } from '../../fixtures/canvasModel';
import { SMALL_PHONE } from '../support/devices';
import {
  enterName,
  getEdge,
  getRenameField,
  getSelectedShapes,
  getShape,
  getShapeBox,
  getShapeCenter,
  quickCreate,
  tapShape,
  waitForCanvas,
} from '../support/diagram';
import { createNewModel, openModel, saveModel } from '../support/files';
import { expect, test } from '../support/test';

async function startWithDecision(page: Page, name: string): Promise<void> {
  await createNewModel(page);
  await page.getByRole('button', { name: 'Add a decision' }).tap();
  await enterName(page, name);
}

async function fitToView(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Fit to view' }).tap();
  await waitForCanvas(page);
}

test('acceptance check 3: quick create adds connected input data to the left', async ({ page }) => {
  await startWithDecision(page, 'Risk');

  await quickCreate(page, 'Add before: Input data', 'Score');

  await expect(getEdge(page, 'Score', 'Risk')).toHaveAccessibleName('Information requirement from Score to Risk');
  const score = await getShapeBox(page, 'Score');
  expect(score.x + score.width).toBeLessThan((await getShapeBox(page, 'Risk')).x);
});

test('acceptance check 4: a knowledge requirement from input data is refused', async ({ page, touch }) => {
  await openModel(page, CANVAS_MODEL_XML);
  await page.getByRole('button', { name: /^Connect/ }).tap();
  await page.getByRole('menuitem', { name: /^Knowledge requirement/ }).tap();
  await expect(page.getByRole('menu')).toBeHidden();

  await touch.drag(await getShapeCenter(page, 'Income'), await getShapeCenter(page, 'Offer'));

  await expect(page.getByRole('alert')).toContainText(
    'Not allowed. A knowledge requirement starts at a knowledge model or a decision service.',
  );
  await expect(page.getByTestId('refusal-mark')).toBeAttached();
  expect(await saveModel(page)).toBe(CANVAS_MODEL_XML);
});

test('a model of ten elements is drawn, saved and reopened', async ({ page, touch }) => {
  await startWithDecision(page, 'Approval');
  await quickCreate(page, 'Add before: Knowledge source', 'Policy');
  await tapShape(page, touch, 'Approval');
  await quickCreate(page, 'Add before: Decision', 'Risk');
  await quickCreate(page, 'Add before: Input data', 'Score');
  await tapShape(page, touch, 'Risk');
  await quickCreate(page, 'Add before: Knowledge model', 'Scorecard');
  await tapShape(page, touch, 'Risk');
  await quickCreate(page, 'Add before: Input data', 'Income');
  await quickCreate(page, 'Add after: Decision', 'Affordability');
  await quickCreate(page, 'Add after: Decision', 'Offer');
  await quickCreate(page, 'Add after: Decision', 'Letter');
  await quickCreate(page, 'Add after: Knowledge source', 'Archive');
  await saveModel(page);

  await page.reload();
  await page.getByRole('button', { name: /^Untitled model/ }).tap();

  await expect(getShape(page)).toHaveCount(10);
  await expect(getEdge(page)).toHaveCount(9);
  await expect(getShape(page, 'Risk')).toHaveAccessibleName(
    'Risk, Decision. Requires Score, Income, Scorecard. Required by Approval. Has a warning.',
  );
});

test('a name that is still being typed is saved', async ({ page, touch }) => {
  await openModel(page, CANVAS_MODEL_XML);
  await touch.doubleTap(await getShapeCenter(page, 'Income'));

  await expect(getRenameField(page)).toBeFocused();
  await page.keyboard.type('Salary');

  expect(await saveModel(page)).toContain('name="Salary"');
});

test('a tap straight after Fit to view selects the sibling below the selection', async ({ page, touch }) => {
  await startWithDecision(page, 'Risk');
  await quickCreate(page, 'Add before: Input data', 'Score');
  await tapShape(page, touch, 'Risk');
  await quickCreate(page, 'Add before: Input data', 'Income');
  await tapShape(page, touch, 'Score');
  await fitToView(page);

  await tapShape(page, touch, 'Income');

  await expect(getSelectedShapes(page)).toHaveAccessibleName(/^Income, /);
});

test('the selected decision becomes a decision service, with its input', async ({ page, touch }) => {
  await openModel(page, CANVAS_MODEL_XML);
  await tapShape(page, touch, 'Risk');

  await page.getByRole('button', { name: 'Actions' }).tap();
  await page.getByRole('menuitem', { name: 'Make a decision service' }).tap();
  await enterName(page, 'Rating');

  expect(await saveModel(page)).toMatch(/name="Rating".*<outputDecision href="#risk".*<inputData href="#score"/s);
});

test('a note takes several lines', async ({ page }) => {
  await startWithDecision(page, 'Risk');
  await page.getByRole('button', { name: 'Add a note' }).tap();

  await getRenameField(page).pressSequentially('Reviewed\nquarterly');
  await page.getByRole('button', { name: 'Done' }).tap();

  expect(await saveModel(page)).toContain('<text>Reviewed\nquarterly</text>');
});

test.describe('on a small phone', () => {
  test.use(SMALL_PHONE);

  test('every quick-create button is on screen for a shape at the border', async ({ page, touch }) => {
    await startWithDecision(page, 'Risk');
    await quickCreate(page, 'Add after: Decision', 'Offer');
    await fitToView(page);

    await tapShape(page, touch, 'Risk');

    await expect(page.getByTestId('quick-create').getByRole('button')).toHaveCount(8);
    await expect(page.getByTestId('quick-create').first()).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('quick-create').last()).toBeInViewport({ ratio: 1 });
  });
});
