import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { LENDING_MODEL_XML } from '../../../../test/fixtures/editorModels';
import { listSelectedNames, selectElements, setWindowSize } from '../../../../test/support/editorState';
import { renderAppWithModel } from '../../../../test/support/renderApp';

// FlashList updates itself from timers, which would run outside act.
jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

/** Stands in for Android's back action, which asks the latest handler first. Returns the function that triggers it. */
function mockBackAction(): () => Promise<void> {
  const handlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  return () => act(async () => void [...handlers].reverse().some((handler) => handler(event)));
}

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
