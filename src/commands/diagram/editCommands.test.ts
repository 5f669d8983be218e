import { listConnections } from '@terrace/dmn';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  LENDING_MODEL_XML,
  READ_ONLY_MODEL_XML,
  SERVICE_MODEL_XML,
  TWO_DIAGRAMS_MODEL_XML,
} from '../../../test/fixtures/editorModels';
import {
  findShapeBounds,
  getOpenDiagram,
  getOpenDocument,
  listElementNames,
  listSelectedNames,
  openModelText,
  selectElements,
} from '../../../test/support/editorState';
import { setDiagramIndex, setSelection } from '../../store/documentStore';
import { useOverlayStore } from '../../store/overlayStore';
import { isCommandEnabled, runCommand } from '../command';
import {
  addToDiagramCommand,
  deleteCommand,
  duplicateCommand,
  openLogicCommand,
  removeFromDiagramCommand,
  renameCommand,
} from './editCommands';

const services = createFakeServices();

beforeEach(() => openModelText(LENDING_MODEL_XML));

describe('Delete', () => {
  it.each([
    [['Fee'], 'Deleted “Fee”'],
    [['Fee', 'Age'], 'Deleted 2 items'],
  ])('reports the deletion of %j', async (names, expectedMessage) => {
    selectElements(...names);

    await runCommand(deleteCommand, services);

    expect(useOverlayStore.getState().snackbar?.message).toBe(expectedMessage);
  });

  it('restores the element and its selection from the snackbar', async () => {
    selectElements('Risk');
    await runCommand(deleteCommand, services);
    expect(listElementNames()).toEqual(['Age', 'Offer', 'Fee', 'Policy']);

    useOverlayStore.getState().snackbar?.action?.onPress();

    expect(listSelectedNames()).toEqual(['Risk']);
  });

  it('deletes a selected connection and keeps its ends', async () => {
    setSelection([getOpenDiagram().edges[0].key]);

    await runCommand(deleteCommand, services);

    expect(listConnections(getOpenDocument())).toHaveLength(1);
    expect(listElementNames()).toHaveLength(5);
  });
});

it('selects the copy after Duplicate', async () => {
  selectElements('Fee');

  await runCommand(duplicateCommand, services);

  expect(listSelectedNames()).toEqual(['Fee 2']);
});

it('keeps an element on the other diagram after Remove from this diagram', async () => {
  openModelText(TWO_DIAGRAMS_MODEL_XML);
  selectElements('Risk');

  await runCommand(removeFromDiagramCommand, services);

  expect(findShapeBounds('Risk')).toBeUndefined();
  setDiagramIndex(1);
  expect(findShapeBounds('Risk')).toEqual({ x: 0, y: 0, width: 160, height: 80 });
});

it('gives a selected element that has no shape one with Add to this diagram', async () => {
  selectElements('Policy');

  await runCommand(addToDiagramCommand, services);

  expect(getOpenDiagram().shapes).toHaveLength(5);
  expect(isCommandEnabled(addToDiagramCommand)).toBe(false);
});

it.each([renameCommand, duplicateCommand, openLogicCommand])('disables $id for an imported element', (command) => {
  openModelText(SERVICE_MODEL_XML);
  selectElements('rating');

  expect(isCommandEnabled(command)).toBe(false);
});

it.each([renameCommand, duplicateCommand, deleteCommand])('disables $id in a read-only file', (command) => {
  openModelText(READ_ONLY_MODEL_XML);
  selectElements('Risk');

  expect(isCommandEnabled(command)).toBe(false);
});
