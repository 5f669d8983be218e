import type { DmnDocument, NodeKey, StoredRevision } from '@terrace/dmn';
import type { FileReference } from '@terrace/services';
import type { TranslationKey } from '../i18n';
import { createStore } from './createStore';

export interface HistoryEntry {
  readonly labelKey: TranslationKey;
  readonly document: StoredRevision;
  readonly selection: readonly NodeKey[];
  readonly diagramIndex: number;
}

/** Typed text that has not entered the document yet. Each keystroke replaces it. */
export interface PendingInput {
  readonly labelKey: TranslationKey;
  /** Returns `document` as the commit would leave it, and changes no state. */
  applyInput(document: DmnDocument): DmnDocument;
  commitInput(): void;
}

export interface DocumentState {
  /** Changes whenever a document is opened or closed, so that late results can tell that they are stale. */
  readonly openCount: number;
  readonly document: DmnDocument | null;
  /** The state that closing would not lose. Null for a restored recovery copy. */
  readonly savedDocument: DmnDocument | null;
  /** Null until the model has been saved. */
  readonly file: FileReference | null;
  readonly diagramIndex: number;
  /** Keys of shapes and edges of the current diagram, or of elements that are not on it. */
  readonly selection: readonly NodeKey[];
  readonly undoStack: readonly HistoryEntry[];
  readonly redoStack: readonly HistoryEntry[];
  readonly pendingInput: PendingInput | null;
}

const CLOSED_STATE = {
  document: null,
  savedDocument: null,
  file: null,
  diagramIndex: 0,
  selection: [],
  undoStack: [],
  redoStack: [],
  pendingInput: null,
};

export const useDocumentStore = createStore<DocumentState>({ ...CLOSED_STATE, openCount: 0 });

interface OpenDocumentParameters {
  readonly document: DmnDocument;
  readonly file: FileReference | null;
  readonly isDirty?: boolean;
}

export function openDocument({ document, file, isDirty = false }: OpenDocumentParameters): void {
  useDocumentStore.setState(({ openCount }) => ({
    ...CLOSED_STATE,
    openCount: openCount + 1,
    document,
    savedDocument: isDirty ? null : document,
    file,
  }));
}

export function closeDocument(): void {
  useDocumentStore.setState(({ openCount }) => ({ ...CLOSED_STATE, openCount: openCount + 1 }));
}

/** `savedDocument` is the state that was written, so an edit made during the write stays dirty. */
export function markDocumentSaved(savedDocument: DmnDocument, file: FileReference): void {
  useDocumentStore.setState({ savedDocument, file });
}

export function selectIsDirty(state: DocumentState): boolean {
  return state.document !== state.savedDocument || state.pendingInput !== null;
}

export function selectIsReadOnly(state: DocumentState): boolean {
  return state.document?.isReadOnly ?? false;
}

export function setSelection(selection: readonly NodeKey[]): void {
  commitPendingInput();
  useDocumentStore.setState({ selection });
}

export function setDiagramIndex(diagramIndex: number): void {
  commitPendingInput();
  useDocumentStore.setState({ diagramIndex, selection: [] });
}

export function setPendingInput(pendingInput: PendingInput | null): void {
  if (useDocumentStore.getState().pendingInput !== pendingInput) {
    useDocumentStore.setState({ pendingInput });
  }
}

export function commitPendingInput(): void {
  const { pendingInput } = useDocumentStore.getState();
  setPendingInput(null);
  pendingInput?.commitInput();
}
