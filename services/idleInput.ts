/**
 * The ID of a text input that holds the focus only so that typing, an input method's included, can start an edit.
 * Shortcuts and Edit menu items do not treat it as a text field.
 */
export const IDLE_INPUT_ID = 'idle-input';
