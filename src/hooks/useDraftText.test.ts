import { act, renderHook } from '@testing-library/react-native';
import { closeDocument, commitPendingInput } from '../store/documentStore';
import { useDraftText } from './useDraftText';

function renderTypedDraft(text: string) {
  const onCommit = jest.fn();
  const hook = renderHook((props) => useDraftText('Age', props.onCommit), { initialProps: { onCommit } });
  act(() => hook.result.current.changeText(text));
  return { ...hook, onCommit };
}

it('does not commit while the user types', () => {
  const { onCommit } = renderTypedDraft('Income');
  expect(onCommit).not.toHaveBeenCalled();
});

it('commits once when the pending input is committed and the field is then left', () => {
  const { onCommit, result } = renderTypedDraft('Income');
  act(commitPendingInput);
  act(result.current.commitDraft);
  expect(onCommit.mock.calls).toEqual([['Income']]);
});

it('commits on unmount', () => {
  const { onCommit, unmount } = renderTypedDraft('Income');
  unmount();
  expect(onCommit).toHaveBeenCalledWith('Income');
});

it('commits to the target that was current at the last keystroke', () => {
  const { onCommit, rerender } = renderTypedDraft('Income');
  rerender({ onCommit: jest.fn() });
  act(commitPendingInput);
  expect(onCommit).toHaveBeenCalledWith('Income');
});

it('does not commit after the document was closed', () => {
  const { onCommit, unmount } = renderTypedDraft('Income');
  closeDocument();
  unmount();
  expect(onCommit).not.toHaveBeenCalled();
});

it('shows the value again after a discard', () => {
  const { result } = renderTypedDraft('Income');
  act(result.current.discardDraft);
  expect(result.current.text).toBe('Age');
});
