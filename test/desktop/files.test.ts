import { chmod, mkdir, readdir, readFile, readlink, stat, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { identifier } from '../../apps/desktop/src-tauri/tauri.conf.json';
import { createModelText, launchWithFile, renameDecision, writeModelFile } from './support/modelFile';
import { answerSaveDialog, expectWindowTitle, pressKeys, selectMenuItem, waitUntil } from './support/nativeInterface';
import { expect, test } from './support/test';

async function saveInPlace(fileName: string): Promise<void> {
  await expectWindowTitle(`• ${fileName} – Terrace`);
  await pressKeys('ctrl+s');
  await expectWindowTitle(`${fileName} – Terrace`);
}

/** Waits until the joined text of the files in a directory of the app's data matches `pattern`. */
async function expectAppData(homeDirectory: string, directoryName: string, pattern: RegExp): Promise<void> {
  const directory = join(homeDirectory, '.local/share', identifier, directoryName);
  await waitUntil(async () => {
    const names = (await readdir(directory)).filter((name) => !name.startsWith('.'));
    const texts = await Promise.all(names.map((name) => readFile(join(directory, name), 'utf8')));
    expect(texts.join('')).toMatch(pattern);
  });
}

test('saves the file of its argument in place, and changes only the edited bytes', async ({ app, homeDirectory }) => {
  const path = await writeModelFile(homeDirectory);
  await launchWithFile(app);

  // Each of these letters is also the accelerator of a menu item.
  await renameDecision(app, 'Risk bids');
  await saveInPlace('loans.dmn');

  expect(await readFile(path)).toEqual(Buffer.from(createModelText('Risk bids')));
});

test('replaces the target of a symbolic link and keeps its permissions', async ({ app, homeDirectory }) => {
  const directory = join(homeDirectory, 'shared');
  await mkdir(directory);
  const path = await writeModelFile(directory);
  await chmod(path, 0o640);
  await symlink('shared/loans.dmn', join(homeDirectory, 'link.dmn'));
  await launchWithFile(app, 'link.dmn');

  await renameDecision(app, 'Score');
  await saveInPlace('link.dmn');

  expect(await readFile(path, 'utf8')).toBe(createModelText('Score'));
  expect((await stat(path)).mode & 0o777).toBe(0o640);
  expect(await readlink(join(homeDirectory, 'link.dmn'))).toBe('shared/loans.dmn');
  expect(await readdir(directory)).toEqual(['loans.dmn']);
});

test('saves under a new name through the system dialog', async ({ app, homeDirectory }) => {
  await writeModelFile(homeDirectory);
  await launchWithFile(app);

  await selectMenuItem('File', 'Save as');
  await answerSaveDialog('Save as', '融資 100%.dmn');

  await expectWindowTitle('融資 100%.dmn – Terrace');
  expect(await readFile(join(homeDirectory, '融資 100%.dmn'), 'utf8')).toBe(createModelText('Risk'));
});

test('opens the file of a second launch in the running window', async ({ app, homeDirectory }) => {
  await writeModelFile(homeDirectory);
  await app.launch();

  await app.launchAgain('loans.dmn');

  await expectWindowTitle('loans.dmn – Terrace');
});

test('keeps unsaved changes when Escape cancels the file of a second launch', async ({ app, homeDirectory }) => {
  const path = await writeModelFile(homeDirectory);
  await writeModelFile(homeDirectory, 'other.dmn');
  await launchWithFile(app);
  await renameDecision(app, 'Score');

  await app.launchAgain('other.dmn');
  await app.expectText('Save changes to “Loans”?');
  await pressKeys('Escape');
  await saveInPlace('loans.dmn');

  expect(await readFile(path, 'utf8')).toBe(createModelText('Score'));
});

test('reopens a recent file after a restart', async ({ app, homeDirectory }) => {
  await mkdir(join(homeDirectory, 'R&D'));
  await writeModelFile(join(homeDirectory, 'R&D'), 'loans_[2].dmn');
  await app.launch({ fileName: 'R&D/loans_[2].dmn' });
  await expectAppData(homeDirectory, 'settings', /loans_/);
  await app.launch();

  await selectMenuItem('File', 'Open recent', 'loans_[2].dmn (R&D)');

  await expectWindowTitle('loans_[2].dmn – Terrace');
});

test('restores unsaved changes after a crash', async ({ app, homeDirectory }) => {
  const path = await writeModelFile(homeDirectory);
  await launchWithFile(app);
  await renameDecision(app, 'Score');
  await expectAppData(homeDirectory, 'recovery', /name="Score"/);
  await app.launch();

  await app.clickControl('Restore');
  await saveInPlace('loans.dmn');

  expect(await readFile(path, 'utf8')).toBe(createModelText('Score'));
  await expectAppData(homeDirectory, 'recovery', /^$/);
});

test('asks before it replaces a file that was changed elsewhere', async ({ app, homeDirectory }) => {
  const path = await writeModelFile(homeDirectory);
  await launchWithFile(app);
  await renameDecision(app, 'Score');
  await writeFile(path, createModelText('Rating'));

  await pressKeys('ctrl+s');

  await app.expectText('The file was changed elsewhere');
  expect(await readFile(path, 'utf8')).toBe(createModelText('Rating'));
});

test('exports a PNG through the system dialog', async ({ app, homeDirectory }) => {
  await writeModelFile(homeDirectory);
  await launchWithFile(app);
  await selectMenuItem('File', 'Export');
  await app.clickControl('PNG image');

  await app.clickControl('Export PNG');
  await answerSaveDialog('Export PNG', 'diagram.png');

  await expect.poll(() => readdir(homeDirectory)).toContain('diagram.png');
  expect((await readFile(join(homeDirectory, 'diagram.png'))).toString('latin1', 1, 4)).toBe('PNG');
});
