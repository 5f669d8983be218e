import { listChildren, type XmlElement } from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import { ENTRY_NAMES } from './ruleNodes';
import {
  assertColumnIndex,
  cloneWithNewIds,
  insertAmongSiblings,
  mapRules,
  updateTable,
  type ColumnParameters,
} from './tableNodes';

/** Inserts a copy of the column and its cells, with new IDs, after it. */
export function duplicateColumn(document: DmnDocument, { tableKey, kind, columnIndex }: ColumnParameters): DmnDocument {
  function duplicateChild(parent: XmlElement, localName: string): XmlElement {
    const child = listChildren(parent, localName)[columnIndex];
    return child ? insertAmongSiblings(document, parent, columnIndex + 1, [cloneWithNewIds(child)]) : parent;
  }

  return updateTable(document, tableKey, (tableNode, table) => {
    assertColumnIndex(table, kind, columnIndex);
    return mapRules(duplicateChild(tableNode, kind), (ruleNode) => duplicateChild(ruleNode, ENTRY_NAMES[kind]));
  });
}
