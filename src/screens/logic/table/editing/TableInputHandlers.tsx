import { useEffect } from 'react';
import { useBackHandler } from '../../../../hooks/useBackHandler';
import { useScreenKeyPresses } from '../../../../hooks/useScreenKeyPresses';
import { useRouteStore } from '../../../../navigation/navigation';
import { useOverlayStore } from '../../../../store/overlayStore';
import { useLogicStore } from '../../logicStore';
import { clearSelection, selectRange } from '../selection';
import { isEditingCell, stopEditing } from './cellEditing';
import { handleGridKey } from './gridKeys';

const FIRST_CELL = { ruleIndex: 0, gridIndex: 0 };

/** Connects the table to keys, Android's back action and overlays. A component, so that its state renders no grid. */
export function TableInputHandlers({ editsInCell }: { readonly editsInCell: boolean }): null {
  const hasSelection = useLogicStore((state) => state.selection !== null);
  const isInFront = useRouteStore((state) => state.routeName === 'Logic');
  const isCovered = useOverlayStore((state) => state.modalCount > 0);

  useBackHandler(hasSelection && isInFront && !editsInCell, clearSelection);
  useScreenKeyPresses('Logic', (keyPress) => !isEditingCell() && handleGridKey(keyPress));
  useEffect(() => useLogicStore.setState({ editsInCell }), [editsInCell]);

  // With a keyboard there is always an active cell, which typing goes to.
  useEffect(() => {
    if (editsInCell && useLogicStore.getState().selection === null) {
      selectRange(FIRST_CELL, FIRST_CELL);
    }
  }, [editsInCell, hasSelection]);

  useEffect(() => {
    if (isCovered || !isInFront) {
      stopEditing();
    }
  }, [isCovered, isInFront]);

  return null;
}
