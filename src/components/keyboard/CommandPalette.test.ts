import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  pressKey,
  renderDesktopApp,
  createFakeDesktopServices,
  type FakeDesktopServices,
} from '../../../test/support/renderDesktopApp';
import { COMMANDS } from '../../commands/registry';
import { i18n } from '../../i18n';
import { useRouteStore } from '../../navigation/navigation';

async function openPalette(query: string, services = createFakeDesktopServices()): Promise<FakeDesktopServices> {
  await renderDesktopApp(services);
  await pressKey(services, { key: 'k', hasPrimary: true });
  fireEvent.changeText(screen.getByLabelText('Search for a command'), query);
  return services;
}

function listOptionLabels(): string[] {
  return screen.getAllByRole('option').map((option) => option.props.accessibilityLabel);
}

it('lists every command but itself', async () => {
  await openPalette('');

  const labels = [...listOptionLabels(), 'Command palette'];

  expect(new Set(labels)).toEqual(new Set(COMMANDS.map((command) => i18n.t(command.labelKey))));
});

it('runs the best match on Enter and closes', async () => {
  const services = await openPalette('settings');

  await pressKey(services, { key: 'Enter', focusTarget: 'textField' });

  expect(useRouteStore.getState().routeName).toBe('Settings');
  expect(screen.queryByLabelText('Search for a command')).toBeNull();
});

it.each([
  [['ArrowDown'], 'Save as'],
  [['ArrowUp'], 'Save a copy'],
  [['ArrowUp', 'ArrowDown'], 'Save'],
  [['PageDown'], 'Save a copy'],
  [['ArrowDown', 'PageUp'], 'Save'],
])('moves with %j to %s', async (keys, expectedLabel) => {
  const services = await openPalette('save');

  for (const key of keys) await pressKey(services, { key, focusTarget: 'textField' });

  expect(screen.getByRole('option', { selected: true })).toHaveAccessibleName(expectedLabel);
});

it('stays open on Enter when only a disabled command matches', async () => {
  const services = await openPalette('redo');
  expect(screen.getByRole('option', { name: 'Redo' })).toBeDisabled();

  await pressKey(services, { key: 'Enter', focusTarget: 'textField' });

  expect(screen.getByLabelText('Search for a command')).toBeOnTheScreen();
});

it('says what to do when nothing matches', async () => {
  await openPalette('qqq');

  expect(screen.getByText('No command matches. Try a shorter word.')).toBeOnTheScreen();
});

it('stores a command that it ran as recent', async () => {
  const { keyValues } = await openPalette('settings');

  await act(async () => fireEvent.press(screen.getByRole('option', { name: 'Settings' })));

  expect(await keyValues.getItem('recentCommands')).toBe('{"version":1,"commandIds":["app.settings"]}');
});

it('lists the recent commands of an earlier run first', async () => {
  const services = createFakeDesktopServices();
  await services.keyValues.setItem('recentCommands', '{"version":1,"commandIds":["removed","app.settings"]}');

  await openPalette('', services);

  expect(listOptionLabels()[0]).toBe('Settings');
});
