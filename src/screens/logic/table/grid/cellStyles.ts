import type { CellKind } from '@terrace/dmn';
import type { Bounds } from '@terrace/layout';
import type { ViewStyle } from 'react-native';
import { createThemedStyles, type ColorToken } from '../../../../theme';
import { CELL_PADDING_PT } from './cellMetrics';

const CELL_BORDER_WIDTH_PT = 1;
export const SELECTION_BORDER_WIDTH_PT = 2;

export const HEADER_FILLS: Record<CellKind, ColorToken> = {
  input: 'inputDataFill',
  output: 'decisionFill',
  annotation: 'surface',
  description: 'surface',
};

export function createBoundsStyle({ x, y, width, height }: Bounds): ViewStyle {
  return { left: x, top: y, width, height };
}

export const useCellStyles = createThemedStyles(({ colors }) => {
  const borders = {
    borderRightWidth: CELL_BORDER_WIDTH_PT,
    borderBottomWidth: CELL_BORDER_WIDTH_PT,
    borderColor: colors.divider,
  };
  return {
    row: { position: 'absolute', flexDirection: 'row' },
    borders,
    cell: { ...borders, justifyContent: 'center', paddingHorizontal: CELL_PADDING_PT },
    invalid: { backgroundColor: colors.errorContainer },
    unavailable: { backgroundColor: colors.surfaceVariant },
    selectionBorder: { borderWidth: SELECTION_BORDER_WIDTH_PT, borderColor: colors.selection },
    doubleBorder: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      right: 0,
      width: 3,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  };
});
