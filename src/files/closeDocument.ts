import type { Services } from '@terrace/services';
import { commitPendingInput, useDocumentStore } from '../store/documentStore';
import { useFileStore } from '../store/fileStore';
import { discardRecoveryCopy } from './documentRecovery';
import { getDocumentTitle } from './documentTitle';
import { askAboutUnsavedChanges } from './fileDialogs';
import { queueFileOperation } from './queueFileOperation';
import { saveDocument } from './saveDocument';

/** As `confirmCloseDocument`, for use inside a queued file operation. */
export async function resolveUnsavedChanges(services: Services): Promise<boolean> {
  commitPendingInput();
  const { document, savedDocument, file } = useDocumentStore.getState();
  if (document !== null && document !== savedDocument) {
    const choice = await askAboutUnsavedChanges(
      getDocumentTitle(document, file),
      useFileStore.getState().isFileDamaged,
    );
    if (choice === 'save') {
      // An edit that was made during the save is asked about again.
      return (await saveDocument(services)) && resolveUnsavedChanges(services);
    }
    if (choice !== 'discard') {
      return false;
    }
  }
  await Promise.allSettled([discardRecoveryCopy(services)]);
  return true;
}

/**
 * Waits for a running save, and asks Save / Don't save / Cancel if there are unsaved changes. When it resolves to
 * true the recovery copy is gone, and the caller must close the document or quit.
 */
export function confirmCloseDocument(services: Services): Promise<boolean> {
  return queueFileOperation('close', () => resolveUnsavedChanges(services));
}
