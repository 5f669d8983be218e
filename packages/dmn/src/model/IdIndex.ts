import { diffLists, type NodeKey } from '@terrace/xml';

import { appendToList } from './maps';

interface IdentifiedNode {
  readonly key: NodeKey;
  readonly id: string | undefined;
}

function groupLaterKeys(
  nodes: readonly IdentifiedNode[],
  firstKeys: ReadonlyMap<string, NodeKey>,
): Map<string, NodeKey[]> {
  const keysById = new Map<string, NodeKey[]>();
  for (const { id, key } of nodes) {
    if (id !== undefined && firstKeys.get(id) !== key) appendToList(keysById, id, key);
  }
  return keysById;
}

function listChangedIds(previousNodes: readonly IdentifiedNode[], nodes: readonly IdentifiedNode[]): string[] {
  return diffLists(previousNodes, nodes)
    .flatMap(({ previous, next }) => (previous?.id === next?.id ? [] : [previous?.id, next?.id]))
    .filter((id) => id !== undefined);
}

/** The keys that have each ID. A duplicated ID resolves to its first key. */
export class IdIndex {
  readonly firstKeys: ReadonlyMap<string, NodeKey>;
  /** The keys after the first one of each ID. Undefined unless an ID is duplicated. */
  private readonly laterKeys: ReadonlyMap<string, readonly NodeKey[]> | undefined;
  private readonly nodes: readonly IdentifiedNode[];
  /** Each diagram of a model asks for the same difference. */
  private readonly changedIdLists = new WeakMap<IdIndex, readonly string[]>();

  /** `nodes` are in document order. */
  constructor(nodes: readonly IdentifiedNode[]) {
    const firstKeys = new Map<string, NodeKey>();
    let idCount = 0;
    // Backwards, so that the first key of an ID replaces the later ones.
    for (let index = nodes.length - 1; index >= 0; index -= 1) {
      const node = nodes[index];
      if (node?.id === undefined) continue;
      firstKeys.set(node.id, node.key);
      idCount += 1;
    }
    this.nodes = nodes;
    this.firstKeys = firstKeys;
    this.laterKeys = firstKeys.size === idCount ? undefined : groupLaterKeys(nodes, firstKeys);
  }

  /** Returns the index of another revision's `nodes`: this one if they have the same keys and IDs. */
  update(nodes: readonly IdentifiedNode[]): IdIndex {
    return listChangedIds(this.nodes, nodes).length === 0 ? this : new IdIndex(nodes);
  }

  /** Lists the IDs that may have other keys in `other`. */
  diffIds(other: IdIndex): readonly string[] {
    const changedIds = this.changedIdLists.get(other) ?? listChangedIds(this.nodes, other.nodes);
    this.changedIdLists.set(other, changedIds);
    return changedIds;
  }

  /** Returns the first key of `id` that `usedKeys` lacks, so that each duplicate gets its own diagram node. */
  findUnusedKey(id: string, usedKeys: ReadonlyMap<NodeKey, unknown>): NodeKey | undefined {
    const firstKey = this.firstKeys.get(id);
    if (!this.laterKeys || firstKey === undefined || !usedKeys.has(firstKey)) return firstKey;
    return this.laterKeys.get(id)?.find((key) => !usedKeys.has(key)) ?? firstKey;
  }
}
