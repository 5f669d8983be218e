import type { Unsubscribe } from './unsubscribe';

export interface KeyModifiers {
  /** Command on Apple systems, Control elsewhere. */
  readonly hasPrimary: boolean;
  readonly hasShift: boolean;
  readonly hasAlt: boolean;
}

export interface KeyPress extends KeyModifiers {
  /** As `KeyboardEvent.key`: `a`, `Enter`, `ArrowLeft`. */
  readonly key: string;
  /** As `KeyboardEvent.code`: `KeyA`. Identifies the key on layouts without Latin letters. */
  readonly code: string;
  /** What has the focus: a text field, another control such as a button, or nothing that uses keys. */
  readonly focusTarget: 'textField' | 'control' | 'none';
}

/** A hardware keyboard. Key presses that belong to an input method's composition are never reported. */
export interface KeyboardService {
  readonly convention: 'apple' | 'standard';
  getModifiers(): KeyModifiers;
  /** The latest subscriber is asked first. A listener returns true to consume the key press. */
  subscribeToKeyPresses(listener: (keyPress: KeyPress) => boolean): Unsubscribe;
}
