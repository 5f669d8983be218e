import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners that are still subscribed to the preset's `AppState` mock. */
export function changeAppState(appState: AppStateStatus): void {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([eventName, listener], index) => {
    if (eventName === 'change' && results[index].value.remove.mock.calls.length === 0) {
      listener(appState);
    }
  });
}
