import { createDecisionService, groupShapes, listServiceCandidates } from '@terrace/dmn';
import { addAndRename } from '../../screens/editor/canvas/elementActions';
import { useDocumentStore } from '../../store/documentStore';
import type { Command } from '../command';
import { defineDiagramCommand } from './defineDiagramCommand';
import { getSelectedShapes, hasSelectedShapes } from './selectedShapes';
import { describeMissingVersion, findMissingVersion } from './toolCommands';

function hasServiceCandidates(): boolean {
  const { document } = useDocumentStore.getState();
  return document !== null && listServiceCandidates(document, getSelectedShapes()).length > 0;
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
  executeCommand: () =>
    addAndRename('decisionService', (document, { name }) =>
      createDecisionService(document, { ...getSelectedShapes(), name }),
    ),
});

/** Each adds a container that holds the selection. */
export const CONTAINER_COMMANDS: readonly Command[] = [groupCommand, createServiceCommand];
