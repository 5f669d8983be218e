import type { Command } from './command';

export const HELP_COMMANDS: readonly Command[] = [];
