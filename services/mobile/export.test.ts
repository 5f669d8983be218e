import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createMobileExport } from './export';

const mockMoveFile = jest.fn();

jest.mock('expo-print', () => ({
  Orientation: { landscape: 'landscape' },
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    async move(destination: { uri: string }, options: object) {
      mockMoveFile(this.uri, destination.uri, options);
    }
  },
}));

const PRINT_JOB = { fileName: 'Loan.pdf', html: '<p>Loan</p>', pageWidthPt: 842, pageHeightPt: 595, marginPt: 30 };

beforeEach(() => jest.resetAllMocks());

describe('createMobileExport', () => {
  it.each(['/tmp/1.png', 'file:///tmp/1.png'])('shares the capture at %s under the given name', async (location) => {
    jest.mocked(captureRef).mockResolvedValue(location);
    const labels = { title: 'Export PNG', fileTypeName: 'PNG image' };

    await createMobileExport().exportPng({ fileName: 'Loan.png', labels, view: {} as View, widthPx: 9, heightPx: 9 });

    expect(mockMoveFile).toHaveBeenCalledWith('file:///tmp/1.png', 'file:///cache/Loan.png', { overwrite: true });
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/Loan.png', expect.objectContaining({ UTI: 'public.png' }));
  });

  it('shares a landscape PDF under the given name', async () => {
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 });

    await createMobileExport().exportPdf(PRINT_JOB);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Loan</p>',
      width: 842,
      height: 595,
      margins: { top: 30, right: 30, bottom: 30, left: 30 },
    });
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/Loan.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });

  it('reports a dismissed print dialog as canceled', async () => {
    jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error('incomplete'), { code: 'ERR_PRINT_INCOMPLETE' }));

    await expect(createMobileExport().printDocument(PRINT_JOB)).resolves.toBe('canceled');
  });

  it('rejects when printing fails', async () => {
    jest.mocked(printAsync).mockRejectedValue(new Error('Printer is not available'));

    await expect(createMobileExport().printDocument(PRINT_JOB)).rejects.toThrow('Printer is not available');
  });
});
