import fc from 'fast-check';

import { listCollisions } from '../../../../test/layout/listCollisions';
import { containsBounds, intersectsBounds } from '../geometry/bounds';
import { hitsBorder } from '../geometry/hitTesting';
import type { OutlineKind } from '../geometry/outline';
import { getItem, getRequired } from '../lookup';
import { computeLayeredLayout } from './computeLayeredLayout';
import type { Graph, GraphNode } from './graph';

const RUN_OPTIONS = { seed: 20_240, numRuns: 100 };

const leafArbitrary: fc.Arbitrary<GraphNode> = fc.record({
  size: fc.record({ width: fc.integer({ min: 40, max: 400 }), height: fc.integer({ min: 30, max: 200 }) }),
  outlineKind: fc.constantFrom<OutlineKind>('rectangle', 'roundedRectangle', 'stadium', 'clippedRectangle', 'document'),
  isNote: fc.integer({ min: 0, max: 5 }).map((value) => value === 5),
});

function createClusterArbitrary(childArbitrary: fc.Arbitrary<GraphNode>): fc.Arbitrary<GraphNode> {
  return fc
    .array(fc.array(childArbitrary, { maxLength: 3 }), { minLength: 1, maxLength: 2 })
    .map((compartments) => ({ size: { width: 200, height: 80 }, outlineKind: 'roundedRectangle', compartments }));
}

/** Any edges between any nodes: cycles, self-loops, duplicates, and edges between a cluster and its contents. */
const graphArbitrary: fc.Arbitrary<Graph> = fc
  .record({
    nodes: fc.array(
      fc.oneof(
        { weight: 5, arbitrary: leafArbitrary },
        createClusterArbitrary(
          fc.oneof({ weight: 5, arbitrary: leafArbitrary }, createClusterArbitrary(leafArbitrary)),
        ),
      ),
      { minLength: 1, maxLength: 20, size: 'max' },
    ),
    edges: fc.array(fc.tuple(fc.nat(), fc.nat(), fc.boolean()), { maxLength: 50, size: 'max' }),
  })
  .map(({ nodes, edges }) => {
    const allNodes = nodes.flatMap(listSubtree);
    const selectNode = (number: number): GraphNode => getItem(allNodes, number % allNodes.length);
    return {
      nodes,
      edges: edges.map(([source, target, isDirected]) => ({
        source: selectNode(source),
        target: selectNode(target),
        isDirected,
      })),
    };
  });

/** Directed edges between leaves, each pointing to a later leaf. */
const acyclicGraphArbitrary = graphArbitrary.map(({ nodes, edges }): Graph => {
  const leaves = nodes.flatMap(listSubtree).filter((node) => isLeaf(node) && !node.isNote);
  const forwardEdges = edges.filter(
    ({ source, target }) => leaves.includes(source) && leaves.indexOf(source) < leaves.indexOf(target),
  );
  return { nodes, edges: forwardEdges.map((edge) => ({ ...edge, isDirected: true })) };
});

function listSubtree(node: GraphNode): GraphNode[] {
  return [node, ...(node.compartments ?? []).flat().flatMap(listSubtree)];
}

function isLeaf(node: GraphNode): boolean {
  return listSubtree(node).length === 1;
}

describe('computeLayeredLayout on random graphs', () => {
  it('lets no leaf overlap another leaf or an unrelated edge', () => {
    const property = fc.property(graphArbitrary, (graph) => {
      const layout = computeLayeredLayout(graph);

      const nodes = graph.nodes.flatMap(listSubtree);
      const shapes = nodes
        .filter(isLeaf)
        .map((node) => ({ key: nodes.indexOf(node), bounds: getRequired(layout.nodes, node).bounds }));
      const edges = graph.edges.map((edge) => ({
        sourceShapeKey: nodes.indexOf(edge.source),
        targetShapeKey: nodes.indexOf(edge.target),
        waypoints: getRequired(layout.edges, edge),
      }));
      expect(listCollisions(shapes, edges)).toEqual([]);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('ends every edge on the outlines of its source and its target', () => {
    const property = fc.property(graphArbitrary, (graph) => {
      const layout = computeLayeredLayout(graph);

      const detachedEdges = graph.edges.filter((edge) => {
        const waypoints = getRequired(layout.edges, edge);
        const endsOn = (node: GraphNode, index: number): boolean =>
          hitsBorder(
            { kind: node.outlineKind, bounds: getRequired(layout.nodes, node).bounds },
            getItem(waypoints, index),
            1,
          );
        return !endsOn(edge.source, 0) || !endsOn(edge.target, waypoints.length - 1);
      });
      expect(detachedEdges).toEqual([]);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('keeps each child inside its compartment, and apart from its siblings', () => {
    const property = fc.property(graphArbitrary, (graph) => {
      const layout = computeLayeredLayout(graph);

      const getBounds = (node: GraphNode) => getRequired(layout.nodes, node).bounds;
      const clusters = graph.nodes.flatMap(listSubtree).filter((node) => !isLeaf(node));
      const escapedChildren = clusters.flatMap((cluster) => {
        const { bounds, dividers } = getRequired(layout.nodes, cluster);
        const lines = [bounds.y, ...dividers, bounds.y + bounds.height];
        return (cluster.compartments ?? []).flatMap((children, index) => {
          const y = getItem(lines, index);
          const compartment = { ...bounds, y, height: getItem(lines, index + 1) - y };
          return children.filter((child) => !containsBounds(compartment, getBounds(child)));
        });
      });
      const overlappingSiblings = [graph.nodes, ...clusters.flatMap((cluster) => cluster.compartments ?? [])].flatMap(
        (siblings) =>
          siblings.filter((node) =>
            siblings.some((other) => other !== node && intersectsBounds(getBounds(node), getBounds(other))),
          ),
      );
      expect({ escapedChildren, overlappingSiblings }).toEqual({ escapedChildren: [], overlappingSiblings: [] });
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('puts the source of every edge of an acyclic graph to the left of its target', () => {
    const property = fc.property(acyclicGraphArbitrary, (graph) => {
      const layout = computeLayeredLayout(graph);

      const backwardEdges = graph.edges.filter(({ source, target }) => {
        const { x, width } = getRequired(layout.nodes, source).bounds;
        return x + width >= getRequired(layout.nodes, target).bounds.x;
      });
      expect(backwardEdges).toEqual([]);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('gives the same result for the same graph', () => {
    const listGeometry = (graph: Graph): unknown[] => {
      const { nodes, edges } = computeLayeredLayout(graph);
      return [...nodes.values(), ...edges.values()];
    };
    const property = fc.property(graphArbitrary, (graph) => {
      expect(listGeometry(graph)).toEqual(listGeometry(graph));
    });
    fc.assert(property, { ...RUN_OPTIONS, numRuns: 30 });
  });
});
