import type { Diagram, Edge, Shape } from '@terrace/dmn';
import { expandBounds, getDistance, interpolatePoints, listSegments, type Bounds, type Point } from '@terrace/layout';
import type { OpenDiagram } from '../openDiagram';
import { positionConnectHandle } from './positionConnectHandle';

/** The gap between a shape and its selection outline, on screen. */
export const SELECTION_GAP_PT = 4;
export const POINT_HANDLE_RADIUS_PT = 7;
/** On a shape that is smaller than this on screen, the corner handles would leave nothing to drag it by. */
const MIN_RESIZABLE_WIDTH_PT = 48;
const MIN_BENDABLE_LENGTH_PT = 40;

/** 0 is the left or top side, and 1 the right or bottom side. */
export interface Corner {
  readonly x: 0 | 1;
  readonly y: 0 | 1;
}

const CORNERS: readonly Corner[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
];

export type EdgeEnd = 'source' | 'target';

/** `point` is the handle's center, in diagram coordinates. */
export type Handle = { readonly point: Point } & (
  | { readonly type: 'resize'; readonly shape: Shape; readonly corner: Corner }
  | { readonly type: 'connect'; readonly shape: Shape }
  | { readonly type: 'divider'; readonly shape: Shape }
  | { readonly type: 'edgeEnd'; readonly edge: Edge; readonly end: EdgeEnd }
  /** A bend is the waypoint at `waypointIndex`. A midpoint becomes one at that index when it is dragged. */
  | { readonly type: 'bend' | 'midpoint'; readonly edge: Edge; readonly waypointIndex: number }
);

export function getCornerPoint({ x, y, width, height }: Bounds, corner: Corner): Point {
  return { x: x + corner.x * width, y: y + corner.y * height };
}

function listShapeHandles(diagram: Diagram, shape: Shape, zoom: number): Handle[] {
  const { x, width } = shape.bounds;
  const centerX = x + width / 2;
  const handles: Handle[] = [{ type: 'connect', shape, point: positionConnectHandle(diagram.shapes, shape, zoom) }];
  if (width * zoom < MIN_RESIZABLE_WIDTH_PT) return handles;

  const outline = expandBounds(shape.bounds, SELECTION_GAP_PT / zoom);
  for (const corner of CORNERS) handles.push({ type: 'resize', shape, corner, point: getCornerPoint(outline, corner) });
  if (shape.dividerY !== undefined) handles.push({ type: 'divider', shape, point: { x: centerX, y: shape.dividerY } });
  return handles;
}

function listEdgeHandles(edge: Edge, zoom: number): Handle[] {
  const lastIndex = edge.waypoints.length - 1;
  const waypointHandles = edge.waypoints.map((point, waypointIndex): Handle => {
    if (waypointIndex > 0 && waypointIndex < lastIndex) return { type: 'bend', edge, waypointIndex, point };
    return { type: 'edgeEnd', edge, end: waypointIndex === 0 ? 'source' : 'target', point };
  });
  const midpointHandles = listSegments(edge.waypoints).flatMap(({ start, end }, segmentIndex): Handle[] =>
    getDistance(start, end) * zoom < MIN_BENDABLE_LENGTH_PT
      ? []
      : [{ type: 'midpoint', edge, waypointIndex: segmentIndex + 1, point: interpolatePoints(start, end, 0.5) }],
  );
  return [...waypointHandles, ...midpointHandles];
}

/** Lists the drag handles of the one selected shape or edge. Several have none, nor has a read-only document. */
export function listHandles({ document, diagram, selection }: OpenDiagram, zoom: number): Handle[] {
  const [key] = selection;
  if (key === undefined || selection.length > 1 || document.isReadOnly) return [];
  const shape = diagram.shapesByKey.get(key);
  if (shape) return listShapeHandles(diagram, shape, zoom);
  const edge = diagram.edgesByKey.get(key);
  return edge ? listEdgeHandles(edge, zoom) : [];
}
