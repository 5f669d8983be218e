import { listMenus, selectMenuItem, waitUntil } from './support/nativeInterface';
import { expect, test } from './support/test';

const JAPANESE_MENU_LABELS = ['ファイル', '編集', '挿入', '配置', 'テーブル', '表示', 'ヘルプ'];

async function expectJapaneseMenus(): Promise<void> {
  await waitUntil(async () => {
    const menus = await listMenus();
    expect(menus.map((menu) => menu.label)).toEqual(JAPANESE_MENU_LABELS);
    expect(menus[0]?.entries.map((entry) => entry.label)).toContain('名前を付けて保存');
  });
}

test('rebuilds the menus when the language changes to Japanese', async ({ app }) => {
  await app.launch();
  await selectMenuItem('File', 'Settings');

  await app.clickControl('日本語');

  await expectJapaneseMenus();
  expect(app.errorOutput).not.toContain('no accelerator');
});

test("follows the operating system's language", async ({ app }) => {
  await app.launch({ locale: 'ja_JP' });

  await expectJapaneseMenus();
});
