import type { ElementKind, ResolvedSelection } from '@terrace/dmn';
import type { Point } from '@terrace/layout';
import type { Services } from '@terrace/services';
import { View } from 'react-native';
import { isCommandEnabled, type Command } from '../../../commands/command';
import { createMenuItem, createMenuSections } from '../../../commands/commandMenu';
import {
  arrangeCommand,
  autoLayoutCommand,
  SERVICE_COMMANDS,
  straightenCommand,
} from '../../../commands/diagram/arrangeCommands';
import { copyCommand, cutCommand, pasteClipboard, pasteCommand } from '../../../commands/diagram/clipboardCommands';
import { connectToCommand, quickCreateCommand } from '../../../commands/diagram/connectCommands';
import { CONTAINER_COMMANDS } from '../../../commands/diagram/containerCommands';
import {
  addToDiagramCommand,
  deleteCommand,
  duplicateCommand,
  openLogicCommand,
  removeFromDiagramCommand,
  renameCommand,
} from '../../../commands/diagram/editCommands';
import { selectAllCommand, selectSeveralCommand } from '../../../commands/diagram/selectionCommands';
import {
  CONNECTION_TOOL_ENTRIES,
  connectToolCommand,
  ELEMENT_TOOL_ENTRIES,
} from '../../../commands/diagram/toolCommands';
import {
  fitToViewCommand,
  modelPropertiesCommand,
  togglePropertiesCommand,
} from '../../../commands/diagram/viewCommands';
import { Icon } from '../../../components/Icon';
import { ConnectionGlyph } from '../../../components/scene/ConnectionGlyph';
import { i18n } from '../../../i18n';
import { showMenu, type MenuRequest } from '../../../store/overlayStore';
import { createElement } from '../canvas/elementActions';
import { convertWindowPoint } from '../canvas/viewport/viewportStore';
import { getElementLabel } from '../elementLabels';
import { isPanelOpen } from '../panels/panelStore';
import { countSelectedItems, findSoleElement, getResolvedSelection } from '../selection';

const GLYPH_WIDTH_PT = 32;
/** The kinds that are added most. All seven would make the diagram's menu too long for a phone. */
const MENU_ELEMENT_KINDS: readonly ElementKind[] = ['decision', 'inputData', 'textAnnotation'];

const ADD_LOGIC_ACTION: Command = {
  ...openLogicCommand,
  labelKey: 'editor.toolbar.addLogic',
  icon: 'table-plus',
  isMutation: true,
};

/** The pane toggle, as one of the selection's actions. */
export const SHOW_PROPERTIES_ACTION: Command = {
  ...togglePropertiesCommand,
  icon: 'tune-variant',
  isActive: undefined,
  isEnabled: () => !isPanelOpen('properties'),
};

/** Creates a menu of the commands that apply at this moment. */
function createContextualMenu(title: string, sections: readonly Command[][], services: Services): MenuRequest {
  const enabledSections = sections.map((commands) => commands.filter(isCommandEnabled));
  return { title, sections: createMenuSections(enabledSections, services) };
}

function createCanvasMenu(services: Services, center: Point | undefined): MenuRequest {
  const pasteHereCommand = { ...pasteCommand, executeCommand: () => pasteClipboard(services, center) };
  const addHereCommands = ELEMENT_TOOL_ENTRIES.filter(({ kind }) => MENU_ELEMENT_KINDS.includes(kind)).map(
    ({ kind, command }) => ({ ...command, isActive: undefined, executeCommand: () => createElement(kind, center) }),
  );
  const sections = [
    [...addHereCommands, pasteHereCommand],
    [selectSeveralCommand, selectAllCommand],
    [autoLayoutCommand, fitToViewCommand, modelPropertiesCommand],
  ];
  return createContextualMenu(i18n.t('editor.diagram'), sections, services);
}

function getSelectionTitle(selection: ResolvedSelection): string {
  const count = countSelectedItems(selection);
  const element = findSoleElement(selection);
  const [connection] = selection.connections;
  if (element) {
    return getElementLabel(element);
  }
  return connection && count === 1
    ? i18n.t(`common.connectionKinds.${connection.kind}`)
    : i18n.t('editor.properties.selection', { count });
}

/** Creates the menu of the selection, or of the diagram if nothing is selected. New elements go to `center`. */
export function createActionsMenu(services: Services, center?: Point): MenuRequest {
  const selection = getResolvedSelection();
  if (countSelectedItems(selection) === 0) {
    return createCanvasMenu(services, center);
  }
  const logicCommand = findSoleElement(selection)?.logicKind === undefined ? ADD_LOGIC_ACTION : openLogicCommand;
  const sections = [
    [logicCommand, renameCommand, SHOW_PROPERTIES_ACTION, addToDiagramCommand],
    [connectToCommand, quickCreateCommand, ...SERVICE_COMMANDS, straightenCommand],
    [cutCommand, copyCommand, duplicateCommand],
    [...(selection.shapes.length > 1 ? [arrangeCommand] : []), ...CONTAINER_COMMANDS, selectSeveralCommand],
    [removeFromDiagramCommand, deleteCommand],
  ];
  return createContextualMenu(getSelectionTitle(selection), sections, services);
}

export function showContextMenu(services: Services, windowPoint: Point): void {
  const anchor = { ...windowPoint, width: 0, height: 0 };
  showMenu({ ...createActionsMenu(services, convertWindowPoint(windowPoint)), anchor });
}

export function createSelectMenu(services: Services): MenuRequest {
  const sections = createMenuSections([[selectSeveralCommand, selectAllCommand], [pasteCommand]], services);
  return { title: i18n.t('editor.commands.selectTool'), sections };
}

export function createConnectMenu(services: Services): MenuRequest {
  const automaticItem = {
    ...createMenuItem(connectToolCommand, services),
    label: i18n.t('editor.connect.automatic'),
    description: i18n.t('editor.connect.automaticDescription'),
    icon: (
      <View style={{ width: GLYPH_WIDTH_PT, alignItems: 'center' }}>
        <Icon name="auto-fix" color="primary" />
      </View>
    ),
  };
  const kindItems = CONNECTION_TOOL_ENTRIES.map(({ kind, command }) => ({
    ...createMenuItem(command, services),
    description: i18n.t(`editor.connect.descriptions.${kind}`),
    icon: <ConnectionGlyph kind={kind} width={GLYPH_WIDTH_PT} />,
  }));
  return { title: i18n.t('editor.connect.title'), sections: [[automaticItem], kindItems] };
}
