import type { Bounds } from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import { addFollowingEdges } from '../diagram/edgeRouting';
import { getDiagram, getShape } from '../diagram/queries';
import { MIN_SIZES } from '../diagram/shapeGeometry';
import type { GeometryChange, Shape } from '../diagram/types';
import type { DmnDocument } from '../document/DmnDocument';
import { applyGeometryChange } from '../editing/geometryChange';
import { clampDivider } from './moveDivider';

interface ResizeShapeParameters {
  readonly diagramIndex: number;
  readonly shapeKey: NodeKey;
  /** Bounds below the minimum size, negative ones too, are enlarged from the sides that did not move. */
  readonly bounds: Bounds;
}

interface Interval {
  readonly start: number;
  readonly length: number;
}

/** Moves each end by whole points. A shape that is already below `minimumLength` may keep its length. */
function resizeInterval(previous: Interval, requested: Interval, minimumLength: number): Interval {
  const startOffset = Math.round(requested.start - previous.start);
  const endOffset = Math.round(requested.start + requested.length - previous.start - previous.length);
  const requestedLength = previous.length + endOffset - startOffset;
  const length = Math.max(requestedLength, Math.min(minimumLength, previous.length));
  const isStartDragged = startOffset !== 0 && endOffset === 0;
  return { start: previous.start + startOffset - (isStartDragged ? length - requestedLength : 0), length };
}

function resizeBounds({ kind, bounds: previous }: Shape, { x, y, width, height }: Bounds): Bounds {
  const minimumSize = MIN_SIZES[kind];
  const horizontal = resizeInterval(
    { start: previous.x, length: previous.width },
    { start: x, length: width },
    minimumSize.width,
  );
  const vertical = resizeInterval(
    { start: previous.y, length: previous.height },
    { start: y, length: height },
    minimumSize.height,
  );
  return { x: horizontal.start, y: vertical.start, width: horizontal.length, height: vertical.length };
}

export function previewResize(document: DmnDocument, parameters: ResizeShapeParameters): GeometryChange {
  const diagram = getDiagram(document, parameters.diagramIndex);
  const shape = getShape(diagram, parameters.shapeKey);
  const bounds = resizeBounds(shape, parameters.bounds);
  const keepsRows = bounds.y === shape.bounds.y && bounds.height === shape.bounds.height;
  const dividerY = shape.dividerY === undefined || keepsRows ? shape.dividerY : clampDivider(bounds, shape.dividerY);
  return addFollowingEdges(diagram, { shapes: [{ ...shape, bounds, dividerY }], edges: [] });
}

/** Resizes a shape. A decision service gains the decisions that it comes to enclose, and loses those it leaves out. */
export function resizeShape(document: DmnDocument, parameters: ResizeShapeParameters): DmnDocument {
  return applyGeometryChange(document, parameters.diagramIndex, previewResize(document, parameters));
}
