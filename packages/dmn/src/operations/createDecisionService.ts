import { getBoundingBox, getCenter } from '@terrace/layout';
import { updateElement, type NodeKey } from '@terrace/xml';

import { listContents, listExpandedServices } from '../diagram/containment';
import { beginDiagramEdit, storeDiagram, writeGeometry } from '../diagram/diagramEdit';
import { createRoundedBounds, createShape } from '../diagram/placement';
import { getDiagram, lookUpKeys } from '../diagram/queries';
import { COLLAPSED_SERVICE_SIZE } from '../diagram/shapeGeometry';
import type { Shape } from '../diagram/types';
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

/**
 * Adds a decision service of the selected decisions, and lays them out in its compartments.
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

  const center = getCenter(getBoundingBox(members.map(({ bounds }) => bounds)));
  const shape = createShape(element.key, 'decisionService', createRoundedBounds(center, COLLAPSED_SERVICE_SIZE));
  const collapsedDocument = writeGeometry(
    { ...edit, document: filledDocument },
    { shapes: [{ ...shape, dividerY: undefined, isCollapsed: true }], edges: [] },
  );
  return {
    document: setServiceCollapsed(collapsedDocument, { diagramIndex, shapeKey: element.key, isCollapsed: false }),
    elementKey: element.key,
  };
}
