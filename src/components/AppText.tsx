import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TEXT_STYLES, useTheme, type ColorToken, type TextVariant } from '../theme';

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorToken;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return <Text {...textProps} style={[styles[variant], { color: colors[color] }, style]} />;
}

const styles = StyleSheet.create(TEXT_STYLES);
