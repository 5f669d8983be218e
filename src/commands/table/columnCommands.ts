import {
  canDeleteColumn,
  deleteColumn,
  duplicateColumn,
  getColumnCount,
  hasFeature,
  insertColumn,
  type ColumnKind,
} from '@terrace/dmn';
import type { IconName } from '../../components/Icon';
import { i18n } from '../../i18n';
import { getOpenTable, HEADER_INDEX, showLogicSheet, useLogicStore } from '../../screens/logic/logicStore';
import { canMoveColumn, editTable, moveColumnTo } from '../../screens/logic/table/editTable';
import { getSelection, selectPosition } from '../../screens/logic/table/selection';
import { findGridIndex, getColumnName } from '../../screens/logic/table/tableStructure';
import { useDocumentStore } from '../../store/documentStore';
import { offerUndo } from '../../store/history';
import type { Command } from '../command';
import { defineTableCommand } from './defineTableCommand';

interface TableColumn {
  readonly kind: ColumnKind;
  readonly columnIndex: number;
}

/** Returns the column of the active position, if the file has that column. */
function getSelectedColumn(): TableColumn | undefined {
  const column = getSelection()?.column;
  return column === undefined || column.isExtra || column.kind === 'description'
    ? undefined
    : { kind: column.kind, columnIndex: column.columnIndex };
}

/** Keeps the active rule, so that typing can go on in the new column. */
function selectColumn(column: TableColumn): void {
  const table = getOpenTable();
  if (table) {
    const ruleIndex = getSelection()?.active.ruleIndex ?? HEADER_INDEX;
    selectPosition({ ruleIndex, gridIndex: findGridIndex(table, column) });
  }
}

function addColumn(column: TableColumn): void {
  editTable('logic.edits.addColumn', insertColumn, column);
  selectColumn(column);
  showLogicSheet({ name: 'column', ...column });
}

function isKindSupported(kind: ColumnKind): boolean {
  const { document } = useDocumentStore.getState();
  return kind !== 'annotation' || (document !== null && hasFeature(document, 'annotationColumns'));
}

function defineAppendCommand(kind: ColumnKind, name: 'Input' | 'Output' | 'Annotation', icon: IconName): Command {
  return defineTableCommand({
    id: `table.add${name}`,
    labelKey: `logic.commands.add${name}`,
    shortLabelKey: `logic.toolbar.add${name}`,
    icon,
    shortcut: `Mod+Alt+${name.charAt(0)}`,
    isMutation: true,
    isEnabled: () => isKindSupported(kind),
    getDisabledReason: () =>
      getOpenTable() && !isKindSupported(kind) ? i18n.t('logic.disabled.annotations') : undefined,
    executeCommand() {
      const table = getOpenTable();
      if (table) {
        addColumn({ kind, columnIndex: getColumnCount(table, kind) });
      }
    },
  });
}

export const addInputCommand = defineAppendCommand('input', 'Input', 'table-column-plus-before');
export const addOutputCommand = defineAppendCommand('output', 'Output', 'table-column-plus-after');
export const addAnnotationCommand = defineAppendCommand('annotation', 'Annotation', 'note-plus-outline');

type ColumnCommandDefinition = Omit<Command, 'routes' | 'group' | 'executeCommand'>;

/** Defines a command that acts on the selected column. */
function defineColumnCommand(
  definition: ColumnCommandDefinition,
  changeColumn: (column: TableColumn) => void,
): Command {
  return defineTableCommand({
    isMutation: true,
    ...definition,
    isEnabled: () => getSelectedColumn() !== undefined && (definition.isEnabled?.() ?? true),
    executeCommand() {
      const column = getSelectedColumn();
      if (column) {
        changeColumn(column);
      }
    },
  });
}

export const editColumnCommand = defineColumnCommand(
  { id: 'table.editColumn', labelKey: 'logic.commands.editColumn', icon: 'pencil-outline', shortcut: 'Shift+F2' },
  (column) => showLogicSheet({ name: 'column', ...column }),
);

export const addColumnBeforeCommand = defineColumnCommand(
  {
    id: 'table.addColumnBefore',
    labelKey: 'logic.commands.addColumnBefore',
    icon: 'table-column-plus-before',
    shortcut: 'Mod+[',
  },
  addColumn,
);

export const addColumnAfterCommand = defineColumnCommand(
  {
    id: 'table.addColumnAfter',
    labelKey: 'logic.commands.addColumnAfter',
    icon: 'table-column-plus-after',
    shortcut: 'Mod+]',
  },
  ({ kind, columnIndex }) => addColumn({ kind, columnIndex: columnIndex + 1 }),
);

export const duplicateColumnCommand = defineColumnCommand(
  {
    id: 'table.duplicateColumn',
    labelKey: 'logic.commands.duplicateColumn',
    icon: 'content-duplicate',
    shortcut: 'Mod+Shift+D',
  },
  (column) => {
    editTable('logic.commands.duplicateColumn', duplicateColumn, column);
    selectColumn({ ...column, columnIndex: column.columnIndex + 1 });
  },
);

function isLastOutputSelected(): boolean {
  const selection = getSelection();
  return selection?.column?.kind === 'output' && !canDeleteColumn(selection.table, 'output');
}

export const deleteColumnCommand = defineColumnCommand(
  {
    id: 'table.deleteColumn',
    labelKey: 'logic.commands.deleteColumn',
    icon: 'table-column-remove',
    shortcut: 'Mod+Shift+Delete',
    isDestructive: true,
    isEnabled: () => !isLastOutputSelected(),
    getDisabledReason: () => (isLastOutputSelected() ? i18n.t('logic.disabled.lastOutput') : undefined),
  },
  (column) => {
    const selection = getSelection();
    const name = selection?.column && getColumnName(selection.table, selection.column);
    editTable('logic.commands.deleteColumn', deleteColumn, column);
    offerUndo(i18n.t('logic.messages.deletedColumn', { name }));
  },
);

function defineMoveCommand(direction: 'Left' | 'Right', step: 1 | -1): Command {
  const getGridIndex = (): number => getSelection()?.active.gridIndex ?? HEADER_INDEX;
  return defineColumnCommand(
    {
      id: `table.moveColumn${direction}`,
      labelKey: `logic.commands.moveColumn${direction}`,
      icon: step === 1 ? 'arrow-right' : 'arrow-left',
      shortcut: `Alt+Shift+Arrow${direction}`,
      isEnabled: () => canMoveColumn(getGridIndex(), getGridIndex() + step),
    },
    () => moveColumnTo(getGridIndex(), getGridIndex() + step),
  );
}

export const moveColumnLeftCommand = defineMoveCommand('Left', -1);
export const moveColumnRightCommand = defineMoveCommand('Right', 1);

export const fitColumnsCommand = defineTableCommand({
  id: 'table.fitColumns',
  labelKey: 'logic.commands.fitColumns',
  icon: 'arrow-expand-horizontal',
  shortcut: 'Mod+0',
  executeCommand: () => useLogicStore.setState({ columnWidths: {} }),
});

export const COLUMN_COMMANDS: readonly Command[] = [
  addInputCommand,
  addOutputCommand,
  addAnnotationCommand,
  addColumnBeforeCommand,
  addColumnAfterCommand,
  editColumnCommand,
  duplicateColumnCommand,
  deleteColumnCommand,
  moveColumnLeftCommand,
  moveColumnRightCommand,
  fitColumnsCommand,
];
