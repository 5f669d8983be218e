import type { Unsubscribe } from './unsubscribe';

export type MenuEntry =
  | { readonly kind: 'separator' }
  | { readonly kind: 'submenu'; readonly label: string; readonly entries: readonly MenuEntry[] }
  | {
      readonly kind: 'item';
      readonly id: string;
      readonly label: string;
      readonly accelerator: string | null;
      readonly isEnabled: boolean;
    };

/** The desktop window and its menu bar. */
export interface ShellService {
  setMenu(entries: readonly MenuEntry[]): Promise<void>;
  subscribeToMenuSelection(listener: (itemId: string) => void): Unsubscribe;
  setWindowTitle(title: string): Promise<void>;
  /** The window stays open until the listener calls `quitApp`. */
  subscribeToCloseRequests(listener: () => void): Unsubscribe;
  quitApp(): Promise<void>;
}
