import type { DecisionTable } from '@terrace/dmn';
import { i18n } from '../../../i18n';
import { describeHitPolicy } from '../../../i18n/describeHitPolicy';
import type { GridPosition } from '../logicStore';
import { getColumnName, getEntryText, getTableStructure } from './tableStructure';

/** Joins translated parts. Filling in a translation for each cell would slow down scrolling. */
export function describeCell(ruleLabel: string, columnName: string, text: string | undefined): string {
  return `${ruleLabel}, ${columnName}: ${text ?? i18n.t('logic.grid.missingCell')}`;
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
    ? describeCell(i18n.t('logic.grid.rule', { ruleNumber: ruleIndex + 1 }), columnName, getEntryText(rule, column))
    : i18n.t('logic.grid.header', { column: columnName });
}
