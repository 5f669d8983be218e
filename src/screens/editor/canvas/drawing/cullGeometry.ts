import type { Edge, GeometryChange } from '@terrace/dmn';
import { intersectsBounds, intersectsSegment, type Bounds } from '@terrace/layout';

function crossesArea({ waypoints }: Edge, area: Bounds): boolean {
  return waypoints.some((end, index) => {
    const start = index > 0 ? waypoints[index - 1] : undefined;
    return start !== undefined && intersectsSegment(area, { start, end });
  });
}

/** Keeps the shapes and edges that reach into `area`, which is in diagram coordinates. */
export function cullGeometry({ shapes, edges }: GeometryChange, area: Bounds): GeometryChange {
  return {
    shapes: shapes.filter(({ bounds }) => intersectsBounds(area, bounds)),
    edges: edges.filter((edge) => crossesArea(edge, area)),
  };
}
