import type { NodeKey } from '@terrace/xml';

import { appendToList } from './maps';

interface IdentifiedNode {
  readonly key: NodeKey;
  readonly id: string | undefined;
}

function groupDuplicateKeys(
  nodes: readonly IdentifiedNode[],
  firstKeys: ReadonlyMap<string, NodeKey>,
): Map<string, NodeKey[]> {
  const keysById = new Map<string, NodeKey[]>();
  for (const { id, key } of nodes) {
    if (id !== undefined && firstKeys.get(id) !== key) appendToList(keysById, id, key);
  }
  return keysById;
}

/** The keys that have each ID. A duplicated ID resolves to its first key. */
export class IdIndex {
  readonly firstKeys: ReadonlyMap<string, NodeKey>;
  /** The keys after the first one of each ID. Undefined unless an ID is duplicated. */
  private readonly duplicateKeys: ReadonlyMap<string, readonly NodeKey[]> | undefined;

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
    this.firstKeys = firstKeys;
    this.duplicateKeys = firstKeys.size === idCount ? undefined : groupDuplicateKeys(nodes, firstKeys);
  }

  /** Returns the first key of `id` that `usedKeys` lacks, so that each duplicate gets its own diagram node. */
  findUnusedKey(id: string, usedKeys: ReadonlyMap<NodeKey, unknown>): NodeKey | undefined {
    const firstKey = this.firstKeys.get(id);
    if (!this.duplicateKeys || firstKey === undefined || !usedKeys.has(firstKey)) return firstKey;
    for (const key of this.duplicateKeys.get(id) ?? []) {
      if (!usedKeys.has(key)) return key;
    }
    return firstKey;
  }
}
