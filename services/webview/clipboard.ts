import type { ClipboardService } from '../clipboard';

export function createWebviewClipboard(): ClipboardService {
  return {
    readText: () => navigator.clipboard.readText(),
    writeText: (text) => navigator.clipboard.writeText(text),
  };
}
