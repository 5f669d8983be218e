import type { KeyboardService, KeyPress } from '@terrace/services';

type KeyPressParameters = Partial<KeyPress> & Pick<KeyPress, 'key'>;

export interface FakeKeyboard extends KeyboardService {
  /** Returns whether a listener consumed the key press. */
  pressKey(parameters: KeyPressParameters): boolean;
}

export function createKeyPress(parameters: KeyPressParameters): KeyPress {
  return { code: '', hasPrimary: false, hasShift: false, hasAlt: false, focusTarget: 'none', ...parameters };
}

export function createFakeKeyboard(convention: KeyboardService['convention'] = 'standard'): FakeKeyboard {
  const listeners = new Set<(keyPress: KeyPress) => boolean>();
  return {
    convention,
    getModifiers: () => ({ hasPrimary: false, hasShift: false, hasAlt: false }),
    subscribeToKeyPresses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pressKey: (parameters) => [...listeners].reverse().some((listener) => listener(createKeyPress(parameters))),
  };
}
