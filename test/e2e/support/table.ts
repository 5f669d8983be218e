import { expect, type Locator, type Page } from '@playwright/test';
import { clickShape } from './diagram';
import { openModel } from './files';

/** From the Start screen, opens `modelText` and the logic of its decision "Risk level". */
export async function openLogic(page: Page, modelText: string): Promise<void> {
  await openModel(page, modelText);
  await clickShape(page, 'Risk level');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('table').or(page.getByText('How is this decided?'))).toBeVisible();
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getCell(page: Page, ruleNumber: number, columnName: string): Locator {
  return page.getByRole('cell', { name: new RegExp(`^Rule ${ruleNumber}, ${columnName}:`) });
}

export function getHeader(page: Page, columnName: string): Locator {
  return page.getByRole('columnheader', { name: `Column ${columnName}`, exact: true });
}

export function getRuleNumber(page: Page, ruleNumber: number): Locator {
  return page.getByRole('rowheader', { name: `Rule ${ruleNumber}`, exact: true });
}

/** Waits until the mounted cells read `expectedRows`. */
export async function expectCells(page: Page, expectedRows: readonly (readonly string[])[]): Promise<void> {
  const readCells = () =>
    page
      .getByTestId('rule-row')
      .evaluateAll((rows) => rows.map((row) => Array.from(row.children, (cell) => cell.textContent)));
  await expect.poll(readCells).toEqual(expectedRows);
}

export async function scrollRules(page: Page, top: number): Promise<void> {
  await page.getByTestId('rule-scroll-view').evaluate((element, scrollTop) => {
    element.scrollTop = scrollTop;
  }, top);
}
