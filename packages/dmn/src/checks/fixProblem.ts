import { removeElements, setAttribute, updateElements, type ElementUpdate } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { createId } from '../document/ids';
import { repairRule } from '../logic/operations/repairRule';
import { deleteElements } from '../operations/deleteElements';
import type { FixableProblem, Problem, ProblemCode } from './types';

const FIXABLE_CODES: readonly ProblemCode[] = [
  'missingReference',
  'forbiddenRequirement',
  'duplicateId',
  'ruleColumnMismatch',
];

const assignNewId: ElementUpdate = (node) => setAttribute(node, 'id', createId(node.localName));

export function isFixableProblem(problem: Problem): problem is FixableProblem {
  return FIXABLE_CODES.includes(problem.code);
}

/** Removes a dangling or forbidden reference, gives the later uses of an ID new ones, or repairs a rule. */
export function fixProblem(document: DmnDocument, problem: FixableProblem): DmnDocument {
  switch (problem.code) {
    case 'missingReference':
      return problem.referenceKind === 'serviceMember'
        ? removeElements(document, [problem.referenceKey])
        : deleteElements(document, { elementKeys: [problem.referenceKey] });
    case 'forbiddenRequirement':
      return deleteElements(document, { elementKeys: [problem.connectionKey] });
    case 'duplicateId':
      return updateElements(document, new Map(problem.nodeKeys.slice(1).map((key) => [key, assignNewId])));
    case 'ruleColumnMismatch':
      return repairRule(document, { tableKey: problem.tableKey, ruleIndex: problem.cell.ruleIndex });
  }
}
