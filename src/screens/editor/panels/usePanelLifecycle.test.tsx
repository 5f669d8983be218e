import { act, fireEvent, screen } from '@testing-library/react-native';
import { LENDING_MODEL_XML } from '../../../../test/fixtures/editorModels';
import { listSelectedNames, selectElements, setWindowSize } from '../../../../test/support/editorState';
import { mockBackAction } from '../../../../test/support/mockBackAction';
import { renderAppWithModel } from '../../../../test/support/renderApp';

// FlashList updates itself from timers, which would run outside act.
jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

async function typeIntoPropertiesSheet(): Promise<void> {
  setWindowSize(390, 844);
  await renderAppWithModel(LENDING_MODEL_XML);
  act(() => selectElements('Risk'));
  fireEvent.press(screen.getByRole('button', { name: 'Properties' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Rating');
}

it('goes back by closing the sheet, then clearing the selection, then asking to save', async () => {
  const goBack = mockBackAction();
  await typeIntoPropertiesSheet();

  await goBack();
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  expect(listSelectedNames()).toEqual(['Rating']);
  await goBack();
  expect(listSelectedNames()).toEqual([]);
  await goBack();
  expect(screen.getByRole('button', { name: /^Don.t save$/ })).toBeOnTheScreen();
});

it('keeps typed text on the screen when the window changes to panes and back', async () => {
  await typeIntoPropertiesSheet();

  await act(async () => setWindowSize(1180, 820));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rating');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Rating class');
  await act(async () => setWindowSize(320, 820));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rating class');
});
