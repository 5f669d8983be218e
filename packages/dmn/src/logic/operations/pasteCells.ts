import type { DmnDocument } from '../../document/DmnDocument';
import { insertInSchemaOrder } from '../../document/schemaOrder';
import { listColumns } from '../tableCells';
import type { CellAddress, CellRange } from '../types';
import { createBlankRules, getBlankText } from './ruleNodes';
import { setRangeTexts } from './setRangeTexts';
import { assertIndex, getTable, updateTable, type TableParameters } from './tableNodes';

/** The address is the top left cell. `ruleIndex` may be the rule count, to append all rows. */
interface PasteCellsParameters extends TableParameters, CellAddress {
  readonly rows: readonly (readonly string[])[];
}

export interface PasteCellsResult {
  readonly document: DmnDocument;
  /** The cells that were written. */
  readonly range: CellRange;
  readonly addedRuleCount: number;
  /** How many columns of `rows` lay beyond the table's last column, and were not pasted. */
  readonly droppedColumnCount: number;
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

  const addedRuleCount = Math.max(0, ruleIndex + rows.length - table.rules.length);
  const extendedDocument = updateTable(document, tableKey, (tableNode) =>
    insertInSchemaOrder(document, tableNode, createBlankRules(table, addedRuleCount)),
  );
  return {
    document: setRangeTexts(extendedDocument, { tableKey, range }, (ruleOffset, columnOffset, column) => {
      const text = rows[ruleOffset]?.[columnOffset];
      return text === '' ? getBlankText(column.kind) : text;
    }),
    range,
    addedRuleCount,
    droppedColumnCount: pastedColumnCount - range.columns.length,
  };
}
