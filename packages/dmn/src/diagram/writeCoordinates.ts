import type { Bounds, Point } from '@terrace/layout';
import {
  getAttribute,
  insertChildren,
  mapChildren,
  setAttributes,
  type ElementTemplate,
  type XmlElement,
} from '@terrace/xml';

import { isWaypointNode } from './diagramNodes';

/** Keeps the fractions that other tools write, and drops the noise of floating-point addition. */
const COORDINATE_SCALE = 1_000_000;

type Coordinates = Readonly<Record<string, number>>;

function formatCoordinate(value: number): string {
  if (!Number.isFinite(value)) throw new RangeError(`coordinate ${value} is not a finite number`);
  return String(Math.round(value * COORDINATE_SCALE) / COORDINATE_SCALE);
}

export function formatPoint({ x, y }: Point): Record<string, string> {
  return { x: formatCoordinate(x), y: formatCoordinate(y) };
}

export function formatBounds(bounds: Bounds): Record<string, string> {
  return { ...formatPoint(bounds), width: formatCoordinate(bounds.width), height: formatCoordinate(bounds.height) };
}

/** An attribute that already has its value stays as written, `100.0` for example. */
export function setCoordinates(node: XmlElement, coordinates: Coordinates): XmlElement {
  const attributes: Record<string, string> = {};
  for (const name in coordinates) {
    const value = coordinates[name] ?? NaN;
    if (Number.parseFloat(getAttribute(node, name) ?? '') !== value) attributes[name] = formatCoordinate(value);
  }
  return setAttributes(node, attributes);
}

export function setBoundsAttributes(node: XmlElement, { x, y, width, height }: Bounds): XmlElement {
  return setCoordinates(node, { x, y, width, height });
}

/** Updates the waypoint children of `node` in place, and adds or removes the difference. */
export function setWaypointNodes(
  node: XmlElement,
  waypoints: readonly Point[],
  createWaypoint: (point: Point) => ElementTemplate,
): XmlElement {
  let waypointCount = 0;
  const updatedNode = mapChildren(node, (child) => {
    if (!isWaypointNode(child)) return child;
    const point = waypoints[waypointCount];
    waypointCount += 1;
    return point && setCoordinates(child, { x: point.x, y: point.y });
  });
  const labelIndex = updatedNode.children.findIndex(({ localName }) => localName === 'DMNLabel');
  const insertionIndex = labelIndex === -1 ? updatedNode.children.length : labelIndex;
  return insertChildren(updatedNode, insertionIndex, waypoints.slice(waypointCount).map(createWaypoint));
}
