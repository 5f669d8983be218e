import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSeveralCommand } from '../../../commands/diagram/selectionCommands';
import { Banner } from '../../../components/Banner';
import { useCommand } from '../../../hooks/useCommand';
import { useDocumentStore } from '../../../store/documentStore';
import { TextButton } from '../panels/TextButton';

interface MultiSelectionHintProps {
  readonly width: number;
  /** For a toolbar that has no Done button of its own. */
  readonly hasDoneButton: boolean;
}

/** Explains "Select several" while that is on. */
export function MultiSelectionHint({ width, hasDoneButton }: MultiSelectionHintProps): ReactNode {
  const { t } = useTranslation();
  const { isActive, onPress } = useCommand(selectSeveralCommand);
  const count = useDocumentStore((state) => (isActive ? state.selection.length : 0));
  if (!isActive) {
    return null;
  }
  return (
    <Banner
      icon={selectSeveralCommand.icon}
      title={count > 0 ? t('editor.toolbar.selectedCount', { count }) : undefined}
      message={t('editor.toolbar.selectSeveralHint')}
      style={{ width }}
    >
      {hasDoneButton && <TextButton caption={t('common.done')} label={t('common.done')} onPress={onPress} />}
    </Banner>
  );
}
