import { act, screen } from '@testing-library/react-native';
import { Keyboard, Platform, StyleSheet, type ViewProps } from 'react-native';
import { createModelText } from '../test/support/fileLifecycle';
import { renderAppWithModel, renderComponent } from '../test/support/renderApp';
import { LoadingState } from './components/LoadingState';
import { DialogHost } from './components/overlays/DialogHost';
import { TextField } from './components/TextField';
import { showDialog } from './store/overlayStore';

// These props make no difference in a browser, so no end-to-end test can see them.

async function showTestDialog(): Promise<void> {
  renderComponent(<DialogHost />);
  await act(async () => void showDialog({ title: 'Close?', actions: [] }));
}

it('keeps the canvas inside its focusable parent, which would otherwise cover it on Android', async () => {
  await renderAppWithModel(createModelText());

  const parentProps: ViewProps = screen.getByLabelText('Diagram editor').props;

  expect(parentProps.collapsable).toBe(false);
});

it('makes a dialog modal with the prop that its host component reads', async () => {
  await showTestDialog();

  const expectedProps = Platform.OS === 'ios' ? { accessibilityViewIsModal: true } : { transparent: true };
  expect(screen.getByLabelText('Close?').props).toMatchObject(expectedProps);
});

it('closes the keyboard for a dialog on iOS, where no Modal takes the focus', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await showTestDialog();

  expect(dismissKeyboard).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it.each([
  [false, undefined],
  [true, 21],
])('gives an input with multiline %s the line height %s', (multiline, lineHeight) => {
  renderComponent(<TextField label="Name" multiline={multiline} />);

  expect(StyleSheet.flatten(screen.getByLabelText('Name').props.style).lineHeight).toBe(lineHeight);
});

it("gives a screen reader a field's error with the field", () => {
  renderComponent(<TextField label="ID" error="This ID is taken." />);

  expect(screen.getByHintText('This ID is taken.')).toHaveAccessibleName('ID');
});

it('gives a screen reader the loading message as text, because ActivityIndicator drops aria-label', () => {
  renderComponent(<LoadingState message="Loading" />);

  expect(screen.getByText('Loading')).toBeOnTheScreen();
});
