import { FlashList, type FlashListRef } from '@shopify/flash-list';
import fuzzysort from 'fuzzysort';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useDialogAutoFocus } from '../hooks/useDialogAutoFocus';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { useKeyPresses } from '../hooks/useKeyPresses';
import { useScrollDivider } from '../hooks/useScrollDivider';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { findNextIndex } from './findNextIndex';
import { OptionRow } from './overlays/OptionRow';
import { Sheet } from './overlays/Sheet';
import { SearchField } from './SearchField';
import { SectionHeader } from './SectionHeader';

/** On fuzzysort's scale from 0 to 1. Drops matches of scattered letters. */
const MIN_MATCH_SCORE = 0.3;

export interface PickerOption {
  readonly label: string;
  readonly description?: string;
  readonly glyph?: ReactNode;
  /** Consecutive options with one section title are listed beneath it. */
  readonly sectionTitle?: string;
  readonly isCode?: boolean;
  readonly isCurrent?: boolean;
  onSelect(): void;
}

interface PickerSheetProps {
  readonly title: string;
  readonly searchLabel: string;
  readonly options: readonly PickerOption[];
  /** Shown when `options` is empty. */
  readonly emptyMessage?: string;
  onClose(): void;
}

/** A searchable list to choose one option from. In the search field, the arrow keys move and Enter chooses. */
export function PickerSheet({ title, searchLabel, options, emptyMessage, onClose }: PickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const { divider, scrollProps } = useScrollDivider();
  const searchRef = useRef<TextInput>(null);
  const listRef = useRef<FlashListRef<PickerOption>>(null);
  const [query, setQuery] = useState('');
  const [highlightedIndex, setHighlightedIndex] = useState(-1);
  const searchText = query.trim();
  const matches = useMemo(
    () =>
      searchText === ''
        ? options
        : fuzzysort
            .go(searchText, options, { key: 'label', limit: 0, threshold: MIN_MATCH_SCORE })
            .map((result) => result.obj),
    [options, searchText],
  );

  const autoFocus = useDialogAutoFocus(searchRef, isWide);

  function selectOption(option: PickerOption | undefined): void {
    if (option !== undefined) {
      onClose();
      option.onSelect();
    }
  }

  function changeQuery(text: string): void {
    setQuery(text);
    setHighlightedIndex(text.trim() === '' ? -1 : 0);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  useKeyPresses(({ key, focusTarget }) => {
    if (key === 'Enter' && focusTarget !== 'control') {
      selectOption(matches[highlightedIndex]);
      return true;
    }
    const index = findNextIndex(key, highlightedIndex, matches.length);
    if (index === undefined) {
      return false;
    }
    setHighlightedIndex(index);
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    return true;
  });

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          label={searchLabel}
          value={query}
          ref={searchRef}
          autoFocus={autoFocus}
          onChangeText={changeQuery}
          onSubmitEditing={() => selectOption(matches[highlightedIndex])}
        />
      </View>
      {divider}
      <FlashList
        {...scrollProps}
        ref={listRef}
        data={matches}
        extraData={highlightedIndex}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <>
            {searchText === '' && item.sectionTitle && item.sectionTitle !== matches[index - 1]?.sectionTitle && (
              <View style={styles.section}>
                <SectionHeader title={item.sectionTitle} />
              </View>
            )}
            <OptionRow
              label={item.label}
              description={item.description}
              glyph={item.glyph}
              isCode={item.isCode}
              isChecked={item.isCurrent}
              isHighlighted={index === highlightedIndex}
              onPress={() => selectOption(item)}
            />
          </>
        )}
        ListEmptyComponent={
          <AppText role="status" color="textSecondary" style={styles.emptyMessage}>
            {options.length === 0 ? emptyMessage : t('editor.picker.noMatch', { query: searchText })}
          </AppText>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { padding: SPACING.sm, paddingTop: SPACING.xs },
  section: { paddingHorizontal: SPACING.sm },
  emptyMessage: { padding: SPACING.xl, textAlign: 'center' },
});
