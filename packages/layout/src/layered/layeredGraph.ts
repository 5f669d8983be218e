import type { Link, TreeNode } from './components';

/**
 * What a vertex stands for: a node with its attached notes, the passage of a longer edge through a layer, or a
 * horizontal line of a cluster.
 */
export type VertexKind = 'node' | 'passage' | 'topBorder' | 'divider' | 'bottomBorder';

/** Occupies one position in one layer. Its neighbors are in the two adjacent layers. */
export interface Vertex {
  readonly kind: VertexKind;
  readonly layer: Layer;
  readonly predecessors: Vertex[];
  readonly successors: Vertex[];
  readonly width: number;
  /** The space that the vertex takes above and below `y`. */
  readonly extentAbove: number;
  readonly extentBelow: number;
  /** The vertical distance from `y` to the attached notes, or Infinity without any. */
  noteDistance: number;
  /** For a border, the same line of the same cluster in the previous layer. */
  previousBorder: Vertex | undefined;
  /** The index in `layer.vertices`. */
  position: number;
  barycenter: number;
  y: number;
  /** The change of y per unit of x. Other than 0 only for a passage whose edge has been straightened. */
  slope: number;
}

/** The part of a cluster that lies in one layer. */
export interface Slice {
  readonly kind: 'slice';
  /** One border above each compartment, and one below the last. */
  readonly borders: readonly Vertex[];
  readonly compartments: readonly Entry[][];
  /** The slices of the same cluster in the adjacent layers. */
  previous: Slice | undefined;
  next: Slice | undefined;
  position: number;
  barycenter: number;
}

export type Entry = Vertex | Slice;

export interface Layer {
  readonly index: number;
  /** The vertices and slices that are in no cluster. */
  readonly entries: Entry[];
  /** All vertices, from top to bottom. */
  vertices: Vertex[];
  left: number;
  right: number;
}

/** A link, oriented from left to right. */
export interface Route {
  readonly link: Link;
  readonly isReversed: boolean;
  /** Runs around the whole component instead of through the layers between its ends. */
  readonly isBypass: boolean;
  readonly start: Vertex;
  readonly passages: readonly Vertex[];
  readonly end: Vertex;
}

export interface LayeredGraph {
  readonly layers: readonly Layer[];
  readonly routes: readonly Route[];
  /** The vertex of each leaf, and the top border of each cluster in its first layer. */
  readonly vertices: ReadonlyMap<TreeNode, Vertex>;
  /** The slices of each cluster, from left to right. */
  readonly slices: ReadonlyMap<TreeNode, readonly Slice[]>;
}

export function isBorder({ kind }: Vertex): boolean {
  return kind !== 'node' && kind !== 'passage';
}

export function setLayerOrder(layer: Layer, vertices: Vertex[]): void {
  layer.vertices = vertices;
  vertices.forEach((vertex, position) => (vertex.position = position));
}
