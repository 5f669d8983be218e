import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_PT, useTheme, type ColorToken } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorToken; fill?: ColorToken; border?: ColorToken }> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'text', fill: 'surface', border: 'divider' },
  text: { content: 'primary' },
  destructive: { content: 'error', fill: 'surface', border: 'divider' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  /** For a screen's main actions. */
  readonly isLarge?: boolean;
}

export function Button({ variant = 'primary', icon, isLarge, style, ...props }: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        isLarge && styles.large,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={content} size={isLarge ? 22 : 20} />}
      <AppText variant={isLarge ? 'headline' : 'bodyStrong'} color={content} style={styles.label}>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_PT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  large: { minHeight: 52, borderRadius: RADIUS.card },
  label: { flexShrink: 1, textAlign: 'center' },
});
