import { getBoundingBox, getCenter, intersectsBounds } from '@terrace/layout';
import { updateElement, type NodeKey } from '@terrace/xml';

import { listContents, listExpandedServices } from '../diagram/containment';
import { beginDiagramEdit, storeDiagram, writeGeometry, type DiagramEdit } from '../diagram/diagramEdit';
import { createFrameBounds, createRoundedBounds, createShape } from '../diagram/placement';
import { getDiagram, lookUpKeys } from '../diagram/queries';
import { COLLAPSED_SERVICE_SIZE } from '../diagram/shapeGeometry';
import type { Diagram, Shape } from '../diagram/types';
import type { DmnDocument } from '../document/DmnDocument';
import { insertInSchemaOrder } from '../document/schemaOrder';
import { ensureReferenceableIds, getHref } from '../editing/elementIds';
import { insertElementNode } from '../editing/modelNodes';
import { updateServiceInputs } from '../editing/serviceInputs';
import { getModelIndex, type ModelIndex } from '../model/modelIndex';
import { getElement } from '../model/queries';
import type { AddedElement } from './addElement';
import type { ShapeSelection } from './moveShapes';
import { setServiceCollapsed } from './setServiceCollapsed';

const EMPTY_COMPARTMENT_HEIGHT_PT = 20;

/** Lists the selected decisions that a new service can take: those of this model that lie in no other service. */
export function listServiceCandidates(document: DmnDocument, { diagramIndex, shapeKeys }: ShapeSelection): Shape[] {
  const diagram = getDiagram(document, diagramIndex);
  const decisions = lookUpKeys(diagram.shapesByKey, shapeKeys).filter(
    ({ key, kind, elementKey }) =>
      kind === 'decision' && key === elementKey && !getElement(document, elementKey).isImported,
  );
  if (decisions.length === 0) return decisions;
  const services = listExpandedServices(diagram.shapes);
  const enclosedShapes = new Set(services.flatMap((service) => listContents(document, diagram, service)));
  return decisions.filter((decision) => !enclosedShapes.has(decision));
}

/** Returns the members that another member requires. A service needs an output, so a closed cycle gives none. */
function collectEncapsulatedKeys({ connections }: ModelIndex, memberKeys: readonly NodeKey[]): Set<NodeKey> {
  const members = new Set<NodeKey | undefined>(memberKeys);
  const requiredKeys = new Set(
    connections.flatMap(({ kind, sourceKey, targetKey }) =>
      kind === 'information' && members.has(sourceKey) && members.has(targetKey) ? (sourceKey ?? []) : [],
    ),
  );
  return requiredKeys.size < members.size ? requiredKeys : new Set();
}

/** Returns a frame around `members` as they lie, unless it would cover another shape or no divider could part them. */
function findEnclosingFrame(
  diagram: Diagram,
  members: readonly Shape[],
  encapsulatedKeys: ReadonlySet<NodeKey>,
): Pick<Shape, 'bounds' | 'dividerY'> | undefined {
  const frame = createFrameBounds(members);
  const outputs = getBoundingBox(members.filter(({ key }) => !encapsulatedKeys.has(key)).map(({ bounds }) => bounds));
  const outputsBottom = outputs.y + outputs.height;
  const bounds = { ...frame, height: frame.height + (encapsulatedKeys.size === 0 ? EMPTY_COMPARTMENT_HEIGHT_PT : 0) };
  const encapsulatedTop = members
    .filter(({ key }) => encapsulatedKeys.has(key))
    .reduce((top, member) => Math.min(top, member.bounds.y), bounds.y + bounds.height);
  const memberSet = new Set(members);
  const coversOther = diagram.shapes.some(
    (shape) => shape.kind !== 'group' && !memberSet.has(shape) && intersectsBounds(bounds, shape.bounds),
  );
  if (coversOther || encapsulatedTop < outputsBottom) return undefined;
  return { bounds, dividerY: Math.round((outputsBottom + encapsulatedTop) / 2) };
}

/** Expanding a collapsed service lays its members out in its compartments, in free space. */
function layOutMembers(edit: DiagramEdit, serviceKey: NodeKey, members: readonly Shape[]): DmnDocument {
  const center = getCenter(getBoundingBox(members.map(({ bounds }) => bounds)));
  const shape = createShape(serviceKey, 'decisionService', createRoundedBounds(center, COLLAPSED_SERVICE_SIZE));
  const document = writeGeometry(edit, { shapes: [{ ...shape, dividerY: undefined, isCollapsed: true }], edges: [] });
  return setServiceCollapsed(document, { diagramIndex: edit.diagramIndex, shapeKey: serviceKey, isCollapsed: false });
}

/**
 * Adds a decision service of the selected decisions. They move only if it cannot enclose them where they are.
 * @throws RangeError if `listServiceCandidates` lists none.
 */
export function createDecisionService(
  document: DmnDocument,
  { name, ...selection }: ShapeSelection & { readonly name: string },
): AddedElement {
  const { diagramIndex, shapeKeys } = selection;
  const members = listServiceCandidates(document, selection);
  if (members.length === 0) throw new RangeError(`shapeKeys [${shapeKeys}] has no decision outside a service`);
  const memberKeys = members.map(({ elementKey }) => elementKey);
  const edit = beginDiagramEdit(ensureReferenceableIds(storeDiagram(document), memberKeys), diagramIndex);
  const { document: extendedDocument, element } = insertElementNode(edit.document, 'decisionService', name);

  const encapsulatedKeys = collectEncapsulatedKeys(edit.index, memberKeys);
  const references = memberKeys.map((key) => ({
    localName: encapsulatedKeys.has(key) ? 'encapsulatedDecision' : 'outputDecision',
    attributes: { href: getHref(edit.index, key) },
  }));
  const filledDocument = updateServiceInputs(
    getModelIndex(extendedDocument),
    updateElement(extendedDocument, element.key, (node) => insertInSchemaOrder(document, node, references)),
  );

  const filledEdit = { ...edit, document: filledDocument };
  const frame = findEnclosingFrame(edit.diagram, members, encapsulatedKeys);
  if (frame === undefined)
    return { document: layOutMembers(filledEdit, element.key, members), elementKey: element.key };
  const shape = { ...createShape(element.key, 'decisionService', frame.bounds), dividerY: frame.dividerY };
  return { document: writeGeometry(filledEdit, { shapes: [shape], edges: [] }), elementKey: element.key };
}
