import { useEffect, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

/**
 * Focuses a dialog's input as the dialog opens, and returns the value for that input's `autoFocus`.
 * A webview's Modal notes where to return the focus in an effect, by when `autoFocus` would have moved it.
 */
export function useDialogAutoFocus(inputRef: RefObject<TextInput | null>, isEnabled = true): boolean {
  useEffect(() => {
    if (isEnabled && Platform.OS === 'web') {
      inputRef.current?.focus();
    }
  }, [inputRef, isEnabled]);
  return isEnabled && Platform.OS !== 'web';
}
