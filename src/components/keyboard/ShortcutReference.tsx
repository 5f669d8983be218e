import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { listDistinctCommands } from '../../commands/availability';
import type { Command, CommandGroup } from '../../commands/command';
import { COMMAND_GROUPS } from '../../commands/commandGroups';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { CenteredCard } from '../overlays/CenteredCard';
import { ModalLayer } from '../overlays/ModalLayer';
import { SectionHeader } from '../SectionHeader';
import { ShortcutKeys } from '../ShortcutKeys';
import { splitIntoColumns } from './splitIntoColumns';

const MAX_WIDTH_PT = 1180;
const MIN_COLUMN_WIDTH_PT = 370;

type ShortcutRow = Pick<Command, 'labelKey' | 'icon' | 'group' | 'shortcut'>;

/** Keys that the canvas and the table handle themselves, because their meaning depends on the tool or the edit. */
const SCREEN_KEY_ROWS: readonly ShortcutRow[] = [
  { group: 'insert', icon: 'plus', labelKey: 'desktop.shortcuts.placeElement', shortcut: 'Enter' },
  { group: 'table', icon: 'keyboard-tab', labelKey: 'desktop.shortcuts.nextCell', shortcut: 'Tab' },
  { group: 'table', icon: 'keyboard-return', labelKey: 'desktop.shortcuts.nextRule', shortcut: 'Enter' },
  { group: 'table', icon: 'wrap', labelKey: 'desktop.shortcuts.newLine', shortcut: 'Shift+Enter' },
  { group: 'table', icon: 'select-drag', labelKey: 'desktop.shortcuts.extendSelection', shortcut: 'Shift+ArrowDown' },
];

interface ShortcutSectionProps {
  readonly group: CommandGroup;
  readonly rows: readonly ShortcutRow[];
}

function ShortcutSection({ group, rows }: ShortcutSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t(`desktop.menus.${group}`)} />
      <View role="list">
        {rows.map(({ icon, labelKey, shortcut }) => (
          <View key={labelKey} role="listitem" style={styles.row}>
            <Icon name={icon} size={18} color="textSecondary" />
            <AppText style={styles.label}>{t(labelKey)}</AppText>
            <ShortcutKeys shortcut={shortcut} />
          </View>
        ))}
      </View>
    </>
  );
}

/** Lists every shortcut, grouped as in the menu bar. */
export function ShortcutReference({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const rows = [...listDistinctCommands(useServices()), ...SCREEN_KEY_ROWS];
  const sections = COMMAND_GROUPS.map((group) => ({
    group,
    rows: rows.filter((row) => row.group === group),
  }));
  const columnCount = Math.max(1, Math.floor(Math.min(width, MAX_WIDTH_PT) / MIN_COLUMN_WIDTH_PT));
  const columns = splitIntoColumns(sections, columnCount, (section) => section.rows.length);
  const title = t('desktop.shortcuts.title');
  return (
    <ModalLayer label={title} onClose={onClose}>
      <CenteredCard maxWidth={MAX_WIDTH_PT}>
        <View style={styles.header}>
          <AppText variant="title" role="heading" aria-level={2} style={styles.label}>
            {title}
          </AppText>
          <IconButton icon="close" color="textSecondary" label={t('common.close')} onPress={onClose} />
        </View>
        <Divider />
        <ScrollView role="group" aria-label={title} tabIndex={0} contentContainerStyle={styles.columns}>
          {columns.map((columnSections, index) => (
            <View key={index} style={styles.column}>
              {columnSections.map((section) => (
                <ShortcutSection key={section.group} {...section} />
              ))}
            </View>
          ))}
        </ScrollView>
      </CenteredCard>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.xl },
  columns: { flexDirection: 'row', gap: SPACING.xxl, paddingHorizontal: 20, paddingBottom: SPACING.xl },
  column: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.xs },
  label: { flex: 1 },
});
