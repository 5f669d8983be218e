import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { subscribeToStores } from '../../store/createStore';

/** Returns the result of `listItems`, which may read any store. Renders again only when an item differs. */
export function useDerivedList<Item>(listItems: () => readonly Item[]): readonly Item[] {
  const selectItems = useShallow<null, readonly Item[]>(listItems);
  return useSyncExternalStore(subscribeToStores, () => selectItems(null));
}
