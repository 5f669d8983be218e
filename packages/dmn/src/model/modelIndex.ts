import type { NodeKey, XmlElement } from '@terrace/xml';

import { listDiagramNodes, readShapeNode } from '../diagram/diagramNodes';
import type { DmnDocument } from '../document/DmnDocument';
import { areListsEqual, reuseList } from './equality';
import { IdIndex } from './IdIndex';
import { indexByKey, listValues } from './maps';
import { areRecordsEqual, readRootChild, type ConnectionRecord } from './records';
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
  const { root } = document;
  const records = root.children.filter(({ namespace }) => namespace === root.namespace).map(readRootChild);
  const unresolvedElements = records.map(({ element }) => element).filter((element) => element !== undefined);
  const connectionRecords = records.flatMap(({ connections }) => connections);
  const resolver = new ReferenceResolver(document, new IdIndex(unresolvedElements), new IdIndex(connectionRecords));

  addDiagramPlaceholders(document, resolver, true);
  const services = records
    .filter(({ element }) => element?.kind === 'decisionService')
    .flatMap(({ element, serviceReferences }) => (element ? resolveService(element, serviceReferences, resolver) : []));
  const connections = connectionRecords.map((record) =>
    resolveConnection(record, resolver, previous?.connectionsByKey.get(record.key)),
  );
  addDiagramPlaceholders(document, resolver, false);

  const servicesByKey = indexByKey(services);
  const elements =
    services.length === 0 ? unresolvedElements : unresolvedElements.map((each) => servicesByKey.get(each.key) ?? each);
  const importedElements = listValues(resolver.placeholders);
  return {
    elements: reuseList(elements, previous?.elements),
    importedElements: reuseList(importedElements, previous?.importedElements),
    services,
    connections: reuseList(connections, previous?.connections),
    elementsByKey: indexByKey(elements.concat(importedElements)),
    connectionsByKey: indexByKey(connections),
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
  const elements = index.elements.map((element) => changedElements.get(element.key) ?? element);
  return { ...index, elements, elementsByKey: indexByKey(elements.concat(index.importedElements)) };
}

function updateModelIndex(document: DmnDocument, previous: PreviousRevision<ModelIndex>): ModelIndex {
  const patchedIndex = previous && patchModelIndex(document.root, previous.root, previous.result);
  return patchedIndex ?? buildModelIndex(document, previous?.result);
}

/** Elements and connections that an edit leaves unchanged keep their object identity. */
export const getModelIndex = memoizeByRevision(updateModelIndex);
