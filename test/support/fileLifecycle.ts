import { getModelProperties, listElements, renameElement, type DmnDocument } from '@terrace/dmn';
import { openPickedFile, restoreRecoveryCopy } from '../../src/files/openDocuments';
import { listRecoveryCopies } from '../../src/files/recoveryCopies';
import { resetStores } from '../../src/store/createStore';
import { selectIsDirty, setPendingInput, useDocumentStore } from '../../src/store/documentStore';
import { applyEdit } from '../../src/store/history';
import { useOverlayStore, type DialogRequest } from '../../src/store/overlayStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

export function createModelText(decisionName = 'Risk', modelName = 'Loan'): string {
  return `<definitions xmlns="https://www.omg.org/spec/DMN/20191111/MODEL/" name="${modelName}" namespace="urn:test">
  <decision id="risk" name="${decisionName}"/>
</definitions>`;
}

/** Opens `createModelText()` as the file `loan.dmn`, without mounting the interface. */
export async function openLoanFile(services = createFakeServices()): Promise<FakeServices> {
  services.files.queuePick(services.files.putFile('loan.dmn', createModelText()));
  await openPickedFile(services);
  return services;
}

export function setDecisionName(document: DmnDocument, name: string): DmnDocument {
  return renameElement(document, { elementKey: listElements(document)[0].key, name });
}

export function renameDecision(name: string): void {
  applyEdit('canvas.edits.rename', (document) => setDecisionName(document, name));
}

/** Makes `name` the pending input, as a keystroke in a field does. */
export function typeDecisionName(name: string): void {
  setPendingInput({
    labelKey: 'canvas.edits.rename',
    applyInput: (document) => setDecisionName(document, name),
    commitInput: () => renameDecision(name),
  });
}

export function getOpenState() {
  const state = useDocumentStore.getState();
  return {
    modelName: state.document && getModelProperties(state.document).name,
    decisionName: state.document && listElements(state.document)[0]?.name,
    fileName: state.file?.name,
    isDirty: selectIsDirty(state),
  };
}

/** Waits for the next dialog, answers it with `choice` and returns it. */
export async function answerDialog(choice: string | null): Promise<DialogRequest> {
  while (useOverlayStore.getState().dialogs.length === 0) {
    await new Promise((resolve) => {
      const unsubscribe = useOverlayStore.subscribe(() => resolve(unsubscribe()));
    });
  }
  const [dialog] = useOverlayStore.getState().dialogs;
  dialog.resolveChoice(choice);
  return dialog;
}

/** Forgets everything that is in memory, and restores the newest recovery copy if there is one. */
export async function restartAndRestore(services: FakeServices): Promise<boolean> {
  resetStores();
  const [copy] = await listRecoveryCopies(services.privateFiles);
  return copy !== undefined && restoreRecoveryCopy(services, copy);
}
