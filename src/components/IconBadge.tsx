import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorToken } from '../theme';
import { Icon, type IconName } from './Icon';

export type Tone = 'primary' | 'info' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { readonly content: ColorToken; readonly fill: ColorToken }> = {
  primary: { content: 'primary', fill: 'primaryContainer' },
  info: { content: 'selection', fill: 'selectionContainer' },
  warning: { content: 'warning', fill: 'warningContainer' },
  error: { content: 'error', fill: 'errorContainer' },
};

interface IconBadgeProps {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly size?: number;
}

/** An icon on a tinted, rounded square. */
export function IconBadge({ icon, tone = 'primary', size = 40 }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill } = TONE_COLORS[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[fill] };
  return (
    <View style={[shape, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={icon} color={content} size={size / 2} />
    </View>
  );
}
