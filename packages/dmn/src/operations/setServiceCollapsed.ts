import { getBoundingBox, getCenter, subtractPoints } from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import { listContents, listExpandedServices } from '../diagram/containment';
import { beginDiagramEdit, writeGeometry, type DiagramEdit } from '../diagram/diagramEdit';
import { addFollowingEdges, addRevealedEdges, translateEdge } from '../diagram/edgeRouting';
import { computeDiagramLayout } from '../layout/computeDiagramLayout';
import { createRoundedBounds, createShape, findFreePosition, translateShape } from '../diagram/placement';
import { getDiagram, getShape, lookUpKeys } from '../diagram/queries';
import { COLLAPSED_SERVICE_SIZE, DEFAULT_SIZES } from '../diagram/shapeGeometry';
import type { GeometryChange, Shape } from '../diagram/types';
import type { DmnDocument } from '../document/DmnDocument';
import { removeShapeNodes } from '../editing/removal';
import { getElement, listMemberKeys } from '../model/queries';

interface SetServiceCollapsedParameters {
  readonly diagramIndex: number;
  readonly shapeKey: NodeKey;
  readonly isCollapsed: boolean;
}

/** A decision that another expanded service shows stays where it is. */
function collectSharedShapeKeys({ document, diagram }: DiagramEdit, service: Shape): Set<NodeKey> {
  const otherServices = listExpandedServices(diagram.shapes).filter(({ key }) => key !== service.key);
  return new Set(otherServices.flatMap((other) => listContents(document, diagram, other)).map(({ key }) => key));
}

function collapseService(edit: DiagramEdit, service: Shape): DmnDocument {
  const sharedKeys = collectSharedShapeKeys(edit, service);
  const hiddenKeys = listContents(edit.document, edit.diagram, service)
    .map(({ key }) => key)
    .filter((key) => !sharedKeys.has(key));
  const remainingEdit = beginDiagramEdit(removeShapeNodes(edit, hiddenKeys), edit.diagramIndex);
  const bounds = createRoundedBounds(getCenter(service.bounds), COLLAPSED_SERVICE_SIZE);
  const shapes = [{ ...service, bounds, dividerY: undefined, isCollapsed: true }];
  return writeGeometry(remainingEdit, addFollowingEdges(remainingEdit.diagram, { shapes, edges: [] }));
}

function layOutService(edit: DiagramEdit, service: Shape): GeometryChange {
  const { document, diagram, index } = edit;
  const element = getElement(document, service.elementKey);
  const sharedKeys = collectSharedShapeKeys(edit, service);
  const members = lookUpKeys(index.elementsByKey, listMemberKeys(element)).filter(({ key }) => !sharedKeys.has(key));
  const memberKeys = new Set(members.map(({ key }) => key));
  const bounds = createRoundedBounds(getCenter(service.bounds), DEFAULT_SIZES.decisionService);
  const expandedService = { ...createShape(service.elementKey, service.kind, bounds), key: service.key };
  if (members.length === 0) return { shapes: [expandedService], edges: [] };
  const edges = index.connections.flatMap(({ key, kind, sourceKey, targetKey }) =>
    sourceKey !== undefined && targetKey !== undefined && memberKeys.has(sourceKey) && memberKeys.has(targetKey)
      ? { key, connectionKey: key, kind, sourceShapeKey: sourceKey, targetShapeKey: targetKey }
      : [],
  );
  const memberShapes = members.map((member) => ({
    key: member.key,
    element: member,
    current: diagram.shapesByKey.get(member.key),
  }));
  return computeDiagramLayout({
    shapes: [{ key: service.key, element, current: expandedService }, ...memberShapes],
    edges,
  });
}

function expandService(edit: DiagramEdit, service: Shape): DmnDocument {
  const { document, diagram } = edit;
  const layout = layOutService(edit, service);
  const layoutKeys = new Set(layout.shapes.map(({ key }) => key));
  const layoutBounds = getBoundingBox(layout.shapes.map(({ bounds }) => bounds));
  const obstacles = diagram.shapes.filter(({ key, kind }) => !layoutKeys.has(key) && kind !== 'group');
  const freeBounds = findFreePosition(createRoundedBounds(getCenter(service.bounds), layoutBounds), obstacles);
  const offset = subtractPoints(freeBounds, layoutBounds);
  const shapes = layout.shapes.map((shape) => translateShape(shape, offset));
  const edges = layout.edges.map((edge) => translateEdge(edge, offset));
  return writeGeometry(edit, addRevealedEdges(document, diagram, addFollowingEdges(diagram, { shapes, edges })));
}

/**
 * Collapses or expands a decision service on one diagram; its members do not change. As DMN specifies, the members of
 * a collapsed service have no shapes, so expanding lays them out anew.
 */
export function setServiceCollapsed(
  document: DmnDocument,
  { diagramIndex, shapeKey, isCollapsed }: SetServiceCollapsedParameters,
): DmnDocument {
  const service = getShape(getDiagram(document, diagramIndex), shapeKey);
  if (service.kind !== 'decisionService') throw new RangeError(`shapeKey ${shapeKey} is not a decision service`);
  if (service.isCollapsed === isCollapsed || getElement(document, service.elementKey).isImported) return document;
  const edit = beginDiagramEdit(document, diagramIndex);
  const storedService = getShape(edit.diagram, shapeKey);
  return isCollapsed ? collapseService(edit, storedService) : expandService(edit, storedService);
}
