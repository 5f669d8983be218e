import { intersectsBounds, intersectsSegment, listSegments, type Bounds, type Point } from '@terrace/layout';

interface CheckedShape {
  readonly key: number;
  readonly bounds: Bounds;
}

interface CheckedEdge {
  readonly sourceShapeKey: number;
  readonly targetShapeKey: number;
  readonly waypoints: readonly Point[];
}

/** Describes each pair of overlapping shapes, and each edge that passes through a shape other than its ends. */
export function listCollisions(shapes: readonly CheckedShape[], edges: readonly CheckedEdge[]): string[] {
  const overlaps = shapes.flatMap((shape, index) =>
    shapes
      .slice(index + 1)
      .filter((other) => intersectsBounds(shape.bounds, other.bounds))
      .map((other) => `shape ${shape.key} overlaps shape ${other.key}`),
  );
  const intersections = edges.flatMap(({ sourceShapeKey, targetShapeKey, waypoints }) => {
    const segments = listSegments(waypoints);
    return shapes
      .filter(({ key }) => key !== sourceShapeKey && key !== targetShapeKey)
      .filter(({ bounds }) => segments.some((segment) => intersectsSegment(bounds, segment)))
      .map(({ key }) => `edge from ${sourceShapeKey} to ${targetShapeKey} passes through shape ${key}`);
  });
  return [...overlaps, ...intersections];
}
