import {
  cloneElement,
  getAttribute,
  getElementByKey,
  insertChildren,
  listChildren,
  mapChildren,
  setAttribute,
  setChildren,
  updateElement,
  type NewChild,
  type NodeKey,
  type XmlElement,
} from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import { createId } from '../../document/ids';
import { insertInSchemaOrder } from '../../document/schemaOrder';
import { projectDecisionTable } from '../decisionTable';
import { getColumnCount } from '../tableCells';
import type { ColumnKind, DecisionTable } from '../types';

export interface TableParameters {
  readonly tableKey: NodeKey;
}

export interface ColumnParameters extends TableParameters {
  readonly kind: ColumnKind;
  readonly columnIndex: number;
}

export interface RuleParameters extends TableParameters {
  readonly ruleIndex: number;
}

export interface RuleRangeParameters extends RuleParameters {
  /** Defaults to 1. */
  readonly ruleCount?: number;
}

/** Throws unless `0 <= index < limit`. `description` says what the table has, such as `3 input columns`. */
export function assertIndex(parameterName: string, index: number, limit: number, description: string): void {
  if (!Number.isInteger(index) || index < 0 || index >= limit) {
    throw new RangeError(`${parameterName} ${index} is out of range for ${description}`);
  }
}

export function assertRuleIndex(table: DecisionTable, index: number, parameterName = 'ruleIndex'): void {
  assertIndex(parameterName, index, table.rules.length, `${table.rules.length} rules`);
}

export function assertColumnIndex(
  table: DecisionTable,
  kind: ColumnKind,
  index: number,
  parameterName = 'columnIndex',
): void {
  const columnCount = getColumnCount(table, kind);
  assertIndex(parameterName, index, columnCount, `${columnCount} ${kind} columns`);
}

export function listRuleNodes(tableNode: XmlElement, ruleIndex: number, ruleCount: number): XmlElement[] {
  const table = projectDecisionTable(tableNode);
  assertRuleIndex(table, ruleIndex);
  assertRuleIndex(table, ruleIndex + ruleCount - 1, 'ruleIndex + ruleCount - 1 =');
  return listChildren(tableNode, 'rule').slice(ruleIndex, ruleIndex + ruleCount);
}

export function getTable(document: DmnDocument, tableKey: NodeKey): DecisionTable {
  const tableNode = getElementByKey(document, tableKey);
  if (tableNode.localName !== 'decisionTable') {
    throw new RangeError(`tableKey ${tableKey} refers to a ${tableNode.localName}, not a decisionTable`);
  }
  return projectDecisionTable(tableNode);
}

export function updateTable(
  document: DmnDocument,
  tableKey: NodeKey,
  update: (tableNode: XmlElement, table: DecisionTable) => XmlElement,
): DmnDocument {
  const table = getTable(document, tableKey);
  return updateElement(document, tableKey, (tableNode) => update(tableNode, table));
}

export function mapRules(
  tableNode: XmlElement,
  update: (ruleNode: XmlElement, ruleIndex: number) => XmlElement,
): XmlElement {
  let ruleIndex = -1;
  return mapChildren(tableNode, (child) => {
    if (child.localName !== 'rule' || child.namespace !== tableNode.namespace) return child;
    ruleIndex += 1;
    return update(child, ruleIndex);
  });
}

/** Inserts `newChildren`, which share a name, so that the first has `index` among the children of that name. */
export function insertAmongSiblings(
  document: DmnDocument,
  parent: XmlElement,
  index: number,
  newChildren: readonly NewChild[],
): XmlElement {
  const nextSibling = newChildren[0] && listChildren(parent, newChildren[0].localName)[index];
  if (!nextSibling) return insertInSchemaOrder(document, parent, newChildren);
  return insertChildren(parent, parent.children.indexOf(nextSibling), newChildren);
}

/** Moves a child so that it ends at `toIndex` among the children named `localName`. */
export function moveAmongSiblings(
  parent: XmlElement,
  localName: string,
  fromIndex: number,
  toIndex: number,
): XmlElement {
  const siblings = listChildren(parent, localName);
  const moved = siblings[fromIndex];
  const displaced = siblings[toIndex];
  if (!moved || !displaced || moved === displaced) return parent;
  const children = parent.children.filter((child) => child !== moved);
  children.splice(parent.children.indexOf(displaced), 0, moved);
  return setChildren(parent, children);
}

export function cloneWithNewIds(node: XmlElement): XmlElement {
  return cloneElement(node, (copy) =>
    getAttribute(copy, 'id') === undefined ? copy : setAttribute(copy, 'id', createId(copy.localName)),
  );
}
