import { createStore } from '../../store/createStore';

export const EXPORT_FORMATS = ['pdf', 'png', 'print'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

interface ExportState {
  readonly format: ExportFormat;
  /** Set by the Print command, until the screen has started the job. */
  readonly isStartRequested: boolean;
}

export const useExportStore = createStore<ExportState>({ format: 'pdf', isStartRequested: false });

export function setExportFormat(format: ExportFormat): void {
  useExportStore.setState({ format });
}

export function requestPrint(): void {
  useExportStore.setState({ format: 'print', isStartRequested: true });
}

export function clearStartRequest(): void {
  useExportStore.setState({ isStartRequested: false });
}
