import { diffLists, getAttribute, type ListChange, type NodeKey, type XmlElement } from '@terrace/xml';

import type { IdIndex } from '../model/IdIndex';
import { copyMap } from '../model/maps';
import type { ReferenceResolver } from '../model/ReferenceResolver';
import { readEdgeNode, readShapeNode } from './diagramNodes';
import type { DiagramSource, EdgeSource, ShapeSource } from './diagramSource';

/** A `DMNDiagram` as another revision has it, and what `readDmndi` returned for it there. */
interface PreviousDiagram {
  readonly node: XmlElement;
  readonly resolver: ReferenceResolver;
  readonly source: DiagramSource;
}

/** What differs between shapes and edges. */
interface NodeKind<Entry> {
  readonly localName: string;
  readonly readId: (node: XmlElement) => string;
  readonly createEntry: (key: NodeKey, node: XmlElement) => Entry;
}

const SHAPES: NodeKind<ShapeSource> = {
  localName: 'DMNShape',
  readId: (node) => readShapeNode(node).reference.value,
  createEntry: (elementKey, node) => ({ elementKey, node, geometry: readShapeNode(node) }),
};

const EDGES: NodeKind<EdgeSource> = {
  localName: 'DMNEdge',
  readId: (node) => readEdgeNode(node).reference.value,
  createEntry: (connectionKey, node) => ({ connectionKey, node, geometry: readEdgeNode(node) }),
};

/** Returns undefined if the result would not be one-to-one, or if a node now names something else. */
function patchEntries<Entry extends ShapeSource | EdgeSource>(
  { localName, readId, createEntry }: NodeKind<Entry>,
  previousEntries: ReadonlyMap<NodeKey, Entry>,
  childChanges: readonly ListChange<XmlElement>[],
  previousIds: IdIndex,
  ids: IdIndex,
): ReadonlyMap<NodeKey, Entry> | undefined {
  const changes = childChanges.filter(({ previous, next }) => (next ?? previous)?.localName === localName);
  const changedIds = previousIds.diffIds(ids);
  if (changes.length === 0 && changedIds.length === 0) return previousEntries;

  const entries = copyMap(previousEntries);
  for (const { previous, next } of changes) {
    const previousKey = previous && previousIds.firstKeys.get(readId(previous));
    if (next) {
      const key = ids.firstKeys.get(readId(next));
      if (key === undefined || (previous ? key !== previousKey : entries.has(key))) return undefined;
      entries.set(key, createEntry(key, next));
    } else if (previousKey !== undefined) {
      entries.delete(previousKey);
    }
  }
  const hasStaleEntry = changedIds.some((id) => {
    const key = previousIds.firstKeys.get(id);
    const node = key === undefined ? undefined : entries.get(key)?.node;
    return node !== undefined && ids.firstKeys.get(readId(node)) !== key;
  });
  return hasStaleEntry ? undefined : entries;
}

/**
 * Returns what `readDmndi` would for `node`, by applying the changed, removed and appended nodes to a one-to-one source
 * of another revision. Returns undefined for any other difference.
 */
export function patchDmndi(
  node: XmlElement,
  resolver: ReferenceResolver,
  previous: PreviousDiagram,
): DiagramSource | undefined {
  const { source, resolver: previousResolver } = previous;
  if (!source.isOneToOne) return undefined;
  const previousChildren = previous.node.children;
  const changes = diffLists(previousChildren, node.children);
  // The order of the entries is the painting order, and a map can only append.
  if (changes.some((change) => !change.previous && change.index < previousChildren.length)) return undefined;
  const shapes = patchEntries(SHAPES, source.shapes, changes, previousResolver.elementIds, resolver.elementIds);
  const edges = patchEntries(EDGES, source.edges, changes, previousResolver.connectionIds, resolver.connectionIds);
  return shapes && edges && { ...source, name: getAttribute(node, 'name') ?? '', shapes, edges };
}
