import type { Point } from '@terrace/layout';
import { useMemo } from 'react';
import type { PointerEvent } from 'react-native';
import { useServices } from '../../../../hooks/useServices';
import { showMenu } from '../../../../store/overlayStore';
import { HEADER_INDEX, requestInputFocus, useLogicStore, type GridPosition } from '../../logicStore';
import { editPosition } from '../editing/cellEditing';
import { useCanEditInCell } from '../editing/useEditsInCell';
import {
  extendSelection,
  getSelection,
  isPositionSelected,
  isSamePosition,
  selectPosition,
  selectRange,
  selectRules,
} from '../selection';
import { createCellMenu, createColumnMenu, createRuleMenu } from '../tableMenus';
import { isPressAfterDrag } from './useGridDrag';

/** In a position, `HEADER_INDEX` stands for the header row, or for the column of rule numbers. */
export interface GridPresses {
  onPointerDown(position: GridPosition, event: PointerEvent): void;
  onPress(position: GridPosition): void;
  onLongPress(position: GridPosition): void;
  onContextMenu(position: GridPosition, windowPoint: Point): void;
}

function isRuleNumber({ ruleIndex, gridIndex }: GridPosition): boolean {
  return gridIndex === HEADER_INDEX && ruleIndex !== HEADER_INDEX;
}

/**
 * A finger edits with a tap, and selects with a long press. A mouse selects when its button goes down, and edits with a
 * click on the active cell, which makes a double click edit too.
 */
export function useGridPresses(editsInCell: boolean): GridPresses {
  const services = useServices();
  const canEditInCell = useCanEditInCell();
  return useMemo(() => {
    let isPressOnActiveCell = false;
    const hasShift = (): boolean => services.keyboard?.getModifiers().hasShift ?? false;

    function showContextMenu(position: GridPosition, windowPoint?: Point): void {
      const anchor = windowPoint && { ...windowPoint, width: 0, height: 0 };
      if (isRuleNumber(position)) {
        if (!isPositionSelected({ ...position, gridIndex: 0 })) {
          selectRules(position.ruleIndex);
        }
        showMenu({ ...createRuleMenu(services), anchor });
        return;
      }
      if (!isPositionSelected(position)) {
        selectRange(position, position);
      }
      showMenu({ ...(position.ruleIndex === HEADER_INDEX ? createColumnMenu : createCellMenu)(services), anchor });
    }

    return {
      onPointerDown(position, { nativeEvent }) {
        // After a touch, `editsInCell` is still false when the mouse button first goes down.
        if (!canEditInCell || nativeEvent.pointerType !== 'mouse' || nativeEvent.button !== 0) {
          isPressOnActiveCell = false;
          return;
        }
        const selection = getSelection();
        isPressOnActiveCell = selection !== undefined && isSamePosition(selection.active, position) && !hasShift();
        if (isRuleNumber(position)) {
          const anchorIndex = hasShift() && selection ? Math.max(0, selection.active.ruleIndex) : position.ruleIndex;
          selectRules(anchorIndex, position.ruleIndex);
        } else if (hasShift()) {
          extendSelection(position);
        } else {
          selectRange(position, position);
        }
      },
      onPress(position) {
        if (isPressAfterDrag()) {
          return;
        }
        const isHeader = position.ruleIndex === HEADER_INDEX;
        const { selection, isEditing } = useLogicStore.getState();
        if (editsInCell && !isHeader && !isPressOnActiveCell) {
          requestInputFocus();
        } else if (isRuleNumber(position)) {
          useLogicStore.setState({ isEditing: false });
          showContextMenu(position);
        } else if (hasShift() && selection && !isEditing && !isHeader) {
          extendSelection(position);
        } else {
          editPosition(position);
        }
      },
      onLongPress(position) {
        if (editsInCell) {
          return;
        }
        services.haptics?.playHaptic('snap');
        if (position.ruleIndex === HEADER_INDEX) {
          showContextMenu(position);
        } else {
          selectPosition(position);
        }
      },
      onContextMenu(position, windowPoint) {
        // A browser also reports a long press as a context menu event.
        if (!useLogicStore.getState().isTouchInput) {
          showContextMenu(position, windowPoint);
        }
      },
    };
  }, [canEditInCell, editsInCell, services]);
}
