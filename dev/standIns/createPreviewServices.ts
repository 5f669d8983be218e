import { createStoredAppLanguage, type ExportService, type PrintParameters, type Services } from '@terrace/services';
import { createWebviewKeyboard } from '@terrace/services/webview/keyboard';
import { setPageLanguage } from '@terrace/services/webview/language';
import { createWebviewMouse } from '@terrace/services/webview/mouse';
import { printHtml } from '@terrace/services/webview/print';
import { rasterizeView } from '@terrace/services/webview/rasterize';
import { createPreviewClipboard } from './clipboard';
import { downloadFile } from './download';
import { createPreviewFiles } from './files';
import { createPreviewKeyValues, createPreviewPrivateFiles } from './storage';

function createPreviewExport(): ExportService {
  async function printDocument(parameters: PrintParameters): Promise<'completed'> {
    await printHtml(parameters);
    return 'completed';
  }

  return {
    async exportPng(parameters) {
      downloadFile(parameters.fileName, await rasterizeView(parameters));
      return 'completed';
    },
    // A browser writes a PDF only from its print dialog.
    exportPdf: printDocument,
    printDocument,
  };
}

export function createPreviewServices(): Services {
  const keyValues = createPreviewKeyValues();
  return {
    keyValues,
    files: createPreviewFiles(keyValues),
    privateFiles: createPreviewPrivateFiles(),
    clipboard: createPreviewClipboard(),
    language: {
      ...createStoredAppLanguage(keyValues),
      getSystemLanguages: async () => navigator.languages,
      declareLanguage: setPageLanguage,
    },
    export: createPreviewExport(),
    keyboard: createWebviewKeyboard(),
    mouse: createWebviewMouse(),
  };
}
