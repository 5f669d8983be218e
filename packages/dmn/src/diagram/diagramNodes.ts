import type { Point } from '@terrace/layout';
import { findChild, getAttribute, memoizeByElement, type XmlElement } from '@terrace/xml';

import type { QualifiedReference } from '../model/ReferenceResolver';
import { getId } from '../model/references';

/** A larger coordinate is treated as unreadable: no viewport can show it beside the others. */
const MAX_COORDINATE_PT = 10_000_000;

/** Stored bounds whose size can be missing, unreadable or not positive. */
export interface StoredBounds extends Point {
  readonly width: number | undefined;
  readonly height: number | undefined;
}

export interface ShapeGeometry {
  /** Undefined if the position is unreadable. */
  readonly bounds: StoredBounds | undefined;
  readonly dividerY: number | undefined;
  readonly isCollapsed: boolean;
}

export interface EdgeGeometry {
  readonly waypoints: readonly Point[];
  readonly sourceShapeId: string | undefined;
  readonly targetShapeId: string | undefined;
}

/** Tools use several namespaces for the same diagram vocabulary, so only the local name is compared. */
export function findDiagramChild(parent: XmlElement, localName: string): XmlElement | undefined {
  return parent.children.find((child) => child.localName === localName);
}

export const findDiagramRoot = memoizeByElement((root) => findDiagramChild(root, 'DMNDI'));

function listDiagramChildren(parent: XmlElement | undefined): XmlElement[] {
  return parent?.children.filter((child) => child.localName === 'DMNDiagram') ?? [];
}

export function listDiagramNodes(root: XmlElement): XmlElement[] {
  return listDiagramChildren(findDiagramRoot(root));
}

/** Lists the diagrams that a tool embedded in the model's `extensionElements`. */
export function listEmbeddedDiagramNodes(root: XmlElement): XmlElement[] {
  const extensions = findChild(root, 'extensionElements');
  return listDiagramChildren(extensions && (findDiagramRoot(extensions) ?? extensions));
}

function readCoordinate(node: XmlElement, name: string): number | undefined {
  const value = Number.parseFloat(getAttribute(node, name) ?? '');
  return Math.abs(value) <= MAX_COORDINATE_PT ? value : undefined;
}

function readLength(node: XmlElement, name: string): number | undefined {
  const value = readCoordinate(node, name);
  return value !== undefined && value > 0 ? value : undefined;
}

export function readPoint(node: XmlElement): Point | undefined {
  const x = readCoordinate(node, 'x');
  const y = readCoordinate(node, 'y');
  return x === undefined || y === undefined ? undefined : { x, y };
}

export function readBounds(node: XmlElement | undefined): StoredBounds | undefined {
  const position = node && readPoint(node);
  if (!node || !position) return undefined;
  return { x: position.x, y: position.y, width: readLength(node, 'width'), height: readLength(node, 'height') };
}

export function isWaypointNode({ localName }: XmlElement): boolean {
  return localName === 'waypoint' || localName === 'waypoints';
}

export function readWaypoints(node: XmlElement): Point[] {
  return node.children.flatMap((child) => (isWaypointNode(child) ? (readPoint(child) ?? []) : []));
}

function readQualifiedReference(node: XmlElement, attributeName: string): QualifiedReference {
  const value = getAttribute(node, attributeName)?.trim() ?? '';
  const separatorIndex = value.lastIndexOf(':');
  const prefix = separatorIndex === -1 ? undefined : value.slice(0, separatorIndex);
  return { node, value, prefix, id: value.slice(separatorIndex + 1) };
}

export const readShapeNode = memoizeByElement((node) => {
  const dividerNode = findDiagramChild(node, 'DMNDecisionServiceDividerLine');
  const collapsedValue = getAttribute(node, 'isCollapsed')?.trim();
  return {
    id: getId(node),
    reference: readQualifiedReference(node, 'dmnElementRef'),
    bounds: readBounds(findDiagramChild(node, 'Bounds')),
    dividerY: dividerNode && readWaypoints(dividerNode)[0]?.y,
    isCollapsed: collapsedValue === 'true' || collapsedValue === '1',
  };
});

export const readEdgeNode = memoizeByElement((node) => ({
  reference: readQualifiedReference(node, 'dmnElementRef'),
  waypoints: readWaypoints(node),
  sourceShapeId: readQualifiedReference(node, 'sourceElement').id || undefined,
  targetShapeId: readQualifiedReference(node, 'targetElement').id || undefined,
}));
