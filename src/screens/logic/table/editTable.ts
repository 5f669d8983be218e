import { insertRule, moveColumn, moveRule, type DmnDocument, type NodeKey } from '@terrace/dmn';
import { i18n, type TranslationKey } from '../../../i18n';
import { applyEdit, offerUndo } from '../../../store/history';
import { getOpenTable, HEADER_INDEX } from '../logicStore';
import { getSelection, revealPosition, selectPosition, selectRange } from './selection';
import { getTableStructure } from './tableStructure';

/** Applies `operation` to the open table as one undo step. Does nothing if that table is read-only. */
export function editTable<const Parameters extends object>(
  labelKey: TranslationKey,
  operation: (document: DmnDocument, parameters: NoInfer<Parameters> & { tableKey: NodeKey }) => DmnDocument,
  parameters: Parameters,
): void {
  const table = getOpenTable();
  if (table?.isEditable) {
    applyEdit(labelKey, (document) => operation(document, { ...parameters, tableKey: table.key }));
  }
}

export function addRuleAt(ruleIndex: number): void {
  editTable('logic.commands.addRule', insertRule, { ruleIndex });
}

/** Moves the rule, and the selection with it. */
export function moveRuleTo(fromIndex: number, toIndex: number): void {
  editTable('logic.edits.moveRule', moveRule, { fromIndex, toIndex });
  const selection = getSelection();
  if (selection) {
    const active = { ...selection.active, ruleIndex: toIndex };
    selectRange(active, { ...selection.extent, ruleIndex: toIndex });
    revealPosition({ ruleIndex: toIndex, gridIndex: HEADER_INDEX });
  }
  offerUndo(i18n.t('logic.messages.movedRule', { from: fromIndex + 1, to: toIndex + 1 }));
}

/** A column moves only among the columns of its kind. */
export function canMoveColumn(fromGridIndex: number, toGridIndex: number): boolean {
  const table = getOpenTable();
  const columns = table ? getTableStructure(table).columns : [];
  const source = columns[fromGridIndex];
  const target = columns[toGridIndex];
  return source !== undefined && source.kind === target?.kind && !source.isExtra && !target.isExtra;
}

/** Moves the column, and the selection with it. */
export function moveColumnTo(fromGridIndex: number, toGridIndex: number): void {
  const table = getOpenTable();
  const column = table && getTableStructure(table).columns[fromGridIndex];
  if (column === undefined || column.kind === 'description') {
    return;
  }
  const { kind, columnIndex: fromIndex } = column;
  editTable('logic.edits.moveColumn', moveColumn, {
    kind,
    fromIndex,
    toIndex: fromIndex + toGridIndex - fromGridIndex,
  });
  selectPosition({ ruleIndex: getSelection()?.active.ruleIndex ?? HEADER_INDEX, gridIndex: toGridIndex });
}
