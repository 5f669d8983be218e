import { findChild, getAttribute, memoizeByElement, type NodeKey, type XmlElement } from '@terrace/xml';

import type { ModelIndex } from '../model/modelIndex';
import { readRootChild } from '../model/records';
import { readReference } from '../model/references';
import { readBounds, readWaypoints, type EdgeGeometry, type ShapeGeometry } from './diagramNodes';
import type { DiagramSource, EdgeSource, ShapeSource } from './diagramSource';

const BIODI_NAMESPACE_PATTERN = /^https?:\/\/bpmn\.io\/(schema\/dmn\/biodi\/|ns\/di)/;

interface BiodiRecord {
  readonly shapes: readonly { node: XmlElement; geometry: ShapeGeometry }[];
  readonly edges: readonly { node: XmlElement; sourceId: string | undefined; geometry: EdgeGeometry }[];
}

export function isBiodiNamespace(namespace: string): boolean {
  return BIODI_NAMESPACE_PATTERN.test(namespace);
}

/** Returns whether `node` is a `biodi:bounds` or a `biodi:edge`. */
export function isBiodiGeometry({ localName, namespace }: XmlElement): boolean {
  return (localName === 'bounds' || localName === 'edge') && isBiodiNamespace(namespace);
}

/** Early files name the source of an edge in an attribute called `target`. */
export function getEdgeSourceAttributeName(edgeNode: XmlElement): string {
  return getAttribute(edgeNode, 'source') === undefined ? 'target' : 'source';
}

const readBiodiRecord = memoizeByElement((owner): BiodiRecord => {
  const nodes = findChild(owner, 'extensionElements')?.children.filter(isBiodiGeometry) ?? [];
  return {
    shapes: nodes
      .filter(({ localName }) => localName === 'bounds')
      .map((node) => ({ node, geometry: { bounds: readBounds(node), dividerY: undefined, isCollapsed: false } })),
    edges: nodes
      .filter(({ localName }) => localName === 'edge')
      .map((node) => ({
        node,
        sourceId: getAttribute(node, getEdgeSourceAttributeName(node)),
        geometry: { waypoints: readWaypoints(node), sourceShapeId: undefined, targetShapeId: undefined },
      })),
  };
});

/**
 * Reads the geometry that DMN 1.1 files keep in the `extensionElements` of each element. A placeholder has no node, so
 * its bounds are in the model's `extensionElements`, with its `href` in the attribute `source`.
 */
export function readBiodi(root: XmlElement, index: ModelIndex): DiagramSource {
  const shapes = new Map<NodeKey, ShapeSource>();
  const edges = new Map<NodeKey, EdgeSource>();
  root.children.forEach((owner) => {
    const record = readBiodiRecord(owner);
    const shape = record.shapes[0];
    if (shape && index.elementsByKey.has(owner.key)) {
      shapes.set(owner.key, { elementKey: owner.key, node: shape.node, geometry: shape.geometry });
    }
    record.edges.forEach(({ node, sourceId, geometry }) => {
      const connection = readRootChild(owner).connections.find(
        ({ key, kind, source }) => (kind === 'association' || source?.id === sourceId) && !edges.has(key),
      );
      if (connection) edges.set(connection.key, { connectionKey: connection.key, node, geometry });
    });
  });
  for (const { node, geometry } of readBiodiRecord(root).shapes) {
    const elementKey = index.resolver.findPlaceholderKey(
      index.resolver.findReferenceTarget(readReference(node, 'source')),
    );
    if (elementKey !== undefined) shapes.set(elementKey, { elementKey, node, geometry });
  }
  return { format: 'biodi', name: '', shapes, edges };
}
