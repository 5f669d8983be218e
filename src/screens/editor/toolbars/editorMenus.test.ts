import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { CANVAS_MODEL_XML } from '../../../../test/fixtures/canvasModel';
import { findShapeBounds, getOpenDiagram, openModelText, selectElements } from '../../../../test/support/editorState';
import { setSelection } from '../../../store/documentStore';
import { createActionsMenu } from './editorMenus';

const services = createFakeServices();

beforeEach(() => openModelText(CANVAS_MODEL_XML));

it('adds an element where the menu of the diagram was opened', () => {
  const items = createActionsMenu(services, { x: 600, y: 500 }).sections.flat();

  items.find(({ label }) => label === 'Add decision')?.onSelect();

  expect(findShapeBounds('New decision')).toEqual({ x: 520, y: 460, width: 160, height: 80 });
});

it.each([
  ['Risk', 'Open logic'],
  ['Offer', 'Add logic'],
])('starts the menu of %s with %s', (name, expectedLabel) => {
  selectElements(name);

  expect(createActionsMenu(services).sections.flat()[0]?.label).toBe(expectedLabel);
});

it('titles the menu of a connection with its kind', () => {
  setSelection(getOpenDiagram().edges.map(({ key }) => key));

  expect(createActionsMenu(services).title).toBe('Information requirement');
});
