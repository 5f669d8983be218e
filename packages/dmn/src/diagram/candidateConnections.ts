import { getItem } from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import { appendToList } from '../model/maps';
import type { ModelIndex } from '../model/modelIndex';
import type { Connection } from '../model/types';
import type { DiagramSource } from './diagramSource';

/** For a diagram that shows more than this share of the elements, trying every connection is faster than a lookup. */
const MAX_LOOKUP_RATIO = 0.3;

type IndexesByTarget = ReadonlyMap<NodeKey | undefined, readonly number[]>;

const cachedIndexes = new WeakMap<readonly Connection[], IndexesByTarget>();

function getIndexesByTarget(connections: readonly Connection[]): IndexesByTarget {
  const cached = cachedIndexes.get(connections);
  if (cached) return cached;
  const indexesByTarget = new Map<NodeKey | undefined, number[]>();
  connections.forEach(({ targetKey }, index) => appendToList(indexesByTarget, targetKey, index));
  cachedIndexes.set(connections, indexesByTarget);
  return indexesByTarget;
}

/**
 * Lists, in document order, at least the connections whose target is on the diagram. Trying all of them on each of many
 * small diagrams would take quadratic time.
 */
export function listCandidateConnections(
  { connections, elementsByKey }: ModelIndex,
  { shapes }: DiagramSource,
): readonly Connection[] {
  if (shapes.size > MAX_LOOKUP_RATIO * elementsByKey.size) return connections;
  const indexesByTarget = getIndexesByTarget(connections);
  const targetKeys = new Set<NodeKey>();
  shapes.forEach(({ elementKey }) => targetKeys.add(elementKey));
  const indexes: number[] = [];
  // An association can end on a connection. A Set's iterator also visits the values that are added during the loop.
  for (const targetKey of targetKeys) {
    for (const index of indexesByTarget.get(targetKey) ?? []) {
      indexes.push(index);
      targetKeys.add(getItem(connections, index).key);
    }
  }
  return indexes.sort((first, second) => first - second).map((index) => getItem(connections, index));
}
