import type { Page } from '@playwright/test';
import {
  createDecisionXml,
  createDiagramsXml,
  createModelXml,
  createShapeXml,
  createTableXml,
  THREE_TABLES_MODEL_XML,
} from '../../fixtures/reviewModels';
import { openModel, readDownload } from '../support/files';
import { chooseFromMoreMenu, exportPdfPages } from '../support/review';
import { expect, test } from '../support/test';

/** Returns the size of `png`, the color of two pixels, and whether any pixel has the color of text. */
function inspectPng(page: Page, png: Buffer) {
  return page.evaluate(
    async (bytes) => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
      context?.drawImage(bitmap, 0, 0);
      const pixels = context?.getImageData(0, 0, bitmap.width, bitmap.height).data ?? new Uint8ClampedArray();
      const getColor = (index: number) => pixels.subarray(4 * index, 4 * index + 4).join();
      const colors = new Set(Array.from({ length: pixels.length / 4 }, (_, index) => getColor(index)));
      return {
        size: [bitmap.width, bitmap.height],
        marginColor: getColor(0),
        shapeColor: getColor(100 * bitmap.width + 100),
        hasText: colors.has('43,29,22,255'),
      };
    },
    [...png],
  );
}

test('acceptance check 9: the PDF of a model with three tables has the diagram page and all three', async ({
  page,
}) => {
  await page.clock.setFixedTime(new Date('2026-03-05T12:00:00'));
  await openModel(page, THREE_TABLES_MODEL_XML);

  const pages = await exportPdfPages(page);

  expect(pages).toHaveLength(2);
  expect(pages[0]).toContain(
    'Loans DMN 1.3 · 5 March 2026 Decision requirements diagram Risk category Fee rules Offer',
  );
  expect(pages[1]).toContain(
    'Risk category Hit policy: Unique · 2 rules U WHEN THEN Credit score Result 1 >= 750 "Low" 2 < 750 "Élevé"',
  );
  expect(pages[1]).toContain('Fee rules Hit policy: Unique · 1 rule U WHEN THEN Product Result 1 "Standard" 20');
  expect(pages[1]).toContain('Offer › Rate Hit policy: Unique · 1 rule U WHEN THEN Term Result 1 <= 12 0.05');
});

test('the PDF of a long, wide table has every cell, and the header on every page', async ({ page }) => {
  const labels = Array.from({ length: 19 }, (_, index) => `Input${index}`);
  const rules = Array.from({ length: 70 }, (_, ruleIndex) =>
    [...labels, 'Result'].map((_, columnIndex) => `"r${ruleIndex}c${columnIndex}"`),
  );
  await openModel(page, createModelXml(createDecisionXml('A', 'Risk', createTableXml(labels, rules))));

  const tablePages = (await exportPdfPages(page)).slice(1);

  expect(
    tablePages
      .join(' ')
      .match(/"r\d+c\d+"/g)
      ?.sort(),
  ).toEqual(rules.flat().sort());
  expect(tablePages.map((text) => /Input\d+/.exec(text)?.[0])).toEqual([
    'Input0',
    'Input10',
    'Input0',
    'Input10',
    'Input0',
    'Input10',
  ]);
});

test('markup in names and cells reaches the PDF as text', async ({ page }) => {
  const markup = `</td><script>alert("a & b")</script>`;
  await openModel(
    page,
    createModelXml(createDecisionXml('A', markup, createTableXml([markup], [[markup, '1']])), markup),
  );

  const pages = await exportPdfPages(page);

  expect(pages[1]).toContain(`${markup} Hit policy: Unique · 1 rule U WHEN THEN ${markup} Result 1 ${markup} 1`);
});

test('the PNG shows the diagram at three times its size on a white margin, under a safe name', async ({ page }) => {
  const diagram = createDiagramsXml({ Main: createShapeXml('A', [500, 300, 152, 72]) });
  await openModel(page, createModelXml(createDecisionXml('A', 'Risk') + diagram, '../Loans/EU'));
  await chooseFromMoreMenu(page, 'Export');
  await page.getByRole('radio', { name: 'PNG image' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export PNG' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('Loans EU.png');
  expect(await inspectPng(page, await readDownload(download))).toEqual({
    size: [600, 360],
    marginColor: '255,255,255,255',
    shapeColor: '253,231,218,255',
    hasText: true,
  });
});
