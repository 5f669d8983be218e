import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { commitPendingInput, setPendingInput, useDocumentStore, type PendingInput } from '../store/documentStore';

interface DraftText {
  /** The typed text, or the document's value while nothing is typed. */
  readonly text: string;
  changeText(text: string): void;
  commitDraft(): void;
  discardDraft(): void;
}

/**
 * Holds typed text outside the document until it is committed, so that one field edit is one undo step.
 * The draft is the store's pending input: saving, any other edit, a selection change and unmounting all commit it.
 * `onCommit` is the one that was current at the last keystroke, so text never reaches a target chosen later.
 */
export function useDraftText(value: string, onCommit: (text: string) => void): DraftText {
  const [draft, setDraft] = useState<string | null>(null);
  const latestRef = useRef({ value, onCommit });
  useLayoutEffect(() => {
    latestRef.current = { value, onCommit };
  });

  const [actions] = useState(() => {
    let commitTypedText: (() => void) | null = null;
    const pendingInput: PendingInput = {
      commitInput() {
        setDraft(null);
        commitTypedText?.();
      },
    };
    const isPending = (): boolean => useDocumentStore.getState().pendingInput === pendingInput;
    const discardDraft = (): void => {
      setDraft(null);
      if (isPending()) {
        setPendingInput(null);
      }
    };
    return {
      changeText(text: string): void {
        if (text === latestRef.current.value) {
          discardDraft();
          return;
        }
        if (!isPending()) {
          commitPendingInput();
        }
        const commitText = latestRef.current.onCommit;
        commitTypedText = () => commitText(text);
        setDraft(text);
        setPendingInput(pendingInput);
      },
      commitDraft(): void {
        if (isPending()) {
          commitPendingInput();
        }
      },
      discardDraft,
    };
  });

  useEffect(() => actions.commitDraft, [actions]);

  return { text: draft ?? value, ...actions };
}
