import { expectWindowTitle, pressKeys } from './support/nativeInterface';
import { test } from './support/test';

test('opens the command palette from its shortcut', async ({ app }) => {
  await app.launch();
  await expectWindowTitle('Terrace');

  await pressKeys('ctrl+k');

  await app.findElement('[role="dialog"][aria-label="Command palette"]');
});
