import type { Diagram, Edge, GeometryChange, Shape } from '@terrace/dmn';
import { getItem, interpolatePoints, type Point } from '@terrace/layout';

function interpolateNumbers(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

function interpolateShape(start: Shape, end: Shape, ratio: number): Shape {
  const bounds = {
    ...interpolatePoints(start.bounds, end.bounds, ratio),
    width: interpolateNumbers(start.bounds.width, end.bounds.width, ratio),
    height: interpolateNumbers(start.bounds.height, end.bounds.height, ratio),
  };
  const dividerY =
    end.dividerY === undefined ? undefined : interpolateNumbers(start.dividerY ?? end.dividerY, end.dividerY, ratio);
  return { ...end, bounds, dividerY };
}

/** Returns the point at `fraction` of a polyline, counting each segment as equally long. */
function samplePolyline(waypoints: readonly Point[], fraction: number): Point {
  const position = fraction * (waypoints.length - 1);
  const index = Math.min(Math.floor(position), waypoints.length - 2);
  return interpolatePoints(getItem(waypoints, index), getItem(waypoints, index + 1), position - index);
}

function interpolateEdge(start: Edge, end: Edge, ratio: number): Edge {
  const pointCount = Math.max(start.waypoints.length, end.waypoints.length);
  const waypoints = Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / (pointCount - 1);
    return interpolatePoints(samplePolyline(start.waypoints, fraction), samplePolyline(end.waypoints, fraction), ratio);
  });
  return { ...end, waypoints };
}

/** Returns what differs between two states of a diagram, as it is at `ratio` of the way from `start` to `end`. */
export function interpolateGeometry(start: Diagram, end: Diagram, ratio: number): GeometryChange {
  return {
    shapes: end.shapes.flatMap((shape) => {
      const startShape = start.shapesByKey.get(shape.key) ?? shape;
      return startShape === shape ? [] : [interpolateShape(startShape, shape, ratio)];
    }),
    edges: end.edges.flatMap((edge) => {
      const startEdge = start.edgesByKey.get(edge.key) ?? edge;
      return startEdge === edge ? [] : [interpolateEdge(startEdge, edge, ratio)];
    }),
  };
}
