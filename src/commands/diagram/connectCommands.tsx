import { listQuickCreateOptions, type QuickCreateOption } from '@terrace/dmn';
import { ElementGlyph } from '../../components/scene/ElementGlyph';
import { i18n } from '../../i18n';
import { quickCreate } from '../../screens/editor/canvas/elementActions';
import { setEditorModal } from '../../screens/editor/panels/panelStore';
import { findSoleShape } from '../../screens/editor/selection';
import { useDocumentStore } from '../../store/documentStore';
import { showMenu, type MenuItem } from '../../store/overlayStore';
import type { Command } from '../command';
import { defineDiagramCommand } from './defineDiagramCommand';

type Side = QuickCreateOption['side'];

function listOptions(side: Side): QuickCreateOption[] {
  const { document } = useDocumentStore.getState();
  const shape = findSoleShape();
  const options = document && shape ? listQuickCreateOptions(document, shape.elementKey) : [];
  return options.filter((option) => option.side === side);
}

function createFromSelection(option: QuickCreateOption | undefined): void {
  const shape = findSoleShape();
  if (shape && option) {
    quickCreate(shape.key, option);
  }
}

function listMenuItems(side: Side): MenuItem[] {
  return listOptions(side).map((option) => ({
    label: i18n.t(`common.elementKinds.${option.kind}`),
    icon: <ElementGlyph kind={option.kind} />,
    description: i18n.t(`editor.quickCreate.${side}`, {
      connection: i18n.t(`common.connectionKinds.${option.connectionKind}`),
    }),
    onSelect: () => createFromSelection(option),
  }));
}

export const connectToCommand = defineDiagramCommand({
  id: 'insert.connectTo',
  labelKey: 'editor.commands.connectTo',
  icon: 'vector-line',
  group: 'insert',
  shortcut: 'Shift+C',
  isMutation: true,
  isEnabled: () => findSoleShape() !== undefined,
  executeCommand() {
    const shape = findSoleShape();
    setEditorModal(shape ? { type: 'connectTo', shapeKey: shape.key } : null);
  },
});

export const quickCreateCommand = defineDiagramCommand({
  id: 'insert.quickCreate',
  labelKey: 'editor.commands.quickCreate',
  icon: 'shape-rectangle-plus',
  group: 'insert',
  shortcut: 'Q',
  isMutation: true,
  isEnabled: () => listOptions('left').length + listOptions('right').length > 0,
  executeCommand: () =>
    showMenu({
      title: i18n.t('editor.quickCreate.title'),
      sections: [listMenuItems('left'), listMenuItems('right')],
    }),
});

const quickCreateLeftCommand = defineDiagramCommand({
  id: 'insert.quickCreateLeft',
  labelKey: 'editor.commands.quickCreateLeft',
  icon: 'arrow-expand-left',
  group: 'insert',
  shortcut: 'Mod+ArrowLeft',
  isMutation: true,
  isEnabled: () => listOptions('left').length > 0,
  executeCommand: () => createFromSelection(listOptions('left')[0]),
});

const quickCreateRightCommand = defineDiagramCommand({
  id: 'insert.quickCreateRight',
  labelKey: 'editor.commands.quickCreateRight',
  icon: 'arrow-expand-right',
  group: 'insert',
  shortcut: 'Mod+ArrowRight',
  isMutation: true,
  isEnabled: () => listOptions('right').length > 0,
  executeCommand: () => createFromSelection(listOptions('right')[0]),
});

export const CONNECT_COMMANDS: readonly Command[] = [
  connectToCommand,
  quickCreateCommand,
  quickCreateLeftCommand,
  quickCreateRightCommand,
];
