import type { Page } from '@playwright/test';
import { de } from '../../../src/i18n/locales/de';
import { ja } from '../../../src/i18n/locales/ja';
import { uk } from '../../../src/i18n/locales/uk';
import { SMALL_PHONE } from '../support/devices';
import { getShape, waitForCanvas } from '../support/diagram';
import { expect, test } from '../support/test';

/** Returns the visible texts that end in an ellipsis or reach out of their box. */
function listClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir="auto"]:not(input, textarea)')]
      .filter((text) => text.checkVisibility() && text.clientWidth > 0)
      .filter(
        (text) =>
          text.scrollWidth > text.clientWidth + 1 ||
          text.scrollHeight > text.clientHeight + parseFloat(getComputedStyle(text).fontSize) / 2,
      )
      .map((text) => text.innerText),
  );
}

for (const [locale, { common, editor, example, files, settings }] of Object.entries({ de, uk, ja })) {
  test.describe(`in ${locale}`, () => {
    test.use({ ...SMALL_PHONE, locale });

    test('no label is clipped at a width of 360 pt', async ({ page }) => {
      const getButton = (name: string) => page.getByRole('button', { name, exact: true }).last();

      /** Checks the screen that shows the button `name`, and then presses it. */
      async function checkAndPress(name: string): Promise<void> {
        await expect(getButton(name)).toBeVisible();
        await expect.poll(() => listClippedTexts(page), { message: `clipped texts beside ${name}` }).toEqual([]);
        await getButton(name).click();
      }

      await checkAndPress(settings.title);
      await checkAndPress(common.back);
      await checkAndPress(files.tryExample);
      await waitForCanvas(page);
      await checkAndPress(common.more);
      await checkAndPress(common.close);
      await getShape(page)
        .and(page.getByLabel(new RegExp(`^${example.risk}`)))
        .dispatchEvent('click');
      await checkAndPress(editor.toolbar.properties);
      await checkAndPress(common.close);
      await checkAndPress(editor.toolbar.openTable);
      await checkAndPress(common.back);
      await checkAndPress(editor.toolbar.delete);
      await checkAndPress(common.back);
      await checkAndPress(common.cancel);
    });
  });
}
