import type { NodeKey } from '@terrace/xml';

import { addFollowingEdges } from '../diagram/edgeRouting';
import { findFreePosition } from '../diagram/placement';
import { getDiagram, getShape } from '../diagram/queries';
import { isContainerShape } from '../diagram/shapeGeometry';
import type { DmnDocument } from '../document/DmnDocument';
import { applyGeometryChange } from '../editing/geometryChange';
import { fitSizeToName } from '../layout/fitSizeToName';
import { getElement } from '../model/queries';

interface FitShapeToNameParameters {
  readonly diagramIndex: number;
  readonly shapeKey: NodeKey;
}

/** Enlarges a shape until its name fits, moving it down if it would cover another. A generated layout is unchanged. */
export function fitShapeToName(
  document: DmnDocument,
  { diagramIndex, shapeKey }: FitShapeToNameParameters,
): DmnDocument {
  const diagram = getDiagram(document, diagramIndex);
  const shape = getShape(diagram, shapeKey);
  const { width, height } = fitSizeToName(shape.bounds, getElement(document, shape.elementKey).name);
  if (diagram.isGenerated || (width === shape.bounds.width && height === shape.bounds.height)) return document;
  const obstacles = diagram.shapes.filter((other) => other !== shape && !isContainerShape(other));
  const bounds = findFreePosition({ ...shape.bounds, width, height }, obstacles);
  const change = addFollowingEdges(diagram, { shapes: [{ ...shape, bounds }], edges: [] });
  return applyGeometryChange(document, diagramIndex, change);
}
