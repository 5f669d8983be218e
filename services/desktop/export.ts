import { invoke } from '@tauri-apps/api/core';
import type { ExportOutcome, ExportPngParameters, ExportService, PrintParameters } from '../export';
import { printHtml } from '../webview/print';
import { rasterizeView } from '../webview/rasterize';
import type { FileDialogs } from './fileDialogs';
import { replaceNativeFile } from './nativeFiles';

async function exportPng(parameters: ExportPngParameters, dialogs: FileDialogs): Promise<ExportOutcome> {
  const bytes = await rasterizeView(parameters);
  const path = await dialogs.pickSavePath(parameters.fileName, 'png', parameters.labels);
  if (path === null) {
    return 'canceled';
  }
  await replaceNativeFile(path, bytes);
  return 'completed';
}

async function printDocument(parameters: PrintParameters): Promise<ExportOutcome> {
  await printHtml(parameters);
  return 'completed';
}

/** A PDF is written by the system print dialog. */
async function exportPdf(parameters: PrintParameters): Promise<ExportOutcome> {
  await invoke('set_pdf_name', { name: parameters.fileName.replace(/\.pdf$/, '') });
  return printDocument(parameters);
}

export function createDesktopExport(dialogs: FileDialogs): ExportService {
  return { exportPng: (parameters) => exportPng(parameters, dialogs), exportPdf, printDocument };
}
