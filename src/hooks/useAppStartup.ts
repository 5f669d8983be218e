import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { ICON_FONT_ASSETS } from '../components/Icon';
import { loadLanguage, loadThemePreference } from '../store/settingsStore';
import { FONT_ASSETS } from '../theme';
import { useServices } from './useServices';

/** Loads what the first screen needs, and returns true once it can be shown. No failure blocks the start. */
export function useAppStartup(): boolean {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);

  useEffect(() => {
    void Promise.allSettled([loadThemePreference(services), loadLanguage(services)]).then(() =>
      setAreSettingsLoaded(true),
    );
    // The user may have chosen another language in the system settings meanwhile.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void loadLanguage(services);
      }
    });
    return () => subscription.remove();
  }, [services]);

  return areSettingsLoaded && (areFontsLoaded || fontError !== null);
}
