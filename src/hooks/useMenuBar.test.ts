import { act, waitFor } from '@testing-library/react-native';
import type { MenuEntry } from '@terrace/services';
import { createModelXml } from '../../test/fixtures/reviewModels';
import { getOpenModelText } from '../../test/support/renderApp';
import { createFakeDesktopServices, editModel, pressKey, renderDesktopApp } from '../../test/support/renderDesktopApp';

function listLabels(entries: readonly MenuEntry[]): string[] {
  return entries.map((entry) => (entry.kind === 'separator' ? '-' : entry.label));
}

it('has the seven menus', async () => {
  const { shell } = await renderDesktopApp();

  expect(listLabels(shell.menu)).toEqual(['File', 'Edit', 'Insert', 'Arrange', 'Table', 'View', 'Help']);
});

it('moves Settings and Quit to the application menu on a Mac', async () => {
  const { shell } = await renderDesktopApp(createFakeDesktopServices('apple'));

  expect(shell.menu[0]).toMatchObject({
    label: 'Terrace',
    entries: [{ label: 'Settings' }, { kind: 'separator' }, { label: 'Quit' }],
  });
  expect(shell.findMenuEntry('File', 'Quit')).toBeUndefined();
});

it('gives an item its accelerator and text action', async () => {
  const { shell } = await renderDesktopApp();

  expect(shell.findMenuEntry('Edit', 'Redo')).toMatchObject({ accelerator: 'CmdOrCtrl+Shift+Z', textAction: 'redo' });
});

it('enables Undo after an edit', async () => {
  const { shell } = await renderDesktopApp();
  expect(shell.findMenuEntry('Edit', 'Undo')).toMatchObject({ isEnabled: false });

  await editModel();

  await waitFor(() => expect(shell.findMenuEntry('Edit', 'Undo')).toMatchObject({ isEnabled: true }));
});

it('runs the selected item', async () => {
  const { shell } = await renderDesktopApp();
  await editModel();

  await act(async () => shell.selectMenuItem('Edit', 'Undo'));

  expect(getOpenModelText()).toContain('name="Loans"');
});

it('ignores a selection while a dialog is open', async () => {
  const services = await renderDesktopApp();
  await editModel();
  await pressKey(services, { key: 'F1' });

  await act(async () => services.shell.selectMenuItem('Edit', 'Undo'));

  expect(getOpenModelText()).toContain('name="Mortgages"');
});

it('opens a recent file', async () => {
  const services = createFakeDesktopServices();
  const modelText = createModelXml('', 'Fees');
  const file = { ...services.files.putFile('fees.dmn', modelText), location: 'Documents' };
  await services.files.addRecentFile({ file, modelName: 'Fees', modifiedAtMs: null, openedAtMs: 0, thumbnail: '' });
  const { shell } = await renderDesktopApp(services);
  const itemPath = ['File', 'Open recent', 'fees.dmn (Documents)'];
  await waitFor(() => expect(shell.findMenuEntry(...itemPath)).toBeDefined());

  await act(async () => shell.selectMenuItem(...itemPath));

  await waitFor(() => expect(shell.title).toBe('fees.dmn – Terrace'));
});
