import type { ComponentProps, ReactNode } from 'react';
import type { Command } from '../commands/command';
import { useCommand } from '../hooks/useCommand';
import { Button } from './Button';

interface CommandButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'isLarge' | 'style'> {
  readonly command: Command;
}

export function CommandButton({ command, ...buttonProps }: CommandButtonProps): ReactNode {
  const { label, isEnabled, onPress } = useCommand(command);
  return <Button {...buttonProps} icon={command.icon} label={label} disabled={!isEnabled} onPress={onPress} />;
}
