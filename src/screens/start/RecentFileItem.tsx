import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { runAsOpenCommand, runEntryAction } from '../../commands/fileCommands';
import { MenuButton } from '../../components/MenuButton';
import { Touchable } from '../../components/Touchable';
import { openRecentFile } from '../../files/openDocuments';
import { removeRecentFile } from '../../files/recentFiles';
import { useServices } from '../../hooks/useServices';
import type { ListedRecentFile } from '../../store/fileStore';
import type { MenuItem } from '../../store/overlayStore';
import { SPACING, TOUCH_TARGET_PT } from '../../theme';
import { ModelSummary } from './ModelSummary';

interface RecentFileItemProps {
  readonly recentFile: ListedRecentFile;
  readonly tileWidth?: number;
}

export function RecentFileItem({ recentFile, tileWidth }: RecentFileItemProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { file, modelName } = recentFile;
  const isTile = tileWidth !== undefined;
  const openFile = (): void => runAsOpenCommand(services, () => openRecentFile(services, file));
  const menuItems: MenuItem[] = [
    { label: t('files.open'), icon: 'folder-open-outline', onSelect: openFile },
    {
      label: t('files.start.remove'),
      description: t('files.start.removeDescription'),
      icon: 'playlist-remove',
      onSelect: () => runEntryAction(services, 'files.start.remove', () => removeRecentFile(services, file)),
    },
  ];
  return (
    <View>
      <Touchable
        label={modelName}
        accessibilityHint={recentFile.isUnavailable ? t('files.start.unavailable') : file.name}
        style={!isTile && styles.row}
        onPress={openFile}
      >
        <ModelSummary {...recentFile} tileWidth={tileWidth} />
      </Touchable>
      <View style={[styles.menu, isTile ? styles.tileMenu : styles.rowMenu]}>
        <MenuButton
          label={t('files.start.actionsFor', { name: modelName })}
          title={modelName}
          getSections={() => [menuItems]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, paddingRight: TOUCH_TARGET_PT + SPACING.sm },
  menu: { position: 'absolute', right: SPACING.xs, justifyContent: 'center', pointerEvents: 'box-none' },
  rowMenu: { top: 0, bottom: 0 },
  tileMenu: { bottom: SPACING.xl },
});
