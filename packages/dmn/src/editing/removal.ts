import { removeElements, type NodeKey } from '@terrace/xml';

import type { DiagramEdit } from '../diagram/diagramEdit';
import { listAttachedEdges } from '../diagram/edgeRouting';
import type { DmnDocument } from '../document/DmnDocument';

/** Removes shapes, and the edges that end on them, from the edited diagram. The model is unchanged. */
export function removeShapeNodes(
  { document, diagram, source }: DiagramEdit,
  shapeKeys: readonly NodeKey[],
): DmnDocument {
  const shapeNodeKeys = shapeKeys.flatMap((key) => source.shapes.get(key)?.node?.key ?? []);
  const edgeNodeKeys = listAttachedEdges(diagram, shapeKeys).flatMap(
    ({ key }) => source.edges.get(key)?.node?.key ?? [],
  );
  return removeElements(document, shapeNodeKeys.concat(edgeNodeKeys));
}
