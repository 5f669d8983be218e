import type { KeyboardService } from '@terrace/services';
import { i18n, type TranslationKey } from '../i18n';

const ARROW_SYMBOLS: Record<string, string> = { ArrowLeft: '←', ArrowRight: '→', ArrowUp: '↑', ArrowDown: '↓' };

const APPLE_SYMBOLS: Record<string, string> = { Mod: '⌘', Shift: '⇧', Alt: '⌥', Enter: '↩', Delete: '⌫' };

const KEY_NAME_KEYS: Record<string, TranslationKey> = {
  Mod: 'common.keys.control',
  Shift: 'common.keys.shift',
  Alt: 'common.keys.alt',
  Enter: 'common.keys.enter',
  Escape: 'common.keys.escape',
  Delete: 'common.keys.delete',
  Space: 'common.keys.space',
};

/** Returns the caption of each key of `shortcut`, as the keyboard shows it. */
export function formatShortcut(shortcut: string, convention: KeyboardService['convention']): string[] {
  return shortcut.split('+').map((key) => {
    const symbol = ARROW_SYMBOLS[key] ?? (convention === 'apple' ? APPLE_SYMBOLS[key] : undefined);
    const nameKey = KEY_NAME_KEYS[key];
    return symbol ?? (nameKey === undefined ? key : i18n.t(nameKey));
  });
}
