import type { DmnDocument } from '../../document/DmnDocument';
import { assertRuleIndex, moveAmongSiblings, updateTable, type TableParameters } from './tableNodes';

interface MoveRuleParameters extends TableParameters {
  readonly fromIndex: number;
  /** The index of the rule after the move. */
  readonly toIndex: number;
}

export function moveRule(document: DmnDocument, { tableKey, fromIndex, toIndex }: MoveRuleParameters): DmnDocument {
  return updateTable(document, tableKey, (tableNode, table) => {
    assertRuleIndex(table, fromIndex, 'fromIndex');
    assertRuleIndex(table, toIndex, 'toIndex');
    return moveAmongSiblings(tableNode, 'rule', fromIndex, toIndex);
  });
}
