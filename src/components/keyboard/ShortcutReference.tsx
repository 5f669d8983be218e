import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { listDistinctCommands } from '../../commands/availability';
import { COMMAND_GROUPS } from '../../commands/commandGroups';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import { SectionHeader } from '../SectionHeader';
import { ShortcutKeys } from '../ShortcutKeys';

/** Lists every shortcut, grouped as in the menu bar. */
export function ShortcutReference({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const commands = listDistinctCommands(useServices()).filter((command) => command.shortcut !== undefined);
  return (
    <Sheet title={t('desktop.shortcuts.title')} isFullHeight onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {COMMAND_GROUPS.map((group) => (
          <View key={group}>
            <SectionHeader title={t(`desktop.menus.${group}`)} />
            <View role="list">
              {commands
                .filter((command) => command.group === group)
                .map(({ id, icon, labelKey, shortcut }) => (
                  <View key={id} role="listitem" style={styles.row}>
                    <Icon name={icon} size={20} color="textSecondary" />
                    <AppText style={styles.label}>{t(labelKey)}</AppText>
                    <ShortcutKeys shortcut={shortcut} />
                  </View>
                ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 36, paddingHorizontal: SPACING.xs },
  label: { flex: 1 },
});
