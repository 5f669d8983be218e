import { resolveSelection, type DmnElement, type ResolvedSelection, type Shape } from '@terrace/dmn';
import { useDocumentStore, type DocumentState } from '../../store/documentStore';

const EMPTY_SELECTION: ResolvedSelection = { shapes: [], edges: [], elements: [], connections: [] };

// Every command and panel asks after each store change, so the answer is computed once per state.
const selectionsByState = new WeakMap<DocumentState, ResolvedSelection>();

export function selectResolvedSelection(state: DocumentState): ResolvedSelection {
  const { document, diagramIndex, selection: keys } = state;
  if (document === null || keys.length === 0) {
    return EMPTY_SELECTION;
  }
  const selection = selectionsByState.get(state) ?? resolveSelection(document, { diagramIndex, keys });
  selectionsByState.set(state, selection);
  return selection;
}

export function getResolvedSelection(): ResolvedSelection {
  return selectResolvedSelection(useDocumentStore.getState());
}

export function countSelectedItems({ elements, connections }: ResolvedSelection): number {
  return elements.length + connections.length;
}

/** Returns the selected element, unless anything else is selected too. */
export function findSoleElement(selection = getResolvedSelection()): DmnElement | undefined {
  return countSelectedItems(selection) === 1 ? selection.elements[0] : undefined;
}

/** Returns the selected shape, unless anything else is selected too. */
export function findSoleShape(selection = getResolvedSelection()): Shape | undefined {
  return countSelectedItems(selection) === 1 && selection.shapes.length === 1 ? selection.shapes[0] : undefined;
}
