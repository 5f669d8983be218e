import { areBytesEqual } from '../bytes';
import { FileError, type FileErrorCode, type FileReference, type FileService } from '../files';
import { createRecentFileStore } from '../recentFiles';
import type { KeyValueService } from '../storage';
import type { NativeDocumentsModule } from './nativeModules';

/** Android's picker offers any file. This is above the parser's limit, so a cut-off read is refused as too large. */
const MAX_READ_BYTE_COUNT = 40 * 1024 * 1024;

const INACCESSIBLE_URI = 'about:invalid';

const ERROR_CODES = new Map<unknown, FileErrorCode>([
  ['ERR_NOT_FOUND', 'notFound'],
  ['ERR_PERMISSION_DENIED', 'permissionDenied'],
  ['ERR_DISK_FULL', 'diskFull'],
]);

function throwFileError(error: unknown): never {
  const nativeCode = error instanceof Error && 'code' in error ? error.code : undefined;
  throw new FileError(ERROR_CODES.get(nativeCode) ?? 'unknown', String(error), { cause: error });
}

export function createMobileFiles(documents: NativeDocumentsModule, keyValues: KeyValueService): FileService {
  async function createReference(uri: string): Promise<FileReference> {
    const { name, providerName, directoryName } = await documents.getDocumentMetadata(uri).catch(throwFileError);
    const locationNames = new Set([providerName, directoryName].filter(Boolean));
    return { uri, name, location: [...locationNames].join(' › ') };
  }

  /** Providers can report success after a short write, or leave the end of longer content behind. */
  async function verifyContent(uri: string, bytes: Uint8Array): Promise<void> {
    const writtenBytes = await documents.readDocument(uri, bytes.length + 1).catch(throwFileError);
    if (!areBytesEqual(writtenBytes, bytes)) {
      throw new FileError('incompleteWrite', `${uri} does not hold the ${bytes.length} bytes that were written`);
    }
  }

  return {
    ...createRecentFileStore(keyValues, (file) => documents.releaseDocument(file.uri)),
    async pickFile() {
      const uri = await documents.pickDocument().catch(throwFileError);
      return uri === null ? null : createReference(uri);
    },
    async createFile({ suggestedName, bytes }) {
      const uri = await documents.createDocument(suggestedName, bytes).catch(throwFileError);
      if (uri === null) return null;
      await verifyContent(uri, bytes);
      return createReference(uri);
    },
    readFile: (file) => documents.readDocument(file.uri, MAX_READ_BYTE_COUNT).catch(throwFileError),
    async writeFile(file, bytes) {
      await documents.writeDocument(file.uri, bytes).catch(throwFileError);
      await verifyContent(file.uri, bytes);
    },
    async getFileMetadata(file) {
      const { modifiedAtMs, sizeBytes, isWritable } = await documents
        .getDocumentMetadata(file.uri)
        .catch(throwFileError);
      return { modifiedAtMs: modifiedAtMs ?? null, sizeBytes: sizeBytes ?? null, isWritable };
    },
    subscribeToIncomingFiles(listener) {
      async function deliverIncomingFile(): Promise<void> {
        // A file that cannot be accessed is still delivered, so that opening it tells the user what is wrong.
        const uri = await documents.consumeIncomingDocument().catch(() => INACCESSIBLE_URI);
        if (uri !== null) listener(await createReference(uri).catch(() => ({ uri, name: '', location: '' })));
      }

      const subscription = documents.addListener('onIncomingDocument', () => void deliverIncomingFile());
      void deliverIncomingFile();
      return () => subscription.remove();
    },
  };
}
