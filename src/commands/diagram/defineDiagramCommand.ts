import type { Command } from '../command';

/** Returns `command` as a command of the Editor screen. */
export function defineDiagramCommand(command: Omit<Command, 'routes'>): Command {
  return { ...command, routes: ['Editor'] };
}
