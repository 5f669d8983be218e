import { FileError } from '@terrace/services';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import {
  answerDialog,
  createModelText,
  getOpenState,
  openLoanFile,
  renameDecision,
  restartAndRestore,
  typeDecisionName,
} from '../../test/support/fileLifecycle';
import { runCommand } from '../commands/command';
import { saveCommand } from '../commands/fileCommands';
import { undoEdit } from '../store/history';
import { confirmCloseDocument } from './closeDocument';
import { openNewModel } from './openDocuments';
import { saveDocument, saveDocumentAs, saveDocumentCopy } from './saveDocument';

async function openEditedFile() {
  const services = await openLoanFile();
  renameDecision('Edited');
  return services;
}

describe('Save', () => {
  it('writes the edit to the open file', async () => {
    const services = await openEditedFile();

    await saveDocument(services);

    expect(services.files.getText('loan.dmn')).toBe(createModelText('Edited'));
    expect(getOpenState().isDirty).toBe(false);
  });

  it('writes text that is still being typed', async () => {
    const services = await openLoanFile();
    typeDecisionName('Typed');

    await saveDocument(services);

    expect(services.files.getText('loan.dmn')).toBe(createModelText('Typed'));
  });

  it('does not touch a file that already holds the document', async () => {
    const services = await openLoanFile();
    const writeFile = jest.spyOn(services.files, 'writeFile');

    expect(await saveDocument(services)).toBe(true);
    expect(writeFile).not.toHaveBeenCalled();
  });

  it('does not mistake its own previous save for a change made elsewhere', async () => {
    const services = await openEditedFile();
    await saveDocument(services);
    undoEdit();

    await saveDocument(services);

    expect(services.files.getText('loan.dmn')).toBe(createModelText('Risk'));
  });

  it('leaves an edit made during the write dirty', async () => {
    const services = await openEditedFile();
    jest.spyOn(services.files, 'writeFile').mockImplementation(async () => renameDecision('Later'));

    await saveDocument(services);

    expect(getOpenState()).toMatchObject({ decisionName: 'Later', isDirty: true });
  });

  it('succeeds when neither the recovery copy nor the recents can be written', async () => {
    const services = await openEditedFile();
    jest.spyOn(services.privateFiles, 'writeFile').mockRejectedValue(new Error('Disk full'));
    jest.spyOn(services.keyValues, 'setItem').mockRejectedValue(new Error('Disk full'));

    expect(await saveDocument(services)).toBe(true);
  });

  it('asks once for the location of a new model after a double tap', async () => {
    const services = createFakeServices();
    await openNewModel(services);
    services.files.queueCreate(null);

    await Promise.all([runCommand(saveCommand, services), runCommand(saveCommand, services)]);

    expect(services.files.createRequests.map((request) => request.suggestedName)).toEqual(['Untitled model.dmn']);
  });
});

describe('a refused write', () => {
  it.each([
    ['permissionDenied', 'This location does not allow changes.'],
    ['diskFull', 'There is not enough space.'],
    ['incompleteWrite', 'The file was not written completely.'],
  ] as const)('explains %s and keeps the changes', async (code, cause) => {
    const services = await openEditedFile();
    services.files.refuseWrites(code);

    const [isSaved, dialog] = await Promise.all([saveDocument(services), answerDialog('cancel')]);

    expect(dialog.message).toContain(cause);
    expect(isSaved).toBe(false);
    expect(getOpenState()).toMatchObject({ decisionName: 'Edited', isDirty: true });
  });

  it('is clean after undoing to the opened state, which the file still holds', async () => {
    const services = await openEditedFile();
    services.files.refuseWrites('permissionDenied');
    await Promise.all([saveDocument(services), answerDialog('cancel')]);

    undoEdit();

    expect(getOpenState().isDirty).toBe(false);
  });

  it('continues in a copy of a read-only attachment', async () => {
    const services = await openEditedFile();
    services.files.putFile('loan.dmn', createModelText(), { isWritable: false });

    await Promise.all([saveDocument(services), answerDialog('saveCopy')]);

    expect(services.files.getText('loan copy.dmn')).toBe(createModelText('Edited'));
    expect(getOpenState()).toMatchObject({ fileName: 'loan copy.dmn', isDirty: false });
  });

  it('offers a copy when the file has vanished', async () => {
    const services = await openEditedFile();
    services.files.deleteFile('loan.dmn');

    await Promise.all([saveDocument(services), answerDialog('saveCopy')]);

    expect(services.files.listFileNames()).toEqual(['loan copy.dmn']);
  });
});

describe('a write that truncates the file and then fails', () => {
  /** The save's own write is the first of `failureCount`, and its rollback the second. */
  async function failSave(failureCount: number) {
    const services = await openEditedFile();
    const writeFile = jest.spyOn(services.files, 'writeFile');
    for (let index = 0; index < failureCount; index++) {
      writeFile.mockImplementationOnce(async (file, bytes) => {
        services.files.putFile(file.name, bytes.slice(0, 20));
        throw new FileError('diskFull', 'No space left');
      });
    }
    await Promise.all([saveDocument(services), answerDialog('cancel')]);
    return services;
  }

  it('puts the previous content back', async () => {
    const services = await failSave(1);

    expect(services.files.getText('loan.dmn')).toBe(createModelText('Risk'));
    expect(getOpenState()).toMatchObject({ decisionName: 'Edited', isDirty: true });
  });

  it('stays dirty after undoing to the opened state when the rollback fails too', async () => {
    await failSave(2);

    undoEdit();

    expect(getOpenState().isDirty).toBe(true);
  });

  it('warns that "Don\'t save" loses the whole model when the rollback fails too', async () => {
    const services = await failSave(2);

    const [, dialog] = await Promise.all([confirmCloseDocument(services), answerDialog('cancel')]);

    expect(dialog.message).toContain('the whole model is lost');
  });

  it('is not taken for a change made elsewhere, after a restart too', async () => {
    const services = await failSave(2);
    await restartAndRestore(services);

    await saveDocument(services);

    expect(services.files.getText('loan.dmn')).toBe(createModelText('Edited'));
  });
});

describe('a file that changed elsewhere', () => {
  it.each([
    ['replace', 'Edited', ['loan.dmn']],
    ['saveCopy', 'Rink', ['loan.dmn', 'loan copy.dmn']],
    ['cancel', 'Rink', ['loan.dmn']],
  ])('after %s holds the decision %s', async (choice, decisionName, fileNames) => {
    const services = await openEditedFile();
    services.files.putFile('loan.dmn', createModelText('Rink'));

    await Promise.all([saveDocument(services), answerDialog(choice)]);

    expect(services.files.getText('loan.dmn')).toBe(createModelText(decisionName));
    expect(services.files.listFileNames()).toEqual(fileNames);
  });

  it('is saved without a question when only its modification time changed', async () => {
    const services = await openEditedFile();
    services.files.putFile('loan.dmn', createModelText());

    expect(await saveDocument(services)).toBe(true);
  });
});

describe('Save as and Save a copy', () => {
  it('Save as moves the document to the new file', async () => {
    const services = await openEditedFile();
    services.files.queueCreate('other.dmn');

    await saveDocumentAs(services);

    expect(getOpenState()).toMatchObject({ fileName: 'other.dmn', isDirty: false });
    expect(services.files.getText('loan.dmn')).toBe(createModelText('Risk'));
  });

  it('Save a copy leaves the document dirty in its own file', async () => {
    const services = await openEditedFile();

    await saveDocumentCopy(services);

    expect(services.files.getText('loan copy.dmn')).toBe(createModelText('Edited'));
    expect(getOpenState()).toMatchObject({ fileName: 'loan.dmn', isDirty: true });
  });

  it('Save a copy over the open file counts as a save', async () => {
    const services = await openEditedFile();
    services.files.queueCreate('loan.dmn');

    await saveDocumentCopy(services);

    expect(getOpenState().isDirty).toBe(false);
  });
});

describe('closing', () => {
  it.each([
    ['save', true, 'Edited'],
    ['discard', true, 'Risk'],
    ['cancel', false, 'Risk'],
    [null, false, 'Risk'],
  ])('after the answer %s resolves to %s', async (choice, expectedCanClose, decisionName) => {
    const services = await openEditedFile();

    const [canClose] = await Promise.all([confirmCloseDocument(services), answerDialog(choice)]);

    expect(canClose).toBe(expectedCanClose);
    expect(services.files.getText('loan.dmn')).toBe(createModelText(decisionName));
  });

  it('is called off when the save fails', async () => {
    const services = await openEditedFile();
    services.files.refuseWrites('diskFull');
    const canClose = confirmCloseDocument(services);

    await answerDialog('save');
    await answerDialog('cancel');

    expect(await canClose).toBe(false);
  });

  it('waits for a running save instead of asking', async () => {
    const services = await openEditedFile();
    void runCommand(saveCommand, services);

    expect(await confirmCloseDocument(services)).toBe(true);
    expect(services.files.getText('loan.dmn')).toBe(createModelText('Edited'));
  });
});
