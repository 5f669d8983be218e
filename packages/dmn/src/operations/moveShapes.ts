import { roundPoint, type Point } from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import { listCarriedShapes } from '../diagram/containment';
import { addFollowingEdges } from '../diagram/edgeRouting';
import { translateShape } from '../diagram/placement';
import { sortInPaintingOrder } from '../diagram/projectShapes';
import { getDiagram, lookUpKeys } from '../diagram/queries';
import type { GeometryChange } from '../diagram/types';
import type { DmnDocument } from '../document/DmnDocument';
import { applyGeometryChange } from '../editing/geometryChange';

export interface ShapeSelection {
  readonly diagramIndex: number;
  /** Keys that are not shapes of the diagram are ignored. */
  readonly shapeKeys: readonly NodeKey[];
}

interface MoveShapesParameters extends ShapeSelection {
  /** Rounded to whole points. */
  readonly delta: Point;
}

/**
 * Returns the function that gives the moved shapes, with the contents of groups and decision services, and their edges
 * for a `delta`. Create it once per drag; each call costs in proportion to what moves.
 */
export function createMovePreview(
  document: DmnDocument,
  { diagramIndex, shapeKeys }: ShapeSelection,
): (delta: Point) => GeometryChange {
  const diagram = getDiagram(document, diagramIndex);
  const selectedShapes = lookUpKeys(diagram.shapesByKey, shapeKeys);
  const movingShapes = sortInPaintingOrder(
    Array.from(new Set(selectedShapes.concat(listCarriedShapes(document, diagram, selectedShapes)))),
  );
  return (delta) => {
    const offset = roundPoint(delta);
    return addFollowingEdges(diagram, {
      shapes: movingShapes.map((shape) => translateShape(shape, offset)),
      edges: [],
    });
  };
}

/** Moves shapes. A decision that is dropped into or dragged out of a decision service changes its membership. */
export function moveShapes(document: DmnDocument, parameters: MoveShapesParameters): DmnDocument {
  return applyGeometryChange(
    document,
    parameters.diagramIndex,
    createMovePreview(document, parameters)(parameters.delta),
  );
}
