import { listChildren } from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import type { ColumnKind } from '../types';
import { ENTRY_NAMES, padEntries } from './ruleNodes';
import { assertColumnIndex, mapRules, moveAmongSiblings, updateTable, type TableParameters } from './tableNodes';

interface MoveColumnParameters extends TableParameters {
  readonly kind: ColumnKind;
  readonly fromIndex: number;
  /** The index of the column, within `kind`, after the move. */
  readonly toIndex: number;
}

/** Moves a column with its cells. A rule that lacks some of the affected entries gets blank ones, so no value shifts. */
export function moveColumn(
  document: DmnDocument,
  { tableKey, kind, fromIndex, toIndex }: MoveColumnParameters,
): DmnDocument {
  return updateTable(document, tableKey, (tableNode, table) => {
    assertColumnIndex(table, kind, fromIndex, 'fromIndex');
    assertColumnIndex(table, kind, toIndex, 'toIndex');
    if (fromIndex === toIndex) return tableNode;
    return mapRules(moveAmongSiblings(tableNode, kind, fromIndex, toIndex), (ruleNode) => {
      if (listChildren(ruleNode, ENTRY_NAMES[kind]).length <= Math.min(fromIndex, toIndex)) return ruleNode;
      const paddedRule = padEntries(document, ruleNode, kind, Math.max(fromIndex, toIndex) + 1);
      return moveAmongSiblings(paddedRule, ENTRY_NAMES[kind], fromIndex, toIndex);
    });
  });
}
