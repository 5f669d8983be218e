import {
  findChild,
  findElementByKey,
  getAttribute,
  listChildren,
  memoizeByElement,
  type NodeKey,
  type XmlElement,
} from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { findVersion, isEditableVersion } from '../document/versions';
import { projectExpression, projectVariable } from './expression';
import { canHaveLogic, findLogicNode } from './logicNodes';
import type { Expression, LocatedDecisionTable, Logic } from './types';
import { visitExpressions } from './visitExpressions';

const projectTopLevelExpression = memoizeByElement((node): Expression => {
  const expression = projectExpression(node);
  if (expression.kind !== 'decisionTable' && expression.kind !== 'literal') return expression;
  const version = findVersion(node.namespace);
  return { ...expression, isEditable: version !== undefined && isEditableVersion(version) };
});

export const projectLogic = memoizeByElement((elementNode): Logic => {
  const logicNode = findLogicNode(elementNode);
  const functionNode = findChild(elementNode, 'encapsulatedLogic');
  return {
    expression: logicNode && projectTopLevelExpression(logicNode),
    parameters: functionNode ? listChildren(functionNode, 'formalParameter').map(projectVariable) : [],
  };
});

export const listElementTables = memoizeByElement((elementNode): readonly LocatedDecisionTable[] => {
  const tables: LocatedDecisionTable[] = [];
  const elementName = getAttribute(elementNode, 'name') ?? '';
  visitExpressions(projectLogic(elementNode).expression, (expression, { entryNames }) => {
    if (expression.kind !== 'decisionTable') return;
    tables.push({ ...expression, elementKey: elementNode.key, elementName, entryNames });
  });
  return tables;
});

/** Lists the decisions and BKMs of a root that have a table, in document order. */
export const listTableOwners = memoizeByElement((root): readonly XmlElement[] =>
  root.children.filter(
    (child) => child.namespace === root.namespace && canHaveLogic(child) && listElementTables(child).length > 0,
  ),
);

/** Returns `undefined` unless `elementKey` is a decision or a BKM of the document. */
export function getLogic(document: DmnDocument, elementKey: NodeKey): Logic | undefined {
  const elementNode = findElementByKey(document, elementKey);
  return elementNode && canHaveLogic(elementNode) ? projectLogic(elementNode) : undefined;
}

/** Lists all tables in document order, those in BKMs and in boxed expressions included. */
export function listDecisionTables(document: DmnDocument): LocatedDecisionTable[] {
  return listTableOwners(document.root).flatMap(listElementTables);
}
