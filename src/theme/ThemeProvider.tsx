import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSettingsStore } from '../store/settingsStore';
import { createPaperTheme } from './libraryThemes';
import { ThemeContext, THEMES } from './theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themePreference = useSettingsStore((state) => state.themePreference);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'terracotta';
  const theme = THEMES[themePreference === 'system' ? systemThemeName : themePreference];
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
