import type { DecisionTable } from '@terrace/dmn';
import type { MousePosition } from '@terrace/services';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../../../hooks/useIsWideLayout';
import { useServices } from '../../../../hooks/useServices';
import { createThemedStyles, RADIUS, SPACING } from '../../../../theme';
import { HEADER_INDEX } from '../../logicStore';
import { InCellEditor } from '../editing/InCellEditor';
import { useSelection } from '../selection';
import { GridBody } from './GridBody';
import { GridHeader } from './GridHeader';
import { findPosition, type GridLayout } from './gridLayout';
import { HorizontalScrollBar } from './HorizontalScrollBar';
import { useGridLayout } from './useGridLayout';
import { useGridPresses } from './useGridPresses';
import { useGridScroll, type GridScroll } from './useGridScroll';
import { useMountedColumns } from './useMountedColumns';
import { setViewportHeight, useRevealRequests } from './useRevealRequests';

const CARD_BORDER_WIDTH_PT = 1;
/** The screen's header and the margins of the card. */
const DESKTOP_FRAME_HEIGHT_PT = 108;

interface TableGridProps {
  readonly table: DecisionTable;
  readonly editsInCell: boolean;
  /** False where the keyboard leaves no room for it. */
  readonly showsHeader: boolean;
  /** Keeps the card clear of the toolbar. */
  readonly bottomMargin: number;
  readonly footer: ReactNode;
}

/** The parts that follow the selection, apart from the grid so that a move of the selection renders no rule. */
function SelectionFollower(props: {
  readonly table: DecisionTable;
  readonly layout: GridLayout;
  readonly scroll: GridScroll;
  readonly editsInCell: boolean;
}): ReactNode {
  const { table, layout, scroll, editsInCell } = props;
  const selection = useSelection(table);
  useRevealRequests(layout, scroll);
  return editsInCell && selection && <InCellEditor selection={selection} layout={layout} scroll={scroll} />;
}

/** The table: edge to edge on a phone, and a card in a wide window. */
export function TableGrid({ table, editsInCell, showsHeader, bottomMargin, footer }: TableGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mouse } = useServices();
  const isWide = useIsWideLayout();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The first render is laid out from the window, which saves a second one wherever no scroll bar takes up width.
  const frameWidth = insets.left + insets.right + (isWide ? 2 * (SPACING.xl + CARD_BORDER_WIDTH_PT) : 0);
  const [gridWidth, setGridWidth] = useState(windowSize.width - frameWidth);
  const layout = useGridLayout(table, gridWidth);
  // A finger scrolls ahead of JavaScript, so a touch screen also mounts the height that the headers take.
  const mountedHeight =
    windowSize.height - (editsInCell ? layout.headerHeight + DESKTOP_FRAME_HEIGHT_PT + bottomMargin : 0);
  const scroll = useGridScroll(gridWidth - layout.numberWidth, mountedHeight);
  const columns = useMountedColumns(layout, scroll);
  const presses = useGridPresses(editsInCell);
  const gridRef = useRef<View>(null);

  // A screen that another one covers reports a size of 0.
  function updateGridWidth(width: number): void {
    if (width > 0 && width !== gridWidth) {
      setGridWidth(width);
    }
  }

  function updateViewportHeight(height: number): void {
    if (height > 0) {
      setViewportHeight(layout, scroll, height);
    }
  }

  const showContextMenu = useEffectEvent(({ x, y, windowX, windowY }: MousePosition) => {
    const offset = scroll.getOffset();
    const point = { x: x - layout.numberWidth + offset.x, y: y - layout.headerHeight + offset.y };
    const { ruleIndex, gridIndex } = findPosition(layout, point);
    const isInHeader = y < layout.headerHeight;
    const isInNumbers = x < layout.numberWidth;
    if (point.y < layout.height && !(isInHeader && isInNumbers)) {
      presses.onContextMenu(
        { ruleIndex: isInHeader ? HEADER_INDEX : ruleIndex, gridIndex: isInNumbers ? HEADER_INDEX : gridIndex },
        { x: windowX, y: windowY },
      );
    }
  });
  useEffect(
    () =>
      gridRef.current ? mouse?.subscribeToContextMenu(gridRef.current, (point) => showContextMenu(point)) : undefined,
    [mouse],
  );

  return (
    <View style={isWide ? [styles.wideArea, { marginBottom: SPACING.xl + bottomMargin }] : styles.area}>
      <View
        ref={gridRef}
        role="table"
        aria-label={t('editor.expressionKinds.decisionTable')}
        style={[styles.grid, isWide ? styles.card : styles.area]}
      >
        {showsHeader && (
          <GridHeader table={table} layout={layout} columns={columns} scroll={scroll} presses={presses} />
        )}
        <GridBody
          table={table}
          layout={layout}
          columns={columns}
          scroll={scroll}
          presses={presses}
          mountedHeight={mountedHeight}
          editsInCell={editsInCell}
          footer={footer}
          onViewportLayout={({ nativeEvent }) => updateViewportHeight(nativeEvent.layout.height)}
          onContentLayout={({ nativeEvent }) => updateGridWidth(nativeEvent.layout.width)}
        />
        {editsInCell && layout.width > scroll.viewportWidth && <HorizontalScrollBar layout={layout} scroll={scroll} />}
      </View>
      <SelectionFollower table={table} layout={layout} scroll={scroll} editsInCell={editsInCell} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { flex: 1 },
  wideArea: { flex: 1, margin: SPACING.xl },
  grid: { overflow: 'hidden', backgroundColor: colors.surface },
  card: { flexShrink: 1, borderWidth: CARD_BORDER_WIDTH_PT, borderColor: colors.divider, borderRadius: RADIUS.card },
}));
