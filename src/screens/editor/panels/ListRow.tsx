import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_PT } from '../../../theme';

export interface ListRowProps extends TouchableProps {
  readonly glyph: ReactNode;
  readonly title: string;
  readonly note?: string;
  readonly isSelected?: boolean;
}

/** A row of a panel: a glyph and a name. `children` come at its end. */
export function ListRow({ glyph, title, note, isSelected, style, children, ...props }: ListRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      accessibilityState={{ selected: isSelected }}
      aria-current={isSelected}
      style={[styles.row, isSelected && styles.selected, style]}
    >
      {glyph}
      <View style={styles.texts}>
        <AppText variant={isSelected ? 'bodyStrong' : 'body'} numberOfLines={2}>
          {title}
        </AppText>
        {note !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {note}
          </AppText>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET_PT,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    marginBottom: 1,
    borderRadius: RADIUS.field,
  },
  selected: { backgroundColor: colors.selectionContainer },
  texts: { flex: 1 },
}));
