import type { KeyboardService, ShellService } from '@terrace/services';
import { useEffect, type ReactNode } from 'react';
import { useMenuBar } from '../hooks/useMenuBar';
import { useServices } from '../hooks/useServices';
import { useShortcuts } from '../hooks/useShortcuts';
import { useWindow } from '../hooks/useWindow';
import { hideKeyboardPanel, useKeyboardPanelStore } from '../store/keyboardPanelStore';
import { loadRecentCommands } from '../store/recentCommandsStore';
import { CommandPalette } from './keyboard/CommandPalette';
import { ShortcutReference } from './keyboard/ShortcutReference';

function KeyboardFeatures({ keyboard }: { readonly keyboard: KeyboardService }): ReactNode {
  const { keyValues } = useServices();
  const panel = useKeyboardPanelStore((state) => state.panel);
  useShortcuts(keyboard.convention);
  useEffect(() => void loadRecentCommands(keyValues), [keyValues]);
  return (
    <>
      {panel === 'palette' && <CommandPalette onClose={hideKeyboardPanel} />}
      {panel === 'shortcuts' && <ShortcutReference onClose={hideKeyboardPanel} />}
    </>
  );
}

function ShellFeatures({ shell }: { readonly shell: ShellService }): ReactNode {
  useMenuBar(shell);
  useWindow(shell);
  return null;
}

/** Shortcuts, the command palette and the menu bar, on devices that have a keyboard. */
export function KeyboardLayer(): ReactNode {
  const { keyboard, shell } = useServices();
  return (
    <>
      {keyboard && <KeyboardFeatures keyboard={keyboard} />}
      {shell && <ShellFeatures shell={shell} />}
    </>
  );
}
