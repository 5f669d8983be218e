import type { ElementTemplate } from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import { insertInSchemaOrder } from '../../document/schemaOrder';
import { listColumns } from '../tableCells';
import type { CellAddress, CellKind, CellRange, ColumnAddress, DecisionTable } from '../types';
import { createRuleTemplate, getBlankText, getColumnCounts } from './ruleNodes';
import { setRangeTexts } from './setRangeTexts';
import { assertIndex, getTable, updateTable, type TableParameters } from './tableNodes';

/** The address is the top left cell. `ruleIndex` may be the rule count, to append all rows. */
interface PasteCellsParameters extends TableParameters, CellAddress {
  readonly rows: readonly (readonly string[])[];
}

interface PasteCellsResult {
  readonly document: DmnDocument;
  /** The cells that were written. */
  readonly range: CellRange;
  readonly addedRuleCount: number;
  /** How many columns of `rows` lay beyond the table's last column, and were not pasted. */
  readonly droppedColumnCount: number;
}

/** Returns a rule for each row. It has the texts of its entries already, but no description and no extra entry. */
function createRuleTemplates(
  table: DecisionTable,
  columns: readonly ColumnAddress[],
  rows: PasteCellsParameters['rows'],
): ElementTemplate[] {
  const columnCounts = getColumnCounts(table);
  const columnOffsets: Record<CellKind, number[]> = { input: [], output: [], annotation: [], description: [] };
  columns.forEach(({ kind, columnIndex }, columnOffset) => (columnOffsets[kind][columnIndex] = columnOffset));
  return rows.map((row) =>
    createRuleTemplate(columnCounts, (kind, columnIndex) => row[columnOffsets[kind][columnIndex] ?? -1] || undefined),
  );
}

/** Writes `rows` across the columns in display order, appending rules as needed. An empty input cell gets `-`. */
export function pasteCells(
  document: DmnDocument,
  { tableKey, ruleIndex, kind, columnIndex, rows }: PasteCellsParameters,
): PasteCellsResult {
  const table = getTable(document, tableKey);
  assertIndex('ruleIndex', ruleIndex, table.rules.length + 1, `${table.rules.length} rules`);
  const tableColumns = listColumns(table);
  const firstIndex = tableColumns.findIndex((column) => column.kind === kind && column.columnIndex === columnIndex);
  // A cell outside the columns is the extra entry of a mismatched rule, which `setRangeTexts` validates.
  const availableColumns = firstIndex === -1 ? [{ kind, columnIndex }] : tableColumns.slice(firstIndex);
  const pastedColumnCount = rows.reduce((count, row) => Math.max(count, row.length), 0);
  const range = { ruleIndex, ruleCount: rows.length, columns: availableColumns.slice(0, pastedColumnCount) };
  if (rows.length === 0) return { document, range, addedRuleCount: 0, droppedColumnCount: 0 };

  const existingRows = rows.slice(0, table.rules.length - ruleIndex);
  const addedRules = createRuleTemplates(table, range.columns, rows.slice(existingRows.length));
  const extendedDocument = updateTable(document, tableKey, (tableNode) =>
    insertInSchemaOrder(document, tableNode, addedRules),
  );
  return {
    document: setRangeTexts(extendedDocument, { tableKey, range }, (ruleOffset, columnOffset, column) => {
      const isWritten = ruleOffset >= existingRows.length && firstIndex !== -1 && column.kind !== 'description';
      const text = isWritten ? undefined : rows[ruleOffset]?.[columnOffset];
      return text === '' ? getBlankText(column.kind) : text;
    }),
    range,
    addedRuleCount: addedRules.length,
    droppedColumnCount: pastedColumnCount - range.columns.length,
  };
}
