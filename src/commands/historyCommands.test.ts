import { act, screen } from '@testing-library/react-native';
import { createModelText, openLoanFile, renameDecision, typeDecisionName } from '../../test/support/fileLifecycle';
import { renderAppWithModel } from '../../test/support/renderApp';
import { undoEdit } from '../store/history';
import { getDetailedLabel } from './command';
import { redoCommand, undoCommand } from './historyCommands';

it.each([
  ['no edit', () => undefined, ['Undo', 'Redo']],
  ['an edit', () => renameDecision('Score'), ['Undo: Rename', 'Redo']],
  ['a keystroke', () => typeDecisionName('S'), ['Undo: Rename', 'Redo']],
])('labels Undo and Redo after %s', async (_change, makeChange, expectedLabels) => {
  await openLoanFile();

  makeChange();

  expect([undoCommand, redoCommand].map(getDetailedLabel)).toEqual(expectedLabels);
});

it('names the undone step on Redo', async () => {
  await openLoanFile();
  renameDecision('Score');

  undoEdit();

  expect([undoCommand, redoCommand].map(getDetailedLabel)).toEqual(['Undo', 'Redo: Rename']);
});

it('tells a screen reader which step the Undo button takes back', async () => {
  await renderAppWithModel(createModelText());

  await act(async () => renameDecision('Score'));

  expect(screen.getByRole('button', { name: 'Undo' })).toHaveProp('accessibilityHint', 'Rename');
});
