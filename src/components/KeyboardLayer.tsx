import type { KeyboardService } from '@terrace/services';
import { useEffect, type ReactNode } from 'react';
import { useServices } from '../hooks/useServices';
import { useShortcuts } from '../hooks/useShortcuts';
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

/** Shortcuts, the command palette and the menu bar, on devices that have a keyboard. */
export function KeyboardLayer(): ReactNode {
  const { keyboard } = useServices();
  return keyboard && <KeyboardFeatures keyboard={keyboard} />;
}
