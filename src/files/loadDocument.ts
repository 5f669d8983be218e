import {
  DmnParseError,
  listDiagrams,
  MAX_FILE_SIZE_BYTES,
  MAX_FILE_SIZE_MB,
  parseDocument,
  type DmnDocument,
} from '@terrace/dmn';
import type { FileReference, FileService } from '@terrace/services';
import { useFileStore } from '../store/fileStore';
import { computeChecksum } from './checksum';
import { waitForPaint } from './waitForPaint';

/** A read that ends sooner shows no loading state, which would only flash. */
const SLOW_READ_MS = 200;
/** Parsing this much takes a noticeable time on a phone. */
const LARGE_FILE_BYTES = 64 * 1024;

interface LoadedDocument {
  readonly document: DmnDocument;
  readonly checksum: string;
}

/** Refuses a file that is too large before it is read into memory. */
export async function readModelFile(files: FileService, file: FileReference): Promise<Uint8Array> {
  const { sizeBytes } = await files.getFileMetadata(file);
  if (sizeBytes !== null && sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new DmnParseError({ code: 'tooLarge', maxMegabytes: MAX_FILE_SIZE_MB });
  }
  return files.readFile(file);
}

/** Parses the result of `bytesPromise` behind the loading state. The open document is not touched. */
export async function loadDocument(bytesPromise: Promise<Uint8Array>): Promise<LoadedDocument> {
  const slowReadTimer = setTimeout(() => useFileStore.setState({ isLoading: true }), SLOW_READ_MS);
  try {
    const bytes = await bytesPromise;
    if (bytes.length >= LARGE_FILE_BYTES) {
      useFileStore.setState({ isLoading: true });
      await waitForPaint();
    }
    const document = parseDocument(bytes);
    // Generates a missing layout while the loading state still shows. The result is memoized.
    listDiagrams(document);
    return { document, checksum: computeChecksum(bytes) };
  } finally {
    clearTimeout(slowReadTimer);
    useFileStore.setState({ isLoading: false });
  }
}
