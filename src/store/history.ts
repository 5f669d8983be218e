import { pushRevision, restoreRevision, type DmnDocument, type NodeKey } from '@terrace/dmn';
import { i18n, type TranslationKey } from '../i18n';
import { commitPendingInput, useDocumentStore, type DocumentState, type HistoryEntry } from './documentStore';
import { hideSnackbar, showSnackbar } from './overlayStore';

interface EditResult {
  readonly document: DmnDocument;
  /** Replaces the selection in the same step. */
  readonly selection?: readonly NodeKey[];
}

/**
 * Applies `edit` to the open document as one undo step, and returns its result.
 * Returns null, without calling `edit`, when no document is open or it is read-only.
 */
export function applyEditWithResult<Result extends EditResult>(
  labelKey: TranslationKey,
  edit: (document: DmnDocument) => Result,
): Result | null {
  commitPendingInput();
  const { document, savedDocument, selection, diagramIndex, undoStack } = useDocumentStore.getState();
  if (document === null || document.isReadOnly) {
    return null;
  }
  const result = edit(document);
  if (result.document !== document) {
    useDocumentStore.setState({
      document: result.document,
      selection: result.selection ?? selection,
      undoStack: pushRevision(undoStack, { labelKey, document, selection, diagramIndex }, savedDocument),
      redoStack: [],
    });
  }
  return result;
}

/** Applies `edit` to the open document as one undo step. An edit that returns its argument adds no step. */
export function applyEdit(labelKey: TranslationKey, edit: (document: DmnDocument) => DmnDocument): void {
  applyEditWithResult(labelKey, (document) => ({ document: edit(document) }));
}

/** Returns the name of the step that Undo would take back. Typed text becomes the newest step first. */
export function selectUndoLabelKey({ pendingInput, undoStack }: DocumentState): TranslationKey | undefined {
  return (pendingInput ?? undoStack.at(-1))?.labelKey;
}

export function selectRedoLabelKey({ pendingInput, redoStack }: DocumentState): TranslationKey | undefined {
  return pendingInput === null ? redoStack.at(-1)?.labelKey : undefined;
}

export function selectCanUndo(state: DocumentState): boolean {
  return selectUndoLabelKey(state) !== undefined;
}

export function selectCanRedo(state: DocumentState): boolean {
  return selectRedoLabelKey(state) !== undefined;
}

/** Restores the newest entry of one stack, and pushes the state that it replaces on the other. */
function moveThroughHistory(sourceStack: 'undoStack' | 'redoStack', targetStack: 'undoStack' | 'redoStack'): void {
  commitPendingInput();
  const state = useDocumentStore.getState();
  const entry = state[sourceStack].at(-1);
  if (entry === undefined || state.document === null) {
    return;
  }
  const { document, selection, diagramIndex } = state;
  const replacedEntry: HistoryEntry = { labelKey: entry.labelKey, document, selection, diagramIndex };
  useDocumentStore.setState({
    document: restoreRevision(entry.document, document),
    selection: entry.selection,
    diagramIndex: entry.diagramIndex,
    [sourceStack]: state[sourceStack].slice(0, -1),
    [targetStack]: pushRevision(state[targetStack], replacedEntry, state.savedDocument),
  });
}

export function undoEdit(): void {
  moveThroughHistory('undoStack', 'redoStack');
}

export function redoEdit(): void {
  moveThroughHistory('redoStack', 'undoStack');
}

/** Offers to undo the edit just made. The offer ends with the next change, which it would otherwise undo instead. */
export function offerUndo(message: string): void {
  const snackbar = { message, action: { label: i18n.t('common.undo'), onPress: undoEdit } };
  showSnackbar(snackbar);
  const unsubscribe = useDocumentStore.subscribe((state, previousState) => {
    if (state.document !== previousState.document || state.pendingInput !== null) {
      unsubscribe();
      hideSnackbar(snackbar);
    }
  });
}
