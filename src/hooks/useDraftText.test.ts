import { act, renderHook } from '@testing-library/react-native';
import { getOpenState, openLoanFile, setDecisionName } from '../../test/support/fileLifecycle';
import { closeDocument, commitPendingInput, useDocumentStore } from '../store/documentStore';
import { useDraftText, type TextEdit } from './useDraftText';

const RENAME_EDIT: TextEdit = { labelKey: 'canvas.edits.rename', applyText: setDecisionName };

function renderTypedDraft(text: string) {
  const hook = renderHook((edit) => useDraftText('Risk', edit), { initialProps: RENAME_EDIT });
  act(() => hook.result.current.changeText(text));
  return hook;
}

beforeEach(() => openLoanFile());

it('does not commit while the user types', () => {
  renderTypedDraft('Income');
  expect(getOpenState().decisionName).toBe('Risk');
});

it('commits once when the pending input is committed and the field is then left', () => {
  const { result } = renderTypedDraft('Income');
  act(commitPendingInput);
  act(result.current.commitDraft);
  expect(useDocumentStore.getState().undoStack).toHaveLength(1);
});

it('commits on unmount', () => {
  renderTypedDraft('Income').unmount();
  expect(getOpenState().decisionName).toBe('Income');
});

it('commits to the target that was current at the last keystroke', () => {
  const { rerender } = renderTypedDraft('Income');
  rerender({ ...RENAME_EDIT, applyText: (document) => document });
  act(commitPendingInput);
  expect(getOpenState().decisionName).toBe('Income');
});

it('does not commit to a document that was opened later', async () => {
  const { unmount } = renderTypedDraft('Income');
  closeDocument();
  await openLoanFile();
  unmount();
  expect(getOpenState().decisionName).toBe('Risk');
});

it('shows the value again after a discard', () => {
  const { result } = renderTypedDraft('Income');
  act(result.current.discardDraft);
  expect(result.current.text).toBe('Risk');
});
