import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_PT, type ColorToken } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

interface OptionRowProps extends Omit<TouchableProps, 'style'> {
  readonly glyph?: ReactNode;
  readonly description?: string;
  readonly labelColor?: ColorToken;
  readonly isCode?: boolean;
  /** Marks the option that is in effect. */
  readonly isChecked?: boolean;
  /** Marks the option that Enter would choose. */
  readonly isHighlighted?: boolean;
}

/** A row of a menu or a picker. `children` come at its end. */
export function OptionRow({
  label,
  glyph,
  description,
  labelColor,
  isCode,
  isChecked,
  isHighlighted,
  children,
  ...touchableProps
}: OptionRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      label={label}
      accessibilityHint={description}
      accessibilityState={{ selected: isChecked }}
      aria-current={isChecked}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      {glyph}
      <View style={styles.texts}>
        <AppText variant={isCode ? 'code' : 'body'} color={labelColor} numberOfLines={3}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {isChecked && <Icon name="check" color="primary" size={20} />}
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_PT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  highlighted: { backgroundColor: colors.primaryContainer },
  // `flex: 1` would give the text no width of its own, from which a popover takes its width.
  texts: { flexGrow: 1, flexShrink: 1 },
}));
