import type { Bounds } from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import { getDiagram, getShape } from '../diagram/queries';
import type { GeometryChange } from '../diagram/types';
import type { DmnDocument } from '../document/DmnDocument';
import { applyGeometryChange } from '../editing/geometryChange';

const MIN_COMPARTMENT_HEIGHT_PT = 20;

interface MoveDividerParameters {
  readonly diagramIndex: number;
  readonly shapeKey: NodeKey;
  readonly dividerY: number;
}

export function clampDivider({ y, height }: Bounds, dividerY: number): number {
  const margin = Math.min(MIN_COMPARTMENT_HEIGHT_PT, height / 2);
  return Math.min(Math.max(dividerY, y + margin), y + height - margin);
}

export function previewDivider(
  document: DmnDocument,
  { diagramIndex, shapeKey, dividerY }: MoveDividerParameters,
): GeometryChange {
  const shape = getShape(getDiagram(document, diagramIndex), shapeKey);
  if (shape.dividerY === undefined) throw new RangeError(`shapeKey ${shapeKey} is not an expanded decision service`);
  const offset = Math.round(dividerY - shape.dividerY);
  const movedShape = offset === 0 ? shape : { ...shape, dividerY: clampDivider(shape.bounds, shape.dividerY + offset) };
  return { shapes: [movedShape], edges: [] };
}

/** Moves the divider of a decision service. A member that it passes changes between output and encapsulated. */
export function moveDivider(document: DmnDocument, parameters: MoveDividerParameters): DmnDocument {
  return applyGeometryChange(document, parameters.diagramIndex, previewDivider(document, parameters));
}
