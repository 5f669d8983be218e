import type { Command } from './command';
import { CELL_COMMANDS } from './table/cellCommands';
import { COLUMN_COMMANDS } from './table/columnCommands';
import { LOGIC_COMMANDS } from './table/logicCommands';
import { PARAMETER_COMMANDS } from './table/parameterCommands';
import { RULE_COMMANDS } from './table/ruleCommands';

export const TABLE_COMMANDS: readonly Command[] = [
  ...RULE_COMMANDS,
  ...COLUMN_COMMANDS,
  ...CELL_COMMANDS,
  ...PARAMETER_COMMANDS,
  ...LOGIC_COMMANDS,
];
