import { readFile } from 'node:fs/promises';
import {
  createModelText,
  expectFieldText,
  launchWithFile,
  renameDecision,
  startRenaming,
  writeModelFile,
} from './support/modelFile';
import {
  expectWindowTitle,
  findMenuItem,
  pressKeys,
  selectMenuItem,
  typeText,
  waitUntil,
} from './support/nativeInterface';
import { runProgram } from './support/runProgram';
import { expect, test } from './support/test';

function getWindowGeometry(): Promise<string> {
  return runProgram('xdotool', 'getwindowfocus', 'getwindowgeometry');
}

test('runs a command from the native menu, which follows its enabled state', async ({ app, homeDirectory }) => {
  await writeModelFile(homeDirectory);
  await launchWithFile(app);
  await waitUntil(async () => {
    expect(await findMenuItem('Edit', 'Undo')).toMatchObject({ isEnabled: false, accelerator: '<Primary>z' });
  });
  await renameDecision(app, 'Score');

  await selectMenuItem('Edit', 'Undo');

  await app.findElement('[aria-label^="Risk, Decision."]');
});

test('runs a shortcut once, although it is also a menu accelerator', async ({ app, homeDirectory }) => {
  const path = await writeModelFile(homeDirectory);
  await launchWithFile(app);
  await pressKeys('ctrl+a');
  await waitUntil(async () => expect(await findMenuItem('Edit', 'Duplicate')).toMatchObject({ isEnabled: true }));

  await pressKeys('ctrl+d');
  await expectWindowTitle('• loans.dmn – Terrace');
  await pressKeys('ctrl+s');
  await expectWindowTitle('loans.dmn – Terrace');

  expect((await readFile(path, 'utf8')).match(/<decision /g)).toHaveLength(2);
});

test('applies the Edit menu to a focused text field', async ({ app, homeDirectory }) => {
  await writeModelFile(homeDirectory);
  await launchWithFile(app);
  await startRenaming(app);

  await selectMenuItem('Edit', 'Cut');
  await expectFieldText(app, '');
  await selectMenuItem('Edit', 'Paste');

  await expectFieldText(app, 'Risk');
});

test('keeps every key that is typed right after F2', async ({ app, homeDirectory }) => {
  await writeModelFile(homeDirectory);
  await launchWithFile(app);
  // Enters the first letter before any timer can fire, as a queued key press does on a busy machine.
  await app.driver.executeScript(`document.addEventListener('focusin', ({ target }) => {
    if (target.value === 'Risk' && target.closest('[data-testid="rename-field"]')) {
      queueMicrotask(() => document.execCommand('insertText', false, 'b'));
    }
  })`);

  // Each of these letters is also the shortcut of a tool.
  await pressKeys('ctrl+a', 'F2', 'i', 'd', 's');

  await expectFieldText(app, 'bids');
});

test('asks about text that is still being typed when the window closes', async ({ app, homeDirectory }) => {
  const path = await writeModelFile(homeDirectory);
  await launchWithFile(app);
  await startRenaming(app);
  await typeText('Score');
  await expectFieldText(app, 'Score');

  await pressKeys('alt+F4');
  await app.findElement('[role="dialog"] [aria-label="Save"]:focus');
  await pressKeys('Return');

  await app.waitForExit();
  expect(await readFile(path, 'utf8')).toBe(createModelText('Score'));
});

test('stays open with its changes when closing is canceled', async ({ app, homeDirectory }) => {
  const path = await writeModelFile(homeDirectory);
  await launchWithFile(app);
  await renameDecision(app, 'Score');
  await waitUntil(async () => expect(await findMenuItem('Edit', 'Undo')).toMatchObject({ isEnabled: true }));

  await pressKeys('alt+F4');
  await app.expectText('Save changes to “Loans”?');
  await waitUntil(async () => expect(await findMenuItem('Edit', 'Undo')).toMatchObject({ isEnabled: false }));
  await app.clickControl('Cancel');

  await selectMenuItem('Edit', 'Undo');
  await expectWindowTitle('loans.dmn – Terrace');
  expect(await readFile(path, 'utf8')).toBe(createModelText('Risk'));
});

test('saves before it quits when asked to', async ({ app, homeDirectory }) => {
  const path = await writeModelFile(homeDirectory);
  await launchWithFile(app);
  await renameDecision(app, 'Score');

  await selectMenuItem('File', 'Quit');
  await app.findElement('[role="dialog"] [aria-label="Save"]:focus');
  await pressKeys('Return');

  await app.waitForExit();
  expect(await readFile(path, 'utf8')).toBe(createModelText('Score'));
});

test('remembers the size of the window', async ({ app }) => {
  await app.launch();
  await expectWindowTitle('Terrace');
  await runProgram('xdotool', 'getwindowfocus', 'windowsize', '1000', '700');
  await expect.poll(() => app.driver.executeScript('return innerWidth')).toBe(1000);
  await selectMenuItem('File', 'Quit');
  await app.waitForExit();

  await app.launch();

  await waitUntil(async () => expect(await getWindowGeometry()).toContain('1000x700'));
});
