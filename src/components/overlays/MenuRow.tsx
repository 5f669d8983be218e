import type { ReactNode } from 'react';
import { hideMenu, type MenuItem } from '../../store/overlayStore';
import { Icon } from '../Icon';
import { ShortcutKeys } from '../ShortcutKeys';
import { OptionRow } from './OptionRow';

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
    <OptionRow
      role="menuitem"
      label={label}
      labelColor={color}
      description={description}
      glyph={typeof icon === 'string' ? <Icon name={icon} color={color} /> : icon}
      isChecked={isActive}
      disabled={!isEnabled}
      onPress={selectItem}
    >
      {showsShortcut && <ShortcutKeys shortcut={shortcut} />}
    </OptionRow>
  );
}
