import type { Command } from './command';

export const FILE_COMMANDS: readonly Command[] = [];
