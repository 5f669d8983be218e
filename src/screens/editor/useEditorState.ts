import { useSyncExternalStore } from 'react';
import { useRouteStore } from '../../navigation/navigation';
import { subscribeToStores } from '../../store/createStore';
import { useDocumentStore, type DocumentState } from '../../store/documentStore';

let shownState = useDocumentStore.getState();

function getShownState(): DocumentState {
  const state = useDocumentStore.getState();
  if (useRouteStore.getState().routeName !== 'Logic' || state.openCount !== shownState.openCount) {
    shownState = state;
  }
  return shownState;
}

/**
 * Like `useDocumentStore`, but stands still while the logic screen covers the editor, so that an edit of a cell does
 * not render the canvas and the panes. All of them use it, and so agree on one document.
 */
export function useEditorState<Result>(selectResult: (state: DocumentState) => Result): Result {
  return useSyncExternalStore(subscribeToStores, () => selectResult(getShownState()));
}
