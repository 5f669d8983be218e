import type { View } from 'react-native';
import type { FileDialogLabels } from './files';

export type ExportOutcome = 'completed' | 'canceled';

export interface ExportPngParameters {
  readonly fileName: string;
  readonly labels: FileDialogLabels;
  /** A mounted view that shows the whole diagram. */
  readonly view: View;
  readonly widthPx: number;
  readonly heightPx: number;
}

export interface PrintParameters {
  readonly fileName: string;
  readonly html: string;
  readonly pageWidthPt: number;
  readonly pageHeightPt: number;
  readonly marginPt: number;
}

/** Hands a picture or document to the system: its share sheet, save dialog or print dialog. */
export interface ExportService {
  exportPng(parameters: ExportPngParameters): Promise<ExportOutcome>;
  exportPdf(parameters: PrintParameters): Promise<ExportOutcome>;
  printDocument(parameters: PrintParameters): Promise<ExportOutcome>;
}
