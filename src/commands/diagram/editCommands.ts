import {
  addToDiagram,
  canRemoveFromDiagram,
  deleteElements,
  duplicateShapes,
  removeFromDiagram,
  type DmnElement,
  type NodeKey,
  type ResolvedSelection,
} from '@terrace/dmn';
import type { Point } from '@terrace/layout';
import { i18n, type TranslationKey } from '../../i18n';
import { showLogic } from '../../screens/logic/showLogic';
import { startRenaming } from '../../screens/editor/canvas/canvasStore';
import { getViewCenter, revealKeys } from '../../screens/editor/canvas/viewport/viewportStore';
import { getElementLabel } from '../../screens/editor/elementLabels';
import { closeSheet } from '../../screens/editor/panels/panelStore';
import {
  countSelectedItems,
  findSoleElement,
  findSoleShape,
  getResolvedSelection,
} from '../../screens/editor/selection';
import { useDocumentStore } from '../../store/documentStore';
import { applyEditWithResult, offerUndo } from '../../store/history';
import type { Command } from '../command';
import { defineDiagramCommand } from './defineDiagramCommand';
import { getSelectedShapes, hasSelectedShapes } from './selectedShapes';

export function canHaveLogic({ kind, isImported }: DmnElement): boolean {
  return !isImported && (kind === 'decision' || kind === 'bkm');
}

export function openLogic(elementKey: NodeKey): void {
  showLogic({ elementKey });
}

/** Deletes the elements and connections of `selection` from the model and from every diagram. */
export function deleteSelection(labelKey: TranslationKey, { elements, connections }: ResolvedSelection): void {
  const elementKeys = [...elements, ...connections].map(({ key }) => key);
  applyEditWithResult(labelKey, (document) => ({ document: deleteElements(document, { elementKeys }), selection: [] }));
}

function describeDeletion(selection: ResolvedSelection): string {
  const count = countSelectedItems(selection);
  const element = findSoleElement(selection);
  if (element) {
    return i18n.t('editor.messages.deletedElement', { name: getElementLabel(element) });
  }
  return count === 1 ? i18n.t('editor.messages.deletedConnection') : i18n.t('editor.messages.deletedItems', { count });
}

/** Gives an element of the model a shape on the current diagram, at `center` or in the middle of the view. */
export function addElementToDiagram(elementKey: NodeKey, center?: Point): void {
  const { diagramIndex } = useDocumentStore.getState();
  applyEditWithResult('editor.commands.addToDiagram', (document) => ({
    document: addToDiagram(document, {
      diagramIndex,
      elementKey,
      center: center ?? getViewCenter(),
    }),
    selection: [elementKey],
  }));
  revealKeys([elementKey]);
}

export const openLogicCommand = defineDiagramCommand({
  id: 'diagram.openLogic',
  labelKey: 'editor.commands.openLogic',
  shortLabelKey: 'editor.toolbar.openLogic',
  icon: 'table',
  group: 'edit',
  shortcut: 'Enter',
  isEnabled() {
    const element = findSoleElement();
    return element !== undefined && canHaveLogic(element);
  },
  executeCommand() {
    const element = findSoleElement();
    if (element) {
      openLogic(element.key);
    }
  },
});

export const renameCommand = defineDiagramCommand({
  id: 'diagram.rename',
  labelKey: 'editor.commands.rename',
  shortLabelKey: 'editor.toolbar.rename',
  icon: 'form-textbox',
  group: 'edit',
  shortcut: 'F2',
  isMutation: true,
  isEnabled: () => findSoleShape() !== undefined && findSoleElement()?.isImported === false,
  executeCommand() {
    const shape = findSoleShape();
    if (shape) {
      closeSheet();
      startRenaming(shape.key);
    }
  },
});

export const duplicateCommand = defineDiagramCommand({
  id: 'diagram.duplicate',
  labelKey: 'editor.commands.duplicate',
  shortLabelKey: 'editor.toolbar.duplicate',
  icon: 'content-duplicate',
  group: 'edit',
  shortcut: 'Mod+D',
  isMutation: true,
  isEnabled: hasOwnShapes,
  executeCommand() {
    const result = applyEditWithResult('editor.commands.duplicate', (document) => {
      const duplication = duplicateShapes(document, getSelectedShapes());
      return { document: duplication.document, selection: duplication.shapeKeys };
    });
    revealKeys(result?.selection ?? []);
  },
});

/** An imported placeholder has no XML in this model, so there is nothing of it to copy. */
export function hasOwnShapes(): boolean {
  return hasSelectedShapes() && getResolvedSelection().elements.some((element) => !element.isImported);
}

export const deleteCommand = defineDiagramCommand({
  id: 'diagram.delete',
  labelKey: 'editor.commands.delete',
  shortLabelKey: 'editor.toolbar.delete',
  icon: 'trash-can-outline',
  group: 'edit',
  shortcut: 'Delete',
  alternateShortcut: 'Backspace',
  isMutation: true,
  isDestructive: true,
  isEnabled: () => countSelectedItems(getResolvedSelection()) > 0,
  executeCommand() {
    const selection = getResolvedSelection();
    deleteSelection('editor.commands.delete', selection);
    offerUndo(describeDeletion(selection));
  },
});

export const removeFromDiagramCommand = defineDiagramCommand({
  id: 'diagram.removeFromDiagram',
  labelKey: 'editor.commands.removeFromDiagram',
  icon: 'eye-off-outline',
  group: 'edit',
  shortcut: 'Shift+Delete',
  isMutation: true,
  isEnabled() {
    const { document } = useDocumentStore.getState();
    return document !== null && hasSelectedShapes() && canRemoveFromDiagram(document, getSelectedShapes());
  },
  executeCommand() {
    const shapes = getSelectedShapes();
    applyEditWithResult('editor.commands.removeFromDiagram', (document) => ({
      document: removeFromDiagram(document, shapes),
      selection: [],
    }));
    offerUndo(i18n.t('editor.messages.removedElements', { count: shapes.shapeKeys.length }));
  },
});

export const addToDiagramCommand = defineDiagramCommand({
  id: 'diagram.addToDiagram',
  labelKey: 'editor.commands.addToDiagram',
  shortLabelKey: 'editor.toolbar.add',
  icon: 'eye-plus-outline',
  group: 'edit',
  shortcut: 'Shift+A',
  isMutation: true,
  isEnabled: () => findSoleElement() !== undefined && !hasSelectedShapes(),
  executeCommand() {
    const element = findSoleElement();
    if (element) {
      addElementToDiagram(element.key);
    }
  },
});

export const EDIT_COMMANDS: readonly Command[] = [
  duplicateCommand,
  deleteCommand,
  removeFromDiagramCommand,
  addToDiagramCommand,
  openLogicCommand,
  renameCommand,
];
