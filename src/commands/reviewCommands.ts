import type { Command } from './command';

export const REVIEW_COMMANDS: readonly Command[] = [];
