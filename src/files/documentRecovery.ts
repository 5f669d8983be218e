import { serializeDocument } from '@terrace/dmn';
import type { Services } from '@terrace/services';
import pLimit from 'p-limit';
import { useDocumentStore } from '../store/documentStore';
import { useFileStore } from '../store/fileStore';
import { describeDocument } from './describeDocument';
import { createRecoveryName, writeRecoveryCopy } from './recoveryCopies';

/** Keeps writes and deletions in the order of their calls, so that a slow write cannot bring a deleted copy back. */
const enqueueChange = pLimit(1);

/** Deletes the open document's recovery copy. No new one is written until the next edit. */
export async function discardRecoveryCopy({ privateFiles }: Services): Promise<void> {
  const { recoveryName } = useFileStore.getState();
  useFileStore.setState({ recoveryName: null, recoveryBaseline: useDocumentStore.getState().document });
  if (recoveryName !== null) {
    await enqueueChange(() => privateFiles.deleteFile(recoveryName));
  }
}

/** Writes the open document, typed text included, to its recovery copy. Deletes the copy if nothing is unsaved. */
export async function updateRecoveryCopy(services: Services): Promise<void> {
  const { document: committedDocument, pendingInput, savedDocument, file } = useDocumentStore.getState();
  const { recoveryName, recoveryBaseline, fileChecksum } = useFileStore.getState();
  if (committedDocument === null) {
    return;
  }
  const document = pendingInput?.applyInput(committedDocument) ?? committedDocument;
  if (document === savedDocument) {
    return discardRecoveryCopy(services);
  }
  if (document === recoveryBaseline) {
    return;
  }
  const name = recoveryName ?? createRecoveryName();
  const copy = { ...describeDocument(document, file), name, file, fileChecksum, editedAtMs: Date.now() };
  useFileStore.setState({ recoveryName: name, recoveryBaseline: document });
  try {
    await enqueueChange(() => writeRecoveryCopy(services.privateFiles, copy, serializeDocument(document)));
  } catch (error) {
    useFileStore.setState((state) => (state.recoveryBaseline === document ? { recoveryBaseline: null } : state));
    throw error;
  }
}

/** As `updateRecoveryCopy`, but always rewrites, and never rejects: a full device must not block a save elsewhere. */
export async function renewRecoveryCopy(services: Services): Promise<void> {
  useFileStore.setState({ recoveryBaseline: null });
  await Promise.allSettled([updateRecoveryCopy(services)]);
}
