import type { KeyboardService, KeyModifiers, KeyPress } from '../keyboard';
import { moveMenuFocus } from './menuFocus';
import { getKeyboardConvention, readModifiers } from './modifiers';
import { isTextField } from './textField';

/** WebKit ends a composition before it reports the confirming Enter, which then has only this key code as its mark. */
const COMPOSITION_KEY_CODE = 229;
const NO_MODIFIERS: KeyModifiers = { hasPrimary: false, hasShift: false, hasAlt: false };
const CONTROL_ROLES = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'menuitem', 'option', 'slider'];
const CONTROL_SELECTOR = ['button', 'a[href]', ...CONTROL_ROLES.map((role) => `[role="${role}"]`)].join(', ');

function getFocusTarget({ target }: KeyboardEvent): KeyPress['focusTarget'] {
  if (isTextField(target)) {
    return 'textField';
  }
  return target instanceof Element && target.matches(CONTROL_SELECTOR) ? 'control' : 'none';
}

/** Returns whether the key is held with the modifier that the system owns: Control on Apple systems, else Super. */
function hasSystemModifier(event: KeyboardEvent): boolean {
  return getKeyboardConvention() === 'apple' ? event.ctrlKey : event.metaKey;
}

/** Windows reports AltGr, which types characters such as `@`, as Control with Alt. */
function isCharacterComposition(event: KeyboardEvent): boolean {
  const hasAltGraph = event.ctrlKey && event.getModifierState('AltGraph');
  return event.isComposing || event.keyCode === COMPOSITION_KEY_CODE || hasAltGraph;
}

export function createWebviewKeyboard(): KeyboardService {
  let listeners: readonly ((keyPress: KeyPress) => boolean)[] = [];
  let modifiers = NO_MODIFIERS;

  function trackModifiers(event: KeyboardEvent | MouseEvent): void {
    modifiers = readModifiers(event);
  }

  function dispatchKeyPress(event: KeyboardEvent): void {
    if (isCharacterComposition(event) || hasSystemModifier(event)) {
      return;
    }
    // WebKitGTK has no key name for Shift+Tab.
    const key = event.key === 'Unidentified' ? event.code : event.key;
    const keyPress = { ...readModifiers(event), key, code: event.code, focusTarget: getFocusTarget(event) };
    if (listeners.some((listener) => listener(keyPress)) || moveMenuFocus(event)) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  // The capture phase is required: react-native-web's TextInput stops the propagation of keydown.
  for (const eventType of ['keydown', 'keyup', 'pointerdown'] as const) {
    window.addEventListener(eventType, trackModifiers, { capture: true });
  }
  window.addEventListener('keydown', dispatchKeyPress, { capture: true });
  window.addEventListener('blur', () => {
    modifiers = NO_MODIFIERS;
  });

  return {
    convention: getKeyboardConvention(),
    getModifiers: () => modifiers,
    subscribeToKeyPresses(listener) {
      listeners = [listener, ...listeners];
      return () => {
        listeners = listeners.filter((candidate) => candidate !== listener);
      };
    },
  };
}
