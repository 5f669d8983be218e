import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_PT, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './IconBadge';

/** A button that would leave the message less than this moves below it. */
const MIN_MESSAGE_WIDTH_PT = 136;

interface BannerProps {
  readonly icon: IconName;
  readonly tone?: Tone;
  /** A bold lead-in on the same line as `message`. */
  readonly title?: string;
  readonly message: string;
  readonly style?: StyleProp<ViewStyle>;
  /** A trailing button. */
  readonly children?: ReactNode;
}

export function Banner({ icon, tone = 'info', title, message, style, children }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon} color={content} size={20} />
      <AppText variant="caption" style={styles.message}>
        {title !== undefined && <AppText variant="captionStrong">{title} </AppText>}
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    minHeight: TOUCH_TARGET_PT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_MESSAGE_WIDTH_PT, paddingVertical: SPACING.md },
});
