import type { Command } from './command';
import { ARRANGE_COMMANDS } from './diagram/arrangeCommands';
import { CLIPBOARD_COMMANDS } from './diagram/clipboardCommands';
import { CONNECT_COMMANDS } from './diagram/connectCommands';
import { CONTAINER_COMMANDS } from './diagram/containerCommands';
import { EDIT_COMMANDS } from './diagram/editCommands';
import { SELECTION_COMMANDS } from './diagram/selectionCommands';
import { TOOL_COMMANDS } from './diagram/toolCommands';
import { VIEW_COMMANDS } from './diagram/viewCommands';

export const DIAGRAM_COMMANDS: readonly Command[] = [
  ...CLIPBOARD_COMMANDS,
  ...EDIT_COMMANDS,
  ...SELECTION_COMMANDS,
  ...TOOL_COMMANDS,
  ...CONNECT_COMMANDS,
  ...ARRANGE_COMMANDS,
  ...CONTAINER_COMMANDS,
  ...VIEW_COMMANDS,
];
