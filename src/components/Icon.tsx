import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTextColorStyles, type ColorToken } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT_ASSETS = MaterialCommunityIcons.font;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorToken;
}

/**
 * Decorative: the control or text beside it carries the accessible name. The font is loaded at start-up, so the glyph
 * is drawn without the icon set's own component, which checks that for every icon.
 */
export function Icon({ name, size, color = 'text' }: IconProps): ReactNode {
  const colorStyles = useTextColorStyles();
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.icon, colorStyles[color], size !== undefined && { fontSize: size }]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: MaterialCommunityIcons.getFontFamily(), fontSize: 22 } });
