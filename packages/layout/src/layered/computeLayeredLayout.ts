import { getBoundingBox, translateBounds, type Bounds } from '../geometry/bounds';
import { addPoints, subtractPoints, type Point } from '../geometry/point';
import { getItem } from '../lookup';
import { assignColumns } from './assignColumns';
import { assignLayers } from './assignLayers';
import { assignRows } from './assignRows';
import { listComponents, type Component } from './components';
import { createLayeredGraph } from './createLayeredGraph';
import type { Graph, GraphLayout } from './graph';
import { packRectangles } from './packRectangles';
import { placeNodes } from './placeNodes';
import { reduceCrossings } from './reduceCrossings';
import { routeEdges } from './routeEdges';
import { COMPONENT_GAP_PT } from './spacing';

/**
 * Lays out the graph in layers from left to right, with its top-left corner at `origin`. No two leaves overlap, no
 * edge passes through a leaf, and a cluster contains exactly its descendants. The result depends only on the input.
 */
export function computeLayeredLayout(graph: Graph, origin: Point = { x: 0, y: 0 }): GraphLayout {
  const componentLayouts = listComponents(graph).map(layOutComponent);
  const boxes = componentLayouts.map(getLayoutBounds);
  const cells = packRectangles(boxes, COMPONENT_GAP_PT);

  const layout: GraphLayout = { nodes: new Map(), edges: new Map() };
  componentLayouts.forEach(({ nodes, edges }, index) => {
    const offset = subtractPoints(addPoints(origin, getItem(cells, index)), getItem(boxes, index));
    nodes.forEach(({ bounds, dividers }, node) => {
      layout.nodes.set(node, { bounds: translateBounds(bounds, offset), dividers: dividers.map((y) => y + offset.y) });
    });
    edges.forEach((waypoints, edge) => {
      layout.edges.set(
        edge,
        waypoints.map((point) => addPoints(point, offset)),
      );
    });
  });
  return layout;
}

function layOutComponent(component: Component): GraphLayout {
  assignLayers(component);
  const layeredGraph = createLayeredGraph(component);
  reduceCrossings(layeredGraph.layers);
  assignRows(layeredGraph.layers);
  assignColumns(layeredGraph);
  const layout = placeNodes(layeredGraph);
  routeEdges(layeredGraph, layout);
  return layout;
}

function getLayoutBounds({ nodes, edges }: GraphLayout): Bounds {
  const nodeBounds = [...nodes.values()].map(({ bounds }) => bounds);
  return getBoundingBox([...nodeBounds, ...[...edges.values()].flat()]);
}
