import type { CommandGroup } from './command';

/** In the order of the menu bar. */
export const COMMAND_GROUPS: readonly CommandGroup[] = ['file', 'edit', 'insert', 'arrange', 'table', 'view', 'help'];
