import type { ClipboardService } from '@terrace/services';

export function createPreviewClipboard(): ClipboardService {
  return {
    readText: () => navigator.clipboard.readText(),
    writeText: (text) => navigator.clipboard.writeText(text),
  };
}
