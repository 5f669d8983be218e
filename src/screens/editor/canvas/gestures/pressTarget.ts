import { selectConnectionKind, selectIsConnecting, selectIsIdle, useCanvasStore } from '../canvasStore';
import { listHandles, type Handle } from '../handles/listHandles';
import type { OpenDiagram } from '../openDiagram';
import { startBendDrag } from './bendDrag';
import { startConnectDrag } from './connectDrag';
import { startDividerDrag } from './dividerDrag';
import { findConnectableShape, findHandle, findHit, type Hit } from './hitTesting';
import { startMoveDrag } from './moveDrag';
import { startReconnectDrag } from './reconnectDrag';
import { startRectangleDrag } from './rectangleDrag';
import { startResizeDrag } from './resizeDrag';
import type { CanvasEffects, Drag, PointerSample, Press } from './types';

/** What lies under a pointer. A handle that has no use for a tap passes it on to `hit`. */
export interface PressTarget {
  readonly handle?: Handle;
  readonly hit?: Hit;
}

export function findPressTarget(openDiagram: OpenDiagram, sample: PointerSample): PressTarget {
  const { diagram } = openDiagram;
  const canvasState = useCanvasStore.getState();
  if (canvasState.tool.type === 'add') return {};
  if (selectIsConnecting(canvasState)) {
    const shape = findConnectableShape(diagram, sample);
    return { hit: shape && { type: 'shape', shape, isGripped: true } };
  }
  const handles = selectIsIdle(canvasState) ? listHandles(openDiagram, sample.zoom) : [];
  return { handle: findHandle(diagram, handles, sample), hit: findHit(diagram, sample) };
}

function startHandleDrag(openDiagram: OpenDiagram, handle: Handle, press: Press, effects: CanvasEffects): Drag {
  switch (handle.type) {
    case 'resize':
      return startResizeDrag(openDiagram, handle.shape, handle.corner, press);
    case 'connect':
      return startConnectDrag(openDiagram, handle.shape, undefined, effects);
    case 'divider':
      return startDividerDrag(openDiagram, handle.shape, press);
    case 'edgeEnd':
      return startReconnectDrag(openDiagram, handle.edge, handle.end, effects);
    case 'bend':
    case 'midpoint':
      return startBendDrag(openDiagram, handle, press);
  }
}

interface DragChoiceParameters {
  readonly openDiagram: OpenDiagram;
  readonly target: PressTarget;
  readonly press: Press;
  /** True once the pointer has rested for a long press. */
  readonly isHeld: boolean;
  readonly effects: CanvasEffects;
}

/** Returns the function that starts the drag which a press leads to, or undefined if it leads to a pan. */
export function chooseDrag({
  openDiagram,
  target,
  press,
  isHeld,
  effects,
}: DragChoiceParameters): (() => Drag) | undefined {
  const { handle, hit } = target;
  const canvasState = useCanvasStore.getState();
  if (handle) return () => startHandleDrag(openDiagram, handle, press, effects);

  if (hit && hit.type !== 'edge' && !openDiagram.document.isReadOnly) {
    const { shape } = hit;
    if (selectIsConnecting(canvasState)) {
      const source = openDiagram.diagram.shapesByKey.get(canvasState.connectionSourceKey ?? shape.key) ?? shape;
      // With a source chosen, only a drag from that source connects, and any other looks for the target.
      if (source !== shape) return undefined;
      return () => startConnectDrag(openDiagram, shape, selectConnectionKind(canvasState), effects);
    }
    if (hit.isGripped || isHeld || openDiagram.selection.includes(shape.key)) {
      return () => (hit.type === 'divider' ? startDividerDrag : startMoveDrag)(openDiagram, shape, press);
    }
  }
  const isSelecting = canvasState.tool.type === 'select' && !selectIsConnecting(canvasState);
  return isSelecting && (isHeld || press.isAdditive) ? () => startRectangleDrag(openDiagram, press) : undefined;
}
