import { useEffect } from 'react';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useRouteStore } from '../../../navigation/navigation';
import { setSelection, useDocumentStore } from '../../../store/documentStore';
import { useCanvasStore } from '../canvas/canvasStore';
import { closeSheet, resetPanels, selectOpenSheet, usePanelStore } from './panelStore';

/** Closes a phone's sheet when the user turns to the canvas or goes back. */
export function usePanelLifecycle(): void {
  const isFocused = useRouteStore((state) => state.routeName === 'Editor');
  const hasSheet = usePanelStore((state) => selectOpenSheet(state) !== undefined);
  const hasSelection = useDocumentStore((state) => state.selection.length > 0);

  useEffect(() => {
    const unsubscribeFromSelection = useDocumentStore.subscribe(({ selection }, previousState) => {
      if (selection.length === 0 && previousState.selection.length > 0) {
        closeSheet();
      }
    });
    const unsubscribeFromRenaming = useCanvasStore.subscribe(({ renamingKey }) => {
      if (renamingKey !== null) {
        closeSheet();
      }
    });
    return () => {
      unsubscribeFromSelection();
      unsubscribeFromRenaming();
      resetPanels();
    };
  }, []);

  useBackHandler(isFocused && (hasSheet || hasSelection), () => (hasSheet ? closeSheet() : setSelection([])));
}
