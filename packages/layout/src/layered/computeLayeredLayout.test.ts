import { countCrossings } from '../../../../benchmarks/layout/countCrossings';
import { generateGraph } from '../../../../benchmarks/layout/generateGraph';
import { listCollisions } from '../../../../test/layout/listCollisions';
import { getBoundingBox, type Bounds } from '../geometry/bounds';
import type { Point } from '../geometry/point';
import { getRequired } from '../lookup';
import { computeLayeredLayout } from './computeLayeredLayout';
import type { GraphEdge, GraphNode } from './graph';

interface NamedLayout {
  readonly getBounds: (name: string) => Bounds;
  readonly getWaypoints: (edgeName: string) => Point[];
}

/** Nodes are letters and measure 100 by 60; `n` and `m` are notes. The edge `ab` leads from `a` to `b`. */
function layOutGraph(edgeNames: string[]): NamedLayout {
  const nodes = new Map<string, GraphNode>();
  for (const name of edgeNames.join('')) {
    nodes.set(name, { size: { width: 100, height: 60 }, outlineKind: 'rectangle', isNote: 'nm'.includes(name) });
  }
  const edges = new Map<string, GraphEdge>();
  for (const name of edgeNames) {
    const source = getRequired(nodes, name.charAt(0));
    const target = getRequired(nodes, name.charAt(1));
    edges.set(name, { source, target, isDirected: !source.isNote && !target.isNote });
  }
  const layout = computeLayeredLayout({ nodes: [...nodes.values()], edges: [...edges.values()] });
  return {
    getBounds: (name) => getRequired(layout.nodes, getRequired(nodes, name)).bounds,
    getWaypoints: (edgeName) => getRequired(layout.edges, getRequired(edges, edgeName)),
  };
}

describe('computeLayeredLayout', () => {
  it('lays out an empty graph', () => {
    expect(computeLayeredLayout({ nodes: [], edges: [] })).toEqual({ nodes: new Map(), edges: new Map() });
  });

  it('puts a chain on one line', () => {
    const { getBounds } = layOutGraph(['ab', 'bc']);

    expect(['a', 'b', 'c'].map(getBounds)).toMatchObject([0, 170, 340].map((x) => ({ x, y: 0 })));
  });

  it('centers a node on its sources, which keep the order of their edges', () => {
    const { getBounds } = layOutGraph(['ad', 'bd', 'cd']);

    expect(['a', 'b', 'c', 'd'].map((name) => getBounds(name).y)).toEqual([0, 92, 184, 92]);
  });

  it('spreads the edges of one side', () => {
    const { getWaypoints } = layOutGraph(['ad', 'bd', 'cd']);

    expect(['ad', 'bd', 'cd'].map((name) => getWaypoints(name).at(-1)?.y)).toEqual([102, 122, 142]);
  });

  it('removes a crossing that the order of the input has', () => {
    const edgeNames = ['ad', 'bc', 'ac', 'ed', 'bf'];

    expect(countCrossings(edgeNames.map(layOutGraph(edgeNames).getWaypoints))).toBe(0);
  });

  it('runs only the edge that closes a cycle from right to left', () => {
    const edgeNames = ['ab', 'bc', 'ca'];
    const { getBounds } = layOutGraph(edgeNames);

    expect(edgeNames.filter((name) => getBounds(name.charAt(0)).x > getBounds(name.charAt(1)).x)).toEqual(['ca']);
  });

  it('puts the first note above its node and the second below', () => {
    const { getBounds } = layOutGraph(['na', 'am']);

    expect(['n', 'a', 'm'].map(getBounds)).toMatchObject([0, 96, 192].map((y) => ({ x: 0, y })));
  });

  it('puts a note with two edges to the left of both nodes', () => {
    const { getBounds } = layOutGraph(['an', 'nb']);

    expect(['n', 'a', 'b'].map((name) => getBounds(name).x)).toEqual([0, 190, 190]);
  });

  it('packs unconnected nodes into a grid', () => {
    const nodes = Array.from({ length: 12 }, (): GraphNode => ({
      size: { width: 160, height: 80 },
      outlineKind: 'stadium',
    }));

    const layout = computeLayeredLayout({ nodes, edges: [] }, { x: 10, y: 20 });

    const boundingBox = getBoundingBox([...layout.nodes.values()].map(({ bounds }) => bounds));
    expect(boundingBox).toEqual({ x: 10, y: 20, width: 620, height: 470 });
  });

  it('lays out a chain that is deeper than the call stack', () => {
    expect(computeLayeredLayout(generateGraph('chain', 12_000)).nodes.size).toBe(12_000);
  });

  it('routes edges around the whole graph, clear of all nodes, when they are too long in total', () => {
    const graph = generateGraph('fedChain', 150);

    const layout = computeLayeredLayout(graph);

    const shapes = graph.nodes.map((node, key) => ({ key, bounds: getRequired(layout.nodes, node).bounds }));
    const edges = graph.edges.map((edge) => ({
      sourceShapeKey: graph.nodes.indexOf(edge.source),
      targetShapeKey: graph.nodes.indexOf(edge.target),
      waypoints: getRequired(layout.edges, edge),
    }));
    expect(listCollisions(shapes, edges)).toEqual([]);
  });
});
