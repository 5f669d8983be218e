import type { Services } from '@terrace/services';
import { i18n } from '../i18n';
import { useRouteStore } from '../navigation/navigation';
import { isCommandEnabled, type Command } from './command';
import { quitCommand } from './helpCommands';
import { COMMANDS } from './registry';

function isCommandOnRoute(command: Command): boolean {
  return command.routes.includes(useRouteStore.getState().routeName);
}

export function isCommandAvailable(command: Command): boolean {
  return isCommandOnRoute(command) && isCommandEnabled(command);
}

/** Returns the commands that this device has: only a desktop window can quit. */
export function listDeviceCommands({ shell }: Services): readonly Command[] {
  return COMMANDS.filter((command) => command !== quitCommand || shell !== undefined);
}

/**
 * Returns one command per label. Where screens have their own command of one name, such as Copy in the diagram and in
 * a table, it is that of the current screen.
 */
export function listDistinctCommands(services: Services): Command[] {
  const commandsByLabel = new Map<string, Command>();
  for (const command of listDeviceCommands(services)) {
    const label = i18n.t(command.labelKey);
    if (!commandsByLabel.has(label) || isCommandOnRoute(command)) {
      commandsByLabel.set(label, command);
    }
  }
  return [...commandsByLabel.values()];
}
