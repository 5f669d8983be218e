import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import {
  answerDialog,
  createModelText,
  getOpenState,
  openLoanFile,
  renameDecision,
} from '../../test/support/fileLifecycle';
import { useDocumentStore } from '../store/documentStore';
import { useFileStore } from '../store/fileStore';
import { openExampleModel, openIncomingFile, openPickedFile, openRecentFile } from './openDocuments';

const BPMN_TEXT = '<definitions xmlns="http://www.omg.org/spec/BPMN/20100524/MODEL"/>';

it.each([
  ['an empty file', '', 'The file is empty.'],
  ['a truncated file', createModelText().slice(0, -8), 'It is not valid XML. The first fault is at line 3'],
  ['other XML', '<invoice/>', 'It is XML, but not DMN: it starts with “invoice”.'],
  ['a BPMN file', BPMN_TEXT, 'It is a BPMN process model, not a decision model.'],
  ['deep nesting', '<a>'.repeat(300) + '</a>'.repeat(300), 'nested more than 256 levels deep'],
  ['entities', '<!DOCTYPE a [<!ENTITY b "c">]><a/>', 'It declares XML entities'],
])('refuses %s with its cause and keeps the open document', async (_description, content, cause) => {
  const services = await openLoanFile();
  renameDecision('Edited');
  const previousState = useDocumentStore.getState();
  services.files.queuePick(services.files.putFile('bad.dmn', content));

  const [, dialog] = await Promise.all([openPickedFile(services), answerDialog('ok')]);

  expect(dialog.title).toBe('This file could not be read as a DMN model');
  expect(dialog.message).toContain(cause);
  expect(useDocumentStore.getState()).toBe(previousState);
});

it('refuses a file over 32 MB without reading it', async () => {
  const services = createFakeServices();
  const readFile = jest.spyOn(services.files, 'readFile');
  services.files.queuePick(services.files.putFile('video.dmn', new Uint8Array(32 * 1024 * 1024 + 1)));

  const [, dialog] = await Promise.all([openPickedFile(services), answerDialog('ok')]);

  expect(dialog.message).toBe('It is larger than 32 MB, the most that Terrace opens.');
  expect(readFile).not.toHaveBeenCalled();
});

it('shows the loading state for a frame before it parses a large file', async () => {
  const services = createFakeServices();
  const loadingStates: boolean[] = [];
  const requestFrame = jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation((callback) => {
    loadingStates.push(useFileStore.getState().isLoading);
    callback(0);
    return 0;
  });
  services.files.queuePick(services.files.putFile('large.dmn', createModelText() + ' '.repeat(100_000)));

  await openPickedFile(services);
  requestFrame.mockRestore();

  // Two frames before the parse, and two before the file is listed as recent.
  expect(loadingStates).toEqual([true, true, false, false]);
});

describe('an incoming file', () => {
  it.each([
    ['discard', 'Claims'],
    ['cancel', 'Loan'],
  ])('after the answer %s to the dirty prompt leaves %s open', async (choice, modelName) => {
    const services = await openLoanFile();
    renameDecision('Edited');
    const file = services.files.putFile('claims.dmn', createModelText('Triage', 'Claims'));

    await Promise.all([openIncomingFile(services, file), answerDialog(choice)]);

    expect(getOpenState().modelName).toBe(modelName);
  });

  it('shows what the dirty prompt has just saved to that same file', async () => {
    const services = await openLoanFile();
    const file = services.files.putFile('loan.dmn', createModelText());
    renameDecision('Edited');

    await Promise.all([openIncomingFile(services, file), answerDialog('save')]);

    expect(getOpenState()).toMatchObject({ decisionName: 'Edited', isDirty: false });
  });
});

describe('a recent file that has moved', () => {
  it.each([
    ['locate', ['moved.dmn']],
    ['remove', []],
    ['cancel', ['old.dmn']],
  ])('after %s leaves the recents %j', async (choice, expectedNames) => {
    const services = createFakeServices();
    const file = services.files.putFile('old.dmn', '');
    await services.files.addRecentFile({ file, modelName: 'Loan', modifiedAtMs: null, openedAtMs: 0, thumbnail: '' });
    services.files.deleteFile('old.dmn');
    services.files.queuePick(services.files.putFile('moved.dmn', createModelText()));

    await Promise.all([openRecentFile(services, file), answerDialog(choice)]);

    await waitFor(async () => {
      const recentFiles = await services.files.listRecentFiles();
      expect(recentFiles.map((recentFile) => recentFile.file.name)).toEqual(expectedNames);
    });
  });
});

describe('the example', () => {
  it('opens without a file', async () => {
    await openExampleModel(createFakeServices());

    expect(getOpenState()).toMatchObject({ modelName: 'Loan approval', fileName: undefined, isDirty: false });
  });
});
