import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';
import type { AppearanceService } from '../appearance';

/** Keeps the splash screen up until `revealApp`, so it must be called before the first render. */
export function createMobileAppearance(): AppearanceService {
  void SplashScreen.preventAutoHideAsync();
  return {
    applyAppearance({ colorScheme, followsSystem, backgroundColor }) {
      // The keyboard, pickers and share sheets take their colors from this scheme.
      Appearance.setColorScheme(followsSystem ? 'unspecified' : colorScheme);
      void setBackgroundColorAsync(backgroundColor);
      // The style names the color of the buttons, not of the bar.
      if (Platform.OS === 'android') NavigationBar.setStyle(colorScheme === 'light' ? 'dark' : 'light');
    },
    revealApp: () => SplashScreen.hide(),
  };
}
