import { Fragment, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useKeyPresses } from '../../hooks/useKeyPresses';
import { useScrollDivider } from '../../hooks/useScrollDivider';
import { hideMenu, useOverlayStore, type MenuItem, type MenuRequest } from '../../store/overlayStore';
import { SPACING } from '../../theme';
import { Divider } from '../Divider';
import { AnchoredView } from './AnchoredView';
import { findNextIndex } from '../findNextIndex';
import { FloatingCard } from './FloatingCard';
import { MenuRow } from './MenuRow';
import { ModalLayer } from './ModalLayer';
import { Sheet } from './Sheet';

interface MenuListProps {
  readonly menu: MenuRequest;
  readonly showsShortcuts: boolean;
}

function MenuList({ menu, showsShortcuts }: MenuListProps): ReactNode {
  const sections = menu.sections.filter((items) => items.length > 0);
  const { divider, scrollProps } = useScrollDivider();
  const [focusedItem, setFocusedItem] = useState<MenuItem>();

  useKeyPresses(({ key }) => {
    const enabledItems = sections.flat().filter((item) => item.isEnabled !== false);
    const focusedIndex = enabledItems.findIndex((item) => item === focusedItem);
    const nextIndex = findNextIndex(key, focusedIndex, enabledItems.length);
    if (nextIndex !== undefined) setFocusedItem(enabledItems[nextIndex]);
    return nextIndex !== undefined;
  });

  return (
    <>
      {divider}
      <ScrollView
        {...scrollProps}
        role="menu"
        aria-label={menu.title}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
      >
        {sections.map((items, sectionIndex) => (
          <Fragment key={sectionIndex}>
            {sectionIndex > 0 && (
              <View style={styles.divider}>
                <Divider />
              </View>
            )}
            {items.map((item, itemIndex) => (
              <MenuRow
                key={itemIndex}
                item={item}
                showsShortcut={showsShortcuts}
                isFocused={item === focusedItem}
                onFocus={() => setFocusedItem(item)}
              />
            ))}
          </Fragment>
        ))}
      </ScrollView>
    </>
  );
}

/** Shows the requested menu: a sheet on a phone, a popover at its anchor in a wide window. */
export function MenuHost(): ReactNode {
  const menu = useOverlayStore((state) => state.menu);
  const isWide = useIsWideLayout();
  if (menu === null) {
    return null;
  }
  const list = <MenuList menu={menu} showsShortcuts={isWide} />;
  if (!isWide || menu.anchor === undefined) {
    return (
      <Sheet title={menu.title} onClose={hideMenu}>
        {list}
      </Sheet>
    );
  }
  return (
    <ModalLayer label={menu.title} hasScrim={false} onClose={hideMenu}>
      <AnchoredView anchor={menu.anchor}>
        <FloatingCard style={styles.popover}>{list}</FloatingCard>
      </AnchoredView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.sm },
  divider: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  popover: { minWidth: 240, maxWidth: 420, flexShrink: 1 },
});
