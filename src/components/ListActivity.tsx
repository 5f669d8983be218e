import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Pauses a virtualized list while another screen covers its own. In a web view a covered screen has no size, so every
 * row would measure zero and the list would mount all of them.
 */
export function ListActivity({ children }: { readonly children: ReactNode }): ReactNode {
  const isWithoutSize = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={isWithoutSize ? 'hidden' : 'visible'}>{children}</Activity>;
}
