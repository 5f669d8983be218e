import { listDiagrams } from '@terrace/dmn';
import { fitToView, resetZoom, zoomIn, zoomOut } from '../../screens/editor/canvas/viewport/viewportStore';
import { isPanelOpen, openPanel, togglePanel } from '../../screens/editor/panels/panelStore';
import { setDiagramIndex, setSelection, useDocumentStore } from '../../store/documentStore';
import type { Command } from '../command';
import { defineDiagramCommand } from './defineDiagramCommand';

function getDiagramCount(): number {
  const { document } = useDocumentStore.getState();
  return document === null ? 0 : listDiagrams(document).length;
}

export const zoomInCommand = defineDiagramCommand({
  id: 'view.zoomIn',
  labelKey: 'editor.commands.zoomIn',
  icon: 'plus',
  group: 'view',
  shortcut: 'Mod+=',
  executeCommand: zoomIn,
});

export const zoomOutCommand = defineDiagramCommand({
  id: 'view.zoomOut',
  labelKey: 'editor.commands.zoomOut',
  icon: 'minus',
  group: 'view',
  shortcut: 'Mod+-',
  executeCommand: zoomOut,
});

export const resetZoomCommand = defineDiagramCommand({
  id: 'view.resetZoom',
  labelKey: 'editor.commands.resetZoom',
  icon: 'magnify-scan',
  group: 'view',
  shortcut: 'Mod+0',
  executeCommand: resetZoom,
});

export const fitToViewCommand = defineDiagramCommand({
  id: 'view.fit',
  labelKey: 'editor.commands.fitToView',
  icon: 'fit-to-screen-outline',
  group: 'view',
  shortcut: 'F',
  executeCommand: fitToView,
});

export const toggleLibraryCommand = defineDiagramCommand({
  id: 'view.library',
  labelKey: 'editor.commands.library',
  icon: 'dock-left',
  group: 'view',
  shortcut: 'Mod+B',
  isActive: () => isPanelOpen('library'),
  executeCommand: () => togglePanel('library'),
});

export const togglePropertiesCommand = defineDiagramCommand({
  id: 'view.properties',
  labelKey: 'editor.commands.properties',
  shortLabelKey: 'editor.toolbar.properties',
  icon: 'dock-right',
  group: 'view',
  shortcut: 'Mod+I',
  isActive: () => isPanelOpen('properties'),
  executeCommand: () => togglePanel('properties'),
});

export const modelPropertiesCommand = defineDiagramCommand({
  id: 'view.modelProperties',
  labelKey: 'editor.commands.modelProperties',
  icon: 'information-outline',
  group: 'view',
  shortcut: 'Shift+M',
  executeCommand() {
    setSelection([]);
    openPanel('properties');
  },
});

const nextDiagramCommand = defineDiagramCommand({
  id: 'view.nextDiagram',
  labelKey: 'editor.commands.nextDiagram',
  icon: 'layers-outline',
  group: 'view',
  shortcut: 'Shift+D',
  isEnabled: () => getDiagramCount() > 1,
  executeCommand: () => setDiagramIndex((useDocumentStore.getState().diagramIndex + 1) % getDiagramCount()),
});

export const VIEW_COMMANDS: readonly Command[] = [
  zoomInCommand,
  zoomOutCommand,
  resetZoomCommand,
  fitToViewCommand,
  toggleLibraryCommand,
  togglePropertiesCommand,
  modelPropertiesCommand,
  nextDiagramCommand,
];
