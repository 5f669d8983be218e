import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { autoLayoutCommand } from '../../../commands/diagram/arrangeCommands';
import { selectSeveralCommand } from '../../../commands/diagram/selectionCommands';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { useCommand } from '../../../hooks/useCommand';
import { useDocumentStore } from '../../../store/documentStore';
import { SPACING } from '../../../theme';
import { selectResolvedSelection } from '../selection';
import { ActionCard } from './ActionCard';
import { AlignmentTiles } from './AlignmentTiles';

export function ArrangeSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const autoLayout = useCommand(autoLayoutCommand);
  const selectSeveral = useCommand(selectSeveralCommand);
  const shapeCount = useDocumentStore((state) => selectResolvedSelection(state).shapes.length);
  const closeBefore = (runAction: () => void) => (): void => {
    onClose();
    runAction();
  };
  return (
    <Sheet title={t('editor.arrange.title')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <ActionCard
          icon={autoLayoutCommand.icon}
          title={autoLayout.label}
          summary={t('editor.arrange.autoLayoutDescription')}
          disabled={!autoLayout.isEnabled}
          onPress={closeBefore(autoLayout.onPress)}
        />
        <AlignmentTiles onChoose={onClose} />
        {shapeCount < 3 && (
          <AppText variant="caption" color="textSecondary">
            {t('editor.arrange.hint')}
          </AppText>
        )}
        {shapeCount < 3 && !selectSeveral.isActive && (
          <Button
            variant="secondary"
            icon={selectSeveralCommand.icon}
            label={selectSeveral.label}
            disabled={!selectSeveral.isEnabled}
            onPress={closeBefore(selectSeveral.onPress)}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, padding: 20, paddingTop: SPACING.xs } });
