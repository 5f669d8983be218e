import { expect, test } from '../support/test';

test.use({ locale: 'ja-JP' });

test('the page declares the language of the interface', async ({ page }) => {
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
});
