import { act, screen } from '@testing-library/react-native';
import { createModelText, getOpenState, openLoanFile, renameDecision } from '../../../test/support/fileLifecycle';
import { pressControl } from '../../../test/support/pressControl';
import { renderApp } from '../../../test/support/renderApp';
import { useRouteStore } from '../../navigation/navigation';

jest.mock('../editor/EditorScreen', () => ({
  EditorScreen() {
    const { useDocumentStore } = jest.requireActual('../../store/documentStore');
    if (useDocumentStore(({ undoStack }: { undoStack: unknown[] }) => undoStack.length > 0)) {
      throw new Error('Cannot draw the edited document');
    }
    return null;
  },
}));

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
