import {
  getAlignmentOffsets,
  getDistributionOffsets,
  roundPoint,
  type Alignment,
  type Axis,
  type Bounds,
  type Point,
} from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import { listCarriedShapes } from '../diagram/containment';
import { addFollowingEdges } from '../diagram/edgeRouting';
import { translateShape } from '../diagram/placement';
import { getDiagram, lookUpKeys } from '../diagram/queries';
import type { Shape } from '../diagram/types';
import type { DmnDocument } from '../document/DmnDocument';
import { applyGeometryChange } from '../editing/geometryChange';
import type { ShapeSelection } from './moveShapes';

/** A selected shape inside a selected container moves with the container instead of being arranged. */
function arrangeShapes(
  document: DmnDocument,
  { diagramIndex, shapeKeys }: ShapeSelection,
  getOffsets: (bounds: readonly Bounds[]) => readonly Point[],
): DmnDocument {
  const diagram = getDiagram(document, diagramIndex);
  const selectedShapes = lookUpKeys(diagram.shapesByKey, shapeKeys);
  const carriedShapes = new Set(listCarriedShapes(document, diagram, selectedShapes));
  const arrangedShapes = selectedShapes.filter((shape) => !carriedShapes.has(shape));
  const offsets = getOffsets(arrangedShapes.map(({ bounds }) => bounds)).map(roundPoint);
  const movedShapes = new Map<NodeKey, Shape>();
  arrangedShapes.forEach((arrangedShape, index) => {
    const offset = offsets[index];
    if (!offset || (offset.x === 0 && offset.y === 0)) return;
    for (const shape of [arrangedShape, ...listCarriedShapes(document, diagram, [arrangedShape])]) {
      movedShapes.set(shape.key, translateShape(shape, offset));
    }
  });
  const change = addFollowingEdges(diagram, { shapes: Array.from(movedShapes.values()), edges: [] });
  return applyGeometryChange(document, diagramIndex, change);
}

export function alignShapes(
  document: DmnDocument,
  parameters: ShapeSelection & { readonly alignment: Alignment },
): DmnDocument {
  return arrangeShapes(document, parameters, (bounds) => getAlignmentOffsets(bounds, parameters.alignment));
}

/** Makes the gaps between the shapes equal. The first and the last shape stay. */
export function distributeShapes(
  document: DmnDocument,
  parameters: ShapeSelection & { readonly axis: Axis },
): DmnDocument {
  return arrangeShapes(document, parameters, (bounds) => getDistributionOffsets(bounds, parameters.axis));
}
