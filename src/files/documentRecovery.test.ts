import type { Unsubscribe } from '@terrace/services';
import { createFakeServices, type FakeServices } from '../../test/fakes/createFakeServices';
import { changeAppState } from '../../test/support/changeAppState';
import {
  answerDialog,
  createModelText,
  getOpenState,
  openLoanFile,
  renameDecision,
  restartAndRestore,
  typeDecisionName,
} from '../../test/support/fileLifecycle';
import { resetStores } from '../store/createStore';
import { commitPendingInput, setPendingInput } from '../store/documentStore';
import { undoEdit } from '../store/history';
import { setIsDragging } from '../store/interactionStore';
import { useOverlayStore } from '../store/overlayStore';
import { confirmCloseDocument } from './closeDocument';
import { openExampleModel, openIncomingFile } from './openDocuments';
import { listRecoveryCopies } from './recoveryCopies';
import { saveDocument } from './saveDocument';
import { scheduleRecoveryCopies } from './scheduleRecoveryCopies';

let services: FakeServices;
let unsubscribe: Unsubscribe;

async function editAndWait(decisionName: string): Promise<void> {
  renameDecision(decisionName);
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  unsubscribe = scheduleRecoveryCopies(services);
  await openLoanFile(services);
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

describe('after the app is ended', () => {
  it('restores the last edit as a dirty document of the same file', async () => {
    await editAndWait('First');
    await editAndWait('Ризик 決定');

    await restartAndRestore(services);

    expect(getOpenState()).toMatchObject({ decisionName: 'Ризик 決定', fileName: 'loan.dmn', isDirty: true });
  });

  it('restores a model that was never saved', async () => {
    await openExampleModel(services);
    await editAndWait('Score');

    await restartAndRestore(services);

    expect(getOpenState()).toMatchObject({ modelName: 'Loan approval', decisionName: 'Score', fileName: undefined });
  });

  it('restores text that was being typed when the app left the foreground', async () => {
    typeDecisionName('Typed');
    changeAppState('background');
    await jest.advanceTimersByTimeAsync(0);

    await restartAndRestore(services);

    expect(getOpenState().decisionName).toBe('Typed');
  });

  it('restores text that was being typed up to a pause', async () => {
    typeDecisionName('Typed');
    await jest.advanceTimersByTimeAsync(2000);

    await restartAndRestore(services);

    expect(getOpenState().decisionName).toBe('Typed');
  });

  it('restores text that was being typed when the app unmounted', async () => {
    typeDecisionName('Typed');
    unsubscribe();
    await jest.advanceTimersByTimeAsync(0);

    await restartAndRestore(services);

    expect(getOpenState().decisionName).toBe('Typed');
  });

  it('keeps a restored copy for a second crash', async () => {
    await editAndWait('Edited');
    await restartAndRestore(services);

    expect(await restartAndRestore(services)).toBe(true);
  });

  it('still notices that the file changed elsewhere', async () => {
    await editAndWait('Edited');
    services.files.putFile('loan.dmn', createModelText('Theirs'));
    await restartAndRestore(services);

    const [, dialog] = await Promise.all([saveDocument(services), answerDialog('cancel')]);

    expect(dialog.title).toBe('The file was changed elsewhere');
  });
});

describe('opening a file for which an earlier run left a recovery copy', () => {
  async function restartAndOpen(fileText: string, choice: string): Promise<void> {
    await editAndWait('Edited');
    resetStores();
    await Promise.all([openIncomingFile(services, services.files.putFile('loan.dmn', fileText)), answerDialog(choice)]);
  }

  it.each([
    ['restore', 'Edited'],
    ['openFile', 'Risk'],
    ['cancel', null],
  ])('after the answer %s shows the decision %s, and keeps the copy', async (choice, decisionName) => {
    await restartAndOpen(createModelText(), choice);

    expect(getOpenState().decisionName).toBe(decisionName);
    expect(services.privateFiles.contents.size).toBe(1);
  });

  it('offers the copy when an interrupted save has left the file empty', async () => {
    await restartAndOpen('', 'restore');

    expect(getOpenState()).toMatchObject({ decisionName: 'Edited', fileName: 'loan.dmn', isDirty: true });
  });
});

describe('when the app is ended during a save', () => {
  const EDITED_TEXT = createModelText('Edited');

  it.each([
    ['before the file is opened', createModelText()],
    ['after the file is truncated', ''],
    ['halfway through the write', EDITED_TEXT.slice(0, 50)],
    ['after the write', EDITED_TEXT],
  ])('restores the edit %s', async (_step, contentAtTermination) => {
    const restartedServices = createFakeServices();
    jest.spyOn(services.files, 'writeFile').mockImplementation(async () => {
      restartedServices.files.putFile('loan.dmn', contentAtTermination);
      services.privateFiles.contents.forEach((bytes, name) => restartedServices.privateFiles.contents.set(name, bytes));
    });
    renameDecision('Edited');
    await saveDocument(services);

    await restartAndRestore(restartedServices);

    expect(getOpenState()).toMatchObject({ decisionName: 'Edited', fileName: 'loan.dmn' });
  });

  it.each([
    ['writeFile', createModelText()],
    ['deleteFile', EDITED_TEXT],
  ] as const)("has a complete file during the recovery copy's %s", async (step, expectedText) => {
    const textsAtStep: string[] = [];
    jest.spyOn(services.privateFiles, step).mockImplementation(async () => {
      textsAtStep.push(services.files.getText('loan.dmn'));
    });
    renameDecision('Edited');

    await saveDocument(services);

    expect(textsAtStep).toEqual([expectedText]);
  });
});

describe('the recovery copy', () => {
  it('waits until dragging ends', async () => {
    renameDecision('Edited');
    setIsDragging(true);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(services.privateFiles.contents.size).toBe(0);

    setIsDragging(false);
    await jest.advanceTimersByTimeAsync(50);

    expect(services.privateFiles.contents.size).toBe(1);
  });

  it('waits for a pause in typing, across several fields', async () => {
    for (const name of ['First', 'Second']) {
      typeDecisionName(name);
      await jest.advanceTimersByTimeAsync(1900);
      commitPendingInput();
      await jest.advanceTimersByTimeAsync(900);
    }
    expect(services.privateFiles.contents.size).toBe(0);

    await jest.advanceTimersByTimeAsync(100);

    expect(services.privateFiles.contents.size).toBe(1);
  });

  it('is written between two fields once typing has postponed it for 5 s', async () => {
    for (const name of ['A', 'B', 'C', 'D', 'E', 'F']) {
      typeDecisionName(name);
      await jest.advanceTimersByTimeAsync(1000);
      commitPendingInput();
    }

    expect(services.privateFiles.contents.size).toBe(1);
  });

  it('leaves the typed text that it holds uncommitted', async () => {
    typeDecisionName('Typed');

    await jest.advanceTimersByTimeAsync(2000);

    expect(getOpenState().decisionName).toBe('Risk');
  });

  it('is deleted when the typed text that it holds is discarded', async () => {
    typeDecisionName('Typed');
    await jest.advanceTimersByTimeAsync(2000);

    setPendingInput(null);
    await jest.advanceTimersByTimeAsync(1000);

    expect(services.privateFiles.contents.size).toBe(0);
  });

  it('is written during a steady stream of edits', async () => {
    for (const name of ['A', 'B', 'C']) {
      renameDecision(name);
      await jest.advanceTimersByTimeAsync(400);
    }

    expect(services.privateFiles.contents.size).toBe(1);
  });

  it.each([
    ['save', 0],
    ['discard', 0],
    ['cancel', 1],
  ])('after the answer %s to the dirty prompt has %i files', async (choice, fileCount) => {
    await editAndWait('First');
    renameDecision('Second');

    await Promise.all([confirmCloseDocument(services), answerDialog(choice)]);
    await jest.advanceTimersByTimeAsync(1000);

    expect(services.privateFiles.contents.size).toBe(fileCount);
  });

  it('outlasts a refused write', async () => {
    renameDecision('Edited');
    services.files.refuseWrites('diskFull');
    await Promise.all([saveDocument(services), answerDialog('cancel')]);

    expect(await restartAndRestore(services)).toBe(true);
  });

  it('is deleted when every edit is undone', async () => {
    await editAndWait('Edited');

    undoEdit();
    await jest.advanceTimersByTimeAsync(1000);

    expect(services.privateFiles.contents.size).toBe(0);
  });

  it('tells the user when it cannot be written', async () => {
    jest.spyOn(services.privateFiles, 'writeFile').mockRejectedValue(new Error('Disk full'));

    await editAndWait('Edited');

    expect(useOverlayStore.getState().snackbar?.message).toContain('could not be backed up');
  });

  it.each(['', '{"version":1,"modelNa', '{"version":2}\n<definitions/>'])(
    'is listed beside the damaged copy %j',
    async (text) => {
      await editAndWait('Edited');
      services.privateFiles.contents.set('recovery-damaged', new TextEncoder().encode(text));

      const copies = await listRecoveryCopies(services.privateFiles);

      expect(copies.map((copy) => copy.modelName)).toEqual(['Loan']);
    },
  );
});
