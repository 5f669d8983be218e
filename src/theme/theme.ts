import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { THEME_COLORS, type ThemeColors, type ThemeName } from './colors';

export interface Theme {
  readonly name: ThemeName;
  readonly isDark: boolean;
  readonly colors: ThemeColors;
  /** Fill, border and shadow of whatever floats above the content: bars, popovers, dialogs. */
  readonly floatingSurface: ViewStyle;
}

function createTheme(name: ThemeName): Theme {
  const colors = THEME_COLORS[name];
  const floatingSurface = {
    backgroundColor: colors.surface,
    borderColor: colors.floatingBorder,
    borderWidth: 1,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  };
  return { name, isDark: name === 'dark', colors, floatingSurface };
}

export const THEMES: Readonly<Record<ThemeName, Theme>> = {
  terracotta: createTheme('terracotta'),
  light: createTheme('light'),
  dark: createTheme('dark'),
};

export const ThemeContext = createContext<Theme>(THEMES.terracotta);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. Each theme's sheet is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (stylesByTheme[theme.name] ??= StyleSheet.create(buildStyles(theme)));
  };
}
