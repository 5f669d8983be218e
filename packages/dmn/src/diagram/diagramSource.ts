import type { NodeKey, XmlElement } from '@terrace/xml';

import type { EdgeGeometry, ShapeGeometry } from './diagramNodes';

export interface ShapeSource {
  readonly elementKey: NodeKey;
  /** The `DMNShape` or `biodi:bounds`; undefined in a generated layout. */
  readonly node: XmlElement | undefined;
  readonly geometry: ShapeGeometry;
}

export interface EdgeSource {
  readonly connectionKey: NodeKey;
  /** The `DMNEdge` or `biodi:edge`; undefined in a generated layout. */
  readonly node: XmlElement | undefined;
  readonly geometry: EdgeGeometry;
}

/** The geometry of one diagram with resolved references, by shape key and edge key, whatever its storage format. */
export interface DiagramSource {
  readonly format: 'dmndi' | 'biodi' | 'embedded' | 'generated';
  readonly name: string;
  /** True for a `DMNDiagram` in which each node names, by a plain ID, something that no other node names. */
  readonly isOneToOne?: boolean;
  readonly shapes: ReadonlyMap<NodeKey, ShapeSource>;
  readonly edges: ReadonlyMap<NodeKey, EdgeSource>;
}

export function hasVisibleShape({ shapes }: DiagramSource): boolean {
  for (const { geometry } of shapes.values()) {
    if (geometry.bounds) return true;
  }
  return false;
}
