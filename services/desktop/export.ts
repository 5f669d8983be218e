import type { ExportOutcome, ExportPngParameters, ExportService, PrintParameters } from '../export';
import { printHtml } from '../webview/print';
import { rasterizeView } from '../webview/rasterize';
import { replaceNativeFile } from './nativeFiles';
import { pickSavePath } from './saveDialog';

async function exportPng(parameters: ExportPngParameters): Promise<ExportOutcome> {
  const bytes = await rasterizeView(parameters);
  const path = await pickSavePath({ defaultPath: parameters.fileName, extension: 'png', labels: parameters.labels });
  if (path === null) {
    return 'cancelled';
  }
  await replaceNativeFile(path, bytes);
  return 'completed';
}

async function printDocument(parameters: PrintParameters): Promise<ExportOutcome> {
  await printHtml(parameters);
  return 'completed';
}

/** A PDF is written by the system print dialog. */
export function createDesktopExport(): ExportService {
  return { exportPng, exportPdf: printDocument, printDocument };
}
