import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';
import { createMobileAppearance } from './appearance';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

it.each([
  [false, 'dark'],
  [true, 'unspecified'],
])('with followsSystem %s sets the color scheme of system views to %s', (followsSystem, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createMobileAppearance().applyAppearance({ colorScheme: 'dark', followsSystem, backgroundColor: '#141315' });

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('keeps the splash screen until revealApp', () => {
  const appearance = createMobileAppearance();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  appearance.revealApp();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
