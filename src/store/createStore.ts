import type { Unsubscribe } from '@terrace/services';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

const storeListeners = new Set<() => void>();
const storeResetters: (() => void)[] = [];

/** Creates a store that `subscribeToStores` and `resetStores` cover. Its actions are plain functions beside it. */
export function createStore<State extends object>(initialState: State): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>(() => initialState);
  useStore.subscribe(() => storeListeners.forEach((listener) => listener()));
  storeResetters.push(() => useStore.setState(initialState, true));
  return useStore;
}

/** Calls `listener` after a change in any store. A command's availability may depend on several. */
export function subscribeToStores(listener: () => void): Unsubscribe {
  storeListeners.add(listener);
  return () => storeListeners.delete(listener);
}

export function resetStores(): void {
  storeResetters.forEach((resetStore) => resetStore());
}
