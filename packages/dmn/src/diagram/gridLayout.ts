import type { DmnElement } from '../model/types';
import { DEFAULT_SIZES } from './shapeGeometry';
import type { Edge, GeometryChange, Shape } from './types';

export function computeDiagramLayout(graph: {
  shapes: { key: number; element: DmnElement; current?: Shape }[];
  edges: Omit<Edge, 'waypoints'>[];
}): GeometryChange {
  const shapes = graph.shapes.map(({ key, element: { key: elementKey, kind } }, index) => {
    const bounds = { x: (index % 5) * 340, y: Math.floor(index / 5) * 300, ...DEFAULT_SIZES[kind] };
    return { key, elementKey, kind, bounds, dividerY: undefined, isCollapsed: false };
  });
  return { shapes, edges: graph.edges.map((edge) => ({ ...edge, waypoints: [] })) };
}
