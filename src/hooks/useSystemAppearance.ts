import { useLayoutEffect } from 'react';
import { useSettingsStore } from '../store/settingsStore';
import { useTheme } from '../theme';
import { useServices } from './useServices';

/** Gives the theme to what the system draws: the navigation bar, the keyboard, pickers and the window background. */
export function useSystemAppearance(): void {
  const { appearance } = useServices();
  const { isDark, colors } = useTheme();
  const followsSystem = useSettingsStore((state) => state.themePreference === 'system');
  useLayoutEffect(() => {
    const colorScheme = isDark ? 'dark' : 'light';
    appearance?.applyAppearance({ colorScheme, followsSystem, backgroundColor: colors.background });
  }, [appearance, isDark, followsSystem, colors]);
}
