import type { KeyboardService } from '@terrace/services';
import { i18n, type TranslationKey } from '../i18n';

const SYMBOLS: Record<string, string> = { '=': '+', ArrowLeft: '←', ArrowRight: '→', ArrowUp: '↑', ArrowDown: '↓' };

const APPLE_SYMBOLS: Record<string, string> = { Mod: '⌘', Shift: '⇧', Alt: '⌥', Enter: '↩', Delete: '⌫' };

const APPLE_MODIFIER_ORDER = ['Alt', 'Shift', 'Mod'];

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
  const keys = shortcut.split('+');
  const orderedKeys =
    convention === 'apple'
      ? [...APPLE_MODIFIER_ORDER.filter((modifier) => keys.includes(modifier)), ...keys.slice(-1)]
      : keys;
  return orderedKeys.map((key) => {
    const symbol = SYMBOLS[key] ?? (convention === 'apple' ? APPLE_SYMBOLS[key] : undefined);
    const nameKey = KEY_NAME_KEYS[key];
    return symbol ?? (nameKey === undefined ? key : i18n.t(nameKey));
  });
}
