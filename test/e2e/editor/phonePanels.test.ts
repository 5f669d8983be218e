import type { Locator, Page } from '@playwright/test';
import { CANVAS_MODEL_XML } from '../../fixtures/canvasModel';
import { LENDING_MODEL_XML, TWO_DIAGRAMS_MODEL_XML } from '../../fixtures/editorModels';
import { DESKTOP, LANDSCAPE_PHONE, PHONE, SMALL_PHONE } from '../support/devices';
import { enterName, getEdge, getSelectedShapes, getShape, getShapeBox, tapShape } from '../support/diagram';
import { createNewModel, openModel, saveModel } from '../support/files';
import { expect, test } from '../support/test';
import { getCenter } from '../support/touch';

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

async function chooseMenuItem(page: Page, buttonName: string, itemName: string): Promise<void> {
  await getButton(page, buttonName).tap();
  await page.getByRole('menuitem', { name: itemName, exact: true }).tap();
}

test('saves the text of a property field that still has the focus', async ({ page, touch }) => {
  await openModel(page, LENDING_MODEL_XML);
  await tapShape(page, touch, 'Risk');
  await getButton(page, 'Properties').tap();
  await getField(page, 'Question').fill('Is it < 5 & safe?');

  expect(await saveModel(page)).toContain('<question>Is it &lt; 5 &amp; safe?</question>');
});

for (const [orientation, { viewport }] of Object.entries({ portrait: PHONE, landscape: LANDSCAPE_PHONE })) {
  test(`keeps the edited element clear of the properties sheet in ${orientation}`, async ({ page, touch }) => {
    await page.setViewportSize(viewport);
    await openModel(page, LENDING_MODEL_XML);
    await tapShape(page, touch, orientation === 'portrait' ? 'Offer' : 'Fee');
    await getButton(page, 'Properties').tap();

    await expect(async () => {
      const shape = await getSelectedShapes(page).boundingBox();
      const heading = await page.getByRole('heading', { level: 2 }).boundingBox();
      const isClear =
        shape && heading && (shape.y + shape.height < heading.y || shape.x + shape.width < heading.x - 64);
      expect(isClear).toBe(true);
    }).toPass();
  });
}

test('keeps the selection and typed text through a rotation and a change to panes', async ({ page, touch }) => {
  await openModel(page, LENDING_MODEL_XML);
  await tapShape(page, touch, 'Risk');
  await getButton(page, 'Properties').tap();
  await getField(page, 'Name').fill('Risk cat');

  await page.setViewportSize(LANDSCAPE_PHONE.viewport);
  await expect(getField(page, 'Name')).toBeFocused();
  await page.keyboard.type('egory');
  await page.setViewportSize(DESKTOP.viewport);

  await expect(getButton(page, 'Library')).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue('Risk category');
  await expect(getSelectedShapes(page)).toHaveAccessibleName(/^Risk category, /);
});

test('keeps a selection near the bottom in view through a rotation', async ({ page, touch }) => {
  await openModel(page, CANVAS_MODEL_XML);
  await tapShape(page, touch, 'Offer');

  await page.setViewportSize(LANDSCAPE_PHONE.viewport);

  await expect(async () => {
    const { y, height } = await getShapeBox(page, 'Offer');
    expect(height).toBe(80);
    expect(y + height).toBeLessThan((await page.getByRole('toolbar').boundingBox())?.y ?? 0);
    expect(y + height).toBeLessThan(LANDSCAPE_PHONE.viewport.height);
  }).toPass();
});

test('shows a refused ID with its error, also after a change from panes to sheets', async ({ page, touch }) => {
  await page.setViewportSize(DESKTOP.viewport);
  await openModel(page, LENDING_MODEL_XML);
  await tapShape(page, touch, 'Risk');
  await getButton(page, 'Edit ID').tap();
  await getField(page, 'ID').fill('offer');

  await page.setViewportSize(SMALL_PHONE.viewport);

  await expect(getButton(page, 'Library')).toBeHidden();
  await expect(getField(page, 'ID')).toHaveValue('offer');
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(getButton(page, 'Cancel')).toBeInViewport();
});

test('drags an element out of the Add sheet to where it is dropped', async ({ page, touch }) => {
  await createNewModel(page);
  await getButton(page, 'Add').tap();
  const tile = getButton(page, 'Add knowledge source');
  await tile.tap({ trial: true });

  await touch.drag(await getCenter(tile), { x: 200, y: 200 });
  await enterName(page, 'Policy');

  await expect(getShape(page)).toHaveCount(1);
  const { x, y, width, height } = await getShapeBox(page, 'Policy');
  expect(Math.hypot(x + width / 2 - 200, y + height / 2 - 200)).toBeLessThan(15);
});

test('selects several by touch and pastes them into another model', async ({ page, context, touch }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openModel(page, LENDING_MODEL_XML);
  await chooseMenuItem(page, 'Select', 'Select several');
  await tapShape(page, touch, 'Age');
  await tapShape(page, touch, 'Risk');
  await chooseMenuItem(page, 'Actions', 'Copy');
  await expect(page.getByText('Copied 2 elements')).toBeVisible();
  await getButton(page, 'Back').tap();
  await createNewModel(page);

  await chooseMenuItem(page, 'Select', 'Paste');

  await expect(getSelectedShapes(page)).toHaveCount(2);
  await expect(getEdge(page, 'Age', 'Risk')).toHaveCount(1);
});

test('switches the diagram and adds an element that it lacks', async ({ page }) => {
  await openModel(page, TWO_DIAGRAMS_MODEL_XML);

  await page.getByRole('tab', { name: 'Governance' }).tap();
  await expect(getShape(page)).toHaveCount(2);
  await getButton(page, 'Add').tap();
  await getButton(page, 'Add “Age” to this diagram').tap();

  await expect(getSelectedShapes(page)).toHaveAccessibleName(/^Age, /);
  expect((await saveModel(page)).match(/dmnElementRef="age"/g)).toHaveLength(2);
});
