import { createDocument, parseDocumentText, type DmnDocument } from '@terrace/dmn';
import { FileError, type FileReference, type Services } from '@terrace/services';
import { i18n } from '../i18n';
import { navigateTo, navigationRef } from '../navigation/navigation';
import { openDocument, useDocumentStore } from '../store/documentStore';
import { unlistRecoveryCopy, useFileStore } from '../store/fileStore';
import { hideMenu } from '../store/overlayStore';
import { resolveUnsavedChanges } from './closeDocument';
import { createExampleModelXml } from './exampleModel';
import {
  askAboutUnavailableFile,
  askToDiscardRecoveryCopy,
  askToRestoreRecoveryCopy,
  createDialogLabels,
  showOpenError,
} from './fileDialogs';
import { loadDocument, readModelFile } from './loadDocument';
import { queueFileOperation } from './queueFileOperation';
import { addRecentFile, removeRecentFile } from './recentFiles';
import { listRecoveryCopies, readRecoveredModel, type RecoveryCopy } from './recoveryCopies';
import { waitForPaint } from './waitForPaint';

interface DocumentOrigin {
  readonly file: FileReference | null;
  readonly fileChecksum: string | null;
  /** Set for a restored recovery copy. */
  readonly recoveryName: string | null;
}

function showDocument(document: DmnDocument, { file, fileChecksum, recoveryName }: DocumentOrigin): void {
  const isEditorOnStack = useDocumentStore.getState().document !== null;
  hideMenu();
  openDocument({ document, file, isDirty: recoveryName !== null });
  useFileStore.setState({ fileChecksum, recoveryName, recoveryBaseline: document, isFileDamaged: false });
  // After a render error there is no navigator. The next one starts at the editor.
  if (navigationRef.isReady()) {
    if (!isEditorOnStack) {
      navigateTo('Start');
    }
    navigateTo('Editor');
  }
}

/** Loads first and asks second, so that a file that cannot be read leaves the open document as it is. */
async function replaceWithFile(services: Services, file: FileReference): Promise<boolean> {
  const { document, checksum } = await loadDocument(readModelFile(services.files, file));
  const previousSavedDocument = useDocumentStore.getState().savedDocument;
  if (!(await resolveUnsavedChanges(services))) {
    return false;
  }
  const { savedDocument, file: savedFile } = useDocumentStore.getState();
  if (savedDocument !== previousSavedDocument && savedFile?.uri === file.uri) {
    // The prompt has just saved over what was loaded.
    return replaceWithFile(services, file);
  }
  showDocument(document, { file, fileChecksum: checksum, recoveryName: null });
  // Drawing the thumbnail must not delay the diagram.
  void waitForPaint().then(() => addRecentFile(services, document, file));
  return true;
}

/** The copy stays on the device, as the restored document's own, until that is saved or discarded. */
async function replaceWithRecoveryCopy(
  services: Services,
  { name, file, fileChecksum }: RecoveryCopy,
): Promise<boolean> {
  const { document } = await loadDocument(readRecoveredModel(services.privateFiles, name));
  const canClose = await resolveUnsavedChanges(services);
  if (canClose) {
    showDocument(document, { file, fileChecksum, recoveryName: name });
    unlistRecoveryCopy(name);
  }
  return canClose;
}

/** Offers the changes that an earlier run left for `file`: "Open with" never shows the Start screen, which lists them. */
async function replaceWithFileOrCopy(services: Services, file: FileReference): Promise<boolean> {
  // The file that launches the app can arrive before the copies have been listed.
  const copies = useFileStore.getState().recoveryCopies ?? (await listRecoveryCopies(services.privateFiles));
  const { recoveryName } = useFileStore.getState();
  const copy = copies.find((candidate) => candidate.file?.uri === file.uri && candidate.name !== recoveryName);
  if (copy === undefined) {
    return replaceWithFile(services, file);
  }
  const choice = await askToRestoreRecoveryCopy(copy.modelName);
  if (choice === 'restore') {
    return replaceWithRecoveryCopy(services, copy);
  }
  return choice === 'openFile' && replaceWithFile(services, file);
}

async function replaceWithPickedFile(services: Services): Promise<boolean> {
  const file = await services.files.pickFile(createDialogLabels('files.open'));
  return file !== null && replaceWithFileOrCopy(services, file);
}

async function recoverRecentFile(services: Services, file: FileReference, error: FileError): Promise<boolean> {
  const choice = await askAboutUnavailableFile(error);
  const isLocated = choice === 'locate' && (await replaceWithPickedFile(services));
  // A file that only lost its permission is located under the same URI.
  if (choice === 'remove' || (isLocated && useDocumentStore.getState().file?.uri !== file.uri)) {
    await removeRecentFile(services, file);
  }
  return isLocated;
}

/** Resolves to true when `operation` has opened a document, and to false after a cancellation or a shown error. */
function queueOpening(key: string, operation: () => Promise<boolean>): Promise<boolean> {
  return queueFileOperation(key, () => operation().catch((error: unknown) => showOpenError(error).then(() => false)));
}

function openUnsavedModel(services: Services, document: DmnDocument): Promise<boolean> {
  return queueOpening('open', async () => {
    const canClose = await resolveUnsavedChanges(services);
    if (canClose) {
      showDocument(document, { file: null, fileChecksum: null, recoveryName: null });
    }
    return canClose;
  });
}

export function openNewModel(services: Services): Promise<boolean> {
  return openUnsavedModel(services, createDocument({ name: i18n.t('files.untitled') }));
}

export function openExampleModel(services: Services): Promise<boolean> {
  return openUnsavedModel(services, parseDocumentText(createExampleModelXml(i18n.t)));
}

export function openPickedFile(services: Services): Promise<boolean> {
  return queueOpening('open', () => replaceWithPickedFile(services));
}

export function openIncomingFile(services: Services, file: FileReference): Promise<boolean> {
  return queueOpening(file.uri, () => replaceWithFileOrCopy(services, file));
}

export function openRecentFile(services: Services, file: FileReference): Promise<boolean> {
  return queueOpening('open', () =>
    replaceWithFileOrCopy(services, file).catch((error: unknown) =>
      error instanceof FileError ? recoverRecentFile(services, file, error) : Promise.reject(error),
    ),
  );
}

export function restoreRecoveryCopy(services: Services, copy: RecoveryCopy): Promise<boolean> {
  return queueOpening('open', () => replaceWithRecoveryCopy(services, copy));
}

/** Shares the key of `restoreRecoveryCopy`, so that it cannot delete a copy that is being restored. */
export function discardListedCopy(services: Services, { name, modelName }: RecoveryCopy): Promise<boolean> {
  return queueFileOperation('open', async () => {
    const isConfirmed = (await askToDiscardRecoveryCopy(modelName)) === 'discard';
    if (isConfirmed) {
      await services.privateFiles.deleteFile(name);
      unlistRecoveryCopy(name);
    }
    return isConfirmed;
  });
}
