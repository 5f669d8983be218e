import type { Command } from './command';

export const DIAGRAM_COMMANDS: readonly Command[] = [];
