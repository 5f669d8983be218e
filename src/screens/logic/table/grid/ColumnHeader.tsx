import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { createThemedStyles, SPACING, useTheme } from '../../../../theme';
import { HEADER_INDEX } from '../../logicStore';
import { CELL_PADDING_PT } from './cellMetrics';
import { HEADER_FILLS, useCellStyles } from './cellStyles';
import type { LayoutColumn } from './gridLayout';
import type { GridPresses } from './useGridPresses';

const BAND_LABELS = {
  input: 'inputs',
  output: 'outputs',
  annotation: 'annotations',
  description: 'annotations',
} as const;

/** The title of a column, above its expression and type. */
export function ColumnTitle({ column }: { readonly column: LayoutColumn }): ReactNode {
  const details = column.details === '' ? [] : column.details.split('\n');
  const color = column.isExtra ? 'error' : column.isUnnamed ? 'textSecondary' : 'text';
  return (
    <>
      <AppText variant="captionStrong" color={color} numberOfLines={details.length < 2 ? 2 : 1}>
        {column.name}
      </AppText>
      {details.map((detail, index) => (
        <AppText key={index} variant="codeTiny" color="textSecondary" numberOfLines={1}>
          {detail}
        </AppText>
      ))}
    </>
  );
}

interface ColumnHeaderProps {
  readonly bandHeight: number;
  readonly column: LayoutColumn;
  readonly isSelected: boolean;
  readonly presses: GridPresses;
  readonly t: TFunction;
}

export const ColumnHeader = memo(function ColumnHeader(props: ColumnHeaderProps): ReactNode {
  const { bandHeight, column, isSelected, presses, t } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const cellStyles = useCellStyles();
  const { gridIndex, kind } = column;
  const position = { ruleIndex: HEADER_INDEX, gridIndex };
  const backgroundColor = colors[column.isExtra ? 'errorContainer' : HEADER_FILLS[kind]];
  return (
    <Touchable
      role="columnheader"
      tabIndex={-1}
      label={t('logic.grid.header', { column: column.name })}
      onPress={() => presses.onPress(position)}
      onLongPress={() => presses.onLongPress(position)}
      style={[styles.header, { left: column.x, width: column.width, backgroundColor }]}
    >
      <View style={[styles.band, { height: bandHeight }]}>
        {column.isFirstOfKind && (
          <AppText variant="label" color="textSecondary" numberOfLines={1} style={styles.bandLabel}>
            {t(`export.document.${BAND_LABELS[kind]}`)}
          </AppText>
        )}
        {column.isMovable && <Icon name="drag-horizontal" size={16} color="outline" />}
      </View>
      <View style={[cellStyles.cell, styles.title]}>
        <ColumnTitle column={column} />
      </View>
      {column.hasDoubleBorder && <View style={cellStyles.doubleBorder} />}
      {isSelected && <View style={[StyleSheet.absoluteFill, cellStyles.selectionBorder]} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, bottom: 0, userSelect: 'none' },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: CELL_PADDING_PT,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  bandLabel: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.3 },
  title: { flex: 1 },
}));
