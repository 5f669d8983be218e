import type { Page } from '@playwright/test';
import { DESKTOP } from '../support/devices';
import { getEdge, getRenameField } from '../support/diagram';
import { readDownload } from '../support/files';
import { expect, test } from '../support/test';

test.use(DESKTOP);

async function typeName(page: Page, name: string): Promise<void> {
  await expect(getRenameField(page)).toBeFocused();
  await page.keyboard.type(name);
  await page.keyboard.press('Enter');
  await expect(getRenameField(page)).toBeHidden();
}

async function runFromPalette(page: Page, query: string): Promise<void> {
  await page.keyboard.press('ControlOrMeta+k');
  await expect(page.getByRole('combobox')).toBeFocused();
  await page.keyboard.type(query);
  await page.keyboard.press('Enter');
}

async function typeCell(page: Page, text: string, confirmationKey: 'Tab' | 'Enter'): Promise<void> {
  await expect(page.locator('#idle-input')).toBeFocused();
  await page.keyboard.type(text);
  await page.keyboard.press(confirmationKey);
}

test('builds and saves a model with a decision table by keyboard alone', async ({ page }) => {
  await expect(page.getByText('No models yet')).toBeVisible();
  await runFromPalette(page, 'new model');
  await expect(page.getByTestId('diagram')).toBeVisible();

  await page.keyboard.press('i');
  await page.keyboard.press('Enter');
  await typeName(page, 'Age');
  await page.keyboard.press('ControlOrMeta+ArrowRight');
  await typeName(page, 'Category');
  await expect(getEdge(page, 'Age', 'Category')).toHaveCount(1);

  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Decision table' })).toBeFocused();
  await page.keyboard.press('Enter');
  await typeCell(page, '< 18', 'Tab');
  await typeCell(page, '"Minor"', 'Enter');
  await runFromPalette(page, 'add rule below');
  await typeCell(page, '>= 18', 'Tab');
  await typeCell(page, '"Adult"', 'Enter');

  const [download] = await Promise.all([page.waitForEvent('download'), page.keyboard.press('ControlOrMeta+s')]);
  const modelText = (await readDownload(download)).toString();
  const expressions = [...modelText.matchAll(/<text>(.*?)<\/text>/g)].map((match) => match[1]);
  expect(expressions).toEqual(['Age', '&lt; 18', '"Minor"', '&gt;= 18', '"Adult"']);
  expect(modelText).toMatch(/<decision [^>]*name="Category"/);
});
