import { useEffect, useId, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { listDistinctCommands } from '../../commands/availability';
import { runCommand } from '../../commands/command';
import { showPaletteCommand } from '../../commands/helpCommands';
import { useDialogAutoFocus } from '../../hooks/useDialogAutoFocus';
import { useKeyPresses } from '../../hooks/useKeyPresses';
import { useServices } from '../../hooks/useServices';
import { addRecentCommand, useRecentCommandsStore } from '../../store/recentCommandsStore';
import { SPACING, TEXT_STYLES } from '../../theme';
import { AppText } from '../AppText';
import { BaseTextInput } from '../BaseTextInput';
import { Divider } from '../Divider';
import { findNextIndex } from '../findNextIndex';
import { Icon } from '../Icon';
import { FloatingCard } from '../overlays/FloatingCard';
import { ModalLayer } from '../overlays/ModalLayer';
import { PALETTE_ROW_HEIGHT_PT, PaletteRow } from './PaletteRow';
import { searchCommands, type PaletteEntry } from './searchCommands';

const PALETTE_WIDTH_PT = 640;
const SEARCH_ROW_HEIGHT_PT = 60;
const TOP_MARGIN_RATIO = 0.14;
/** The half row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 8.5;

/** Finds and runs any command by name. The focus stays in the search field, and the arrow keys move through the list. */
export function CommandPalette({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const listId = useId();
  const { height: windowHeight } = useWindowDimensions();
  const recentIds = useRecentCommandsStore((state) => state.commandIds);
  const [query, setQuery] = useState('');
  const [activeIndex, setActiveIndex] = useState(0);
  const searchRef = useRef<TextInput>(null);
  const autoFocus = useDialogAutoFocus(searchRef);
  const listRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  const entries = useMemo(() => {
    const commands = listDistinctCommands(services).filter((command) => command !== showPaletteCommand);
    return searchCommands(commands, query, recentIds);
  }, [services, query, recentIds]);
  const availableCount = entries.filter((entry) => entry.isAvailable).length;
  const activeEntry = entries[activeIndex]?.isAvailable ? entries[activeIndex] : undefined;

  const topMargin = Math.round(windowHeight * TOP_MARGIN_RATIO);
  const maxListHeight = Math.min(
    MAX_VISIBLE_ROW_COUNT * PALETTE_ROW_HEIGHT_PT + SPACING.sm,
    windowHeight - topMargin - SEARCH_ROW_HEIGHT_PT - SPACING.xl,
  );

  useEffect(() => listRef.current?.scrollTo({ y: 0, animated: false }), [query]);

  function revealRow(index: number): void {
    const maxOffset = index * PALETTE_ROW_HEIGHT_PT;
    const minOffset = maxOffset + PALETTE_ROW_HEIGHT_PT + 2 * SPACING.sm - maxListHeight;
    scrollOffsetRef.current = Math.min(maxOffset, Math.max(minOffset, scrollOffsetRef.current));
    listRef.current?.scrollTo({ y: scrollOffsetRef.current, animated: false });
  }

  function runEntry({ command }: PaletteEntry): void {
    onClose();
    void addRecentCommand(command.id, services.keyValues);
    void runCommand(command, services);
  }

  useKeyPresses(({ key }) => {
    const nextIndex = findNextIndex(key, activeIndex, availableCount);
    if (nextIndex !== undefined) {
      setActiveIndex(nextIndex);
      revealRow(nextIndex);
    } else if (key === 'Enter' && activeEntry !== undefined) {
      runEntry(activeEntry);
    }
    return nextIndex !== undefined || key === 'Enter' || key === 'Tab';
  });

  return (
    <ModalLayer label={t('desktop.palette.title')} onClose={onClose}>
      <View style={[styles.area, { paddingTop: topMargin }]}>
        <FloatingCard style={styles.card}>
          <View style={styles.searchRow}>
            <Icon name="magnify" color="textSecondary" size={24} />
            <BaseTextInput
              ref={searchRef}
              autoFocus={autoFocus}
              role="combobox"
              label={t('desktop.palette.search')}
              placeholder={t('desktop.palette.search')}
              aria-expanded={entries.length > 0}
              aria-controls={entries.length > 0 ? listId : undefined}
              aria-activedescendant={activeEntry && `${listId}-${activeIndex}`}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              value={query}
              onChangeText={(text) => {
                setQuery(text);
                setActiveIndex(0);
              }}
              style={styles.input}
            />
          </View>
          <Divider />
          {entries.length === 0 ? (
            <AppText role="status" color="textSecondary" style={styles.emptyMessage}>
              {t('desktop.palette.noMatch')}
            </AppText>
          ) : (
            <ScrollView
              ref={listRef}
              id={listId}
              // @ts-expect-error React Native's Role type lacks `listbox`, which react-native-web passes to the page.
              role="listbox"
              aria-label={t('desktop.palette.commands')}
              keyboardShouldPersistTaps="handled"
              scrollEventThrottle={16}
              onScroll={(event) => {
                scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
              }}
              style={{ maxHeight: maxListHeight }}
              contentContainerStyle={styles.list}
            >
              {entries.map((entry, index) => (
                <PaletteRow
                  key={entry.command.id}
                  id={`${listId}-${index}`}
                  entry={entry}
                  isActive={entry === activeEntry}
                  onActivate={() => entry.isAvailable && setActiveIndex(index)}
                  onPress={() => runEntry(entry)}
                />
              ))}
            </ScrollView>
          )}
        </FloatingCard>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
  card: { width: '100%', maxWidth: PALETTE_WIDTH_PT },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: 20 },
  input: { flex: 1, minWidth: 0, minHeight: SEARCH_ROW_HEIGHT_PT, fontSize: TEXT_STYLES.title.fontSize },
  list: { padding: SPACING.sm },
  emptyMessage: { padding: SPACING.xl, textAlign: 'center' },
});
