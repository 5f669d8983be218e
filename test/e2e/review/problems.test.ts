import type { Page } from '@playwright/test';
import { CYCLE_MODEL_XML } from '../../fixtures/reviewModels';
import { enterName, getEdge, getSelectedShapes, getShape, getShapeCenter } from '../support/diagram';
import { createNewModel, openModel } from '../support/files';
import { getProblemsBadge } from '../support/review';
import { expect, test } from '../support/test';

async function addElement(page: Page, buttonLabel: string, name: string): Promise<void> {
  await page.getByRole('toolbar').getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: buttonLabel, exact: true }).click();
  await enterName(page, name);
  await page.keyboard.press('Escape');
}

test('acceptance check 1: a fresh install has no models, and a new one is empty and has no problems', async ({
  page,
}) => {
  await expect(page.getByText('No models yet')).toBeVisible();

  await createNewModel(page);

  await expect(page.getByText('Start with a decision')).toBeVisible();
  await expect(getShape(page)).toHaveCount(0);
  await getProblemsBadge(page).click();
  await expect(page.getByRole('heading', { name: 'No problems' })).toBeVisible();
});

test('acceptance check 2: a connected decision gets the warning that it has no logic', async ({ page, touch }) => {
  await createNewModel(page);
  await addElement(page, 'Add input data', 'Age');
  await addElement(page, 'Add decision', 'Risk');
  await expect(getProblemsBadge(page)).toHaveAccessibleName('Problems: 2 warnings');

  await page.getByRole('toolbar').getByRole('button', { name: 'Connect' }).click();
  await page.getByRole('menuitem', { name: 'Information requirement' }).click();
  await expect(page.getByRole('menuitem')).toHaveCount(0);
  await touch.drag(await getShapeCenter(page, 'Age'), await getShapeCenter(page, 'Risk'));

  await expect(getEdge(page, 'Age', 'Risk')).toHaveAccessibleName('Information requirement from Age to Risk');
  await expect(getProblemsBadge(page)).toHaveAccessibleName('Problems: 1 warning');
  await getProblemsBadge(page).click();
  await expect(page.getByRole('button', { name: 'Warning: This decision has no logic yet. Risk' })).toBeVisible();
});

test('acceptance check 5: a cycle is listed as an error, and tapping it selects its first decision', async ({
  page,
}) => {
  await openModel(page, CYCLE_MODEL_XML);
  await getProblemsBadge(page).tap();

  await page.getByRole('button', { name: /^Error: Approval and Risk depend on each other\./ }).tap();

  await expect(getSelectedShapes(page)).toHaveAccessibleName(/^Approval, Decision\./);
});

test('acceptance check 11: in the dark theme, errors and warnings differ in icon and text', async ({ page }) => {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openModel(page, CYCLE_MODEL_XML);

  await getProblemsBadge(page).click();

  const errorRow = page.getByRole('button', { name: /^Error: / });
  const warningRow = page.getByRole('button', { name: /^Warning: / });
  await expect(errorRow.getByText('Error', { exact: true })).toHaveCSS('color', 'rgb(255, 143, 160)');
  await expect(warningRow.getByText('Warning', { exact: true })).toHaveCSS('color', 'rgb(240, 195, 92)');
  // The code points of the icon font's octagon and triangle.
  await expect(errorRow).toContainText('\u{f015c}');
  await expect(warningRow).toContainText('\u{f0026}');
});
