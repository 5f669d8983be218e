import { areBytesEqual, type FileReference, type FileService, type Services } from '@terrace/services';
import { useDocumentStore } from '../store/documentStore';
import { useFileStore } from '../store/fileStore';
import { computeChecksum } from './checksum';
import { renewRecoveryCopy } from './documentRecovery';

/** Resolves to what `file` holds after the attempt, and rejects when that cannot be read. */
async function rollBackFile(files: FileService, file: FileReference, previousBytes: Uint8Array): Promise<Uint8Array> {
  if (areBytesEqual(await files.readFile(file), previousBytes)) {
    return previousBytes;
  }
  return files.writeFile(file, previousBytes).then(
    () => previousBytes,
    () => files.readFile(file),
  );
}

/**
 * Writes `bytes` to the open document's file. Android truncates a file before it writes, so after a failure
 * `previousBytes` are written back, and the error is rethrown.
 */
export async function replaceFileContent(
  services: Services,
  file: FileReference,
  bytes: Uint8Array,
  previousBytes: Uint8Array,
): Promise<void> {
  const { savedDocument } = useDocumentStore.getState();
  // Until the write is verified or rolled back, the file may hold no revision at all.
  useDocumentStore.setState({ savedDocument: null });
  await renewRecoveryCopy(services);
  try {
    await services.files.writeFile(file, bytes);
  } catch (error) {
    const remainingBytes = await rollBackFile(services.files, file, previousBytes).catch(() => null);
    if (remainingBytes !== null && areBytesEqual(remainingBytes, previousBytes)) {
      useDocumentStore.setState({ savedDocument });
    } else if (remainingBytes !== null) {
      // The next save must not take this content for a change made elsewhere.
      useFileStore.setState({ fileChecksum: computeChecksum(remainingBytes), isFileDamaged: true });
    }
    await renewRecoveryCopy(services);
    throw error;
  }
}
