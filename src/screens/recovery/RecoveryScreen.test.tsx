import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import {
  createModelText,
  getOpenState,
  openLoanFile,
  renameDecision,
  restartAndRestore,
  setDecisionName,
} from '../../../test/support/fileLifecycle';
import { pressControl } from '../../../test/support/pressControl';
import { renderApp } from '../../../test/support/renderApp';
import { useDraftText } from '../../hooks/useDraftText';
import { useRouteStore } from '../../navigation/navigation';
import { useDocumentStore } from '../../store/documentStore';

jest.mock('../editor/EditorScreen', () => ({ EditorScreen: () => <MockEditorScreen /> }));

/** Fails to render after any edit or keystroke. */
function MockEditorScreen() {
  const { text, changeText } = useDraftText('Risk', { labelKey: 'canvas.edits.rename', applyText: setDecisionName });
  if (useDocumentStore(({ undoStack }) => undoStack.length > 0) || text !== 'Risk') {
    throw new Error('Cannot draw the edited document');
  }
  return <TextInput aria-label="Name" value={text} onChangeText={changeText} />;
}

async function renderCrashedEditor() {
  const services = await renderApp();
  await act(() => openLoanFile(services));
  await act(async () => renameDecision('Edited'));
  await screen.findByText('This screen could not be shown');
  return services;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

it('saves the document after a render error', async () => {
  const services = await renderCrashedEditor();

  await pressControl('Save');

  expect(services.files.getText('loan.dmn')).toBe(createModelText('Edited'));
});

it('keeps the text that was being typed in the recovery copy', async () => {
  const services = await renderApp();
  await act(() => openLoanFile(services));

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Typed');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  await act(() => restartAndRestore(services));
  expect(getOpenState().decisionName).toBe('Typed');
});

it('returns to the editor after undoing the change that broke it', async () => {
  await renderCrashedEditor();

  await pressControl('Undo the last change');

  expect(screen.queryByText('This screen could not be shown')).not.toBeOnTheScreen();
  expect(useRouteStore.getState().routeName).toBe('Editor');
  expect(getOpenState().decisionName).toBe('Risk');
});

it('closes to the Start screen through the dirty prompt', async () => {
  await renderCrashedEditor();

  await pressControl('Close model');
  await pressControl("Don't save");

  expect(await screen.findByRole('heading', { name: 'Models' })).toBeOnTheScreen();
});
