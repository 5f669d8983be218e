import { act, fireEvent, screen } from '@testing-library/react-native';
import type { KeyPress } from '@terrace/services';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeKeyboard, type FakeKeyboard } from '../../../test/fakes/fakeKeyboard';
import { DMN_1_1_MODEL_XML, LENDING_MODEL_XML, TWO_DIAGRAMS_MODEL_XML } from '../../../test/fixtures/editorModels';
import {
  getOpenDiagram,
  listElementNames,
  listSelectedNames,
  selectElements,
  setWindowSize,
} from '../../../test/support/editorState';
import { getOpenModelText, renderAppWithModel } from '../../../test/support/renderApp';
import { useRouteStore } from '../../navigation/navigation';
import { useCanvasStore } from './canvas/canvasStore';

// FlashList updates itself from timers, which would run outside act.
jest.useFakeTimers();

let keyboard: FakeKeyboard;

async function renderEditor(modelText: string, ...selectedNames: string[]): Promise<void> {
  setWindowSize(390, 844);
  keyboard = createFakeKeyboard();
  await renderAppWithModel(modelText, { ...createFakeServices(), keyboard });
  act(() => selectElements(...selectedNames));
}

/** Resolves to whether the app consumed the key. */
async function pressKey(key: string, options: Partial<KeyPress> = {}): Promise<boolean> {
  return act(async () => keyboard.pressKey({ key, ...options }));
}

it('adds the element of a tool on Enter, instead of opening the selection', async () => {
  await renderEditor(LENDING_MODEL_XML, 'Risk');

  await pressKey('k');
  await pressKey('Enter');

  expect(getOpenModelText().match(/<knowledgeSource /g)).toHaveLength(2);
  expect(useRouteStore.getState().routeName).toBe('Editor');
});

it('ignores the key of an element that the version lacks', async () => {
  await renderEditor(DMN_1_1_MODEL_XML);

  await pressKey('g');

  expect(useCanvasStore.getState().tool).toEqual({ type: 'select' });
});

it('offers the targets of the current edge tool on Enter', async () => {
  await renderEditor(LENDING_MODEL_XML, 'Age');
  await pressKey('3');

  await pressKey('Enter');
  await pressKey('ArrowDown');
  await pressKey('Enter');

  expect(getOpenModelText()).toContain('<authorityRequirement');
});

it.each([
  ['ArrowLeft', /<inputData /g, 2],
  ['ArrowRight', /<decision /g, 4],
])('quick creates with the primary modifier and %s', async (key, pattern, expectedCount) => {
  await renderEditor(LENDING_MODEL_XML, 'Fee');

  await pressKey(key, { hasPrimary: true });

  expect(getOpenModelText().match(pattern)).toHaveLength(expectedCount);
});

it('opens the logic of the selected decision on Enter', async () => {
  await renderEditor(LENDING_MODEL_XML, 'Risk');

  await pressKey('Enter');

  expect(useRouteStore.getState().routeName).toBe('Logic');
});

it('leaves Shift+Tab to the page at the first element', async () => {
  await renderEditor(LENDING_MODEL_XML, 'Risk');

  expect(await pressKey('Tab', { hasShift: true })).toBe(true);
  expect(listSelectedNames()).toEqual(['Age']);
  expect(await pressKey('Tab', { hasShift: true })).toBe(false);
});

it('steps out with Escape: from the field, the sheet, and then the selection', async () => {
  await renderEditor(LENDING_MODEL_XML, 'Risk');
  await pressKey('i', { hasPrimary: true });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Rating');

  await pressKey('Escape', { focusTarget: 'textField' });
  expect(listElementNames()).toContain('Rating');
  await pressKey('Escape');
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  expect(listSelectedNames()).toEqual(['Rating']);
  await pressKey('Escape');
  expect(listSelectedNames()).toEqual([]);
});

it('goes to the next diagram, and from the last to the first', async () => {
  await renderEditor(TWO_DIAGRAMS_MODEL_XML);

  await pressKey('D', { hasShift: true });
  expect(getOpenDiagram().name).toBe('Governance');
  await pressKey('D', { hasShift: true });
  expect(getOpenDiagram().name).toBe('Overview');
});
