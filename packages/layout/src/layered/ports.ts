import { findAnchor } from '../geometry/anchoring';
import type { Outline } from '../geometry/outline';
import { getItem, getRequired } from '../lookup';
import type { TreeNode } from './components';
import type { GraphLayout } from './graph';
import { isBorder, type Route, type Vertex } from './layeredGraph';

const PORT_SPACING_PT = 20;
/** The share of a node's height over which the ends of its edges spread at most. */
const PORT_RANGE_RATIO = 0.7;
/** The only edge on a side may end this share of the node's height from the middle, if it is then horizontal. */
const PORT_SHIFT_RATIO = 0.27;

/** The point at which an edge meets the left or right side of an outline. */
export interface Port {
  readonly outline: Outline;
  /** The position of the edge's next vertex, by which the ports of one side are ordered. */
  readonly rank: number;
  x: number;
  y: number;
  /** How far `y` may still change. */
  maxShift: number;
}

export interface PortedRoute {
  readonly route: Route;
  readonly start: Port;
  readonly end: Port;
}

/** Spreads the ends of the routes along the sides of their nodes, in an order in which they do not cross. */
export function assignPorts(routes: readonly Route[], layout: GraphLayout): PortedRoute[] {
  const portsBySide = { left: new Map<Vertex, Port[]>(), right: new Map<Vertex, Port[]>() };
  const addPort = ({ node }: TreeNode, vertex: Vertex, side: 'left' | 'right', rank: number): Port => {
    const { bounds } = getRequired(layout.nodes, node);
    const x = side === 'left' ? bounds.x : bounds.x + bounds.width;
    const port = { outline: { kind: node.outlineKind, bounds }, rank, x, y: vertex.y, maxShift: 0 };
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
  for (const { route, start, end } of portedRoutes) {
    levelPort(end, (route.passages.at(-1) ?? start).y);
    levelPort(start, (route.passages[0] ?? end).y);
    moveOntoOutline(start, 1);
    moveOntoOutline(end, -1);
  }
  return portedRoutes;
}

function spreadPorts(ports: Port[], vertex: Vertex): void {
  const firstPort = getItem(ports, 0);
  const height = isBorder(vertex) ? vertex.extentAbove : firstPort.outline.bounds.height;
  if (ports.length === 1) {
    firstPort.maxShift = height * PORT_SHIFT_RATIO;
    return;
  }
  const spacing = Math.min(PORT_SPACING_PT, (height * PORT_RANGE_RATIO) / (ports.length - 1));
  ports.sort((first, second) => first.rank - second.rank);
  ports.forEach((port, index) => (port.y += Math.round(spacing * (index - (ports.length - 1) / 2))));
}

function levelPort(port: Port, neighborY: number): void {
  if (Math.abs(neighborY - port.y) <= port.maxShift) port.y = neighborY;
}

/** Moves a port from the bounds to a curved or clipped side. `outwardStep` is 1 on the right and -1 on the left. */
function moveOntoOutline(port: Port, outwardStep: number): void {
  if (port.outline.kind === 'rectangle') return;
  const { x, y } = findAnchor(port.outline, port, { x: port.x + outwardStep, y: port.y });
  port.x = x;
  port.y = y;
}
