import type { NodeKey } from '@terrace/xml';

import { findServiceRole, listExpandedServices, type ServiceRole } from '../diagram/containment';
import type { Diagram, Shape } from '../diagram/types';
import { UpdateBatch } from '../diagram/UpdateBatch';
import type { DmnDocument } from '../document/DmnDocument';
import { insertInSchemaOrder } from '../document/schemaOrder';
import { indexByKey } from '../model/maps';
import { getModelIndex, type ModelIndex } from '../model/modelIndex';
import type { ServiceMembers } from '../model/types';
import { ensureReferenceableIds, getHref } from './elementIds';
import { removeServiceReferences, updateServiceInputs } from './serviceInputs';

const ROLE_NAMES: readonly ServiceRole[] = ['outputDecision', 'encapsulatedDecision'];

interface RoleChange {
  readonly serviceKey: NodeKey;
  readonly decisionKey: NodeKey;
  /** Undefined when the decision leaves the service. */
  readonly role: ServiceRole | undefined;
}

function getStoredRole(members: ServiceMembers, decisionKey: NodeKey): ServiceRole | undefined {
  if (members.outputDecisionKeys.includes(decisionKey)) return 'outputDecision';
  return members.encapsulatedDecisionKeys.includes(decisionKey) ? 'encapsulatedDecision' : undefined;
}

function isResized(shape: Shape, previous: Shape): boolean {
  const getDividerOffset = ({ dividerY = 0, bounds }: Shape): number => Math.round(dividerY - bounds.y);
  const { width, height } = shape.bounds;
  return (
    width !== previous.bounds.width ||
    height !== previous.bounds.height ||
    getDividerOffset(shape) !== getDividerOffset(previous)
  );
}

/**
 * A decision that moves relative to a service takes the role of the compartment that it lands in. A resized service,
 * or a moved divider, affects the decisions whose compartment changes. A service that only moves captures nothing.
 */
function listRoleChanges(index: ModelIndex, diagram: Diagram, changedShapes: readonly Shape[]): RoleChange[] {
  const changedShapesByKey = indexByKey(changedShapes);
  return listExpandedServices(diagram.shapes).flatMap((previousService) => {
    const members = index.elementsByKey.get(previousService.elementKey)?.members;
    const service = changedShapesByKey.get(previousService.key) ?? previousService;
    const hasServiceChanged = service !== previousService;
    const candidates = hasServiceChanged && isResized(service, previousService) ? diagram.shapes : changedShapes;
    return candidates.flatMap((decision) => {
      if (!members || decision.kind !== 'decision') return [];
      const previousDecision = diagram.shapesByKey.get(decision.key);
      const previousRole = previousDecision && findServiceRole(previousService, previousDecision);
      const role = findServiceRole(service, decision);
      const isUnaffected = role === previousRole && (role === undefined || hasServiceChanged);
      if (isUnaffected || role === getStoredRole(members, decision.elementKey)) return [];
      return { serviceKey: service.elementKey, decisionKey: decision.elementKey, role };
    });
  });
}

interface MembershipParameters {
  /** The model and the diagram before `changedShapes` were written. */
  readonly index: ModelIndex;
  readonly diagram: Diagram;
  readonly changedShapes: readonly Shape[];
}

/** Makes the members and inputs of the decision services agree with shapes that were added, moved or resized. */
export function updateServiceMembership(
  document: DmnDocument,
  { index, diagram, changedShapes }: MembershipParameters,
): DmnDocument {
  const roleChanges = index.services.length === 0 ? [] : listRoleChanges(index, diagram, changedShapes);
  if (roleChanges.length === 0) return updateServiceInputs(index, document);
  const identifiedDocument = ensureReferenceableIds(
    document,
    roleChanges.map(({ decisionKey }) => decisionKey),
  );
  const currentIndex = getModelIndex(identifiedDocument);
  const batch = new UpdateBatch();
  for (const { serviceKey, decisionKey, role } of roleChanges) {
    batch.add(serviceKey, (node) => {
      const prunedNode = removeServiceReferences(currentIndex, node, ROLE_NAMES, new Set([decisionKey]));
      const references = role ? [{ localName: role, attributes: { href: getHref(currentIndex, decisionKey) } }] : [];
      return insertInSchemaOrder(document, prunedNode, references);
    });
  }
  return updateServiceInputs(index, batch.apply(identifiedDocument));
}
