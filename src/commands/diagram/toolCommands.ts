import {
  findRequiredFeature,
  getFirstVersion,
  isElementKindSupported,
  type ConnectionKind,
  type DmnVersion,
  type ElementKind,
} from '@terrace/dmn';
import type { IconName } from '../../components/Icon';
import { i18n } from '../../i18n';
import { SELECT_TOOL, setTool, useCanvasStore, type Tool } from '../../screens/editor/canvas/canvasStore';
import { CONNECTION_KIND_ORDER, ELEMENT_KIND_ORDER } from '../../screens/editor/displayOrder';
import { closeSheet } from '../../screens/editor/panels/panelStore';
import { useDocumentStore } from '../../store/documentStore';
import type { Command } from '../command';
import { defineDiagramCommand } from './defineDiagramCommand';

interface ToolKeys {
  readonly icon: IconName;
  readonly shortcut: string;
}

const ELEMENT_TOOLS: Readonly<Record<ElementKind, ToolKeys>> = {
  decision: { icon: 'rectangle-outline', shortcut: 'D' },
  inputData: { icon: 'ellipse-outline', shortcut: 'I' },
  bkm: { icon: 'function-variant', shortcut: 'B' },
  knowledgeSource: { icon: 'book-open-outline', shortcut: 'K' },
  decisionService: { icon: 'view-agenda-outline', shortcut: 'S' },
  textAnnotation: { icon: 'note-text-outline', shortcut: 'T' },
  group: { icon: 'select-group', shortcut: 'G' },
};

const CONNECTION_TOOLS: Readonly<Record<ConnectionKind, ToolKeys>> = {
  information: { icon: 'arrow-right-thin', shortcut: '1' },
  knowledge: { icon: 'ray-start-arrow', shortcut: '2' },
  authority: { icon: 'ray-end', shortcut: '3' },
  association: { icon: 'dots-horizontal', shortcut: '4' },
};

/** Returns the DMN version that introduced `kind`, if the open document is older than that. */
export function findMissingVersion(kind: ElementKind): DmnVersion | undefined {
  const { document } = useDocumentStore.getState();
  const feature = findRequiredFeature(kind);
  return document && feature && !isElementKindSupported(document, kind) ? getFirstVersion(feature) : undefined;
}

export function describeMissingVersion(kind: ElementKind): string | undefined {
  const firstVersion = findMissingVersion(kind);
  const version = useDocumentStore.getState().document?.version;
  return firstVersion && i18n.t('editor.commands.needsVersion', { firstVersion, version });
}

function chooseTool(tool: Tool): void {
  closeSheet();
  setTool(tool);
}

function createElementTool(elementKind: ElementKind): Command {
  return defineDiagramCommand({
    id: `insert.${elementKind}`,
    labelKey: `editor.commands.add.${elementKind}`,
    shortLabelKey: `common.elementKinds.${elementKind}`,
    ...ELEMENT_TOOLS[elementKind],
    group: 'insert',
    isMutation: true,
    isEnabled: () => findMissingVersion(elementKind) === undefined,
    isActive() {
      const { tool } = useCanvasStore.getState();
      return tool.type === 'add' && tool.elementKind === elementKind;
    },
    getDisabledReason: () => describeMissingVersion(elementKind),
    executeCommand: () => chooseTool({ type: 'add', elementKind }),
  });
}

function isConnectToolActive(connectionKind: ConnectionKind | undefined): boolean {
  const { tool } = useCanvasStore.getState();
  return tool.type === 'connect' && tool.connectionKind === connectionKind;
}

function createConnectionTool(connectionKind: ConnectionKind): Command {
  return defineDiagramCommand({
    id: `insert.${connectionKind}`,
    labelKey: `common.connectionKinds.${connectionKind}`,
    shortLabelKey: `editor.library.connectionKinds.${connectionKind}`,
    ...CONNECTION_TOOLS[connectionKind],
    group: 'insert',
    isMutation: true,
    isActive: () => isConnectToolActive(connectionKind),
    executeCommand: () => chooseTool({ type: 'connect', connectionKind }),
  });
}

export const selectToolCommand = defineDiagramCommand({
  id: 'insert.select',
  labelKey: 'editor.commands.selectTool',
  shortLabelKey: 'editor.toolbar.select',
  icon: 'cursor-default-outline',
  group: 'insert',
  shortcut: 'V',
  isActive: () => useCanvasStore.getState().tool.type === 'select',
  executeCommand: () => chooseTool(SELECT_TOOL),
});

export const connectToolCommand = defineDiagramCommand({
  id: 'insert.connect',
  labelKey: 'editor.commands.connectTool',
  shortLabelKey: 'editor.toolbar.connect',
  icon: 'arrow-top-right',
  group: 'insert',
  shortcut: 'C',
  isMutation: true,
  isActive: () => isConnectToolActive(undefined),
  executeCommand: () => chooseTool({ type: 'connect' }),
});

export const ELEMENT_TOOL_ENTRIES = ELEMENT_KIND_ORDER.map((kind) => ({ kind, command: createElementTool(kind) }));

export const CONNECTION_TOOL_ENTRIES = CONNECTION_KIND_ORDER.map((kind) => ({
  kind,
  command: createConnectionTool(kind),
}));

export const TOOL_COMMANDS: readonly Command[] = [
  selectToolCommand,
  ...ELEMENT_TOOL_ENTRIES.map(({ command }) => command),
  connectToolCommand,
  ...CONNECTION_TOOL_ENTRIES.map(({ command }) => command),
];
