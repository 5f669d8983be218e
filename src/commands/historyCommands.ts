import { DOCUMENT_ROUTES } from '../navigation/routes';
import { useDocumentStore } from '../store/documentStore';
import {
  redoEdit,
  selectCanRedo,
  selectCanUndo,
  selectRedoLabelKey,
  selectUndoLabelKey,
  undoEdit,
} from '../store/history';
import type { Command } from './command';

export const undoCommand: Command = {
  id: 'edit.undo',
  labelKey: 'common.undo',
  icon: 'undo',
  group: 'edit',
  routes: DOCUMENT_ROUTES,
  shortcut: 'Mod+Z',
  isMutation: true,
  isEnabled: () => selectCanUndo(useDocumentStore.getState()),
  getDetailKey: () => selectUndoLabelKey(useDocumentStore.getState()),
  executeCommand: undoEdit,
};

export const redoCommand: Command = {
  id: 'edit.redo',
  labelKey: 'common.redo',
  icon: 'redo',
  group: 'edit',
  routes: DOCUMENT_ROUTES,
  shortcut: 'Mod+Shift+Z',
  alternateShortcut: 'Mod+Y',
  isMutation: true,
  isEnabled: () => selectCanRedo(useDocumentStore.getState()),
  getDetailKey: () => selectRedoLabelKey(useDocumentStore.getState()),
  executeCommand: redoEdit,
};

export const HISTORY_COMMANDS: readonly Command[] = [undoCommand, redoCommand];
