import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TEXT_STYLES, useTextColorStyles, type ColorToken, type TextVariant } from '../theme';

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorToken;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps): ReactNode {
  const colorStyles = useTextColorStyles();
  return <Text {...textProps} style={[styles.base, styles[variant], colorStyles[color], style]} />;
}

// In a webview's row, text is otherwise at least as wide as its longest word.
const styles = StyleSheet.create({ ...TEXT_STYLES, base: { minWidth: 0 } });
