import {
  clearCells,
  fillCells,
  formatSpreadsheetText,
  getRangeTexts,
  parseSpreadsheetText,
  pasteCells,
  type CellAddress,
  type CellRange,
  type DecisionTable,
} from '@terrace/dmn';
import type { Services } from '@terrace/services';
import { i18n, type TranslationKey } from '../../i18n';
import { getOpenTable } from '../../screens/logic/logicStore';
import { editPosition } from '../../screens/logic/table/editing/cellEditing';
import { editTable } from '../../screens/logic/table/editTable';
import {
  getSelectedRange,
  getSelection,
  revealPosition,
  selectRange,
  selectRules,
} from '../../screens/logic/table/selection';
import { findGridIndex, getTableStructure } from '../../screens/logic/table/tableStructure';
import { applyEditWithResult, offerUndo } from '../../store/history';
import { showSnackbar } from '../../store/overlayStore';
import type { Command } from '../command';
import { showClipboardError } from '../showClipboardError';
import { defineTableCommand } from './defineTableCommand';

type PastedRows = readonly (readonly string[])[];

function hasSelectedCells(): boolean {
  return getSelectedRange() !== undefined;
}

function countCells({ ruleCount, columns }: CellRange): number {
  return ruleCount * columns.length;
}

/** Offers Undo only after a change: it would otherwise undo the edit before. */
function reportChange(previousTable: DecisionTable | undefined, message: string): void {
  if (getOpenTable() === previousTable) {
    showSnackbar({ message });
  } else {
    offerUndo(message);
  }
}

function clearRange(labelKey: TranslationKey, range: CellRange, message: string): void {
  const table = getOpenTable();
  editTable(labelKey, clearCells, { range });
  reportChange(table, message);
}

/** Resolves to the range that the clipboard now holds, or to undefined if the system refused it. */
async function copySelectedRange({ clipboard }: Services): Promise<CellRange | undefined> {
  const table = getOpenTable();
  const range = getSelectedRange();
  if (table === undefined || range === undefined) {
    return undefined;
  }
  try {
    await clipboard.writeText(formatSpreadsheetText(getRangeTexts(table, range)));
    return range;
  } catch {
    showClipboardError('copyFailed', i18n.t('logic.messages.writeRefused'));
    return undefined;
  }
}

/** Returns the top left selected cell. With a header selected, or nothing, rows go after the last rule. */
function findPasteTarget(): CellAddress | undefined {
  const table = getOpenTable();
  const range = getSelectedRange();
  const column = range?.columns[0] ?? (table && getTableStructure(table).columns.find(({ isExtra }) => !isExtra));
  const ruleIndex = range?.ruleIndex ?? table?.rules.length ?? 0;
  return column && { ruleIndex, kind: column.kind, columnIndex: column.columnIndex };
}

/** Repeats `rows` down a selection whose height is a multiple of theirs, as a spreadsheet does. */
function repeatRows(rows: PastedRows, ruleCount: number): PastedRows {
  const repeatCount = ruleCount % rows.length === 0 ? ruleCount / rows.length : 1;
  return Array.from({ length: repeatCount }, () => rows).flat();
}

/** Writes `pastedRows` at the selection as one undo step. */
export function pasteRows(pastedRows: PastedRows): void {
  const range = getSelectedRange();
  const [text, ...otherTexts] = pastedRows[0] ?? [];
  if (range && text !== undefined && pastedRows.length === 1 && otherTexts.length === 0) {
    editTable('editor.commands.paste', fillCells, { range, text });
    return;
  }
  const rows = repeatRows(pastedRows, range?.ruleCount ?? 1);
  const previousTable = getOpenTable();
  const tableKey = previousTable?.key;
  const target = findPasteTarget();
  if (tableKey === undefined || target === undefined) {
    return;
  }
  const result = applyEditWithResult('editor.commands.paste', (document) =>
    pasteCells(document, { tableKey, ...target, rows }),
  );
  const table = getOpenTable();
  if (result === null || table === undefined) {
    return;
  }
  const active = { ruleIndex: target.ruleIndex, gridIndex: findGridIndex(table, target) };
  const lastGridIndex = findGridIndex(table, result.range.columns.at(-1) ?? target);
  selectRange(active, { ruleIndex: target.ruleIndex + rows.length - 1, gridIndex: lastGridIndex });
  revealPosition(active);
  if (result.droppedColumnCount > 0) {
    reportChange(previousTable, i18n.t('logic.messages.droppedColumns', { count: result.droppedColumnCount }));
  } else if (result.addedRuleCount > 0) {
    offerUndo(i18n.t('logic.messages.addedRules', { count: result.addedRuleCount }));
  }
}

export const cutCellsCommand = defineTableCommand({
  id: 'table.cut',
  labelKey: 'editor.commands.cut',
  icon: 'content-cut',
  group: 'edit',
  shortcut: 'Mod+X',
  isMutation: true,
  isEnabled: hasSelectedCells,
  async executeCommand(services) {
    const table = getOpenTable();
    const range = await copySelectedRange(services);
    // An edit made during the write is not on the clipboard, so clearing would lose it.
    if (range && getOpenTable() === table) {
      clearRange('editor.commands.cut', range, i18n.t('logic.messages.cutCells', { count: countCells(range) }));
    }
  },
});

export const copyCellsCommand = defineTableCommand({
  id: 'table.copy',
  labelKey: 'editor.commands.copy',
  icon: 'content-copy',
  group: 'edit',
  shortcut: 'Mod+C',
  isEnabled: hasSelectedCells,
  async executeCommand(services) {
    const range = await copySelectedRange(services);
    if (range) {
      showSnackbar({ message: i18n.t('logic.messages.copiedCells', { count: countCells(range) }) });
    }
  },
});

export const pasteCellsCommand = defineTableCommand({
  id: 'table.paste',
  labelKey: 'editor.commands.paste',
  icon: 'content-paste',
  group: 'edit',
  shortcut: 'Mod+V',
  isMutation: true,
  async executeCommand({ clipboard }) {
    const tableKey = getOpenTable()?.key;
    const text = await clipboard.readText().catch(() => null);
    if (text === null) {
      showClipboardError('pasteFailed', i18n.t('editor.clipboard.readRefused'));
    } else if (text === '') {
      showSnackbar({ message: i18n.t('logic.messages.emptyClipboard') });
    } else if (getOpenTable()?.key === tableKey) {
      pasteRows(parseSpreadsheetText(text));
    }
  },
});

export const clearCellsCommand = defineTableCommand({
  id: 'table.clearCells',
  labelKey: 'logic.commands.clearCells',
  icon: 'eraser',
  shortcut: 'Delete',
  alternateShortcut: 'Backspace',
  isMutation: true,
  isEnabled: hasSelectedCells,
  executeCommand() {
    const range = getSelectedRange();
    if (range) {
      clearRange(
        'logic.commands.clearCells',
        range,
        i18n.t('logic.messages.clearedCells', { count: countCells(range) }),
      );
    }
  },
});

export const selectAllCellsCommand = defineTableCommand({
  id: 'table.selectAll',
  labelKey: 'editor.commands.selectAll',
  icon: 'select-all',
  group: 'edit',
  shortcut: 'Mod+A',
  executeCommand: () => selectRules(0, (getOpenTable()?.rules.length ?? 0) - 1),
});

const editCellCommand = defineTableCommand({
  id: 'table.editCell',
  labelKey: 'logic.commands.editCell',
  icon: 'form-textbox',
  shortcut: 'F2',
  executeCommand: () => editPosition(getSelection()?.active ?? { ruleIndex: 0, gridIndex: 0 }),
});

export const CELL_COMMANDS: readonly Command[] = [
  editCellCommand,
  clearCellsCommand,
  cutCellsCommand,
  copyCellsCommand,
  pasteCellsCommand,
  selectAllCellsCommand,
];
