import type { Bounds } from '@terrace/layout';
import { useRef, useState, type ReactNode } from 'react';
import { Pressable, View, type AccessibilityActionInfo } from 'react-native';
import { createThemedStyles } from '../../../../theme';
import { HEADER_INDEX, type GridPosition } from '../../logicStore';
import { createBoundsStyle } from './cellStyles';
import { findPosition, getCellBounds, type GridLayout } from './gridLayout';
import type { GridPresses } from './useGridPresses';

/** A finger that is lifted farther than this from where it went down has swiped. */
const MAX_TAP_DISTANCE_PT = 24;

/** TalkBack activates a cell through this action, because the cell has no press handler of its own. */
export const ACTIVATE_ACTIONS: AccessibilityActionInfo[] = [{ name: 'activate' }];

interface PagePoint {
  readonly pageX: number;
  readonly pageY: number;
}

interface PressAreaProps {
  readonly layout: GridLayout;
  readonly presses: GridPresses;
  /** True for the column of rule numbers, and false for the cells. */
  readonly isInNumbers: boolean;
  readonly children: ReactNode;
}

/** One press handler for all the cells, or all the rule numbers. The layout tells which of them was pressed. */
export function PressArea({ layout, presses, isInNumbers, children }: PressAreaProps): ReactNode {
  const styles = useStyles();
  const viewRef = useRef<View>(null);
  const startPointRef = useRef<PagePoint>(undefined);
  const [pressedBounds, setPressedBounds] = useState<Bounds>();

  function findPressedPosition({ pageX, pageY }: PagePoint): GridPosition {
    const origin = viewRef.current?.getBoundingClientRect() ?? { x: 0, y: 0 };
    const position = findPosition(layout, { x: pageX - origin.x, y: pageY - origin.y });
    return isInNumbers ? { ...position, gridIndex: HEADER_INDEX } : position;
  }

  function startPress({ pageX, pageY }: PagePoint): void {
    startPointRef.current = { pageX, pageY };
    const position = findPressedPosition({ pageX, pageY });
    const bounds = getCellBounds(layout, position, position);
    setPressedBounds(isInNumbers ? { ...bounds, width: layout.numberWidth } : bounds);
  }

  function completePress(point: PagePoint): void {
    const startPoint = startPointRef.current ?? point;
    startPointRef.current = undefined;
    if (Math.hypot(point.pageX - startPoint.pageX, point.pageY - startPoint.pageY) <= MAX_TAP_DISTANCE_PT) {
      presses.onPress(findPressedPosition(startPoint));
    }
  }

  return (
    <Pressable
      ref={viewRef}
      role={isInNumbers ? 'row' : 'rowgroup'}
      accessible={false}
      tabIndex={-1}
      onPointerDown={(event) => presses.onPointerDown(findPressedPosition(event.nativeEvent), event)}
      onPressIn={({ nativeEvent }) => startPress(nativeEvent)}
      onPressOut={() => setPressedBounds(undefined)}
      onPress={({ nativeEvent }) => completePress(nativeEvent)}
      onLongPress={isInNumbers ? undefined : ({ nativeEvent }) => presses.onLongPress(findPressedPosition(nativeEvent))}
      style={styles.area}
    >
      {children}
      {pressedBounds && <View style={[styles.highlight, createBoundsStyle(pressedBounds)]} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { flex: 1, outlineStyle: 'solid', outlineWidth: 0, userSelect: 'none', cursor: 'auto' },
  highlight: { position: 'absolute', pointerEvents: 'none', backgroundColor: colors.hover },
}));
