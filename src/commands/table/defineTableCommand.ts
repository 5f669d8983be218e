import { getOpenTable } from '../../screens/logic/logicStore';
import type { Command } from '../command';

type CommandDefinition = Omit<Command, 'routes' | 'group'> & Partial<Pick<Command, 'group'>>;

/** Returns `command` as a command of the Logic screen. */
export function defineLogicCommand(command: CommandDefinition): Command {
  return { group: 'table', ...command, routes: ['Logic'] };
}

/** Returns a command of the Logic screen that needs a table, and an editable one if it is a mutation. */
export function defineTableCommand(command: CommandDefinition): Command {
  return defineLogicCommand({
    ...command,
    isEnabled() {
      const table = getOpenTable();
      return table !== undefined && (table.isEditable || !command.isMutation) && (command.isEnabled?.() ?? true);
    },
  });
}
