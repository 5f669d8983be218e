import type { Services } from '@terrace/services';
import { i18n } from '../i18n';
import type { MenuItem } from '../store/overlayStore';
import { isCommandEnabled, runCommand, type Command } from './command';

export function createMenuItem(command: Command, services: Services): MenuItem {
  const isEnabled = isCommandEnabled(command);
  return {
    label: i18n.t(command.labelKey),
    icon: command.icon,
    description: isEnabled ? undefined : command.getDisabledReason?.(),
    shortcut: command.shortcut,
    isEnabled,
    isActive: command.isActive?.(),
    isDestructive: command.isDestructive,
    onSelect: () => void runCommand(command, services),
  };
}

export function createMenuSections(sections: readonly (readonly Command[])[], services: Services): MenuItem[][] {
  return sections.map((commands) => commands.map((command) => createMenuItem(command, services)));
}
