import { createLogic, removeLogic } from '@terrace/dmn';
import { i18n } from '../../i18n';
import { navigateBack } from '../../navigation/navigation';
import { getOpenLogic, resetTableView, showLogicSheet, useLogicStore } from '../../screens/logic/logicStore';
import { applyEdit, offerUndo } from '../../store/history';
import type { Command } from '../command';
import { defineLogicCommand, defineTableCommand } from './defineTableCommand';

export type EditableLogicKind = 'decisionTable' | 'literal';

/** False while a nested table is shown, because the logic that would be replaced is then out of view. */
function canChangeLogic(): boolean {
  return getOpenLogic()?.expression !== undefined && useLogicStore.getState().nestedTable === null;
}

export function addLogic(kind: EditableLogicKind): void {
  const { elementKey } = useLogicStore.getState();
  if (elementKey !== null) {
    resetTableView();
    applyEdit('logic.edits.addLogic', (document) => createLogic(document, { elementKey, kind }));
  }
}

function defineReplaceCommand(kind: EditableLogicKind): Command {
  const isTable = kind === 'decisionTable';
  return defineLogicCommand({
    id: isTable ? 'logic.useTable' : 'logic.useLiteral',
    labelKey: isTable ? 'logic.commands.useTable' : 'logic.commands.useLiteral',
    icon: isTable ? 'table' : 'function-variant',
    shortcut: isTable ? 'Mod+Alt+1' : 'Mod+Alt+2',
    isMutation: true,
    isEnabled: () => canChangeLogic() && getOpenLogic()?.expression?.kind !== kind,
    executeCommand() {
      addLogic(kind);
      offerUndo(i18n.t('logic.messages.replacedLogic'));
    },
  });
}

export const replaceWithTableCommand = defineReplaceCommand('decisionTable');
export const replaceWithLiteralCommand = defineReplaceCommand('literal');

export const removeLogicCommand = defineLogicCommand({
  id: 'logic.remove',
  labelKey: 'logic.commands.removeLogic',
  icon: 'delete-outline',
  shortcut: 'Mod+Alt+0',
  isMutation: true,
  isDestructive: true,
  isEnabled: canChangeLogic,
  executeCommand() {
    const { elementKey } = useLogicStore.getState();
    if (elementKey !== null) {
      resetTableView();
      applyEdit('logic.commands.removeLogic', (document) => removeLogic(document, { elementKey }));
      offerUndo(i18n.t('logic.messages.removedLogic'));
    }
  },
});

export const hitPolicyCommand = defineTableCommand({
  id: 'table.hitPolicy',
  labelKey: 'logic.commands.hitPolicy',
  shortLabelKey: 'logic.toolbar.hitPolicy',
  icon: 'target',
  shortcut: 'Mod+Shift+H',
  executeCommand: () => showLogicSheet({ name: 'hitPolicy' }),
});

export const leaveLogicCommand = defineLogicCommand({
  id: 'logic.back',
  labelKey: 'review.problems.backToModel',
  icon: 'arrow-left',
  group: 'view',
  shortcut: 'Escape',
  executeCommand: navigateBack,
});

export const LOGIC_COMMANDS: readonly Command[] = [
  hitPolicyCommand,
  replaceWithTableCommand,
  replaceWithLiteralCommand,
  removeLogicCommand,
  leaveLogicCommand,
];
