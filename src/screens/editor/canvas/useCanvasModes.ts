import { useEffect } from 'react';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useScreenKeyPresses } from '../../../hooks/useScreenKeyPresses';
import { useRouteStore } from '../../../navigation/navigation';
import { useDocumentStore, type DocumentState } from '../../../store/documentStore';
import { leaveMode, selectIsIdle, useCanvasStore } from './canvasStore';
import { findOpenDiagram } from './openDiagram';
import { setHoveredKey } from './previewStore';

/** Ends each mode whose subject an edit, an undo or a change of the selection has taken away. */
function endOutdatedModes(state: DocumentState, previousState: DocumentState): void {
  const hasNewDocument = state.document !== previousState.document;
  const hasNewSelection = state.selection !== previousState.selection;
  if (!hasNewDocument && !hasNewSelection) return;
  const { connectionSourceKey, renamingKey, isMultiSelecting } = useCanvasStore.getState();
  const shapesByKey = findOpenDiagram()?.diagram.shapesByKey;
  const isCurrent = (key: typeof renamingKey): boolean =>
    key !== null && (shapesByKey?.has(key) ?? false) && (!hasNewSelection || state.selection.includes(key));
  useCanvasStore.setState({
    connectionSourceKey: isCurrent(connectionSourceKey) ? connectionSourceKey : null,
    renamingKey: isCurrent(renamingKey) ? renamingKey : null,
    isMultiSelecting: isMultiSelecting && !(hasNewSelection && state.selection.length === 0),
    refusal: null,
  });
  setHoveredKey(null);
}

/** Lets Escape and Android's back action leave a tool or a mode, and keeps the modes in step with the document. */
export function useCanvasModes(): void {
  const isIdle = useCanvasStore(selectIsIdle);
  const isInFront = useRouteStore(({ routeName }) => routeName === 'Editor');

  useBackHandler(isInFront && !isIdle, leaveMode);

  useScreenKeyPresses('Editor', ({ key, focusTarget }) => {
    if (key !== 'Escape' || isIdle || focusTarget === 'textField') return false;
    leaveMode();
    return true;
  });

  useEffect(() => {
    const unsubscribe = useDocumentStore.subscribe(endOutdatedModes);
    return () => {
      unsubscribe();
      useCanvasStore.setState(useCanvasStore.getInitialState());
    };
  }, []);
}
