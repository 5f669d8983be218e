import type { NodeKey } from '@terrace/dmn';
import { getResolvedSelection } from '../../screens/editor/selection';
import { useDocumentStore } from '../../store/documentStore';

interface SelectedShapes {
  readonly diagramIndex: number;
  readonly shapeKeys: readonly NodeKey[];
}

/** Returns the selected shapes in the form that the diagram operations take. */
export function getSelectedShapes(): SelectedShapes {
  const { diagramIndex } = useDocumentStore.getState();
  return { diagramIndex, shapeKeys: getResolvedSelection().shapes.map((shape) => shape.key) };
}

export function hasSelectedShapes(minCount = 1): boolean {
  return getResolvedSelection().shapes.length >= minCount;
}
