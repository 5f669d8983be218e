import { getOutline, isContainerShape, type Diagram, type Edge, type Shape } from '@terrace/dmn';
import {
  containsPoint,
  createCenteredBounds,
  expandBounds,
  findPolylineHit,
  getCenter,
  getDistance,
  hitsBorder,
  hitsShape,
  type Point,
} from '@terrace/layout';
import { getLabelBounds } from '@terrace/render';
import { TOUCH_TARGET_PT } from '../../../../theme';
import { POINT_HANDLE_RADIUS_PT, type Handle } from '../handles/listHandles';
import { CONNECT_HANDLE_RADIUS_PT } from '../handles/positionConnectHandle';
import type { PointerSample } from './types';

/** How far from a line or a handle a press still reaches it, on screen. */
const REACH_PT = { touch: TOUCH_TARGET_PT / 2, mouse: 8 };
/** Within this distance on screen, a drag takes hold of a border or a divider instead of panning. */
const GRIP_PT = { touch: 10, mouse: 6 };
/** A finger that lands on a smaller shape than this was more likely meant to pan. */
const MIN_GRIP_HEIGHT_PT = 12;

export type Hit =
  /** `isGripped` is false for a press that is only near the shape. */
  | { readonly type: 'shape'; readonly shape: Shape; readonly isGripped: boolean }
  | { readonly type: 'divider'; readonly shape: Shape; readonly isGripped: boolean }
  | { readonly type: 'edge'; readonly edge: Edge };

export function getHitKey(hit: Hit): Shape['key'] {
  return hit.type === 'edge' ? hit.edge.key : hit.shape.key;
}

function toDiagramDistance(distances: typeof REACH_PT, { isMouse, zoom }: PointerSample): number {
  return (isMouse ? distances.mouse : distances.touch) / zoom;
}

function findNearest<Item>(items: readonly Item[], measure: (item: Item) => number | undefined): Item | undefined {
  let nearestItem: Item | undefined;
  let nearestDistance = Infinity;
  for (const item of items) {
    const distance = measure(item);
    if (distance !== undefined && distance < nearestDistance) [nearestItem, nearestDistance] = [item, distance];
  }
  return nearestItem;
}

function findTopmostShape({ shapes }: Diagram, matches: (shape: Shape) => boolean): Shape | undefined {
  return shapes.filter(matches).at(-1);
}

function findLeafUnder(diagram: Diagram, point: Point): Shape | undefined {
  return findTopmostShape(
    diagram,
    (shape) => containsPoint(shape.bounds, point) && !isContainerShape(shape) && hitsShape(getOutline(shape), point, 2),
  );
}

/** Finds a shape whose target, enlarged to the size of a finger, holds the pointer. */
function findSmallLeafNear({ shapes }: Diagram, sample: PointerSample): Shape | undefined {
  const targetSize = 2 * toDiagramDistance(REACH_PT, sample);
  return findNearest(shapes, (shape) => {
    const center = getCenter(shape.bounds);
    const size = { width: Math.max(shape.bounds.width, targetSize), height: Math.max(shape.bounds.height, targetSize) };
    const isNear = !isContainerShape(shape) && containsPoint(createCenteredBounds(center, size), sample.point);
    return isNear ? getDistance(center, sample.point) : undefined;
  });
}

function findEdgeHit({ edges }: Diagram, point: Point, tolerance: number): Hit | undefined {
  const edge = findNearest(edges, ({ waypoints }) => findPolylineHit(waypoints, point, tolerance)?.distance);
  return edge && { type: 'edge', edge };
}

/** A group or an expanded decision service is hit on its label, its border or its divider, but not inside. */
function findContainerHit(diagram: Diagram, point: Point, tolerance: number, isGripped: boolean): Hit | undefined {
  const hitsFrame = (shape: Shape): boolean =>
    containsPoint(getLabelBounds(shape), point) || hitsBorder(getOutline(shape), point, tolerance);
  const hitsDivider = ({ dividerY }: Shape): boolean =>
    dividerY !== undefined && Math.abs(point.y - dividerY) <= tolerance;
  const shape = findTopmostShape(
    diagram,
    (candidate) =>
      isContainerShape(candidate) &&
      containsPoint(expandBounds(candidate.bounds, tolerance), point) &&
      (hitsFrame(candidate) || hitsDivider(candidate)),
  );
  return shape && { type: hitsFrame(shape) ? 'shape' : 'divider', shape, isGripped };
}

/** Finds what the pointer is on, or else what is within its reach. */
export function findHit(diagram: Diagram, sample: PointerSample): Hit | undefined {
  const { point, zoom, isMouse } = sample;
  const leaf = findLeafUnder(diagram, point);
  if (leaf) {
    return { type: 'shape', shape: leaf, isGripped: isMouse || leaf.bounds.height * zoom >= MIN_GRIP_HEIGHT_PT };
  }
  const grip = toDiagramDistance(GRIP_PT, sample);
  const reach = toDiagramDistance(REACH_PT, sample);
  const directHit = findContainerHit(diagram, point, grip, true);
  const nearbyLeaf = findSmallLeafNear(diagram, sample);
  return (
    findEdgeHit(diagram, point, nearbyLeaf || directHit ? Math.min(grip / 2, 6) : reach) ??
    (nearbyLeaf && { type: 'shape', shape: nearbyLeaf, isGripped: false }) ??
    directHit ??
    findContainerHit(diagram, point, reach, false)
  );
}

/** Finds the shape that a connection would start or end on. Edges are in the way of none. */
export function findConnectableShape(diagram: Diagram, sample: PointerSample): Shape | undefined {
  const leaf = findLeafUnder(diagram, sample.point) ?? findSmallLeafNear(diagram, sample);
  if (leaf) return leaf;
  const hit = findContainerHit(diagram, sample.point, toDiagramDistance(GRIP_PT, sample), true);
  return hit?.type === 'shape' ? hit.shape : undefined;
}

/** Finds the nearest handle in reach. Over a shape, a shape's handle yields most of its reach to that shape. */
export function findHandle(diagram: Diagram, handles: readonly Handle[], sample: PointerSample): Handle | undefined {
  if (handles.length === 0) return undefined;
  const reach = toDiagramDistance(REACH_PT, sample);
  const leaf = findLeafUnder(diagram, sample.point);
  const reachOverLeaf = leaf ? Math.min(reach, leaf.bounds.width / 4, leaf.bounds.height / 4) : reach;
  return findNearest(handles, (handle) => {
    const radius = (handle.type === 'connect' ? CONNECT_HANDLE_RADIUS_PT : POINT_HANDLE_RADIUS_PT) / sample.zoom;
    const distance = getDistance(handle.point, sample.point);
    return distance <= Math.max(radius, 'edge' in handle ? reach : reachOverLeaf) ? distance : undefined;
  });
}
