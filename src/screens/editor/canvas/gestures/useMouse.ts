import type { Cursor, WheelMovement } from '@terrace/services';
import { useEffect, type RefObject } from 'react';
import type { PointerEvent, View, ViewProps } from 'react-native';
import { useServices } from '../../../../hooks/useServices';
import { selectConnectionKind, selectIsConnecting, useCanvasStore } from '../canvasStore';
import { findOpenDiagram, type OpenDiagram } from '../openDiagram';
import { setHoveredKey, setPreview, usePreviewStore } from '../previewStore';
import {
  interruptAnimation,
  readLiveViewport,
  writeLiveViewport,
  type LiveViewport,
} from '../viewport/useLiveViewport';
import { scaleZoom, zoomViewport, type Viewport } from '../viewport/viewport';
import { getMinZoom, useViewportStore } from '../viewport/viewportStore';
import { startConnectDrag } from './connectDrag';
import { createSample } from './createCanvasGesture';
import { getHitKey } from './hitTesting';
import { findPressTarget, type PressTarget } from './pressTarget';
import { handleContextPress, hitsLogicMarker } from './tap';
import type { CanvasEffects, PointerSample } from './types';

const ZOOM_PER_WHEEL_POINT = 0.01;
/** A notch of a mouse wheel reports about 100 points and a trackpad a few, so large steps are capped. */
const MAX_ZOOM_DELTA_PT = 20;

function followWheel(viewport: Viewport, movement: WheelMovement): Viewport {
  const { deltaX, deltaY, hasPrimary, hasShift } = movement;
  if (hasPrimary) {
    const delta = Math.max(-MAX_ZOOM_DELTA_PT, Math.min(MAX_ZOOM_DELTA_PT, deltaY));
    const zoom = scaleZoom(viewport.zoom, Math.exp(-delta * ZOOM_PER_WHEEL_POINT), getMinZoom());
    return zoomViewport(viewport, movement, zoom);
  }
  const isSideways = hasShift && deltaX === 0;
  return { ...viewport, x: viewport.x - (isSideways ? deltaY : deltaX), y: viewport.y - (isSideways ? 0 : deltaY) };
}

function chooseCursor(openDiagram: OpenDiagram, { handle, hit }: PressTarget, sample: PointerSample): Cursor {
  const canvasState = useCanvasStore.getState();
  if (canvasState.tool.type === 'add' || selectIsConnecting(canvasState)) return 'crosshair';
  if (handle?.type === 'resize') return handle.corner.x === handle.corner.y ? 'nwse-resize' : 'nesw-resize';
  if (handle?.type === 'connect') return 'crosshair';
  if (handle) return handle.type === 'divider' ? 'ns-resize' : 'move';
  if (hit === undefined) return 'default';
  if (hit.type === 'edge' || openDiagram.document.isReadOnly) return 'pointer';
  if (hit.type === 'divider') return 'ns-resize';
  return hitsLogicMarker(openDiagram, hit.shape, sample) ? 'pointer' : 'move';
}

type HoverProps = Pick<ViewProps, 'onPointerMove' | 'onPointerLeave'>;

/** Pans and zooms by the wheel anywhere over the view of `viewRef`, its buttons included. */
export function useWheel(viewRef: RefObject<View | null>, live: LiveViewport): void {
  const { mouse } = useServices();
  useEffect(() => {
    if (viewRef.current === null) return undefined;
    return mouse?.subscribeToWheel(viewRef.current, (movement) => {
      interruptAnimation();
      writeLiveViewport(live, followWheel(readLiveViewport(live), movement));
    });
  }, [live, mouse, viewRef]);
}

function handlePointerLeave({ nativeEvent }: PointerEvent): void {
  setHoveredKey(null);
  if (nativeEvent.buttons === 0 && usePreviewStore.getState().preview?.rubberBand) setPreview(null);
}

/** Adds the right button and hovering to the view of `viewRef`. Returns the props for that view. */
export function useMouse(viewRef: RefObject<View | null>, live: LiveViewport, effects: CanvasEffects): HoverProps {
  const { mouse } = useServices();

  useEffect(() => {
    const view = viewRef.current;
    if (mouse === undefined || view === null) return undefined;
    const subscriptions = [
      mouse.subscribeToContextMenu(view, (position) => {
        const openDiagram = findOpenDiagram();
        // A touch screen reports a long press this way too, and that has its own gesture.
        if (openDiagram === undefined || usePreviewStore.getState().preview !== null) return;
        const sample = createSample(live, position, true);
        handleContextPress(openDiagram, findPressTarget(openDiagram, sample), sample, effects);
      }),
      usePreviewStore.subscribe(({ preview }, previousState) => {
        if (preview?.rubberBand) mouse.setCursor(view, preview.refusal ? 'not-allowed' : 'crosshair');
        else if (previousState.preview?.rubberBand) mouse.setCursor(view, 'default');
      }),
      useCanvasStore.subscribe((state, previousState) => {
        if (state.connectionSourceKey !== previousState.connectionSourceKey) setPreview(null);
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [effects, live, mouse, viewRef]);

  function handlePointerMove({ nativeEvent: { pointerType, buttons, clientX, clientY } }: PointerEvent): void {
    const openDiagram = findOpenDiagram();
    if (pointerType !== 'mouse' || buttons !== 0 || openDiagram === undefined || viewRef.current === null) return;
    const { frame } = useViewportStore.getState();
    const sample = createSample(live, { x: clientX - frame.x, y: clientY - frame.y }, true);
    const canvasState = useCanvasStore.getState();
    const sourceKey = canvasState.connectionSourceKey;
    const source = sourceKey === null ? undefined : openDiagram.diagram.shapesByKey.get(sourceKey);
    if (source) {
      setPreview(startConnectDrag(openDiagram, source, selectConnectionKind(canvasState), effects).update(sample));
      return;
    }
    const target = findPressTarget(openDiagram, sample);
    setHoveredKey(target.hit && !target.handle ? getHitKey(target.hit) : null);
    mouse?.setCursor(viewRef.current, chooseCursor(openDiagram, target, sample));
  }

  return { onPointerMove: handlePointerMove, onPointerLeave: handlePointerLeave };
}
