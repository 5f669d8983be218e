import { moveShapes } from '@terrace/dmn';
import { getItem } from '@terrace/layout';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { CANVAS_MODEL_XML } from '../../../test/fixtures/canvasModel';
import { getElementKey, listSelectedNames, openModelText, selectElements } from '../../../test/support/editorState';
import { useCanvasStore } from '../../screens/editor/canvas/canvasStore';
import { useDocumentStore } from '../../store/documentStore';
import { applyEdit } from '../../store/history';
import { useOverlayStore } from '../../store/overlayStore';
import { isCommandEnabled, runCommand } from '../command';
import { CONTAINER_COMMANDS } from './containerCommands';

it.each([
  ['New group', getItem(CONTAINER_COMMANDS, 0)],
  ['New service', getItem(CONTAINER_COMMANDS, 1)],
])('adds %s as one undo step, selects it and starts naming it', (name, command) => {
  openModelText(CANVAS_MODEL_XML);
  selectElements('Risk', 'Offer');

  runCommand(command, createFakeServices());

  expect(listSelectedNames()).toEqual([name]);
  expect(useCanvasStore.getState().renamingKey).toBe(getElementKey(name));
  expect(useDocumentStore.getState().undoStack).toHaveLength(1);
});

it.each([
  [['Score'], [false, false]],
  [['Risk'], [false, true]],
  [
    ['Score', 'Income'],
    [true, false],
  ],
])('with %j selected, enables the group and the service as %j', (names, expectedStates) => {
  openModelText(CANVAS_MODEL_XML);
  selectElements(...names);

  expect(CONTAINER_COMMANDS.map(isCommandEnabled)).toEqual(expectedStates);
});

it.each([
  [0, undefined],
  [250, 'Auto layout'],
])('with Income moved down by %d, offers %s after a service is made', (offsetY, expectedLabel) => {
  openModelText(CANVAS_MODEL_XML);
  const move = { diagramIndex: 0, shapeKeys: [getElementKey('Income')], delta: { x: 0, y: offsetY } };
  applyEdit('canvas.edits.move', (document) => moveShapes(document, move));
  selectElements('Risk', 'Offer');

  runCommand(getItem(CONTAINER_COMMANDS, 1), createFakeServices());

  expect(useOverlayStore.getState().snackbar?.action?.label).toBe(expectedLabel);
});
