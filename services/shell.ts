import type { Unsubscribe } from './unsubscribe';

export type TextAction = 'undo' | 'redo' | 'cut' | 'copy' | 'paste' | 'selectAll';

export interface MenuItemEntry {
  readonly kind: 'item';
  /** Unique in the menu bar. */
  readonly id: string;
  readonly label: string;
  /** Such as `CmdOrCtrl+Shift+S`. */
  readonly accelerator: string | null;
  readonly isEnabled: boolean;
  /** What the item does instead, without being reported as selected, while a text field has the focus. */
  readonly textAction?: TextAction;
}

export type MenuEntry =
  | MenuItemEntry
  | { readonly kind: 'separator' }
  | { readonly kind: 'submenu'; readonly label: string; readonly entries: readonly MenuEntry[] };

/** The desktop window and its menu bar. */
export interface ShellService {
  setMenu(entries: readonly MenuEntry[]): Promise<void>;
  subscribeToMenuSelection(listener: (itemId: string) => void): Unsubscribe;
  setWindowTitle(title: string): Promise<void>;
  /** The window stays open until the listener calls `quitApp`. */
  subscribeToCloseRequests(listener: () => void): Unsubscribe;
  quitApp(): Promise<void>;
}
