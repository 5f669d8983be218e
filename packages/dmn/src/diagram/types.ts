import type { Bounds, Point } from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import type { Connection, ConnectionKind, DmnElement, ElementKind } from '../model/types';

export interface Shape {
  /**
   * Unique on its diagram. The first shape of an element has the element's key, so the key is the same before and
   * after a generated layout is stored. A further shape of the same element has the key of its XML node.
   */
  readonly key: NodeKey;
  readonly elementKey: NodeKey;
  readonly kind: ElementKind;
  readonly bounds: Bounds;
  /** The y coordinate of the divider, in diagram coordinates. Defined exactly for an expanded decision service. */
  readonly dividerY: number | undefined;
  readonly isCollapsed: boolean;
}

export interface Edge {
  /** Unique on its diagram. The first edge of a connection has the connection's key, whether or not it is stored. */
  readonly key: NodeKey;
  readonly connectionKey: NodeKey;
  readonly kind: ConnectionKind;
  /** A shape key, or an edge key where an association ends on a requirement. */
  readonly sourceShapeKey: NodeKey;
  readonly targetShapeKey: NodeKey;
  /** At least two points, from the source to the target. */
  readonly waypoints: readonly Point[];
}

/** Shapes and edges that an edit leaves unchanged keep their object identity. */
export interface Diagram {
  readonly name: string;
  /** True while the geometry is computed and not part of the file. */
  readonly isGenerated: boolean;
  /** In painting order: groups and expanded decision services, largest first, then all other shapes. */
  readonly shapes: readonly Shape[];
  readonly edges: readonly Edge[];
  readonly shapesByKey: ReadonlyMap<NodeKey, Shape>;
  readonly edgesByKey: ReadonlyMap<NodeKey, Edge>;
}

/** The new state of the shapes and edges that a gesture or an edit changes. */
export interface GeometryChange {
  readonly shapes: readonly Shape[];
  readonly edges: readonly Edge[];
}

export interface ResolvedSelection {
  readonly shapes: readonly Shape[];
  readonly edges: readonly Edge[];
  /** The elements of `shapes`, and selected elements that are not on the diagram, each once. */
  readonly elements: readonly DmnElement[];
  /** The connections of `edges`, and selected connections that are not on the diagram, each once. */
  readonly connections: readonly Connection[];
}
