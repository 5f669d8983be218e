import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { showMenuAtView } from './showMenuAtView';
import type { MenuRequest } from '../store/overlayStore';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface MenuButtonProps {
  readonly label: string;
  readonly title?: string;
  readonly icon?: IconName;
  /** Called on each press, so the items reflect the state at that moment. */
  getSections(): MenuRequest['sections'];
}

export function MenuButton({
  label,
  title = label,
  icon = 'dots-horizontal',
  getSections,
}: MenuButtonProps): ReactNode {
  const viewRef = useRef<View>(null);
  return (
    <View ref={viewRef} collapsable={false}>
      <IconButton
        icon={icon}
        label={label}
        onPress={() => showMenuAtView(viewRef.current, { title, sections: getSections() })}
      />
    </View>
  );
}
