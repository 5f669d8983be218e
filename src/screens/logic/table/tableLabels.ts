import type { DecisionTable } from '@terrace/dmn';
import { i18n } from '../../../i18n';
import { describeHitPolicy } from '../../../i18n/describeHitPolicy';
import type { GridPosition } from '../logicStore';
import { getColumnName, getEntryText, getTableStructure } from './tableStructure';

export function describeCell(ruleIndex: number, columnName: string, text: string | undefined): string {
  return i18n.t('logic.grid.cell', {
    ruleNumber: ruleIndex + 1,
    column: columnName,
    text: text ?? i18n.t('logic.grid.missingCell'),
  });
}

/** Returns the accessible name of the cell, column header or hit policy badge at `position`. */
export function describePosition(table: DecisionTable, { ruleIndex, gridIndex }: GridPosition): string {
  const column = getTableStructure(table).columns[gridIndex];
  if (column === undefined) {
    return describeHitPolicy(table);
  }
  const rule = table.rules[ruleIndex];
  const columnName = getColumnName(table, column);
  return rule
    ? describeCell(ruleIndex, columnName, getEntryText(rule, column))
    : i18n.t('logic.grid.header', { column: columnName });
}
