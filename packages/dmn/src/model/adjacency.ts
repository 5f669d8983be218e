import type { NodeKey } from '@terrace/xml';

import { appendToList } from './maps';
import type { Connection } from './types';

type Adjacency = ReadonlyMap<NodeKey, readonly Connection[]>;

const adjacencies = new WeakMap<readonly Connection[], Adjacency>();

/** Returns the connections that start or end at each key. */
export function getAdjacency(connections: readonly Connection[]): Adjacency {
  const cachedLists = adjacencies.get(connections);
  if (cachedLists) return cachedLists;
  const lists = new Map<NodeKey, Connection[]>();
  for (const connection of connections) {
    const { sourceKey, targetKey } = connection;
    if (sourceKey !== undefined) appendToList(lists, sourceKey, connection);
    if (targetKey !== undefined && targetKey !== sourceKey) appendToList(lists, targetKey, connection);
  }
  adjacencies.set(connections, lists);
  return lists;
}
