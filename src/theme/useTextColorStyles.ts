import type { TextStyle } from 'react-native';
import { createThemedStyles } from './theme';

/** One text style per color token, so that a text needs no style object of its own. */
export const useTextColorStyles = createThemedStyles<Record<string, TextStyle>>(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);
