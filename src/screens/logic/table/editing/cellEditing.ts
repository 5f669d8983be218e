import { commitPendingInput } from '../../../../store/documentStore';
import { HEADER_INDEX, requestInputFocus, showLogicSheet, useLogicStore, type GridPosition } from '../../logicStore';
import { addRuleAt } from '../editTable';
import { clampPosition, getSelection, selectPosition } from '../selection';
import { getTableStructure } from '../tableStructure';

/** Opens the editor of whatever is at `position`: a cell, a column header or the hit policy. */
export function editPosition(position: GridPosition): void {
  selectPosition(position);
  const { cell, column } = getSelection() ?? {};
  if (position.ruleIndex !== HEADER_INDEX) {
    useLogicStore.setState({ isEditing: cell !== undefined });
    requestInputFocus();
  } else if (column === undefined) {
    showLogicSheet({ name: 'hitPolicy' });
  } else if (column.kind !== 'description' && !column.isExtra) {
    showLogicSheet({ name: 'column', kind: column.kind, columnIndex: column.columnIndex });
  }
}

/** Makes the cell ready for typing. With a keyboard, selecting it is enough; on a touch screen, its editor opens. */
export function prepareTyping(position: GridPosition): void {
  if (useLogicStore.getState().editsInCell) {
    selectPosition(position);
    requestInputFocus();
  } else {
    editPosition(position);
  }
}

export function isEditingCell(): boolean {
  return useLogicStore.getState().isEditing && getSelection()?.cell !== undefined;
}

export function stopEditing(): void {
  commitPendingInput();
  useLogicStore.setState({ isEditing: false });
}

/** Returns the position after (`step` 1) or before (-1) the active one in reading order. It may be outside the rules. */
export function findAdjacentPosition(step: 1 | -1): GridPosition | undefined {
  const selection = getSelection();
  if (selection === undefined) {
    return undefined;
  }
  const { columns } = getTableStructure(selection.table);
  const { ruleIndex } = selection.active;
  let gridIndex = selection.active.gridIndex + step;
  while (columns[gridIndex]?.isExtra) {
    gridIndex += step;
  }
  return gridIndex >= 0 && gridIndex < columns.length
    ? { ruleIndex, gridIndex }
    : { ruleIndex: ruleIndex + step, gridIndex: step === 1 ? 0 : columns.length - 1 };
}

/** Commits the edited cell and returns `position`, after adding a rule if it lies beyond the last one. */
export function ensurePosition(position: GridPosition): GridPosition {
  commitPendingInput();
  if (position.ruleIndex === getSelection()?.table.rules.length) {
    addRuleAt(position.ruleIndex);
  }
  const table = getSelection()?.table;
  return table ? clampPosition(table, position) : position;
}

export function editNextCell(): void {
  const position = findAdjacentPosition(1);
  if (position) {
    editPosition(ensurePosition(position));
  }
}

export function editNextRule(): void {
  const active = getSelection()?.active;
  if (active) {
    editPosition(ensurePosition({ ...active, ruleIndex: active.ruleIndex + 1 }));
  }
}
