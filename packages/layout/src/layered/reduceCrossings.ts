import { getItem } from '../lookup';
import { setLayerOrder, type Layer, type Vertex } from './layeredGraph';
import { siftLayer } from './siftLayer';
import { sortLayer, type FixedSide } from './sortLayer';

const SWEEP_COUNT = 6;
const SIFTING_PASS_COUNT = 5;
/** A small graph is ordered from several starting points, up to this many vertices in total. */
const ATTEMPT_VERTEX_BUDGET = 1200;
const MAX_ATTEMPT_COUNT = 16;

interface Ordering {
  readonly crossingCount: number;
  readonly vertexLists: readonly Vertex[][];
}

/** Orders the vertices of each layer so that few edges cross. */
export function reduceCrossings(layers: readonly Layer[]): void {
  // Starting in the last layer gives a tree of requirements no crossings, with siblings in the order of their edges.
  const vertices = [...layers].reverse().flatMap((layer) => layer.vertices);
  const attemptCount = Math.min(MAX_ATTEMPT_COUNT, Math.ceil(ATTEMPT_VERTEX_BUDGET / vertices.length));
  let best = findOrdering(layers, getItem(vertices, 0));
  for (let attempt = 1; attempt < attemptCount && best.crossingCount > 0; attempt++) {
    const ordering = findOrdering(layers, getItem(vertices, Math.floor((attempt * vertices.length) / attemptCount)));
    if (ordering.crossingCount < best.crossingCount) best = ordering;
  }
  restoreOrdering(layers, best);
}

function findOrdering(layers: readonly Layer[], root: Vertex): Ordering {
  const reversedLayers = [...layers].reverse();
  orderDepthFirst(layers, root);
  let best = captureOrdering(layers);
  const keepIfBetter = (): void => {
    const ordering = captureOrdering(layers);
    if (ordering.crossingCount < best.crossingCount) best = ordering;
  };

  for (let sweep = 0; sweep < SWEEP_COUNT && best.crossingCount > 0; sweep++) {
    if (sweep % 2 === 0) sortByBarycenter(reversedLayers, 'successors');
    else sortByBarycenter(layers, 'predecessors');
    keepIfBetter();
  }
  restoreOrdering(layers, best);
  for (let pass = 0; pass < SIFTING_PASS_COUNT && best.crossingCount > 0; pass++) {
    for (const layer of pass % 2 === 0 ? layers : reversedLayers) siftLayer(layer);
    keepIfBetter();
  }
  return best;
}

function orderDepthFirst(layers: readonly Layer[], root: Vertex): void {
  const visitedVertices = new Set<Vertex>();
  // Vertices that only a cluster or a bypass connects to the root are reached from the bottom of the stack.
  const stack = layers.flatMap((layer) => layer.vertices).reverse();
  stack.push(root);
  for (let vertex = stack.pop(); vertex; vertex = stack.pop()) {
    if (visitedVertices.has(vertex)) continue;
    vertex.barycenter = visitedVertices.size;
    visitedVertices.add(vertex);
    for (const neighbor of vertex.predecessors.concat(vertex.successors).reverse()) stack.push(neighbor);
  }
  for (const layer of layers) sortLayer(layer, 'predecessors');
}

function sortByBarycenter(layers: readonly Layer[], fixedSide: FixedSide): void {
  for (const layer of layers) {
    // A vertex without neighbors on the fixed side stays below the vertex above it.
    let barycenter = 0;
    for (const vertex of layer.vertices) {
      const neighbors = vertex[fixedSide];
      if (neighbors.length > 0) barycenter = neighbors.reduce(addPosition, 0) / neighbors.length;
      vertex.barycenter = barycenter;
    }
    sortLayer(layer, fixedSide);
  }
}

function addPosition(sum: number, vertex: Vertex): number {
  return sum + vertex.position;
}

function captureOrdering(layers: readonly Layer[]): Ordering {
  let crossingCount = 0;
  for (let index = 1; index < layers.length; index++) {
    crossingCount += countLayerCrossings(getItem(layers, index - 1), getItem(layers, index));
  }
  return { crossingCount, vertexLists: layers.map((layer) => [...layer.vertices]) };
}

function restoreOrdering(layers: readonly Layer[], { vertexLists }: Ordering): void {
  for (const layer of layers) setLayerOrder(layer, [...getItem(vertexLists, layer.index)]);
}

/** Counts inversions with a Fenwick tree of the edge ends seen so far, indexed from the bottom of `rightLayer`. */
function countLayerCrossings(leftLayer: Layer, rightLayer: Layer): number {
  const size = rightLayer.vertices.length;
  const tree = new Array<number>(size + 1).fill(0);
  let crossingCount = 0;
  for (const { successors } of leftLayer.vertices) {
    for (const { position } of successors) {
      for (let index = size - position - 1; index > 0; index -= index & -index) crossingCount += tree[index] ?? 0;
    }
    for (const { position } of successors) {
      for (let index = size - position; index <= size; index += index & -index) tree[index] = (tree[index] ?? 0) + 1;
    }
  }
  return crossingCount;
}
