import type { MenuEntry, ShellService } from '@terrace/services';

export interface FakeShell extends ShellService {
  menu: readonly MenuEntry[];
  title: string;
  hasQuit: boolean;
  /** Returns the entry at the path `labels`. */
  findMenuEntry(...labels: string[]): MenuEntry | undefined;
  selectMenuItem(...labels: string[]): void;
  requestClose(): void;
}

function findEntry(entries: readonly MenuEntry[], [label, ...nestedLabels]: string[]): MenuEntry | undefined {
  const entry = entries.find((candidate) => candidate.kind !== 'separator' && candidate.label === label);
  return entry?.kind === 'submenu' && nestedLabels.length > 0 ? findEntry(entry.entries, nestedLabels) : entry;
}

export function createFakeShell(): FakeShell {
  const selectionListeners = new Set<(itemId: string) => void>();
  const closeListeners = new Set<() => void>();
  const shell: FakeShell = {
    menu: [],
    title: '',
    hasQuit: false,
    async setMenu(entries) {
      shell.menu = entries;
    },
    async setWindowTitle(title) {
      shell.title = title;
    },
    async quitApp() {
      shell.hasQuit = true;
    },
    subscribeToMenuSelection(listener) {
      selectionListeners.add(listener);
      return () => selectionListeners.delete(listener);
    },
    subscribeToCloseRequests(listener) {
      closeListeners.add(listener);
      return () => closeListeners.delete(listener);
    },
    findMenuEntry: (...labels) => findEntry(shell.menu, labels),
    selectMenuItem(...labels) {
      const entry = shell.findMenuEntry(...labels);
      if (entry?.kind !== 'item') {
        throw new Error(`The menu has no item at ${labels.join(' > ')}`);
      }
      selectionListeners.forEach((listener) => listener(entry.id));
    },
    requestClose: () => closeListeners.forEach((listener) => listener()),
  };
  return shell;
}
