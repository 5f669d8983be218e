import { diffLists, type NodeKey } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { getAdjacency } from '../model/adjacency';
import { getModelIndex, type ModelIndex } from '../model/modelIndex';
import { appendToList } from '../model/maps';
import { listElements } from '../model/queries';
import { memoizeByRevision } from '../model/revisionCache';
import type { Connection, DmnElement } from '../model/types';
import { findCycles, type Cycle } from './findCycles';
import { describeSubject } from './problemSubject';
import type { CycleProblem } from './types';

interface CycleSearch {
  readonly index: ModelIndex;
  readonly cycles: readonly Cycle[];
}

/** Returns whether `added` can close a cycle with the connections of `index`. The connect rule has cached their adjacency. */
function canCloseCycle({ connections, elementsByKey }: ModelIndex, { sourceKey, targetKey }: Connection): boolean {
  if (sourceKey === undefined || targetKey === undefined) return false;
  if (!elementsByKey.has(sourceKey) || !elementsByKey.has(targetKey)) return sourceKey === targetKey;
  const adjacency = getAdjacency(connections);
  // A Set's iterator also visits the values that are added during the loop.
  const dependentKeys = new Set([targetKey]);
  for (const key of dependentKeys) {
    if (key === sourceKey) return true;
    for (const connection of adjacency.get(key) ?? []) dependentKeys.add(connection.targetKey ?? key);
  }
  return false;
}

/** Returns whether a model without a cycle still has none, after an edit that added at most one connection. */
function isStillValid({ index, cycles }: CycleSearch, connections: readonly Connection[]): boolean {
  if (connections === index.connections) return true;
  if (cycles.length > 0) return false;
  const addedConnections = diffLists(index.connections, connections).flatMap(({ next }) => next ?? []);
  return addedConnections.length <= 1 && !addedConnections.some((added) => canCloseCycle(index, added));
}

const searchCycles = memoizeByRevision<CycleSearch>((document, previous) => {
  const index = getModelIndex(document);
  const isReusable = previous !== undefined && isStillValid(previous.result, index.connections);
  return { index, cycles: isReusable ? previous.result.cycles : findCycles(index.connections) };
});

/** Reports each cycle once, at the member that comes first in the document. */
export function checkCycles(document: DmnDocument): CycleProblem[] {
  const { cycles } = searchCycles(document);
  if (cycles.length === 0) return [];

  const cyclesByMemberKey = new Map<NodeKey, Cycle>(
    cycles.flatMap((cycle) => cycle.memberKeys.map((key) => [key, cycle] as const)),
  );
  const membersByCycle = new Map<Cycle, DmnElement[]>();
  for (const element of listElements(document)) {
    const cycle = cyclesByMemberKey.get(element.key);
    if (cycle) appendToList(membersByCycle, cycle, element);
  }
  return Array.from(membersByCycle, ([{ connectionKeys }, members]) => ({
    id: `cycle:${members[0]?.key}`,
    code: 'cycle',
    severity: 'error',
    ...describeSubject(members[0]),
    memberKeys: members.map(({ key }) => key),
    memberNames: members.map(({ name }) => name),
    connectionKeys,
  }));
}
