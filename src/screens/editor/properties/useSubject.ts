import type { Connection, DmnElement } from '@terrace/dmn';
import { useShallow } from 'zustand/react/shallow';
import type { DocumentState } from '../../../store/documentStore';
import { countSelectedItems, selectResolvedSelection } from '../selection';
import { useEditorState } from '../useEditorState';

/** What the properties panel describes. */
export type Subject =
  | { readonly type: 'model' }
  | { readonly type: 'element'; readonly element: DmnElement; readonly isOnDiagram: boolean }
  | { readonly type: 'connection'; readonly connection: Connection }
  | { readonly type: 'several'; readonly count: number };

function selectSubject(state: DocumentState): Subject {
  const selection = selectResolvedSelection(state);
  const count = countSelectedItems(selection);
  const [element] = selection.elements;
  const [connection] = selection.connections;
  if (count > 1) {
    return { type: 'several', count };
  }
  if (element) {
    return { type: 'element', element, isOnDiagram: selection.shapes.length > 0 };
  }
  return connection ? { type: 'connection', connection } : { type: 'model' };
}

/** Holds no geometry, so moving the selection does not render the panel. */
export function useSubject(): Subject {
  return useEditorState(useShallow(selectSubject));
}
