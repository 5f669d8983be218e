import type { DecisionTable } from '@terrace/dmn';
import type { Bounds } from '@terrace/layout';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createThemedStyles, RADIUS, TOUCH_TARGET_PT } from '../../../../theme';
import { HEADER_INDEX, useLogicStore } from '../../logicStore';
import { selectRange, useSelection, type ResolvedSelection } from '../selection';
import { CellContent } from './CellContent';
import { CELL_PADDING_PT } from './cellMetrics';
import { createBoundsStyle, SELECTION_BORDER_WIDTH_PT } from './cellStyles';
import { createRangeDrag } from './drags';
import { getCellBounds, type GridLayout } from './gridLayout';
import { useGridDrag } from './useGridDrag';
import type { GridScroll } from './useGridScroll';

const HANDLE_DIAMETER_PT = 16;
const DROP_LINE_WIDTH_PT = 4;

interface LayerProps {
  readonly table: DecisionTable;
  readonly layout: GridLayout;
}

function useCellSelection(table: DecisionTable): ResolvedSelection | undefined {
  const selection = useSelection(table);
  return selection?.active.ruleIndex === HEADER_INDEX ? undefined : selection;
}

/** The tint beneath the selected cells, or beneath their rule numbers. */
export function SelectionFill({ table, layout, isInNumbers }: LayerProps & { isInNumbers?: boolean }): ReactNode {
  const styles = useStyles();
  const selection = useCellSelection(table);
  if (selection === undefined) {
    return null;
  }
  const bounds = getCellBounds(layout, selection.topLeft, selection.bottomRight);
  return (
    <View
      style={[styles.fill, createBoundsStyle(isInNumbers ? { ...bounds, x: 0, width: layout.numberWidth } : bounds)]}
    />
  );
}

/** The outline of the selected cells. In the edited cell, it shows the text as it is typed. */
export function SelectionFrame({ table, layout }: LayerProps): ReactNode {
  const styles = useStyles();
  const selection = useCellSelection(table);
  const draftText = useLogicStore((state) => state.draftText);
  const column = selection && layout.columns[selection.active.gridIndex];
  if (selection === undefined || column === undefined) {
    return null;
  }
  const bounds = getCellBounds(layout, selection.topLeft, selection.bottomRight);
  // The row grows only when the text is committed, so until then the text may use its padding.
  const draftLineCount = Math.floor((bounds.height - 2 * SELECTION_BORDER_WIDTH_PT) / layout.lineHeight);
  return (
    <View testID="selection-frame" style={[styles.frame, draftText !== null && styles.fill, createBoundsStyle(bounds)]}>
      {draftText !== null && <CellContent text={draftText} column={column} numberOfLines={draftLineCount} />}
    </View>
  );
}

/** The dot at the corner of the selection, which a finger drags to select a range. */
export function SelectionHandle({ table, layout, scroll }: LayerProps & { readonly scroll: GridScroll }): ReactNode {
  const styles = useStyles();
  const selection = useCellSelection(table);
  const isHidden = useLogicStore((state) => state.isEditing || state.reorderPreview !== null);
  const bounds = selection && getCellBounds(layout, selection.topLeft, selection.bottomRight);
  // At the edges of the table, the dot moves inward so that it is not clipped.
  const x = bounds ? Math.min(bounds.x + bounds.width, layout.width - HANDLE_DIAMETER_PT / 2) : 0;
  const y = bounds ? Math.min(bounds.y + bounds.height, layout.height - HANDLE_DIAMETER_PT / 2) : 0;
  const gesture = useGridDrag(scroll, () => {
    if (selection) {
      selectRange(selection.topLeft, selection.bottomRight);
    }
    return createRangeDrag(layout, { x: x - HANDLE_DIAMETER_PT, y: y - HANDLE_DIAMETER_PT });
  });
  if (bounds === undefined || isHidden) {
    return null;
  }
  const left = Math.min(x - TOUCH_TARGET_PT / 2, layout.width - TOUCH_TARGET_PT);
  const top = Math.min(y - TOUCH_TARGET_PT / 2, layout.height - TOUCH_TARGET_PT);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID="selection-handle" style={[styles.handle, { left, top }]}>
        <View
          style={[styles.dot, { left: x - left - HANDLE_DIAMETER_PT / 2, top: y - top - HANDLE_DIAMETER_PT / 2 }]}
        />
      </View>
    </GestureDetector>
  );
}

/** Dims the dragged rule or column, and draws a line where it will be dropped. */
export function ReorderIndicator({ layout }: { readonly layout: GridLayout }): ReactNode {
  const styles = useStyles();
  const preview = useLogicStore((state) => state.reorderPreview);
  if (preview === null) {
    return null;
  }
  const { subject, fromIndex, toIndex } = preview;
  const getBounds = (index: number): Bounds => {
    const position = { ruleIndex: index, gridIndex: index };
    const bounds = getCellBounds(layout, position, position);
    return subject === 'rule' ? { ...bounds, x: 0, width: layout.width } : { ...bounds, y: 0, height: layout.height };
  };
  const target = getBounds(toIndex);
  const isAfter = toIndex > fromIndex;
  const line =
    subject === 'rule'
      ? { ...target, y: target.y + (isAfter ? target.height - DROP_LINE_WIDTH_PT : 0), height: DROP_LINE_WIDTH_PT }
      : { ...target, x: target.x + (isAfter ? target.width - DROP_LINE_WIDTH_PT : 0), width: DROP_LINE_WIDTH_PT };
  return (
    <>
      <View style={[styles.fill, styles.dragged, createBoundsStyle(getBounds(fromIndex))]} />
      {toIndex !== fromIndex && <View style={[styles.dropLine, createBoundsStyle(line)]} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { position: 'absolute', pointerEvents: 'none', backgroundColor: colors.selectionContainer },
  frame: {
    position: 'absolute',
    pointerEvents: 'none',
    justifyContent: 'center',
    paddingHorizontal: CELL_PADDING_PT - SELECTION_BORDER_WIDTH_PT,
    borderWidth: SELECTION_BORDER_WIDTH_PT,
    borderColor: colors.selection,
  },
  handle: { position: 'absolute', width: TOUCH_TARGET_PT, height: TOUCH_TARGET_PT },
  dot: {
    width: HANDLE_DIAMETER_PT,
    height: HANDLE_DIAMETER_PT,
    borderRadius: RADIUS.pill,
    borderWidth: SELECTION_BORDER_WIDTH_PT,
    borderColor: colors.surface,
    backgroundColor: colors.selection,
  },
  dragged: { opacity: 0.6 },
  dropLine: { position: 'absolute', pointerEvents: 'none', backgroundColor: colors.primary },
}));
