import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOverlayStore } from '../../store/overlayStore';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconBadge } from '../IconBadge';
import { CenteredCard } from './CenteredCard';
import { ModalLayer } from './ModalLayer';

const DIALOG_WIDTH_PT = 380;

/** Shows the oldest unanswered dialog. */
export function DialogHost(): ReactNode {
  const dialog = useOverlayStore((state) => state.dialogs[0]);
  if (dialog === undefined) {
    return null;
  }
  const icon = dialog.icon ?? (dialog.isError ? 'alert-circle-outline' : undefined);
  return (
    <ModalLayer label={dialog.title} onClose={() => dialog.resolveChoice(null)}>
      <CenteredCard maxWidth={DIALOG_WIDTH_PT}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {icon !== undefined && <IconBadge icon={icon} tone={dialog.isError ? 'error' : 'primary'} size={48} />}
          <View style={styles.group}>
            <AppText variant="title" role="heading" aria-level={2}>
              {dialog.title}
            </AppText>
            {dialog.message !== undefined && <AppText color="textSecondary">{dialog.message}</AppText>}
          </View>
          <View style={[styles.group, styles.actions]}>
            {dialog.actions.map(({ choice, label, variant }, index) => (
              <Button
                key={choice}
                label={label}
                variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
                onPress={() => dialog.resolveChoice(choice)}
              />
            ))}
          </View>
        </ScrollView>
      </CenteredCard>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.xl, gap: SPACING.lg },
  group: { gap: SPACING.sm },
  actions: { marginTop: SPACING.xs },
});
