import type { LogicKind } from '@terrace/dmn';
import { isCommandEnabled, type Command } from '../../../commands/command';
import { createMenuSections } from '../../../commands/commandMenu';
import {
  ALIGN_COMMANDS,
  arrangeCommand,
  autoLayoutCommand,
  DISTRIBUTE_COMMANDS,
  straightenCommand,
} from '../../../commands/diagram/arrangeCommands';
import {
  addToDiagramCommand,
  deleteCommand,
  duplicateCommand,
  openLogicCommand,
  renameCommand,
} from '../../../commands/diagram/editCommands';
import { hasSelectedShapes } from '../../../commands/diagram/selectedShapes';
import { selectSeveralCommand } from '../../../commands/diagram/selectionCommands';
import { connectToolCommand, selectToolCommand } from '../../../commands/diagram/toolCommands';
import { toggleLibraryCommand } from '../../../commands/diagram/viewCommands';
import { findCommand } from '../../../commands/reviewCommands';
import type { IconName } from '../../../components/Icon';
import { createMenuOnlyItem, type ToolbarItem } from '../../../components/toolbar/toolbarItem';
import { i18n, type TranslationKey } from '../../../i18n';
import { selectIsReadOnly, useDocumentStore } from '../../../store/documentStore';
import { useCanvasStore } from '../canvas/canvasStore';
import { countSelectedItems, findSoleElement, getResolvedSelection } from '../selection';
import { createActionsMenu, createConnectMenu, createSelectMenu, SHOW_PROPERTIES_ACTION } from './editorMenus';

function createLogicItem(shortLabelKey: TranslationKey, icon: IconName): ToolbarItem {
  return { ...openLogicCommand, shortLabelKey, icon, isEmphasized: true };
}

function createGroupItem(labelKey: TranslationKey, icon: IconName, commands: readonly Command[]): ToolbarItem {
  const item = createMenuOnlyItem(labelKey, icon, (services) => ({
    title: i18n.t(labelKey),
    sections: createMenuSections([commands], services),
  }));
  return { ...item, isEnabled: () => commands.some(isCommandEnabled) };
}

const OPEN_TABLE_ITEM = createLogicItem('editor.toolbar.openTable', 'table');
const OPEN_LOGIC_ITEM = createLogicItem('editor.toolbar.openLogic', 'code-braces');
const ADD_LOGIC_ITEM = createLogicItem('editor.toolbar.addLogic', 'table-plus');

const SELECT_ITEM: ToolbarItem = {
  ...selectToolCommand,
  createMenu: (services) => (selectToolCommand.isActive?.() ? createSelectMenu(services) : undefined),
};
const ADD_ITEM: ToolbarItem = {
  ...toggleLibraryCommand,
  shortLabelKey: 'editor.toolbar.add',
  icon: 'shape-rectangle-plus',
  isActive: () => useCanvasStore.getState().tool.type === 'add',
};
const CONNECT_ITEM: ToolbarItem = {
  ...connectToolCommand,
  isActive: () => useCanvasStore.getState().tool.type === 'connect',
  createMenu: createConnectMenu,
};
const FIND_ITEM: ToolbarItem = { ...findCommand, shortLabelKey: 'editor.toolbar.find', isOptional: true };
const RENAME_ITEM: ToolbarItem = { ...renameCommand, isOptional: true };
const DUPLICATE_ITEM: ToolbarItem = { ...duplicateCommand, isOptional: true };
const ACTIONS_ITEM = createMenuOnlyItem('editor.toolbar.actions', 'dots-horizontal-circle-outline', createActionsMenu);

const TOOL_ITEMS = [SELECT_ITEM, ADD_ITEM, CONNECT_ITEM, arrangeCommand, FIND_ITEM];

const READ_ONLY_ITEMS: readonly ToolbarItem[] = [
  SELECT_ITEM,
  { ...ADD_ITEM, shortLabelKey: 'editor.toolbar.library', icon: 'format-list-bulleted' },
  { ...SHOW_PROPERTIES_ACTION, isEnabled: undefined },
  FIND_ITEM,
];

// These stay in position while taps change the selection.
const MULTI_SELECTION_ITEMS: readonly ToolbarItem[] = [
  { ...selectSeveralCommand, shortLabelKey: 'common.done', icon: 'check', isActive: undefined, isEmphasized: true },
  arrangeCommand,
  DUPLICATE_ITEM,
  deleteCommand,
  ACTIONS_ITEM,
];

export const WIDE_ITEMS: readonly ToolbarItem[] = [
  SELECT_ITEM,
  CONNECT_ITEM,
  createGroupItem('editor.toolbar.align', 'align-horizontal-left', ALIGN_COMMANDS),
  createGroupItem('editor.toolbar.distribute', 'distribute-horizontal-center', DISTRIBUTE_COMMANDS),
  autoLayoutCommand,
  ACTIONS_ITEM,
];

function getLogicItem(logicKind: LogicKind | undefined): ToolbarItem {
  if (logicKind === undefined && !selectIsReadOnly(useDocumentStore.getState())) {
    return ADD_LOGIC_ITEM;
  }
  return logicKind === 'decisionTable' ? OPEN_TABLE_ITEM : OPEN_LOGIC_ITEM;
}

function listSelectionItems(): ToolbarItem[] {
  return [
    getLogicItem(findSoleElement()?.logicKind),
    addToDiagramCommand,
    hasSelectedShapes(2) ? arrangeCommand : straightenCommand,
    RENAME_ITEM,
    SHOW_PROPERTIES_ACTION,
    DUPLICATE_ITEM,
    deleteCommand,
    ACTIONS_ITEM,
  ].filter(isCommandEnabled);
}

/** Lists the tools while nothing is selected, and the selection's actions otherwise. */
export function listCompactItems(): readonly ToolbarItem[] {
  const { tool, isMultiSelecting } = useCanvasStore.getState();
  if (isMultiSelecting) {
    return MULTI_SELECTION_ITEMS;
  }
  if (tool.type === 'select' && countSelectedItems(getResolvedSelection()) > 0) {
    return listSelectionItems();
  }
  return selectIsReadOnly(useDocumentStore.getState()) ? READ_ONLY_ITEMS : TOOL_ITEMS;
}
