import { File, Paths } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Dimensions } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ExportService, PrintParameters } from '../export';

/** The code with which iOS rejects when the user dismisses the print dialog. */
const PRINT_CANCELED_CODE = 'ERR_PRINT_INCOMPLETE';

function getPageOptions({ html, pageWidthPt, pageHeightPt, marginPt }: PrintParameters): FilePrintOptions {
  const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
  return { html, width: pageWidthPt, height: pageHeightPt, margins };
}

/** Shares a temporary file under `fileName`, because the receiving app shows the name that the file has on disk. */
async function shareFile(temporaryUri: string, fileName: string, options: SharingOptions): Promise<void> {
  const namedFile = new File(Paths.cache, fileName);
  await new File(temporaryUri).move(namedFile, { overwrite: true });
  // iPad shows the share sheet as a popover, which needs a point to start from.
  const { width, height } = Dimensions.get('window');
  await shareAsync(namedFile.uri, { ...options, anchor: { x: width / 2, y: height / 2 } });
}

/** Neither system reports a dismissed share sheet, so sharing never has the outcome `canceled`. */
export function createMobileExport(): ExportService {
  return {
    async exportPng({ view, fileName, labels }) {
      // The view already has the picture's size. On iOS `width` and `height` would crop it instead of scaling it, and
      // a large view comes out blank without `useRenderInContext`.
      const location = await captureRef(view, { format: 'png', useRenderInContext: true });
      // iOS returns a path, and Android a URI.
      const uri = location.startsWith('/') ? `file://${location}` : location;
      await shareFile(uri, fileName, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: labels.title });
      return 'completed';
    },

    async exportPdf(parameters) {
      const { uri } = await printToFileAsync(getPageOptions(parameters));
      await shareFile(uri, parameters.fileName, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
      return 'completed';
    },

    async printDocument(parameters) {
      try {
        await printAsync({ ...getPageOptions(parameters), orientation: Orientation.landscape });
        return 'completed';
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === PRINT_CANCELED_CODE) return 'canceled';
        throw error;
      }
    },
  };
}
