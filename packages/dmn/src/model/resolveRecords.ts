import type { NodeKey } from '@terrace/xml';

import { listDiagramNodes, readShapeNode } from '../diagram/diagramNodes';
import type { DmnDocument } from '../document/DmnDocument';
import type { ConnectionRecord } from './records';
import type { ReferenceResolver } from './ReferenceResolver';
import type { Reference } from './references';
import type { Connection, DmnElement, ServiceMembers } from './types';
import { REFERENCED_KINDS } from './vocabulary';

/** A shape with a divider, or a collapsed one, shows that an imported element is a decision service. */
export function addDiagramPlaceholders(document: DmnDocument, resolver: ReferenceResolver, areServices: boolean): void {
  if (resolver.imports.length === 0) return;
  for (const diagramNode of listDiagramNodes(document.root)) {
    for (const node of diagramNode.children) {
      if (node.localName !== 'DMNShape') continue;
      const { reference, dividerY, isCollapsed } = readShapeNode(node);
      const target = reference.prefix === undefined ? undefined : resolver.findQualifiedTarget(reference);
      const isService = dividerY !== undefined || isCollapsed;
      if (target && isService === areServices)
        resolver.addPlaceholder(target, isService ? 'decisionService' : 'decision');
    }
  }
}

function resolveEnd(resolver: ReferenceResolver, reference: Reference | undefined): NodeKey | undefined {
  if (!reference) return undefined;
  const key = resolver.resolveReference(reference);
  if (key !== undefined) return key;
  const target = resolver.findReferenceTarget(reference);
  return target && resolver.addPlaceholder(target, REFERENCED_KINDS.get(reference.node.localName) ?? 'decision');
}

/** Only an association can refer to a connection. */
function resolveSource(resolver: ReferenceResolver, { kind, source }: ConnectionRecord): NodeKey | undefined {
  const key = resolveEnd(resolver, source);
  const isConnection = source !== undefined && key === resolver.connectionIds.firstKeys.get(source.id);
  return isConnection && kind !== 'association' ? undefined : key;
}

export function resolveConnection(
  record: ConnectionRecord,
  resolver: ReferenceResolver,
  previous: Connection | undefined,
): Connection {
  const { key, id, kind, source, target } = record;
  // Nearly every reference is `#id` of an element, which needs one lookup.
  const elementKey = source?.namespace === '' ? resolver.elementIds.firstKeys.get(source.id) : undefined;
  const sourceKey = elementKey ?? resolveSource(resolver, record);
  const targetKey = record.ownerKey ?? resolveEnd(resolver, target);
  let danglingHref: string | undefined;
  if (sourceKey === undefined) danglingHref = source?.href ?? '';
  else if (targetKey === undefined) danglingHref = target?.href ?? '';
  const isUnchanged =
    previous !== undefined &&
    previous.id === id &&
    previous.sourceKey === sourceKey &&
    previous.targetKey === targetKey &&
    previous.danglingHref === danglingHref;
  return isUnchanged ? previous : { key, id, kind, sourceKey, targetKey, danglingHref };
}

const resolvedServices = new WeakMap<DmnElement, DmnElement>();

export function resolveService(
  service: DmnElement,
  references: readonly Reference[],
  resolver: ReferenceResolver,
): DmnElement {
  const listKeys = (localName: string): NodeKey[] =>
    references.flatMap((reference) =>
      reference.node.localName === localName ? (resolveEnd(resolver, reference) ?? []) : [],
    );
  const members: ServiceMembers = {
    outputDecisionKeys: listKeys('outputDecision'),
    encapsulatedDecisionKeys: listKeys('encapsulatedDecision'),
    inputDecisionKeys: listKeys('inputDecision'),
    inputDataKeys: listKeys('inputData'),
  };
  const previous = resolvedServices.get(service);
  if (previous && JSON.stringify(previous.members) === JSON.stringify(members)) return previous;
  const resolvedService = { ...service, members };
  resolvedServices.set(service, resolvedService);
  return resolvedService;
}
