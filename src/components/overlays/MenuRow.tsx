import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hideMenu, type MenuItem } from '../../store/overlayStore';
import { RADIUS, SPACING, TOUCH_TARGET_PT } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ShortcutKeys } from '../ShortcutKeys';
import { Touchable } from '../Touchable';

interface MenuRowProps {
  readonly item: MenuItem;
  readonly showsShortcut: boolean;
}

export function MenuRow({ item, showsShortcut }: MenuRowProps): ReactNode {
  const { label, icon, description, shortcut, isEnabled = true, isActive, isDestructive } = item;
  const color = isDestructive ? 'error' : 'text';
  const selectItem = (): void => {
    hideMenu();
    item.onSelect();
  };
  return (
    <Touchable
      role="menuitem"
      label={label}
      accessibilityHint={description}
      accessibilityState={{ selected: isActive }}
      disabled={!isEnabled}
      onPress={selectItem}
      style={styles.row}
    >
      {typeof icon === 'string' ? <Icon name={icon} color={color} /> : icon}
      <View style={styles.texts}>
        <AppText color={color}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {isActive && <Icon name="check" color="primary" size={20} />}
      {showsShortcut && <ShortcutKeys shortcut={shortcut} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_PT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
