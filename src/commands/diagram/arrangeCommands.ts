import {
  alignShapes,
  applyAutoLayout,
  distributeShapes,
  setServiceCollapsed,
  setWaypoints,
  type Edge,
} from '@terrace/dmn';
import { GRID_SIZE_PT, type Alignment, type Axis, type Point } from '@terrace/layout';
import type { IconName } from '../../components/Icon';
import { moveSelection } from '../../screens/editor/canvas/elementActions';
import { applyLayoutEdit } from '../../screens/editor/canvas/layoutAnimation';
import { hasShapes } from '../../screens/editor/canvas/openDiagram';
import { setEditorModal } from '../../screens/editor/panels/panelStore';
import { findSoleElement, findSoleShape, getResolvedSelection } from '../../screens/editor/selection';
import { useDocumentStore } from '../../store/documentStore';
import { applyEdit } from '../../store/history';
import type { Command } from '../command';
import { defineDiagramCommand } from './defineDiagramCommand';
import { getSelectedShapes, hasSelectedShapes } from './selectedShapes';

const FINE_STEP_PT = 1;

function createAlignCommand(alignment: Alignment, icon: IconName, shortcut: string): Command {
  const labelKey = `editor.commands.align.${alignment}` as const;
  return defineDiagramCommand({
    id: `arrange.align.${alignment}`,
    labelKey,
    shortLabelKey: `editor.arrange.alignments.${alignment}`,
    icon,
    group: 'arrange',
    shortcut,
    isMutation: true,
    isEnabled: () => hasSelectedShapes(2),
    executeCommand: () =>
      applyLayoutEdit(labelKey, (document) => alignShapes(document, { ...getSelectedShapes(), alignment }), {
        fitsView: false,
      }),
  });
}

function createDistributeCommand(axis: Axis, icon: IconName, shortcut: string): Command {
  const labelKey = `editor.commands.distribute.${axis}` as const;
  return defineDiagramCommand({
    id: `arrange.distribute.${axis}`,
    labelKey,
    shortLabelKey: `editor.arrange.axes.${axis}`,
    icon,
    group: 'arrange',
    shortcut,
    isMutation: true,
    isEnabled: () => hasSelectedShapes(3),
    executeCommand: () =>
      applyLayoutEdit(labelKey, (document) => distributeShapes(document, { ...getSelectedShapes(), axis }), {
        fitsView: false,
      }),
  });
}

/** The arrow key moves by one grid step, and with Shift by one point. */
function createMoveCommand(direction: 'left' | 'right' | 'up' | 'down', key: string, unit: Point): Command {
  return defineDiagramCommand({
    id: `arrange.move.${direction}`,
    labelKey: `editor.commands.move.${direction}`,
    icon: `arrow-${direction}`,
    group: 'arrange',
    shortcut: key,
    alternateShortcut: `Shift+${key}`,
    isMutation: true,
    isEnabled: hasSelectedShapes,
    executeCommand({ keyboard }) {
      const step = keyboard?.getModifiers().hasShift ? FINE_STEP_PT : GRID_SIZE_PT;
      moveSelection({ x: unit.x * step, y: unit.y * step });
    },
  });
}

function createCollapseCommand(action: 'collapseService' | 'expandService', icon: IconName, shortcut: string): Command {
  const isCollapsed = action === 'collapseService';
  const labelKey = `editor.commands.${action}` as const;
  return defineDiagramCommand({
    id: `arrange.${action}`,
    labelKey,
    shortLabelKey: `editor.toolbar.${action}`,
    icon,
    group: 'arrange',
    shortcut,
    isMutation: true,
    isEnabled() {
      const shape = findSoleShape();
      return shape?.kind === 'decisionService' && shape.isCollapsed !== isCollapsed && !findSoleElement()?.isImported;
    },
    executeCommand() {
      const { diagramIndex } = useDocumentStore.getState();
      const shapeKey = findSoleShape()?.key;
      if (shapeKey !== undefined) {
        applyEdit(labelKey, (document) => setServiceCollapsed(document, { diagramIndex, shapeKey, isCollapsed }));
      }
    },
  });
}

function listBentEdges(): Edge[] {
  return getResolvedSelection().edges.filter((edge) => edge.waypoints.length > 2);
}

export const arrangeCommand = defineDiagramCommand({
  id: 'arrange.show',
  labelKey: 'editor.commands.arrange',
  shortLabelKey: 'editor.toolbar.arrange',
  icon: 'sitemap-outline',
  group: 'arrange',
  shortcut: 'A',
  isMutation: true,
  executeCommand: () => setEditorModal({ type: 'arrange' }),
});

export const autoLayoutCommand = defineDiagramCommand({
  id: 'arrange.autoLayout',
  labelKey: 'editor.commands.autoLayout',
  shortLabelKey: 'editor.toolbar.autoLayout',
  icon: 'sitemap-outline',
  group: 'arrange',
  shortcut: 'L',
  isMutation: true,
  isEnabled: hasShapes,
  executeCommand() {
    const { diagramIndex } = useDocumentStore.getState();
    applyLayoutEdit('editor.commands.autoLayout', (document) => applyAutoLayout(document, { diagramIndex }), {
      fitsView: true,
    });
  },
});

export const straightenCommand = defineDiagramCommand({
  id: 'arrange.straighten',
  labelKey: 'editor.commands.straighten',
  shortLabelKey: 'editor.toolbar.straighten',
  icon: 'vector-line',
  group: 'arrange',
  shortcut: 'Shift+S',
  isMutation: true,
  isEnabled: () => listBentEdges().length > 0,
  executeCommand() {
    const { diagramIndex } = useDocumentStore.getState();
    applyEdit('editor.commands.straighten', (initialDocument) =>
      listBentEdges().reduce((document, { key: edgeKey, waypoints }) => {
        const endPoints = [...waypoints.slice(0, 1), ...waypoints.slice(-1)];
        return setWaypoints(document, { diagramIndex, edgeKey, waypoints: endPoints });
      }, initialDocument),
    );
  },
});

export const ALIGN_COMMANDS: readonly Command[] = [
  createAlignCommand('left', 'align-horizontal-left', 'Shift+L'),
  createAlignCommand('center', 'align-horizontal-center', 'Shift+X'),
  createAlignCommand('right', 'align-horizontal-right', 'Shift+R'),
  createAlignCommand('top', 'align-vertical-top', 'Shift+T'),
  createAlignCommand('middle', 'align-vertical-center', 'Shift+Y'),
  createAlignCommand('bottom', 'align-vertical-bottom', 'Shift+B'),
];

export const DISTRIBUTE_COMMANDS: readonly Command[] = [
  createDistributeCommand('horizontal', 'distribute-horizontal-center', 'Shift+H'),
  createDistributeCommand('vertical', 'distribute-vertical-center', 'Shift+V'),
];

export const SERVICE_COMMANDS: readonly Command[] = [
  createCollapseCommand('collapseService', 'arrow-collapse', 'Shift+E'),
  createCollapseCommand('expandService', 'arrow-expand', 'E'),
];

export const ARRANGE_COMMANDS: readonly Command[] = [
  arrangeCommand,
  autoLayoutCommand,
  ...ALIGN_COMMANDS,
  ...DISTRIBUTE_COMMANDS,
  straightenCommand,
  ...SERVICE_COMMANDS,
  createMoveCommand('left', 'ArrowLeft', { x: -1, y: 0 }),
  createMoveCommand('right', 'ArrowRight', { x: 1, y: 0 }),
  createMoveCommand('up', 'ArrowUp', { x: 0, y: -1 }),
  createMoveCommand('down', 'ArrowDown', { x: 0, y: 1 }),
];
