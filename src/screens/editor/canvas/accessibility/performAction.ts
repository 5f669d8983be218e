import { deleteElements, type NodeKey } from '@terrace/dmn';
import { getCenter, type Point } from '@terrace/layout';
import { AccessibilityInfo } from 'react-native';
import { i18n } from '../../../../i18n';
import { setSelection } from '../../../../store/documentStore';
import { applyEditWithResult, offerUndo } from '../../../../store/history';
import { selectIsConnecting, startConnecting, startRenaming, useCanvasStore } from '../canvasStore';
import { moveSelection } from '../elementActions';
import { chooseConnectionEnd, selectKey } from '../gestures/tap';
import type { CanvasEffects } from '../gestures/types';
import { findKeyBounds, findOpenDiagram, type OpenDiagram } from '../openDiagram';
import { toViewPoint } from '../viewport/viewport';
import { useViewportStore } from '../viewport/viewportStore';

const MOVE_STEP_PT = 40;

type PerformAction = (openDiagram: OpenDiagram, key: NodeKey, effects: CanvasEffects) => void;

function createMoveAction(direction: Point): PerformAction {
  return (_openDiagram, key) => {
    setSelection([key]);
    moveSelection({ x: direction.x * MOVE_STEP_PT, y: direction.y * MOVE_STEP_PT });
  };
}

const ACTIONS = {
  activate(openDiagram, key, effects) {
    const canvasState = useCanvasStore.getState();
    const shape = openDiagram.diagram.shapesByKey.get(key);
    if (shape === undefined || !selectIsConnecting(canvasState)) {
      selectKey(openDiagram, key, canvasState.isMultiSelecting);
      return;
    }
    chooseConnectionEnd(shape, effects);
    if (findOpenDiagram()?.document !== openDiagram.document) {
      AccessibilityInfo.announceForAccessibility(i18n.t('canvas.accessibility.connected'));
    }
  },
  openLogic({ diagram }, key, effects) {
    effects.openLogic(diagram.shapesByKey.get(key)?.elementKey ?? key);
  },
  rename(_openDiagram, key) {
    setSelection([key]);
    startRenaming(key);
  },
  connect(_openDiagram, key) {
    setSelection([key]);
    startConnecting(key);
    AccessibilityInfo.announceForAccessibility(i18n.t('canvas.accessibility.chooseTarget'));
  },
  moveLeft: createMoveAction({ x: -1, y: 0 }),
  moveRight: createMoveAction({ x: 1, y: 0 }),
  moveUp: createMoveAction({ x: 0, y: -1 }),
  moveDown: createMoveAction({ x: 0, y: 1 }),
  delete({ diagram }, key) {
    const modelKey = diagram.shapesByKey.get(key)?.elementKey ?? diagram.edgesByKey.get(key)?.connectionKey ?? key;
    applyEditWithResult('canvas.edits.delete', (document) => ({
      document: deleteElements(document, { elementKeys: [modelKey] }),
      selection: [],
    }));
    offerUndo(i18n.t('canvas.accessibility.deleted'));
  },
  showMenu({ diagram }, key, effects) {
    const bounds = findKeyBounds(diagram, [key]);
    setSelection([key]);
    if (bounds) effects.openContextMenu(toViewPoint(useViewportStore.getState().viewport, getCenter(bounds)));
  },
} satisfies Record<string, PerformAction>;

export type ActionName = keyof typeof ACTIONS;

/** Does to the shape or edge of `key` what a gesture otherwise would. */
export function performAction(name: ActionName, key: NodeKey, effects: CanvasEffects): void {
  const openDiagram = findOpenDiagram();
  if (openDiagram) ACTIONS[name](openDiagram, key, effects);
}
