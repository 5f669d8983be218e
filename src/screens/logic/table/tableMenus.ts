import type { Services } from '@terrace/services';
import { isCommandEnabled, type Command } from '../../../commands/command';
import { createMenuSections } from '../../../commands/commandMenu';
import {
  clearCellsCommand,
  copyCellsCommand,
  cutCellsCommand,
  pasteCellsCommand,
  selectAllCellsCommand,
} from '../../../commands/table/cellCommands';
import {
  addColumnAfterCommand,
  addColumnBeforeCommand,
  deleteColumnCommand,
  duplicateColumnCommand,
  editColumnCommand,
  moveColumnLeftCommand,
  moveColumnRightCommand,
} from '../../../commands/table/columnCommands';
import {
  addRuleAboveCommand,
  addRuleBelowCommand,
  deleteRuleCommand,
  duplicateRuleCommand,
  moveRuleDownCommand,
  moveRuleUpCommand,
  repairRuleCommand,
} from '../../../commands/table/ruleCommands';
import { i18n } from '../../../i18n';
import type { MenuRequest } from '../../../store/overlayStore';
import { getSelection } from './selection';
import { getColumnName } from './tableStructure';

const CLIPBOARD_COMMANDS = [cutCellsCommand, copyCellsCommand, pasteCellsCommand];

function describeSelectedRules(): string {
  const selection = getSelection();
  const first = (selection?.topLeft.ruleIndex ?? 0) + 1;
  const last = (selection?.bottomRight.ruleIndex ?? 0) + 1;
  return first === last
    ? i18n.t('logic.grid.rule', { ruleNumber: first })
    : i18n.t('logic.grid.ruleRange', { first, last });
}

function createMenu(title: string, sections: readonly (readonly Command[])[], services: Services): MenuRequest {
  return { title, sections: createMenuSections(sections, services) };
}

export function createRuleMenu(services: Services): MenuRequest {
  const sections = [
    [repairRuleCommand].filter(isCommandEnabled),
    [addRuleAboveCommand, addRuleBelowCommand, duplicateRuleCommand],
    [moveRuleUpCommand, moveRuleDownCommand],
    [copyCellsCommand, pasteCellsCommand],
    [deleteRuleCommand],
  ];
  return createMenu(describeSelectedRules(), sections, services);
}

export function createColumnMenu(services: Services): MenuRequest {
  const selection = getSelection();
  const sections = [
    [editColumnCommand],
    [addColumnBeforeCommand, addColumnAfterCommand, duplicateColumnCommand],
    [moveColumnLeftCommand, moveColumnRightCommand],
    [deleteColumnCommand],
  ];
  const title = selection?.column ? getColumnName(selection.table, selection.column) : i18n.t('logic.toolbar.column');
  return createMenu(title, sections, services);
}

export function createCellMenu(services: Services): MenuRequest {
  const sections = [
    [...CLIPBOARD_COMMANDS, clearCellsCommand, selectAllCellsCommand],
    [addRuleAboveCommand, addRuleBelowCommand, duplicateRuleCommand, deleteRuleCommand],
  ];
  return createMenu(describeSelectedRules(), sections, services);
}
