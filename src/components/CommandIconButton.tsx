import type { ReactNode } from 'react';
import type { Command } from '../commands/command';
import { useCommand } from '../hooks/useCommand';
import { IconButton } from './IconButton';

export function CommandIconButton({ command }: { readonly command: Command }): ReactNode {
  const { label, isEnabled, onPress } = useCommand(command);
  return (
    <IconButton icon={command.icon} label={label} shortcut={command.shortcut} disabled={!isEnabled} onPress={onPress} />
  );
}
