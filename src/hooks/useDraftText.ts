import type { DmnDocument } from '@terrace/dmn';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { TranslationKey } from '../i18n';
import { commitPendingInput, setPendingInput, useDocumentStore, type PendingInput } from '../store/documentStore';
import { applyEdit } from '../store/history';

/** How a field's text enters the document. */
export interface TextEdit {
  /** Names the undo step. */
  readonly labelKey: TranslationKey;
  /** Must be pure: it also produces the recovery copy of text that is not committed yet. */
  applyText(document: DmnDocument, text: string): DmnDocument;
  /** Called before the committed text is applied. */
  onCommit?(text: string): void;
}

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
 * `edit` is the one that was current at the last keystroke, so text never reaches a target chosen later.
 */
export function useDraftText(value: string, edit: TextEdit): DraftText {
  const [draft, setDraft] = useState<string | null>(null);
  const latestRef = useRef({ value, edit });
  useLayoutEffect(() => {
    latestRef.current = { value, edit };
  });

  const [actions] = useState(() => {
    let ownInput: PendingInput | undefined;
    const isPending = (): boolean => useDocumentStore.getState().pendingInput === ownInput;

    function createInput(text: string, { labelKey, applyText, onCommit }: TextEdit): PendingInput {
      const applyInput = (document: DmnDocument): DmnDocument => applyText(document, text);
      return {
        labelKey,
        applyInput,
        commitInput() {
          setDraft(null);
          onCommit?.(text);
          applyEdit(labelKey, applyInput);
        },
      };
    }

    function discardDraft(): void {
      setDraft(null);
      if (isPending()) {
        setPendingInput(null);
      }
    }

    function commitDraft(): void {
      if (isPending()) {
        commitPendingInput();
      }
    }

    function changeText(text: string): void {
      if (text === latestRef.current.value) {
        discardDraft();
        return;
      }
      if (!isPending()) {
        commitPendingInput();
      }
      ownInput = createInput(text, latestRef.current.edit);
      setDraft(text);
      setPendingInput(ownInput);
    }

    return { changeText, commitDraft, discardDraft };
  });

  useEffect(() => actions.commitDraft, [actions]);

  return { text: draft ?? value, ...actions };
}
