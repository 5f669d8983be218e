import { setWaypoints } from '@terrace/dmn';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeKeyboard } from '../../../test/fakes/fakeKeyboard';
import { LENDING_MODEL_XML, SERVICE_MODEL_XML } from '../../../test/fixtures/editorModels';
import {
  findShapeBounds,
  getElementKey,
  getOpenDiagram,
  openModelText,
  selectElements,
} from '../../../test/support/editorState';
import { setSelection } from '../../store/documentStore';
import { applyEdit } from '../../store/history';
import { isCommandEnabled, runCommand, type Command } from '../command';
import { ARRANGE_COMMANDS, straightenCommand } from './arrangeCommands';

const services = createFakeServices();

function getCommand(name: string): Command {
  const command = ARRANGE_COMMANDS.find(({ id }) => id === `arrange.${name}`);
  if (command === undefined) {
    throw new Error(`No command has the name ${name}`);
  }
  return command;
}

beforeEach(() => openModelText(LENDING_MODEL_XML));

it.each([
  ['left', { x: 80, y: 120 }],
  ['center', { x: 200, y: 120 }],
  ['right', { x: 320, y: 120 }],
  ['top', { x: 320, y: 120 }],
  ['middle', { x: 320, y: 260 }],
  ['bottom', { x: 320, y: 400 }],
])('aligns the selection: %s', async (alignment, expectedPosition) => {
  selectElements('Offer', 'Fee');

  await runCommand(getCommand(`align.${alignment}`), services);

  expect(findShapeBounds('Fee')).toMatchObject(expectedPosition);
});

it('leaves equal vertical gaps between three shapes', async () => {
  selectElements('Age', 'Risk', 'Offer');

  await runCommand(getCommand('distribute.vertical'), services);

  expect(findShapeBounds('Risk')?.y).toBe(190);
});

it.each([
  ['align.left', ['Age']],
  ['distribute.horizontal', ['Age', 'Risk']],
])('disables %s for %j', (name, elementNames) => {
  selectElements(...elementNames);

  expect(isCommandEnabled(getCommand(name))).toBe(false);
});

it.each([
  [false, 330],
  [true, 321],
])('moves right with hasShift %s to x = %d', async (hasShift, expectedX) => {
  const keyboard = { ...createFakeKeyboard(), getModifiers: () => ({ hasPrimary: false, hasAlt: false, hasShift }) };
  selectElements('Fee');

  await runCommand(getCommand('move.right'), { ...services, keyboard });

  expect(findShapeBounds('Fee')?.x).toBe(expectedX);
});

it('removes the bends of the selected edge', async () => {
  const { key: edgeKey, waypoints } = getOpenDiagram().edges[0];
  const bentWaypoints = [waypoints[0], { x: 260, y: 90 }, waypoints[1]];
  applyEdit('editor.commands.straighten', (document) =>
    setWaypoints(document, { diagramIndex: 0, edgeKey, waypoints: bentWaypoints }),
  );
  setSelection([edgeKey]);

  await runCommand(straightenCommand, services);

  expect(getOpenDiagram().edges[0].waypoints).toHaveLength(2);
});

it('offers Expand instead of Collapse once a service is collapsed', async () => {
  openModelText(SERVICE_MODEL_XML);
  selectElements('Pricing');

  await runCommand(getCommand('collapseService'), services);

  expect(getOpenDiagram().shapesByKey.get(getElementKey('Pricing'))?.isCollapsed).toBe(true);
  expect(isCommandEnabled(getCommand('collapseService'))).toBe(false);
  expect(isCommandEnabled(getCommand('expandService'))).toBe(true);
});
