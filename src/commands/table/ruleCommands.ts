import { deleteRules, duplicateRules, findRuleMismatch, repairRule } from '@terrace/dmn';
import { i18n } from '../../i18n';
import { getOpenTable, HEADER_INDEX, useLogicStore } from '../../screens/logic/logicStore';
import { prepareTyping } from '../../screens/logic/table/editing/cellEditing';
import { addRuleAt, editTable, moveRuleTo } from '../../screens/logic/table/editTable';
import {
  clearSelection,
  getSelection,
  revealPosition,
  selectPosition,
  selectRange,
} from '../../screens/logic/table/selection';
import { offerUndo } from '../../store/history';
import type { Command } from '../command';
import { defineTableCommand } from './defineTableCommand';

interface RuleSpan {
  readonly ruleIndex: number;
  readonly ruleCount: number;
}

const NO_RULES: RuleSpan = { ruleIndex: 0, ruleCount: 0 };

function getSelectedRules(): RuleSpan {
  const selection = getSelection();
  if (selection === undefined || selection.active.ruleIndex === HEADER_INDEX) {
    return NO_RULES;
  }
  const { ruleIndex } = selection.topLeft;
  return { ruleIndex, ruleCount: selection.bottomRight.ruleIndex - ruleIndex + 1 };
}

function hasSelectedRules(): boolean {
  return getSelectedRules().ruleCount > 0;
}

function getRuleCount(): number {
  return getOpenTable()?.rules.length ?? 0;
}

function addRuleForTyping(ruleIndex: number): void {
  addRuleAt(ruleIndex);
  prepareTyping({ ruleIndex, gridIndex: 0 });
}

export const addRuleCommand = defineTableCommand({
  id: 'table.addRule',
  labelKey: 'logic.commands.addRule',
  shortLabelKey: 'logic.toolbar.addRule',
  icon: 'plus',
  shortcut: 'Mod+Alt+Enter',
  isMutation: true,
  executeCommand: () => addRuleForTyping(getRuleCount()),
});

export const addRuleBelowCommand = defineTableCommand({
  id: 'table.addRuleBelow',
  labelKey: 'logic.commands.addRuleBelow',
  icon: 'table-row-plus-after',
  shortcut: 'Mod+Enter',
  isMutation: true,
  executeCommand() {
    const { ruleIndex, ruleCount } = getSelectedRules();
    addRuleForTyping(ruleCount === 0 ? getRuleCount() : ruleIndex + ruleCount);
  },
});

export const addRuleAboveCommand = defineTableCommand({
  id: 'table.addRuleAbove',
  labelKey: 'logic.commands.addRuleAbove',
  icon: 'table-row-plus-before',
  shortcut: 'Mod+Shift+Enter',
  isMutation: true,
  executeCommand: () => addRuleForTyping(getSelectedRules().ruleIndex),
});

export const duplicateRuleCommand = defineTableCommand({
  id: 'table.duplicateRule',
  labelKey: 'logic.commands.duplicateRule',
  icon: 'content-duplicate',
  shortcut: 'Mod+D',
  isMutation: true,
  isEnabled: hasSelectedRules,
  executeCommand() {
    const rules = getSelectedRules();
    editTable('logic.commands.duplicateRule', duplicateRules, rules);
    const selection = getSelection();
    if (selection) {
      const active = { ...selection.active, ruleIndex: selection.active.ruleIndex + rules.ruleCount };
      selectRange(active, { ...selection.extent, ruleIndex: selection.extent.ruleIndex + rules.ruleCount });
      revealPosition(active);
    }
  },
});

export const deleteRuleCommand = defineTableCommand({
  id: 'table.deleteRule',
  labelKey: 'logic.commands.deleteRule',
  icon: 'table-row-remove',
  shortcut: 'Mod+Delete',
  isMutation: true,
  isDestructive: true,
  isEnabled: hasSelectedRules,
  executeCommand() {
    const rules = getSelectedRules();
    if (useLogicStore.getState().editsInCell) {
      selectPosition({ ruleIndex: rules.ruleIndex, gridIndex: getSelection()?.active.gridIndex ?? 0 });
    } else {
      clearSelection();
    }
    editTable('logic.commands.deleteRule', deleteRules, rules);
    offerUndo(i18n.t('logic.messages.deletedRules', { count: rules.ruleCount }));
  },
});

function defineMoveCommand(direction: 'Up' | 'Down', step: 1 | -1): Command {
  return defineTableCommand({
    id: `table.moveRule${direction}`,
    labelKey: `logic.commands.moveRule${direction}`,
    icon: step === 1 ? 'arrow-down' : 'arrow-up',
    shortcut: `Alt+Shift+Arrow${direction}`,
    isMutation: true,
    isEnabled() {
      const { ruleIndex, ruleCount } = getSelectedRules();
      return ruleCount === 1 && getOpenTable()?.rules[ruleIndex + step] !== undefined;
    },
    executeCommand() {
      const { ruleIndex } = getSelectedRules();
      moveRuleTo(ruleIndex, ruleIndex + step);
    },
  });
}

export const moveRuleUpCommand = defineMoveCommand('Up', -1);
export const moveRuleDownCommand = defineMoveCommand('Down', 1);

export const repairRuleCommand = defineTableCommand({
  id: 'table.repairRule',
  labelKey: 'logic.commands.repairRule',
  icon: 'wrench-outline',
  shortcut: 'Mod+Alt+R',
  isMutation: true,
  isEnabled() {
    const selection = getSelection();
    const rule = selection?.table.rules[selection.active.ruleIndex];
    return selection !== undefined && rule !== undefined && findRuleMismatch(selection.table, rule) !== undefined;
  },
  executeCommand() {
    const ruleIndex = getSelection()?.active.ruleIndex ?? 0;
    editTable('logic.commands.repairRule', repairRule, { ruleIndex });
    offerUndo(i18n.t('logic.messages.repairedRule', { ruleNumber: ruleIndex + 1 }));
  },
});

export const RULE_COMMANDS: readonly Command[] = [
  addRuleBelowCommand,
  addRuleAboveCommand,
  addRuleCommand,
  duplicateRuleCommand,
  deleteRuleCommand,
  moveRuleUpCommand,
  moveRuleDownCommand,
  repairRuleCommand,
];
