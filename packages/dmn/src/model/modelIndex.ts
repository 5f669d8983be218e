import type { NodeKey, XmlElement } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { areListsEqual, reuseList } from './equality';
import { IdIndex } from './IdIndex';
import { indexByKey, listValues } from './maps';
import { areRecordsEqual, readRootChild } from './records';
import { ReferenceResolver } from './ReferenceResolver';
import { addDiagramPlaceholders, resolveConnection, resolveService } from './resolveRecords';
import { memoizeByRevision, type PreviousRevision } from './revisionCache';
import type { Connection, DmnElement } from './types';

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

function buildModelIndex(document: DmnDocument, previous: ModelIndex | undefined): ModelIndex {
  const { root } = document;
  const records = root.children.filter(({ namespace }) => namespace === root.namespace).map(readRootChild);
  const unresolvedElements = records.map(({ element }) => element).filter((element) => element !== undefined);
  const connectionRecords = records.flatMap(({ connections }) => connections);
  const resolver = new ReferenceResolver(
    document,
    previous?.resolver.elementIds.update(unresolvedElements) ?? new IdIndex(unresolvedElements),
    previous?.resolver.connectionIds.update(connectionRecords) ?? new IdIndex(connectionRecords),
  );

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
