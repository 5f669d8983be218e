import { readText, writeText } from '@tauri-apps/plugin-clipboard-manager';
import type { TextAction } from '../shell';
import { isTextField, type TextField } from '../webview/textField';

export function findFocusedTextField(): TextField | undefined {
  const element = document.activeElement;
  return isTextField(element) ? element : undefined;
}

/**
 * Applies an Edit menu item to the focused `field`. `execCommand` is the only API that keeps a field's undo history.
 * A menu selection is no user gesture to the page, so the clipboard is reached through the shell.
 */
export async function performTextAction(action: TextAction, field: TextField): Promise<void> {
  if (action === 'paste') {
    document.execCommand('insertText', false, await readText());
  } else if (action === 'copy' || action === 'cut') {
    const selectedText = field.value.slice(field.selectionStart ?? 0, field.selectionEnd ?? 0);
    if (selectedText === '') {
      return;
    }
    await writeText(selectedText);
    if (action === 'cut') {
      document.execCommand('delete');
    }
  } else {
    document.execCommand(action);
  }
}
