import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { isCommandEnabled, runCommand, type Command } from '../commands/command';
import { subscribeToStores } from '../store/createStore';
import { useServices } from './useServices';

interface CommandBinding {
  readonly label: string;
  readonly shortLabel: string;
  readonly isEnabled: boolean;
  /** Undefined for a command that has no on and off state. */
  readonly isActive: boolean | undefined;
  onPress(): void;
}

/** Connects a control to `command`. Renders again only when the command's own state changes. */
export function useCommand(command: Command): CommandBinding {
  const { t } = useTranslation();
  const services = useServices();
  const label = t(command.labelKey);
  return {
    label,
    shortLabel: command.shortLabelKey === undefined ? label : t(command.shortLabelKey),
    isEnabled: useSyncExternalStore(subscribeToStores, () => isCommandEnabled(command)),
    isActive: useSyncExternalStore(subscribeToStores, () => command.isActive?.()),
    onPress: useCallback(() => void runCommand(command, services), [command, services]),
  };
}
