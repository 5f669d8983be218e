import { getBoundingBox } from '../geometry/bounds';
import { findOutlineIntersection } from '../geometry/outline';
import { roundPoint, type Point } from '../geometry/point';
import { getItem } from '../lookup';
import type { GraphLayout } from './graph';
import type { LayeredGraph } from './layeredGraph';
import { assignPorts, type Port, type PortedRoute } from './ports';
import { levelBends, straightenRoute, type RoutePoint } from './straightenRoute';

/** Straightening one edge can free the space for its neighbor, which the next pass then uses. */
const STRAIGHTENING_PASS_COUNT = 3;
const BYPASS_MARGIN_PT = 24;
const BYPASS_SPACING_PT = 8;
/** The number of vertical tracks that the bypasses on one side of a layer share. */
const BYPASS_TRACK_COUNT = 3;

/** Adds the waypoints of every route to `layout`, which must hold the bounds of the nodes. */
export function routeEdges({ routes, layers }: LayeredGraph, layout: GraphLayout): void {
  const portedRoutes = assignPorts(routes, layout);
  const directRoutes = portedRoutes.filter(({ route }) => !route.isBypass);
  let polylines: (readonly RoutePoint[])[] = directRoutes.map(listRoutePoints);
  for (let pass = 0; pass < STRAIGHTENING_PASS_COUNT; pass++) {
    polylines = polylines.map((points, index) => straightenRoute(getItem(directRoutes, index).route, points));
  }
  polylines = polylines.map((points, index) => levelBends(getItem(directRoutes, index).route, points));
  directRoutes.forEach((route, index) => addWaypoints(layout, route, getItem(polylines, index).slice(1, -1)));

  const bypasses = portedRoutes.filter(({ route }) => route.isBypass);
  if (bypasses.length === 0) return;
  const topVertices = layers.flatMap((layer) => layer.vertices.slice(0, 1));
  const { y: top } = getBoundingBox([
    ...topVertices.map((vertex) => ({ x: 0, y: Math.floor(vertex.y) - vertex.extentAbove })),
    ...polylines.flat(),
  ]);
  // A longer bypass runs outside the shorter ones that it spans.
  bypasses.sort((first, second) => first.end.x - first.start.x - (second.end.x - second.start.x));
  bypasses.forEach((route, laneIndex) => addWaypoints(layout, route, listBypassBends(route, top, laneIndex)));
}

/** Returns the polyline that is horizontal within each layer and changes its height only in the gaps. */
function listRoutePoints({ route, start, end }: PortedRoute): RoutePoint[] {
  const points: RoutePoint[] = [{ x: start.x, y: start.y, vertexIndex: 0 }];
  const addPoint = (x: number, y: number, vertexIndex: number): void => {
    if (points.at(-1)?.y === y && points.at(-2)?.y === y) points.pop();
    points.push({ x, y, vertexIndex });
  };
  if (start.x < route.start.layer.right) addPoint(route.start.layer.right, start.y, 0);
  route.passages.forEach(({ layer, y }, index) => {
    addPoint(layer.left, y, index + 1);
    addPoint(layer.right, y, index + 1);
  });
  const endIndex = route.passages.length + 1;
  if (end.x > route.end.layer.left) addPoint(route.end.layer.left, end.y, endIndex);
  addPoint(end.x, end.y, endIndex);
  return points;
}

function listBypassBends({ route, start, end }: PortedRoute, top: number, laneIndex: number): Point[] {
  const trackOffset = BYPASS_MARGIN_PT - (laneIndex % BYPASS_TRACK_COUNT) * BYPASS_SPACING_PT + BYPASS_SPACING_PT;
  const startX = Math.max(start.x, route.start.layer.right) + trackOffset;
  const endX = Math.min(end.x, route.end.layer.left) - trackOffset;
  const laneY = top - BYPASS_MARGIN_PT - laneIndex * BYPASS_SPACING_PT;
  return [
    { x: startX, y: start.y },
    { x: startX, y: laneY },
    { x: endX, y: laneY },
    { x: endX, y: end.y },
  ];
}

function addWaypoints(layout: GraphLayout, { route, start, end }: PortedRoute, bends: readonly Point[]): void {
  const waypoints = [
    anchorPort(start, bends[0] ?? end),
    ...bends.map(({ x, y }) => ({ x, y })),
    anchorPort(end, bends.at(-1) ?? start),
  ];
  layout.edges.set(route.link.edge, route.isReversed ? waypoints.reverse() : waypoints);
}

/** A steep edge can meet a curved or clipped side before it reaches its port, and then ends there. */
function anchorPort({ outline, x, y }: Port, neighbor: Point): Point {
  const isOnBounds = x === outline.bounds.x || x === outline.bounds.x + outline.bounds.width;
  if (isOnBounds || neighbor.y === y) return { x, y };
  const intersection = findOutlineIntersection(outline, { start: neighbor, end: { x, y } });
  return intersection && isBetween(intersection.x, x, neighbor.x) ? roundPoint(intersection) : { x, y };
}

function isBetween(value: number, firstLimit: number, secondLimit: number): boolean {
  return (value - firstLimit) * (value - secondLimit) < 0;
}
