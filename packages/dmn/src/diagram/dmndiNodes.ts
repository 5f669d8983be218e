import { addPoints, getCenter, getPolylineMidpoint, subtractPoints, type Point } from '@terrace/layout';
import { removeChildren, replaceChild, setAttribute, type ElementTemplate, type XmlElement } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { createId } from '../document/ids';
import { insertInSchemaOrder } from '../document/schemaOrder';
import { findDiagramChild, readPoint, readShapeNode, readWaypoints } from './diagramNodes';
import type { Edge, Shape } from './types';
import { formatBounds, formatPoint, setBoundsAttributes, setCoordinates, setWaypointNodes } from './writeCoordinates';

const DIVIDER_NAME = 'DMNDecisionServiceDividerLine';

/** The attributes of a `DMNEdge` that tell apart several shapes of one element. */
export type EdgeEndAttributes = Readonly<Record<'sourceElement' | 'targetElement', string | undefined>>;

function createWaypoint({ namespaces }: DmnDocument, point: Point): ElementTemplate {
  return { localName: 'waypoint', namespace: namespaces.di, preferredPrefix: 'di', attributes: formatPoint(point) };
}

function createBounds({ namespaces }: DmnDocument, { bounds }: Shape): ElementTemplate {
  return { localName: 'Bounds', namespace: namespaces.dc, preferredPrefix: 'dc', attributes: formatBounds(bounds) };
}

function listDividerPoints({ bounds: { x, width }, dividerY }: Shape): Point[] {
  return dividerY === undefined ? [] : [x, x + width].map((pointX) => ({ x: pointX, y: dividerY }));
}

function createDivider(document: DmnDocument, shape: Shape): ElementTemplate {
  return {
    localName: DIVIDER_NAME,
    children: listDividerPoints(shape).map((point) => createWaypoint(document, point)),
  };
}

export function createShapeNode(document: DmnDocument, shape: Shape, dmnElementRef: string): ElementTemplate {
  const bounds = createBounds(document, shape);
  return {
    localName: 'DMNShape',
    attributes: { id: createId('DMNShape'), dmnElementRef, isCollapsed: shape.isCollapsed ? 'true' : undefined },
    children: shape.dividerY === undefined ? [bounds] : [bounds, createDivider(document, shape)],
  };
}

export function createEdgeNode(
  document: DmnDocument,
  edge: Edge,
  attributes: EdgeEndAttributes & { readonly dmnElementRef: string },
): ElementTemplate {
  return {
    localName: 'DMNEdge',
    attributes: { id: createId('DMNEdge'), ...attributes },
    children: edge.waypoints.map((point) => createWaypoint(document, point)),
  };
}

/** Label bounds are absolute, so other tools would leave the label behind. */
function translateLabel(node: XmlElement, offset: Point): XmlElement {
  const label = findDiagramChild(node, 'DMNLabel');
  const boundsNode = label && findDiagramChild(label, 'Bounds');
  const position = boundsNode && readPoint(boundsNode);
  if (!label || !boundsNode || !position) return node;
  const { x, y } = addPoints(position, offset);
  return replaceChild(node, label, replaceChild(label, boundsNode, setCoordinates(boundsNode, { x, y })));
}

function updateBounds(document: DmnDocument, node: XmlElement, shape: Shape): XmlElement {
  const boundsNode = findDiagramChild(node, 'Bounds');
  if (!boundsNode) return insertInSchemaOrder(document, node, [createBounds(document, shape)]);
  const { x, y, width = shape.bounds.width, height = shape.bounds.height } = readShapeNode(node).bounds ?? shape.bounds;
  const offset = subtractPoints(getCenter(shape.bounds), getCenter({ x, y, width, height }));
  return translateLabel(replaceChild(node, boundsNode, setBoundsAttributes(boundsNode, shape.bounds)), offset);
}

function updateDivider(document: DmnDocument, node: XmlElement, shape: Shape): XmlElement {
  const divider = findDiagramChild(node, DIVIDER_NAME);
  if (shape.dividerY === undefined) return removeChildren(node, (child) => child === divider);
  if (!divider) return insertInSchemaOrder(document, node, [createDivider(document, shape)]);
  const updatedDivider = setWaypointNodes(divider, listDividerPoints(shape), (point) =>
    createWaypoint(document, point),
  );
  return replaceChild(node, divider, updatedDivider);
}

/** Writes the geometry of `shape` into its `DMNShape`. Styles and extensions stay. */
export function updateShapeNode(document: DmnDocument, node: XmlElement, shape: Shape): XmlElement {
  const movedNode = updateBounds(document, node, shape);
  if (shape.kind !== 'decisionService') return movedNode;
  const dividedNode = updateDivider(document, movedNode, shape);
  if (readShapeNode(node).isCollapsed === shape.isCollapsed) return dividedNode;
  return setAttribute(dividedNode, 'isCollapsed', String(shape.isCollapsed));
}

export function updateEdgeNode(document: DmnDocument, node: XmlElement, { waypoints }: Edge): XmlElement {
  const updatedNode = setWaypointNodes(node, waypoints, (point) => createWaypoint(document, point));
  if (!findDiagramChild(node, 'DMNLabel')) return updatedNode;
  const offset = subtractPoints(getPolylineMidpoint(waypoints), getPolylineMidpoint(readWaypoints(node)));
  return translateLabel(updatedNode, offset);
}
