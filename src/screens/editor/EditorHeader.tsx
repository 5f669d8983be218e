import type { DmnVersion } from '@terrace/dmn';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Command } from '../../commands/command';
import {
  modelPropertiesCommand,
  toggleLibraryCommand,
  togglePropertiesCommand,
} from '../../commands/diagram/viewCommands';
import { DocumentHeader } from '../../components/DocumentHeader';
import { IconButton } from '../../components/IconButton';
import { getDocumentTitle } from '../../files/documentTitle';
import { useCommand } from '../../hooks/useCommand';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { selectIsDirty, selectIsReadOnly, useDocumentStore, type DocumentState } from '../../store/documentStore';
import { formatVersion } from './formatVersion';

const MENU_SECTIONS = [[modelPropertiesCommand]];
/** In a narrower window, the save status and the version do not both fit beside the problem counts. */
const VERSION_MIN_WINDOW_WIDTH_PT = 380;

function selectSaveStatus(state: DocumentState): 'readOnly' | 'edited' | 'notSaved' | 'saved' {
  if (selectIsReadOnly(state)) {
    return 'readOnly';
  }
  if (selectIsDirty(state)) {
    return 'edited';
  }
  return state.file === null ? 'notSaved' : 'saved';
}

const PaneToggle = memo(function PaneToggle({ command }: { readonly command: Command }): ReactNode {
  const { label, isActive, onPress } = useCommand(command);
  return (
    <IconButton
      icon={command.icon}
      color={isActive ? 'primary' : 'text'}
      label={label}
      shortcut={command.shortcut}
      aria-expanded={isActive}
      onPress={onPress}
    />
  );
});

export function EditorHeader({ version }: { readonly version: DmnVersion }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const title = useDocumentStore(({ document, file }) => (document === null ? '' : getDocumentTitle(document, file)));
  const saveStatus = useDocumentStore(selectSaveStatus);
  const showsVersion = useWindowDimensions().width >= VERSION_MIN_WINDOW_WIDTH_PT;
  const status = t(`editor.header.${saveStatus}`);
  const subtitle = showsVersion
    ? t('editor.header.statusWithVersion', { status, version: formatVersion(version) })
    : status;
  return (
    <DocumentHeader title={title} subtitle={subtitle} menuSections={MENU_SECTIONS}>
      {isWide && <PaneToggle command={toggleLibraryCommand} />}
      {isWide && <PaneToggle command={togglePropertiesCommand} />}
    </DocumentHeader>
  );
}
