import { isContainerShape, type Diagram, type Edge, type Shape } from '@terrace/dmn';
import { getBoundingBox } from '@terrace/layout';
import { mergePaths } from './mergePaths';
import { createPolylineData } from './pathData';
import { createBorderData } from './shapePaths';
import { EDGE_STYLES, SHAPE_STYLES } from './styles';
import type { Overview, ScenePath } from './types';

const pathsByGeometry = new WeakMap<Shape | Edge, ScenePath>();

function getOverviewPath(geometry: Shape | Edge): ScenePath {
  let path = pathsByGeometry.get(geometry);
  if (path === undefined) {
    path =
      'waypoints' in geometry
        ? { data: createPolylineData(geometry.waypoints), style: EDGE_STYLES[geometry.kind] }
        : { data: createBorderData(geometry), style: SHAPE_STYLES[geometry.kind] };
    pathsByGeometry.set(geometry, path);
  }
  return path;
}

/** Draws a whole diagram with a dozen paths at most, whatever its size. */
export function createOverview({ shapes, edges }: Pick<Diagram, 'shapes' | 'edges'>): Overview {
  const paintingLayers = [shapes.filter(isContainerShape), edges, shapes.filter((shape) => !isContainerShape(shape))];
  return {
    paths: paintingLayers.flatMap((geometries) => mergePaths(geometries.map(getOverviewPath))),
    bounds: getBoundingBox([...shapes.map((shape) => shape.bounds), ...edges.flatMap((edge) => edge.waypoints)]),
  };
}
