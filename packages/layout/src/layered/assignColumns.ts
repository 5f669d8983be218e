import { GRID_SIZE_PT } from '../geometry/snapping';
import { isCluster, type TreeNode } from './components';
import type { Layer, LayeredGraph } from './layeredGraph';
import { CLUSTER_PADDING_PT, MIN_LAYER_GAP_PT } from './spacing';

/** A gap widens by this share of the greatest height difference of an edge in it, so that edges are less steep. */
const GAP_PER_RISE_RATIO = 0.25;

/** Sets the `left` and `right` of every layer. The rows must be assigned. */
export function assignColumns({ layers, slices }: LayeredGraph): void {
  const paddingsBefore = new Map<number, number>();
  const paddingsAfter = new Map<number, number>();
  for (const cluster of slices.keys()) {
    const { firstLayerIndex, lastLayerIndex } = cluster;
    const padding = getClusterPadding(cluster);
    paddingsBefore.set(firstLayerIndex, Math.max(padding, paddingsBefore.get(firstLayerIndex) ?? 0));
    paddingsAfter.set(lastLayerIndex, Math.max(padding, paddingsAfter.get(lastLayerIndex) ?? 0));
  }

  let x = 0;
  for (const layer of layers) {
    const width = layer.vertices.reduce((max, vertex) => Math.max(max, vertex.width), 0);
    layer.left = x;
    layer.right = x + roundUpToGrid(width);
    const padding = (paddingsAfter.get(layer.index) ?? 0) + (paddingsBefore.get(layer.index + 1) ?? 0);
    x = layer.right + roundUpToGrid(MIN_LAYER_GAP_PT + padding + getMaximumRise(layer) * GAP_PER_RISE_RATIO);
  }
}

/** Returns how far the cluster extends to the left and right of its layers. */
export function getClusterPadding(cluster: TreeNode): number {
  const innerPadding = cluster.children
    .filter(isCluster)
    .reduce((max, child) => Math.max(max, getClusterPadding(child)), 0);
  return innerPadding + CLUSTER_PADDING_PT;
}

function getMaximumRise({ vertices }: Layer): number {
  let rise = 0;
  for (const { y, successors } of vertices) {
    for (const successor of successors) rise = Math.max(rise, Math.abs(successor.y - y));
  }
  return rise;
}

function roundUpToGrid(length: number): number {
  return Math.ceil(length / GRID_SIZE_PT) * GRID_SIZE_PT;
}
