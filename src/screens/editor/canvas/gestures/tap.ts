import { findElement, type NodeKey, type Shape } from '@terrace/dmn';
import { getCenter, getDistance } from '@terrace/layout';
import { getLogicMarkerBounds } from '@terrace/render';
import { setSelection } from '../../../../store/documentStore';
import { TOUCH_TARGET_PT } from '../../../../theme';
import {
  leaveMode,
  selectConnectionKind,
  selectIsConnecting,
  selectIsIdle,
  startConnecting,
  startRenaming,
  useCanvasStore,
} from '../canvasStore';
import { connectOrRefuse } from '../connectionActions';
import { createElement } from '../elementActions';
import type { OpenDiagram } from '../openDiagram';
import { toggleZoom } from '../viewport/viewportStore';
import { removeBend } from './bendDrag';
import { getHitKey } from './hitTesting';
import type { PressTarget } from './pressTarget';
import type { CanvasEffects, PointerSample, Press } from './types';

/** Below this zoom, the marker's target would take up most of its shape. */
const MIN_MARKER_ZOOM = 0.6;
const MARKER_MOUSE_REACH_PT = 10;

/** A finger reaches the marker only on a selected shape, so that a tap to select never leaves the diagram. */
export function hitsLogicMarker({ document, selection }: OpenDiagram, shape: Shape, sample: PointerSample): boolean {
  const { point, zoom, isMouse } = sample;
  if (zoom < MIN_MARKER_ZOOM || findElement(document, shape.elementKey)?.logicKind === undefined) return false;
  const distance = getDistance(getCenter(getLogicMarkerBounds(shape)), point) * zoom;
  return isMouse ? distance <= MARKER_MOUSE_REACH_PT : distance <= TOUCH_TARGET_PT / 2 && selection.includes(shape.key);
}

/** Takes `shape` as the source of a connection, or as its target once there is a source. */
export function chooseConnectionEnd(shape: Shape, effects: CanvasEffects): void {
  const canvasState = useCanvasStore.getState();
  const sourceKey = canvasState.connectionSourceKey;
  if (sourceKey === null) useCanvasStore.setState({ connectionSourceKey: shape.key, refusal: null });
  else if (sourceKey === shape.key) leaveMode();
  else effects.playHaptic(connectOrRefuse(sourceKey, shape, selectConnectionKind(canvasState)));
}

export function selectKey({ selection }: OpenDiagram, key: NodeKey, isAdditive: boolean): void {
  if (!isAdditive) setSelection([key]);
  else setSelection(selection.includes(key) ? selection.filter((other) => other !== key) : [...selection, key]);
}

/** Opens the logic of a decision or a knowledge model, and renames any other element. */
function openShape({ document }: OpenDiagram, shape: Shape, effects: CanvasEffects): void {
  const element = findElement(document, shape.elementKey);
  if (element === undefined || element.isImported) return;
  setSelection([shape.key]);
  if (element.kind === 'decision' || element.kind === 'bkm') effects.openLogic(element.key);
  else if (!document.isReadOnly) startRenaming(shape.key);
}

export function handleTap(openDiagram: OpenDiagram, target: PressTarget, press: Press, effects: CanvasEffects): void {
  const { handle, hit } = target;
  const canvasState = useCanvasStore.getState();
  if (canvasState.tool.type === 'add') {
    createElement(canvasState.tool.elementKind, press.point);
  } else if (selectIsConnecting(canvasState)) {
    if (hit?.type === 'shape') chooseConnectionEnd(hit.shape, effects);
    else if (canvasState.connectionSourceKey !== null) leaveMode();
  } else if (handle?.type === 'connect') {
    startConnecting(handle.shape.key);
  } else if (handle && 'edge' in handle) {
    // The edge stays selected, even where its end lies over a shape.
  } else if (hit === undefined) {
    if (!press.isAdditive && handle === undefined && openDiagram.selection.length > 0) setSelection([]);
  } else if (hit.type === 'shape' && !press.isAdditive && hitsLogicMarker(openDiagram, hit.shape, press)) {
    openShape(openDiagram, hit.shape, effects);
  } else {
    selectKey(openDiagram, getHitKey(hit), press.isAdditive);
  }
}

/** `target` is that of the first tap, which has already selected it and so may have put handles under the second. */
export function handleDoubleTap(
  openDiagram: OpenDiagram,
  target: PressTarget,
  press: Press,
  effects: CanvasEffects,
): void {
  const { handle, hit } = target;
  if (handle?.type === 'bend') removeBend(openDiagram, handle);
  else if (hit && hit.type !== 'edge') openShape(openDiagram, hit.shape, effects);
  else if (hit === undefined && handle === undefined && !press.isMouse) toggleZoom(press.viewPoint);
}

/** Selects what is under the pointer, unless that is part of the selection, and opens the menu for the selection. */
export function handleContextPress(
  { selection }: OpenDiagram,
  { handle, hit }: PressTarget,
  { viewPoint }: PointerSample,
  effects: CanvasEffects,
): void {
  const canvasState = useCanvasStore.getState();
  if (!selectIsIdle(canvasState) && !canvasState.isMultiSelecting) leaveMode();
  const key = hit && getHitKey(hit);
  if (handle === undefined && (key === undefined || !selection.includes(key))) {
    setSelection(key === undefined ? [] : [key]);
  }
  effects.openContextMenu(viewPoint);
}
