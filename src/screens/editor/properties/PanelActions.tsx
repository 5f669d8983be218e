import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isCommandEnabled, type Command } from '../../../commands/command';
import { Button } from '../../../components/Button';
import { useCommand } from '../../../hooks/useCommand';
import { SPACING } from '../../../theme';
import { useDerivedList } from '../useDerivedList';

function ActionButton({ command }: { readonly command: Command }): ReactNode {
  const { shortLabel, onPress } = useCommand(command);
  const variant = command.isDestructive ? 'destructive' : 'secondary';
  return <Button variant={variant} icon={command.icon} label={shortLabel} onPress={onPress} style={styles.button} />;
}

/** Buttons for those of `commands` that apply to the selection. */
export function PanelActions({ commands }: { readonly commands: readonly Command[] }): ReactNode {
  const enabledCommands = useDerivedList(() => commands.filter(isCommandEnabled));
  if (enabledCommands.length === 0) {
    return null;
  }
  return (
    <View style={styles.actions}>
      {enabledCommands.map((command) => (
        <ActionButton key={command.id} command={command} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginVertical: SPACING.xs },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
});
