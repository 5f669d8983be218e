import { i18n } from '../i18n';
import { showErrorDialog } from '../store/overlayStore';

export function showClipboardError(title: 'copyFailed' | 'pasteFailed', message: string): void {
  void showErrorDialog({ title: i18n.t(`editor.clipboard.${title}`), message });
}
