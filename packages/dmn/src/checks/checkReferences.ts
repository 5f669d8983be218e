import { getElementByKey } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { getModelIndex } from '../model/modelIndex';
import { findElement } from '../model/queries';
import { readRootChild } from '../model/records';
import type { Reference } from '../model/references';
import type { Connection, DmnElement } from '../model/types';
import { isConnectionAllowed } from '../rules/connectionRules';
import { hasId } from './idUsage';
import { describeSubject } from './problemSubject';
import type { ForbiddenRequirementProblem, MissingReferenceProblem } from './types';

function createMissingReference(
  element: DmnElement | undefined,
  reference: Pick<MissingReferenceProblem, 'referenceKind' | 'referenceKey' | 'href'>,
): MissingReferenceProblem {
  const id = `missingReference:${reference.referenceKey}`;
  return { id, code: 'missingReference', severity: 'error', ...describeSubject(element), ...reference };
}

/** An association may end on any node with an ID, such as an item definition, although no edge is drawn for it. */
function isValidAssociation(document: DmnDocument, { key }: Connection): boolean {
  const { resolver } = getModelIndex(document);
  const isValidEnd = (end: Reference | undefined): boolean =>
    end !== undefined &&
    (resolver.resolveReference(end) !== undefined ||
      (['', resolver.modelNamespace].includes(end.namespace) && hasId(document, end.id)));
  return readRootChild(getElementByKey(document, key)).connections.every(
    ({ source, target }) => isValidEnd(source) && isValidEnd(target),
  );
}

export function checkMissingReferences(document: DmnDocument): MissingReferenceProblem[] {
  const { connections, services, resolver } = getModelIndex(document);
  const problems: MissingReferenceProblem[] = [];
  for (const connection of connections) {
    const { key, kind, sourceKey, targetKey, danglingHref } = connection;
    if (danglingHref === undefined || (kind === 'association' && isValidAssociation(document, connection))) continue;
    const elementKey = targetKey ?? sourceKey;
    const element = elementKey === undefined ? undefined : findElement(document, elementKey);
    problems.push(createMissingReference(element, { referenceKind: kind, referenceKey: key, href: danglingHref }));
  }
  for (const service of services) {
    for (const reference of readRootChild(getElementByKey(document, service.key)).serviceReferences) {
      if (resolver.resolveReference(reference) !== undefined) continue;
      const { node, href } = reference;
      problems.push(createMissingReference(service, { referenceKind: 'serviceMember', referenceKey: node.key, href }));
    }
  }
  return problems;
}

/** A connection object has fixed ends, and an element never changes its kind, so a verdict holds in every revision. */
const allowedConnections = new WeakSet<Connection>();

/** The kind of an imported source is only inferred, so its requirements are not judged. */
export function checkForbiddenRequirements(document: DmnDocument): ForbiddenRequirementProblem[] {
  const { connections, elementsByKey } = getModelIndex(document);
  const problems: ForbiddenRequirementProblem[] = [];
  for (const connection of connections) {
    if (allowedConnections.has(connection)) continue;
    const { key, kind, sourceKey, targetKey } = connection;
    if (kind === 'association' || sourceKey === undefined || targetKey === undefined) continue;
    const source = elementsByKey.get(sourceKey);
    const target = elementsByKey.get(targetKey);
    if (!source || !target || source.isImported || isConnectionAllowed(kind, source.kind, target.kind)) {
      allowedConnections.add(connection);
      continue;
    }
    problems.push({
      id: `forbiddenRequirement:${key}`,
      code: 'forbiddenRequirement',
      severity: 'error',
      ...describeSubject(target),
      connectionKey: key,
      requirementKind: kind,
      sourceKind: source.kind,
      sourceName: source.name,
    });
  }
  return problems;
}
