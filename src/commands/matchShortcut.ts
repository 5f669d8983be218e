import type { KeyboardService, KeyPress } from '@terrace/services';

/** With the primary modifier, these select, copy, undo, delete or move the caret in a text field. */
const TEXT_EDITING_KEY_PATTERN = /^([ACVXYZ]|Arrow.+|Home|End|Backspace|Delete)$/;
const CONTROL_KEYS = ['Enter', 'Space', 'Tab'];
const KEY_ALIASES: Record<string, string> = { ' ': 'Space', '+': '=' };

/** Returns the name that a shortcut has for the pressed key. */
function getKeyName({ key, code }: KeyPress): string {
  // Ukrainian and Japanese layouts, and Option on a Mac, type no Latin letter: the key's position stands in for it.
  const isAsciiKey = key !== 'Dead' && /^[ -~]+$/.test(key);
  if (!isAsciiKey && /^(Key|Digit).$/.test(code)) {
    return code.slice(-1);
  }
  return KEY_ALIASES[key] ?? (key.length === 1 ? key.toUpperCase() : key);
}

function matchesKey(key: string, keyPress: KeyPress, convention: KeyboardService['convention']): boolean {
  const keyName = getKeyName(keyPress);
  return (
    keyName === key ||
    // Shift, and the French layout, turn the digit keys into symbols.
    (keyPress.code === `Digit${key}` && keyName !== '-' && keyName !== '=') ||
    (convention === 'apple' && key === 'Delete' && keyName === 'Backspace')
  );
}

/** Returns whether `keyPress` is `shortcut`, which has the format of `Command.shortcut`. */
export function matchesShortcut(
  shortcut: string,
  keyPress: KeyPress,
  convention: KeyboardService['convention'],
): boolean {
  const modifiers = shortcut.split('+');
  const key = modifiers.pop() ?? '';
  // Whether a symbol such as `/` needs Shift depends on the layout.
  const ignoresShift = /^\W$/.test(key);
  return (
    keyPress.hasPrimary === modifiers.includes('Mod') &&
    keyPress.hasAlt === modifiers.includes('Alt') &&
    (ignoresShift || keyPress.hasShift === modifiers.includes('Shift')) &&
    matchesKey(key, keyPress, convention)
  );
}

export function isTextEditingKey(keyPress: KeyPress): boolean {
  const keyName = getKeyName(keyPress);
  return keyPress.hasPrimary ? TEXT_EDITING_KEY_PATTERN.test(keyName) : !/^F\d+$/.test(keyName);
}

/** Returns whether the focused text field or control needs `keyPress` itself. */
export function belongsToFocusTarget(keyPress: KeyPress): boolean {
  if (keyPress.focusTarget === 'textField') {
    return isTextEditingKey(keyPress);
  }
  return keyPress.focusTarget === 'control' && !keyPress.hasPrimary && CONTROL_KEYS.includes(getKeyName(keyPress));
}
