import { memo, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDetailedLabel, type Command } from '../commands/command';
import { useCommand } from '../hooks/useCommand';
import { subscribeToStores } from '../store/createStore';
import { IconButton } from './IconButton';

/** The accessible name stays the command's label, so that voice control finds the button whatever its detail. */
export const CommandIconButton = memo(function CommandIconButton({
  command,
}: {
  readonly command: Command;
}): ReactNode {
  const { t } = useTranslation();
  const { label, isEnabled, onPress } = useCommand(command);
  const detailKey = useSyncExternalStore(subscribeToStores, () => command.getDetailKey?.());
  return (
    <IconButton
      icon={command.icon}
      label={label}
      accessibilityHint={detailKey && t(detailKey)}
      tooltip={getDetailedLabel(command)}
      shortcut={command.shortcut}
      disabled={!isEnabled}
      onPress={onPress}
    />
  );
});
