import type { Command } from './command';

export const TABLE_COMMANDS: readonly Command[] = [];
