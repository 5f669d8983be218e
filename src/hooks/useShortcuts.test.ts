import { act, waitFor } from '@testing-library/react-native';
import { getOpenModelText } from '../../test/support/renderApp';
import { editModel, pressKey, renderDesktopApp } from '../../test/support/renderDesktopApp';
import { navigateTo, useRouteStore } from '../navigation/navigation';

it.each([
  ['shortcut', { key: 'Z', hasPrimary: true, hasShift: true }],
  ['alternate shortcut', { key: 'y', hasPrimary: true }],
])('runs a command from its %s', async (_, redoKeys) => {
  const services = await renderDesktopApp();
  await editModel();
  await pressKey(services, { key: 'z', hasPrimary: true });
  expect(getOpenModelText()).toContain('name="Loans"');

  expect(await pressKey(services, redoKeys)).toBe(true);

  expect(getOpenModelText()).toContain('name="Mortgages"');
});

it('leaves Undo to a focused text field', async () => {
  const services = await renderDesktopApp();
  await editModel();

  expect(await pressKey(services, { key: 'z', hasPrimary: true, focusTarget: 'textField' })).toBe(false);

  expect(getOpenModelText()).toContain('name="Mortgages"');
});

it('saves from within a text field', async () => {
  const services = await renderDesktopApp();
  await editModel();

  await pressKey(services, { key: 's', hasPrimary: true, focusTarget: 'textField' });

  await waitFor(() => expect(services.shell.title).toBe('model.dmn – Terrace'));
});

it('runs no command beneath a dialog', async () => {
  const services = await renderDesktopApp();
  await editModel();
  await pressKey(services, { key: 'F1' });

  await pressKey(services, { key: 'z', hasPrimary: true });

  expect(getOpenModelText()).toContain('name="Mortgages"');
});

it("consumes, but does not run, the shortcut of another screen's command", async () => {
  const services = await renderDesktopApp();
  await act(async () => navigateTo('Settings'));

  expect(await pressKey(services, { key: 'p', hasPrimary: true })).toBe(true);

  expect(useRouteStore.getState().routeName).toBe('Settings');
});
