import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BAR_MAX_FONT_SCALE, useTheme } from '../../../theme';

interface HitPolicyBadgeProps {
  readonly text: string;
  readonly size: number;
  readonly isFilled?: boolean;
}

export function HitPolicyBadge({ text, size, isFilled = true }: HitPolicyBadgeProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isFilled ? colors.primary : colors.surface;
  const shape = { minWidth: size, minHeight: size, borderRadius: size * 0.3, backgroundColor };
  return (
    <View style={[shape, { alignItems: 'center', justifyContent: 'center' }]}>
      <AppText
        variant={size > 30 ? 'bodyStrong' : 'captionStrong'}
        color={isFilled ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}
