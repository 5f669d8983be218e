import { isContainerShape, type Diagram, type Edge, type Shape } from '@terrace/dmn';
import { getBoundingBox } from '@terrace/layout';
import { createPolylineData } from './pathData';
import { createBorderData } from './shapePaths';
import { EDGE_STYLES, SHAPE_STYLES } from './styles';
import type { Overview, PathStyle, ScenePath } from './types';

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

function mergePaths(geometries: readonly (Shape | Edge)[]): ScenePath[] {
  const dataByStyle = new Map<PathStyle, string[]>();
  for (const geometry of geometries) {
    const { data, style } = getOverviewPath(geometry);
    const styleData = dataByStyle.get(style);
    if (styleData) styleData.push(data);
    else dataByStyle.set(style, [data]);
  }
  return Array.from(dataByStyle, ([style, data]) => ({ data: data.join(''), style }));
}

/** Draws a whole diagram with a dozen paths at most, whatever its size. */
export function createOverview({ shapes, edges }: Pick<Diagram, 'shapes' | 'edges'>): Overview {
  const paintingLayers = [shapes.filter(isContainerShape), edges, shapes.filter((shape) => !isContainerShape(shape))];
  return {
    paths: paintingLayers.flatMap(mergePaths),
    bounds: getBoundingBox([...shapes.map((shape) => shape.bounds), ...edges.flatMap((edge) => edge.waypoints)]),
  };
}
