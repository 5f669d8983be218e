import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';
import { FONT_FAMILIES } from './typography';

/** Assigns a token to every Paper color role, so that none keeps its Material default. */
export function createPaperTheme({ colors, isDark }: Theme): MD3Theme {
  const { surface } = colors;
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, letterSpacing: 0 } }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.onPrimaryContainer,
      secondary: colors.selection,
      onSecondary: surface,
      secondaryContainer: colors.selectionContainer,
      onSecondaryContainer: colors.text,
      tertiary: colors.warning,
      onTertiary: surface,
      tertiaryContainer: colors.warningContainer,
      onTertiaryContainer: colors.text,
      error: colors.error,
      onError: surface,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.text,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: colors.text,
      inverseOnSurface: surface,
      inversePrimary: colors.primaryContainer,
      shadow: colors.shadow,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  };
}
