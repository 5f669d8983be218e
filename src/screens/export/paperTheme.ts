import { THEME_COLORS, THEMES, type Theme, type ThemeName } from '../../theme';

function createWhitePaperTheme(name: ThemeName): Theme {
  return { ...THEMES[name], colors: { ...THEME_COLORS[name], surface: THEME_COLORS.light.surface } };
}

const TERRACOTTA_PAPER = createWhitePaperTheme('terracotta');

/** The colors of an export in each theme of the app. `surface` is the paper, which is always white. */
export const PAPER_THEMES: Readonly<Record<ThemeName, Theme>> = {
  terracotta: TERRACOTTA_PAPER,
  light: createWhitePaperTheme('light'),
  dark: TERRACOTTA_PAPER,
};
