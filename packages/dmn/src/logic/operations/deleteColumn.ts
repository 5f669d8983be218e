import { listChildren, removeChildren, type XmlElement } from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import { getColumnCount } from '../tableCells';
import type { CellKind, DecisionTable } from '../types';
import { ENTRY_NAMES } from './ruleNodes';
import { assertColumnIndex, mapRules, updateTable, type ColumnParameters } from './tableNodes';

/** The schema requires one output column, and the description is not a column of the file. */
export function canDeleteColumn(table: DecisionTable, kind: CellKind): boolean {
  return kind !== 'description' && getColumnCount(table, kind) > (kind === 'output' ? 1 : 0);
}

function removeChildAt(parent: XmlElement, localName: string, index: number): XmlElement {
  const removedChild = listChildren(parent, localName)[index];
  return removeChildren(parent, (child) => child === removedChild);
}

/** Removes the column and its entry in every rule. */
export function deleteColumn(document: DmnDocument, { tableKey, kind, columnIndex }: ColumnParameters): DmnDocument {
  return updateTable(document, tableKey, (tableNode, table) => {
    assertColumnIndex(table, kind, columnIndex);
    if (!canDeleteColumn(table, kind)) throw new RangeError(`columnIndex ${columnIndex} is the last ${kind} column`);
    return mapRules(removeChildAt(tableNode, kind, columnIndex), (ruleNode) =>
      removeChildAt(ruleNode, ENTRY_NAMES[kind], columnIndex),
    );
  });
}
