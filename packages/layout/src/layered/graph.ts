import type { Bounds, Size } from '../geometry/bounds';
import type { OutlineKind } from '../geometry/outline';
import type { Point } from '../geometry/point';

export interface GraphNode {
  /** For a cluster only the width is used, as its minimum. */
  readonly size: Size;
  readonly outlineKind: OutlineKind;
  /** A note with one edge goes directly above or below the node at the other end. */
  readonly isNote?: boolean;
  /** The child nodes, in compartments from top to bottom. A node with at least one child is a cluster. */
  readonly compartments?: readonly (readonly GraphNode[])[];
}

export interface GraphEdge {
  readonly source: GraphNode;
  readonly target: GraphNode;
  /** A directed edge runs from left to right unless it closes a cycle. Other edges may run either way. */
  readonly isDirected: boolean;
}

export interface Graph {
  /** The nodes that are in no cluster. */
  readonly nodes: readonly GraphNode[];
  readonly edges: readonly GraphEdge[];
}

export interface NodeLayout {
  readonly bounds: Bounds;
  /** The y coordinates of the lines between the compartments of a cluster. */
  readonly dividers: readonly number[];
}

export interface GraphLayout {
  readonly nodes: Map<GraphNode, NodeLayout>;
  /** The waypoints from source to target. Both ends lie on the outlines. */
  readonly edges: Map<GraphEdge, Point[]>;
}
