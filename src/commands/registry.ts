import type { Command } from './command';
import { DIAGRAM_COMMANDS } from './diagramCommands';
import { FILE_COMMANDS } from './fileCommands';
import { HELP_COMMANDS } from './helpCommands';
import { HISTORY_COMMANDS } from './historyCommands';
import { REVIEW_COMMANDS } from './reviewCommands';
import { TABLE_COMMANDS } from './tableCommands';

/** Every command, in the order in which menus and the palette list them. */
export const COMMANDS: readonly Command[] = [
  ...FILE_COMMANDS,
  ...HISTORY_COMMANDS,
  ...DIAGRAM_COMMANDS,
  ...TABLE_COMMANDS,
  ...REVIEW_COMMANDS,
  ...HELP_COMMANDS,
];
