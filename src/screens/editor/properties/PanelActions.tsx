import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Command } from '../../../commands/command';
import { Button } from '../../../components/Button';
import { useCommand } from '../../../hooks/useCommand';
import { SPACING } from '../../../theme';

function ActionButton({ command }: { readonly command: Command }): ReactNode {
  const { shortLabel, isEnabled, onPress } = useCommand(command);
  if (!isEnabled) {
    return null;
  }
  const variant = command.isDestructive ? 'destructive' : 'secondary';
  return <Button variant={variant} icon={command.icon} label={shortLabel} onPress={onPress} style={styles.button} />;
}

/** Buttons for those of `commands` that apply to the selection. */
export function PanelActions({ commands }: { readonly commands: readonly Command[] }): ReactNode {
  return (
    <View style={styles.actions}>
      {commands.map((command) => (
        <ActionButton key={command.id} command={command} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
});
