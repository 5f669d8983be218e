import type { CellKind } from '@terrace/dmn';
import { createThemedStyles, type ColorToken } from '../../../../theme';
import { CELL_PADDING_PT } from './gridLayout';

export const HEADER_FILLS: Record<CellKind, ColorToken> = {
  input: 'inputDataFill',
  output: 'decisionFill',
  annotation: 'surface',
  description: 'surface',
};

export const useCellStyles = createThemedStyles(({ colors }) => ({
  row: { position: 'absolute', flexDirection: 'row' },
  cell: {
    justifyContent: 'center',
    paddingHorizontal: CELL_PADDING_PT,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    outlineStyle: 'solid',
    outlineWidth: 0,
    userSelect: 'none',
    cursor: 'auto',
  },
  pressed: { backgroundColor: colors.hover },
  invalid: { backgroundColor: colors.errorContainer },
  unavailable: { backgroundColor: colors.surfaceVariant },
  doubleBorder: {
    position: 'absolute',
    top: 0,
    bottom: -1,
    right: -1,
    width: 3,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
