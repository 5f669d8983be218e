import { findAnchor } from '../geometry/anchoring';
import { getBoundingBox } from '../geometry/bounds';
import type { Outline } from '../geometry/outline';
import type { Point } from '../geometry/point';
import { getItem, getRequired } from '../lookup';
import type { TreeNode } from './components';
import type { GraphLayout } from './graph';
import { isBorder, type LayeredGraph, type Route, type Vertex } from './layeredGraph';
import { straightenRoute, type RoutePoint } from './straightenRoute';

const PORT_SPACING_PT = 20;
/** The share of a node's height over which the ends of its edges spread at most. */
const PORT_RANGE_RATIO = 0.7;
/** Straightening one edge can free the space for its neighbor, which the next pass then uses. */
const STRAIGHTENING_PASS_COUNT = 3;
const BYPASS_MARGIN_PT = 24;
const BYPASS_SPACING_PT = 8;
/** The number of vertical tracks that the bypasses on one side of a layer share. */
const BYPASS_TRACK_COUNT = 3;

/** The point at which an edge meets the side of a node. */
interface Port {
  readonly outline: Outline;
  /** The position of the edge's next vertex, by which the ports of one side are ordered. */
  readonly rank: number;
  readonly x: number;
  y: number;
}

interface PortedRoute {
  readonly route: Route;
  readonly start: Port;
  readonly end: Port;
}

/** Adds the waypoints of every route to `layout`, which must hold the bounds of the nodes. */
export function routeEdges({ routes, layers }: LayeredGraph, layout: GraphLayout): void {
  const portedRoutes = assignPorts(routes, layout);
  const directRoutes = portedRoutes.filter(({ route }) => !route.isBypass);
  let polylines: (readonly RoutePoint[])[] = directRoutes.map(listRoutePoints);
  for (let pass = 0; pass < STRAIGHTENING_PASS_COUNT; pass++) {
    polylines = polylines.map((points, index) => straightenRoute(getItem(directRoutes, index).route, points));
  }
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

function assignPorts(routes: readonly Route[], layout: GraphLayout): PortedRoute[] {
  const portsBySide = { left: new Map<Vertex, Port[]>(), right: new Map<Vertex, Port[]>() };
  const addPort = ({ node }: TreeNode, vertex: Vertex, side: 'left' | 'right', rank: number): Port => {
    const { bounds } = getRequired(layout.nodes, node);
    const x = side === 'left' ? bounds.x : bounds.x + bounds.width;
    const port = { outline: { kind: node.outlineKind, bounds }, rank, x, y: vertex.y };
    const ports = portsBySide[side].get(vertex);
    if (ports) ports.push(port);
    else portsBySide[side].set(vertex, [port]);
    return port;
  };
  const portedRoutes = routes.map((route) => {
    const { link, isReversed, isBypass, start, passages, end } = route;
    const startRank = isBypass ? -1 : (passages[0] ?? end).position;
    const endRank = isBypass ? -1 : (passages.at(-1) ?? start).position;
    return {
      route,
      start: addPort(isReversed ? link.target : link.source, start, 'right', startRank),
      end: addPort(isReversed ? link.source : link.target, end, 'left', endRank),
    };
  });
  portsBySide.left.forEach(spreadPorts);
  portsBySide.right.forEach(spreadPorts);
  return portedRoutes;
}

function spreadPorts(ports: Port[], vertex: Vertex): void {
  if (ports.length === 1) return;
  const height = isBorder(vertex) ? vertex.extentAbove : getItem(ports, 0).outline.bounds.height;
  const spacing = Math.min(PORT_SPACING_PT, (height * PORT_RANGE_RATIO) / (ports.length - 1));
  ports.sort((first, second) => first.rank - second.rank);
  ports.forEach((port, index) => (port.y += Math.round(spacing * (index - (ports.length - 1) / 2))));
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

/** Ports lie on the bounds. On a curved or clipped side, the edge continues to the outline at the port's height. */
function anchorPort({ outline, x, y }: Port, neighbor: Point): Point {
  if (outline.kind === 'rectangle') return { x, y };
  const sidePoint = findAnchor(outline, { x, y }, { x: x + Math.sign(neighbor.x - x), y });
  return sidePoint.x === x ? sidePoint : findAnchor(outline, sidePoint, neighbor);
}
