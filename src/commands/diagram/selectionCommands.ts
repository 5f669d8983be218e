import type { NodeKey } from '@terrace/dmn';
import { SELECT_TOOL, setMultiSelecting, setTool, useCanvasStore } from '../../screens/editor/canvas/canvasStore';
import { findOpenDiagram, hasShapes } from '../../screens/editor/canvas/openDiagram';
import { revealKeys } from '../../screens/editor/canvas/viewport/viewportStore';
import { closeSheet } from '../../screens/editor/panels/panelStore';
import { setSelection, useDocumentStore } from '../../store/documentStore';
import type { Command } from '../command';
import { defineDiagramCommand } from './defineDiagramCommand';

/**
 * Returns the neighbor of the selection among the shapes and then the edges, or undefined past either end.
 * The order does not wrap around, so Tab leaves the diagram there.
 */
function findAdjacentKey(step: 1 | -1): NodeKey | undefined {
  const openDiagram = findOpenDiagram();
  if (!openDiagram) {
    return undefined;
  }
  const { shapes, edges, shapesByKey, edgesByKey } = openDiagram.diagram;
  const key = openDiagram.selection.at(-1);
  const shape = key === undefined ? undefined : shapesByKey.get(key);
  const edge = key === undefined ? undefined : edgesByKey.get(key);
  const currentIndex = shape ? shapes.indexOf(shape) : edge ? shapes.length + edges.indexOf(edge) : -1;
  const index = currentIndex + step;
  return (shapes[index] ?? edges[index - shapes.length])?.key;
}

function selectAdjacentKey(step: 1 | -1): void {
  const key = findAdjacentKey(step);
  if (key !== undefined) {
    setSelection([key]);
    revealKeys([key]);
  }
}

export const selectAllCommand = defineDiagramCommand({
  id: 'diagram.selectAll',
  labelKey: 'editor.commands.selectAll',
  icon: 'select-all',
  group: 'edit',
  shortcut: 'Mod+A',
  isEnabled: hasShapes,
  executeCommand() {
    if (useCanvasStore.getState().tool.type !== 'select') {
      setTool(SELECT_TOOL);
    }
    setSelection(findOpenDiagram()?.diagram.shapes.map((shape) => shape.key) ?? []);
  },
});

export const selectSeveralCommand = defineDiagramCommand({
  id: 'diagram.selectSeveral',
  labelKey: 'editor.commands.selectSeveral',
  icon: 'selection-multiple',
  group: 'edit',
  shortcut: 'M',
  isEnabled: hasShapes,
  isActive: () => useCanvasStore.getState().isMultiSelecting,
  executeCommand() {
    closeSheet();
    setMultiSelecting(!useCanvasStore.getState().isMultiSelecting);
  },
});

const clearSelectionCommand = defineDiagramCommand({
  id: 'diagram.clearSelection',
  labelKey: 'editor.commands.clearSelection',
  icon: 'selection-off',
  group: 'edit',
  shortcut: 'Escape',
  isEnabled: () => useDocumentStore.getState().selection.length > 0,
  executeCommand: () => setSelection([]),
});

const selectNextCommand = defineDiagramCommand({
  id: 'diagram.selectNext',
  labelKey: 'editor.commands.selectNext',
  icon: 'keyboard-tab',
  group: 'edit',
  shortcut: 'Tab',
  isEnabled: () => findAdjacentKey(1) !== undefined,
  executeCommand: () => selectAdjacentKey(1),
});

const selectPreviousCommand = defineDiagramCommand({
  id: 'diagram.selectPrevious',
  labelKey: 'editor.commands.selectPrevious',
  icon: 'keyboard-tab-reverse',
  group: 'edit',
  shortcut: 'Shift+Tab',
  isEnabled: () => findAdjacentKey(-1) !== undefined,
  executeCommand: () => selectAdjacentKey(-1),
});

export const SELECTION_COMMANDS: readonly Command[] = [
  selectAllCommand,
  selectSeveralCommand,
  selectNextCommand,
  selectPreviousCommand,
  clearSelectionCommand,
];
