import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useSettingsStore } from '../store/settingsStore';
import { ThemeContext, THEMES } from './theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themePreference = useSettingsStore((state) => state.themePreference);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'terracotta';
  const theme = THEMES[themePreference === 'system' ? systemThemeName : themePreference];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
