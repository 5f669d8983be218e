import { getDiagram, type Diagram, type DmnDocument, type NodeKey } from '@terrace/dmn';
import { getBoundingBox, type Bounds } from '@terrace/layout';
import { useDocumentStore } from '../../../store/documentStore';

export interface OpenDiagram {
  readonly document: DmnDocument;
  readonly diagramIndex: number;
  readonly diagram: Diagram;
  readonly selection: readonly NodeKey[];
}

/** Returns what the canvas shows, or undefined while no document is open. */
export function findOpenDiagram(): OpenDiagram | undefined {
  const { document, diagramIndex, selection } = useDocumentStore.getState();
  if (document === null) return undefined;
  return { document, diagramIndex, diagram: getDiagram(document, diagramIndex), selection };
}

export function hasShapes(): boolean {
  return (findOpenDiagram()?.diagram.shapes.length ?? 0) > 0;
}

/** Returns the bounds around the shapes and edges of `keys`, or undefined if `diagram` shows none of them. */
export function findKeyBounds(diagram: Diagram, keys: readonly NodeKey[]): Bounds | undefined {
  const parts = keys.flatMap((key) => {
    const shape = diagram.shapesByKey.get(key);
    return shape ? [shape.bounds] : (diagram.edgesByKey.get(key)?.waypoints ?? []);
  });
  return parts.length > 0 ? getBoundingBox(parts) : undefined;
}

export function getGeometryBounds({ shapes, edges }: Pick<Diagram, 'shapes' | 'edges'>): Bounds {
  return getBoundingBox([...shapes.map((shape) => shape.bounds), ...edges.flatMap((edge) => edge.waypoints)]);
}
