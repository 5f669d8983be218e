import { createStore } from './createStore';

type KeyboardPanel = 'palette' | 'shortcuts';

export const useKeyboardPanelStore = createStore<{ readonly panel: KeyboardPanel | null }>({ panel: null });

export function showKeyboardPanel(panel: KeyboardPanel): void {
  useKeyboardPanelStore.setState({ panel });
}

export function hideKeyboardPanel(): void {
  useKeyboardPanelStore.setState({ panel: null });
}
