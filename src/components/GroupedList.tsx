import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_MAX_WIDTH_PT, createThemedStyles, RADIUS, SPACING } from '../theme';
import { ListActivity } from './ListActivity';
import { SectionHeader } from './SectionHeader';

export interface ListGroup<Item> {
  readonly key: string;
  readonly title?: string;
  readonly items: readonly Item[];
}

interface GroupedListProps<Item> {
  readonly groups: readonly ListGroup<Item>[];
  readonly footer?: ReactElement;
  /** The item that the arrow keys have reached, counted across the groups. It is highlighted and kept in view. */
  readonly activeIndex?: number;
  /** Unique within the item's group. */
  getItemKey(item: Item, index: number): string;
  renderItem(item: Item): ReactNode;
}

interface ListRow<Item> {
  readonly key: string;
  readonly item: Item;
  readonly title: string | undefined;
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

// Rows that a new result puts first must come into view, instead of the list holding on to the row that was there.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A virtualized list that draws each group as one card, under its title. */
export function GroupedList<Item>({
  groups,
  footer,
  activeIndex,
  getItemKey,
  renderItem,
}: GroupedListProps<Item>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const rows = useMemo(
    () =>
      groups.flatMap(({ key, title, items }) =>
        items.map((item, index): ListRow<Item> => ({
          key: `${key}/${getItemKey(item, index)}`,
          item,
          title,
          isFirst: index === 0,
          isLast: index === items.length - 1,
        })),
      ),
    [groups, getItemKey],
  );
  const listRef = useRef<FlashListRef<ListRow<Item>>>(null);
  useEffect(() => {
    if (activeIndex !== undefined) {
      void listRef.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.5, animated: false });
    }
  }, [activeIndex]);

  return (
    <ListActivity>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}
        ListFooterComponent={footer && <View style={styles.column}>{footer}</View>}
        renderItem={({ item: { item, title, isFirst, isLast }, index }) => (
          <View style={styles.column}>
            {isFirst && (title === undefined ? <View style={styles.gap} /> : <SectionHeader title={title} />)}
            <View
              style={[
                styles.row,
                isFirst && styles.firstRow,
                isLast && styles.lastRow,
                index === activeIndex && styles.activeRow,
              ]}
            >
              {renderItem(item)}
            </View>
          </View>
        )}
      />
    </ListActivity>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { alignSelf: 'center', width: '100%', maxWidth: CONTENT_MAX_WIDTH_PT, paddingHorizontal: SPACING.lg },
  gap: { height: SPACING.md },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  activeRow: { backgroundColor: colors.primaryContainer },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
