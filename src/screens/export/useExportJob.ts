import type { DmnDocument } from '@terrace/dmn';
import { PRINT_PAGE, renderPrintHtml } from '@terrace/render';
import type { ExportOutcome } from '@terrace/services';
import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import { createFileName } from '../../files/documentTitle';
import { useServices } from '../../hooks/useServices';
import { i18n } from '../../i18n';
import type { Theme } from '../../theme';
import type { ExportFormat } from './exportStore';
import type { PngPicture } from './pngPicture';
import { createPrintOptions } from './printOptions';
import { runTask, yieldToInterface } from './runTask';

export type ExportStatus =
  | { readonly kind: 'idle' | 'waiting' | 'canceled' }
  /** `progress` is from 0 to 1, and undefined for work that cannot report any. */
  | { readonly kind: 'preparing'; readonly progress: number | undefined }
  | { readonly kind: 'failed'; readonly cause: string };

export interface ExportSource {
  readonly document: DmnDocument;
  readonly title: string;
  readonly picture: PngPicture;
  readonly paperTheme: Theme;
}

export interface PngStageRequest {
  readonly picture: PngPicture;
  onPainted(view: View): void;
}

interface ExportJob {
  readonly status: ExportStatus;
  /** Defined while a PNG needs its picture on screen. */
  readonly pngStage: PngStageRequest | undefined;
  startExport(format: ExportFormat): void;
  cancelExport(): void;
  resetStatus(): void;
}

/** Runs one export at a time. It can be canceled until the system has it, and leaving the screen cancels it too. */
export function useExportJob({ document, title, picture, paperTheme }: ExportSource): ExportJob {
  const services = useServices();
  const [status, setStatus] = useState<ExportStatus>({ kind: 'idle' });
  const [pngStage, setPngStage] = useState<PngStageRequest>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function exportPages(format: 'pdf' | 'print', signal: AbortSignal): Promise<ExportOutcome> {
    const task = renderPrintHtml(document, createPrintOptions(document, title, paperTheme));
    const html = await runTask(task, signal, (progress) => setStatus({ kind: 'preparing', progress }));
    if (html === undefined) return 'canceled';
    setStatus({ kind: 'waiting' });
    const parameters = { ...PRINT_PAGE, html, fileName: createFileName(title, 'pdf') };
    return format === 'pdf' ? services.export.exportPdf(parameters) : services.export.printDocument(parameters);
  }

  async function exportPicture(signal: AbortSignal): Promise<ExportOutcome> {
    await yieldToInterface();
    if (signal.aborted) return 'canceled';
    const view = await new Promise<View>((onPainted) => setPngStage({ picture, onPainted }));
    if (signal.aborted) return 'canceled';
    setStatus({ kind: 'waiting' });
    const { fileName, widthPx, heightPx } = picture;
    const labels = { title: i18n.t('export.formats.png.action'), fileTypeName: i18n.t('export.formats.png.name') };
    return services.export.exportPng({ fileName, labels, view, widthPx, heightPx });
  }

  function finishJob(finalStatus: ExportStatus): void {
    controllerRef.current = undefined;
    setPngStage(undefined);
    setStatus(finalStatus);
  }

  function startExport(format: ExportFormat): void {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setStatus({ kind: 'preparing', progress: format === 'png' ? undefined : 0 });
    void (format === 'png' ? exportPicture(signal) : exportPages(format, signal))
      .then((outcome): ExportStatus => ({ kind: outcome === 'completed' ? 'idle' : 'canceled' }))
      .catch((error: unknown): ExportStatus => ({
        kind: 'failed',
        cause: error instanceof Error ? error.message : String(error),
      }))
      .then((finalStatus) => signal.aborted || finishJob(finalStatus));
  }

  function cancelExport(): void {
    controllerRef.current?.abort();
    finishJob({ kind: 'canceled' });
  }

  return { status, pngStage, startExport, cancelExport, resetStatus: () => setStatus({ kind: 'idle' }) };
}
