import { connectOutlines, findAnchor } from '../geometry/anchoring';
import { createCenteredBounds, type Bounds, type Size } from '../geometry/bounds';
import { roundPoint, type Point } from '../geometry/point';
import { getItem } from '../lookup';
import { getClusterPadding } from './assignColumns';
import type { TreeNode } from './components';
import type { GraphLayout, NodeLayout } from './graph';
import type { LayeredGraph, Slice, Vertex } from './layeredGraph';
import { NOTE_GAP_PT, SELF_LOOP_SIZE_PT } from './spacing';

/** Returns the bounds of all nodes, and the edges that stay beside one node: those of attached notes, and self-loops. */
export function placeNodes({ vertices, slices }: LayeredGraph): GraphLayout {
  const layout: GraphLayout = { nodes: new Map(), edges: new Map() };
  for (const [treeNode, vertex] of vertices) {
    const clusterSlices = slices.get(treeNode);
    const nodeLayout = clusterSlices
      ? placeCluster(treeNode, clusterSlices)
      : { bounds: placeInColumn(vertex, vertex.y, treeNode.node.size), dividers: [] };
    layout.nodes.set(treeNode.node, nodeLayout);
    placeAttachedNotes(layout, treeNode, vertex, nodeLayout.bounds);
    for (const edge of treeNode.selfLoops) layout.edges.set(edge, routeSelfLoop(treeNode, nodeLayout.bounds));
  }
  return layout;
}

function placeInColumn({ layer }: Vertex, centerY: number, size: Size): Bounds {
  const bounds = createCenteredBounds({ x: (layer.left + layer.right) / 2, y: centerY }, size);
  return { ...bounds, ...roundPoint(bounds) };
}

function placeCluster(cluster: TreeNode, slices: readonly Slice[]): NodeLayout {
  const { borders } = getItem(slices, slices.length - 1);
  const top = getItem(getItem(slices, 0).borders, 0);
  const bottom = getItem(borders, borders.length - 1);
  const padding = getClusterPadding(cluster);
  const x = top.layer.left - padding;
  const y = top.y - top.extentAbove;
  return {
    bounds: { x, y, width: bottom.layer.right + padding - x, height: bottom.y - y },
    dividers: borders.slice(1, -1).map((divider) => divider.y),
  };
}

function placeAttachedNotes(layout: GraphLayout, host: TreeNode, vertex: Vertex, hostBounds: Bounds): void {
  host.attachedNotes.forEach(({ node, edge }, index) => {
    const distance = (hostBounds.height + node.size.height) / 2 + NOTE_GAP_PT;
    const bounds = placeInColumn(vertex, vertex.y + (index === 0 ? -distance : distance), node.size);
    const waypoints = connectOutlines(
      { kind: node.outlineKind, bounds },
      { kind: host.node.outlineKind, bounds: hostBounds },
    );
    layout.nodes.set(node, { bounds, dividers: [] });
    layout.edges.set(edge, edge.source === node ? waypoints : waypoints.reverse());
  });
}

/** A self-loop goes around the top-right corner. */
function routeSelfLoop({ node }: TreeNode, bounds: Bounds): Point[] {
  const outline = { kind: node.outlineKind, bounds };
  const right = bounds.x + bounds.width;
  const inset = Math.min(bounds.width, bounds.height, 4 * SELF_LOOP_SIZE_PT) / 4;
  const corners = [
    { x: right + SELF_LOOP_SIZE_PT, y: bounds.y + inset },
    { x: right + SELF_LOOP_SIZE_PT, y: bounds.y - SELF_LOOP_SIZE_PT },
    { x: right - 2 * inset, y: bounds.y - SELF_LOOP_SIZE_PT },
  ].map(roundPoint);
  const first = getItem(corners, 0);
  const last = getItem(corners, 2);
  return [
    findAnchor(outline, { x: right, y: first.y }, first),
    ...corners,
    findAnchor(outline, { x: last.x, y: bounds.y }, last),
  ];
}
