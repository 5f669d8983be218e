import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme';

/** The root of a screen. It pads the top and side safe areas; content pads the bottom one, so it can scroll beneath. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
}));
