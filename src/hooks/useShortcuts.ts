import type { KeyboardService } from '@terrace/services';
import { isCommandAvailable, listDeviceCommands } from '../commands/availability';
import { runCommand } from '../commands/command';
import { belongsToFocusTarget, isTextEditingKey, matchesShortcut } from '../commands/matchShortcut';
import { useOverlayStore } from '../store/overlayStore';
import { useKeyPresses } from './useKeyPresses';
import { useServices } from './useServices';

/** Runs the registry's commands from their shortcuts. */
export function useShortcuts(convention: KeyboardService['convention']): void {
  const services = useServices();
  useKeyPresses((keyPress) => {
    if (belongsToFocusTarget(keyPress)) {
      return false;
    }
    const matchingCommands = listDeviceCommands(services).filter(({ shortcut, alternateShortcut }) =>
      [shortcut, alternateShortcut].some((keys) => keys !== undefined && matchesShortcut(keys, keyPress, convention)),
    );
    const command = useOverlayStore.getState().modalCount === 0 ? matchingCommands.find(isCommandAvailable) : undefined;
    if (command !== undefined) {
      void runCommand(command, services);
      return true;
    }
    // The web engine has its own use for many of these keys, such as printing the app's page.
    return matchingCommands.length > 0 && !isTextEditingKey(keyPress);
  });
}
