import { connectOutlines } from '@terrace/layout';
import {
  getElementByKey,
  removeChildren,
  removeElements,
  setAttribute,
  updateElement,
  type XmlElement,
} from '@terrace/xml';

import type { DiagramEdit } from '../diagram/diagramEdit';
import { findDiagramNodes } from '../diagram/diagramReferences';
import { addFollowingEdges } from '../diagram/edgeRouting';
import { getDiagram, getEdge, getEdgeEnd, getShape } from '../diagram/queries';
import { getOutline } from '../diagram/shapeGeometry';
import type { Diagram, Edge } from '../diagram/types';
import { upsertChild } from '../document/childElements';
import type { DmnDocument } from '../document/DmnDocument';
import { insertInSchemaOrder } from '../document/schemaOrder';
import { beginConnectionEdit, getConnectionEnd } from '../editing/connectionEnds';
import { applyGeometryChange, commitDiagramEdit } from '../editing/geometryChange';
import { createRequirementReference, insertNodes, type ConnectionEnd } from '../editing/modelNodes';
import { isReferenceNode } from '../model/records';
import { checkReconnection, getAllowedKind, getModelKey, type ReconnectionParameters } from '../rules/checkConnection';

type EndName = ReconnectionParameters['end'];

function rerouteEdge(diagram: Diagram, edge: Edge, { end, shapeKey }: ReconnectionParameters): Edge {
  const sourceShapeKey = end === 'source' ? shapeKey : edge.sourceShapeKey;
  const targetShapeKey = end === 'target' ? shapeKey : edge.targetShapeKey;
  const source = getOutline(getEdgeEnd(diagram, sourceShapeKey));
  const target = getOutline(getEdgeEnd(diagram, targetShapeKey));
  return { ...edge, sourceShapeKey, targetShapeKey, waypoints: connectOutlines(source, target) };
}

function replaceConnectionEnd(
  document: DmnDocument,
  { kind, connectionKey }: Edge,
  end: EndName,
  newEnd: ConnectionEnd,
): DmnDocument {
  if (kind === 'association') {
    const setHref = (node: XmlElement): XmlElement => setAttribute(node, 'href', newEnd.href);
    return updateElement(document, connectionKey, (node) =>
      upsertChild(document, node, { localName: `${end}Ref` }, setHref),
    );
  }
  if (end === 'target') {
    const requirement = getElementByKey(document, connectionKey);
    return insertNodes(removeElements(document, [connectionKey]), newEnd.key, [requirement]);
  }
  return updateElement(document, connectionKey, (node) => {
    const extendedNode = insertInSchemaOrder(document, node, [createRequirementReference(newEnd)]);
    return removeChildren(extendedNode, (child) => node.children.includes(child) && isReferenceNode(child, node));
  });
}

/** Other diagrams lose the edge's route, and draw it anew. A `biodi:edge` names its source, so it is written again. */
function removeStaleEdgeNodes(edit: DiagramEdit, { key, connectionKey }: Edge): DiagramEdit {
  const edges = new Map(edit.source.edges);
  if (edit.source.format === 'biodi') edges.delete(key);
  const keptNode = edges.get(key)?.node;
  const staleNodes = findDiagramNodes(edit.document, new Set([connectionKey])).filter((node) => node !== keptNode);
  const document = removeElements(
    edit.document,
    staleNodes.map((node) => node.key),
  );
  return { ...edit, document, source: { ...edit.source, edges } };
}

/** Moves one end of an edge to another shape. @throws RangeError if `checkReconnection` refuses it. */
export function reconnectEdge(document: DmnDocument, parameters: ReconnectionParameters): DmnDocument {
  const { diagramIndex, edgeKey, end, shapeKey } = parameters;
  const diagram = getDiagram(document, diagramIndex);
  const edge = getEdge(diagram, edgeKey);
  const previousEnd = getEdgeEnd(diagram, end === 'source' ? edge.sourceShapeKey : edge.targetShapeKey);
  if (previousEnd.key === shapeKey) return document;
  getAllowedKind(checkReconnection(document, parameters));
  const shape = getShape(diagram, shapeKey);
  const change = addFollowingEdges(diagram, { shapes: [], edges: [rerouteEdge(diagram, edge, parameters)] });
  if (getModelKey(previousEnd) === shape.elementKey) return applyGeometryChange(document, diagramIndex, change);

  const edit = removeStaleEdgeNodes(beginConnectionEdit(document, diagramIndex, [shapeKey]), edge);
  const reconnectedDocument = replaceConnectionEnd(edit.document, edge, end, getConnectionEnd(edit, shape));
  return commitDiagramEdit({ ...edit, document: reconnectedDocument }, change);
}
