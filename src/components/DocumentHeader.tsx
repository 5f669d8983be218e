import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Command } from '../commands/command';
import { createMenuSections } from '../commands/commandMenu';
import { saveAsCommand, saveCommand, saveCopyCommand, settingsCommand } from '../commands/fileCommands';
import { redoCommand, undoCommand } from '../commands/historyCommands';
import {
  exportCommand,
  findCommand,
  printCommand,
  showProblemsCommand,
  showXmlCommand,
} from '../commands/reviewCommands';
import { useCommand } from '../hooks/useCommand';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { useServices } from '../hooks/useServices';
import { SPACING } from '../theme';
import { Button } from './Button';
import { CommandIconButton } from './CommandIconButton';
import { MenuButton } from './MenuButton';
import { ProblemsBadge } from './ProblemsBadge';
import { ScreenHeader } from './ScreenHeader';

interface DocumentHeaderProps {
  readonly title: string;
  readonly subtitle: string;
  /** On a phone, shows Undo and Redo, and moves Problems and Save into the More menu. */
  readonly showsHistory?: boolean;
  /** The screen's own commands, which come first in the More menu. */
  readonly menuSections?: readonly (readonly Command[])[];
  /** The screen's own buttons, which come first. */
  readonly children?: ReactNode;
}

const SaveButton = memo(function SaveButton(): ReactNode {
  const { label, isEnabled, onPress } = useCommand(saveCommand);
  return <Button label={label} disabled={!isEnabled} onPress={onPress} style={styles.saveButton} />;
});

/** The header of a screen that edits the open document. The More menu has the commands that have no button. */
export function DocumentHeader({
  title,
  subtitle,
  showsHistory = false,
  menuSections = [],
  children,
}: DocumentHeaderProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isWide = useIsWideLayout();
  const hasFileButtons = isWide || !showsHistory;
  const sections = [
    ...menuSections,
    [...(hasFileButtons ? [] : [saveCommand]), saveAsCommand, saveCopyCommand],
    [...(isWide ? [] : [findCommand]), ...(hasFileButtons ? [] : [showProblemsCommand]), showXmlCommand],
    [...(isWide ? [] : [exportCommand]), printCommand, settingsCommand],
  ];
  return (
    <ScreenHeader title={title} subtitle={subtitle}>
      {children}
      {(isWide || showsHistory) && (
        <>
          <CommandIconButton command={undoCommand} />
          <CommandIconButton command={redoCommand} />
        </>
      )}
      {isWide && <CommandIconButton command={findCommand} />}
      {hasFileButtons && <ProblemsBadge />}
      {hasFileButtons && <CommandIconButton command={isWide ? exportCommand : saveCommand} />}
      <MenuButton label={t('common.more')} title={title} getSections={() => createMenuSections(sections, services)} />
      {isWide && <SaveButton />}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  saveButton: { marginHorizontal: SPACING.sm, paddingHorizontal: 20 },
});
