import { getLogic, type ColumnKind, type DecisionTable, type Logic, type NodeKey } from '@terrace/dmn';
import type { Point } from '@terrace/layout';
import { createStore } from '../../store/createStore';
import { useDocumentStore } from '../../store/documentStore';

/** The `ruleIndex` of the header row, and the `gridIndex` of the hit policy badge in it. */
export const HEADER_INDEX = -1;

export interface GridPosition {
  readonly ruleIndex: number;
  /** Counts all displayed columns, unlike `columnIndex`, which counts within one kind. */
  readonly gridIndex: number;
}

/** A rectangle between the active cell and the opposite corner. */
export interface GridSelection {
  readonly active: GridPosition;
  readonly extent: GridPosition;
}

/** A rule or a column that is being dragged. The indexes are rule indexes or grid indexes. */
export interface ReorderPreview {
  readonly subject: 'rule' | 'column';
  readonly fromIndex: number;
  readonly toIndex: number;
}

type LogicSheet =
  | { readonly name: 'hitPolicy' }
  | { readonly name: 'column'; readonly kind: ColumnKind; readonly columnIndex: number }
  /** `addedKey` is the parameter that was just added, whose name takes the focus. */
  | { readonly name: 'parameters'; readonly addedKey?: NodeKey };

interface LogicState {
  readonly elementKey: NodeKey | null;
  /** A table inside a boxed expression, shown instead of that expression. */
  readonly nestedTable: DecisionTable | null;
  readonly selection: GridSelection | null;
  readonly isEditing: boolean;
  /** The text of the edited cell while it differs from the document. */
  readonly draftText: string | null;
  readonly sheet: LogicSheet | null;
  readonly reorderPreview: ReorderPreview | null;
  /** Where a drag started. The view there stays mounted, because the drag would end with it. */
  readonly dragOrigin: Point | null;
  /** The column in which a run of Tab presses began. Enter continues below it, as in a spreadsheet. */
  readonly tabStartGridIndex: number | null;
  /** The widths that the user has set, by column ID. */
  readonly columnWidths: Readonly<Record<string, number>>;
  /** Whether the latest pointer on the grid was a finger or a pen. */
  readonly isTouchInput: boolean;
  /** Mirrors `useEditsInCell` for commands. */
  readonly editsInCell: boolean;
  /** The grid scrolls to each new object. */
  readonly revealRequest: GridPosition | null;
  /** The cell input takes the focus whenever this changes. */
  readonly focusRequestCount: number;
}

export const useLogicStore = createStore<LogicState>({
  elementKey: null,
  nestedTable: null,
  selection: null,
  isEditing: false,
  draftText: null,
  sheet: null,
  reorderPreview: null,
  dragOrigin: null,
  tabStartGridIndex: null,
  columnWidths: {},
  isTouchInput: false,
  editsInCell: false,
  revealRequest: null,
  focusRequestCount: 0,
});

export function resetTableView(): void {
  useLogicStore.setState({ selection: null, isEditing: false, sheet: null, reorderPreview: null, revealRequest: null });
}

export function getOpenLogic(): Logic | undefined {
  const { document } = useDocumentStore.getState();
  const { elementKey } = useLogicStore.getState();
  return document === null || elementKey === null ? undefined : getLogic(document, elementKey);
}

export function getOpenTable(): DecisionTable | undefined {
  const expression = useLogicStore.getState().nestedTable ?? getOpenLogic()?.expression;
  return expression?.kind === 'decisionTable' ? expression : undefined;
}

export function showLogicSheet(sheet: LogicSheet): void {
  useLogicStore.setState({ sheet, isEditing: false });
}

export function hideLogicSheet(): void {
  useLogicStore.setState({ sheet: null });
}

export function setColumnWidth(columnId: string, width: number): void {
  useLogicStore.setState(({ columnWidths }) => ({ columnWidths: { ...columnWidths, [columnId]: width } }));
}

/** The first touch also drops the active cell that a keyboard always has, unless it is being edited. */
export function setTouchInput(isTouchInput: boolean): void {
  const { isTouchInput: wasTouchInput, editsInCell, isEditing, selection } = useLogicStore.getState();
  if (isTouchInput !== wasTouchInput) {
    useLogicStore.setState({ isTouchInput, selection: editsInCell && !isEditing ? null : selection });
  }
}

export function requestInputFocus(): void {
  useLogicStore.setState(({ focusRequestCount }) => ({ focusRequestCount: focusRequestCount + 1 }));
}
