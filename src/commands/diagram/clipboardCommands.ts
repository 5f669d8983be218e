import { copyShapes, PasteError, pasteShapes } from '@terrace/dmn';
import type { Point } from '@terrace/layout';
import type { Services } from '@terrace/services';
import { i18n } from '../../i18n';
import { getViewCenter, revealKeys } from '../../screens/editor/canvas/viewport/viewportStore';
import { getResolvedSelection } from '../../screens/editor/selection';
import { useDocumentStore } from '../../store/documentStore';
import { applyEditWithResult, offerUndo } from '../../store/history';
import { showSnackbar } from '../../store/overlayStore';
import type { Command } from '../command';
import { showClipboardError } from '../showClipboardError';
import { defineDiagramCommand } from './defineDiagramCommand';
import { deleteSelection, hasOwnShapes } from './editCommands';
import { getSelectedShapes } from './selectedShapes';

/** Resolves to whether the clipboard now holds the selected shapes. */
async function copySelection({ clipboard }: Services): Promise<boolean> {
  const { document } = useDocumentStore.getState();
  if (document === null) {
    return false;
  }
  const text = copyShapes(document, getSelectedShapes());
  try {
    await clipboard.writeText(text);
    return true;
  } catch {
    showClipboardError('copyFailed', i18n.t('editor.clipboard.writeRefused'));
    return false;
  }
}

function pasteText(text: string, center: Point): void {
  const { diagramIndex, document: targetDocument } = useDocumentStore.getState();
  try {
    const result = applyEditWithResult('editor.commands.paste', (document) => {
      const paste = pasteShapes(document, { diagramIndex, text, center });
      return { document: paste.document, selection: paste.shapeKeys };
    });
    revealKeys(result?.selection ?? []);
  } catch (error) {
    if (!(error instanceof PasteError)) {
      throw error;
    }
    showClipboardError('pasteFailed', i18n.t(`editor.clipboard.${error.reason}`, { version: targetDocument?.version }));
  }
}

/** Pastes around the diagram point `center`, or in the middle of the view. */
export async function pasteClipboard({ clipboard }: Services, center?: Point): Promise<void> {
  const { openCount } = useDocumentStore.getState();
  const text = await clipboard.readText().catch(() => null);
  if (text === null) {
    showClipboardError('pasteFailed', i18n.t('editor.clipboard.readRefused'));
  } else if (useDocumentStore.getState().openCount === openCount) {
    pasteText(text, center ?? getViewCenter());
  }
}

export const cutCommand = defineDiagramCommand({
  id: 'diagram.cut',
  labelKey: 'editor.commands.cut',
  icon: 'content-cut',
  group: 'edit',
  shortcut: 'Mod+X',
  isMutation: true,
  isEnabled: hasOwnShapes,
  async executeCommand(services) {
    const { document } = useDocumentStore.getState();
    const selection = getResolvedSelection();
    // An edit made during the write is not on the clipboard, so deleting would lose it.
    if ((await copySelection(services)) && useDocumentStore.getState().document === document) {
      deleteSelection('editor.commands.cut', selection);
      offerUndo(i18n.t('editor.messages.cutElements', { count: selection.shapes.length }));
    }
  },
});

export const copyCommand = defineDiagramCommand({
  id: 'diagram.copy',
  labelKey: 'editor.commands.copy',
  icon: 'content-copy',
  group: 'edit',
  shortcut: 'Mod+C',
  isEnabled: hasOwnShapes,
  async executeCommand(services) {
    const count = getResolvedSelection().shapes.length;
    if (await copySelection(services)) {
      showSnackbar({ message: i18n.t('editor.messages.copiedElements', { count }) });
    }
  },
});

export const pasteCommand = defineDiagramCommand({
  id: 'diagram.paste',
  labelKey: 'editor.commands.paste',
  icon: 'content-paste',
  group: 'edit',
  shortcut: 'Mod+V',
  isMutation: true,
  executeCommand: (services) => pasteClipboard(services),
});

export const CLIPBOARD_COMMANDS: readonly Command[] = [cutCommand, copyCommand, pasteCommand];
