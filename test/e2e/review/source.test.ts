import type { Locator, Page } from '@playwright/test';
import {
  createDecisionXml,
  createLiteralXml,
  createModelXml,
  createTableXml,
  THREE_TABLES_MODEL_XML,
} from '../../fixtures/reviewModels';
import { DESKTOP } from '../support/devices';
import { getSelectedShapes, getShape } from '../support/diagram';
import { openModel, saveModel } from '../support/files';
import { chooseFromMoreMenu } from '../support/review';
import { expect, test } from '../support/test';

const EXTENSION_XML = `<acme:audit owner='R&amp;D'><![CDATA[a < b]]></acme:audit>`;
const VERSION_1_1_XML = `<?xml version="1.0" encoding="UTF-8"?>
<definitions xmlns="http://www.omg.org/spec/DMN/20151101/dmn.xsd" xmlns:acme="urn:acme" name="Loans" namespace="urn:loans">
  <decision id="Risk" name="Risk">
    <extensionElements>
      ${EXTENSION_XML}
    </extensionElements>
    <informationRequirement><requiredInput href="#Age"/></informationRequirement>
  </decision>
  <inputData id="Age" name="Age"/>
</definitions>
`;

function getSource(page: Page): Locator {
  return page.getByRole('region', { name: 'XML source' });
}

test.describe('in a wide window', () => {
  test.use({ ...DESKTOP, permissions: ['clipboard-read', 'clipboard-write'] });

  test('acceptance check 8: the XML viewer shows the extension of a saved DMN 1.1 file unchanged', async ({ page }) => {
    await openModel(page, VERSION_1_1_XML);
    await expect(getShape(page)).toHaveCount(2);
    const savedText = await saveModel(page);

    await chooseFromMoreMenu(page, 'XML source');

    await expect(getSource(page)).toContainText(EXTENSION_XML);
    await page.getByRole('button', { name: 'Copy', exact: true }).click();
    await expect(page.getByText('XML copied')).toBeVisible();
    expect([savedText, await page.evaluate(() => navigator.clipboard.readText())]).toEqual([
      VERSION_1_1_XML,
      VERSION_1_1_XML,
    ]);
  });

  test('Find works from the keyboard alone', async ({ page }) => {
    await openModel(page, THREE_TABLES_MODEL_XML);
    await page.keyboard.press('ControlOrMeta+f');
    await expect(page.getByRole('searchbox', { name: 'Name, ID or cell text' })).toBeFocused();

    await page.keyboard.type('FEE RU');
    await page.keyboard.press('Enter');

    await expect(getSelectedShapes(page)).toHaveAccessibleName(/^Fee rules, /);
  });

  test('the arrow keys choose a result of Find', async ({ page }) => {
    await openModel(page, THREE_TABLES_MODEL_XML);
    await page.keyboard.press('ControlOrMeta+f');
    await page.getByRole('searchbox').fill('750');
    await expect(page.getByRole('button', { name: /^Rule 2 / })).toBeVisible();

    for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);

    await expect(page.getByRole('textbox', { name: 'Rule 2, Credit score: < 750' })).toBeFocused();
  });
});

test('the XML viewer scrolls to the end of a 7 MB file that is a single line', async ({ page }) => {
  const rules = Array.from({ length: 14_000 }, (_, index) => Array.from({ length: 10 }, () => `${index} + 1000`));
  const table = createTableXml([...'abcdefghi'], rules);
  const modelXml = createModelXml(`${createDecisionXml('A', 'Risk', table)}<!--end-->`).replaceAll('\n', '');
  expect(modelXml.length).toBeGreaterThan(7_000_000);
  await openModel(page, modelXml);
  await chooseFromMoreMenu(page, 'XML source');
  await expect(page.getByText('DMN 1.3 · 1 line')).toBeVisible();

  await getSource(page).evaluate((element) => (element.scrollTop = element.scrollHeight));

  await expect(getSource(page).getByText('<!--end-->', { exact: true })).toBeInViewport();
  expect(await getSource(page).locator('*').count()).toBeLessThan(10_000);
});

test('Find opens a long table at the matching cell', async ({ page }) => {
  const rules = Array.from({ length: 300 }, (_, index) => ['-', '-', '-', index === 250 ? '"Refer"' : '"Accept"']);
  await openModel(page, createModelXml(createDecisionXml('A', 'Risk', createTableXml([...'abc'], rules))));
  await page.getByRole('toolbar').getByRole('button', { name: 'Find' }).click();
  await page.getByRole('searchbox').fill('refer');

  await page.getByRole('button', { name: 'Rule 251 · Result: "Refer"' }).click();

  await expect(page.getByRole('cell', { name: 'Rule 251, Result: "Refer"' })).toBeInViewport();
});

test('Find scrolls to a match in a boxed context, whose text wraps within a phone', async ({ page }) => {
  const entries = Array.from({ length: 40 }, (_, index) => {
    const literal = createLiteralXml(`Monthly income * Credit contingency factor ${index} > Monthly installment`);
    return `<contextEntry><variable name="Required monthly amount ${index}"/>${literal}</contextEntry>`;
  });
  await openModel(page, createModelXml(createDecisionXml('A', 'Risk', `<context>${entries.join('')}</context>`)));
  await page.getByRole('toolbar').getByRole('button', { name: 'Find' }).click();
  await page.getByRole('searchbox').fill('factor 35');

  await page.getByRole('button', { name: /^Required monthly amount 35 · Expression/ }).click();

  await expect(page.getByTestId('revealed-box')).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByText('Required monthly amount 35', { exact: true })).toBeInViewport({ ratio: 0.99 });
});
