import { getCurrentWindow } from '@tauri-apps/api/window';
import pLimit from 'p-limit';
import type { MenuEntry, MenuItemEntry, ShellService } from '../shell';
import { isTextField } from '../webview/textField';
import { createAcceleratorFilter } from './acceleratorFilter';
import { mountMenuBar, type MenuBar } from './menuBar';
import { createUnsubscribe } from './subscription';
import { findFocusedTextField, performTextAction } from './textActions';

function enableTextActions(entry: MenuEntry): MenuEntry {
  if (entry.kind === 'submenu') {
    return { ...entry, entries: entry.entries.map(enableTextActions) };
  }
  return entry.kind === 'item' && entry.textAction ? { ...entry, isEnabled: true } : entry;
}

export function createDesktopShell(): ShellService {
  const appWindow = getCurrentWindow();
  const selectionListeners = new Set<(itemId: string) => void>();
  const enqueueMenuUpdate = pLimit(1);
  const acceleratorFilter = createAcceleratorFilter();
  let latestEntries: readonly MenuEntry[] = [];
  let menuBar: MenuBar | undefined;

  function selectItem({ id, accelerator, textAction }: MenuItemEntry): void {
    const textField = findFocusedTextField();
    if (textAction && textField) {
      void performTextAction(textAction, textField);
    } else if (!acceleratorFilter.isKeyPressEcho(accelerator)) {
      selectionListeners.forEach((listener) => listener(id));
    }
  }

  async function updateMenuBar(): Promise<void> {
    const entries = findFocusedTextField() ? latestEntries.map(enableTextActions) : latestEntries;
    if (menuBar?.hasSameStructure(entries)) {
      await menuBar.updateItems(entries);
      return;
    }
    const previousMenuBar = menuBar;
    await previousMenuBar?.removeAccelerators();
    menuBar = await mountMenuBar(entries, selectItem);
    await previousMenuBar?.releaseResources();
  }

  for (const eventType of ['focusin', 'focusout']) {
    document.addEventListener(eventType, () => void enqueueMenuUpdate(updateMenuBar));
  }
  window.addEventListener('keydown', acceleratorFilter.recordKeyPress, { capture: true });
  // Outside a text field, the web engine's own context menu offers only Back and Reload, which would discard the model.
  document.addEventListener('contextmenu', (event) => {
    if (!isTextField(event.target)) {
      event.preventDefault();
    }
  });

  return {
    setMenu(entries) {
      latestEntries = entries;
      return enqueueMenuUpdate(updateMenuBar);
    },
    subscribeToMenuSelection(listener) {
      selectionListeners.add(listener);
      return () => selectionListeners.delete(listener);
    },
    setWindowTitle: (title) => appWindow.setTitle(title),
    subscribeToCloseRequests: (listener) =>
      createUnsubscribe(
        appWindow.onCloseRequested((event) => {
          event.preventDefault();
          listener();
        }),
      ),
    quitApp: () => appWindow.destroy(),
  };
}
