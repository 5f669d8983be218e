import type { NodeKey } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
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

/** Connections keep their identity through edits that do not change them. */
function isStillValid({ index, cycles }: CycleSearch, connections: readonly Connection[]): boolean {
  if (connections === index.connections) return true;
  if (cycles.length > 0) return false;
  const [added, ...otherAdded] = connections.filter((each) => index.connectionsByKey.get(each.key) !== each);
  if (added === undefined) return true;
  // The only connection of a new element cannot be part of a cycle.
  const isNewElement = (key: NodeKey | undefined): boolean => key !== undefined && !index.elementsByKey.has(key);
  return otherAdded.length === 0 && isNewElement(added.sourceKey) !== isNewElement(added.targetKey);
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
