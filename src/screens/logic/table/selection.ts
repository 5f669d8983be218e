import type { CellAddress, CellRange, DecisionTable } from '@terrace/dmn';
import { commitPendingInput } from '../../../store/documentStore';
import { getOpenTable, HEADER_INDEX, useLogicStore, type GridPosition, type GridSelection } from '../logicStore';
import { getEntryText, getTableStructure, type GridColumn } from './tableStructure';

export interface ResolvedSelection extends GridSelection {
  readonly table: DecisionTable;
  readonly topLeft: GridPosition;
  readonly bottomRight: GridPosition;
  /** The column of the active position. Undefined on the hit policy badge. */
  readonly column: GridColumn | undefined;
  /** Undefined in the header, and where neither the table has a column nor the rule an entry. */
  readonly cell: CellAddress | undefined;
}

export function clampPosition(table: DecisionTable, position: GridPosition): GridPosition {
  const ruleIndex = Math.max(HEADER_INDEX, Math.min(position.ruleIndex, table.rules.length - 1));
  const minGridIndex = ruleIndex === HEADER_INDEX ? HEADER_INDEX : 0;
  const maxGridIndex = getTableStructure(table).columns.length - 1;
  return { ruleIndex, gridIndex: Math.max(minGridIndex, Math.min(position.gridIndex, maxGridIndex)) };
}

export function isSamePosition(first: GridPosition, second: GridPosition): boolean {
  return first.ruleIndex === second.ruleIndex && first.gridIndex === second.gridIndex;
}

/** Limits `selection` to `table`, which an undo may have made smaller. */
export function resolveSelection(table: DecisionTable, selection: GridSelection): ResolvedSelection {
  const active = clampPosition(table, selection.active);
  const rule = table.rules[active.ruleIndex];
  const extentRuleIndex = Math.max(0, selection.extent.ruleIndex);
  const extent = rule ? clampPosition(table, { ...selection.extent, ruleIndex: extentRuleIndex }) : active;
  const column = getTableStructure(table).columns[active.gridIndex];
  const hasCell = rule && column && (!column.isExtra || getEntryText(rule, column) !== undefined);
  const getCorner = (chooseIndex: typeof Math.min): GridPosition => ({
    ruleIndex: chooseIndex(active.ruleIndex, extent.ruleIndex),
    gridIndex: chooseIndex(active.gridIndex, extent.gridIndex),
  });
  return {
    table,
    active,
    extent,
    topLeft: getCorner(Math.min),
    bottomRight: getCorner(Math.max),
    column,
    cell: hasCell ? { ruleIndex: active.ruleIndex, kind: column.kind, columnIndex: column.columnIndex } : undefined,
  };
}

export function getSelection(): ResolvedSelection | undefined {
  const table = getOpenTable();
  const { selection } = useLogicStore.getState();
  return table && selection ? resolveSelection(table, selection) : undefined;
}

export function useSelection(table: DecisionTable): ResolvedSelection | undefined {
  const selection = useLogicStore((state) => state.selection);
  return selection ? resolveSelection(table, selection) : undefined;
}

/** Returns the selected cells. An extra entry counts only when it is selected alone. */
export function getSelectedRange(): CellRange | undefined {
  const selection = getSelection();
  if (selection === undefined || selection.active.ruleIndex === HEADER_INDEX) {
    return undefined;
  }
  const { table, topLeft, bottomRight, cell } = selection;
  const isSingleCell = cell !== undefined && isSamePosition(topLeft, bottomRight);
  const columns = getTableStructure(table)
    .columns.slice(topLeft.gridIndex, bottomRight.gridIndex + 1)
    .filter((column) => isSingleCell || !column.isExtra);
  const ruleCount = bottomRight.ruleIndex - topLeft.ruleIndex + 1;
  return columns.length === 0 ? undefined : { ruleIndex: topLeft.ruleIndex, ruleCount, columns };
}

/** Selects a range without scrolling to it. */
export function selectRange(active: GridPosition, extent: GridPosition): void {
  commitPendingInput();
  useLogicStore.setState({
    selection: { active, extent },
    isEditing: false,
    revealRequest: null,
    tabStartGridIndex: null,
  });
}

export function revealPosition(position: GridPosition): void {
  useLogicStore.setState({ revealRequest: { ...position } });
}

export function selectPosition(position: GridPosition): void {
  selectRange(position, position);
  revealPosition(position);
}

/** Like `selectPosition`, but remembers where in the rule the run of Tab presses began. */
export function tabToPosition(position: GridPosition): void {
  const active = getSelection()?.active;
  const startGridIndex = useLogicStore.getState().tabStartGridIndex ?? active?.gridIndex ?? 0;
  selectPosition(position);
  useLogicStore.setState({ tabStartGridIndex: position.ruleIndex === active?.ruleIndex ? startGridIndex : null });
}

export function extendSelection(extent: GridPosition): void {
  const selection = getSelection();
  if (selection === undefined || !isSamePosition(selection.extent, extent)) {
    selectRange(selection?.active ?? extent, extent);
  }
}

export function selectRules(activeRuleIndex: number, extentRuleIndex = activeRuleIndex): void {
  selectRange({ ruleIndex: activeRuleIndex, gridIndex: 0 }, { ruleIndex: extentRuleIndex, gridIndex: Infinity });
}

export function clearSelection(): void {
  commitPendingInput();
  useLogicStore.setState({ selection: null, isEditing: false, revealRequest: null });
}

export function isPositionSelected({ ruleIndex, gridIndex }: GridPosition): boolean {
  const selection = getSelection();
  return (
    selection !== undefined &&
    ruleIndex >= selection.topLeft.ruleIndex &&
    ruleIndex <= selection.bottomRight.ruleIndex &&
    gridIndex >= selection.topLeft.gridIndex &&
    gridIndex <= selection.bottomRight.gridIndex
  );
}
