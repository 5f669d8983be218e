import { useFonts } from 'expo-font';
import { ICON_FONT_ASSETS } from '../components/Icon';
import { FONT_ASSETS } from '../theme';

/** Loads what the first screen needs, and returns true once it can be shown. */
export function useAppStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  return areFontsLoaded || fontError !== null;
}
