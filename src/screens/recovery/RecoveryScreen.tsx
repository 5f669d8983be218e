import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { runCommand } from '../../commands/command';
import { closeCommand, saveCommand, saveCopyCommand } from '../../commands/fileCommands';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CommandButton } from '../../components/CommandButton';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/Screen';
import { confirmCloseDocument } from '../../files/closeDocument';
import { useServices } from '../../hooks/useServices';
import { closeDocument, useDocumentStore } from '../../store/documentStore';
import { selectCanUndo, undoEdit } from '../../store/history';
import { SPACING } from '../../theme';

/** Takes the place of every screen after a render error. It draws nothing of the document, so it can still save it. */
export function RecoveryScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isDocumentOpen = useDocumentStore((state) => state.document !== null);
  const canUndo = useDocumentStore(selectCanUndo);

  function undoAndRetry(): void {
    undoEdit();
    resetErrorBoundary();
  }

  async function closeIfConfirmed(): Promise<void> {
    if (await confirmCloseDocument(services)) {
      closeDocument();
    }
  }

  return (
    <Screen>
      <EmptyState
        illustration={<IconBadge icon="lifebuoy" size={64} />}
        title={t('files.crash.title')}
        message={t(isDocumentOpen ? 'files.crash.message' : 'files.crash.messageWithoutModel')}
      >
        {isDocumentOpen && <CommandButton command={saveCommand} />}
        {isDocumentOpen && <CommandButton command={saveCopyCommand} variant="secondary" />}
        {canUndo && <Button variant="secondary" icon="undo" label={t('files.crash.undo')} onPress={undoAndRetry} />}
        <Button
          variant={isDocumentOpen ? 'secondary' : 'primary'}
          icon="refresh"
          label={t('files.crash.retry')}
          onPress={() => resetErrorBoundary()}
        />
        {isDocumentOpen && (
          <Button
            variant="text"
            label={t('files.closeModel')}
            onPress={() => void runCommand({ ...closeCommand, executeCommand: closeIfConfirmed }, services)}
          />
        )}
        <AppText
          variant="codeTiny"
          color="textSecondary"
          selectable
          numberOfLines={4}
          style={{ textAlign: 'center', marginVertical: SPACING.lg }}
        >
          {String(error)}
        </AppText>
      </EmptyState>
    </Screen>
  );
}
