import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { runAsOpenCommand, runEntryAction } from '../../commands/fileCommands';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { discardListedCopy, restoreRecoveryCopy } from '../../files/openDocuments';
import type { RecoveryCopy } from '../../files/recoveryCopies';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles, SPACING } from '../../theme';
import { ModelSummary } from './ModelSummary';

export function RecoveryCopyCard({ copy }: { readonly copy: RecoveryCopy }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  return (
    <Card role="group" aria-label={copy.modelName}>
      <View style={styles.notice}>
        <Icon name="history" size={18} color="warning" />
        <AppText variant="caption" style={styles.noticeText}>
          {t('files.recovery.message')}
        </AppText>
      </View>
      <View style={styles.content}>
        <View style={styles.summary}>
          <ModelSummary {...copy} modifiedAtMs={copy.editedAtMs} />
        </View>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t('files.recovery.discard')}
            style={styles.action}
            onPress={() => runEntryAction(services, 'files.recovery.discard', () => discardListedCopy(services, copy))}
          />
          <Button
            label={t('files.recovery.restore')}
            style={styles.action}
            onPress={() => runAsOpenCommand(services, () => restoreRecoveryCopy(services, copy))}
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.warningContainer,
  },
  noticeText: { flex: 1 },
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  // The summary takes the spare width when both fit on one line.
  summary: { flexGrow: 100, flexBasis: 260 },
  actions: { flexGrow: 1, flexShrink: 1, flexBasis: 320, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: 120 },
}));
