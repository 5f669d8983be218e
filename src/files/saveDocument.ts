import { serializeDocument, type DmnDocument } from '@terrace/dmn';
import { FileError, type FileReference, type Services } from '@terrace/services';
import { i18n } from '../i18n';
import { commitPendingInput, markDocumentSaved, useDocumentStore } from '../store/documentStore';
import { useFileStore } from '../store/fileStore';
import { showSnackbar } from '../store/overlayStore';
import { computeChecksum } from './checksum';
import { renewRecoveryCopy } from './documentRecovery';
import { createFileName, getBaseName, getDocumentTitle } from './documentTitle';
import { askAboutChangedFile, askAboutRefusedWrite, createDialogLabels } from './fileDialogs';
import { addRecentFile } from './recentFiles';
import { replaceFileContent } from './replaceFileContent';

/** The revision that a save writes. The user can go on editing meanwhile. */
interface Snapshot {
  readonly document: DmnDocument;
  readonly file: FileReference | null;
  readonly bytes: Uint8Array;
  readonly checksum: string;
}

function takeSnapshot(): Snapshot {
  commitPendingInput();
  const { document, file } = useDocumentStore.getState();
  if (document === null) {
    throw new Error('Cannot save: no document is open');
  }
  const bytes = serializeDocument(document);
  return { document, file, bytes, checksum: computeChecksum(bytes) };
}

async function completeSave(services: Services, snapshot: Snapshot, file: FileReference): Promise<void> {
  markDocumentSaved(snapshot.document, file);
  useFileStore.setState({ fileChecksum: snapshot.checksum, isFileDamaged: false });
  await renewRecoveryCopy(services);
  await addRecentFile(services, snapshot.document, file);
  showSnackbar({ message: i18n.t('files.saved', { name: file.name }) });
}

/** Asks for a location until the write succeeds, or until the user cancels, which resolves to null. */
async function writeNewFile(services: Services, snapshot: Snapshot, isCopy: boolean): Promise<FileReference | null> {
  const { document, file, bytes } = snapshot;
  const name = file === null ? getDocumentTitle(document, null) : getBaseName(file);
  const suggestedName = createFileName(isCopy ? i18n.t('files.copyName', { name }) : name, 'dmn');
  const labels = createDialogLabels(isCopy ? 'files.saveCopy' : 'files.saveAs');
  await renewRecoveryCopy(services);
  try {
    return await services.files.createFile({ suggestedName, bytes, labels });
  } catch (error) {
    if (!(error instanceof FileError)) {
      throw error;
    }
    return (await askAboutRefusedWrite(error)) === 'saveCopy' ? writeNewFile(services, snapshot, isCopy) : null;
  }
}

async function saveToNewFile(services: Services, snapshot: Snapshot, isCopy: boolean): Promise<boolean> {
  const file = await writeNewFile(services, snapshot, isCopy);
  if (file !== null) {
    await completeSave(services, snapshot, file);
  }
  return file !== null;
}

async function writeInPlace(
  services: Services,
  snapshot: Snapshot,
  file: FileReference,
): Promise<'saved' | 'saveCopy' | 'cancel' | null> {
  const currentBytes = await services.files.readFile(file);
  const currentChecksum = computeChecksum(currentBytes);
  if (currentChecksum === snapshot.checksum) {
    return 'saved';
  }
  if (!(await services.files.getFileMetadata(file)).isWritable) {
    throw new FileError('permissionDenied', `${file.uri} is not writable`);
  }
  if (currentChecksum !== useFileStore.getState().fileChecksum) {
    const choice = await askAboutChangedFile(file);
    if (choice !== 'replace') {
      return choice;
    }
  }
  await replaceFileContent(services, file, snapshot.bytes, currentBytes);
  return 'saved';
}

/**
 * Saves to the document's file, or to a new one if it has none. Where that file cannot or should not be replaced, a
 * copy is offered, which then becomes the document's file. Resolves to false when nothing was saved.
 */
export async function saveDocument(services: Services): Promise<boolean> {
  const snapshot = takeSnapshot();
  if (snapshot.file === null) {
    return saveToNewFile(services, snapshot, false);
  }
  const outcome = await writeInPlace(services, snapshot, snapshot.file).catch((error: unknown) =>
    error instanceof FileError ? askAboutRefusedWrite(error) : Promise.reject(error),
  );
  if (outcome === 'saved') {
    await completeSave(services, snapshot, snapshot.file);
    return true;
  }
  return outcome === 'saveCopy' && saveToNewFile(services, snapshot, true);
}

export function saveDocumentAs(services: Services): Promise<boolean> {
  return saveToNewFile(services, takeSnapshot(), false);
}

/** Writes a new file, and leaves the open document with its own file and its unsaved changes. */
export async function saveDocumentCopy(services: Services): Promise<boolean> {
  const snapshot = takeSnapshot();
  const copy = await writeNewFile(services, snapshot, true);
  if (copy === null) {
    return false;
  }
  if (copy.uri === snapshot.file?.uri) {
    await completeSave(services, snapshot, copy);
  } else {
    await addRecentFile(services, snapshot.document, copy);
    showSnackbar({ message: i18n.t('files.savedCopy', { name: copy.name }) });
  }
  return true;
}
