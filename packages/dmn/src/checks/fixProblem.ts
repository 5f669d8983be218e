import {
  getElementByKey,
  removeElements,
  setAttribute,
  updateElements,
  type ElementUpdate,
  type NodeKey,
} from '@terrace/xml';

import { findDiagramNodes } from '../diagram/diagramReferences';
import type { DmnDocument } from '../document/DmnDocument';
import { createId } from '../document/ids';
import { replaceElementId } from '../editing/elementIds';
import { repairRule } from '../logic/operations/repairRule';
import { findConnection, findElement } from '../model/queries';
import { deleteElements } from '../operations/deleteElements';
import type { FixableProblem, Problem, ProblemCode } from './types';

const FIXABLE_CODES: readonly ProblemCode[] = [
  'missingReference',
  'forbiddenRequirement',
  'duplicateId',
  'ruleColumnMismatch',
];

/** Each renamed element keeps its shapes and the references that resolve to it, and each connection its edges. */
function replaceIds(document: DmnDocument, nodeKeys: readonly NodeKey[]): DmnDocument {
  const updates = new Map<NodeKey, ElementUpdate>();
  const elementKeys = new Set(nodeKeys.filter((key) => findElement(document, key)));
  for (const key of nodeKeys.filter((nodeKey) => !elementKeys.has(nodeKey))) {
    const id = createId(getElementByKey(document, key).localName);
    updates.set(key, (node) => setAttribute(node, 'id', id));
    const diagramNodes = findConnection(document, key) ? findDiagramNodes(document, new Set([key])) : [];
    for (const edgeNode of diagramNodes.filter(({ localName }) => localName === 'DMNEdge')) {
      updates.set(edgeNode.key, (node) => setAttribute(node, 'dmnElementRef', id));
    }
  }
  // Last to first, because duplicates are matched with their shapes in order.
  return Array.from(elementKeys).reduceRight(
    (result, key) => replaceElementId(result, key, createId(getElementByKey(result, key).localName)),
    updateElements(document, updates),
  );
}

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
      return replaceIds(document, problem.nodeKeys.slice(1));
    case 'ruleColumnMismatch':
      return repairRule(document, { tableKey: problem.tableKey, ruleIndex: problem.cell.ruleIndex });
  }
}
