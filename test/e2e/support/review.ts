import { expect, type Locator, type Page } from '@playwright/test';
import { extractText } from 'unpdf';

export function getProblemsBadge(page: Page): Locator {
  return page.getByRole('button', { name: /^Problems: / });
}

export async function chooseFromMoreMenu(page: Page, itemName: string): Promise<void> {
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('menuitem', { name: itemName }).click();
}

/** From the editor: exports the PDF, lets Chromium print it in place of the dialog, and returns each page's text. */
export async function exportPdfPages(page: Page): Promise<string[]> {
  await page.evaluate(() => {
    window.print = () => document.body.setAttribute('data-printing', 'true');
  });
  await chooseFromMoreMenu(page, 'Export');
  await page.getByRole('button', { name: 'Export PDF' }).click();
  await expect(page.locator('body')).toHaveAttribute('data-printing', 'true');
  const { text } = await extractText(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
