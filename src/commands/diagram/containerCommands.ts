import { createDecisionService, groupShapes, listServiceCandidates, type ResolvedSelection } from '@terrace/dmn';
import type { Services } from '@terrace/services';
import { shallow } from 'zustand/shallow';
import { i18n } from '../../i18n';
import { addAndRename } from '../../screens/editor/canvas/elementActions';
import { findOpenDiagram } from '../../screens/editor/canvas/openDiagram';
import { getResolvedSelection } from '../../screens/editor/selection';
import { useDocumentStore } from '../../store/documentStore';
import { showSnackbar } from '../../store/overlayStore';
import { runCommand, type Command } from '../command';
import { autoLayoutCommand } from './arrangeCommands';
import { defineDiagramCommand } from './defineDiagramCommand';
import { getSelectedShapes, hasSelectedShapes } from './selectedShapes';
import { describeMissingVersion, findMissingVersion } from './toolCommands';

// Each frame of a drag asks again, and the answer takes a pass over the selection.
const hasCandidatesBySelection = new WeakMap<ResolvedSelection, boolean>();

function hasServiceCandidates(): boolean {
  const { document } = useDocumentStore.getState();
  const selection = getResolvedSelection();
  const hasCandidates =
    hasCandidatesBySelection.get(selection) ??
    (document !== null && listServiceCandidates(document, getSelectedShapes()).length > 0);
  hasCandidatesBySelection.set(selection, hasCandidates);
  return hasCandidates;
}

/** Decisions that had to move take their edges across the diagram, so the user is offered auto layout. */
function createServiceFromSelection(services: Services): void {
  const selectedShapes = getSelectedShapes();
  const { shapes } = getResolvedSelection();
  addAndRename('decisionService', (document, { name }) => createDecisionService(document, { ...selectedShapes, name }));
  const shapesByKey = findOpenDiagram()?.diagram.shapesByKey;
  if (shapes.every(({ key, bounds }) => shallow(bounds, shapesByKey?.get(key)?.bounds))) return;
  showSnackbar({
    message: i18n.t('editor.messages.movedIntoService'),
    action: { label: i18n.t('editor.commands.autoLayout'), onPress: () => runCommand(autoLayoutCommand, services) },
  });
}

const groupCommand = defineDiagramCommand({
  id: 'arrange.group',
  labelKey: 'editor.commands.group',
  icon: 'select-group',
  group: 'arrange',
  shortcut: 'Mod+G',
  isMutation: true,
  isEnabled: () => findMissingVersion('group') === undefined && hasSelectedShapes(2),
  getDisabledReason: () => describeMissingVersion('group'),
  executeCommand: () =>
    addAndRename('group', (document, { name }) => groupShapes(document, { ...getSelectedShapes(), name })),
});

const createServiceCommand = defineDiagramCommand({
  id: 'arrange.createService',
  labelKey: 'editor.commands.createService',
  icon: 'view-agenda-outline',
  group: 'arrange',
  shortcut: 'Mod+Shift+G',
  isMutation: true,
  isEnabled: () => findMissingVersion('decisionService') === undefined && hasServiceCandidates(),
  getDisabledReason: () => describeMissingVersion('decisionService'),
  executeCommand: createServiceFromSelection,
});

/** Each adds a container that holds the selection. */
export const CONTAINER_COMMANDS: readonly Command[] = [groupCommand, createServiceCommand];
