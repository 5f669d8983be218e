import { createDocument, parseDocumentText, type DmnDocument } from '@terrace/dmn';
import { READ_ONLY_MODEL_XML } from '../../test/fixtures/editorModels';
import {
  markDocumentSaved,
  openDocument,
  selectIsDirty,
  setPendingInput,
  setSelection,
  useDocumentStore,
} from './documentStore';
import { applyEdit, applyEditWithResult, offerUndo, redoEdit, undoEdit } from './history';
import { useOverlayStore } from './overlayStore';

const FILE = { uri: 'memory:///model.dmn', name: 'model.dmn', location: '' };
const original = createDocument({ name: 'Original' });
const firstEdit = createDocument({ name: 'First' });
const secondEdit = createDocument({ name: 'Second' });

const getState = useDocumentStore.getState;
const replaceDocument = (document: DmnDocument) => applyEdit('common.done', () => document);

beforeEach(() => openDocument({ document: original, file: FILE }));

it('restores the previous document on undo', () => {
  replaceDocument(firstEdit);
  undoEdit();
  expect(getState().document).toBe(original);
});

it('restores the undone document on redo', () => {
  replaceDocument(firstEdit);
  undoEdit();
  redoEdit();
  expect(getState().document).toBe(firstEdit);
});

it('restores the previous selection on undo', () => {
  setSelection([7]);
  applyEditWithResult('common.done', () => ({ document: firstEdit, selection: [] }));
  undoEdit();
  expect(getState().selection).toEqual([7]);
});

it('drops the redo steps on a new edit', () => {
  replaceDocument(firstEdit);
  undoEdit();
  replaceDocument(secondEdit);
  expect(getState().redoStack).toEqual([]);
});

it('adds no step for an edit that changes nothing', () => {
  replaceDocument(original);
  expect(getState().undoStack).toEqual([]);
});

it('is clean after undoing back to the saved document', () => {
  replaceDocument(firstEdit);
  undoEdit();
  expect(selectIsDirty(getState())).toBe(false);
});

it('stays dirty when an edit was made during the save', () => {
  replaceDocument(firstEdit);
  replaceDocument(secondEdit);
  markDocumentSaved(firstEdit, FILE);
  expect(selectIsDirty(getState())).toBe(true);
});

it('commits pending input as its own step before an edit', () => {
  setPendingInput({ commitInput: () => replaceDocument(firstEdit) });
  replaceDocument(secondEdit);
  undoEdit();
  expect(getState().document).toBe(firstEdit);
});

it('refuses an edit of a read-only document', () => {
  const document = parseDocumentText(READ_ONLY_MODEL_XML);
  openDocument({ document, file: FILE });
  replaceDocument(firstEdit);
  expect(getState().document).toBe(document);
});

it('undoes the edit when the undo offer is accepted', () => {
  replaceDocument(firstEdit);
  offerUndo('Deleted');
  useOverlayStore.getState().snackbar?.action?.onPress();
  expect(getState().document).toBe(original);
});

it('withdraws the undo offer on the next edit', () => {
  replaceDocument(firstEdit);
  offerUndo('Deleted');
  replaceDocument(secondEdit);
  expect(useOverlayStore.getState().snackbar).toBeNull();
});
