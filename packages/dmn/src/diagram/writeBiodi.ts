import type { Point } from '@terrace/layout';
import {
  appendChildren,
  declareNamespace,
  findParent,
  getElementByKey,
  inheritNamespace,
  updateElement,
  type ElementTemplate,
  type NodeKey,
  type XmlElement,
} from '@terrace/xml';

import { upsertChild } from '../document/childElements';
import type { DmnDocument } from '../document/DmnDocument';
import { appendToList } from '../model/maps';
import { formatHref } from '../model/placeholders';
import { readRootChild } from '../model/records';
import type { DiagramEdit } from './diagramEdit';
import { isWaypointNode } from './diagramNodes';
import type { DiagramSource } from './diagramSource';
import { isBiodiNamespace } from './readBiodi';
import type { Edge, GeometryChange } from './types';
import { UpdateBatch } from './UpdateBatch';
import { formatBounds, formatPoint, setBoundsAttributes, setWaypointNodes } from './writeCoordinates';

const DEFAULT_NAMESPACE = 'http://bpmn.io/schema/dmn/biodi/1.0';
const DEFAULT_WAYPOINT_NAME = 'waypoints';

function findNamespace(root: XmlElement, source: DiagramSource): string | undefined {
  const [firstShape] = source.shapes.values();
  return firstShape?.node?.namespace ?? Array.from(root.scope.values()).find(isBiodiNamespace);
}

/** Files spell it `waypoint` or `waypoints`. */
function findWaypointName(source: DiagramSource): string | undefined {
  for (const { node } of source.edges.values()) {
    const waypointNode = node?.children.find(isWaypointNode);
    if (waypointNode) return waypointNode.localName;
  }
  return undefined;
}

/** An association holds its own edge; the edge of a requirement is in the element that owns the requirement. */
function getEdgeOwner(document: DmnDocument, { kind, connectionKey }: Edge): XmlElement {
  const owner = kind === 'association' ? undefined : findParent(document, connectionKey);
  return owner ?? getElementByKey(document, connectionKey);
}

export function writeBiodi({ document, index, source }: DiagramEdit, { shapes, edges }: GeometryChange): DmnDocument {
  const existingNamespace = findNamespace(document.root, source);
  const namespace = existingNamespace ?? DEFAULT_NAMESPACE;
  const waypointName = findWaypointName(source) ?? DEFAULT_WAYPOINT_NAME;
  const createWaypoint = (point: Point): ElementTemplate => ({
    localName: waypointName,
    attributes: formatPoint(point),
  });
  const batch = new UpdateBatch();
  const newNodesByOwnerKey = new Map<NodeKey, ElementTemplate[]>();
  const addNode = (ownerKey: NodeKey, template: ElementTemplate): void =>
    appendToList(newNodesByOwnerKey, ownerKey, { ...template, namespace, preferredPrefix: 'biodi' });

  for (const { key, elementKey, bounds } of shapes) {
    const nodeKey = source.shapes.get(key)?.node?.key;
    const target = index.resolver.targetsByPlaceholderKey.get(elementKey);
    if (nodeKey !== undefined) {
      batch.add(nodeKey, (node) => setBoundsAttributes(node, bounds));
    } else if (key === elementKey) {
      const attributes = { source: target && formatHref(target), ...formatBounds(bounds) };
      addNode(target ? document.root.key : elementKey, { localName: 'bounds', attributes });
    }
  }
  for (const edge of edges) {
    const nodeKey = source.edges.get(edge.key)?.node?.key;
    if (nodeKey !== undefined) {
      batch.add(nodeKey, (node) => setWaypointNodes(node, edge.waypoints, createWaypoint));
    } else if (edge.key === edge.connectionKey) {
      const owner = getEdgeOwner(document, edge);
      const sourceId = readRootChild(owner).connections.find(({ key }) => key === edge.key)?.source?.id;
      addNode(owner.key, {
        localName: 'edge',
        attributes: { source: sourceId },
        children: edge.waypoints.map(createWaypoint),
      });
    }
  }
  if (newNodesByOwnerKey.size === 0) return batch.apply(document);

  const declaredDocument = existingNamespace
    ? document
    : updateElement(document, document.root.key, (root) => declareNamespace(root, namespace, 'biodi'));
  for (const [ownerKey, nodes] of newNodesByOwnerKey) {
    const appendNodes = (extensions: XmlElement): XmlElement =>
      appendChildren(inheritNamespace(extensions, declaredDocument.root, namespace), nodes);
    batch.add(ownerKey, (owner) => upsertChild(document, owner, { localName: 'extensionElements' }, appendNodes));
  }
  return batch.apply(declaredDocument);
}
