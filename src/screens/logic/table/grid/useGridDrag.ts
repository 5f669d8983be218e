import type { Point } from '@terrace/layout';
import { useEffect, useLayoutEffect, useMemo, useRef, type RefObject } from 'react';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { setIsDragging } from '../../../../store/interactionStore';
import { requestInputFocus, useLogicStore } from '../../logicStore';
import type { GridScroll } from './useGridScroll';

/** Less than the distance at which a scroll view takes a touch. */
const ACTIVATION_DISTANCE_PT = 4;
const EDGE_WIDTH_PT = 32;
const SCROLL_STEP_PER_PT = 0.3;

export interface Drag {
  /** Where the drag starts, relative to the first cell. */
  readonly origin: Point;
  /** The axes on which the grid scrolls while the pointer is at its edge. */
  readonly scrollAxes: readonly (keyof Point)[];
  /** `point` is relative to the first cell, and `distance` is that of the pointer on the screen. */
  onMove(point: Point, distance: Point): void;
  onEnd?(isCompleted: boolean): void;
}

/** Receives the pressed point relative to the gesture's view. Returns undefined to ignore the drag. */
type DragFactory = (pressedPoint: Point, isMouse: boolean) => Drag | undefined;

let isDragRecent = false;

/** A browser reports a click directly after a mouse drag, which must not count as a press. */
export function isPressAfterDrag(): boolean {
  return isDragRecent;
}

function ignoreFollowingPress(): void {
  isDragRecent = true;
  setTimeout(() => {
    isDragRecent = false;
  });
}

/** `frameIdRef` holds the next frame of scrolling at the edges, or null if the gesture is not dragging. */
function stopDragging(frameIdRef: RefObject<number | null>): void {
  if (frameIdRef.current !== null) {
    cancelAnimationFrame(frameIdRef.current);
    frameIdRef.current = null;
    setIsDragging(false);
  }
}

/** Grows with the depth of `position` in an edge of the viewport, and is 0 unless the pointer has moved toward it. */
function getScrollStep(position: number, viewportLength: number, distance: number): number {
  const depth =
    distance < 0 ? Math.min(0, position - EDGE_WIDTH_PT) : Math.max(0, position - viewportLength + EDGE_WIDTH_PT);
  return Math.abs(distance) < EDGE_WIDTH_PT / 2 ? 0 : Math.round(depth * SCROLL_STEP_PER_PT);
}

/** Returns a pan gesture that reports positions in the scrolled content, and scrolls at the edges of the grid. */
export function useGridDrag(scroll: GridScroll, createDrag: DragFactory, isEnabled = true): PanGesture {
  const latestRef = useRef({ scroll, createDrag });
  useLayoutEffect(() => {
    latestRef.current = { scroll, createDrag };
  });
  const frameIdRef = useRef<number>(null);
  // A gesture whose view is unmounted does not end.
  useEffect(() => () => stopDragging(frameIdRef), []);

  return useMemo(() => {
    const zero = { x: 0, y: 0 };
    // An object, because the Worklets plugin copies the variables that a gesture callback captures.
    const state: { drag?: Drag; pressedPoint: Point; windowOrigin: Point; startOffset: Point; distance: Point } = {
      pressedPoint: zero,
      windowOrigin: zero,
      startOffset: zero,
      distance: zero,
    };

    function reportPosition(): void {
      const { drag, startOffset, distance } = state;
      const offset = latestRef.current.scroll.getOffset();
      const getCoordinate = (axis: keyof Point): number =>
        (drag?.origin[axis] ?? 0) + distance[axis] + offset[axis] - startOffset[axis];
      drag?.onMove({ x: getCoordinate('x'), y: getCoordinate('y') }, distance);
    }

    function scrollAtEdges(): void {
      const { drag, startOffset, distance } = state;
      const { viewportWidth, viewportHeight, getOffset, scrollTo } = latestRef.current.scroll;
      for (const axis of drag?.scrollAxes ?? []) {
        const position = (drag?.origin[axis] ?? 0) - startOffset[axis] + distance[axis];
        const step = getScrollStep(position, axis === 'x' ? viewportWidth : viewportHeight.get(), distance[axis]);
        if (step !== 0) {
          scrollTo({ [axis]: getOffset()[axis] + step });
          reportPosition();
        }
      }
      frameIdRef.current = requestAnimationFrame(scrollAtEdges);
    }

    return Gesture.Pan()
      .enabled(isEnabled)
      .runOnJS(true)
      .minDistance(ACTIVATION_DISTANCE_PT)
      .maxPointers(1)
      .onBegin(({ x, y, absoluteX, absoluteY }) => {
        state.pressedPoint = { x, y };
        state.windowOrigin = { x: absoluteX, y: absoluteY };
        state.startOffset = latestRef.current.scroll.getOffset();
        state.distance = zero;
      })
      .onStart(({ pointerType }) => {
        state.drag = latestRef.current.createDrag(state.pressedPoint, pointerType === PointerType.MOUSE);
        useLogicStore.setState({ dragOrigin: state.drag?.origin ?? null });
        setIsDragging(true);
        scrollAtEdges();
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        state.distance = { x: absoluteX - state.windowOrigin.x, y: absoluteY - state.windowOrigin.y };
        reportPosition();
      })
      .onEnd((_event, isCompleted) => {
        stopDragging(frameIdRef);
        state.drag?.onEnd?.(isCompleted);
        state.drag = undefined;
        useLogicStore.setState({ dragOrigin: null });
        ignoreFollowingPress();
        requestInputFocus();
      });
  }, [isEnabled]);
}
