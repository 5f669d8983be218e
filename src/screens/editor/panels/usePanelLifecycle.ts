import { useEffect, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useRouteStore } from '../../../navigation/navigation';
import { setSelection, useDocumentStore } from '../../../store/documentStore';
import { useCanvasStore } from '../canvas/canvasStore';
import { closeSheet, resetPanels, selectOpenSheet, setPanelLayout, usePanelStore } from './panelStore';

/** Below this window width, two panes would leave the canvas less than 500 pt. */
const TWO_PANES_MIN_WIDTH_PT = 1010;

/** Fits the panels to the window, and closes a phone's sheet when the user turns to the canvas or goes back. */
export function usePanelLifecycle(): void {
  const isWide = useIsWideLayout();
  const hasTwoPanes = useWindowDimensions().width >= TWO_PANES_MIN_WIDTH_PT;
  const isFocused = useRouteStore((state) => state.routeName === 'Editor');
  const hasSheet = usePanelStore((state) => selectOpenSheet(state) !== undefined);
  const hasSelection = useDocumentStore((state) => state.selection.length > 0);

  useLayoutEffect(() => {
    setPanelLayout(isWide ? (hasTwoPanes ? 'twoPanes' : 'onePane') : 'sheets');
  }, [isWide, hasTwoPanes]);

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
