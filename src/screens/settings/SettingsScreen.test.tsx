import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { changeAppState } from '../../../test/support/changeAppState';
import { pressControl } from '../../../test/support/pressControl';
import { renderApp } from '../../../test/support/renderApp';
import { resetStores } from '../../store/createStore';

async function renderSettings(services = createFakeServices()) {
  await renderApp(services);
  await pressControl('Settings');
  return services;
}

it('acceptance check 10: choosing Japanese updates the interface and the per-app language', async () => {
  const services = await renderSettings();

  await pressControl('日本語', 'radio');

  expect(await screen.findByRole('heading', { name: '設定' })).toBeOnTheScreen();
  expect(services.language.appLanguage).toBe('ja');
});

it('picks up a language that was chosen in the system settings', async () => {
  const services = await renderSettings();
  services.language.appLanguage = 'ja-JP';

  await act(async () => changeAppState('active'));

  expect(await screen.findByRole('heading', { name: '設定' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '日本語' })).toBeChecked();
});

it('follows the system language again after System is chosen', async () => {
  const services = await renderSettings();
  await pressControl('English', 'radio');
  services.language.systemLanguages = ['nl-NL', 'ja-JP'];

  await pressControl('System', 'radio');

  expect(await screen.findByRole('heading', { name: '設定' })).toBeOnTheScreen();
  expect(services.language.appLanguage).toBeNull();
});

it('gives the system the stored theme, and no other, at the next start', async () => {
  const services = await renderSettings();
  await pressControl('Dark', 'radio');
  screen.unmount();
  resetStores();
  const applyAppearance = jest.spyOn(services.appearance, 'applyAppearance');

  await renderApp(services);

  expect(applyAppearance.mock.calls).toEqual([
    [{ colorScheme: 'dark', followsSystem: false, backgroundColor: '#141315' }],
  ]);
});

it('says so when a setting cannot be stored', async () => {
  const services = await renderSettings();
  jest.spyOn(services.keyValues, 'setItem').mockRejectedValue(new Error('Disk full'));

  await pressControl('Light', 'radio');

  expect(await screen.findByText('This setting could not be saved. Try again.')).toBeOnTheScreen();
});

it("shows a package's license text", async () => {
  await renderSettings();
  await pressControl('Open-source licenses');

  await pressControl('zustand');

  expect(screen.getByText(/Permission is hereby granted, free of charge/)).toBeOnTheScreen();
});
