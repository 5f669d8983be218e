import { useEffect, useRef, type ReactNode } from 'react';
import type { View } from 'react-native';
import { hideMenu, type MenuItem } from '../../store/overlayStore';
import { Icon } from '../Icon';
import { ShortcutKeys } from '../ShortcutKeys';
import { OptionRow } from './OptionRow';

interface MenuRowProps {
  readonly item: MenuItem;
  readonly showsShortcut: boolean;
  /** The row takes the keyboard focus when this becomes true. */
  readonly isFocused: boolean;
  onFocus(): void;
}

export function MenuRow({ item, showsShortcut, isFocused, onFocus }: MenuRowProps): ReactNode {
  const { label, icon, description, shortcut, isEnabled = true, isActive, isDestructive } = item;
  const color = isDestructive ? 'error' : 'text';
  const rowRef = useRef<View>(null);
  useEffect(() => {
    if (isFocused) rowRef.current?.focus();
  }, [isFocused]);

  const selectItem = (): void => {
    hideMenu();
    item.onSelect();
  };
  return (
    <OptionRow
      ref={rowRef}
      role="menuitem"
      label={label}
      labelColor={color}
      description={description}
      glyph={typeof icon === 'string' ? <Icon name={icon} color={color} /> : icon}
      isChecked={isActive}
      disabled={!isEnabled}
      onFocus={onFocus}
      onPress={selectItem}
    >
      {showsShortcut && <ShortcutKeys shortcut={shortcut} />}
    </OptionRow>
  );
}
