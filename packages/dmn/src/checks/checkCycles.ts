import type { NodeKey } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { listConnections, listElements } from '../model/queries';
import { appendToList } from '../model/multimap';
import type { Connection, DmnElement } from '../model/types';
import { findCycles, type Cycle } from './findCycles';
import { describeSubject } from './problemSubject';
import type { CycleProblem } from './types';

// The list of connections keeps its identity through edits that do not change one.
const cyclesByConnections = new WeakMap<readonly Connection[], readonly Cycle[]>();

/** Reports each cycle once, at the member that comes first in the document. */
export function checkCycles(document: DmnDocument): CycleProblem[] {
  const connections = listConnections(document);
  const cycles = cyclesByConnections.get(connections) ?? findCycles(connections);
  cyclesByConnections.set(connections, cycles);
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
