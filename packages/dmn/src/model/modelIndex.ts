import type { NodeKey, XmlElement } from '@terrace/xml';

import { listDiagramNodes, readShapeNode } from '../diagram/diagramNodes';
import type { DmnDocument } from '../document/DmnDocument';
import { areListsEqual, reuseList } from './equality';
import { areRecordsEqual, readRootChild, type ConnectionRecord, type RootChildRecord } from './records';
import { ReferenceResolver } from './ReferenceResolver';
import type { Reference } from './references';
import { memoizeByRevision, type PreviousRevision } from './revisionCache';
import type { Connection, DmnElement, ServiceMembers } from './types';
import { REFERENCED_KINDS } from './vocabulary';

/** The elements and connections of one revision, with all references resolved. Lists are in document order. */
export interface ModelIndex {
  /** The elements of this model, without placeholders. */
  readonly elements: readonly DmnElement[];
  readonly importedElements: readonly DmnElement[];
  readonly services: readonly DmnElement[];
  readonly connections: readonly Connection[];
  /** Includes the placeholders. */
  readonly elementsByKey: ReadonlyMap<NodeKey, DmnElement>;
  readonly connectionsByKey: ReadonlyMap<NodeKey, Connection>;
  /** The same object in consecutive revisions that differ only in properties, logic or geometry. */
  readonly resolver: ReferenceResolver;
}

/** A shape with a divider, or a collapsed one, shows that an imported element is a decision service. */
function addDiagramPlaceholders(document: DmnDocument, resolver: ReferenceResolver, areServices: boolean): void {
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

function resolveConnection(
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

function resolveService(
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

function buildModelIndex(document: DmnDocument, previous: ModelIndex | undefined): ModelIndex {
  const resolver = new ReferenceResolver(document);
  const elementsByKey = new Map<NodeKey, DmnElement>();
  const connectionRecords: ConnectionRecord[] = [];
  const serviceRecords: RootChildRecord[] = [];
  document.root.children.forEach((node) => {
    if (node.namespace !== document.root.namespace) return;
    const record = readRootChild(node);
    if (record.element) {
      elementsByKey.set(node.key, record.element);
      resolver.elementIds.add(record.element.id, node.key);
      if (record.element.kind === 'decisionService') serviceRecords.push(record);
    }
    record.connections.forEach((connectionRecord) => {
      connectionRecords.push(connectionRecord);
      resolver.connectionIds.add(connectionRecord.id, connectionRecord.key);
    });
  });

  addDiagramPlaceholders(document, resolver, true);
  const services = serviceRecords.flatMap(({ element, serviceReferences }) =>
    element ? resolveService(element, serviceReferences, resolver) : [],
  );
  for (const service of services) elementsByKey.set(service.key, service);
  const connectionsByKey = new Map<NodeKey, Connection>();
  connectionRecords.forEach((record) => {
    const connection = resolveConnection(record, resolver, previous?.connectionsByKey.get(record.key));
    connectionsByKey.set(record.key, connection);
  });
  addDiagramPlaceholders(document, resolver, false);

  const elements = Array.from(elementsByKey.values());
  const importedElements = Array.from(resolver.placeholders.values());
  for (const placeholder of importedElements) elementsByKey.set(placeholder.key, placeholder);
  return {
    elements: reuseList(elements, previous?.elements),
    importedElements: reuseList(importedElements, previous?.importedElements),
    services,
    connections: reuseList(Array.from(connectionsByKey.values()), previous?.connections),
    elementsByKey,
    connectionsByKey,
    resolver,
  };
}

/** Returns whether two revisions of a child of the root have the same ID and the same references. */
function hasSameStructure(first: XmlElement, second: XmlElement, hasImports: boolean): boolean {
  if (first.key !== second.key) return false;
  // With imports, a diagram can add placeholders.
  if (first.localName === 'DMNDI') return !hasImports;
  const { element, connections } = readRootChild(first);
  const other = readRootChild(second);
  const isComparable = element ? element.kind !== 'decisionService' : connections.length > 0;
  return (
    isComparable && element?.id === other.element?.id && areListsEqual(connections, other.connections, areRecordsEqual)
  );
}

/** Replaces the elements whose properties or logic changed. Returns undefined after any other change of the model. */
function patchModelIndex(root: XmlElement, previousRoot: XmlElement, index: ModelIndex): ModelIndex | undefined {
  if (root.startTag !== previousRoot.startTag || root.children.length !== previousRoot.children.length)
    return undefined;
  const changedElements = new Map<NodeKey, DmnElement>();
  const isPatchable = root.children.every((node, childIndex) => {
    const previousNode = previousRoot.children[childIndex];
    if (node === previousNode) return true;
    const element = index.elementsByKey.has(node.key) ? readRootChild(node).element : undefined;
    if (element) changedElements.set(node.key, element);
    return previousNode !== undefined && hasSameStructure(node, previousNode, index.resolver.imports.length > 0);
  });
  if (!isPatchable) return undefined;
  if (changedElements.size === 0) return index;
  const elementsByKey = new Map(index.elementsByKey);
  changedElements.forEach((element, key) => elementsByKey.set(key, element));
  return {
    ...index,
    elementsByKey,
    elements: index.elements.map((element) => changedElements.get(element.key) ?? element),
  };
}

function updateModelIndex(document: DmnDocument, previous: PreviousRevision<ModelIndex>): ModelIndex {
  const patchedIndex = previous && patchModelIndex(document.root, previous.root, previous.result);
  return patchedIndex ?? buildModelIndex(document, previous?.result);
}

/** Elements and connections that an edit leaves unchanged keep their object identity. */
export const getModelIndex = memoizeByRevision(updateModelIndex);
