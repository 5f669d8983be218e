import { createDecisionXml, createModelXml } from '../../fixtures/reviewModels';
import { DESKTOP } from '../support/devices';
import { openModel } from '../support/files';
import { expect, test } from '../support/test';

test.use(DESKTOP);

test('the library mounts only the rows near its viewport after other screens have covered it', async ({ page }) => {
  const decisions = Array.from({ length: 300 }, (_, index) => createDecisionXml(`D${index}`, `Decision ${index}`));
  const library = page.getByRole('region', { name: 'Library' });
  await openModel(page, createModelXml(decisions.join('')));
  await expect(library.getByRole('button', { name: 'Decision 0, Decision' })).toBeVisible();

  await page.keyboard.press('ControlOrMeta+Shift+m');
  await expect(page.getByRole('heading', { name: 'Problems' })).toBeVisible();
  await page.keyboard.press('ControlOrMeta+u');
  await expect(page.getByRole('region', { name: 'XML source' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('region', { name: 'XML source' })).toBeHidden();
  await page.keyboard.press('Escape');

  await expect(library.getByRole('button', { name: 'Decision 0, Decision' })).toBeVisible();
  expect(await library.getByRole('button').count()).toBeLessThan(100);
});
