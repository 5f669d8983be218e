import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigateTo } from '../../src/navigation/navigation';
import { useLogicStore } from '../../src/screens/logic/logicStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { readSavedCells } from '../fixtures/logicDocuments';
import { getElementKey, getOpenDocument, openModelText, setWindowSize } from './editorState';
import { renderAppWithModel } from './renderApp';

/** Mounts the app at the size of a phone, on the logic of the decision "Risk level" in `modelText`. */
export async function renderLogicScreen(modelText: string): Promise<FakeServices> {
  setWindowSize(390, 844);
  const services = await renderAppWithModel(modelText, createFakeServices());
  await act(async () => navigateTo('Logic', { elementKey: getElementKey('Risk level') }));
  return services;
}

/** Makes the table of the decision "Risk level" in `modelText` the subject of the table commands, without a screen. */
export function openTable(modelText: string): void {
  openModelText(modelText);
  useLogicStore.setState({ elementKey: getElementKey('Risk level') });
}

/** Presses the last control with the accessible name `label`. A cell is activated as a screen reader does it. */
export async function pressLabel(label: string | RegExp): Promise<void> {
  const controls = await screen.findAllByLabelText(label);
  const control = controls[controls.length - 1];
  await act(async () =>
    control.props.accessibilityActions
      ? fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } })
      : fireEvent.press(control),
  );
}

export function typeInto(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Returns the cells of the open document's first table, as they are after a save and a reopen. */
export function readOpenCells(): string[][] {
  return readSavedCells(getOpenDocument());
}
